import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { buildEvent, notifyAccounts } from '../../../test/support/features/notifications';
import type { TestAccount } from '../../../test/support/testAccount';
import { createNotifications } from './createNotifications';

const test = createWorkspaceTest({ hasBackgroundWork: false });

async function listTitles(account: TestAccount) {
  return (await account.listNotifications({})).items.map(({ title }) => title);
}

test('only accounts that may see the target are notified', async ({ workspace }) => {
  const { customerId } = await workspace.findDevice('RECEPTION-01');
  await notifyAccounts(workspace, [
    { title: 'Northwind device' },
    { title: 'Contoso device', deviceName: 'RECEPTION-01' },
    { title: 'Contoso customer', scope: { customerId } },
    { title: 'Workspace', scope: null },
  ]);

  const listStoredTitles = async ({ id }: TestAccount) => {
    const query = workspace.database.selectFrom('notifications').select('title').orderBy('title');
    return (await query.where('accountId', '=', id).execute()).map(({ title }) => title);
  };
  expect(await listStoredTitles(workspace.helpdesk)).toEqual(['Northwind device']);
  expect(await listStoredTitles(workspace.technician)).toEqual([
    'Contoso customer',
    'Contoso device',
    'Northwind device',
  ]);
  expect(await listStoredTitles(workspace.admin)).toContain('Workspace');
});

test('replacesKey replaces the older notification of the recipients only', async ({ workspace }) => {
  await notifyAccounts(workspace, { title: 'First', replacesKey: 'key' });
  await notifyAccounts(workspace, { title: 'Second', replacesKey: 'key', accountIds: [workspace.admin.id] });

  expect(await listTitles(workspace.admin)).toEqual(['Second']);
  expect(await listTitles(workspace.technician)).toEqual(['First']);
});

test('replacesKey also applies within one call', async ({ workspace }) => {
  await notifyAccounts(
    workspace,
    ['First', 'Second'].map((title) => ({ title, replacesKey: 'key' })),
  );

  expect(await listTitles(workspace.admin)).toEqual(['Second']);
});

test('a burst of alerts keeps the most severe and counts the rest', async ({ workspace }) => {
  const warnings = range(29).map(() => ({ targetType: 'alert' as const }));
  await notifyAccounts(workspace, [
    ...warnings,
    { targetType: 'alert', severity: 'critical', title: 'Disk full' },
  ]);

  const titles = await listTitles(workspace.technician);
  expect(titles).toHaveLength(20);
  expect(titles).toEqual(expect.arrayContaining(['Disk full', '11 more alerts']));
});

test('the number of queries does not grow with the number of events', async ({ workspace }) => {
  const event = await buildEvent(workspace);
  const devices = await workspace.database
    .selectFrom('devices')
    .select(['id as deviceId', 'groupId'])
    .execute();
  let queryCount = 0;
  const database = workspace.database.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queryCount += 1;
      return result;
    },
  });

  const events = devices.map((scope) => ({ ...event, scope, replacesKey: scope.deviceId }));
  await database.transaction().execute((transaction) => createNotifications(transaction, ...events));

  expect(await listTitles(workspace.admin)).toHaveLength(devices.length);
  expect(queryCount).toBe(3);
});

test('a text that was cut inside an emoji is stored', async ({ workspace }) => {
  await notifyAccounts(workspace, { title: 'Hot 🔥'.slice(0, -1) });

  expect(await listTitles(workspace.admin)).toEqual(['Hot \uFFFD']);
});

test('notifications are deleted after 30 days', async ({ workspace }) => {
  await notifyAccounts(workspace, { title: '31 days old' });
  workspace.clock.advance(2 * millisecondsInDay);
  await notifyAccounts(workspace, { title: '29 days old' });
  workspace.clock.advance(29 * millisecondsInDay);

  await workspace.runPeriodicTask('deleteOldNotifications');

  expect(await listTitles(workspace.technician)).toEqual(['29 days old']);
});
