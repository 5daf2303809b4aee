import { expect } from 'vitest';
import { runDelivery, test } from '../../../../test/support/features/deliveryTest';
import { notifyAccounts, type EventFields } from '../../../../test/support/features/notifications';
import type { Workspace } from '../../../../test/support/workspace';

async function receiveMail(workspace: Workspace, fields?: EventFields) {
  await workspace.technician.updateNotificationSettings({ email: true });
  await notifyAccounts(workspace, fields);
  await runDelivery(workspace);
  return workspace.mailSink.messages[0]!;
}

test('mail is marked as automatic, and a reply does not reach the support mailbox', async ({ workspace }) => {
  const { parsed } = await receiveMail(workspace);

  expect(parsed.headers.get('auto-submitted')).toBe('auto-generated');
  expect(parsed.replyTo?.text).toBe(workspace.technician.email);
});

test('critical mail has high priority', async ({ workspace }) => {
  const { parsed } = await receiveMail(workspace, { severity: 'critical' });

  expect(parsed.headers.get('priority')).toBe('high');
});

test('line breaks and non-ASCII text in a title stay inside the subject', async ({ workspace }) => {
  const { subject, parsed } = await receiveMail(workspace, { title: 'Büro 東京\r\nX-Extra: value' });

  expect(subject).toBe('Büro 東京 X-Extra: value');
  expect(parsed.headers.has('x-extra')).toBe(false);
});

test('the link forwards to the app without sign-in, whether or not its record exists', async ({
  workspace,
}) => {
  const { text } = await receiveMail(workspace, { targetType: 'alert', targetId: '987654' });

  const response = await fetch(/http\S+/.exec(text)![0], { redirect: 'manual' });

  expect(response.status).toBe(302);
  expect(response.headers.get('location')).toBe('handrail://alert/987654');
  expect(await response.json()).toEqual({ location: 'handrail://alert/987654' });
});

test.for(['invoice/1', 'alert/1%0D%0A', 'alert/a%2Fb'])(
  '/open/%s is not forwarded',
  async (path, { workspace }) => {
    const response = await fetch(`${workspace.apiUrl}/open/${path}`, { redirect: 'manual' });

    expect(response.status).toBe(404);
  },
);

test("without a public address, mail holds the app's own link", async ({ workspace }) => {
  workspace.services.settings.publicUrl = null;

  const { text } = await receiveMail(workspace, { targetType: 'alert', targetId: '7' });

  expect(text).toContain('\nhandrail://alert/7\n');
});
