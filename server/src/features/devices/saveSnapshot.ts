import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../core/database/database';

export async function saveSnapshot(
  database: Database,
  { deviceId, kind, items, collectedAt }: Selectable<Tables['deviceSnapshots']>,
): Promise<void> {
  const content = { items: JSON.stringify(items), collectedAt };
  await database
    .insertInto('deviceSnapshots')
    .values({ deviceId, kind, ...content })
    .onConflict((conflict) => conflict.columns(['deviceId', 'kind']).doUpdateSet(content))
    .execute();
}
