import { maxSeparateNotifications, notificationListTarget } from '@handrail/contract';
import type { NotificationRow } from '../selectNotifications';
import type { Message } from './Channel';

const maxDigestLines = 10;

/** One message for each notification, or one digest of a burst. `notifications` starts with the most severe. */
export function buildMessages(notifications: NotificationRow[]): (Message & { notificationIds: string[] })[] {
  if (!notifications[0] || notifications.length <= maxSeparateNotifications) {
    return notifications.map((notification) => ({ ...notification, notificationIds: [notification.id] }));
  }
  const lines = notifications.slice(0, maxDigestLines).map(({ title, body }) => `${title} (${body})`);
  if (notifications.length > maxDigestLines) lines.push(`and ${notifications.length - maxDigestLines} more`);
  return [
    {
      ...notificationListTarget,
      title: `${notifications.length} new notifications`,
      body: lines.join('\n'),
      severity: notifications[0].severity,
      notificationIds: notifications.map(({ id }) => id),
    },
  ];
}
