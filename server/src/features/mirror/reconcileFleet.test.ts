import { millisecondsInHour } from 'date-fns/constants';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import type { Workspace } from '../../../test/support/workspace';
import { getFleetStatus } from './fleetStatus';

const test = createWorkspaceTest({ hasBackgroundWork: false });

async function listDeviceNames({ technician }: Workspace) {
  return (await technician.listDevices({})).items.map(({ name }) => name);
}

test('two devices with one name stay apart, each at its customer', async ({ workspace: { technician } }) => {
  const { items } = await technician.listDevices({});
  const customerNames = items
    .filter(({ name }) => name === 'SERVER01')
    .map(({ customerName }) => customerName);
  expect(customerNames).toEqual(['Northwind', 'Contoso Legal']);
});

test('an unchanged fleet rewrites no record and keeps cached access valid', async ({ workspace }) => {
  const { database } = workspace;
  const readWriteMarks = () =>
    Promise.all([
      database.selectFrom('devices').select('txid').orderBy('id').execute(),
      database.selectFrom('customers').select('txid').orderBy('id').execute(),
      database.selectFrom('accessEpoch').select('txid').execute(),
    ]);
  const before = await readWriteMarks();
  await workspace.reconcile();
  expect(await readWriteMarks()).toEqual(before);
});

test('a failed listing removes nothing', async ({ workspace }) => {
  const before = await listDeviceNames(workspace);
  workspace.fleet.controls.failListings();
  await expect(workspace.reconcile()).rejects.toMatchObject({ code: 'timeout' });
  expect(await listDeviceNames(workspace)).toEqual(before);
});

test('a device whose record is malformed is not removed', async ({ workspace }) => {
  const { fleetId } = await workspace.findDevice('SRV-DC-01');
  workspace.fleet.controls.interceptListings((listing) => ({
    ...listing,
    devices: listing.devices.filter(({ id }) => id !== fleetId),
    malformedDeviceIds: [fleetId],
  }));
  await workspace.reconcile();
  expect(await listDeviceNames(workspace)).toContain('SRV-DC-01');
});

test('a removed device leaves the list and keeps its history', async ({ workspace }) => {
  const { technician, fleet } = workspace;
  const { id, fleetId } = await workspace.findDevice('SRV-DC-01');
  await technician.createNote({ deviceId: id, body: 'Replaced in March' });
  fleet.controls.removeDevice(fleetId);
  await workspace.reconcile();
  expect(await listDeviceNames(workspace)).not.toContain('SRV-DC-01');
  expect((await technician.listNotes({ deviceId: id })).items).toMatchObject([{ body: 'Replaced in March' }]);
});

test('a removed device returns with the same id', async ({ workspace }) => {
  const { id, fleetId } = await workspace.findDevice('SRV-DC-01');
  const removedDevice = workspace.fleet.controls.removeDevice(fleetId);
  await workspace.reconcile();
  workspace.fleet.controls.addDevice(removedDevice);
  await workspace.reconcile();
  expect(await workspace.technician.getDevice({ id })).toMatchObject({ removedAt: null, status: 'online' });
});

test.for([2 * millisecondsInHour, -2 * millisecondsInHour])(
  "lastSeen stays in the server's time when the fleet's clock is off by %i ms",
  async (skewMs, { workspace }) => {
    const { id, fleetId, onlineChangedAt } = await workspace.findDevice('SRV-DC-01');
    workspace.fleet.controls.updateDevice(fleetId, {
      online: false,
      lastSeenAt: new Date(Date.now() + skewMs),
    });
    await workspace.reconcile();
    const lastSeen = Date.parse((await workspace.technician.getDevice({ id })).lastSeen);
    expect(lastSeen).toBeGreaterThan(Date.parse(onlineChangedAt) - 1000);
    expect(lastSeen).toBeLessThanOrEqual(workspace.clock.getTime().getTime());
  },
);

test('a device that is offline at import has the last contact that the fleet reports', async ({
  workspace,
}) => {
  const { fleetId, onlineChangedAt } = await workspace.findDevice('LT-SALES-01');
  expect(new Date(onlineChangedAt)).toEqual(workspace.fleet.controls.getDevice(fleetId).lastSeenAt);
});

test('without a recent report the fleet is unreachable until it is reconciled', async ({ workspace }) => {
  const reportedAt = new Date(Date.now() - millisecondsInHour).toISOString();
  await workspace.database.updateTable('fleetStatus').set({ reportedAt }).execute();
  await workspace.runPeriodicTask('refreshFleetUsers');
  expect(await getFleetStatus(workspace)).toEqual({ reachable: false, since: reportedAt });

  const retryTime = Date.now();
  await workspace.runPeriodicTask('retryUnreachableFleet');
  const { reachable, since } = await getFleetStatus(workspace);
  expect(reachable).toBe(true);
  expect(Date.parse(since)).toBeGreaterThanOrEqual(retryTime);
});

test('a repeated failure keeps the time that the outage began', async ({ workspace }) => {
  workspace.fleet.controls.setReachable(false);
  await expect(workspace.reconcile()).rejects.toMatchObject({ code: 'unreachable' });
  const { since } = await getFleetStatus(workspace);
  workspace.clock.advance(millisecondsInHour);
  await expect(workspace.reconcile()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await getFleetStatus(workspace)).toEqual({ reachable: false, since });
});

const largeFleetTest = createWorkspaceTest({ fleetSize: 2500, hasBackgroundWork: false });

largeFleetTest('a fleet of several batches is imported and pruned in all of them', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  for (const { id } of controls.listDevices().filter((_, index) => index % 500 === 499))
    controls.removeDevice(id);
  await workspace.reconcile();
  const { deviceCounts } = await workspace.admin.getOverview({});
  expect(deviceCounts.online + deviceCounts.offline).toBe(2495);
});
