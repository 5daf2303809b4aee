import { expect } from 'vitest';
import { test } from '../../../test/support/features/monitoring';
import { buildDiskHealth, raiseAlert } from '../../../test/support/features/raiseAlert';

const northwindServers = ['SRV-DC-01', 'SRV-PRINT-01', 'SRV-WEB-01', 'SERVER01'];

test('a new alert notifies only the people who may see its device', async ({ workspace, monitor }) => {
  const { id } = await raiseAlert(workspace, { deviceName: 'RECEPTION-01' });
  expect(await monitor.listNotifications(workspace.technician)).toMatchObject([
    {
      title: 'RECEPTION-01: Low disk space on C:',
      body: 'Critical · Contoso Legal',
      targetType: 'alert',
      targetId: id,
    },
  ]);
  expect(await monitor.listNotifications(workspace.helpdesk)).toEqual([]);
});

test('a warning that turns critical notifies again, even while snoozed', async ({ workspace, monitor }) => {
  const { id } = await raiseAlert(workspace, { severity: 'warning' });
  await workspace.admin.snoozeAlert({ id, minutes: 600 });
  await monitor.reportHealth(buildDiskHealth(2));
  expect((await monitor.listNotifications())[0]).toMatchObject({
    severity: 'critical',
    body: 'Now critical · Northwind',
  });
});

test('a critical alert repeats every 15 minutes, replacing its last notification', async ({
  workspace,
  monitor,
}) => {
  await raiseAlert(workspace);
  await monitor.runChecks(15);
  const [firstReminder] = await monitor.listNotifications();
  await monitor.runChecks(15);
  const notifications = await monitor.listNotifications();
  expect(notifications).toMatchObject([{ body: 'Still not acknowledged · Northwind' }]);
  expect(notifications[0]!.createdAt).not.toBe(firstReminder!.createdAt);
});

test('a reminder does not make a copy of the alert stale', async ({ workspace, monitor }) => {
  const { version } = await raiseAlert(workspace);
  await monitor.runChecks(15);
  expect(await monitor.listAlerts()).toMatchObject([{ version }]);
});

test('a warning does not repeat', async ({ workspace, monitor }) => {
  await raiseAlert(workspace, { severity: 'warning' });
  await monitor.runChecks(60);
  expect(await monitor.listNotifications()).toMatchObject([{ body: 'Warning · Northwind' }]);
});

test('an acknowledged alert does not repeat', async ({ workspace, monitor }) => {
  const { id } = await raiseAlert(workspace);
  await workspace.helpdesk.updateAlert({ id, state: 'acknowledged' });
  await monitor.runChecks(60);
  expect(await monitor.listNotifications()).toMatchObject([{ body: 'Critical · Northwind' }]);
});

test('a snoozed alert is quiet until the snooze ends by itself', async ({ workspace, monitor }) => {
  const { id } = await raiseAlert(workspace);
  await workspace.helpdesk.snoozeAlert({ id, minutes: 60 });
  await monitor.runChecks(50);
  expect(await monitor.listNotifications()).toMatchObject([{ body: 'Critical · Northwind' }]);
  await monitor.runChecks(10);
  expect((await monitor.listNotifications())[0]).toMatchObject({ body: 'Snooze ended · Northwind' });
  expect(await monitor.listAlerts()).toMatchObject([{ snoozedUntil: null }]);
});

test('reminders pause during maintenance', async ({ workspace, device, monitor }) => {
  await raiseAlert(workspace);
  await workspace.technician.updateDeviceMaintenance({ id: device.id, minutes: 60 });
  await monitor.runChecks(50);
  expect(await monitor.listNotifications()).toMatchObject([{ body: 'Critical · Northwind' }]);
  await monitor.runChecks(10);
  expect((await monitor.listNotifications())[0]).toMatchObject({
    body: 'Still not acknowledged · Northwind',
  });
});

test('42 devices that drop over two minutes give one notification', async ({
  workspace,
  device,
  monitor,
}) => {
  const { controls } = workspace.fleet;
  const names = Array.from({ length: 42 }, () => controls.addDevice({ kind: 'linuxServer' }).name);
  await workspace.reconcile();
  for (const dropped of [names.slice(0, 1), names.slice(1, 20), names.slice(20)]) {
    await monitor.setOnline(false, dropped);
    await monitor.runChecks(1);
  }
  await monitor.runChecks(2);
  const notifications = await monitor.listNotifications();
  expect(notifications).toMatchObject([
    {
      title: '42 devices offline at Northwind',
      severity: 'critical',
      targetType: 'customer',
      targetId: device.customerId,
    },
  ]);
  await monitor.runChecks(5);
  expect(await monitor.listNotifications()).toEqual(notifications);
});

test('the reminder of a site outage is one notification', async ({ monitor }) => {
  await monitor.setOnline(false, northwindServers);
  await monitor.runChecks(5);
  await monitor.runChecks(15);
  expect(await monitor.listNotifications()).toMatchObject([
    { title: '4 devices offline at Northwind', body: 'Their alerts are still not acknowledged' },
  ]);
});

test.for([
  { visibleCount: 3, title: '3 devices offline at Northwind' },
  { visibleCount: 1, title: 'SRV-DC-01: Device offline' },
])(
  'a person who may see $visibleCount of 4 offline devices reads "$title"',
  async ({ visibleCount, title }, { workspace, monitor }) => {
    workspace.fleet.controls.addUser('contractor', { groupRights: {} });
    for (const name of northwindServers.slice(0, visibleCount)) {
      workspace.fleet.controls.setDeviceRights('contractor', (await workspace.findDevice(name)).fleetId, []);
    }
    const contractor = await workspace.createAccount({ role: 'technician', fleetUserName: 'contractor' });
    await monitor.setOnline(false, northwindServers);
    await monitor.runChecks(5);
    expect(await monitor.listNotifications(contractor)).toMatchObject([{ title }]);
  },
);
