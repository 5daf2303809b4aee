import { deliveryChannels, formatTargetLink, type notificationEndpoints } from '@handrail/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { deleteOldNotifications } from './deleteOldNotifications';
import { createChannels } from './delivery/createChannels';
import { deliverNotifications } from './delivery/deliverNotifications';
import { sendTestNotification } from './delivery/sendTestNotification';
import { loadSettings, replaceNtfyTopic, updateSettings } from './delivery/settings';
import { markNotificationRead, markNotificationsRead } from './markRead';
import { markNotificationsAnnounced, pollNotifications } from './poll';
import { selectNotifications } from './selectNotifications';

const deliveryIntervalMs = 2000;

export function createNotificationsFeature(services: Services): Feature<typeof notificationEndpoints> {
  const { database } = services;
  const deliveryServices = { ...services, channels: createChannels(services) };
  return {
    handlers: {
      listNotifications: (page, { actor }) =>
        selectPage(selectNotifications(database, actor), page, {
          time: 'notifications.createdAt',
          id: 'notifications.id',
        }),
      getNotification: ({ id }, { actor }) => selectRecord(selectNotifications(database, actor), id),
      markNotificationRead: ({ id }, { actor }) => markNotificationRead(database, actor, id),
      markNotificationsRead: (filter, { actor }) => markNotificationsRead(database, actor, filter),
      pollNotifications: (_input, caller) => pollNotifications(services, caller),
      markNotificationsAnnounced: ({ ids }, caller) => markNotificationsAnnounced(services, caller, ids),
      getNotificationSettings: (_input, { actor }) => loadSettings(deliveryServices, actor.id),
      updateNotificationSettings: (changes, { actor }) => updateSettings(deliveryServices, actor.id, changes),
      replaceNtfyTopic: (_input, { actor }) => replaceNtfyTopic(deliveryServices, actor.id),
      sendTestNotification: (_input, { actor }) => sendTestNotification(deliveryServices, actor.id),
      redirectToApp: async (target) => ({ location: formatTargetLink(target) }),
    },
    periodicTasks: [
      // One task for each channel, so that a stalled mail server does not delay ntfy.
      ...deliveryChannels.map((channel) => ({
        name: `deliverNotifications:${channel}`,
        intervalMs: deliveryIntervalMs,
        run: (signal: AbortSignal) => deliverNotifications(deliveryServices, channel, signal),
      })),
      {
        name: 'deleteOldNotifications',
        intervalMs: millisecondsInHour,
        run: (signal) => deleteOldNotifications(services, signal),
      },
    ],
  };
}
