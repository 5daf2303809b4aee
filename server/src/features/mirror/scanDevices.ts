import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/database';

/** The number of devices in one query or transaction, which bounds memory and how long locks are held. */
export const batchSize = 1000;

/** Yields the devices that satisfy `condition` and are not removed, in batches. */
export async function* scanDevices(
  database: Database,
  condition: RawBuilder<boolean> = sql`true`,
): AsyncIterable<{ id: string; fleetId: string }[]> {
  let lastId: string | undefined = '0';
  while (lastId) {
    const batch: { id: string; fleetId: string }[] = await database
      .selectFrom('devices')
      .select(['id', 'fleetId'])
      .where('removedAt', 'is', null)
      .where(condition)
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(batchSize)
      .execute();
    yield batch;
    lastId = batch[batchSize - 1]?.id;
  }
}
