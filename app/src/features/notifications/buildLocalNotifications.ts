import {
  maxSeparateNotifications,
  notificationListTarget,
  type NewNotifications,
  type Notification,
} from '@handrail/contract';
import type { LocalNotification } from '../../ports/notifications';
import { formatCount } from '../../ui/format';

type Content = Pick<Notification, 'title' | 'body' | 'targetType' | 'targetId'>;

/** The id names the target, so that a reminder replaces the earlier notification about the same record. */
function buildLocalNotification({ title, body, targetType, targetId }: Content): LocalNotification {
  return { id: `${targetType}:${targetId}`, title, body, data: { targetType, targetId } };
}

/** One notification that holds no workspace text. */
export function buildGenericNotifications({ ids, items }: NewNotifications): LocalNotification[] {
  const { targetType, targetId } = ids.length === 1 && items[0] ? items[0] : notificationListTarget;
  const title = formatCount(ids.length, 'new notification');
  return [buildLocalNotification({ title, body: 'Unlock Handrail to see more.', targetType, targetId })];
}

/** A burst becomes its most severe notifications and a count of the rest. The last one shown ends up on top. */
export function buildDetailedNotifications({ ids, items }: NewNotifications): LocalNotification[] {
  if (ids.length === items.length) return items.map(buildLocalNotification).reverse();
  const separateItems = items.slice(0, maxSeparateNotifications - 1);
  const summary = {
    ...notificationListTarget,
    title: formatCount(ids.length - separateItems.length, 'more notification'),
    body: 'Tap to see them all.',
  };
  return [...separateItems, summary].map(buildLocalNotification).reverse();
}
