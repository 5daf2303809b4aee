import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { checkNotifications, openSettings, requestNotifications } from 'react-native-permissions';
import { createEventQueue } from '../ports/eventQueue';
import type { LocalNotification, LocalNotifications, NotificationTap } from '../ports/notifications';

const channelId = 'workspace';

async function showNotification({ id, title, body, data }: LocalNotification): Promise<void> {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) {
    await setNotificationChannelAsync(channelId, {
      name: 'Alerts, tickets and jobs',
      importance: AndroidImportance.HIGH,
    });
  }
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: isAndroid ? { channelId } : null,
  });
}

export function createNotifications(): LocalNotifications {
  const taps = createEventQueue<NotificationTap>();
  let lastTapKey: string | undefined;

  function reportTap({ notification: { request, date } }: NotificationResponse): void {
    clearLastNotificationResponse();
    // The tap that launches the app can arrive both as the last response and as an event.
    const tapKey = `${request.identifier}@${date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    taps.emit({ id: request.identifier, data: request.content.data });
  }

  setNotificationHandler({
    // On Android, `shouldPlaySound: false` would also hide the banner.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  addNotificationResponseReceivedListener(reportTap);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);

  return {
    hasPermission: async () => (await checkNotifications()).status === 'granted',
    requestPermission: async () =>
      (await requestNotifications(['alert', 'sound', 'badge'])).status === 'granted',
    openSystemSettings: () => openSettings('notifications'),
    showNotification,
    dismissAll: dismissAllNotificationsAsync,
    subscribeToTaps: taps.subscribe,
  };
}
