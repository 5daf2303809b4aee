import { ticketTransitions, type Ticket, type TicketStatus } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import { isCustomerVisible, isDeviceVisible } from '../../core/access/predicates';
import { lookUpName } from '../../core/database/lookups';

export function selectTickets(database: Database, actor: Actor): RecordQuery<'tickets', Ticket> {
  const maskHiddenDevice = (value: RawBuilder<unknown>): RawBuilder<string | null> =>
    sql`case when ${isDeviceVisible(actor, 'tickets')} then ${value} end`;
  return database
    .selectFrom('tickets')
    .select(['id', 'number', 'customerId', 'subject', 'status', 'priority', 'assigneeId'])
    .select(['requesterName', 'requesterEmail', 'createdAt', 'updatedAt', 'version'])
    .select([
      lookUpName('customers', 'tickets.customerId').as('customerName'),
      lookUpName<string | null>('accounts', 'tickets.assigneeId').as('assigneeName'),
      maskHiddenDevice(sql.ref('tickets.deviceId')).as('deviceId'),
      maskHiddenDevice(lookUpName('devices', 'tickets.deviceId')).as('deviceName'),
      maskHiddenDevice(sql.ref('tickets.alertId')).as('alertId'),
      sql<TicketStatus[]>`${JSON.stringify(ticketTransitions)}::jsonb -> tickets.status`.as(
        'allowedStatuses',
      ),
    ])
    .where(isCustomerVisible(actor, 'tickets.customerId'));
}
