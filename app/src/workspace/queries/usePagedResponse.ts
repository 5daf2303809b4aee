import type { EndpointInput, EndpointName, EndpointResponse, Page } from '@handrail/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getRequestPath, storeResponse } from '../requests';
import { useIsOnline } from '../useWorkspaceStatus';
import { useWorkspace } from '../Workspace';
import { mapQuery, type ListQuery } from './Query';
import { useServerQueryDefaults, type ServerQueryOptions } from './serverQuery';
import { useStoredFallback } from './useResponse';

type PagedEndpointName = {
  [Name in EndpointName]: EndpointResponse<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

type PageItem<Name extends PagedEndpointName> =
  EndpointResponse<Name> extends Page<infer Item> ? Item : never;

function joinPages<Item>({ pages }: { pages: Page<Item>[] }): Page<Item> {
  return { items: pages.flatMap((page) => page.items), nextCursor: null };
}

/** `data` is the pages fetched so far, joined into one. */
export function useServerPages<Name extends PagedEndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  { enabled, getPollIntervalMs, storesResponse }: ServerQueryOptions<Page<PageItem<Name>>> = {},
): UseInfiniteQueryResult<Page<PageItem<Name>>> {
  const { callEndpoint, store } = useWorkspace();
  const path = getRequestPath(name, input);
  return useInfiniteQuery({
    ...useServerQueryDefaults(enabled),
    queryKey: ['server', path, 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn({ pageParam: cursor }) {
      const request = callEndpoint(name, { ...input, cursor }) as Promise<Page<PageItem<Name>>>;
      return storesResponse && !cursor ? storeResponse(store, path, request) : request;
    },
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => getPollIntervalMs?.(state.data && joinPages(state.data)) ?? false,
    select: joinPages<PageItem<Name>>,
  });
}

/** Reads a paged endpoint whose order or members the store cannot derive from its records. Stores the first page. */
export function usePagedResponse<Name extends PagedEndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  options?: ServerQueryOptions<Page<PageItem<Name>>>,
): ListQuery<PageItem<Name>> {
  const server = useServerPages(name, input, { ...options, storesResponse: true });
  const canLoadMore = useIsOnline() && server.hasNextPage;
  return {
    ...mapQuery(useStoredFallback(getRequestPath(name, input), server), (page) => page.items),
    loadMore: canLoadMore ? () => void server.fetchNextPage({ cancelRefetch: false }) : undefined,
    isLoadingMore: server.isFetchingNextPage,
  };
}
