import type { DeliveryChannel, QuietHours, Severity, TargetType } from '@handrail/contract';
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
  notificationSettings: {
    accountId: string;
    minSeverity: Severity;
    channels: DeliveryChannel[];
    quietHours: QuietHours | null;
    /** An input of the ntfy topic, incremented to replace it. */
    topicRevision: number;
    testedAt: Timestamp | null;
  };
  notificationReceipts: { sessionId: string; notificationId: string; createdAt: Timestamp };
  notificationDeliveries: {
    notificationId: string;
    channel: DeliveryChannel;
    accountId: string;
    isCritical: boolean;
    dueAt: Timestamp;
    attemptCount: Generated<number>;
  };
}
