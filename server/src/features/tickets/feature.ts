import type { ticketEndpoints } from '@handrail/contract';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectTickets } from './selectTickets';

export function createTicketsFeature({ database }: Services): Feature<typeof ticketEndpoints> {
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
      getTicket: ({ id }, { actor }) => selectRecord(selectTickets(database, actor), id),
    },
  };
}
