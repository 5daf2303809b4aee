import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { notifyAccounts } from '../../../test/support/features/notifications';
import type { TestAccount } from '../../../test/support/testAccount';

const test = createWorkspaceTest({ hasBackgroundWork: false });

async function listUnread(account: TestAccount) {
  return (await account.listNotifications({})).items.filter(({ read }) => !read);
}

test('marking a notification read twice changes it once', async ({ workspace }) => {
  await notifyAccounts(workspace);
  const { id } = (await listUnread(workspace.viewer))[0]!;

  await workspace.viewer.markNotificationRead({ id });

  expect(await workspace.viewer.markNotificationRead({ id })).toMatchObject({ read: true, version: 2 });
});

test("another person's notification cannot be marked read", async ({ workspace }) => {
  await notifyAccounts(workspace);
  const { id } = (await listUnread(workspace.viewer))[0]!;

  await expect(workspace.admin.markNotificationRead({ id })).rejects.toMatchObject({ status: 404 });
});

test("marking all read changes only the caller's notifications", async ({ workspace }) => {
  await notifyAccounts(workspace, [{}, {}]);

  await workspace.technician.markNotificationsRead({});

  expect(await listUnread(workspace.technician)).toEqual([]);
  expect(await listUnread(workspace.admin)).toHaveLength(2);
});

test('createdUntil leaves a later notification unread', async ({ workspace }) => {
  await notifyAccounts(workspace);
  const { createdAt } = (await listUnread(workspace.technician))[0]!;
  workspace.clock.advance(1000);
  await notifyAccounts(workspace, { title: 'Later' });

  await workspace.technician.markNotificationsRead({ createdUntil: createdAt });

  expect(await listUnread(workspace.technician)).toMatchObject([{ title: 'Later' }]);
});

test('target leaves notifications about other records unread', async ({ workspace }) => {
  const target = { targetType: 'job', targetId: '1' } as const;
  await notifyAccounts(workspace, [target, { ...target, targetId: '2' }, { ...target, targetType: 'alert' }]);

  await workspace.technician.markNotificationsRead({ target });

  const unread = await listUnread(workspace.technician);
  expect(unread.map(({ targetType, targetId }) => `${targetType} ${targetId}`).sort()).toEqual([
    'alert 1',
    'job 2',
  ]);
});
