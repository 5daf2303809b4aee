import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { insertAlert } from '../../../test/support/records';
import { createTestTicket, listThread } from '../../../test/support/features/tickets';

test('search finds a new ticket by its number', async ({ workspace }) => {
  const ticket = await createTestTicket(workspace);
  const { tickets } = await workspace.viewer.search({ query: '#1001' });
  expect(tickets.items).toEqual([ticket]);
});

test('the details of a new ticket are a private note', async ({ workspace }) => {
  const ticket = await createTestTicket(workspace, { details: 'Called at 9:10' });
  expect(await listThread(workspace, ticket)).toMatchObject([
    { kind: 'note', body: 'Called at 9:10', deliveryState: null },
  ]);
});

test('a repeated request creates one ticket', async ({ workspace }) => {
  const { customerId, id: deviceId } = await workspace.findDevice('SRV-DC-01');
  const create = () =>
    workspace.helpdesk.createTicket({ customerId, deviceId, subject: 'Slow' }, { idempotencyKey: 'key' });
  await Promise.all([create(), create()]);
  expect((await workspace.admin.listTickets({})).items).toMatchObject([{ deviceName: 'SRV-DC-01' }]);
});

test("a ticket cannot name another customer's device", async ({ workspace }) => {
  const { id: deviceId } = await workspace.findDevice('RECEPTION-01');
  await expect(createTestTicket(workspace, { deviceId })).rejects.toMatchObject({
    errors: [{ field: 'deviceId' }],
  });
});

test('a ticket for a hidden customer is refused as not found', async ({ workspace }) => {
  const { customerId } = await workspace.findDevice('RECEPTION-01');
  await expect(workspace.helpdesk.createTicket({ customerId, subject: 'Slow' })).rejects.toMatchObject({
    status: 404,
  });
});

test('an alert and its ticket link to each other', async ({ workspace }) => {
  const { technician } = workspace;
  const alert = await insertAlert(workspace, await workspace.findDevice('SRV-DC-01'), {
    severity: 'critical',
  });
  const ticket = await technician.createAlertTicket({ alertId: alert.id });
  expect(ticket).toMatchObject({
    alertId: alert.id,
    subject: 'SRV-DC-01: CPU is high',
    priority: 'high',
    assigneeId: technician.id,
  });
  expect(await technician.getAlert({ id: alert.id })).toMatchObject({ ticketId: ticket.id });
});

test("two people who create an alert's ticket at once get the same one", async ({ workspace }) => {
  const { id: alertId } = await insertAlert(workspace, await workspace.findDevice('SRV-DC-01'));
  const [first, second] = await Promise.all([
    workspace.technician.createAlertTicket({ alertId }),
    workspace.helpdesk.createAlertTicket({ alertId }),
  ]);
  expect(second.id).toBe(first.id);
});

test('an alert whose ticket stayed with a hidden customer gets a new one', async ({ workspace }) => {
  const device = await workspace.findDevice('RECEPTION-01');
  const { id: alertId } = await insertAlert(workspace, device);
  await workspace.admin.createAlertTicket({ alertId });
  const { controls } = workspace.fleet;
  controls.updateDevice(device.fleetId, { groupId: controls.findGroup('Northwind').id });
  await workspace.reconcile();

  expect(await workspace.helpdesk.createAlertTicket({ alertId })).toMatchObject({
    customerName: 'Northwind',
    alertId,
  });
});
