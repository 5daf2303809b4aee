import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RecordStore, StoreTopic } from '../store/RecordStore';
import { useWorkspace } from '../Workspace';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Reads the store, and again after each write to the topic that `key` starts with. */
export function useStoreQuery<Data>(
  key: readonly [StoreTopic | 'response', ...unknown[]],
  readStore: (store: RecordStore) => Promise<Data>,
): UseQueryResult<Data> {
  const { store } = useWorkspace();
  return useQuery({
    queryKey: ['store', ...key],
    queryFn: () => readStore(store),
    staleTime: Infinity,
    subscribed: useIsScreenFocused(),
  });
}
