import type { NewNotifications } from '@handrail/contract';

/** Where the phone learns of notifications to announce. */
export interface NotificationSource {
  /** Returns a notification every time, until it is read or marked as announced. */
  fetchNew(): Promise<NewNotifications>;
  markAnnounced(ids: string[]): Promise<void>;
}
