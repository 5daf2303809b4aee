import type { UseQueryResult } from '@tanstack/react-query';
import type { StoreQuery } from '../../workspace/queries/storeQueries';
import { useStoreQuery } from '../../workspace/queries/useStoreQuery';

export const unreadCountQuery: StoreQuery<number> = [
  ['notification', 'unread'],
  (store) => store.countRecords('notification', { read: false }),
];

/** Runs again whenever a notification is saved to the store or removed from it. */
export function useUnreadCountQuery(): UseQueryResult<number> {
  return useStoreQuery(...unreadCountQuery);
}

export function useUnreadCount(): number {
  return useUnreadCountQuery().data ?? 0;
}

/** The phone stores only the newest notifications, so a large count could be too low. */
export function formatUnreadCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}
