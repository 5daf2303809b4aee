import type { EndpointInput, EndpointName, EndpointResponse } from '@handrail/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getRequestPath, storeResponse } from '../requests';
import { useIsOnline } from '../useWorkspaceStatus';
import { useWorkspace } from '../Workspace';
import { useIsScreenFocused } from './useIsScreenFocused';

export interface ServerQueryOptions<Data> {
  enabled?: boolean;
  /** Polls while the screen is focused. Return false to stop. */
  getPollIntervalMs?: (data: Data | undefined) => number | false;
  /** Saves each answer under its request path, for use offline. */
  storesResponse?: boolean;
}

/** A covered screen makes no requests, and refreshes when it is focused again. */
export function useServerQueryDefaults(enabled = true): {
  enabled: boolean;
  subscribed: boolean;
  staleTime: number;
} {
  return { enabled: useIsOnline() && enabled, subscribed: useIsScreenFocused(), staleTime: 2000 };
}

/** Reads the server alone. Most screens need `useRecord`, `useRecords` or `useResponse`, which work offline. */
export function useServerQuery<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  { enabled, getPollIntervalMs, storesResponse }: ServerQueryOptions<EndpointResponse<Name>> = {},
): UseQueryResult<EndpointResponse<Name>> {
  const { callEndpoint, store } = useWorkspace();
  const path = getRequestPath(name, input);
  return useQuery<EndpointResponse<Name>>({
    ...useServerQueryDefaults(enabled),
    queryKey: ['server', path],
    queryFn() {
      const request = callEndpoint(name, input);
      return storesResponse ? storeResponse(store, path, request) : request;
    },
    refetchInterval: ({ state }) => getPollIntervalMs?.(state.data) ?? false,
  });
}
