import { millisecondsInHour } from 'date-fns/constants';
import { cleanStore } from './cleanStore';
import { coalesceRuns } from './coalesceRuns';
import { createDetailPrefetcher } from './prefetchDetails';
import { syncNextPage, type SyncDependencies, type SyncState } from './syncNextPage';

/** A failed request or write has been reported where it happened, and the next run tries again. */
function ignoreFailure(): undefined {
  return undefined;
}

/** Returns a function that brings the store up to date. It never rejects. */
export function createSynchronizer(
  dependencies: SyncDependencies,
  userId: string,
  onStateChange: (state: SyncState) => void,
): () => Promise<void> {
  const { clock } = dependencies;
  const prefetchDetails = createDetailPrefetcher(dependencies, userId);
  let nextCleaningTime = 0;
  let isLaunch = true;

  async function maintainStore(): Promise<void> {
    if (clock.getMonotonicTime() >= nextCleaningTime) {
      nextCleaningTime = clock.getMonotonicTime() + millisecondsInHour;
      await cleanStore(dependencies);
    }
    await prefetchDetails();
  }
  const requestMaintenance = coalesceRuns(() => maintainStore().catch(ignoreFailure));

  function onReset(): void {
    nextCleaningTime = 0;
    dependencies.onReset();
  }

  async function synchronize(): Promise<void> {
    let state: SyncState;
    do {
      state = await syncNextPage({ ...dependencies, onReset });
      onStateChange(state);
    } while (state.hasMore);
    // At launch, the network and the store belong to the first screen.
    if (!isLaunch) void requestMaintenance();
    isLaunch = false;
  }

  return coalesceRuns(() => synchronize().catch(ignoreFailure));
}
