import type { RecordKind, RecordsByKind } from '@handrail/contract';
import { useEffect } from 'react';
import { isAccessLost, recordEndpoints } from '../requests';
import { ignoreStoreFailure } from '../store/monitorWrites';
import { useHasStoreFailed } from '../useWorkspaceStatus';
import { useWorkspace } from '../Workspace';
import type { Query } from './Query';
import { useServerQuery, type ServerQueryOptions } from './serverQuery';
import { useStoreQuery } from './useStoreQuery';

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  options?: ServerQueryOptions<RecordsByKind[Kind]>,
): Query<RecordsByKind[Kind]> {
  const { store } = useWorkspace();
  const hasStoreFailed = useHasStoreFailed();
  const stored = useStoreQuery([kind, id], () => store.getRecords(kind, [id]));
  const endpointName = recordEndpoints[kind as RecordKind];
  const server = useServerQuery(endpointName, { id }, options as ServerQueryOptions<unknown>);

  const isGone = isAccessLost(server.error);
  const mustDelete = isGone && Boolean(stored.data?.length);
  useEffect(() => {
    if (mustDelete) store.deleteRecord(kind, id).catch(ignoreStoreFailure);
  }, [store, kind, id, mustDelete]);

  const fetched = server.data as RecordsByKind[Kind] | undefined;
  const newest = hasStoreFailed ? (fetched ?? stored.data?.[0]) : (stored.data?.[0] ?? fetched);
  const data = isGone ? undefined : newest;
  return {
    data,
    isLoading: !data && (stored.isPending || server.isLoading),
    error: server.error ?? stored.error,
  };
}
