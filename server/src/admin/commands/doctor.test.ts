import { expect, onTestFinished } from 'vitest';
import type { Environment } from '../../../../dev/workspace/spawnEntry';
import {
  getMailEnvironment,
  getUnreachableFleetEnvironment,
  openResettingPort,
  runAdmin,
  runWithSimulatedFleet,
} from '../../../test/support/commandLine';
import { test } from '../../../test/support/fixtures';
import { startNtfySink } from '../../../test/support/services/ntfySink';
import type { Workspace } from '../../../test/support/workspace';
import { runDoctor } from './doctor';

async function startNtfyServer(token: string) {
  const { url, stop } = await startNtfySink(token);
  onTestFinished(async () => void (await stop()));
  return url;
}

async function checkServices(workspace: Workspace, overrides: Environment) {
  return runAdmin(
    { ...getMailEnvironment(workspace), ...(await getUnreachableFleetEnvironment()), ...overrides },
    ['doctor'],
  );
}

function checkDevice(workspace: Workspace, device: string) {
  return runWithSimulatedFleet(workspace, (context) => runDoctor(context, { device }));
}

test('one failed service fails the command, and the others are still checked', async ({ workspace }) => {
  const { stdout, exitCode } = await checkServices(workspace, {
    NTFY_URL: await startNtfyServer('tk_valid'),
    NTFY_TOKEN: 'tk_valid',
  });

  expect(exitCode).toBe(1);
  expect(stdout.match(/^\w+ +\w+/gm)).toEqual([
    'ok    PostgreSQL',
    'FAIL  MeshCentral',
    'ok    SMTP',
    'ok    IMAP',
    'ok    ntfy',
  ]);
});

test('each failure names the setting to mend, and no secret', async ({ workspace }) => {
  const authority = `handrail:hunter2@127.0.0.1:${await openResettingPort()}`;

  const { stdout, stderr } = await checkServices(workspace, {
    DATABASE_URL: `postgres://${authority}/handrail`,
    SMTP_URL: `smtp://${authority}`,
    IMAP_URL: `imap://${authority}`,
    NTFY_URL: await startNtfyServer('tk_valid'),
    NTFY_TOKEN: 'hunter2',
  });

  expect(stderr).toContain('5 checks failed');
  expect(stdout).toMatch(/DATABASE_URL.*SMTP_URL.*IMAP_URL.*status 401.*NTFY_TOKEN/s);
  expect(stdout).not.toContain('hunter2');
});

test('missing mail settings are a failure when somebody needs a code', async ({ workspace }) => {
  await workspace.viewer.updateAccountSecurity({ requiresCode: true });

  const { stdout } = await checkServices(workspace, { SMTP_URL: '' });

  expect(stdout).toContain(
    `FAIL  SMTP: SMTP_URL is not set, so no sign-in code can reach ${workspace.viewer.email}.`,
  );
});

test('a name that two devices have is called ambiguous, and nothing runs', async ({ workspace }) => {
  await expect(checkDevice(workspace, 'server01')).rejects.toThrow(
    /ambiguous.*Northwind\/SERVER01.*Contoso Legal\/SERVER01/s,
  );
  expect(workspace.fleet.controls.listOperations()).toEqual([]);
});

test('a device that claims success without the output fails', async ({ workspace }) => {
  workspace.fleet.controls.overrideOperations({ output: ['OK\n'], exitCode: 0 });

  await expect(checkDevice(workspace, 'northwind/server01')).rejects.toThrow('4 checks failed');
});

test('an offline device is refused', async ({ workspace }) => {
  await expect(checkDevice(workspace, 'LT-SALES-01')).rejects.toThrow('is offline');
});
