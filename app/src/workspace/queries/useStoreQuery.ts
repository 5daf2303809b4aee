import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../Workspace';
import type { StoreQuery } from './storeQueries';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Reads the store, and again after each write to the topic that `key` starts with. */
export function useStoreQuery<Data>(...[key, readStore]: StoreQuery<Data>): UseQueryResult<Data> {
  const { store } = useWorkspace();
  return useQuery({
    queryKey: ['store', ...key],
    queryFn: () => readStore(store),
    staleTime: Infinity,
    subscribed: useIsScreenFocused(),
  });
}
