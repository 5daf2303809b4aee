import type { TicketPriority, TicketStatus } from '@handrail/contract';
import type { Generated } from 'kysely';
import type { SynchronizedColumns, Timestamp } from './columns';

export interface TicketTables {
  tickets: SynchronizedColumns & {
    number: number;
    customerId: string;
    deviceId: string | null;
    groupId: string | null;
    alertId: string | null;
    subject: string;
    status: Generated<TicketStatus>;
    priority: Generated<TicketPriority>;
    assigneeId: string | null;
    requesterName: string | null;
    requesterEmail: string | null;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
}
