import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../../test/support/fixtures';
import {
  createTestTicket,
  deliverMail,
  listThread,
  replyAndWait,
  requesterEmail,
} from '../../../../test/support/features/tickets';
import type { Workspace } from '../../../../test/support/workspace';

const test = createWorkspaceTest({ fleetSize: 11 });
const testWithoutMail = createWorkspaceTest({ hasMail: false });

async function startReply(workspace: Workspace) {
  const { id: ticketId } = await createTestTicket(workspace);
  const { message } = await workspace.technician.createTicketMessage({
    ticketId,
    kind: 'reply',
    body: 'Try now',
  });
  const readReply = async () =>
    (await listThread(workspace, { id: ticketId })).find(({ id }) => id === message.id);
  return { ticketId, id: message.id, readReply };
}

test("a reply continues the requester's mail thread", async ({ workspace }) => {
  const ticket = await deliverMail(workspace, { messageId: '<first@northwind.example>' });
  const firstReply = await replyAndWait(workspace, ticket, 'Looking');
  const secondReply = await replyAndWait(workspace, ticket, 'Grüße, 你好');

  expect(secondReply).toMatchObject({
    from: 'support@handrail.example',
    to: requesterEmail,
    subject: 'Re: Cannot print',
    text: 'Grüße, 你好\n\n-- \nAlex Admin\nTicket #1001\n',
  });
  expect(secondReply.parsed.inReplyTo).toBe(firstReply.parsed.messageId);
  expect(secondReply.parsed.references).toEqual(['<first@northwind.example>', firstReply.parsed.messageId]);
});

test('a private note is neither mailed nor quoted in a reply', async ({ workspace }) => {
  const ticket = await createTestTicket(workspace);
  await workspace.admin.createTicketMessage({ ticketId: ticket.id, kind: 'note', body: 'hunter2' });
  const { raw } = await replyAndWait(workspace, ticket);
  expect(raw.toString()).not.toContain('hunter2');
  expect(workspace.mailSink.messages).toHaveLength(1);
});

test('line breaks in a subject or a reply add no header', async ({ workspace }) => {
  const ticket = await createTestTicket(workspace, { subject: 'Hello\r\nBcc: other@example.com' });
  const mail = await replyAndWait(workspace, ticket, 'Cc: other@example.com\r\n.\r\nEnd');
  expect(mail).toMatchObject({ to: requesterEmail, subject: 'Hello Bcc: other@example.com' });
  expect(mail.text).toContain('Cc: other@example.com\n.\nEnd');
});

test('a temporary refusal leaves the reply pending, and it is sent later', async ({ workspace }) => {
  workspace.mailSink.setRejection(451);
  const { readReply } = await startReply(workspace);
  await expect
    .poll(readReply)
    .toMatchObject({ deliveryState: 'pending', deliveryError: expect.stringContaining('451') });

  workspace.mailSink.setRejection(null);
  await expect.poll(readReply).toMatchObject({ deliveryState: 'sent', deliveryError: null });
  expect(workspace.mailSink.messages).toHaveLength(1);
});

test('a reply fails after four hours of temporary refusals', async ({ workspace }) => {
  workspace.mailSink.setRejection(451);
  const { readReply } = await startReply(workspace);
  workspace.clock.advance(4 * millisecondsInHour);
  await expect.poll(readReply).toMatchObject({ deliveryState: 'failed' });
});

test('a permanent refusal fails the reply and notifies its author', async ({ workspace }) => {
  workspace.mailSink.setRejection(550);
  const { readReply } = await startReply(workspace);
  await expect
    .poll(readReply)
    .toMatchObject({ deliveryState: 'failed', deliveryError: expect.stringContaining('550') });
  expect((await workspace.technician.listNotifications({})).items).toMatchObject([
    { title: 'A reply to ticket #1001 was not delivered' },
  ]);
});

test('a failed reply is sent again to the corrected address', async ({ workspace }) => {
  const { technician, mailSink } = workspace;
  mailSink.setRejection(550);
  const { ticketId, id, readReply } = await startReply(workspace);
  await expect.poll(readReply).toMatchObject({ deliveryState: 'failed' });

  mailSink.setRejection(null);
  await technician.updateTicket({ id: ticketId, requesterEmail: ' Dana.W@Northwind.example ' });
  await technician.resendTicketReply({ ticketId, id });
  await expect.poll(() => mailSink.messages.map(({ to }) => to)).toEqual(['dana.w@northwind.example']);
});

test('sending again is refused for a private note', async ({ workspace }) => {
  const { id: ticketId } = await createTestTicket(workspace);
  const { message } = await workspace.admin.createTicketMessage({ ticketId, kind: 'note', body: 'Private' });
  await expect(workspace.admin.resendTicketReply({ ticketId, id: message.id })).rejects.toMatchObject({
    code: 'replyNotFailed',
  });
});

test('a pending reply that lost its task is queued again', async ({ workspace }) => {
  const { id, readReply } = await startReply(workspace);
  await expect.poll(readReply).toMatchObject({ deliveryState: 'sent' });
  await workspace.database
    .updateTable('ticketMessages')
    .set({ deliveryState: 'pending' })
    .where('id', '=', id)
    .execute();

  workspace.clock.advance(6 * millisecondsInMinute);
  await workspace.runPeriodicTask('requeueStalledReplies');
  await expect.poll(readReply).toMatchObject({ deliveryState: 'sent' });
  const [first, second] = workspace.mailSink.messages;
  expect(second!.parsed.messageId).toBe(first!.parsed.messageId);
});

testWithoutMail(
  'without mail settings, a reply to a requester is refused and not stored',
  async ({ workspace }) => {
    const ticket = await createTestTicket(workspace);
    await expect(
      workspace.admin.createTicketMessage({ ticketId: ticket.id, kind: 'reply', body: 'Hi' }),
    ).rejects.toMatchObject({ code: 'mailNotConfigured' });
    expect(await listThread(workspace, ticket)).toEqual([]);
  },
);

testWithoutMail('a reply on a ticket without a requester needs no mail', async ({ workspace }) => {
  const { id: ticketId } = await createTestTicket(workspace, { requesterEmail: '' });
  const { message } = await workspace.admin.createTicketMessage({ ticketId, kind: 'reply', body: 'Hi' });
  expect(message).toMatchObject({ kind: 'reply', deliveryState: null });
});
