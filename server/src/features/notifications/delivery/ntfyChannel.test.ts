import { millisecondsInMinute } from 'date-fns/constants';
import { expect } from 'vitest';
import { runDelivery, test } from '../../../../test/support/features/deliveryTest';
import { notifyAccounts } from '../../../../test/support/features/notifications';
import type { Workspace } from '../../../../test/support/workspace';
import { deriveTopic } from './ntfyChannel';

async function enableNtfy({ technician }: Workspace) {
  return (await technician.updateNotificationSettings({ ntfy: true })).ntfySubscription!.topic;
}

test("a notification is published to the person's topic with a link to its record", async ({
  workspace,
  ntfySink,
}) => {
  const topic = await enableNtfy(workspace);
  await notifyAccounts(workspace, { title: 'Büro\n東京', targetType: 'alert', targetId: '7' });

  await runDelivery(workspace);

  expect(ntfySink.messages).toEqual([
    { topic, title: 'Büro\n東京', message: 'Northwind', priority: 4, click: 'handrail://alert/7' },
  ]);
});

test('a topic depends on the secret key, the account and the revision', () => {
  const topics = [
    deriveTopic('key', { accountId: '1', topicRevision: 0 }),
    deriveTopic('other key', { accountId: '1', topicRevision: 0 }),
    deriveTopic('key', { accountId: '2', topicRevision: 0 }),
    deriveTopic('key', { accountId: '1', topicRevision: 1 }),
  ];

  expect(new Set(topics).size).toBe(4);
  for (const topic of topics) expect(topic).toMatch(/^handrail-[0-9a-f]{32}$/);
});

test('a queued notification goes to the topic that replaced the old one', async ({ workspace, ntfySink }) => {
  const oldTopic = await enableNtfy(workspace);
  await notifyAccounts(workspace);
  const { topic } = (await workspace.technician.replaceNtfyTopic({})).ntfySubscription!;

  await runDelivery(workspace);

  expect(topic).not.toBe(oldTopic);
  expect(ntfySink.messages).toMatchObject([{ topic }]);
});

test("a long body is cut to ntfy's limit", async ({ workspace, ntfySink }) => {
  await enableNtfy(workspace);
  await notifyAccounts(workspace, { body: '🔥'.repeat(2000) });

  await runDelivery(workspace);

  expect(ntfySink.messages[0]!.message).toBe(`${'🔥'.repeat(999)}…`);
});

test.for([302, 429, 500])(
  'a message answered with %i is sent again',
  async (status, { workspace, ntfySink }) => {
    await enableNtfy(workspace);
    await notifyAccounts(workspace);
    ntfySink.setResponseStatus(status);
    await runDelivery(workspace);

    ntfySink.setResponseStatus(200);
    workspace.clock.advance(millisecondsInMinute);
    await runDelivery(workspace);

    expect(ntfySink.messages).toHaveLength(1);
  },
);

test('a failure is logged without the topic or the token', async ({ workspace, ntfySink, ntfyToken }) => {
  const topic = await enableNtfy(workspace);
  await notifyAccounts(workspace);
  await ntfySink.stop();

  await runDelivery(workspace);

  const log = workspace.logs.join('');
  expect(log).toContain('Notification delivery failed');
  expect(log).not.toContain(topic);
  expect(log).not.toContain(ntfyToken);
});
