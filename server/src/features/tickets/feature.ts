import type { Ticket, ticketEndpoints } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { authorizeCustomer } from '../../core/access/authorize';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { addJobToTicket, addMessage } from './addMessages';
import { selectAssignees } from './assignees';
import { createAlertTicket, createTicket } from './createTicket';
import { pollMailbox } from './mail/pollMailbox';
import { requeueStalledReplies, resendReply, sendReplyTaskName } from './mail/replyQueue';
import { sendReply } from './mail/sendReply';
import { selectMessages } from './messageRows';
import { selectTickets } from './selectTickets';
import { updateTicket } from './updateTicket';

export function createTicketsFeature(services: Services): Feature<typeof ticketEndpoints> {
  const { database } = services;
  const readTicket = (actor: Actor, id: string): Promise<Ticket> =>
    selectRecord(selectTickets(database, actor), id);

  return {
    handlers: {
      listTickets: ({ customerId, assigneeId, status, priority, ...page }, { actor }) =>
        selectPage(
          selectTickets(database, actor).where(
            matchesFilter({
              customerId,
              status,
              priority,
              assigneeId: assigneeId === 'none' ? null : assigneeId,
            }),
          ),
          page,
          { time: 'tickets.updatedAt', id: 'tickets.id' },
        ),
      getTicket: ({ id }, { actor }) => readTicket(actor, id),
      createTicket: async (input, request) =>
        readTicket(request.actor, await createTicket(services, request, input)),
      createAlertTicket: async ({ alertId }, request) =>
        readTicket(request.actor, await createAlertTicket(services, request, alertId)),
      updateTicket: (input, { actor }) => updateTicket(services, actor, input),
      async listAssignees({ customerId }, { actor }) {
        authorizeCustomer(actor, customerId);
        return { items: await selectAssignees(database, customerId).orderBy('name').execute() };
      },
      async listTicketMessages({ ticketId, ...page }, { actor }) {
        await readTicket(actor, ticketId);
        return selectPage(selectMessages(database, ticketId), page, {
          time: 'ticketMessages.createdAt',
          id: 'ticketMessages.id',
        });
      },
      createTicketMessage: (input, request) => addMessage(services, request, input),
      addJobToTicket: (input, request) => addJobToTicket(services, request, input),
      resendTicketReply: (input, { actor }) => resendReply(services, actor, input),
    },
    queuedTasks: { [sendReplyTaskName]: (payload) => sendReply(services, payload) },
    periodicTasks: [
      {
        name: 'pollMailbox',
        intervalMs: 30_000,
        runsAtStart: true,
        run: (signal) => pollMailbox(services, signal),
      },
      { name: 'requeueStalledReplies', intervalMs: 60_000, run: () => requeueStalledReplies(services) },
    ],
  };
}
