import { QueryClient } from '@tanstack/react-query';
import type { Database } from '../ports/database';
import { RecordStore } from './store/RecordStore';
import { migrateStore } from './store/schema';

/** Opens a store with its own query client, whose reads of the store rerun after each write to it. */
export async function openStore(
  database: Database,
  appVersion: string | null = null,
): Promise<{ store: RecordStore; queryClient: QueryClient }> {
  const { lastSequence } = await migrateStore(database, appVersion);
  // The default network mode would hold a write made offline and send it later.
  const options = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: {
      // `Workspace.refresh` refetches the server's data when the app becomes active.
      queries: { ...options, gcTime: 60_000, refetchOnWindowFocus: false },
      mutations: { ...options, gcTime: 0 },
    },
  });
  const store = new RecordStore(database, lastSequence, {
    onChange: (...topic) => queryClient.invalidateQueries({ queryKey: ['store', ...topic] }),
    onRemoval() {
      queryClient.removeQueries({
        queryKey: ['server'],
        predicate: (query) => query.getObserversCount() === 0,
      });
      void queryClient.invalidateQueries({ queryKey: ['server'] });
      void queryClient.invalidateQueries({ queryKey: ['store', 'search'] });
    },
  });
  return { store, queryClient };
}
