import type { AlertCause, Severity } from '@handrail/contract';
import { capitalize } from 'es-toolkit';
import type { NotificationReason } from '../../core/database/tables/alerts';
import type { NotificationEvent } from '../notifications/createNotifications';
import { minSiteOutageSize } from './rules/offlineRule';

export interface OpenAlert {
  id: string;
  deviceId: string;
  deviceName: string;
  groupId: string;
  customerId: string;
  customerName: string;
  cause: AlertCause;
  severity: Severity;
  title: string;
  /** Null when no notification is due. */
  dueReason: NotificationReason | null;
}

function describeReason(reason: NotificationReason, severity: Severity): string {
  const descriptions = {
    raised: capitalize(severity),
    escalated: 'Now critical',
    reminder: 'Still not acknowledged',
    snoozeEnded: 'Snooze ended',
  };
  return descriptions[reason];
}

/** One notification for each of `alerts` that is due. */
export function buildAlertNotifications(alerts: OpenAlert[], createdAt: Date): NotificationEvent[] {
  return alerts.flatMap(({ id, deviceId, groupId, severity, dueReason, ...names }) => {
    if (!dueReason) return [];
    return {
      title: `${names.deviceName}: ${names.title}`,
      body: `${describeReason(dueReason, severity)} · ${names.customerName}`,
      severity,
      targetType: 'alert',
      targetId: id,
      scope: { groupId, deviceId },
      replacesKey: `alert:${id}`,
      createdAt,
    };
  });
}

/** A site outage is one notification. It names no device, because it stays visible with the customer. */
export function buildOfflineNotifications(visibleAlerts: OpenAlert[], createdAt: Date): NotificationEvent[] {
  const dueAlerts = visibleAlerts.filter(({ dueReason }) => dueReason);
  if (!dueAlerts[0] || visibleAlerts.length < minSiteOutageSize) {
    return buildAlertNotifications(dueAlerts, createdAt);
  }
  const { customerId, customerName } = dueAlerts[0];
  const isNew = dueAlerts.some(({ dueReason }) => dueReason === 'raised');
  return [
    {
      title: `${visibleAlerts.length} devices offline at ${customerName}`,
      body: isNew
        ? 'The site may have lost power or its connection'
        : 'Their alerts are still not acknowledged',
      severity: visibleAlerts.some(({ severity }) => severity === 'critical') ? 'critical' : 'warning',
      targetType: 'customer',
      targetId: customerId,
      scope: { customerId },
      replacesKey: `siteOutage:${customerId}`,
      createdAt,
    },
  ];
}
