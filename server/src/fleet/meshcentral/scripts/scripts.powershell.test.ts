import { spawn } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { createPowerShellTerminal } from '../../../../test/support/meshcentral/powerShellTerminal';
import { deviceIds } from '../../../../test/support/meshcentral/records';
import { startPeer } from '../../../../test/support/meshcentral/ScriptedPeer';
import { observeOperation } from '../../../../test/support/fleet/observeOperation';
import type { FleetOperation } from '../../operations';
import { parseScriptServices } from '../records/services';
import { diagnoseDiskScripts, diagnoseNetworkScripts } from './diagnostics';
import { flushDnsScripts } from './maintenance';
import type { PlatformScripts } from './PlatformScripts';
import { readRustDeskIdScripts } from './rustDesk';
import { controlServiceScripts, listServicesScripts } from './services';

async function createFleet() {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = createPowerShellTerminal();
  return fleet;
}

async function runOperation(operation: FleetOperation) {
  return observeOperation(await createFleet(), deviceIds.windows, operation).result;
}

/** `stubs` defines functions in place of the cmdlets that exist only on Windows. */
function runWithStubs(stubs: string, { windows }: PlatformScripts, parameters = {}) {
  return runOperation({ type: 'script', shell: 'powershell', source: `${stubs}\n${windows}`, parameters });
}

function startSleepProcess() {
  const child = spawn('sleep', ['600']);
  onTestFinished(() => void child.kill());
  return child;
}

const serviceStubs = `
  function Get-Service { 'Mesh Agent', 'MSSQL$BACKUP', 'MSSQL' | ForEach-Object { [pscustomobject]@{ Name = $_ } } }
  function Start-Service { process { "start [$($_.Name)]" } }
  function Stop-Service { process { "stop [$($_.Name)]" } }
  function Restart-Service { process { "restart [$($_.Name)]" } }`;

test.each([
  ['reboot', '/r'],
  ['shutdown', '/s'],
] as const)('%s runs shutdown.exe %s', async (type, flag) => {
  expect(await runOperation({ type })).toEqual({
    output: `shutdown.exe ${flag} /t 5 /d p:0:0\n`,
    exitCode: 0,
  });
});

test.each([
  ['start', 'Mesh Agent'],
  ['stop', 'MSSQL$BACKUP'],
  ['restart', 'MSSQL'],
])('%s reaches exactly the service %s', async (SERVICE_COMMAND, SERVICE_NAME) => {
  const result = await runWithStubs(serviceStubs, controlServiceScripts, { SERVICE_COMMAND, SERVICE_NAME });
  expect(result).toEqual({ output: `${SERVICE_COMMAND} [${SERVICE_NAME}]\n`, exitCode: 0 });
});

test('a service name is not a wildcard', async () => {
  const result = await runWithStubs(serviceStubs, controlServiceScripts, {
    SERVICE_COMMAND: 'stop',
    SERVICE_NAME: '*',
  });
  expect(result).toEqual({ output: 'There is no service named *.\n', exitCode: 1 });
});

test('lists services with their start types', async () => {
  const { output } = await runWithStubs(
    "function Get-CimInstance { @{ Name = 'Spooler'; State = 'Stopped'; StartMode = 'Auto'; DisplayName = 'Drücker' } }",
    listServicesScripts,
  );
  expect(parseScriptServices(output)).toEqual([
    { name: 'Spooler', state: 'stopped', startType: 'Automatic', displayName: 'Drücker' },
  ]);
});

test('lists processes with their CPU and memory use', async () => {
  const { pid } = startSleepProcess();
  const processes = await (await createFleet()).readProcesses(deviceIds.windows);
  expect(processes).toContainEqual({
    pid,
    name: 'sleep',
    user: expect.any(String),
    cpuPct: 0,
    memoryBytes: expect.any(Number),
  });
});

test('ends a process', async () => {
  const child = startSleepProcess();
  expect(await runOperation({ type: 'endProcess', pid: child.pid!, processName: 'sleep' })).toMatchObject({
    exitCode: 0,
  });
  expect(child.signalCode).toBe('SIGKILL');
});

test('does not end a process that has another name', async () => {
  const child = startSleepProcess();
  expect(await runOperation({ type: 'endProcess', pid: child.pid!, processName: 's*' })).toMatchObject({
    exitCode: 1,
  });
  expect(child.signalCode).toBeNull();
});

test('flushes the DNS cache', async () => {
  const result = await runWithStubs("function Clear-DnsClientCache { 'cleared' }", flushDnsScripts);
  expect(result).toEqual({ output: 'cleared\nFlushed the DNS cache.\n', exitCode: 0 });
});

test('the network diagnostic pings the gateway with the lowest metric', async () => {
  const { output } = await runWithStubs(
    `function Get-NetIPAddress { [pscustomobject]@{ InterfaceAlias = 'Ethernet'; IPAddress = '192.0.2.7' } }
     function Get-DnsClientServerAddress { [pscustomobject]@{ ServerAddresses = '192.0.2.53' } }
     function Get-NetRoute { @{ NextHop = '192.0.2.2'; RouteMetric = 50 }; @{ NextHop = '192.0.2.1'; RouteMetric = 5 } }
     function ping.exe { "ping $args" }`,
    diagnoseNetworkScripts,
  );
  expect(output).toMatch(/192\.0\.2\.7.*192\.0\.2\.53.*ping -n 4 192\.0\.2\.1\n$/s);
});

test('the disk diagnostic prints free space and directory sizes', async () => {
  const { output } = await runWithStubs(
    `function Get-CimInstance { @{ DeviceID = 'C:'; FreeSpace = 12GB; Size = 100GB } }
     function Get-ChildItem { 1GB, 2GB | ForEach-Object { [pscustomobject]@{ Length = $_ } } }`,
    diagnoseDiskScripts,
    { SystemRoot: '/Windows', SystemDrive: '/' },
  );
  expect(output).toMatch(
    /C: 12\.0 GB free of 100\.0 GB.*3\.0 GB {2}\/Windows\/Temp.*3\.0 GB {2}\/\$Recycle\.Bin/s,
  );
});

test('asks the system-wide RustDesk for its id', async () => {
  const { output } = await runWithStubs(
    'function Join-Path($directory, $file) { $global:path = "$directory|$file"; { "$global:path $args" } }',
    readRustDeskIdScripts,
    { ProgramFiles: 'C:\\Program Files' },
  );
  expect(output).toBe('C:\\Program Files|RustDesk\\rustdesk.exe --get-id\n');
});
