import type { DeliveryState, TicketMessageKind, TicketPriority, TicketStatus } from '@handrail/contract';
import type { Generated } from 'kysely';
import type { Id, SynchronizedColumns, Timestamp } from './columns';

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
  ticketMessages: {
    id: Id;
    ticketId: string;
    kind: TicketMessageKind;
    authorId: string | null;
    senderName: string | null;
    email: string | null;
    body: string;
    quotedText: string | null;
    jobOutput: string | null;
    attachmentNames: Generated<string[]>;
    isTruncated: Generated<boolean>;
    mailId: string | null;
    deliveryState: DeliveryState | null;
    deliveryError: string | null;
    queuedAt: Timestamp | null;
    attemptedAt: Timestamp | null;
    createdAt: Timestamp;
  };
  mailDomains: { domain: string; customerId: string };
  receivedMails: { fingerprint: string };
  mailboxCursors: {
    mailbox: string;
    cutoffAt: Timestamp;
    uidValidity: string;
    lastUid: Generated<string>;
    failureCount: Generated<number>;
  };
}
