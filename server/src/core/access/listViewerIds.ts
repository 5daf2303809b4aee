import type { Database } from '../database/database';

/** What decides who may see a record: its device, its whole device group, or its customer. */
export type RecordScope = { groupId: string; deviceId?: string } | { customerId: string };

/** The accounts that may see a record in `scope`. */
export async function listViewerIds(database: Database, scope: RecordScope): Promise<string[]> {
  const query =
    'groupId' in scope
      ? database
          .selectFrom('groupAccess')
          .select('accountId')
          .where('groupId', '=', scope.groupId)
          .union(
            database
              .selectFrom('deviceAccess')
              .select('accountId')
              .where('deviceId', '=', scope.deviceId ?? null),
          )
      : database.selectFrom('customerAccess').select('accountId').where('customerId', '=', scope.customerId);
  return (await query.execute()).map(({ accountId }) => accountId);
}
