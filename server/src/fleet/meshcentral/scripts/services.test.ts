import { join } from 'node:path';
import { execa } from 'execa';
import { expect } from 'vitest';
import { test as sandboxTest } from '../../../../test/support/features/scriptSandbox';
import { parseScriptServices } from '../records/services';
import { controlServiceScripts, listServicesScripts, readServiceStateScripts } from './services';

/** Only com.example.backup is loaded. Each property list holds only its label. */
const launchdStubs = String.raw`
PlistBuddy() { cat "$3"; }
launchctl() {
  case $1 in
    list) printf 'PID\tStatus\tLabel\n412\t0\tcom.example.backup\n' ;;
    print) [ "$2" = system/com.example.backup ] && echo 'state = running' ;;
    *) echo "$*" ;;
  esac
}`;

const test = sandboxTest.extend<{
  runOnMacos: (scripts: { macos: string }, env?: Record<string, string>) => Promise<string>;
}>({
  runOnMacos: async ({ sandbox }, use) => {
    await sandbox.createFile('daemons/backup-daemon.plist', { content: 'com.example.backup\n' });
    await sandbox.createFile('daemons/vpn-daemon.plist', { content: 'com.example.vpn\n' });
    await use(async ({ macos }, env = {}) => {
      const source = macos.replaceAll('/Library/LaunchDaemons', join(sandbox.directory, 'daemons'));
      return (await execa('sh', ['-c', `${launchdStubs}\n${source}`], { env })).stdout;
    });
  },
});

test('an unloaded launch daemon is listed as stopped', async ({ runOnMacos }) => {
  expect(parseScriptServices(await runOnMacos(listServicesScripts))).toMatchObject([
    { name: 'com.example.backup', state: 'running' },
    { name: 'com.example.vpn', state: 'stopped' },
  ]);
});

test.for([
  ['com.example.backup', 'running'],
  ['backup-daemon', 'running'],
  ['com.example.vpn', 'stopped'],
  ['com.example.*', 'unknown'],
] as const)('the launch daemon %s is %s', async ([SERVICE_NAME, expectedState], { runOnMacos }) => {
  expect(await runOnMacos(readServiceStateScripts, { SERVICE_NAME })).toBe(expectedState);
});

test('an unloaded launch daemon is started from the file that has its label', async ({ runOnMacos }) => {
  const output = await runOnMacos(controlServiceScripts, {
    SERVICE_COMMAND: 'start',
    SERVICE_NAME: 'com.example.vpn',
  });
  expect(output).toMatch(/^bootstrap system .*\/vpn-daemon.plist\nkickstart system\/com.example.vpn$/);
});

test('a launch daemon is stopped by unloading it', async ({ runOnMacos }) => {
  const output = await runOnMacos(controlServiceScripts, {
    SERVICE_COMMAND: 'stop',
    SERVICE_NAME: 'com.example.backup',
  });
  expect(output).toBe('bootout system/com.example.backup');
});
