import { addHours } from 'date-fns/addHours';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { listSubjects, runDelivery, test } from '../../../../test/support/features/deliveryTest';
import { createWorkspaceTest } from '../../../../test/support/fixtures';
import { notifyAccounts } from '../../../../test/support/features/notifications';
import { raiseAlert } from '../../../../test/support/features/raiseAlert';
import type { Workspace } from '../../../../test/support/workspace';

const testWithBackgroundWork = createWorkspaceTest({ fleetSize: 11 });

function enableChannels({ admin }: Workspace) {
  return admin.updateNotificationSettings({ email: true, ntfy: true });
}

/** From an hour ago until an hour from now, on Tokyo's clocks. */
function startQuietHours({ admin, clock }: Workspace) {
  const getTokyoTime = (hours: number) =>
    addHours(clock.getTime(), 9 + hours)
      .toISOString()
      .slice(11, 16);
  const quietHours = { start: getTokyoTime(-1), end: getTokyoTime(1), timeZone: 'Asia/Tokyo' };
  return admin.updateNotificationSettings({ email: true, quietHours });
}

function runDeliveryAfter(workspace: Workspace, durationMs: number) {
  workspace.clock.advance(durationMs);
  return runDelivery(workspace);
}

testWithBackgroundWork('a real alert is mailed to the person who enabled e-mail', async ({ workspace }) => {
  await workspace.technician.updateNotificationSettings({ email: true });
  await raiseAlert(workspace);

  await expect.poll(() => listSubjects(workspace)).toEqual(['SRV-DC-01: Low disk space on C:']);
  expect(workspace.mailSink.messages[0]!.to).toBe(workspace.technician.email);
});

test('an unacknowledged critical alert is sent again with each reminder', async ({ workspace, ntfySink }) => {
  await enableChannels(workspace);
  await raiseAlert(workspace);
  await runDelivery(workspace);

  workspace.clock.advance(15 * millisecondsInMinute);
  await workspace.runPeriodicTask('sendAlertNotifications');
  await runDelivery(workspace);

  expect(ntfySink.messages).toMatchObject([
    { priority: 5, message: 'Critical · Northwind' },
    { priority: 5, message: 'Still not acknowledged · Northwind' },
  ]);
});

test('concurrent and later runs send a notification once', async ({ workspace, ntfySink }) => {
  await enableChannels(workspace);
  await notifyAccounts(workspace);

  await Promise.all([runDelivery(workspace), runDelivery(workspace)]);
  await runDeliveryAfter(workspace, millisecondsInHour);

  expect(workspace.mailSink.messages).toHaveLength(1);
  expect(ntfySink.messages).toHaveLength(1);
});

test.for([
  ['info', ['critical', 'warning', 'info']],
  ['warning', ['critical', 'warning']],
  ['critical', ['critical']],
] as const)('minSeverity %s sends %j', async ([minSeverity, expected], { workspace }) => {
  await workspace.admin.updateNotificationSettings({ email: true, minSeverity });
  const severities = ['warning', 'critical', 'info'] as const;
  await notifyAccounts(
    workspace,
    severities.map((severity) => ({ severity, title: severity })),
  );

  await runDelivery(workspace);

  expect(listSubjects(workspace)).toEqual(expected);
});

test('only a critical notification is sent during quiet hours', async ({ workspace }) => {
  await startQuietHours(workspace);
  await notifyAccounts(workspace, [{ title: 'Warning' }, { title: 'Critical', severity: 'critical' }]);

  await runDelivery(workspace);

  expect(listSubjects(workspace)).toEqual(['Critical']);
});

test('a held notification is sent when quiet hours end', async ({ workspace }) => {
  await startQuietHours(workspace);
  await notifyAccounts(workspace, { title: 'Warning' });
  await runDelivery(workspace);
  expect(listSubjects(workspace)).toEqual([]);

  await runDeliveryAfter(workspace, millisecondsInHour);

  expect(listSubjects(workspace)).toEqual(['Warning']);
});

test('a burst is one digest at its highest severity', async ({ workspace, ntfySink }) => {
  await enableChannels(workspace);
  await notifyAccounts(workspace, [
    { title: 'Disk full', severity: 'critical' },
    ...range(11).map(() => ({})),
  ]);

  await runDelivery(workspace);

  expect(ntfySink.messages).toMatchObject([
    {
      title: '12 new notifications',
      message: expect.stringMatching(/^Disk full \(Northwind\)\n.*\nand 2 more$/s),
      priority: 5,
      click: 'handrail://workspace/notifications',
    },
  ]);
});

test('refused mail is sent a minute later, without repeating ntfy', async ({ workspace, ntfySink }) => {
  await enableChannels(workspace);
  await notifyAccounts(workspace);
  workspace.mailSink.setRejection(451);
  await runDelivery(workspace);
  workspace.mailSink.setRejection(null);
  await runDelivery(workspace);
  expect(workspace.mailSink.messages).toHaveLength(0);

  await runDeliveryAfter(workspace, millisecondsInMinute);

  expect(workspace.mailSink.messages).toHaveLength(1);
  expect(ntfySink.messages).toHaveLength(1);
});

test.for([
  [99, 1],
  [100, 0],
] as const)(
  'after %i failed attempts, %i more is made',
  async ([attemptCount, expectedCount], { workspace }) => {
    await enableChannels(workspace);
    await notifyAccounts(workspace);
    await workspace.database.updateTable('notificationDeliveries').set({ attemptCount }).execute();

    await runDelivery(workspace);

    expect(workspace.mailSink.messages).toHaveLength(expectedCount);
  },
);

const cancellations: Record<string, (workspace: Workspace) => Promise<unknown>> = {
  'the person lost access': ({ database }) =>
    database.updateTable('accounts').set({ hasAllCustomers: false }).execute(),
  'it was read': ({ admin }) => admin.markNotificationsRead({}),
  'the channel was disabled': ({ admin }) => admin.updateNotificationSettings({ email: false }),
  'minSeverity was raised': ({ admin }) => admin.updateNotificationSettings({ minSeverity: 'critical' }),
};

test.for(Object.entries(cancellations))(
  'a queued notification is dropped after %s',
  async ([, cancel], { workspace }) => {
    await enableChannels(workspace);
    await notifyAccounts(workspace);
    await cancel(workspace);

    await runDelivery(workspace);

    expect(listSubjects(workspace)).toEqual([]);
    expect(await workspace.database.selectFrom('notificationDeliveries').selectAll().execute()).toEqual([]);
  },
);

test.for([
  [{ role: 'admin' }, 1],
  [{ role: 'viewer' }, 0],
  [{ disabledAt: '2027-01-01T00:00:00Z' }, 0],
] as const)(
  'an admin changed to %j gets %i queued workspace notifications',
  async ([changes, expectedCount], { workspace }) => {
    await enableChannels(workspace);
    await notifyAccounts(workspace, { scope: null });
    await workspace.database
      .updateTable('accounts')
      .set(changes)
      .where('id', '=', workspace.admin.id)
      .execute();

    await runDelivery(workspace);

    expect(workspace.mailSink.messages).toHaveLength(expectedCount);
  },
);
