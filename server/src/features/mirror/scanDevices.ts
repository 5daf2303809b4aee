import type { Database } from '../../core/database/database';
import { matchesFilter } from '../../core/database/matchesFilter';

/** The number of devices in one query or transaction, which bounds memory and how long locks are held. */
export const batchSize = 1000;

/** Yields the devices that are not removed, in batches. */
export async function* scanDevices(
  database: Database,
  filter: { serialNumber?: null } = {},
): AsyncIterable<{ id: string; fleetId: string }[]> {
  let lastId: string | undefined = '0';
  while (lastId) {
    const batch: { id: string; fleetId: string }[] = await database
      .selectFrom('devices')
      .select(['id', 'fleetId'])
      .where(matchesFilter({ ...filter, removedAt: null }))
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(batchSize)
      .execute();
    yield batch;
    lastId = batch[batchSize - 1]?.id;
  }
}
