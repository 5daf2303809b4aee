import {
  ApiError,
  buildRequest,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
} from '@handrail/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsOnline } from '../useWorkspaceStatus';
import { useWorkspace } from '../Workspace';
import { useIsScreenFocused } from './useIsScreenFocused';

export interface ServerQueryOptions<Data> {
  enabled?: boolean;
  /** Polls while the screen is focused. Return false to stop. */
  getPollIntervalMs?: (data: Data | undefined) => number | false;
}

/** Identifies a read, both in the query cache and among the stored responses. */
export function getRequestPath<Name extends EndpointName>(name: Name, input: EndpointInput<Name>): string {
  return buildRequest(name, input, { baseUrl: '' }).url;
}

/** True when the server no longer lets this person read the data, so the stored copy must go too. */
export function isAccessLost(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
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
  { enabled, getPollIntervalMs }: ServerQueryOptions<EndpointResponse<Name>> = {},
): UseQueryResult<EndpointResponse<Name>> {
  const { callEndpoint } = useWorkspace();
  return useQuery<EndpointResponse<Name>>({
    ...useServerQueryDefaults(enabled),
    queryKey: ['server', getRequestPath(name, input)],
    queryFn: () => callEndpoint(name, input),
    refetchInterval: ({ state }) => getPollIntervalMs?.(state.data) ?? false,
  });
}
