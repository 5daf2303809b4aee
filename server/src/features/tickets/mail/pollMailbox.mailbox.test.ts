import { subHours } from 'date-fns/subHours';
import { subYears } from 'date-fns/subYears';
import { expect } from 'vitest';
import {
  getMailEnvironment,
  getUnreachableFleetEnvironment,
  runAdmin,
} from '../../../../test/support/commandLine';
import { startDovecot, type Dovecot } from '../../../../test/support/services/dovecot';
import { createWorkspaceTest } from '../../../../test/support/fixtures';
import { composeRequesterMail, listThread } from '../../../../test/support/features/tickets';
import type { Workspace } from '../../../../test/support/workspace';
import { maxMailBytes } from './limits';
import { sendReply } from './sendReply';

const test = createWorkspaceTest({ fleetSize: 11, hasBackgroundWork: false }).extend<{ dovecot: Dovecot }>({
  async dovecot({ workspace }, use) {
    const dovecot = await startDovecot();
    workspace.services.settings.imapUrl = dovecot.url;
    await use(dovecot);
    await dovecot.stop();
  },
});

async function appendMails(dovecot: Dovecot, ...subjects: string[]) {
  for (const subject of subjects) await dovecot.appendMessage(await composeRequesterMail({ subject }));
}

/** Oldest first. */
async function listSubjects({ admin }: Workspace) {
  return (await admin.listTickets({})).items.map(({ subject }) => subject).reverse();
}

async function pollSubjects(workspace: Workspace) {
  await workspace.runPeriodicTask('pollMailbox');
  return listSubjects(workspace);
}

async function runDoctor(workspace: Workspace, imapUrl: string) {
  const environment = { ...getMailEnvironment(workspace), ...(await getUnreachableFleetEnvironment()) };
  return (await runAdmin({ ...environment, IMAP_URL: imapUrl }, ['doctor'])).stdout;
}

test('each poll takes only the new mail', async ({ workspace, dovecot }) => {
  expect(await pollSubjects(workspace)).toEqual([]);
  await appendMails(dovecot, 'First', 'Second');
  expect(await pollSubjects(workspace)).toEqual(['First', 'Second']);
  await appendMails(dovecot, 'Third');
  await workspace.runPeriodicTask('pollMailbox');
  expect(await pollSubjects(workspace)).toEqual(['First', 'Second', 'Third']);
});

test('a mail that was taken stays in the mailbox, unread', async ({ workspace, dovecot }) => {
  await appendMails(dovecot, 'First');
  expect(await pollSubjects(workspace)).toEqual(['First']);
  expect(await dovecot.readStatus()).toMatchObject({ messages: 1, unseen: 1 });
});

test("the requester's answer to a reply reopens the ticket", async ({ workspace, dovecot }) => {
  await appendMails(dovecot, 'First');
  await workspace.runPeriodicTask('pollMailbox');
  const { id } = (await workspace.admin.listTickets({})).items[0]!;
  const { message } = await workspace.admin.createTicketMessage({
    ticketId: id,
    kind: 'reply',
    body: 'Try now',
  });
  await sendReply(workspace.services, { messageId: message.id });
  const { parsed } = workspace.mailSink.messages[0]!;
  await workspace.admin.updateTicket({ id, status: 'resolved' });

  await dovecot.appendMessage(await composeRequesterMail({ inReplyTo: parsed.messageId }));
  await workspace.runPeriodicTask('pollMailbox');
  expect((await workspace.admin.listTickets({})).items).toMatchObject([{ id, status: 'open' }]);
});

test('the first connection takes only the mail of the last day', async ({ workspace, dovecot }) => {
  const now = new Date();
  const arrivals = { Ancient: subYears(now, 3), Yesterday: subHours(now, 25), Today: subHours(now, 2) };
  for (const [subject, receivedAt] of Object.entries(arrivals)) {
    await dovecot.appendMessage(await composeRequesterMail({ subject }), receivedAt);
  }
  expect(await pollSubjects(workspace)).toEqual(['Today']);
});

test('a change of UIDVALIDITY repeats no mail and skips none, also without a Message-ID', async ({
  workspace,
  dovecot,
}) => {
  const withId = await composeRequesterMail({ subject: 'With id' });
  const withoutId = Buffer.from('From: ups@northwind.example\r\nSubject: Without id\r\n\r\nOn battery\r\n');
  for (const message of [withId, withoutId]) await dovecot.appendMessage(message);
  await workspace.runPeriodicTask('pollMailbox');

  await dovecot.recreateMailbox();
  await appendMails(dovecot, 'New');
  for (const message of [withoutId, withId]) await dovecot.appendMessage(message);
  expect(await pollSubjects(workspace)).toEqual(['With id', 'Without id', 'New']);
});

test('a crash before the cursor is saved repeats no mail', async ({ workspace, dovecot }) => {
  await appendMails(dovecot, 'First');
  await workspace.runPeriodicTask('pollMailbox');
  await workspace.database.updateTable('mailboxCursors').set({ lastUid: '0' }).execute();
  expect(await pollSubjects(workspace)).toEqual(['First']);
});

test('a connection that drops in the middle of a poll loses nothing', async ({ workspace, dovecot }) => {
  await appendMails(dovecot, 'First', 'Second', 'Third');
  dovecot.dropConnectionsAt('Subject: Second');
  await expect(workspace.runPeriodicTask('pollMailbox')).rejects.toThrow();
  expect(await listSubjects(workspace)).toEqual(['First']);

  dovecot.dropConnectionsAt(null);
  expect(await pollSubjects(workspace)).toEqual(['First', 'Second', 'Third']);
});

test('a message that can never be fetched is reported, and later mail gets in', async ({
  workspace,
  dovecot,
}) => {
  await appendMails(dovecot, 'Corrupt', 'Later');
  dovecot.dropConnectionsAt('Subject: Corrupt');
  for (let attempt = 1; attempt <= 5; attempt += 1) await expect(pollSubjects(workspace)).rejects.toThrow();

  expect(await pollSubjects(workspace)).toEqual(['Unreadable e-mail', 'Later']);
});

test('an oversized message is taken in part, and later mail gets in', async ({ workspace, dovecot }) => {
  const attachments = [{ filename: 'video.mp4', content: Buffer.alloc(maxMailBytes) }];
  await dovecot.appendMessage(await composeRequesterMail({ subject: 'Large', attachments }));
  await appendMails(dovecot, 'Later');
  expect(await pollSubjects(workspace)).toEqual(['Large', 'Later']);
  const ticket = (await workspace.admin.listTickets({})).items[1]!;
  expect(await listThread(workspace, ticket)).toMatchObject([
    { attachmentNames: ['video.mp4'], isTruncated: true },
  ]);
});

test('doctor opens the mailbox', async ({ workspace, dovecot }) => {
  await appendMails(dovecot, 'First');
  expect(await runDoctor(workspace, dovecot.url)).toMatch(/ok +IMAP\W+Support holds 1 message/);
});

test('doctor reports a wrong password without printing it', async ({ workspace, dovecot }) => {
  const output = await runDoctor(
    workspace,
    Object.assign(new URL(dovecot.url), { password: 'hunter2' }).href,
  );
  expect(output).toMatch(/FAIL +IMAP\W+Authentication failed/);
  expect(output).not.toContain('hunter2');
});
