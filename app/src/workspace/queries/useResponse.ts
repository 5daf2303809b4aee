import type { EndpointInput, EndpointName, EndpointResponse } from '@handrail/contract';
import { useEffect } from 'react';
import { useWorkspace } from '../Workspace';
import type { Query } from './Query';
import { getRequestPath, isAccessLost, useServerQuery, type ServerQueryOptions } from './serverQuery';
import { useStoreQuery } from './useStoreQuery';

/** Keeps the server's latest answer for `path` in the store, and uses the stored one until there is one. */
export function useStoredFallback<Data>(path: string, server: Query<Data>): Query<Data> {
  const { store, status } = useWorkspace();
  const stored = useStoreQuery(['response', path], () => store.getResponse(path) as Promise<Data | null>);
  const latest = isAccessLost(server.error) ? null : server.data;
  useEffect(() => {
    if (latest !== undefined)
      store.saveResponse(path, latest).catch(() => status.setState({ hasStoreFailed: true }));
  }, [store, status, path, latest]);

  const data = (latest === undefined ? stored.data : latest) ?? undefined;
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
    useServerQuery(name, input, options),
  );
}
