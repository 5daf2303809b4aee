import { expect } from 'vitest';
import { listSubjects, test } from '../../../../test/support/features/deliveryTest';
import { createWorkspaceTest } from '../../../../test/support/fixtures';

const testWithoutChannels = createWorkspaceTest({ hasMail: false, hasBackgroundWork: false });
const quietHours = { start: '22:00', end: '07:00', timeZone: 'Europe/Berlin' };

test('concurrent changes of different fields are all kept', async ({ workspace: { viewer } }) => {
  const changes = [{ email: true }, { ntfy: true }, { quietHours }, { minSeverity: 'info' as const }, {}];

  await Promise.all(changes.map((change) => viewer.updateNotificationSettings(change)));

  expect(await viewer.getNotificationSettings({})).toMatchObject({
    email: { isEnabled: true },
    ntfy: { isEnabled: true },
    minSeverity: 'info',
    quietHours,
  });
});

test('null turns quiet hours off', async ({ workspace: { viewer } }) => {
  await viewer.updateNotificationSettings({ quietHours });

  expect(await viewer.updateNotificationSettings({ quietHours: null })).toMatchObject({ quietHours: null });
});

test.for([
  ['start', '24:00'],
  ['end', '22:00'],
  ['timeZone', 'Europe/Atlantis'],
] as const)('quiet hours with %s %s are refused', async ([field, value], { workspace }) => {
  const request = workspace.viewer.updateNotificationSettings({
    quietHours: { ...quietHours, [field]: value },
  });

  await expect(request).rejects.toMatchObject({ status: 400, errors: [{ field: `quietHours.${field}` }] });
});

testWithoutChannels.for([
  ['email', 'mailNotConfigured'],
  ['ntfy', 'ntfyNotConfigured'],
] as const)('enabling %s without its settings is refused as %s', async ([channel, code], { workspace }) => {
  const settings = await workspace.viewer.getNotificationSettings({});

  await expect(workspace.viewer.updateNotificationSettings({ [channel]: true })).rejects.toMatchObject({
    status: 409,
    code,
    message: settings[channel].unavailableReason,
  });
});

test('a test reports that mail was sent and that ntfy refused', async ({ workspace, ntfySink }) => {
  await workspace.viewer.updateNotificationSettings({ email: true, ntfy: true });
  ntfySink.setResponseStatus(403);

  expect((await workspace.viewer.sendTestNotification({})).results).toEqual([
    { channel: 'email', failureReason: null },
    { channel: 'ntfy', failureReason: 'The ntfy server refused it (code 403)' },
  ]);
  expect(listSubjects(workspace)).toEqual(['Test from Handrail']);
});

test("a test reports the mail server's refusal", async ({ workspace }) => {
  await workspace.viewer.updateNotificationSettings({ email: true });
  workspace.mailSink.setRejection(550);

  expect((await workspace.viewer.sendTestNotification({})).results).toEqual([
    { channel: 'email', failureReason: 'The mail server refused it (code 550)' },
  ]);
});

test('a test needs an enabled channel', async ({ workspace }) => {
  await expect(workspace.viewer.sendTestNotification({})).rejects.toMatchObject({ code: 'noChannelEnabled' });
});

test('of two tests at the same time, one is refused', async ({ workspace: { viewer } }) => {
  await viewer.updateNotificationSettings({ ntfy: true });

  const results = await Promise.allSettled([
    viewer.sendTestNotification({}),
    viewer.sendTestNotification({}),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { status: 429 } }]);
});

test('another test is allowed after 10 seconds', async ({ workspace: { viewer, clock }, ntfySink }) => {
  await viewer.updateNotificationSettings({ ntfy: true });
  await viewer.sendTestNotification({});
  clock.advance(10_000);

  await viewer.sendTestNotification({});

  expect(ntfySink.messages).toHaveLength(2);
});
