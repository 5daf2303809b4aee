import type {
  AlertCause,
  AlertState,
  ServiceState,
  Severity,
  ThresholdLevel,
  Thresholds,
} from '@handrail/contract';
import type { Generated } from 'kysely';
import type { Id, Json, SynchronizedColumns, Timestamp } from './columns';

export type NotificationReason = 'raised' | 'escalated' | 'reminder' | 'snoozeEnded';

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
  alertConditions: {
    deviceId: string;
    cause: AlertCause;
    subject: string;
    presentSince: Timestamp;
    criticalSince: Timestamp | null;
    level: ThresholdLevel | null;
  };
  alertSchedule: { alertId: string; reason: NotificationReason; dueAt: Timestamp };
  reportedFleetOutage: { isReported: true };
  alertThresholds: { customerId: string | null; thresholds: Json<Thresholds> };
  deviceWatches: { deviceId: string; isWatched: boolean };
  serviceWatches: {
    deviceId: string;
    name: string;
    displayName: string;
    state: Generated<ServiceState>;
    checkedAt: Timestamp;
  };
  maintenanceWindows: { deviceId: string | null; customerId: string | null; endsAt: Timestamp };
  readings: {
    deviceId: string;
    sampledAt: Timestamp;
    cpuPct: number | null;
    ramPct: number | null;
    diskFreePct: number | null;
  };
}
