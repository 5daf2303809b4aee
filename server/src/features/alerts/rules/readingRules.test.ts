import { defaultThresholds } from '@handrail/contract';
import { expect } from 'vitest';
import { test } from '../../../../test/support/features/monitoring';
import { buildDiskHealth, raiseAlert } from '../../../../test/support/features/raiseAlert';
import { checkDevice } from '../../readings/checkDevice';

const buildCpuSamples = (...percents: (number | null)[]) => percents.map((cpuPct) => ({ cpuPct }));

test.for([
  { cause: 'cpu', severity: 'warning', title: 'High CPU usage' },
  { cause: 'cpu', severity: 'critical', title: 'High CPU usage' },
  { cause: 'ram', severity: 'warning', title: 'High RAM usage' },
  { cause: 'disk', severity: 'warning', title: 'Low disk space on C:' },
  { cause: 'disk', severity: 'critical', title: 'Low disk space on C:' },
] as const)(
  'a $severity $cause alert sets the status of its device',
  async ({ cause, severity, title }, { workspace }) => {
    const alert = await raiseAlert(workspace, { cause, severity });
    expect(alert).toMatchObject({ severity, title, state: 'open' });
    expect(await workspace.admin.getDevice({ id: alert.deviceId })).toMatchObject({
      status: severity,
      statusReason: title,
    });
  },
);

test('high CPU that dips before five minutes have passed raises nothing', async ({ monitor }) => {
  await monitor.reportHealth(...buildCpuSamples(99, 99, 99, 99, 99, 60, 99, 99));
  expect(await monitor.listAlerts()).toEqual([]);
});

test('full RAM on a Mac raises nothing', async ({ workspace, monitor }) => {
  const { id, fleetId } = await workspace.findDevice('MAC-DESIGN-01');
  await workspace.admin.updateThresholds({ thresholds: { ...defaultThresholds, sustainedMinutes: 0 } });
  workspace.fleet.controls.setHealth(fleetId, { cpuPct: 99, ramPct: 99 });
  await checkDevice(workspace.services, { deviceId: id });
  expect(await monitor.listAlerts()).toMatchObject([{ title: 'High CPU usage' }]);
});

test('a flapping reading gives one alert and one notification, and ends resolved', async ({
  workspace,
  monitor,
}) => {
  await workspace.admin.updateThresholds({ thresholds: { ...defaultThresholds, sustainedMinutes: 0 } });
  await monitor.reportHealth(...buildCpuSamples(91, 89, 91, 89, 91, 40));
  expect(await monitor.listAlerts()).toMatchObject([{ state: 'resolved' }]);
  expect(await monitor.listNotifications()).toHaveLength(1);
});

test('an alert resolves itself when the reading recovers, and says so', async ({ workspace, monitor }) => {
  const { id, deviceId } = await raiseAlert(workspace, { cause: 'cpu' });
  await monitor.reportHealth({ cpuPct: 40 });
  const alert = await workspace.admin.getAlert({ id });
  expect(alert.state).toBe('resolved');
  expect(alert.comments.at(-1)).toMatchObject({
    authorId: null,
    body: 'Resolved automatically. CPU is at 40%.',
  });
  expect(await workspace.admin.getDevice({ id: deviceId })).toMatchObject({
    status: 'online',
    statusReason: null,
  });
});

test('missing readings raise nothing', async ({ workspace, monitor }) => {
  await workspace.admin.updateThresholds({ thresholds: { ...defaultThresholds, sustainedMinutes: 0 } });
  const emptyVolume = { name: 'E:', totalBytes: 0, freeBytes: 0 };
  await monitor.reportHealth(...buildCpuSamples(null, NaN, -1, 400), { volumes: [emptyVolume] });
  expect(await monitor.listAlerts()).toEqual([]);
});

test('missing readings do not resolve an alert', async ({ workspace, monitor }) => {
  await raiseAlert(workspace, { cause: 'cpu' });
  await monitor.reportHealth({ cpuPct: null });
  expect(await monitor.listAlerts()).toMatchObject([{ state: 'open', severity: 'critical' }]);
});

test('high CPU before and after a disconnection is not sustained', async ({ workspace, monitor }) => {
  await monitor.reportHealth({ cpuPct: 99 });
  await monitor.setOnline(false);
  workspace.clock.advance(10 * 60_000);
  await monitor.setOnline(true);
  await monitor.reportHealth({ cpuPct: 99 });
  expect(await monitor.listAlerts()).toEqual([]);
});

test('a CPU alert ends when its workstation is switched off', async ({ workspace, monitor }) => {
  await raiseAlert(workspace, { deviceName: 'ACCOUNTS-01', cause: 'cpu' });
  await monitor.setOnline(false, ['ACCOUNTS-01']);
  await monitor.runChecks(5);
  expect(await monitor.listAlerts()).toMatchObject([{ cause: 'cpu', state: 'resolved' }]);
});

test('an acknowledged warning that turns critical is open again', async ({ workspace, monitor }) => {
  const { id } = await raiseAlert(workspace, { severity: 'warning' });
  await workspace.technician.updateAlert({ id, state: 'acknowledged' });
  await monitor.reportHealth(buildDiskHealth(4));
  expect(await monitor.listAlerts()).toMatchObject([{ id, severity: 'critical', state: 'open' }]);
});

test('an acknowledged critical alert that improves becomes an acknowledged warning', async ({
  workspace,
  monitor,
}) => {
  const { id } = await raiseAlert(workspace);
  await workspace.technician.updateAlert({ id, state: 'acknowledged' });
  await monitor.reportHealth(buildDiskHealth(9));
  expect(await monitor.listAlerts()).toMatchObject([{ id, severity: 'warning', state: 'acknowledged' }]);
});

test('readings that move within a level leave the version of the alert unchanged', async ({
  workspace,
  monitor,
}) => {
  const { version } = await raiseAlert(workspace);
  await monitor.reportHealth(buildDiskHealth(2), buildDiskHealth(7));
  expect(await monitor.listAlerts()).toMatchObject([{ version }]);
});

test('each full volume has its own alert, and the device shows the most severe', async ({
  workspace,
  device,
  monitor,
}) => {
  const volumes = [
    { name: 'C:', totalBytes: 100, freeBytes: 2 },
    { name: 'D:', totalBytes: 100, freeBytes: 9 },
    { name: 'E:', totalBytes: 100, freeBytes: 50 },
  ];
  await monitor.reportHealth({ volumes });
  expect((await monitor.listAlerts()).map(({ subject }) => subject).sort()).toEqual(['C:', 'D:']);
  expect((await workspace.admin.getDevice({ id: device.id })).statusReason).toBe('Low disk space on C:');
});

test('a disk alert ends when its volume is detached', async ({ workspace, monitor }) => {
  await raiseAlert(workspace);
  await monitor.reportHealth({ volumes: [{ name: 'D:', totalBytes: 100, freeBytes: 50 }] });
  expect(await monitor.listAlerts()).toMatchObject([{ state: 'resolved' }]);
});

test('a cause that a person resolved fires again only after it has cleared', async ({
  workspace,
  monitor,
}) => {
  const { id } = await raiseAlert(workspace, { severity: 'warning' });
  await workspace.technician.updateAlert({ id, state: 'acknowledged' });
  await workspace.technician.updateAlert({ id, state: 'resolved' });
  await monitor.reportHealth(buildDiskHealth(9), buildDiskHealth(2));
  expect(await monitor.listAlerts()).toMatchObject([{ state: 'resolved' }]);

  await monitor.reportHealth(buildDiskHealth(50), buildDiskHealth(9));
  expect(await monitor.listAlerts()).toMatchObject([{ state: 'open' }, { id, state: 'resolved' }]);
});

test('concurrent checks of one device raise one alert', async ({ workspace, device, monitor }) => {
  workspace.fleet.controls.setHealth(device.fleetId, buildDiskHealth(2));
  await Promise.all(
    Array.from({ length: 6 }, () => checkDevice(workspace.services, { deviceId: device.id })),
  );
  expect(await monitor.listAlerts()).toMatchObject([{ comments: [{ body: 'C: has 2% free.' }] }]);
});

test('the alerts of a removed device end', async ({ workspace, device, monitor }) => {
  await raiseAlert(workspace);
  workspace.fleet.controls.removeDevice(device.fleetId);
  await workspace.reconcile();
  await monitor.runChecks(10);
  expect(await monitor.listAlerts()).toMatchObject([{ cause: 'disk', state: 'resolved' }]);
});
