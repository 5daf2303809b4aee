import type { Notification } from '@handrail/contract';

export function NotificationRow(_props: { notification: Notification }): null {
  return null;
}
