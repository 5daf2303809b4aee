import type { NotificationTap } from '../../app/src/ports/notifications';
import type { Ports } from '../../app/src/ports/Ports';
import { createEventQueue } from '../../app/src/ports/eventQueue';
import type { NotificationPermission, PhoneStore } from './phoneState';

export interface NotificationControls {
  /** A request for permission is granted when the permission is `undetermined`. */
  setNotificationPermission(permission: NotificationPermission): void;
  /** Taps a shown notification, which dismisses it and brings the app to the foreground. */
  tapNotification(id: string): void;
  /** Delivers a tap with any payload, whether or not such a notification was shown. */
  deliverNotificationTap(tap: NotificationTap): void;
}

export function createNotifications(store: PhoneStore): {
  ports: Pick<Ports, 'notifications' | 'backgroundTask'>;
  controls: NotificationControls;
} {
  const taps = createEventQueue<NotificationTap>();
  const hasPermission = (): boolean => store.getState().notificationPermission === 'granted';

  function dismissNotification(id: string): void {
    store.setState((state) => ({ notifications: state.notifications.filter((shown) => shown.id !== id) }));
  }

  function deliverNotificationTap(tap: NotificationTap): void {
    store.setState({ appState: 'active' });
    taps.emit(tap);
  }

  return {
    ports: {
      notifications: {
        hasPermission: async () => hasPermission(),
        async requestPermission() {
          if (store.getState().notificationPermission === 'undetermined') {
            store.setState({ notificationPermission: 'granted' });
          }
          return hasPermission();
        },
        async openSystemSettings() {
          store.setState((state) => ({ systemSettingsOpenCount: state.systemSettingsOpenCount + 1 }));
        },
        async showNotification(notification) {
          if (!hasPermission()) return;
          dismissNotification(notification.id);
          store.setState((state) => ({ notifications: [...state.notifications, notification] }));
        },
        dismissAll: async () => store.setState({ notifications: [] }),
        subscribeToTaps: taps.subscribe,
      },
      backgroundTask: {
        register: async () => store.setState({ isBackgroundTaskRegistered: true }),
        unregister: async () => store.setState({ isBackgroundTaskRegistered: false }),
      },
    },
    controls: {
      setNotificationPermission: (notificationPermission) => store.setState({ notificationPermission }),
      tapNotification(id) {
        const notification = store.getState().notifications.find((shown) => shown.id === id);
        if (!notification) throw new Error(`No notification with id ${id} is shown`);
        dismissNotification(id);
        deliverNotificationTap({ id, data: notification.data });
      },
      deliverNotificationTap,
    },
  };
}
