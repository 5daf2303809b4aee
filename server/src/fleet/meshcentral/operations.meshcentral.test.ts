import { range } from 'es-toolkit';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMeshCentral, type MeshCentral } from '../../../../dev/meshcentral/startMeshCentral';
import { observeOperation } from '../../../test/support/fleet/observeOperation';
import type { Fleet } from '../Fleet';
import type { FleetOperation } from '../operations';
import { ControlConnection } from './control/ControlConnection';
import { createMeshCentralFleet } from './createMeshCentralFleet';

let meshCentral: MeshCentral;
let fleet: Fleet;

beforeAll(async () => {
  meshCentral = await startMeshCentral();
  fleet = createMeshCentralFleet(meshCentral.settings, pino({ level: 'silent' }));
});

afterAll(async () => {
  await fleet?.close();
  await meshCentral?.stop();
});

function startOperation(operation: FleetOperation) {
  return observeOperation(fleet, meshCentral.deviceId, operation);
}

function startScript(source: string, parameters = {}) {
  return startOperation({ type: 'script', shell: 'sh', source, parameters });
}

async function readOutput(source: string, parameters = {}) {
  return (await startScript(source, parameters).result).output;
}

async function countProcesses(commandLine: string) {
  return Number(await readOutput('pgrep -c -x -f "$COMMAND_LINE"', { COMMAND_LINE: commandLine }));
}

test('the sandboxed agent has no privileges, no network and no service manager', async () => {
  const output = await readOutput(
    'id -u; grep CapEff /proc/self/status; ip -brief link | cut -c1-3; ls /run/*',
  );
  expect(output).toMatch(/^[1-9]\d*\nCapEff:\s0+\nlo \nsystem\n$/);
});

test('keeps stdout and stderr in order', async () => {
  const output = await readOutput(
    'for index in $(seq 500); do echo "out $index"; echo "err $index" >&2; done',
  );
  expect(output).toBe(
    range(1, 501)
      .map((index) => `out ${index}\nerr ${index}\n`)
      .join(''),
  );
});

test('runs a bash script with Windows line endings', async () => {
  const source = 'words=(a b)\r\necho "${words[1]}"\r\n';
  const { result } = startOperation({ type: 'script', shell: 'bash', source, parameters: {} });
  expect(await result).toEqual({ output: 'b\n', exitCode: 0 });
});

test('reports a script that a signal ended with 128 plus the signal number', async () => {
  expect(await startScript('kill -KILL $$').result).toMatchObject({ exitCode: 137 });
});

test.each([
  `'single' "double"`,
  '$HOME $(id) `id` \\ %s !! *',
  'two\nlines\n\n',
  'è ç 微 🙂',
  '-n',
  'a=b',
  '',
])('passes the parameter %j unchanged', async (value) => {
  expect(await readOutput('printf "[%s]" "$VALUE"', { VALUE: value })).toBe(`[${value}]`);
});

test("a parameter may share its name with one of the runner's variables", async () => {
  const parameters = { assignment: 'a', nonce: 'b', script: 'c' };
  expect(await readOutput('echo "$assignment$nonce$script"', parameters)).toBe('abc\n');
});

test('decodes a character that is split between two writes', async () => {
  expect(await readOutput(String.raw`printf '\345\276'; sleep 1; printf '\256'`)).toBe('微');
});

test('a script that reads stdin or the terminal does not hang', async () => {
  expect(await readOutput('cat; cat /dev/tty 2>/dev/null; echo after')).toBe('after\n');
});

test('a pipeline ends quietly when its reader exits', async () => {
  expect(await readOutput('while :; do echo line; done | head -n 1')).toBe('line\n');
});

test('runs a 200 KB script', async () => {
  const lines = range(4000).map((index) => `line-${index}`.padEnd(45, '.'));
  expect(await readOutput(lines.map((line) => `echo ${line}`).join('\n'))).toBe(`${lines.join('\n')}\n`);
});

test('delivers 20 MiB of output complete and in order', async () => {
  const lineCount = 2_800_000;
  const lines = (await readOutput(`seq ${lineCount}`)).trimEnd().split('\n');
  expect(lines).toHaveLength(lineCount);
  expect(lines.every((line, index) => line === String(index + 1))).toBe(true);
});

test('runs a second job while the first is still running', async () => {
  const first = startScript('printf waiting; sleep 601; printf " resumed"; exit 4');
  await expect.poll(() => countProcesses('sleep 601')).toBe(1);
  expect(first.output).toBe('waiting');

  expect(await startScript('pkill -PIPE -x -f "sleep 601"; echo second').result).toEqual({
    output: 'second\n',
    exitCode: 0,
  });
  expect(await first.result).toEqual({ output: 'waiting resumed', exitCode: 4 });
});

test('aborting kills the process tree, also processes that ignore SIGTERM or left the group', async () => {
  const operation = startScript("trap '' TERM; (sleep 602 &); setsid sleep 602 & sleep 602");
  await expect.poll(() => countProcesses('sleep 602')).toBe(3);
  operation.abort(new Error('cancelled'));
  await expect(operation.result).rejects.toThrow('cancelled');
  await expect.poll(() => countProcesses('sleep 602')).toBe(0);
});

test('aborting stops a script that prints without pause', async () => {
  const operation = startScript('yes flood');
  await expect.poll(() => operation.output.length).toBeGreaterThan(1e6);
  operation.abort(new Error('cancelled'));
  await expect(operation.result).rejects.toThrow('cancelled');
  await expect.poll(() => countProcesses('yes flood')).toBe(0);
});

test('a daemon that a script starts outlives the job', async () => {
  expect(await startScript('sleep 603 &').result).toEqual({ output: '', exitCode: 0 });
  await expect.poll(() => countProcesses('sleep 603')).toBe(1);
});

test('ends a listed process', async () => {
  const pid = Number(await readOutput('sleep 604 & echo $!'));
  const { name } = (await fleet.readProcesses(meshCentral.deviceId)).find((process) => process.pid === pid)!;
  expect(await startOperation({ type: 'endProcess', pid, processName: name }).result).toMatchObject({
    exitCode: 0,
  });
  expect(await countProcesses('sleep 604')).toBe(0);
});

test('leaves a process running when its name differs', async () => {
  const pid = Number(await readOutput('sleep 605 & echo $!'));
  expect(await startOperation({ type: 'endProcess', pid, processName: 's*' }).result).toMatchObject({
    exitCode: 1,
  });
  expect(await countProcesses('sleep 605')).toBe(1);
});

test("no process's command line shows the script or a parameter", async () => {
  const output = await readOutput('ps -A -ww -o args= # private-source', { TOKEN: 'private-value' });
  expect(output).toContain('meshagent');
  expect(output).not.toContain('private-');
});

test('another MeshCentral session sees neither the script nor its output', async () => {
  const bystander = new ControlConnection(meshCentral.settings);
  onTestFinished(() => bystander.close());
  await bystander.login;
  let received = '';
  bystander.on('message', (message) => (received += JSON.stringify(message)));

  await readOutput('echo private-output');
  await expect.poll(() => received).toContain('Ended terminal session');
  expect(received).not.toContain('private-output');
});

test.each([
  ['reboot', 'reboot'],
  ['shutdown', 'poweroff'],
] as const)('%s runs "systemctl %s"', async (type, verb) => {
  await startOperation({ type }).result;
  expect((await meshCentral.agent.readRecordedCommands()).at(-1)).toEqual(['systemctl', verb]);
});

test.each(['Mesh Agent', 'MSSQL$BACKUP', 'getty@tty1', '--force'])(
  'the service name %s reaches the service manager as one argument',
  async (serviceName) => {
    await startOperation({ type: 'controlService', command: 'restart', serviceName }).result;
    expect((await meshCentral.agent.readRecordedCommands()).at(-1)).toEqual([
      'systemctl',
      'restart',
      '--',
      serviceName,
    ]);
  },
);

test('a service name is not a pattern', async () => {
  const { result } = startOperation({ type: 'controlService', command: 'stop', serviceName: '*' });
  expect(await result).toEqual({ output: 'There is no service named *.\n', exitCode: 1 });
});

test('a script is killed when its relay closes', async () => {
  const operation = startScript('sleep 606');
  const rejection = expect(operation.result).rejects.toMatchObject({ code: 'deviceOffline' });
  await expect.poll(() => countProcesses('sleep 606')).toBe(1);
  const xuserid = `user//${meshCentral.settings.username}`;
  await meshCentral.sendAsAdministrator({
    action: 'msg',
    type: 'endtunnel',
    nodeid: meshCentral.deviceId,
    protocol: 'terminal',
    xuserid,
  });
  await rejection;
  await expect.poll(() => countProcesses('sleep 606')).toBe(0);
});

// Stops the agent, so it is the last test.
test('a job fails with deviceOffline when the agent dies', async () => {
  const operation = startScript('echo started; sleep 607');
  const rejection = expect(operation.result).rejects.toMatchObject({ code: 'deviceOffline' });
  await expect.poll(() => operation.output).toBe('started\n');
  await meshCentral.agent.stop();
  await rejection;
});
