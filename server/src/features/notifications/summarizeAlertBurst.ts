import { alertListTarget, severities } from '@handrail/contract';
import { partition } from 'es-toolkit';
import type { NotificationEvent } from './NotificationEvent';

const maxAlertEvents = 20;

/**
 * Limits the alert events that one account gets at one time. The most severe are kept, and the last event counts
 * the rest. Without it, a fault on 300 devices would write 150,000 rows for 500 accounts at every reminder.
 */
export function summarizeAlertBurst(events: NotificationEvent[]): NotificationEvent[] {
  const [alertEvents, otherEvents] = partition(events, ({ targetType }) => targetType === 'alert');
  alertEvents.sort((left, right) => severities.indexOf(right.severity) - severities.indexOf(left.severity));
  const omittedEvents = alertEvents.splice(maxAlertEvents - 1);
  if (!omittedEvents[0] || omittedEvents.length === 1) return events;

  const { severity, scope, createdAt } = omittedEvents[0];
  const summary = {
    ...alertListTarget,
    title: `${omittedEvents.length} more alerts`,
    body: 'Too many to list here. Open Alerts to see them all.',
    severity,
    scope,
    createdAt,
    replacesKey: 'moreAlerts',
  };
  return [...otherEvents, ...alertEvents, summary];
}
