import type { UseQueryResult } from '@tanstack/react-query';
import { useStoreQuery } from '../../workspace/queries/useStoreQuery';

/** Runs again whenever a notification is saved to the store or removed from it. */
export function useUnreadCountQuery(): UseQueryResult<number> {
  return useStoreQuery(['notification', 'unread'], (store) =>
    store.countRecords('notification', { read: false }),
  );
}

export function useUnreadCount(): number {
  return useUnreadCountQuery().data ?? 0;
}
