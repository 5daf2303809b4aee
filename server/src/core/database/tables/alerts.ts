import type { AlertCause, AlertState, Severity } from '@handrail/contract';
import type { Generated } from 'kysely';
import type { Id, SynchronizedColumns, Timestamp } from './columns';

export interface AlertTables {
  alerts: SynchronizedColumns & {
    deviceId: string;
    groupId: string;
    cause: AlertCause;
    subject: Generated<string>;
    severity: Severity;
    title: string;
    state: Generated<AlertState>;
    createdAt: Timestamp;
    resolvedAt: Timestamp | null;
    snoozedUntil: Timestamp | null;
  };
  alertComments: { id: Id; alertId: string; authorId: string | null; body: string; createdAt: Timestamp };
}
