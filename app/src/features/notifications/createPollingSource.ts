import type { Ports } from '../../ports/Ports';
import { sendPollRequest } from '../../session/sendPollRequest';
import { readPollItem } from '../../session/storage/pollItem';
import type { NotificationSource } from './NotificationSource';

/** Calls the workspace with only the poll token, so it also works while the app is locked or not mounted. */
export function createPollingSource(ports: Ports): NotificationSource {
  return {
    async fetchNew() {
      return (await sendPollRequest(ports, 'pollNotifications', {})) ?? { ids: [], items: [] };
    },
    async markAnnounced(ids) {
      // A sign-out since the fetch may have cleared the phone's notifications before these were shown.
      if (!(await readPollItem(ports))) return ports.notifications.dismissAll();
      await sendPollRequest(ports, 'markNotificationsAnnounced', { ids });
    },
  };
}
