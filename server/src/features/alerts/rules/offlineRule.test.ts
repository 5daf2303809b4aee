import { expect } from 'vitest';
import { test } from '../../../../test/support/features/monitoring';
import { raiseAlert } from '../../../../test/support/features/raiseAlert';
import { insertJob } from '../../../../test/support/records';
import type { TestDevice, Workspace } from '../../../../test/support/workspace';

function insertStartedJob(workspace: Workspace, device: TestDevice, job: Parameters<typeof insertJob>[2]) {
  const startedAt = workspace.clock.getTime();
  return insertJob(workspace, device, {
    ...job,
    startedAt,
    finishedAt: job?.status === 'running' ? null : startedAt,
  });
}

test('a server raises a critical alert after five minutes offline', async ({ monitor }) => {
  await monitor.setOnline(false);
  await monitor.runChecks(3);
  expect(await monitor.listAlerts()).toEqual([]);
  await monitor.runChecks(2);
  expect(await monitor.listAlerts()).toMatchObject([
    { deviceName: 'SRV-DC-01', cause: 'offline', severity: 'critical' },
  ]);
});

test('a slow clock on the fleet server does not shorten the grace period', async ({
  workspace,
  device,
  monitor,
}) => {
  const lastSeenAt = workspace.clock.getTime();
  await monitor.runChecks(120);
  workspace.fleet.controls.updateDevice(device.fleetId, { lastSeenAt });
  await monitor.setOnline(false);
  await monitor.runChecks(1);
  expect(await monitor.listAlerts()).toEqual([]);
});

test('a device whose return was missed raises nothing', async ({ workspace, device, monitor }) => {
  await monitor.setOnline(false);
  workspace.fleet.controls.updateDevice(device.fleetId, { online: true });
  await monitor.runChecks(6);
  expect(await monitor.listAlerts()).toEqual([]);
});

test('a sleeping laptop raises nothing', async ({ workspace, monitor }) => {
  await monitor.runChecks(60);
  expect((await workspace.findDevice('LT-SALES-01')).online).toBe(false);
  expect(await monitor.listAlerts()).toEqual([]);
});

test('a watched workstation raises a warning', async ({ workspace }) => {
  expect(await raiseAlert(workspace, { deviceName: 'ACCOUNTS-01', cause: 'offline' })).toMatchObject({
    severity: 'warning',
  });
});

test('an offline alert resolves when the device is back', async ({ workspace, monitor }) => {
  await raiseAlert(workspace, { cause: 'offline' });
  await monitor.setOnline(true);
  await workspace.runPeriodicTask('checkConnectivity');
  expect(await monitor.listAlerts()).toMatchObject([{ state: 'resolved' }]);
});

test('an offline alert ends when its device is no longer watched', async ({ workspace, device, monitor }) => {
  await raiseAlert(workspace, { cause: 'offline' });
  await workspace.technician.updateDeviceWatch({ id: device.id, isWatched: false });
  await monitor.runChecks(10);
  expect(await monitor.listAlerts()).toMatchObject([{ state: 'resolved' }]);
});

test('nothing is raised while the fleet is unreachable', async ({ workspace, monitor }) => {
  await monitor.setOnline(false);
  workspace.fleet.controls.setReachable(false);
  await expect(workspace.reconcile()).rejects.toThrow();
  await monitor.runChecks(30);
  expect(await monitor.listAlerts()).toEqual([]);
});

test('after a restart, only the one of 500 servers that stays away raises an alert', async ({
  workspace,
  monitor,
}) => {
  const { controls } = workspace.fleet;
  const servers = Array.from({ length: 500 }, () => controls.addDevice({ kind: 'linuxServer' }));
  await workspace.reconcile();
  controls.setReachable(false);
  await expect(workspace.reconcile()).rejects.toThrow();
  const lastSeenAt = workspace.clock.getTime();
  for (const { id } of servers) controls.updateDevice(id, { online: false, lastSeenAt });
  await monitor.runChecks(10);

  controls.setReachable(true);
  await workspace.reconcile();
  await monitor.runChecks(2);
  expect(await monitor.listAlerts()).toEqual([]);

  for (const { id } of servers.slice(1)) controls.updateDevice(id, { online: true });
  await workspace.reconcile();
  await monitor.runChecks(3);
  expect(await monitor.listAlerts()).toMatchObject([{ deviceName: servers[0]!.name }]);
});

test('a reboot started here raises nothing', async ({ workspace, device, monitor }) => {
  await insertStartedJob(workspace, device, { actionKey: 'reboot', status: 'running' });
  await monitor.setOnline(false);
  await monitor.runChecks(25);
  expect(await monitor.listAlerts()).toEqual([]);
});

test('a server that is not back 30 minutes after a reboot raises an alert', async ({
  workspace,
  device,
  monitor,
}) => {
  await insertStartedJob(workspace, device, { actionKey: 'reboot', status: 'running' });
  await monitor.setOnline(false);
  await monitor.runChecks(30);
  expect(await monitor.listAlerts()).toHaveLength(1);
});

test('a shutdown started here raises nothing', async ({ workspace, device, monitor }) => {
  await insertStartedJob(workspace, device, { actionKey: 'shutdown', status: 'succeeded' });
  await monitor.setOnline(false);
  await monitor.runChecks(24 * 60);
  expect(await monitor.listAlerts()).toEqual([]);
});

test.for([
  { actionKey: 'reboot', status: 'succeeded' },
  { actionKey: 'shutdown', status: 'failed', exitCode: 1 },
] as const)(
  'an outage after a $actionKey that $status raises an alert',
  async (job, { workspace, device, monitor }) => {
    await insertStartedJob(workspace, device, job);
    await monitor.setOnline(false);
    await monitor.runChecks(5);
    expect(await monitor.listAlerts()).toHaveLength(1);
  },
);

test('a busy device whose return was missed raises nothing', async ({ workspace, device, monitor }) => {
  await monitor.reportHealth({ cpuPct: 99 });
  await monitor.setOnline(false);
  workspace.fleet.controls.updateDevice(device.fleetId, { online: true });

  await monitor.runChecks(6);

  expect(await monitor.listAlerts()).toEqual([]);
});

test('a shutdown that the device never accepted hides an outage for only 30 minutes', async ({
  workspace,
  device,
  monitor,
}) => {
  await insertStartedJob(workspace, device, { actionKey: 'shutdown', status: 'cancelled' });
  await monitor.setOnline(false);

  await monitor.runChecks(30);

  expect(await monitor.listAlerts()).toHaveLength(1);
});
