import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { getDatabaseEnvironment, runAdmin } from '../../../test/support/commandLine';
import { test } from '../../../test/support/fixtures';
import type { Workspace } from '../../../test/support/workspace';
import { recordAudit } from '../../core/audit';

async function auditRenamedDevice(workspace: Workspace, name: string, entryCount = 1) {
  const { id, fleetId } = await workspace.findDevice('SRV-DC-01');
  workspace.fleet.controls.updateDevice(fleetId, { name });
  await workspace.reconcile();
  const entry = { actorId: null, action: 'device.update', targetType: 'device', targetId: id } as const;
  await workspace.database
    .transaction()
    .execute((transaction) => recordAudit(transaction, ...range(entryCount).map(() => entry)));
}

async function readAuditLines(workspace: Workspace, ...options: string[]) {
  const { stdout, exitCode } = await runAdmin(getDatabaseEnvironment(workspace), ['audit', ...options]);
  expect(exitCode).toBe(0);
  return stdout.split('\n').slice(1);
}

test("the log lists what the admin command did to one person's account", async ({ workspace }) => {
  const { viewer, technician } = workspace;
  await technician.signOut({});
  await runAdmin(getDatabaseEnvironment(workspace), ['disable', viewer.email]);

  expect(await readAuditLines(workspace, '--account', viewer.email)).toEqual([
    expect.stringMatching(/session\.end +account viewer@.*accountDisabled/),
    expect.stringMatching(/account\.disable +account viewer@/),
  ]);
});

test('an export holds each entry once, across batches', async ({ workspace }) => {
  await auditRenamedDevice(workspace, 'SRV-DC-02', 4500);

  const lines = await readAuditLines(workspace, '--csv', '-', '--action', 'Device');

  expect([lines.length, new Set(lines).size]).toEqual([4500, 4500]);
});

test('--since and --before split the log at a time', async ({ workspace }) => {
  await workspace.technician.signOut({});

  expect(await readAuditLines(workspace, '--action', 'session', '--since', '2020-01-01')).toHaveLength(1);
  expect(await readAuditLines(workspace, '--action', 'session', '--before', '2020-01-01')).toEqual([]);
});

test('a device named like a formula stays text in the export', async ({ workspace }) => {
  await auditRenamedDevice(workspace, '=SUM(1,2)');

  expect(await readAuditLines(workspace, '--csv', '-', '--action', 'device')).toEqual([
    expect.stringContaining(`,"'=SUM(1,2)",`),
  ]);
});

test("an escape sequence in a device's name does not reach the terminal", async ({ workspace }) => {
  await auditRenamedDevice(workspace, 'SRV\u001b[2J');

  expect(await readAuditLines(workspace, '--action', 'device')).toEqual([
    expect.stringContaining('device SRV [2J'),
  ]);
});
