import { subHours } from 'date-fns/subHours';
import { recordAudit } from '../../../core/audit';
import type { DatabaseTransaction } from '../../../core/database/database';
import { matchesFilter } from '../../../core/database/matchesFilter';
import { isAutomaticMailId } from '../../../core/mail';
import type { Services } from '../../../core/services';
import { ensureReservedCustomer, findContactName, findSenderCustomerId } from '../../customers/senders';
import { insertMessage } from '../messageRows';
import { notifyOfAnswer, notifyOfMailedTicket } from '../ticketNotifications';
import { insertTicket, saveTicket, type TicketRow } from '../ticketRows';
import { lockThread } from './lockThread';
import { parseMail, type IncomingMail } from './parseMail';
import { findCitedReply } from './replyMailIds';
import { markReplyFailed } from './replyQueue';

/** Notifications can go out by mail, so a responder that does not mark its mail as automatic could loop. */
const maxNotifyingMailsPerHour = 10;

async function shouldNotify(
  transaction: DatabaseTransaction,
  mail: IncomingMail,
  now: Date,
): Promise<boolean> {
  if (mail.origin.type !== 'person') return false;
  const recentMails = await transaction
    .selectFrom('ticketMessages')
    .select('id')
    .where(matchesFilter({ kind: 'incoming', email: mail.message.email }))
    .where('createdAt', '>', subHours(now, 1).toISOString())
    .limit(maxNotifyingMailsPerHour + 1)
    .execute();
  return recentMails.length <= maxNotifyingMailsPerHour;
}

async function openTicket(transaction: DatabaseTransaction, mail: IncomingMail, now: Date): Promise<string> {
  const { email, senderName } = mail.message;
  const senderCustomerId =
    email && !mail.mayBeForged ? await findSenderCustomerId(transaction, email) : undefined;
  const customerId = senderCustomerId ?? (await ensureReservedCustomer(transaction));
  const ticket = await insertTicket(transaction, {
    customerId,
    subject: mail.subject,
    requesterEmail: email,
    requesterName: (await findContactName(transaction, customerId, email)) ?? senderName,
    createdAt: now,
  });
  const position = { ticketId: ticket.id, createdAt: now };
  await insertMessage(transaction, { ...mail.message, ...position, kind: 'incoming' });
  if (mail.mayBeForged) {
    const body = "warns that this sender may be forged: the mail failed its domain's DMARC check";
    await insertMessage(transaction, { ...position, kind: 'event', senderName: 'Handrail', body });
  }
  if (await shouldNotify(transaction, mail, now)) await notifyOfMailedTicket(transaction, ticket);
  return ticket.id;
}

/** An auto-reply is worth reading ("away until Monday"), but reopens nothing and notifies nobody. */
async function joinThread(
  transaction: DatabaseTransaction,
  { id, status }: TicketRow,
  mail: IncomingMail,
  now: Date,
): Promise<string> {
  const kind = mail.origin.type === 'autoReply' ? 'autoReply' : 'incoming';
  await insertMessage(transaction, { ...mail.message, ticketId: id, kind, createdAt: now });
  if (kind === 'autoReply') return id;
  const ticket = await saveTicket(transaction, id, {
    status: status === 'new' ? 'new' : 'open',
    updatedAt: now,
  });
  if (await shouldNotify(transaction, mail, now)) await notifyOfAnswer(transaction, ticket);
  return id;
}

/** The address does not decide, because web forms and devices also send from the support address. */
async function isOwnMail(
  transaction: DatabaseTransaction,
  secretKey: string,
  { message }: IncomingMail,
): Promise<boolean> {
  const mailId = message.mailId ?? '';
  return isAutomaticMailId(mailId) || (await findCitedReply(transaction, secretKey, mailId)) !== undefined;
}

/** A reply to the support address would reach nobody. A web form that sends from it names its user in Reply-To. */
function resolveSender({ mailer }: Services, mail: IncomingMail): IncomingMail {
  if (mail.message.email !== mailer?.fromAddress) return mail;
  const email = mail.replyToEmail === mailer.fromAddress ? null : mail.replyToEmail;
  return { ...mail, message: { ...mail.message, email } };
}

/** Returns the id of the ticket that the mail changed, or null when it is ignored. */
async function routeMail(
  services: Services,
  transaction: DatabaseTransaction,
  mail: IncomingMail,
): Promise<string | null> {
  const { origin } = mail;
  const { secretKey } = services.settings;
  const now = services.clock.getTime();
  if (origin.type === 'bounce') {
    const reply = await findCitedReply(transaction, secretKey, origin.report);
    if (reply) await markReplyFailed(transaction, reply, origin.reason, now);
    return reply?.ticketId ?? null;
  }
  if (origin.type === 'receipt' || (await isOwnMail(transaction, secretKey, mail))) return null;

  const ticket = await lockThread(transaction, secretKey, mail);
  if (ticket) return joinThread(transaction, ticket, mail, now);
  return origin.type === 'autoReply' ? null : openTicket(transaction, mail, now);
}

/** The fingerprint commits together with the mail's effects, so a repeated call does nothing. */
export async function storeMail(services: Services, mail: IncomingMail): Promise<void> {
  await services.database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('receivedMails')
      .values({ fingerprint: mail.fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .returning('fingerprint')
      .executeTakeFirst();
    if (!insertedRow) return;

    const ticketId = await routeMail(services, transaction, mail);
    await recordAudit(transaction, {
      actorId: null,
      action: ticketId ? 'mail.receive' : 'mail.ignore',
      targetType: 'ticket',
      targetId: ticketId,
      details: { sender: mail.message.email, origin: mail.origin.type },
    });
  });
}

/** Takes one RFC 5322 message. It rejects only when the database fails, and may then be called again. */
export async function receiveMail(services: Services, rawMessage: Buffer): Promise<void> {
  await storeMail(services, resolveSender(services, await parseMail(rawMessage)));
}
