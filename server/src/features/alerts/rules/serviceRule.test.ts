import { expect } from 'vitest';
import { test as backgroundTest } from '../../../../test/support/fixtures';
import { test } from '../../../../test/support/features/monitoring';
import { raiseAlert } from '../../../../test/support/features/raiseAlert';
import type { TestDevice, Workspace } from '../../../../test/support/workspace';
import { enqueueTask } from '../../../core/background/queue';

async function watchStoppedSpooler({ fleet, technician }: Workspace, { id, fleetId }: TestDevice) {
  fleet.controls.setServiceState(fleetId, 'Spooler', 'stopped');
  await technician.updateServiceWatch({
    id,
    serviceName: 'Spooler',
    displayName: 'Print Spooler',
    isWatched: true,
  });
}

test('a watched service that is stopped at two scheduled checks raises a critical alert', async ({
  workspace,
  device,
  monitor,
}) => {
  await watchStoppedSpooler(workspace, device);
  await workspace.runPeriodicTask('checkServices');
  expect(await monitor.listAlerts()).toEqual([]);
  workspace.clock.advance(60_000);
  await workspace.runPeriodicTask('checkServices');
  expect(await monitor.listAlerts()).toMatchObject([
    { title: 'Print Spooler stopped', subject: 'Spooler', severity: 'critical' },
  ]);
});

test('a service gets five minutes to start after a boot', async ({ workspace, device, monitor }) => {
  await watchStoppedSpooler(workspace, device);
  workspace.fleet.controls.updateDevice(device.fleetId, { bootedAt: workspace.clock.getTime() });
  await workspace.reconcile();
  await monitor.runChecks(1);
  await monitor.runChecks(2);
  expect(await monitor.listAlerts()).toEqual([]);
  await monitor.runChecks(2);
  await monitor.runChecks(1);
  expect(await monitor.listAlerts()).toHaveLength(1);
});

test('a service whose state cannot be read raises nothing', async ({ workspace, device, monitor }) => {
  await workspace.technician.updateServiceWatch({
    id: device.id,
    serviceName: 'Missing$Name',
    isWatched: true,
  });
  await monitor.runChecks(1);
  await monitor.runChecks(1);
  expect(await monitor.listAlerts()).toEqual([]);
});

test('a service alert ends when the service is no longer watched', async ({ workspace, device, monitor }) => {
  await raiseAlert(workspace, { cause: 'service' });
  await workspace.technician.updateServiceWatch({ id: device.id, serviceName: 'Spooler', isWatched: false });
  expect(await monitor.listAlerts()).toMatchObject([{ state: 'resolved' }]);
});

backgroundTest('the queued check after a fix resolves the alert', async ({ workspace }) => {
  const { id, deviceId, deviceName } = await raiseAlert(workspace, { cause: 'service' });
  const { fleetId } = await workspace.findDevice(deviceName);
  workspace.fleet.controls.setServiceState(fleetId, 'Spooler', 'running');
  await enqueueTask(workspace.database, 'checkDevice', { deviceId });
  await expect.poll(() => workspace.admin.getAlert({ id })).toMatchObject({ state: 'resolved' });
});
