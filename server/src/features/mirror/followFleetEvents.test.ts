import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import type { Workspace } from '../../../test/support/workspace';
import { getFleetStatus } from './fleetStatus';

const test = createWorkspaceTest({ fleetSize: 11 });

/** Reconciles with a listing that is taken before `changeFleet` runs, and written after it. */
async function reconcileWithOldListing(workspace: Workspace, changeFleet: () => Promise<void>) {
  workspace.fleet.controls.interceptListings(async (listing) => {
    workspace.fleet.controls.interceptListings(null);
    await changeFleet();
    return listing;
  });
  await workspace.reconcile();
}

test('a device that disconnects shows as offline without a listing', async ({ workspace }) => {
  const { id, fleetId } = await workspace.findDevice('ACCOUNTS-01');
  workspace.fleet.controls.failListings();
  workspace.fleet.controls.updateDevice(fleetId, { online: false });
  await expect.poll(() => workspace.technician.getDevice({ id })).toMatchObject({ status: 'offline' });
});

test('an event about a device in an unknown group imports that group', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  controls.setEventsMuted(true);
  const group = controls.addGroup('Tailspin Toys');
  controls.setEventsMuted(false);
  controls.addDevice({ name: 'TILL-01', groupId: group.id });
  await expect
    .poll(async () => (await workspace.technician.listDevices({})).items)
    .toContainEqual(expect.objectContaining({ name: 'TILL-01', customerName: 'Tailspin Toys' }));
});

test('an old listing does not overwrite a newer change', async ({ workspace }) => {
  const { fleetId } = await workspace.findDevice('ACCOUNTS-01');
  await reconcileWithOldListing(workspace, async () => {
    workspace.fleet.controls.updateDevice(fleetId, { online: false });
    await expect.poll(() => workspace.findDevice('ACCOUNTS-01')).toMatchObject({ online: false });
  });
  expect(await workspace.findDevice('ACCOUNTS-01')).toMatchObject({ online: false });
});

test('an old listing does not remove a newer device', async ({ workspace }) => {
  await reconcileWithOldListing(workspace, async () => {
    workspace.fleet.controls.addDevice({ name: 'TILL-01' });
    await expect.poll(() => workspace.findDevice('TILL-01')).toMatchObject({ removedAt: null });
  });
  expect(await workspace.findDevice('TILL-01')).toMatchObject({ removedAt: null });
});

test('an old listing does not restore a removed device', async ({ workspace }) => {
  const removed = { removedAt: expect.any(String) };
  await reconcileWithOldListing(workspace, async () => {
    workspace.fleet.controls.removeDevice((await workspace.findDevice('ACCOUNTS-01')).fleetId);
    await expect.poll(() => workspace.findDevice('ACCOUNTS-01')).toMatchObject(removed);
  });
  expect(await workspace.findDevice('ACCOUNTS-01')).toMatchObject(removed);
});

test('the periodic reconcile repairs a missed event', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  const { fleetId } = await workspace.findDevice('ACCOUNTS-01');
  controls.updateDevice(fleetId, { online: false });
  await expect.poll(() => workspace.findDevice('ACCOUNTS-01')).toMatchObject({ online: false });
  controls.setEventsMuted(true);
  controls.updateDevice(fleetId, { online: true });
  await workspace.runPeriodicTask('reconcileFleet');
  expect(await workspace.findDevice('ACCOUNTS-01')).toMatchObject({ online: true });
});

test('a lost right takes effect from its event', async ({ workspace: { fleet, helpdesk } }) => {
  fleet.controls.setGroupRights('helpdesk', fleet.controls.findGroup('Northwind').id, null);
  await expect.poll(() => helpdesk.listDevices({})).toMatchObject({ items: [] });
});

test('a lost right takes effect from the periodic refresh when its event is missed', async ({
  workspace,
}) => {
  const { controls } = workspace.fleet;
  controls.setEventsMuted(true);
  controls.setGroupRights('helpdesk', controls.findGroup('Northwind').id, null);
  await workspace.runPeriodicTask('refreshFleetUsers');
  expect(await workspace.helpdesk.listDevices({})).toMatchObject({ items: [] });
});

test('an unreachable fleet is reported, and no device is declared offline', async ({ workspace }) => {
  const { deviceCounts } = await workspace.technician.getOverview({});
  workspace.fleet.controls.setReachable(false);
  await expect
    .poll(() => workspace.technician.getOverview({}))
    .toMatchObject({ deviceCounts, fleetStatus: { reachable: false } });
});

test('the fleet is reachable again only once the changes made during the outage are stored', async ({
  workspace,
}) => {
  const { controls } = workspace.fleet;
  controls.setReachable(false);
  await expect.poll(() => getFleetStatus(workspace)).toMatchObject({ reachable: false });
  controls.addDevice({ name: 'TILL-01' });
  controls.setReachable(true);
  await expect.poll(() => getFleetStatus(workspace)).toMatchObject({ reachable: true });
  expect(await workspace.findDevice('TILL-01')).toMatchObject({ online: true });
});

test('a reconnection too quick to be reported as an outage still restarts `since`', async ({ workspace }) => {
  workspace.clock.advance(60_000);
  const reconnectionTime = workspace.clock.getTime().getTime();
  workspace.fleet.controls.setReachable(false);
  workspace.fleet.controls.setReachable(true);
  await expect
    .poll(async () => Date.parse((await getFleetStatus(workspace)).since))
    .toBeGreaterThanOrEqual(reconnectionTime);
});
