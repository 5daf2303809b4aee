import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import type { DatabaseTransaction } from '../../server/src/core/database/database';
import { ensureReservedCustomer, findSenderCustomerId } from '../../server/src/features/customers/senders';
import { insertMessage, type NewMessageRow } from '../../server/src/features/tickets/messageRows';
import { insertTicket, saveTicket, type TicketRow } from '../../server/src/features/tickets/ticketRows';
import { pastTickets, type PastMessage, type PastTicket } from './pastTickets';
import type { SeedContext } from './SeedContext';

const minutesBetweenMessages = 23;

function buildEnvelope(ticket: TicketRow, { kind, deliveryError }: PastMessage): Partial<NewMessageRow> {
  const { requesterName, requesterEmail: email, assigneeId: authorId } = ticket;
  if (kind === 'incoming') return { email, senderName: requesterName };
  if (kind === 'reply') return { email, authorId, deliveryState: deliveryError ? 'failed' : 'sent' };
  return { authorId };
}

async function seedTicket(
  transaction: DatabaseTransaction,
  { services, accounts, devices }: SeedContext,
  { ageHours, requester, assignee, deviceName, messages, ...fields }: PastTicket,
): Promise<void> {
  const customerId =
    (await findSenderCustomerId(transaction, requester.email)) ?? (await ensureReservedCustomer(transaction));
  const device = devices.find(({ name }) => name === deviceName);
  const ticket = await insertTicket(transaction, {
    ...fields,
    customerId,
    deviceId: device?.id,
    groupId: device?.groupId,
    assigneeId: assignee && accounts[assignee].id,
    requesterName: requester.name,
    requesterEmail: requester.email,
    createdAt: subHours(services.clock.getTime(), ageHours),
  });
  for (const [index, message] of messages.entries()) {
    const createdAt = addMinutes(ticket.createdAt, index * minutesBetweenMessages);
    await insertMessage(transaction, {
      ...buildEnvelope(ticket, message),
      ...message,
      ticketId: ticket.id,
      createdAt,
    });
    await saveTicket(transaction, ticket.id, { updatedAt: createdAt });
  }
}

/** Runs after `seedContacts`, because a requester's address decides the ticket's customer. */
export function seedTickets(context: SeedContext): Promise<void> {
  return context.services.database.transaction().execute(async (transaction) => {
    for (const ticket of pastTickets) await seedTicket(transaction, context, ticket);
  });
}
