import { overviewListLength, type Severity } from '@handrail/contract';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { listAllPages } from '../../../test/support/listAllPages';
import { insertAlert } from '../../../test/support/records';
import type { Workspace } from '../../../test/support/workspace';

const test = createWorkspaceTest({ hasBackgroundWork: false });

async function raiseAlert(workspace: Workspace, deviceName: string, severity: Severity) {
  const device = await workspace.findDevice(deviceName);
  const { title } = await insertAlert(workspace, device, { severity });
  await workspace.database
    .updateTable('devices')
    .set({ alertSeverity: severity, statusReason: title })
    .where('id', '=', device.id)
    .execute();
}

test('the overview counts devices by status, and open alerts', async ({ workspace }) => {
  await raiseAlert(workspace, 'SRV-DC-01', 'critical');
  await raiseAlert(workspace, 'ACCOUNTS-01', 'warning');
  await raiseAlert(workspace, 'RECEPTION-01', 'warning');
  await insertAlert(workspace, await workspace.findDevice('SRV-DC-01'), {
    cause: 'ram',
    state: 'acknowledged',
  });
  expect(await workspace.technician.getOverview({})).toMatchObject({
    deviceCounts: { online: 20, offline: 1, warning: 2, critical: 1 },
    openAlertCount: 3,
    attentionCount: 3,
    fleetStatus: { reachable: true },
  });
});

test('devices that need attention come critical first, with their reasons', async ({ workspace }) => {
  await raiseAlert(workspace, 'LT-SALES-01', 'warning');
  await raiseAlert(workspace, 'ACCOUNTS-01', 'warning');
  await raiseAlert(workspace, 'SRV-WEB-01', 'critical');
  await raiseAlert(workspace, 'SRV-DC-01', 'info');
  const { attentionDevices } = await workspace.technician.getOverview({});
  expect(attentionDevices).toMatchObject([
    { name: 'SRV-WEB-01', statusReason: 'CPU is high' },
    { name: 'ACCOUNTS-01' },
    { name: 'LT-SALES-01', status: 'offline' },
  ]);
  expect(
    await listAllPages((cursor) => workspace.technician.listAttentionDevices({ cursor, limit: 1 })),
  ).toEqual(attentionDevices);
});

test('one critical device ranks a customer above one with several warnings', async ({ workspace }) => {
  await raiseAlert(workspace, 'RECEPTION-01', 'warning');
  await raiseAlert(workspace, 'SRV-FILES-01', 'warning');
  await raiseAlert(workspace, 'SRV-BUILD-01', 'critical');
  const { items } = await workspace.technician.listRankedCustomers({ limit: 3 });
  expect(items.map(({ name }) => name)).toEqual(['Fabrikam Engineering', 'Contoso Legal', 'Northwind']);
});

test('the ranking pages through every customer once, starting as in the overview', async ({ workspace }) => {
  await raiseAlert(workspace, 'SRV-BUILD-01', 'critical');
  const customers = await listAllPages((cursor) =>
    workspace.technician.listRankedCustomers({ cursor, limit: 1 }),
  );
  const { rankedCustomers } = await workspace.technician.getOverview({});
  expect(new Set(customers.map(({ id }) => id)).size).toBe(8);
  expect(customers.slice(0, overviewListLength)).toEqual(rankedCustomers);
});

test('a hidden customer leaves no trace in the overview', async ({ workspace }) => {
  const before = await workspace.helpdesk.getOverview({});
  await raiseAlert(workspace, 'RECEPTION-01', 'critical');
  expect(before.rankedCustomers).toMatchObject([{ name: 'Northwind', deviceCounts: before.deviceCounts }]);
  expect(await workspace.helpdesk.getOverview({})).toEqual(before);
});

test('a person with one granted device counts only that device', async ({ workspace }) => {
  const { fleetId } = await workspace.findDevice('SRV-DC-01');
  workspace.fleet.controls.addUser('contractor', { groupRights: {}, deviceRights: { [fleetId]: [] } });
  const contractor = await workspace.createAccount({ role: 'technician', fleetUserName: 'contractor' });
  await raiseAlert(workspace, 'SRV-DC-01', 'critical');
  await raiseAlert(workspace, 'ACCOUNTS-01', 'critical');
  const deviceCounts = { online: 0, offline: 0, warning: 0, critical: 1 };
  expect(await contractor.getOverview({})).toMatchObject({
    deviceCounts,
    openAlertCount: 1,
    attentionCount: 1,
    rankedCustomers: [{ name: 'Northwind', deviceCount: 1, deviceCounts }],
  });
});

test('a device granted within a visible group counts once', async ({ workspace }) => {
  const { deviceCounts } = await workspace.technician.getOverview({});
  workspace.fleet.controls.setDeviceRights(
    'technician',
    (await workspace.findDevice('SRV-DC-01')).fleetId,
    [],
  );
  await workspace.reconcile();
  expect(await workspace.technician.getOverview({})).toMatchObject({ deviceCounts });
});

test('an unlinked account has an empty overview', async ({ workspace }) => {
  const unlinked = await workspace.createAccount({ role: 'admin', fleetUserName: null });
  expect(await unlinked.getOverview({})).toMatchObject({
    deviceCounts: { online: 0, offline: 0, warning: 0, critical: 0 },
    openAlertCount: 0,
    attentionDevices: [],
    rankedCustomers: [],
  });
});
