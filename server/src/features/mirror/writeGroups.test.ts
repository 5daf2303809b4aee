import { describe, expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { insertAlert } from '../../../test/support/records';
import type { Workspace } from '../../../test/support/workspace';

const test = createWorkspaceTest({ hasBackgroundWork: false });

test("a customer's name follows its only group", async ({ workspace }) => {
  const { customerId, groupFleetId } = await workspace.findDevice('SRV-DC-01');
  workspace.fleet.controls.renameGroup(groupFleetId, 'Südwind');
  await workspace.reconcile();
  expect(await workspace.technician.getCustomer({ id: customerId })).toMatchObject({ name: 'Südwind' });
});

test('a customer with two groups keeps its name when one is renamed', async ({ workspace }) => {
  const { customerId, groupFleetId } = await workspace.findDevice('SRV-DC-01');
  const { groupId } = await workspace.findDevice('RECEPTION-01');
  await workspace.database
    .updateTable('deviceGroups')
    .set({ customerId })
    .where('id', '=', groupId)
    .execute();
  workspace.fleet.controls.renameGroup(groupFleetId, 'Head office');
  await workspace.reconcile();
  expect(await workspace.findDevice('RECEPTION-01')).toMatchObject({ customerId, customerName: 'Northwind' });
});

test('removing a group removes its devices', async ({ workspace }) => {
  workspace.fleet.controls.removeGroup((await workspace.findDevice('RECEPTION-01')).groupFleetId);
  await workspace.reconcile();
  expect((await workspace.findDevice('RECEPTION-01')).removedAt).not.toBeNull();
});

test('a group that returns belongs to the same customer', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  const { customerId, groupFleetId } = await workspace.findDevice('RECEPTION-01');
  controls.removeGroup(groupFleetId);
  await workspace.reconcile();
  controls.addGroup('Contoso Legal', groupFleetId);
  controls.addDevice({ groupId: groupFleetId });
  await workspace.reconcile();
  expect(await workspace.technician.getCustomer({ id: customerId })).toMatchObject({ deviceCount: 1 });
});

describe("a deleted group's history", () => {
  async function deleteGroupWithAlert(workspace: Workspace) {
    const device = await workspace.findDevice('RECEPTION-01');
    const { id } = await insertAlert(workspace, device);
    workspace.fleet.controls.removeGroup(device.groupFleetId);
    await workspace.reconcile();
    return { id, groupFleetId: device.groupFleetId };
  }

  test('can be opened by an admin of every other group', async ({ workspace }) => {
    const { id } = await deleteGroupWithAlert(workspace);
    expect(await workspace.admin.getAlert({ id })).toMatchObject({ deviceName: 'RECEPTION-01' });
  });

  test('is hidden from a technician', async ({ workspace }) => {
    const { id } = await deleteGroupWithAlert(workspace);
    await expect(workspace.technician.getAlert({ id })).rejects.toMatchObject({ status: 404 });
  });

  test('is hidden from an admin who is not in every other group', async ({ workspace }) => {
    const { groupFleetId } = await workspace.findDevice('SRV-DC-01');
    workspace.fleet.controls.setGroupRights('admin', groupFleetId, null);
    const { id } = await deleteGroupWithAlert(workspace);
    await expect(workspace.admin.getAlert({ id })).rejects.toMatchObject({ status: 404 });
  });

  test('is hidden from an admin while the unlisted group still has members', async ({ workspace }) => {
    const { id, groupFleetId } = await deleteGroupWithAlert(workspace);
    workspace.fleet.controls.setGroupRights('technician', groupFleetId, []);
    await workspace.reconcile();
    await expect(workspace.admin.getAlert({ id })).rejects.toMatchObject({ status: 404 });
  });
});
