import { defaultPageSize, type Page, type RecordKind, type RecordsByKind } from '@handrail/contract';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ListQuery } from '../../workspace/queries/Query';
import { useServerQueryDefaults } from '../../workspace/queries/serverQuery';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';
import { useWorkspace } from '../../workspace/Workspace';

/** The phone's matches, followed by those that only the server has. Offline, further pages come from the phone. */
export function useAllMatches<Kind extends RecordKind>(
  kind: Kind,
  query: string,
): ListQuery<RecordsByKind[Kind]> {
  const { store, callEndpoint } = useWorkspace();
  const isOnline = useIsOnline();
  const [storedLimit, setStoredLimit] = useState(defaultPageSize);
  const stored = useQuery({
    queryKey: ['store', 'search', query, kind, storedLimit],
    queryFn: () => store.searchRecords(kind, query, storedLimit),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const server = useInfiniteQuery({
    ...useServerQueryDefaults(),
    queryKey: ['server', 'search', query, kind],
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam: cursor }) {
      const results = await callEndpoint('search', { query, kind, cursor, limit: defaultPageSize });
      return results[`${kind as RecordKind}s`] as Page<RecordsByKind[Kind]>;
    },
    getNextPageParam: (page) => page.nextCursor,
  });

  function loadMore(): void {
    if (isOnline && server.hasNextPage) void server.fetchNextPage({ cancelRefetch: false });
    if (!isOnline && stored.data?.length === storedLimit) setStoredLimit(storedLimit + defaultPageSize);
  }

  // A Map keeps a record at its first position and takes its last value, which is the server's.
  const fetched = server.data?.pages.flatMap((page) => page.items) ?? [];
  const recordsById = new Map([...(stored.data ?? []), ...fetched].map((record) => [record.id, record]));
  const isUnconfirmed = stored.isPending || (recordsById.size === 0 && isOnline && !server.data);
  return {
    data: isUnconfirmed ? undefined : [...recordsById.values()],
    isLoading: isUnconfirmed && !server.isError,
    error: server.error ?? stored.error,
    loadMore,
    isLoadingMore: server.isFetchingNextPage || (server.isLoading && !isUnconfirmed),
  };
}
