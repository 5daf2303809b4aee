import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { insertTicket } from '../../../test/support/records';
import { addNorthwindDomain, createTestTicket, deliverMail } from '../../../test/support/features/tickets';
import type { TestDevice, Workspace } from '../../../test/support/workspace';

async function findDevices(workspace: Workspace) {
  return {
    northwind: await workspace.findDevice('SRV-DC-01'),
    contoso: await workspace.findDevice('RECEPTION-01'),
  };
}

function moveGroup({ admin }: Workspace, { groupId }: TestDevice, { customerId }: { customerId: string }) {
  return admin.moveDeviceGroup({ id: groupId, customerId, acceptsAccessChanges: true });
}

test("a moved group's devices are found under their new customer", async ({ workspace }) => {
  const { northwind, contoso } = await findDevices(workspace);
  await moveGroup(workspace, contoso, northwind);
  const { devices } = await workspace.viewer.search({ query: 'northwind reception-01' });
  expect(devices.items).toMatchObject([{ id: contoso.id, customerId: northwind.customerId }]);
});

test('a move that shows devices to someone new is refused until it is accepted', async ({ workspace }) => {
  const { northwind, contoso } = await findDevices(workspace);
  workspace.fleet.controls.setGroupRights('helpdesk', contoso.groupFleetId, []);
  await workspace.reconcile();
  await expect(
    workspace.admin.moveDeviceGroup({ id: contoso.groupId, customerId: northwind.customerId }),
  ).rejects.toMatchObject({
    code: 'accessWouldChange',
    message: 'Harper Helpdesk will now see the devices in Contoso Legal.',
  });
  expect(await workspace.findDevice('RECEPTION-01')).toMatchObject({ customerId: contoso.customerId });
});

test("the refusal names someone who would gain the new customer's tickets through the group", async ({
  workspace,
}) => {
  const { northwind, contoso } = await findDevices(workspace);
  workspace.fleet.controls.setGroupRights('viewer', northwind.groupFleetId, null);
  await workspace.reconcile();
  await expect(
    workspace.admin.moveDeviceGroup({ id: contoso.groupId, customerId: northwind.customerId }),
  ).rejects.toThrow('Val Viewer will now see the tickets and contacts of Northwind.');
});

test("a customer's last group takes its tickets, contacts and domains along", async ({ workspace }) => {
  const { admin } = workspace;
  const { northwind, contoso } = await findDevices(workspace);
  await addNorthwindDomain(workspace);
  await admin.updateCustomer({ id: northwind.customerId, contacts: [{ name: 'Dana' }] });
  await admin.updateCustomer({ id: contoso.customerId, contacts: [{ name: 'Priya' }] });
  const { id } = await createTestTicket(workspace);

  await moveGroup(workspace, northwind, contoso);
  expect(await workspace.technician.getTicket({ id })).toMatchObject({ customerId: contoso.customerId });
  expect(await admin.getCustomerSettings({ id: contoso.customerId })).toMatchObject({
    contacts: [{ name: 'Priya' }, { name: 'Dana' }],
    mailDomains: ['northwind.example'],
  });
});

test('someone limited to the old customer does not follow the group, and is unassigned', async ({
  workspace,
}) => {
  const { northwind, contoso } = await findDevices(workspace);
  const { id } = await createTestTicket(workspace, { assigneeId: workspace.helpdesk.id });
  await moveGroup(workspace, northwind, contoso);
  expect((await workspace.helpdesk.listCustomers({})).items).toEqual([]);
  expect(await workspace.admin.getTicket({ id })).toMatchObject({ assigneeId: null });
});

test('a group that moves back takes only the tickets of its own devices', async ({ workspace }) => {
  const { northwind, contoso } = await findDevices(workspace);
  const deviceTicket = await insertTicket(workspace, contoso);
  await createTestTicket(workspace);
  await moveGroup(workspace, contoso, northwind);
  await moveGroup(workspace, contoso, contoso);
  expect((await workspace.admin.listTickets({ customerId: contoso.customerId })).items).toMatchObject([
    { id: deviceTicket.id },
  ]);
});

test('no group can move to the reserved customer', async ({ workspace }) => {
  const { northwind } = await findDevices(workspace);
  await expect(moveGroup(workspace, northwind, await deliverMail(workspace))).rejects.toMatchObject({
    code: 'reservedCustomer',
  });
});
