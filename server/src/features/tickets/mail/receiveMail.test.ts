import { describe, expect } from 'vitest';
import { createWorkspaceTest } from '../../../../test/support/fixtures';
import {
  addNorthwindDomain,
  composeRequesterMail,
  createTestTicket,
  deliverMail,
  listThread,
  replyAndWait,
  requesterEmail,
} from '../../../../test/support/features/tickets';
import type { TestAccount } from '../../../../test/support/testAccount';
import type { Workspace } from '../../../../test/support/workspace';
import { getLatestCode } from '../../../../test/support/features/signIn';
import { sendCode } from '../../auth/codes';
import { receiveMail } from './receiveMail';

const test = createWorkspaceTest({ fleetSize: 11 });

/** A resolved Northwind ticket of the admin, with one sent reply. */
async function createAnsweredTicket(workspace: Workspace) {
  await addNorthwindDomain(workspace);
  const { id } = await createTestTicket(workspace);
  const reply = await replyAndWait(workspace, { id });
  const ticket = await workspace.admin.updateTicket({
    id,
    status: 'resolved',
    assigneeId: workspace.admin.id,
  });
  return { ticket, reply, inReplyTo: reply.parsed.messageId! };
}

async function listNotificationTitles(account: TestAccount) {
  return (await account.listNotifications({})).items.map(({ title }) => title);
}

function composeDeliveryReport(action: 'failed' | 'delayed', returnedMessage: Buffer) {
  const lines = [
    'From: Mail Delivery System <postmaster@mx.northwind.example>',
    'Subject: Delivery Status Notification',
    'Content-Type: multipart/report; report-type=delivery-status; boundary=part',
    '',
    '--part',
    'Content-Type: message/delivery-status',
    '',
    `Final-Recipient: rfc822; ${requesterEmail}`,
    `Action: ${action}`,
    'Diagnostic-Code: smtp; 550 5.1.1',
    '  User unknown',
    '--part',
    'Content-Type: message/rfc822',
    '',
    returnedMessage.toString(),
    '--part--',
  ];
  return Buffer.from(lines.join('\r\n'));
}

describe('new mail', () => {
  test("opens a ticket for the customer of the sender's domain", async ({ workspace }) => {
    await addNorthwindDomain(workspace);
    const ticket = await deliverMail(workspace, { from: 'Dana Whitfield <Dana@NORTHWIND.example>' });
    expect(ticket).toMatchObject({
      customerName: 'Northwind',
      status: 'new',
      requesterName: 'Dana Whitfield',
      requesterEmail,
    });
    expect(await listThread(workspace, ticket)).toMatchObject([
      { kind: 'incoming', body: 'Nothing comes out.' },
    ]);
    expect(await listNotificationTitles(workspace.helpdesk)).toEqual(['New ticket #1001']);
  });

  test("goes by a contact's address before its domain", async ({ workspace }) => {
    await addNorthwindDomain(workspace);
    const { customerId } = await workspace.findDevice('RECEPTION-01');
    await workspace.admin.updateCustomer({
      id: customerId,
      contacts: [{ name: 'Dana', email: requesterEmail }],
    });
    expect(await deliverMail(workspace)).toMatchObject({ customerId });
  });

  test('from an unknown sender is visible only to admins', async ({ workspace }) => {
    const { id, customerId, customerName } = await deliverMail(workspace);
    expect(customerName).toBe('Unknown senders');
    await expect(workspace.technician.getTicket({ id })).rejects.toMatchObject({ status: 404 });
    await expect(workspace.technician.getCustomer({ id: customerId })).rejects.toMatchObject({ status: 404 });
    expect(await listNotificationTitles(workspace.technician)).toEqual([]);
  });

  test('is taken once when two processes receive it together', async ({ workspace }) => {
    const rawMessage = await composeRequesterMail();
    await Promise.all([1, 2].map(() => receiveMail(workspace.services, rawMessage)));
    expect((await workspace.admin.listTickets({})).items).toHaveLength(1);
  });

  test('is answered at its From address, never at Reply-To', async ({ workspace }) => {
    expect(await deliverMail(workspace, { replyTo: 'other@example.com' })).toMatchObject({ requesterEmail });
  });

  test('from a web form that sends as the support address is answered at Reply-To', async ({ workspace }) => {
    const from = workspace.mailSink.mailer.fromAddress;

    expect(await deliverMail(workspace, { from, replyTo: requesterEmail })).toMatchObject({ requesterEmail });
  });

  test('that forwards an invitation does not show its code', async ({ workspace }) => {
    const { services, admin, mailSink } = workspace;
    await sendCode(services, admin, 'invitation');
    const quotation = mailSink.messages[0]!.text.replace(/^/gm, '> ');

    const ticket = await deliverMail(workspace, { text: `Where do I enter this?\n\n${quotation}` });

    const thread = JSON.stringify(await listThread(workspace, ticket));
    expect(thread).toContain('invited you to Handrail');
    expect(thread).not.toContain(getLatestCode(mailSink));
  });
});

describe('mail that failed DMARC', () => {
  const headers = {
    'Authentication-Results': 'mx.handrail.example; spf=pass; dmarc=fail header.from=northwind.example',
  };

  test('waits under Unknown senders, with the reason', async ({ workspace }) => {
    await addNorthwindDomain(workspace);

    const ticket = await deliverMail(workspace, { headers });

    expect(ticket.customerName).toBe('Unknown senders');
    expect(await listThread(workspace, ticket)).toMatchObject([
      { kind: 'event', authorName: 'Handrail', body: expect.stringContaining('may be forged') },
      { kind: 'incoming' },
    ]);
  });

  test("does not join a thread by citing the requester's mail", async ({ workspace }) => {
    await deliverMail(workspace, { messageId: '<first@northwind.example>' });

    expect(await deliverMail(workspace, { headers, inReplyTo: '<first@northwind.example>' })).toMatchObject({
      number: 1002,
    });
  });

  test("joins a thread by citing a reply's signed Message-ID", async ({ workspace }) => {
    const { ticket, inReplyTo } = await createAnsweredTicket(workspace);

    expect(await deliverMail(workspace, { headers, inReplyTo })).toMatchObject({
      id: ticket.id,
      status: 'open',
    });
  });
});

describe('an answer', () => {
  test('joins its thread, reopens it and notifies only the assignee', async ({ workspace }) => {
    const { ticket, inReplyTo } = await createAnsweredTicket(workspace);
    expect(await deliverMail(workspace, { inReplyTo })).toMatchObject({ id: ticket.id, status: 'open' });
    expect(await listNotificationTitles(workspace.admin)).toEqual(['Ticket #1001 was answered']);
    expect(await listNotificationTitles(workspace.helpdesk)).toEqual([]);
  });

  test("to the sender's own first mail joins its thread", async ({ workspace }) => {
    const { id } = await deliverMail(workspace, { messageId: '<first@northwind.example>' });
    expect(await deliverMail(workspace, { references: '<first@northwind.example>' })).toMatchObject({
      id,
      status: 'new',
    });
    expect(await listThread(workspace, { id })).toHaveLength(2);
  });

  test("from the requester's colleague joins the thread", async ({ workspace }) => {
    const { ticket, inReplyTo } = await createAnsweredTicket(workspace);
    expect(await deliverMail(workspace, { inReplyTo, from: 'omar@northwind.example' })).toMatchObject({
      id: ticket.id,
      status: 'open',
      requesterEmail,
    });
  });

  test.for([
    { from: 'omar@northwind.example', number: 1001 },
    { from: 'stranger@example.com', number: 1002 },
  ])(
    'from $from, who was copied on the first mail, is in ticket $number',
    async ({ from, number }, { workspace }) => {
      await addNorthwindDomain(workspace);
      await deliverMail(workspace, { messageId: '<first@northwind.example>', cc: from });

      expect(await deliverMail(workspace, { from, inReplyTo: '<first@northwind.example>' })).toMatchObject({
        number,
      });
    },
  );

  test('that a mailbox rule redirected and marked as automatic reopens its thread', async ({ workspace }) => {
    const { ticket, inReplyTo } = await createAnsweredTicket(workspace);
    const headers = { 'Auto-Submitted': 'auto-generated', 'Resent-From': 'help@handrail.example' };

    expect(await deliverMail(workspace, { inReplyTo, headers })).toMatchObject({
      id: ticket.id,
      status: 'open',
    });
  });

  test('from a stranger who was forwarded the reply opens its own ticket', async ({ workspace }) => {
    const { inReplyTo } = await createAnsweredTicket(workspace);
    expect(await deliverMail(workspace, { inReplyTo, from: 'stranger@example.com' })).toMatchObject({
      number: 1002,
      customerName: 'Unknown senders',
    });
  });

  test("with the requester's address, the number and a guessed Message-ID opens its own ticket", async ({
    workspace,
  }) => {
    const { inReplyTo } = await createAnsweredTicket(workspace);
    const guessedId = inReplyTo.replace(/[\da-f]{32}/, '0'.repeat(32));
    expect(
      await deliverMail(workspace, { subject: 'Re: [#1001] Cannot print', inReplyTo: guessedId }),
    ).toMatchObject({ number: 1002 });
  });
});

describe('automatic mail', () => {
  test('an auto-reply shows in its thread without reopening it or notifying', async ({ workspace }) => {
    const { ticket, inReplyTo } = await createAnsweredTicket(workspace);
    expect(
      await deliverMail(workspace, { inReplyTo, headers: { 'Auto-Submitted': 'auto-generated' } }),
    ).toEqual(ticket);
    expect((await listThread(workspace, ticket))[0]).toMatchObject({ kind: 'autoReply' });
    expect(await listNotificationTitles(workspace.admin)).toEqual([]);
  });

  test('an auto-reply outside any thread opens no ticket', async ({ workspace }) => {
    expect(await deliverMail(workspace, { headers: { 'Auto-Submitted': 'auto-replied' } })).toBeUndefined();
  });

  test("a program's report opens a ticket without notifying", async ({ workspace }) => {
    expect(await deliverMail(workspace, { headers: { 'Auto-Submitted': 'auto-generated' } })).toMatchObject({
      number: 1001,
    });
    expect(await listNotificationTitles(workspace.admin)).toEqual([]);
  });

  test.for([
    {
      description: 'cites a mail that Handrail did not send',
      fields: { references: '<case.7@vendor.example>' },
    },
    { description: 'is sent from the support address', fields: { from: 'support@handrail.example' } },
  ])("a program's report that $description opens a ticket", async ({ fields }, { workspace }) => {
    const headers = { 'Auto-Submitted': 'auto-generated' };

    expect(await deliverMail(workspace, { ...fields, headers })).toMatchObject({ number: 1001 });
  });

  test("the workspace's own automatic mail is ignored when it reaches the mailbox", async ({ workspace }) => {
    await sendCode(workspace.services, workspace.admin, 'signIn');

    await receiveMail(workspace.services, workspace.mailSink.messages[0]!.raw);

    expect((await workspace.admin.listTickets({})).items).toEqual([]);
  });

  test("an auto-reply to the workspace's automatic mail opens no ticket", async ({ workspace }) => {
    await sendCode(workspace.services, workspace.admin, 'signIn');
    const inReplyTo = workspace.mailSink.messages[0]!.parsed.messageId;

    expect(await deliverMail(workspace, { inReplyTo, headers: { Precedence: 'bulk' } })).toBeUndefined();
  });

  test('a responder that marks nothing stops causing notifications after ten mails', async ({
    workspace,
  }) => {
    for (let index = 0; index < 12; index += 1) await deliverMail(workspace);
    expect((await workspace.admin.listTickets({})).items).toHaveLength(12);
    expect(await listNotificationTitles(workspace.admin)).toHaveLength(10);
  });

  test("the workspace's own reply is ignored when it reaches the mailbox", async ({ workspace }) => {
    const { ticket, reply } = await createAnsweredTicket(workspace);
    await receiveMail(workspace.services, reply.raw);
    expect((await workspace.admin.listTickets({})).items).toEqual([ticket]);
  });

  test('a bounce fails the reply that it returns, and not an earlier one', async ({ workspace }) => {
    const ticket = await createTestTicket(workspace);
    await replyAndWait(workspace, ticket);
    const { raw } = await replyAndWait(workspace, ticket);
    await receiveMail(workspace.services, composeDeliveryReport('failed', raw));
    expect(await listThread(workspace, ticket)).toMatchObject([
      { deliveryState: 'failed', deliveryError: 'It came back: 550 5.1.1 User unknown' },
      { deliveryState: 'sent' },
    ]);
  });

  test('a delay notice fails no reply and opens no ticket', async ({ workspace }) => {
    const ticket = await createTestTicket(workspace);
    const { raw } = await replyAndWait(workspace, ticket);
    await receiveMail(workspace.services, composeDeliveryReport('delayed', raw));
    expect(await listThread(workspace, ticket)).toMatchObject([{ deliveryState: 'sent' }]);
    expect((await workspace.admin.listTickets({})).items).toHaveLength(1);
  });
});
