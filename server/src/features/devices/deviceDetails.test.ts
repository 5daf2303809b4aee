import { deviceRights } from '@handrail/contract';
import { expect, vi } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';

const test = createWorkspaceTest({ hasBackgroundWork: false });

test('inventory is read live', async ({ workspace }) => {
  const { id, serialNumber } = await workspace.findDevice('SRV-DC-01');
  const { items, isLive } = await workspace.technician.listInventory({ id });
  expect(isLive).toBe(true);
  expect(items).toContainEqual({
    deviceId: id,
    category: 'System',
    label: 'Serial number',
    value: serialNumber,
  });
});

test('reading the inventory stores a changed serial number', async ({ workspace }) => {
  const { id } = await workspace.findDevice('SRV-DC-01');
  vi.spyOn(workspace.fleet, 'readInventory').mockResolvedValue({ serialNumber: 'NEWBOARD1', items: [] });
  await workspace.technician.listInventory({ id });
  expect(await workspace.technician.getDevice({ id })).toMatchObject({ serialNumber: 'NEWBOARD1' });
});

test("an offline device's inventory is dated at its last contact", async ({ workspace }) => {
  const { id, onlineChangedAt } = await workspace.findDevice('LT-SALES-01');
  expect(await workspace.technician.listInventory({ id })).toMatchObject({
    isLive: false,
    collectedAt: onlineChangedAt,
  });
});

test('thousands of packages arrive complete and sorted by name', async ({ workspace }) => {
  const { id, fleetId } = await workspace.findDevice('SRV-BUILD-01');
  const installedNames = (await workspace.fleet.readSoftware(fleetId)).map(({ name }) => name);
  const { items } = await workspace.technician.listSoftware({ id });
  expect(items.length).toBeGreaterThan(3000);
  expect(items.map(({ name }) => name)).toEqual(installedNames.toSorted());
});

test('services show their current state, not the stored one', async ({ workspace }) => {
  const { id, fleetId } = await workspace.findDevice('SRV-PRINT-01');
  const readSpoolerState = async () =>
    (await workspace.technician.listServices({ id })).items.find(({ name }) => name === 'Spooler')?.state;
  expect(await readSpoolerState()).toBe('stopped');
  workspace.fleet.controls.setServiceState(fleetId, 'Spooler', 'running');
  expect(await readSpoolerState()).toBe('running');
});

test.for(['listSoftware', 'listServices'] as const)(
  '%s answers with the stored copy and its time when the device is offline',
  async (endpoint, { workspace }) => {
    const { id, fleetId } = await workspace.findDevice('SRV-DC-01');
    const liveAnswer = await workspace.technician[endpoint]({ id });
    workspace.clock.advance(3_600_000);
    workspace.fleet.controls.updateDevice(fleetId, { online: false });
    expect(await workspace.technician[endpoint]({ id })).toEqual({ ...liveAnswer, isLive: false });
  },
);

test('a stored copy is served without waiting for a fleet that is known to be unreachable', async ({
  workspace,
}) => {
  const { id } = await workspace.findDevice('SRV-DC-01');
  const liveAnswer = await workspace.technician.listInventory({ id });
  workspace.fleet.controls.setReachable(false);
  await expect(workspace.reconcile()).rejects.toMatchObject({ code: 'unreachable' });
  const readInventory = vi.spyOn(workspace.fleet, 'readInventory');
  expect(await workspace.technician.listInventory({ id })).toEqual({ ...liveAnswer, isLive: false });
  expect(readInventory).not.toHaveBeenCalled();
});

test('without a stored copy, the reason is reported in place of an empty list', async ({ workspace }) => {
  const { id } = await workspace.findDevice('LT-SALES-01');
  await expect(workspace.technician.listSoftware({ id })).rejects.toMatchObject({
    status: 409,
    code: 'deviceOffline',
  });
});

test('processes are listed heaviest first', async ({ workspace }) => {
  const { items } = await workspace.technician.listProcesses({
    id: (await workspace.findDevice('FRONTDESK-02')).id,
  });
  const loads = items.map(({ cpuPct }) => cpuPct!);
  expect(items[0]).toMatchObject({ name: 'SearchIndexer.exe' });
  expect(loads).toEqual(loads.toSorted((first, second) => second - first));
});

test.for([
  ['listInventory', 'readInventory'],
  ['listSoftware', 'readSoftware'],
  ['listServices', 'inspect'],
  ['listProcesses', 'inspect'],
] as const)('%s needs the right %s, also once it has been read', async ([endpoint, right], { workspace }) => {
  const { id, groupFleetId } = await workspace.findDevice('SRV-DC-01');
  await workspace.technician[endpoint]({ id });
  workspace.fleet.controls.setGroupRights(
    'technician',
    groupFleetId,
    deviceRights.filter((other) => other !== right),
  );
  await workspace.reconcile();
  await expect(workspace.technician[endpoint]({ id })).rejects.toMatchObject({ status: 403 });
});
