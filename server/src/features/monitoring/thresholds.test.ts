import { defaultThresholds } from '@handrail/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/features/monitoring';
import { buildDiskHealth } from '../../../test/support/features/raiseAlert';

const strictThresholds = { ...defaultThresholds, disk: { warning: 25, critical: 15 } };

test("a customer follows the workspace's thresholds", async ({ workspace, monitor }) => {
  await workspace.admin.updateThresholds({ thresholds: strictThresholds });
  await monitor.reportHealth(buildDiskHealth(20));
  expect(await monitor.listAlerts()).toMatchObject([{ severity: 'warning' }]);
});

test("a customer's own thresholds apply to its devices alone", async ({ workspace, device, monitor }) => {
  await workspace.admin.updateThresholds({ customerId: device.customerId, thresholds: strictThresholds });
  for (const { fleetId } of [device, await workspace.findDevice('RECEPTION-01')]) {
    workspace.fleet.controls.setHealth(fleetId, buildDiskHealth(20));
  }
  await workspace.runPeriodicTask('sampleDevices');
  expect(await monitor.listAlerts()).toMatchObject([{ deviceId: device.id }]);
});

test("removing a customer's thresholds restores the workspace's", async ({ workspace, device }) => {
  const { customerId } = device;
  await workspace.admin.updateThresholds({ thresholds: strictThresholds });
  await workspace.admin.updateThresholds({ customerId, thresholds: defaultThresholds });
  expect(await workspace.admin.updateThresholds({ customerId, thresholds: null })).toEqual({
    thresholds: strictThresholds,
    isCustom: false,
  });
});

test("an admin of one customer cannot change the workspace's thresholds", async ({ workspace, device }) => {
  const admin = await workspace.createAccount({
    role: 'admin',
    fleetUserName: 'admin',
    customerIds: [device.customerId],
  });
  await expect(admin.updateThresholds({ thresholds: strictThresholds })).rejects.toMatchObject({
    status: 403,
  });
});
