import { buildSearchText } from '@handrail/contract';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { authorizeCustomer } from '../../core/access/authorize';
import { recordAudit, type AuditEntry } from '../../core/audit';
import type { DatabaseTransaction, Tables } from '../../core/database/database';
import { selectRecord } from '../../core/database/recordQuery';

export type TicketRow = Selectable<Tables['tickets']>;
export type NewTicketRow = Omit<Insertable<Tables['tickets']>, 'number' | 'searchText' | 'updatedAt'>;

export async function insertTicket(
  transaction: DatabaseTransaction,
  ticket: NewTicketRow,
): Promise<TicketRow> {
  const { number } = await transaction
    .selectNoFrom(sql<number>`nextval('ticket_numbers')::integer`.as('number'))
    .executeTakeFirstOrThrow();
  const searchText = buildSearchText('ticket', { subject: ticket.subject, number });
  return transaction
    .insertInto('tickets')
    .values({ ...ticket, number, searchText, updatedAt: ticket.createdAt })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockTicketById(transaction: DatabaseTransaction, id: string): Promise<TicketRow> {
  return selectRecord(transaction.selectFrom('tickets').selectAll().forNoKeyUpdate(), id);
}

/** Throws 404 when the ticket is missing or hidden from the actor. */
export async function lockTicket(
  transaction: DatabaseTransaction,
  actor: Actor,
  id: string,
): Promise<TicketRow> {
  const ticket = await lockTicketById(transaction, id);
  authorizeCustomer(actor, ticket.customerId);
  return ticket;
}

export function saveTicket(
  transaction: DatabaseTransaction,
  id: string,
  changes: Updateable<Tables['tickets']> & { updatedAt: Date },
): Promise<TicketRow> {
  return transaction
    .updateTable('tickets')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** `details` never holds a subject or a message's text, because people write passwords there. */
export function auditTicket(
  transaction: DatabaseTransaction,
  ticketId: string,
  entry: Pick<AuditEntry, 'actorId' | 'action' | 'details'>,
): Promise<void> {
  return recordAudit(transaction, { ...entry, targetType: 'ticket', targetId: ticketId });
}
