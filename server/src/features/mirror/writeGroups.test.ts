import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/fixtures';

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
