import { sql } from 'kysely';
import { notifyAccounts } from '../server/test/support/features/notifications';
import { startNtfySink, type NtfySink } from '../server/test/support/services/ntfySink';
import { raiseAlert } from '../server/test/support/features/raiseAlert';
import type { TestAccount } from '../server/test/support/testAccount';
import { createTestTicket } from '../server/test/support/features/tickets';
import type { AppDriver } from './support/AppDriver';
import { expect, test as baseTest } from './support/fixtures';
import { waitForSync } from './support/waitForSync';

const test = baseTest.extend<{ ntfyToken: string; ntfySink: NtfySink }>({
  ntfyToken: 'tk_publisher',
  async ntfySink({ ntfyToken }, use) {
    const ntfySink = await startNtfySink(ntfyToken);
    await use(ntfySink);
    await ntfySink.stop();
  },
  workspaceOptions: ({ ntfySink, ntfyToken }, use) =>
    use({
      fleetSize: 11,
      hasBackgroundWork: false,
      settings: { ntfy: { url: ntfySink.url, token: ntfyToken } },
    }),
});

test.use({ timezoneId: 'America/New_York' });

async function leaveAndReturn(app: AppDriver) {
  await app.controlPhone('moveToBackground');
  await app.controlPhone('moveToForeground');
}

async function listShownTitles(app: AppDriver) {
  return (await app.getPhoneState()).notifications.map(({ title }) => title);
}

async function listReadMarks(account: TestAccount) {
  return (await account.listNotifications({})).items.map(({ read }) => read);
}

function getUnreadMarks(app: AppDriver) {
  return app.page.getByRole('img', { name: 'Unread' });
}

test('acceptance 12: tapping an unread notification opens its ticket and marks it read', async ({
  app,
  workspace,
}) => {
  const { helpdesk } = workspace;
  await createTestTicket(workspace, { subject: 'Cannot print invoices', assigneeId: helpdesk.id });
  await app.signIn(helpdesk);
  await app.openTab('Unread: 1, Notifications');

  await app.pressButton(/Unread.*was assigned to you/);

  await expect(app.page.getByRole('heading', { name: 'Cannot print invoices' })).toBeVisible();
  await expect.poll(() => listReadMarks(helpdesk)).toEqual([true]);
  await app.goBack();
  await expect(app.getText('All read')).toBeVisible();
  await expect(getUnreadMarks(app)).toHaveCount(0);
});

test('Mark all read clears the marks and the badge', async ({ app, workspace }) => {
  await notifyAccounts(workspace);
  await raiseAlert(workspace);
  await app.signIn(workspace.viewer);
  await app.openTab('Unread: 2, Notifications');
  await expect(getUnreadMarks(app)).toHaveCount(2);
  await app.expectAccessible();

  await app.pressButton('Mark all read');

  await expect(getUnreadMarks(app)).toHaveCount(0);
  await expect(app.getTab('Notifications')).toHaveAccessibleName('Notifications');
  expect(await listReadMarks(workspace.viewer)).toEqual([true, true]);
});

test('a badge of "99+" is not truncated', async ({ app, workspace }) => {
  await sql`insert into notifications (account_id, title, body, severity, target_type, target_id, created_at, search_text)
    select ${workspace.admin.id}, 'Monitoring is blind', '', 'info', 'workspace', '', now(), ''
    from generate_series(1, 100)`.execute(workspace.database);
  await app.signIn(workspace.admin);

  const overflow = await app.getText('99+').evaluate((badge) => badge.scrollWidth - badge.clientWidth);

  expect(overflow).toBe(0);
});

test('offline, a notification opens its record and nothing is marked read', async ({
  app,
  workspace,
  gateway,
}) => {
  await notifyAccounts(workspace);
  await app.signIn(workspace.technician);
  await waitForSync(app, gateway);
  await app.controlPhone('setNetworkConnected', false);
  await app.openTab('Notifications');
  await expect(app.getButton('Mark all read')).toBeDisabled();

  await app.pressButton(/SRV-DC-01 needs attention/);

  await expect(app.getTab('Inventory')).toBeVisible();
  await app.goBack();
  await expect(getUnreadMarks(app)).toHaveCount(1);
});

test('a failed fetch keeps the stored list and offers a retry', async ({ app, workspace, gateway }) => {
  await notifyAccounts(workspace);
  await app.signIn(workspace.technician);
  await expect(app.getTab('Unread: 1, Notifications')).toBeVisible();
  gateway.addFault({ request: /^GET \/notifications/, response: { status: 500, body: '{}' } });

  await app.openTab('Notifications');

  await expect(app.getButton('Retry')).toBeVisible();
  await expect(app.getText('SRV-DC-01 needs attention')).toBeVisible();
});

test('only what arrives after sign-in is announced, and its banner opens the record', async ({
  app,
  workspace,
}) => {
  await notifyAccounts(workspace);
  await app.signIn(workspace.technician);
  await raiseAlert(workspace);
  await leaveAndReturn(app);

  await expect.poll(() => listShownTitles(app)).toEqual(['SRV-DC-01: Low disk space on C:']);
  await app.controlPhone('tapNotification', (await app.getPhoneState()).notifications[0]!.id);

  await expect(app.getButton('Acknowledge')).toBeVisible();
  await expect.poll(() => listReadMarks(workspace.technician)).toEqual([true, false]);
});

test('the summary of a burst opens the Notifications tab', async ({ app, workspace }) => {
  await app.signIn(workspace.technician);
  await app.openMoreItem('Alerts');
  const deviceNames = ['SRV-DC-01', 'SRV-WEB-01', 'ACCOUNTS-01', 'RECEPTION-01', 'SRV-PRINT-01'];
  await notifyAccounts(
    workspace,
    deviceNames.map((deviceName) => ({ deviceName })),
  );
  await leaveAndReturn(app);
  await expect.poll(() => listShownTitles(app)).toContain('3 more notifications');

  await app.controlPhone('tapNotification', (await app.getPhoneState()).notifications[0]!.id);

  await expect(app.getText('5 unread')).toBeVisible();
});

test('a tapped notification waits for Unlock', async ({ app, workspace }) => {
  const alert = await raiseAlert(workspace);
  await app.signIn(workspace.technician);
  await app.enableLock();
  await app.controlPhone('setPromptResponse', 'wait');
  await app.controlPhone('moveToBackground');
  await app.controlPhone('advanceClock', 120_000);

  await app.controlPhone('deliverNotificationTap', {
    id: '1',
    data: { targetType: 'alert', targetId: alert.id },
  });
  await expect(app.getText('Handrail is locked')).toBeVisible();
  await expect(app.page.getByText(alert.title)).toHaveCount(0);
  expect(await listReadMarks(workspace.technician)).toEqual([false]);
  await app.pressButton('Approve');

  await expect(app.getButton('Acknowledge')).toBeVisible();
  await expect.poll(() => listReadMarks(workspace.technician)).toEqual([true]);
});

test('with permission denied, the list loads and links to the system settings', async ({
  app,
  workspace,
}) => {
  await notifyAccounts(workspace);
  await expect(app.getButton('Sign in')).toBeVisible();
  await app.controlPhone('setNotificationPermission', 'denied');
  await app.signIn(workspace.technician);
  await app.openTab('Notifications');
  await expect(app.getText('SRV-DC-01 needs attention')).toBeVisible();
  await expect(app.getButton('Turn on in Settings')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Settings');
  await app.pressButton('Turn on in Settings');
  expect((await app.getPhoneState()).systemSettingsOpenCount).toBe(1);
  await app.controlPhone('setNotificationPermission', 'granted');
  await leaveAndReturn(app);

  await expect(app.getButton('Turn on in Settings')).toBeHidden();
});

test('with nothing unread, permission is requested only when the tab opens', async ({
  app,
  workspace,
  gateway,
}) => {
  await app.signIn(workspace.technician);
  await waitForSync(app, gateway);
  expect((await app.getPhoneState()).notificationPermission).toBe('undetermined');

  await app.openTab('Notifications');

  await expect.poll(async () => (await app.getPhoneState()).notificationPermission).toBe('granted');
});

test('the demo asks for no permission and hides Mark all read', async ({ app }) => {
  await app.pressButton('Explore demo');
  await app.openTab('Notifications');
  await expect(app.getButton('Settings')).toBeVisible();
  await expect(app.getButton('Mark all read')).toHaveCount(0);
  await app.pressButton('Settings');
  await expect(app.getText('The demo sends no notifications')).toBeVisible();

  expect(await app.getPhoneState()).toMatchObject({
    notificationPermission: 'undetermined',
    httpRequestCount: 0,
  });
});

test("a person turns on both channels, and a test shows each one's result", async ({
  app,
  workspace,
  ntfySink,
}) => {
  ntfySink.setResponseStatus(403);
  await app.signIn(workspace.technician);
  await app.openMoreItem('Notification settings');
  await app.getField('E-mail').click();
  await app.getField('ntfy').click();
  await expect(app.getText('Your ntfy topic')).toBeVisible();

  await app.pressButton('Send a test');

  await expect(app.getText('E-mail test sent')).toBeVisible();
  await expect(app.getText('The ntfy server refused it (code 403)')).toBeVisible();
  expect(workspace.mailSink.messages).toMatchObject([{ to: workspace.technician.email }]);
  await app.expectAccessible();
});

test("severity and quiet hours are saved, in the phone's time zone", async ({ app, workspace, page }) => {
  await workspace.technician.updateNotificationSettings({ email: true });
  await app.signIn(workspace.technician);
  await app.openMoreItem('Notification settings');

  await page.getByRole('radio', { name: 'Critical only' }).click();
  await app.getField('Quiet hours').click();
  await app.pressButton(/^Until/);
  await page.getByRole('radio', { name: '6:30 AM' }).click();

  await expect(app.getButton(/^Until.*6:30 AM/)).toBeVisible();
  await expect
    .poll(() => workspace.technician.getNotificationSettings({}))
    .toMatchObject({
      minSeverity: 'critical',
      quietHours: { start: '22:00', end: '06:30', timeZone: 'America/New_York' },
    });
  await app.expectAccessible();
});

test('a change that is not saved reverts and says so', async ({ app, workspace, gateway }) => {
  const problem = {
    title: 'Unavailable',
    status: 503,
    code: 'databaseUnavailable',
    detail: 'Try again soon',
  };
  gateway.addFault({ request: /^PATCH/, response: { status: 503, body: JSON.stringify(problem) } });
  await app.signIn(workspace.technician);
  await app.openMoreItem('Notification settings');

  await app.getField('E-mail').click();

  await expect
    .poll(async () => (await app.getPhoneState()).toasts)
    .toEqual([{ kind: 'error', message: problem.detail }]);
  await expect(app.getField('E-mail')).not.toBeChecked();
});

test('a replaced ntfy topic is shown and can be copied', async ({ app, workspace: { technician } }) => {
  const oldTopic = (await technician.updateNotificationSettings({ ntfy: true })).ntfySubscription!.topic;
  await app.signIn(technician);
  await app.openMoreItem('Notification settings');
  await expect(app.getText(oldTopic)).toBeVisible();

  await app.pressButton('Replace');
  await app.pressButton('Replace topic');
  await expect(app.getText(oldTopic)).toBeHidden();
  await app.pressButton(/^Topic/);

  const { topic } = (await technician.getNotificationSettings({})).ntfySubscription!;
  expect((await app.getPhoneState()).clipboardText).toBe(topic);
});
