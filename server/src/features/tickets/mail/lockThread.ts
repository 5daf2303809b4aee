import type { DatabaseTransaction } from '../../../core/database/database';
import { findSenderCustomerId } from '../../customers/senders';
import { lockTicketById, type TicketRow } from '../ticketRows';
import type { IncomingMail } from './parseMail';
import { findCitedReply } from './replyMailIds';

/** Finds the ticket of someone who follows up on their own mail before anyone has replied. */
function findOwnMail(
  transaction: DatabaseTransaction,
  email: string,
  references: string[],
): Promise<{ ticketId: string } | undefined> {
  return transaction
    .selectFrom('ticketMessages')
    .select('ticketId')
    .where('mailId', 'in', references)
    .where('email', '=', email)
    .orderBy('id', 'desc')
    .executeTakeFirst();
}

/**
 * The ticket that `mail` may join. Ticket numbers can be guessed and From can be forged, so the mail must cite a
 * Message-ID of the thread. Mail gets forwarded, so it must also come from the requester or the ticket's customer.
 */
export async function lockThread(
  transaction: DatabaseTransaction,
  secretKey: string,
  { references, message: { email } }: IncomingMail,
): Promise<TicketRow | undefined> {
  if (!email || references.length === 0) return undefined;
  const citedReply = await findCitedReply(transaction, secretKey, references.join(' '));
  const ownMail = await findOwnMail(transaction, email, references);
  const customerId = await findSenderCustomerId(transaction, email);

  for (const { ticketId } of [citedReply, ownMail].filter((message) => message !== undefined)) {
    const ticket = await lockTicketById(transaction, ticketId);
    if (ticket.requesterEmail === email || ticket.customerId === customerId) return ticket;
  }
  return undefined;
}
