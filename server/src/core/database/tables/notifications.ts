import type { Severity, TargetType } from '@handrail/contract';
import type { Generated } from 'kysely';
import type { SynchronizedColumns, Timestamp } from './columns';

export interface NotificationTables {
  notifications: SynchronizedColumns & {
    accountId: string;
    title: string;
    body: string;
    severity: Severity;
    targetType: TargetType;
    targetId: string;
    read: Generated<boolean>;
    createdAt: Timestamp;
    deviceId: string | null;
    groupId: string | null;
    ticketId: string | null;
    customerId: string | null;
    replacesKey: string | null;
  };
}
