import { maxFavoriteCount } from '@handrail/contract';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import type { TestAccount } from '../../../test/support/testAccount';

const test = createWorkspaceTest({ hasBackgroundWork: false });

async function listFavoriteNames(account: TestAccount) {
  return (await account.listFavorites({})).items.map(({ name }) => name);
}

test('starred devices are listed once each, by name', async ({ workspace: { viewer, findDevice } }) => {
  for (const name of ['SRV-DC-01', 'ACCOUNTS-01', 'SRV-DC-01']) {
    await viewer.addFavorite({ deviceId: (await findDevice(name)).id });
  }
  expect(await listFavoriteNames(viewer)).toEqual(['ACCOUNTS-01', 'SRV-DC-01']);
});

test("unstarring a device leaves a colleague's star", async ({
  workspace: { technician, admin, findDevice },
}) => {
  const { id: deviceId } = await findDevice('SRV-DC-01');
  await technician.addFavorite({ deviceId });
  await admin.addFavorite({ deviceId });
  await technician.removeFavorite({ deviceId });
  expect(await listFavoriteNames(technician)).toEqual([]);
  expect(await listFavoriteNames(admin)).toEqual(['SRV-DC-01']);
});

test('a hidden device cannot be starred', async ({ workspace: { helpdesk, findDevice } }) => {
  const { id: deviceId } = await findDevice('RECEPTION-01');
  await expect(helpdesk.addFavorite({ deviceId })).rejects.toMatchObject({ status: 404 });
});

test('a favorite that moves to a hidden customer is not listed', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  const { id: deviceId, fleetId } = await workspace.findDevice('SRV-DC-01');
  await workspace.helpdesk.addFavorite({ deviceId });
  controls.updateDevice(fleetId, { groupId: controls.findGroup('Contoso Legal').id });
  await workspace.reconcile();
  expect(await listFavoriteNames(workspace.helpdesk)).toEqual([]);
});

test('a favorite that left the fleet is not listed', async ({ workspace }) => {
  const { id: deviceId, fleetId } = await workspace.findDevice('SRV-DC-01');
  await workspace.technician.addFavorite({ deviceId });
  workspace.fleet.controls.removeDevice(fleetId);
  await workspace.reconcile();
  expect(await listFavoriteNames(workspace.technician)).toEqual([]);
});

const largeFleetTest = createWorkspaceTest({ fleetSize: maxFavoriteCount + 1, hasBackgroundWork: false });

largeFleetTest(
  'a star past the limit is refused, so that one page holds them all',
  async ({ workspace: { technician } }) => {
    const { items, nextCursor } = await technician.listDevices({ limit: maxFavoriteCount });
    for (const { id } of items) await technician.addFavorite({ deviceId: id });
    const [lastDevice] = (await technician.listDevices({ cursor: nextCursor! })).items;
    await expect(technician.addFavorite({ deviceId: lastDevice!.id })).rejects.toMatchObject({
      code: 'tooManyFavorites',
    });
    expect(await listFavoriteNames(technician)).toHaveLength(maxFavoriteCount);
  },
);
