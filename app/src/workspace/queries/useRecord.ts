import type { RecordKind, RecordsByKind } from '@handrail/contract';
import { useEffect } from 'react';
import { useHasStoreFailed } from '../useWorkspaceStatus';
import { useWorkspace } from '../Workspace';
import type { Query } from './Query';
import { isAccessLost, useServerQuery, type ServerQueryOptions } from './serverQuery';
import { useStoreQuery } from './useStoreQuery';

const recordEndpoints = {
  device: 'getDevice',
  customer: 'getCustomer',
  alert: 'getAlert',
  ticket: 'getTicket',
  job: 'getJob',
  notification: 'getNotification',
} as const;

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  options?: ServerQueryOptions<RecordsByKind[Kind]>,
): Query<RecordsByKind[Kind]> {
  const { store, status } = useWorkspace();
  const hasStoreFailed = useHasStoreFailed();
  const stored = useStoreQuery([kind, id], () => store.getRecords(kind, [id]));
  const endpointName = recordEndpoints[kind as RecordKind];
  const server = useServerQuery(endpointName, { id }, options as ServerQueryOptions<unknown>);

  const isGone = isAccessLost(server.error);
  useEffect(() => {
    if (isGone) store.deleteRecord(kind, id).catch(() => status.setState({ hasStoreFailed: true }));
  }, [store, status, kind, id, isGone]);

  const fetched = server.data as RecordsByKind[Kind] | undefined;
  const newest = hasStoreFailed ? (fetched ?? stored.data?.[0]) : (stored.data?.[0] ?? fetched);
  const data = isGone ? undefined : newest;
  return {
    data,
    isLoading: !data && (stored.isPending || server.isLoading),
    error: server.error ?? stored.error,
  };
}
