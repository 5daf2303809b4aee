import { buildSearchText } from '@handrail/contract';
import { expect, vi } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { insertAlert, insertJob, insertTicket } from '../../../test/support/records';
import { FleetError } from '../../fleet/FleetError';

const test = createWorkspaceTest({ hasBackgroundWork: false });

test("a device's search text follows its own fields", async ({ workspace }) => {
  const { fleetId } = await workspace.findDevice('ACCOUNTS-01');
  workspace.fleet.controls.updateDevice(fleetId, {
    name: 'Büro-7',
    ipAddress: '10.9.9.9',
    signedInUser: 'Zoë',
  });
  await workspace.reconcile();
  const device = await workspace.findDevice('Büro-7');
  expect(device.searchText).toBe(buildSearchText('device', device));
});

test("a device's search text follows its customer's name", async ({ workspace }) => {
  workspace.fleet.controls.renameGroup((await workspace.findDevice('ACCOUNTS-01')).groupFleetId, 'Südwind');
  await workspace.reconcile();
  expect((await workspace.findDevice('ACCOUNTS-01')).searchText).toContain('\nsudwind\n');
});

test("alerts and jobs are searched by their device's new name", async ({ workspace }) => {
  const { database } = workspace;
  const device = await workspace.findDevice('ACCOUNTS-01');
  const { title } = await insertAlert(workspace, device);
  const { label } = await insertJob(workspace, device);
  const deviceName = 'Büro-7';
  workspace.fleet.controls.updateDevice(device.fleetId, { name: deviceName });
  await workspace.reconcile();
  expect(await database.selectFrom('alerts').select('searchText').execute()).toEqual([
    { searchText: buildSearchText('alert', { title, deviceName }) },
  ]);
  expect(await database.selectFrom('jobs').select('searchText').execute()).toEqual([
    { searchText: buildSearchText('job', { label, deviceName }) },
  ]);
});

test('renaming a device marks its tickets as changed, so that phones fetch the name', async ({
  workspace,
}) => {
  const device = await workspace.findDevice('ACCOUNTS-01');
  const ticket = await insertTicket(workspace, device);
  workspace.fleet.controls.updateDevice(device.fleetId, { name: 'Büro-7' });
  await workspace.reconcile();
  const { txid } = await workspace.database.selectFrom('tickets').select('txid').executeTakeFirstOrThrow();
  expect(txid).not.toBe(ticket.txid);
});

test('serial numbers become searchable although one inventory cannot be read', async ({ workspace }) => {
  workspace.fleet.controls.addDevice({ name: 'UNREADABLE' });
  workspace.fleet.controls.addDevice({ name: 'READABLE' });
  await workspace.reconcile();
  vi.spyOn(workspace.fleet, 'readInventory').mockRejectedValueOnce(new FleetError('timeout', 'No answer'));
  await workspace.runPeriodicTask('collectSerialNumbers');
  const { serialNumber, searchText } = await workspace.findDevice('READABLE');
  expect(searchText).toContain(serialNumber!.toLowerCase());
  expect((await workspace.findDevice('UNREADABLE')).serialNumber).toBeNull();
});
