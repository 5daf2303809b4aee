import { expect } from 'vitest';
import { test } from '../../../test/support/features/monitoring';
import { buildDiskHealth, raiseAlert } from '../../../test/support/features/raiseAlert';

test('a device in maintenance raises nothing until that ends by itself', async ({
  workspace,
  device,
  monitor,
}) => {
  await workspace.technician.updateDeviceMaintenance({ id: device.id, minutes: 30 });
  await monitor.reportHealth(buildDiskHealth(2));
  expect(await monitor.listAlerts()).toEqual([]);
  await monitor.runChecks(30);
  expect(await monitor.listAlerts()).toHaveLength(1);
  expect(await workspace.viewer.getDeviceMonitoring({ id: device.id })).toMatchObject({
    maintenanceUntil: null,
  });
});

test("a customer's maintenance covers its devices and no others", async ({ workspace, device, monitor }) => {
  await workspace.technician.updateCustomerMaintenance({ id: device.customerId, minutes: 30 });
  await monitor.setOnline(false, ['SRV-DC-01', 'SRV-BUILD-01']);
  await monitor.runChecks(10);
  expect(await monitor.listAlerts()).toMatchObject([{ deviceName: 'SRV-BUILD-01' }]);
});

test('maintenance can be ended early', async ({ workspace, device, monitor }) => {
  await workspace.technician.updateCustomerMaintenance({ id: device.customerId, minutes: 30 });
  await workspace.technician.updateCustomerMaintenance({ id: device.customerId, minutes: null });
  await monitor.reportHealth(buildDiskHealth(2));
  expect(await monitor.listAlerts()).toHaveLength(1);
});

test('an alert still resolves during maintenance', async ({ workspace, device, monitor }) => {
  await raiseAlert(workspace);
  await workspace.technician.updateDeviceMaintenance({ id: device.id, minutes: 30 });
  await monitor.reportHealth(buildDiskHealth(50));
  expect(await monitor.listAlerts()).toMatchObject([{ state: 'resolved' }]);
});

test('a person who may see one device cannot silence its whole customer', async ({ workspace, device }) => {
  workspace.fleet.controls.addUser('contractor', { groupRights: {}, deviceRights: { [device.fleetId]: [] } });
  const contractor = await workspace.createAccount({ role: 'technician', fleetUserName: 'contractor' });
  await expect(
    contractor.updateCustomerMaintenance({ id: device.customerId, minutes: 30 }),
  ).rejects.toMatchObject({ status: 403 });
});

test('a busy server that goes down during maintenance raises its offline alert afterwards', async ({
  workspace,
  device,
  monitor,
}) => {
  await workspace.technician.updateDeviceMaintenance({ id: device.id, minutes: 30 });
  await monitor.reportHealth({ cpuPct: 99 });
  await monitor.setOnline(false);
  await monitor.runChecks(10);

  await monitor.runChecks(30);

  expect(await monitor.listAlerts()).toMatchObject([{ cause: 'offline', severity: 'critical' }]);
});
