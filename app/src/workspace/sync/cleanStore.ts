import { isAccessLost, recordEndpoints } from '../requests';
import type { SyncDependencies } from './syncNextPage';

/** A record is missing from the store both when it is old and when it is hidden. Only the server can tell which. */
async function deleteOrphanedDrafts({ store, callEndpoint }: SyncDependencies): Promise<void> {
  for (const { kind, id } of await store.listDraftOwners()) {
    const [storedRecord] = await store.getRecords(kind, [id]);
    if (storedRecord) continue;
    const isGone = await callEndpoint(recordEndpoints[kind], { id }).then(() => false, isAccessLost);
    if (isGone) await store.deleteRecord(kind, id);
  }
}

export async function cleanStore(dependencies: SyncDependencies): Promise<void> {
  await dependencies.store.pruneOldData();
  await deleteOrphanedDrafts(dependencies);
}
