import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Actor } from './Actor';

/**
 * Counts the changes of the access that an account's requests were served with. `accessVersion` alone would
 * miss a right that is granted, used and revoked between two syncs, and the phone would keep what it read.
 */
export async function recordAccessRevision(database: Database, { id, accessVersion }: Actor): Promise<void> {
  await database
    .insertInto('accessRevisions')
    .values({ accountId: id, accessVersion })
    .onConflict((conflict) =>
      conflict
        .column('accountId')
        .doUpdateSet({ accessVersion, revision: sql`access_revisions.revision + 1` })
        .where('accessRevisions.accessVersion', '<>', accessVersion),
    )
    .execute();
}
