import { countBy } from 'es-toolkit';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { insertAlert } from '../../../test/support/records';
import type { TestDevice, Workspace } from '../../../test/support/workspace';

const fleetSize = 4;
const test = createWorkspaceTest({ fleetSize, hasBackgroundWork: false });

const writes = {
  toggleOnline: ({ database }, { id }) =>
    sql`update devices set online = not online where id = ${id}`.execute(database),
  toggleRemoved: ({ database }, { id, removedAt }) =>
    sql`update devices set removed_at = ${removedAt ? null : new Date()} where id = ${id}`.execute(database),
  setWarning: ({ database }, { id }) =>
    sql`update devices set alert_severity = 'warning' where id <= ${id}`.execute(database),
  setCritical: ({ database }, { id }) =>
    sql`update devices set alert_severity = 'critical' where id = ${id}`.execute(database),
  clearSeverity: ({ database }, { id }) =>
    sql`update devices set alert_severity = null where id >= ${id}`.execute(database),
  moveDevice: ({ database }, { id, groupId }) =>
    sql`update devices set (group_id, customer_id) =
      (select id, customer_id from device_groups where id <> ${groupId} order by id limit 1)
      where id = ${id}`.execute(database),
  raiseAlert: (workspace, device) => insertAlert(workspace, device, { subject: crypto.randomUUID() }),
  resolveAlerts: ({ database }, { id }) =>
    sql`update alerts set state = 'resolved' where device_id = ${id}`.execute(database),
  deleteAlerts: ({ database }, { id }) => sql`delete from alerts where device_id = ${id}`.execute(database),
  foldDeltas: (workspace) => workspace.runPeriodicTask('foldCountDeltas'),
} satisfies Record<string, (workspace: Workspace, device: TestDevice) => Promise<unknown>>;

test('after any sequence of writes, the counts equal the lengths of the lists', async ({ workspace }) => {
  const { helpdesk } = workspace;
  const step = fc.tuple(fc.constantFrom(...Object.values(writes)), fc.integer({ min: 1, max: fleetSize }));

  for (const [write, deviceId] of fc.sample(step, { seed: 1, numRuns: 150, unbiased: true })) {
    await write(workspace, await workspace.findDevice(({ id }) => id === String(deviceId)));
    const devices = await helpdesk.listDevices({});
    expect(await helpdesk.getOverview({}), `after ${write.name}`).toMatchObject({
      deviceCounts: {
        online: 0,
        offline: 0,
        warning: 0,
        critical: 0,
        ...countBy(devices.items, ({ status }): string => status),
      },
      openAlertCount: (await helpdesk.listAlerts({ state: ['open'] })).items.length,
      attentionCount: (await helpdesk.listAttentionDevices({})).items.length,
    });
  }
});

test('folding leaves one row for each group', async ({ workspace }) => {
  const device = await workspace.findDevice('SRV-DC-01');
  await writes.toggleOnline(workspace, device);
  await writes.raiseAlert(workspace, device);
  await writes.foldDeltas(workspace);
  const rows = await workspace.database
    .selectFrom('groupCountDeltas')
    .selectAll()
    .where('groupId', '=', device.groupId)
    .execute();
  expect(rows).toMatchObject([{ online: 2, offline: 1, openAlerts: 1 }]);
});

test('an uncommitted write blocks neither another write in its group nor folding', async ({ workspace }) => {
  await workspace.database.transaction().execute(async (transaction) => {
    await writes.toggleOnline(
      { ...workspace, database: transaction },
      await workspace.findDevice('SRV-DC-01'),
    );
    await writes.toggleOnline(workspace, await workspace.findDevice('SRV-PRINT-01'));
    await writes.foldDeltas(workspace);
  });
  expect((await workspace.helpdesk.getOverview({})).deviceCounts).toMatchObject({ online: 1, offline: 2 });
});
