import { millisecondsInDay } from 'date-fns/constants';
import { once } from 'es-toolkit';
import { expect } from 'vitest';
import { createApiClient } from '../../../../dev/workspace/apiClient';
import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  runQuery,
} from '../../../../dev/workspace/databases';
import { startServer } from '../../../../dev/workspace/startServer';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { insertAlert } from '../../../test/support/records';
import { TestPhone } from '../../../test/support/TestPhone';
import type { Workspace } from '../../../test/support/workspace';

const test = createWorkspaceTest({ fleetSize: 11, hasBackgroundWork: false });
const noChanges = { fullSync: null, removed: [], changed: [], hasMore: false };

async function moveDevice(workspace: Workspace, deviceName: string, groupName: string) {
  const { controls } = workspace.fleet;
  const device = await workspace.findDevice(deviceName);
  controls.updateDevice(device.fleetId, { groupId: controls.findGroup(groupName).id });
  await workspace.reconcile();
  return device;
}

test('a change is sent although its transaction commits after a later one has been sent', async ({
  workspace,
}) => {
  const { database, technician } = workspace;
  const start = await technician.getChanges({});
  const transaction = await database.startTransaction().execute();
  await transaction.updateTable('devices').set({ os: 'First' }).where('name', '=', 'SRV-DC-01').execute();
  await database.updateTable('devices').set({ os: 'Second' }).where('name', '=', 'SRV-WEB-01').execute();
  const before = await technician.getChanges({ cursor: start.cursor });
  await transaction.commit().execute();
  const after = await technician.getChanges({ cursor: before.cursor });

  expect([before, after].map(({ changed }) => changed[0]?.columns.os)).toEqual([['Second'], ['First']]);
});

test('a new reading does not send its device again', async ({ workspace }) => {
  const { id } = await workspace.findDevice('SRV-DC-01');
  const { cursor } = await workspace.technician.getChanges({});
  expect((await workspace.technician.getDeviceHealth({ id })).isCurrent).toBe(true);

  expect(await workspace.technician.getChanges({ cursor })).toMatchObject(noChanges);
});

test('changes to hidden records do not show, even in `hasMore`', async ({ workspace }) => {
  const { cursor } = await workspace.helpdesk.getChanges({});
  await insertAlert(workspace, await workspace.findDevice('RECEPTION-01'));
  await moveDevice(workspace, 'RECEPTION-01', 'Fabrikam Engineering');

  expect(await workspace.helpdesk.getChanges({ cursor, limit: 1 })).toMatchObject(noChanges);
});

test('a moved device is removed only for those who can no longer see it', async ({ workspace }) => {
  const { helpdesk, technician } = workspace;
  const helpdeskCursor = (await helpdesk.getChanges({})).cursor;
  const technicianCursor = (await technician.getChanges({})).cursor;
  const { id } = await moveDevice(workspace, 'SRV-DC-01', 'Contoso Legal');

  expect((await helpdesk.getChanges({ cursor: helpdeskCursor })).removed).toEqual([{ kind: 'device', id }]);
  expect((await technician.getChanges({ cursor: technicianCursor })).removed).toEqual([]);
});

test('what was read with a right that came and went between two syncs leaves the phone', async ({
  workspace,
}) => {
  const { database, helpdesk } = workspace;
  const { id, customerId } = await workspace.findDevice('RECEPTION-01');
  const phone = await TestPhone.start(helpdesk);
  await phone.synchronize();
  await database.insertInto('accountCustomers').values({ accountId: helpdesk.id, customerId }).execute();
  await phone.createCaller()('getDevice', { id });
  expect(await phone.store.getRecords('device', [id])).toHaveLength(1);
  await database.deleteFrom('accountCustomers').where('customerId', '=', customerId).execute();

  await phone.synchronize();

  expect(await phone.store.getRecords('device', [id])).toEqual([]);
});

test('a late answer does not bring a removed record back', async ({ workspace }) => {
  const phone = await TestPhone.start(workspace.helpdesk);
  await phone.synchronize();
  const removeBeforeDelivery = once(async () => {
    await moveDevice(workspace, 'SRV-DC-01', 'Contoso Legal');
    await phone.synchronize();
  });

  const { items } = await phone.createCaller(removeBeforeDelivery)('listDevices', { query: 'srv-dc' });

  expect(items).toEqual([]);
  expect(await phone.store.searchRecords('device', 'srv-dc', 5)).toEqual([]);
});

test("after a change of access, a hidden record's draft goes and an old record's stays", async ({
  workspace,
}) => {
  const { controls } = workspace.fleet;
  const hiddenDevice = await workspace.findDevice('RECEPTION-01');
  const oldAlert = await insertAlert(workspace, await workspace.findDevice('SRV-DC-01'), {
    state: 'resolved',
  });
  const phone = await TestPhone.start(workspace.technician);
  await phone.synchronize();
  await phone.store.saveLocalValue(`draft:device:${hiddenDevice.id}:note`, 'Fan is loud');
  await phone.store.saveLocalValue(`draft:alert:${oldAlert.id}:comment`, 'Fixed');
  controls.setGroupRights('technician', hiddenDevice.groupFleetId, null);
  await workspace.reconcile();

  await phone.synchronize();
  await phone.cleanStore();

  expect(await phone.store.listDraftOwners()).toEqual([{ kind: 'alert', id: oldAlert.id }]);
});

test('an interrupted first sync resumes, and counts its progress', async ({ workspace }) => {
  const phone = await TestPhone.start(workspace.technician);
  phone.pageSize = 6;
  await phone.syncNextPage();
  await phone.relaunch();

  expect((await phone.syncNextPage()).fullSync).toEqual({ receivedCount: 12, recordCount: 8 + 11 });
});

test("another person's cursor starts a full sync", async ({ workspace }) => {
  const { cursor } = await workspace.admin.getChanges({});

  expect((await workspace.helpdesk.getChanges({ cursor })).fullSync).not.toBeNull();
});

test('a cursor whose tombstones have been deleted starts a full sync', async ({ workspace }) => {
  const { cursor } = await workspace.helpdesk.getChanges({});
  await moveDevice(workspace, 'SRV-DC-01', 'Contoso Legal');
  workspace.clock.advance(31 * millisecondsInDay);
  await workspace.runPeriodicTask('deleteOldTombstones');

  expect(await workspace.database.selectFrom('tombstones').select('id').execute()).toEqual([]);
  expect((await workspace.helpdesk.getChanges({ cursor })).fullSync).not.toBeNull();
});

test('a cursor starts a full sync on a copy of the database', async ({ workspace, onTestFinished }) => {
  const { cursor } = await workspace.technician.getChanges({});
  const { accessToken } = await workspace.technician.getTokens();
  const sourceName = new URL(workspace.connection.connectionString).pathname.slice(1);
  const copyName = generateDatabaseName('copy');
  await runQuery(
    'postgres',
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${sourceName}' and usename = current_user`,
  );
  const connection = { connectionString: await createDatabase(copyName, sourceName) };
  onTestFinished(() => dropDatabase(copyName));
  const { database, ...services } = workspace.services;
  const server = await startServer({ ...services, connection });
  onTestFinished(() => server.close());

  const client = createApiClient(() => ({ baseUrl: server.apiUrl, token: accessToken }));
  expect((await client.getChanges({ cursor })).fullSync).not.toBeNull();
});
