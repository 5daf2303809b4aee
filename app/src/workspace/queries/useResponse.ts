import type { EndpointInput, EndpointName, EndpointResponse } from '@handrail/contract';
import { getRequestPath, isAccessLost } from '../requests';
import type { Query } from './Query';
import { useServerQuery, type ServerQueryOptions } from './serverQuery';
import { buildResponseQuery } from './storeQueries';
import { useStoreQuery } from './useStoreQuery';

/** Uses the stored response for `path` until the server has answered. */
export function useStoredFallback<Data>(path: string, server: Query<Data>): Query<Data> {
  const stored = useStoreQuery(...buildResponseQuery<Data>(path));
  const data = isAccessLost(server.error) ? undefined : (server.data ?? stored.data ?? undefined);
  return {
    data,
    isLoading: data === undefined && (stored.isPending || server.isLoading),
    error: server.error,
  };
}

/** Reads any GET endpoint that is not a record or a list of records. */
export function useResponse<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  options?: ServerQueryOptions<EndpointResponse<Name>>,
): Query<EndpointResponse<Name>> {
  return useStoredFallback<EndpointResponse<Name>>(
    getRequestPath(name, input),
    useServerQuery(name, input, { ...options, storesResponse: true }),
  );
}
