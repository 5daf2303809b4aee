import type { TicketMessage } from '@handrail/contract';
import { sql, type Insertable } from 'kysely';
import type { Database, DatabaseTransaction, Tables } from '../../core/database/database';
import { lookUpName } from '../../core/database/lookups';
import type { RecordQuery } from '../../core/database/recordQuery';

export type NewMessageRow = Insertable<Tables['ticketMessages']>;

/** Not narrowed to an actor: the caller authorizes the ticket. */
export function selectMessages(
  database: Database,
  ticketId: string,
): RecordQuery<'ticketMessages', TicketMessage> {
  const accountName = lookUpName('accounts', 'ticketMessages.authorId');
  return database
    .selectFrom('ticketMessages')
    .selectAll()
    .select(sql<string>`coalesce(${accountName}, sender_name, email, 'Unknown sender')`.as('authorName'))
    .where('ticketId', '=', ticketId);
}

/** Returns the new message's id. */
export async function insertMessage(
  transaction: DatabaseTransaction,
  message: NewMessageRow,
): Promise<string> {
  const { id } = await transaction
    .insertInto('ticketMessages')
    .values(message)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
