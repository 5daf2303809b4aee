import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../../core/database/database';
import { findSenderCustomerId } from '../../customers/senders';
import type { TicketRow } from '../ticketRows';
import type { IncomingMail } from './parseMail';
import { findCitedReply } from './replyMailIds';

/**
 * The ticket that `mail` may join. Ticket numbers can be guessed and From can be forged, so the mail must cite a
 * Message-ID of the thread. Mail gets forwarded, so it must also come from the requester or the ticket's customer.
 */
export async function lockThread(
  transaction: DatabaseTransaction,
  secretKey: string,
  { references, mayBeForged, message: { email } }: IncomingMail,
): Promise<TicketRow | undefined> {
  if (!email || references.length === 0) return undefined;
  const citedReply = await findCitedReply(transaction, secretKey, references.join(' '));
  const customerId = await findSenderCustomerId(transaction, email);
  // Unlike a reply's Message-ID, that of a mail that came in is not signed.
  const incomingMailIds = mayBeForged ? [] : references;

  return transaction
    .selectFrom('tickets')
    .innerJoin('ticketMessages as cited', 'cited.ticketId', 'tickets.id')
    .selectAll('tickets')
    .where(sql<boolean>`(cited.id = ${citedReply?.id ?? null} or cited.mail_id = any(${incomingMailIds}))`)
    .where(sql<boolean>`(requester_email = ${email} or customer_id = ${customerId ?? null})`)
    .orderBy('cited.id', 'desc')
    .limit(1)
    .forNoKeyUpdate('tickets')
    .executeTakeFirst();
}
