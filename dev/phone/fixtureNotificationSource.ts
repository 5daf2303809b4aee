import { maxSeparateNotifications, severities, type Notification } from '@handrail/contract';
import type { NotificationSource } from '../../app/src/features/notifications/NotificationSource';

function rankSeverity({ severity }: Notification): number {
  return severities.findIndex((candidate) => candidate === severity);
}

/** Reads `fixtures` instead of a workspace, in the server's order. The caller may add more at any time. */
export function createFixtureNotificationSource(fixtures: readonly Notification[]): NotificationSource {
  const announcedIds = new Set<string>();
  return {
    async fetchNew() {
      const notifications = fixtures
        .filter(({ id, read }) => !read && !announcedIds.has(id))
        .sort(
          (left, right) =>
            rankSeverity(right) - rankSeverity(left) || right.createdAt.localeCompare(left.createdAt),
        );
      return {
        ids: notifications.map(({ id }) => id),
        items: notifications.slice(0, maxSeparateNotifications),
      };
    },
    async markAnnounced(ids) {
      for (const id of ids) announcedIds.add(id);
    },
  };
}
