import { ApiError, ticketTransitions, type ParsedInput, type Ticket } from '@handrail/contract';
import { pickBy } from 'es-toolkit';
import { assertPermission, type Actor } from '../../core/access/Actor';
import { authorizeCustomer } from '../../core/access/authorize';
import type { DatabaseTransaction } from '../../core/database/database';
import { selectRecord } from '../../core/database/recordQuery';
import { assertVersion } from '../../core/errors';
import type { Services } from '../../core/services';
import { findContactName } from '../customers/senders';
import { assertAssignable, unassignHiddenTickets } from './assignees';
import { insertMessage } from './messageRows';
import { selectTickets } from './selectTickets';
import { notifyAssignee } from './ticketNotifications';
import { auditTicket, lockTicket, saveTicket, type TicketRow } from './ticketRows';

type TicketChanges = Omit<ParsedInput<'updateTicket'>, 'id' | 'version'>;

async function validateChanges(
  transaction: DatabaseTransaction,
  actor: Actor,
  ticket: TicketRow,
  { status, customerId, assigneeId }: TicketChanges,
): Promise<void> {
  if (status && !ticketTransitions[ticket.status].includes(status)) {
    throw new ApiError(409, 'invalidTransition', `A ticket can't go from ${ticket.status} to ${status}`);
  }
  if (customerId) {
    assertPermission(actor, 'customer.update');
    authorizeCustomer(actor, customerId);
    if (ticket.deviceId) {
      throw new ApiError(409, 'ticketHasDevice', "A ticket about a device can't move to another customer");
    }
  }
  if (assigneeId) await assertAssignable(transaction, customerId ?? ticket.customerId, assigneeId);
}

/** Follows the person's name. It names no customer, because the ticket's later readers may not see that one. */
function describeChanges(changes: TicketChanges, ticket: Ticket): string {
  const descriptions: Record<keyof TicketChanges, string> = {
    status: `set the status to ${ticket.status}`,
    priority: `set the priority to ${ticket.priority}`,
    assigneeId: ticket.assigneeName ? `assigned this to ${ticket.assigneeName}` : 'removed the assignee',
    requesterEmail: ticket.requesterEmail
      ? `set the requester to ${ticket.requesterEmail}`
      : 'removed the requester',
    customerId: 'changed the customer',
  };
  return Object.values(pickBy(descriptions, (_description, field) => field in changes)).join(' and ');
}

export function updateTicket(
  { database, clock }: Services,
  actor: Actor,
  { id, version, ...fields }: ParsedInput<'updateTicket'>,
): Promise<Ticket> {
  return database.transaction().execute(async (transaction) => {
    const readTicket = (): Promise<Ticket> => selectRecord(selectTickets(transaction, actor), id);
    const previous = await lockTicket(transaction, actor, id);
    assertVersion(previous, version);
    const changes = pickBy(fields, (value, field) => value !== undefined && value !== previous[field]);
    if (Object.keys(changes).length === 0) return readTicket();
    await validateChanges(transaction, actor, previous, changes);

    const now = clock.getTime();
    const requesterName =
      changes.requesterEmail === undefined
        ? previous.requesterName
        : await findContactName(
            transaction,
            changes.customerId ?? previous.customerId,
            changes.requesterEmail,
          );
    const saved = await saveTicket(transaction, id, { ...changes, requesterName, updatedAt: now });
    if (changes.customerId) await unassignHiddenTickets(transaction, changes.customerId);
    if (changes.assigneeId) await notifyAssignee(transaction, saved, actor.id, 'was assigned to you');

    const ticket = await readTicket();
    const body = describeChanges(changes, ticket);
    await insertMessage(transaction, {
      ticketId: id,
      kind: 'event',
      authorId: actor.id,
      body,
      createdAt: now,
    });
    await auditTicket(transaction, id, { actorId: actor.id, action: 'ticket.update', details: changes });
    return ticket;
  });
}
