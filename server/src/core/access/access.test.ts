import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { insertAlert, insertJob, insertTicket } from '../../../test/support/records';
import type { TestAccount } from '../../../test/support/testAccount';
import { listViewerIds } from './listViewerIds';

const test = createWorkspaceTest({ hasBackgroundWork: false });
const forbidden = { status: 403 };
const notFound = { status: 404 };

async function listVisibleNames(account: TestAccount) {
  return {
    customers: (await account.listCustomers({})).items.map(({ name }) => name),
    devices: (await account.listDevices({})).items.map(({ name }) => name),
  };
}

test("a role caps the fleet user's rights", async ({ workspace }) => {
  const { id } = await workspace.findDevice('ACCOUNTS-01');
  const viewer = await workspace.createAccount({ role: 'viewer', fleetUserName: 'admin' });
  expect(await workspace.admin.getDevice({ id })).toMatchObject({ remoteAuthorized: true });
  expect(await viewer.getDevice({ id })).toMatchObject({ remoteAuthorized: false });
  await expect(viewer.createNote({ deviceId: id, body: 'Hello' })).rejects.toMatchObject(forbidden);
});

test("the fleet user's rights cap even an admin", async ({ workspace }) => {
  const { id, groupFleetId } = await workspace.findDevice('ACCOUNTS-01');
  workspace.fleet.controls.setGroupRights('admin', groupFleetId, []);
  await workspace.reconcile();
  expect(await workspace.admin.getDevice({ id })).toMatchObject({ remoteAuthorized: false });
  await expect(workspace.admin.listServices({ id })).rejects.toMatchObject(forbidden);
});

test('customer scope hides what the fleet user could see', async ({
  workspace: { helpdesk, findDevice },
}) => {
  const { id, customerId } = await findDevice('RECEPTION-01');
  expect((await listVisibleNames(helpdesk)).customers).toEqual(['Northwind']);
  expect((await helpdesk.listDevices({ customerId })).items).toEqual([]);
  await expect(helpdesk.getDevice({ id })).rejects.toMatchObject(notFound);
  await expect(helpdesk.getCustomer({ id: customerId })).rejects.toMatchObject(notFound);
});

test('a hidden device and a missing one get the same answer', async ({
  workspace: { helpdesk, findDevice },
}) => {
  const { id } = await findDevice('RECEPTION-01');
  const missingError = await helpdesk.listInventory({ id: '999999' }).catch((error: unknown) => error);
  await expect(helpdesk.listInventory({ id })).rejects.toEqual(missingError);
});

test('a lost group grant applies to the next request of an open session', async ({ workspace }) => {
  const { id, customerId, groupFleetId } = await workspace.findDevice('RECEPTION-01');
  await workspace.technician.getDevice({ id });
  workspace.fleet.controls.setGroupRights('technician', groupFleetId, null);
  await workspace.reconcile();
  await expect(workspace.technician.getDevice({ id })).rejects.toMatchObject(notFound);
  await expect(workspace.technician.getCustomer({ id: customerId })).rejects.toMatchObject(notFound);
});

test('a device grant shows that device and its customer alone', async ({ workspace }) => {
  const { fleetId } = await workspace.findDevice('RECEPTION-01');
  workspace.fleet.controls.addUser('contractor', { groupRights: {}, deviceRights: { [fleetId]: [] } });
  const contractor = await workspace.createAccount({ role: 'technician', fleetUserName: 'contractor' });
  expect(await listVisibleNames(contractor)).toEqual({
    customers: ['Contoso Legal'],
    devices: ['RECEPTION-01'],
  });
});

test("a device grant replaces its group's rights until it is revoked", async ({ workspace }) => {
  const { technician, fleet } = workspace;
  const { id, fleetId } = await workspace.findDevice('ACCOUNTS-01');
  fleet.controls.setDeviceRights('technician', fleetId, ['readInventory']);
  await workspace.reconcile();
  expect(await technician.getDevice({ id })).toMatchObject({ remoteAuthorized: false });
  await expect(technician.listServices({ id })).rejects.toMatchObject(forbidden);

  fleet.controls.setDeviceRights('technician', fleetId, null);
  await workspace.reconcile();
  expect(await technician.getDevice({ id })).toMatchObject({ remoteAuthorized: true });
});

test('a device grant does not reach beyond the customer scope', async ({ workspace }) => {
  const { id, fleetId } = await workspace.findDevice('RECEPTION-01');
  workspace.fleet.controls.setDeviceRights('helpdesk', fleetId, ['inspect']);
  await workspace.reconcile();
  await expect(workspace.helpdesk.getDevice({ id })).rejects.toMatchObject(notFound);
});

test('an unlinked account sees nothing', async ({ workspace }) => {
  const unlinked = await workspace.createAccount({ role: 'technician', fleetUserName: null });
  expect(await listVisibleNames(unlinked)).toEqual({ customers: [], devices: [] });
});

test('an account whose fleet user is locked sees nothing', async ({ workspace }) => {
  await workspace.technician.listDevices({});
  workspace.fleet.controls.updateUser('technician', { locked: true });
  await workspace.reconcile();
  expect(await listVisibleNames(workspace.technician)).toEqual({ customers: [], devices: [] });
});

test('a new fleet user does not inherit the account of a deleted one with its name', async ({
  workspace,
}) => {
  workspace.fleet.controls.removeUser('technician');
  await workspace.reconcile();
  workspace.fleet.controls.addUser('technician');
  await workspace.reconcile();
  expect(await listVisibleNames(workspace.technician)).toEqual({ customers: [], devices: [] });
});

test('a device that moves to a hidden customer takes its alerts and jobs along', async ({ workspace }) => {
  const { helpdesk, fleet } = workspace;
  const device = await workspace.findDevice('ACCOUNTS-01');
  const alert = await insertAlert(workspace, device);
  const job = await insertJob(workspace, device);
  await helpdesk.getAlert({ id: alert.id });
  fleet.controls.updateDevice(device.fleetId, { groupId: fleet.controls.findGroup('Contoso Legal').id });
  await workspace.reconcile();
  await expect(helpdesk.getDevice({ id: device.id })).rejects.toMatchObject(notFound);
  await expect(helpdesk.getAlert({ id: alert.id })).rejects.toMatchObject(notFound);
  await expect(helpdesk.getJob({ id: job.id })).rejects.toMatchObject(notFound);
});

test('a ticket stays visible without its device after the device moves away', async ({ workspace }) => {
  const { helpdesk, fleet } = workspace;
  const device = await workspace.findDevice('ACCOUNTS-01');
  const { id } = await insertTicket(workspace, device);
  fleet.controls.updateDevice(device.fleetId, { groupId: fleet.controls.findGroup('Contoso Legal').id });
  await workspace.reconcile();
  expect(await helpdesk.getTicket({ id })).toMatchObject({ deviceId: null, deviceName: null });
});

test('a granted device is hidden once it moves out of the customer scope', async ({ workspace }) => {
  const { helpdesk, fleet } = workspace;
  const { id, fleetId } = await workspace.findDevice('ACCOUNTS-01');
  fleet.controls.setDeviceRights('helpdesk', fleetId, ['inspect']);
  await workspace.reconcile();
  await helpdesk.getDevice({ id });
  fleet.controls.updateDevice(fleetId, { groupId: fleet.controls.findGroup('Contoso Legal').id });
  await workspace.reconcile();
  await expect(helpdesk.getDevice({ id })).rejects.toMatchObject(notFound);
});

test("a device's viewers are the accounts that can open it", async ({ workspace }) => {
  const { id: deviceId, groupId } = await workspace.findDevice('RECEPTION-01');
  workspace.fleet.controls.updateUser('viewer', { locked: true });
  await workspace.reconcile();
  const viewerIds = await listViewerIds(workspace.database, { groupId, deviceId });
  expect(viewerIds.toSorted()).toEqual([workspace.admin.id, workspace.technician.id]);
});
