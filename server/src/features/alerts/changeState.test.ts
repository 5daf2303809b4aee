import { expect } from 'vitest';
import { test } from '../../../test/support/features/monitoring';
import { buildDiskHealth, raiseAlert } from '../../../test/support/features/raiseAlert';

test('each state change is written to the comments and the audit log', async ({ workspace }) => {
  const { technician, database } = workspace;
  const { id } = await raiseAlert(workspace);
  for (const state of ['acknowledged', 'resolved', 'open'] as const) {
    expect(await technician.updateAlert({ id, state })).toMatchObject({ state });
  }
  const { comments } = await technician.getAlert({ id });
  expect(comments.slice(1).map(({ body }) => body)).toEqual(
    ['acknowledged', 'resolved', 'reopened'].map((verb) => `${technician.name} ${verb} this alert.`),
  );
  const audit = await database
    .selectFrom('auditEntries')
    .select('action')
    .where('targetType', '=', 'alert')
    .orderBy('id')
    .execute();
  expect(audit.map(({ action }) => action)).toEqual(['alert.acknowledge', 'alert.resolve', 'alert.reopen']);
});

test('the status of a device follows a resolve and a reopen', async ({ workspace, device }) => {
  const { technician } = workspace;
  const { id } = await raiseAlert(workspace);
  const statuses = [];
  for (const state of ['acknowledged', 'resolved', 'open'] as const) {
    await technician.updateAlert({ id, state });
    statuses.push((await technician.getDevice({ id: device.id })).status);
  }
  expect(statuses).toEqual(['critical', 'online', 'critical']);
});

test('a person cannot resolve an open alert directly', async ({ workspace }) => {
  const { id } = await raiseAlert(workspace);
  await expect(workspace.admin.updateAlert({ id, state: 'resolved' })).rejects.toMatchObject({
    status: 409,
    code: 'invalidTransition',
  });
});

test('a change made on a stale copy is refused', async ({ workspace, monitor }) => {
  const { id, version } = await raiseAlert(workspace, { severity: 'warning' });
  await monitor.reportHealth(buildDiskHealth(2));
  await expect(workspace.admin.updateAlert({ id, version, state: 'acknowledged' })).rejects.toMatchObject({
    status: 409,
    code: 'staleVersion',
  });
});

test('of two people who acknowledge at once, one succeeds', async ({ workspace }) => {
  const { id, version } = await raiseAlert(workspace);
  const results = await Promise.allSettled(
    [workspace.admin, workspace.technician].map((account) =>
      account.updateAlert({ id, version, state: 'acknowledged' }),
    ),
  );
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('reopening beside a newer live alert is refused', async ({ workspace, monitor }) => {
  const { id } = await raiseAlert(workspace);
  await monitor.reportHealth(buildDiskHealth(50), buildDiskHealth(2));
  await expect(workspace.admin.updateAlert({ id, state: 'open' })).rejects.toMatchObject({
    status: 409,
    code: 'newerAlertExists',
  });
});

test('a reopened alert takes over its cause when that returns', async ({ workspace, monitor }) => {
  const { id } = await raiseAlert(workspace);
  await monitor.reportHealth(buildDiskHealth(50));
  await workspace.admin.updateAlert({ id, state: 'open' });
  await monitor.reportHealth(buildDiskHealth(50), buildDiskHealth(9));
  expect(await monitor.listAlerts()).toMatchObject([{ id, state: 'open', severity: 'warning' }]);
});

test('a reopened alert has the severity that its cause has reached meanwhile', async ({
  workspace,
  monitor,
}) => {
  const { id } = await raiseAlert(workspace, { severity: 'warning' });
  for (const state of ['acknowledged', 'resolved'] as const) await workspace.admin.updateAlert({ id, state });
  await monitor.reportHealth(buildDiskHealth(2));

  await workspace.admin.updateAlert({ id, state: 'open' });
  await monitor.runChecks(15);

  expect((await monitor.listNotifications())[0]).toMatchObject({ targetId: id, severity: 'critical' });
});

test('a bulk change skips alerts that are stale or in another state', async ({ workspace }) => {
  const { admin } = workspace;
  const current = await raiseAlert(workspace);
  const stale = await raiseAlert(workspace, { deviceName: 'SRV-WEB-01' });
  const { id } = await raiseAlert(workspace, { deviceName: 'ACCOUNTS-01' });
  await admin.createAlertComment({ id: stale.id, body: 'Leave this one' });
  await admin.updateAlert({ id, state: 'acknowledged' });
  expect(await admin.updateAlerts({ alerts: [current, stale, { id }], state: 'acknowledged' })).toMatchObject(
    {
      updated: [{ id: current.id, state: 'acknowledged' }],
      skipped: [{ id: stale.id, state: 'open' }, { id }],
    },
  );
});

test("a bulk change that names another customer's alert changes nothing", async ({ workspace }) => {
  const visible = await raiseAlert(workspace);
  const hidden = await raiseAlert(workspace, { deviceName: 'RECEPTION-01' });
  await expect(
    workspace.helpdesk.updateAlerts({ alerts: [visible, hidden], state: 'acknowledged' }),
  ).rejects.toMatchObject({ status: 404 });
  expect((await workspace.admin.getAlert({ id: visible.id })).state).toBe('open');
});

test('a comment that is sent twice with one idempotency key is added once', async ({ workspace }) => {
  const { technician } = workspace;
  const input = { id: (await raiseAlert(workspace)).id, body: ' Clearing old logs ' };
  await technician.createAlertComment(input, { idempotencyKey: 'first' });
  const { comments } = await technician.createAlertComment(input, { idempotencyKey: 'first' });
  expect(comments.filter(({ authorId }) => authorId)).toMatchObject([
    { authorName: technician.name, body: 'Clearing old logs' },
  ]);
});

test('the 101st comment is refused', async ({ workspace }) => {
  const { admin, database, clock } = workspace;
  const { id } = await raiseAlert(workspace);
  const comment = { alertId: id, authorId: admin.id, body: 'Checked', createdAt: clock.getTime() };
  await database
    .insertInto('alertComments')
    .values(Array.from({ length: 100 }, () => comment))
    .execute();
  await expect(admin.createAlertComment({ id, body: 'Checked' })).rejects.toMatchObject({
    code: 'tooManyComments',
  });
});
