import { millisecondsInHour } from 'date-fns/constants';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { buildEvent, notifyAccounts } from '../../../test/support/features/notifications';
import type { Workspace } from '../../../test/support/workspace';
import { createSession } from '../auth/createSession';
import { createNotifications } from './createNotifications';

const test = createWorkspaceTest({ hasBackgroundWork: false });

async function signInPhone({ database, clock, technician }: Workspace) {
  const session = { accountId: technician.id, phoneName: null, now: clock.getTime(), days: 7 };
  const options = { token: (await createSession(database, session)).pollToken };
  const pollNew = () => technician.pollNotifications({}, options);
  async function announceTitles() {
    const { ids, items } = await pollNew();
    await technician.markNotificationsAnnounced({ ids }, options);
    return items.map(({ title }) => title);
  }
  return { options, pollNew, announceTitles };
}

test('a notification is returned until the phone has announced it', async ({ workspace }) => {
  const phone = await signInPhone(workspace);
  await notifyAccounts(workspace, { title: 'New' });
  await phone.pollNew();

  expect(await phone.announceTitles()).toEqual(['New']);
  expect(await phone.announceTitles()).toEqual([]);
});

test('each phone of a person announces a notification', async ({ workspace }) => {
  const phones = [await signInPhone(workspace), await signInPhone(workspace)];
  await notifyAccounts(workspace, { title: 'New' });

  for (const phone of phones) expect(await phone.announceTitles()).toEqual(['New']);
});

test('notifications from before sign-in are not new', async ({ workspace }) => {
  await notifyAccounts(workspace);
  workspace.clock.advance(1000);
  const phone = await signInPhone(workspace);

  expect(await phone.announceTitles()).toEqual([]);
});

test('a read notification is not new', async ({ workspace }) => {
  const phone = await signInPhone(workspace);
  await notifyAccounts(workspace);
  await workspace.technician.markNotificationsRead({});

  expect(await phone.announceTitles()).toEqual([]);
});

test('a notification that commits after a later one is not missed', async ({ workspace }) => {
  const phone = await signInPhone(workspace);
  await workspace.database.transaction().execute(async (transaction) => {
    await createNotifications(transaction, await buildEvent(workspace, { title: 'Created first' }));
    await notifyAccounts(workspace, { title: 'Committed first' });
    expect(await phone.announceTitles()).toEqual(['Committed first']);
  });

  expect(await phone.announceTitles()).toEqual(['Created first']);
});

test('a burst is returned as all its ids and its three most severe items', async ({ workspace }) => {
  const phone = await signInPhone(workspace);
  const severities = ['critical', 'info', 'warning', 'info', 'info'] as const;
  await notifyAccounts(
    workspace,
    severities.map((severity) => ({ severity })),
  );

  const { ids, items } = await phone.pollNew();

  expect(ids).toHaveLength(5);
  expect(items.map(({ severity }) => severity)).toEqual(['critical', 'warning', 'info']);
});

test('a notification is not returned once its target is hidden', async ({ workspace }) => {
  const phone = await signInPhone(workspace);
  await notifyAccounts(workspace);
  await workspace.database.updateTable('accounts').set({ hasAllCustomers: false }).execute();

  expect(await phone.pollNew()).toEqual({ ids: [], items: [] });
});

test.for([23, 25])(
  'cleaning up after %i hours does not announce a notification again',
  async (hours, { workspace }) => {
    const phone = await signInPhone(workspace);
    await notifyAccounts(workspace);
    await phone.announceTitles();
    workspace.clock.advance(hours * millisecondsInHour);

    await workspace.runPeriodicTask('deleteOldNotifications');

    expect(await phone.announceTitles()).toEqual([]);
  },
);

test('the poll token cannot read the list or the settings', async ({ workspace }) => {
  const { options } = await signInPhone(workspace);

  await expect(workspace.technician.listNotifications({}, options)).rejects.toMatchObject({ status: 401 });
  await expect(workspace.technician.getNotificationSettings({}, options)).rejects.toMatchObject({
    status: 401,
  });
});
