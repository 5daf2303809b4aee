import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { MeshCentralSettings } from '../../server/src/fleet/meshcentral/MeshCentralSettings';
import { findFreePort } from '../workspace/ports';
import { resolvePackageFile } from './packages';
import { stopProcess } from './stopProcess';

type DatabaseRecord = Record<string, unknown>;

export interface MeshCentralServerOptions {
  /** Added to `settings` in config.json. */
  settings?: Record<string, unknown>;
  /** Added to the domain in config.json. */
  domain?: Record<string, unknown>;
  /** Serves the domain under this sub-path. */
  domainId?: string;
  /** Maps the exported database, which holds the administrator's record, to the database to start with. */
  transformDatabase?: (records: DatabaseRecord[]) => DatabaseRecord[];
}

export interface MeshCentralServer {
  /** The address and credentials of a full site administrator. */
  administrator: Required<MeshCentralSettings>;
  port: number;
  /** Holds config.json and the certificates. */
  dataDirectory: string;
  stop(): Promise<void>;
}

/** Listens on loopback only, and disables everything that contacts another host. */
const offlineSettings = {
  cert: '127.0.0.1',
  portBind: '127.0.0.1',
  exactPorts: true,
  WANonly: true,
  redirPort: 0,
  mpsPort: 0,
  selfUpdate: false,
  noAgentUpdate: 1,
  agentTimeStampServer: false,
  amtScanner: false,
  amtManager: false,
  autoBackup: false,
  webRTC: false,
  webrtcConfig: { iceServers: [] },
  agentDownloads: { enabled: false, checkIntervalHours: 0, fetchReleases: false },
};

/** Starts a real MeshCentral, without agents, in a temporary directory that `stop` deletes. */
export async function startMeshCentralServer(
  options: MeshCentralServerOptions = {},
): Promise<MeshCentralServer> {
  const entryPoint = resolvePackageFile('meshcentral/meshcentral.js');
  const { domainId = '' } = options;
  const directory = await mkdtemp(join(tmpdir(), 'handrail-meshcentral-'));
  const dataDirectory = join(directory, 'data');
  const port = await findFreePort();
  const config = {
    settings: { ...offlineSettings, port, ...options.settings },
    domains: { '': { newAccounts: false }, [domainId]: { newAccounts: false, ...options.domain } },
  };
  await mkdir(dataDirectory);
  await writeFile(join(dataDirectory, 'config.json'), JSON.stringify(config));

  // "--npmpath /bin/false" makes MeshCentral exit instead of installing packages at run time.
  const paths = [
    '--datapath',
    dataDirectory,
    '--filespath',
    join(directory, 'files'),
    '--npmpath',
    '/bin/false',
  ];
  const runCommand = (...flags: string[]): Promise<unknown> =>
    promisify(execFile)(process.execPath, [entryPoint, ...paths, ...flags], { cwd: directory });

  const credentials = { username: 'owner', password: randomUUID() };
  const domainFlags = domainId ? ['--domain', domainId] : [];
  await runCommand('--createaccount', credentials.username, '--pass', credentials.password, ...domainFlags);
  await runCommand('--adminaccount', credentials.username, ...domainFlags);
  if (options.transformDatabase) {
    const exportPath = join(dataDirectory, 'export.json');
    await runCommand('--dbexport', exportPath);
    const records = JSON.parse(await readFile(exportPath, 'utf8')) as DatabaseRecord[];
    await writeFile(exportPath, JSON.stringify(options.transformDatabase(records)));
    await runCommand('--dbimport', exportPath);
  }

  // "--launch" runs one process that exits when its stdin closes, so it cannot outlive this one.
  const child = spawn(process.execPath, [entryPoint, ...paths, '--launch', '1'], { cwd: directory });
  await waitUntilListening(child);
  return {
    administrator: {
      ...credentials,
      url: `https://127.0.0.1:${port}/${domainId && `${domainId}/`}`,
      caCertificate: await readFile(join(dataDirectory, 'root-cert-public.crt'), 'utf8'),
    },
    port,
    dataDirectory,
    async stop() {
      await stopProcess(child);
      await rm(directory, { recursive: true, force: true });
    },
  };
}

function waitUntilListening(child: ChildProcessWithoutNullStreams): Promise<void> {
  return new Promise((resolve, reject) => {
    let output = '';
    const collectOutput = (chunk: Buffer): void => {
      output += chunk.toString();
      if (output.includes('HTTPS server running')) resolve();
    };
    child.stdout.on('data', collectOutput);
    child.stderr.on('data', collectOutput);
    child.once('close', (code) => reject(new Error(`MeshCentral exited with code ${code}:\n${output}`)));
  });
}
