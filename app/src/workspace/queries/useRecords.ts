import {
  ApiError,
  defaultPageSize,
  liveAlertStates,
  liveTicketStatuses,
  type EndpointInput,
  type RecordKind,
  type RecordsByKind,
} from '@handrail/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { RecordFilter } from '../store/RecordStore';
import { useHasStoreFailed, useIsOnline } from '../useWorkspaceStatus';
import { useWorkspace } from '../Workspace';
import type { ListQuery } from './Query';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useServerPages } from './usePagedResponse';

const listEndpoints = {
  device: 'listDevices',
  customer: 'listCustomers',
  alert: 'listAlerts',
  ticket: 'listTickets',
  job: 'listJobs',
  notification: 'listNotifications',
} as const;

/** A list endpoint's filters are named after the record's fields, so the store can apply the same ones. */
export type ListFilter<Kind extends RecordKind> = Omit<
  EndpointInput<(typeof listEndpoints)[Kind]>,
  'cursor' | 'limit' | 'query'
>;

/** True when sync stores every record that `filter` can match. */
function isCoveredBySync(kind: RecordKind, { state, status }: RecordFilter): boolean {
  const isSubset = (values: RecordFilter[string], liveValues: readonly string[]): boolean =>
    Array.isArray(values) && values.every((value) => liveValues.includes(value));
  if (kind === 'alert') return isSubset(state, liveAlertStates);
  if (kind === 'ticket') return isSubset(status, liveTicketStatuses);
  return kind === 'device' || kind === 'customer';
}

/** The rows come from the store. Each page that the person scrolls to is also fetched into the store. */
export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  filter: ListFilter<Kind>,
): ListQuery<RecordsByKind[Kind]> {
  const { store, status } = useWorkspace();
  const hasSynced = useStore(status, ({ sync }) => sync?.hasMore === false);
  const isOnline = useIsOnline();
  const hasStoreFailed = useHasStoreFailed();
  const [limit, setLimit] = useState(defaultPageSize);
  const server = useServerPages(listEndpoints[kind as RecordKind], filter as object);
  const stored = useQuery({
    queryKey: ['store', kind, filter, limit],
    queryFn: () => store.listRecords(kind, filter as RecordFilter, limit),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    subscribed: useIsScreenFocused(),
  });

  const fetched = server.data?.items as RecordsByKind[Kind][] | undefined;
  const records = hasStoreFailed ? (fetched ?? stored.data) : (stored.data ?? fetched);
  // An empty store proves nothing until the server has answered, or has failed to answer after a finished sync.
  const isUnanswered = server.errorUpdateCount > 0 && !(server.error instanceof ApiError);
  const isConfirmedBySync = isUnanswered && hasSynced && isCoveredBySync(kind, filter as RecordFilter);
  const isUnconfirmed =
    !records?.length && !fetched && !isConfirmedBySync && (server.isLoading || server.isError);

  function loadMore(): void {
    if (records && records.length >= limit) setLimit(limit + defaultPageSize);
    if (isOnline && server.hasNextPage) void server.fetchNextPage({ cancelRefetch: false });
  }

  return {
    data: isUnconfirmed ? undefined : records,
    isLoading: stored.isPending || (isUnconfirmed && server.isLoading),
    error: server.error ?? stored.error,
    loadMore,
    isLoadingMore: server.isFetchingNextPage,
  };
}
