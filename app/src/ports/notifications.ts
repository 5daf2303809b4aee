import type { Unsubscribe } from './environment';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: { targetType: string; targetId: string };
}

export interface NotificationTap {
  id: string;
  /** Not validated. */
  data: unknown;
}

export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
}

/** Schedules the background poll, whose handler the entry point defines. The system may never run it. */
export interface BackgroundTask {
  register(): Promise<void>;
  unregister(): Promise<void>;
}
