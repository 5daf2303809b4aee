import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, chown, copyFile, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { SetupError } from '../../workspace/SetupError';
import { resolvePackageFile } from '../packages';
import { stopProcess } from '../stopProcess';

export interface Agent {
  /** The argument vectors of the power and service commands that reached the recorder. */
  readRecordedCommands(): Promise<string[][]>;
  /** What the sandbox and the agent have printed. */
  getOutput(): string;
  stop(): Promise<void>;
}

const nobodyId = 65534;
const isRoot = process.getuid?.() === 0;
const systemPath = '/usr/sbin:/usr/bin:/sbin:/bin';
const recordedCommands = ['systemctl', 'service', 'shutdown', 'reboot', 'poweroff', 'halt', 'resolvectl'];
const agentArchitectures: Partial<Record<NodeJS.Architecture, string>> = { x64: 'x86-64', arm64: 'aarch64' };

const unshareFlags = [
  ...(isRoot ? [] : ['--user', '--map-current-user', '--keep-caps']),
  ...['--net', '--pid', '--mount-proc', '--kill-child'],
];
const setprivFlags = isRoot ? [`--reuid=${nobodyId}`, `--regid=${nobodyId}`, '--clear-groups'] : [];

export function assertSandboxAvailable(): void {
  const probe = spawnSync('unshare', [...unshareFlags, 'setpriv', 'ip', 'link', 'set', 'lo', 'up'], {
    env: { PATH: systemPath },
    encoding: 'utf8',
  });
  if (probe.status === 0 && process.arch in agentArchitectures) return;
  throw new SetupError(
    'The MeshCentral agent opens UDP sockets on every interface, so it runs only in a loopback-only namespace. ' +
      'That needs x64 or arm64 Linux with util-linux and iproute2, and root or unprivileged user namespaces. ' +
      `On this ${process.arch} ${process.platform} machine: ${probe.error?.message ?? probe.stderr}`,
  );
}

/**
 * Starts a real agent, without privileges, in namespaces that reach only MeshCentral's `serverPort`.
 * `meshSettings` is the device group's .msh file.
 */
export async function startAgent(meshSettings: string, serverPort: number): Promise<Agent> {
  const directory = await createSandboxDirectory(meshSettings);
  const relay = createServer((socket) => {
    const upstream = connect({ host: '127.0.0.1', port: serverPort, noDelay: true });
    pipeline(socket, upstream, socket, () => socket.destroy());
  }).listen(join(directory, 'relay.sock'));
  await once(relay, 'listening');

  const initCommand = ['./systemd', 'init.sh', process.execPath, String(serverPort), ...setprivFlags];
  const sandbox = spawn('unshare', [...unshareFlags, ...initCommand], {
    cwd: directory,
    env: { PATH: `${join(directory, 'bin')}:${systemPath}`, LANG: 'C.UTF-8' },
    // A new session denies the agent this process's controlling terminal.
    detached: true,
  });
  let output = '';
  sandbox.stderr.on('data', (chunk: Buffer) => (output += chunk.toString()));

  return {
    async readRecordedCommands() {
      const lines = (await readFile(join(directory, 'commands.log'), 'utf8')).split('\n');
      return lines.filter(Boolean).map((line) => line.split('\t'));
    },
    getOutput: () => output,
    async stop() {
      await stopProcess(sandbox);
      relay.close();
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

/** Everything is copied, because the unprivileged user may be unable to read the checkout. */
async function createSandboxDirectory(meshSettings: string): Promise<string> {
  const agentBinary = resolvePackageFile(
    `meshcentral-agents/agents/meshagent_${agentArchitectures[process.arch]}`,
  );
  const directory = await mkdtemp(join(tmpdir(), 'handrail-agent-'));
  const installFile = async (source: string | URL, destination: string): Promise<void> => {
    await copyFile(source, join(directory, destination));
    await chmod(join(directory, destination), 0o755);
  };
  await mkdir(join(directory, 'agent'));
  await mkdir(join(directory, 'bin'));
  // The agent selects its service manager by the name of PID 1.
  await installFile('/bin/bash', 'systemd');
  await installFile(new URL('init.sh', import.meta.url), 'init.sh');
  await installFile(new URL('relay.mjs', import.meta.url), 'relay.mjs');
  await installFile(agentBinary, 'agent/meshagent');
  for (const name of recordedCommands)
    await installFile(new URL('recorder.sh', import.meta.url), `bin/${name}`);
  await writeFile(
    join(directory, 'agent/meshagent.msh'),
    `${meshSettings}\nignoreProxyFile=1\ndisableUpdate=1\n`,
  );
  await writeFile(join(directory, 'commands.log'), '');

  if (isRoot) {
    for (const path of ['.', 'bin']) await chmod(join(directory, path), 0o755);
    for (const path of ['agent', 'agent/meshagent.msh', 'commands.log']) {
      await chown(join(directory, path), nobodyId, nobodyId);
    }
  }
  return directory;
}
