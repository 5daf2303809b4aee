import type { Device } from '@handrail/contract';
import type { RecordStore, StoreTopic } from '../store/RecordStore';
import type { Workspace } from '../Workspace';

/** The arguments of `useStoreQuery`. */
export type StoreQuery<Data> = [
  key: readonly [StoreTopic, ...unknown[]],
  readStore: (store: RecordStore) => Promise<Data>,
];

/** Runs the query ahead of the component that uses it, which then has data in its first render. */
export function preloadStoreQuery<Data>(
  { store, queryClient }: Workspace,
  [key, readStore]: StoreQuery<Data>,
): Promise<Data> {
  return queryClient.query({ queryKey: ['store', ...key], queryFn: () => readStore(store) });
}

export function buildResponseQuery<Data>(path: string): StoreQuery<Data | null> {
  return [['response', path], (store) => store.getResponse(path) as Promise<Data | null>];
}

export function buildDevicesQuery(ids: string[]): StoreQuery<Device[]> {
  return [['device', ids], (store) => store.getRecords('device', ids)];
}
