import { listViewerIds } from '../../core/access/listViewerIds';
import type { DatabaseTransaction } from '../../core/database/database';
import { createNotifications, type NotificationEvent } from '../notifications/createNotifications';
import type { TicketRow } from './ticketRows';

/** Holds no text of a message, because notifications also leave the workspace by mail and ntfy. */
function buildEvent(ticket: TicketRow, title: string): NotificationEvent {
  return {
    title,
    body: ticket.subject,
    severity: ticket.priority === 'high' || ticket.priority === 'urgent' ? 'warning' : 'info',
    targetType: 'ticket',
    targetId: ticket.id,
    createdAt: new Date(ticket.updatedAt),
    scope: { customerId: ticket.customerId },
  };
}

export function notifyOfMailedTicket(transaction: DatabaseTransaction, ticket: TicketRow): Promise<void> {
  return createNotifications(transaction, buildEvent(ticket, `New ticket #${ticket.number}`));
}

/** Tells the assignee what a colleague did. */
export async function notifyAssignee(
  transaction: DatabaseTransaction,
  ticket: TicketRow,
  actorId: string,
  change: 'was assigned to you' | 'has a new reply' | 'has a new note',
): Promise<void> {
  if (!ticket.assigneeId || ticket.assigneeId === actorId) return;
  await createNotifications(transaction, {
    ...buildEvent(ticket, `Ticket #${ticket.number} ${change}`),
    accountIds: [ticket.assigneeId],
  });
}

/** Goes to the assignee. Without one who may see the ticket, it goes to everyone who may. */
export async function notifyOfAnswer(transaction: DatabaseTransaction, ticket: TicketRow): Promise<void> {
  const viewerIds = await listViewerIds(transaction, { customerId: ticket.customerId });
  const assigneeId = viewerIds.find((id) => id === ticket.assigneeId);
  await createNotifications(transaction, {
    ...buildEvent(ticket, `Ticket #${ticket.number} was answered`),
    accountIds: assigneeId ? [assigneeId] : viewerIds,
    replacesKey: `ticket:${ticket.id}:answer`,
  });
}

export function notifyOfFailedReply(
  transaction: DatabaseTransaction,
  ticket: TicketRow,
  authorId: string | null,
  now: Date,
): Promise<void> {
  return createNotifications(transaction, {
    ...buildEvent(ticket, `A reply to ticket #${ticket.number} was not delivered`),
    severity: 'warning',
    createdAt: now,
    accountIds: [authorId, ticket.assigneeId].filter((id) => id !== null),
  });
}
