import { decodeRecords, type SyncPage } from '@handrail/contract';
import type { Clock } from '../../ports/environment';
import type { CallEndpoint } from '../../session/ActiveSession';
import type { KindedRecord, RecordStore } from '../store/RecordStore';

/** Small enough that a touch or a screen's query waits for no more than a few frames. */
const recordsPerWrite = 250;

export interface SyncState {
  cursor: string;
  hasMore: boolean;
  /** By the phone's clock. Null until the first sync has finished. */
  lastSyncTime: string | null;
  fullSync: { recordCount: number; receivedCount: number } | null;
}

export interface SyncDependencies {
  store: RecordStore;
  callEndpoint: CallEndpoint;
  clock: Clock;
  /** The server could not continue from the cursor, usually because the person's access has changed. */
  onReset: () => void;
}

export function loadSyncState(store: RecordStore): Promise<SyncState | null> {
  return store.getSyncState() as Promise<SyncState | null>;
}

/** Returns the number of records. */
async function saveChangedRecords(store: RecordStore, changed: SyncPage['changed']): Promise<number> {
  let totalCount = 0;
  for (const { kind, columns } of changed) {
    if (kind === 'unknown') continue;
    const count = columns.id?.length ?? 0;
    for (let start = 0; start < count; start += recordsPerWrite) {
      const records = decodeRecords(kind, columns, start, Math.min(start + recordsPerWrite, count));
      await store.saveRecords(records.map((record) => ({ kind, record }) as KindedRecord));
    }
    totalCount += count;
  }
  return totalCount;
}

/** The cursor is saved last, and applying a page twice is harmless, so an interruption at any point loses nothing. */
export async function syncNextPage({
  store,
  callEndpoint,
  clock,
  onReset,
}: SyncDependencies): Promise<SyncState> {
  const previous = await loadSyncState(store);
  const page = await callEndpoint('getChanges', { cursor: previous?.cursor });
  const { cursor, hasMore } = page;

  if (page.fullSync && previous) onReset();
  if (page.fullSync) await store.beginFullSync({ keepsResponses: !previous });
  await store.deleteRecords(page.removed.flatMap(({ kind, id }) => (kind === 'unknown' ? [] : { kind, id })));
  const savedCount = await saveChangedRecords(store, page.changed);
  const fullSync = page.fullSync ? { ...page.fullSync, receivedCount: 0 } : previous?.fullSync;
  if (fullSync && !hasMore) await store.finishFullSync();

  const state: SyncState = {
    cursor,
    hasMore,
    lastSyncTime: hasMore ? (previous?.lastSyncTime ?? null) : new Date(clock.getWallTime()).toISOString(),
    fullSync:
      fullSync && hasMore ? { ...fullSync, receivedCount: fullSync.receivedCount + savedCount } : null,
  };
  await store.saveSyncState(state);
  return state;
}
