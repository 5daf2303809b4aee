import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { databaseIdentity } from '../../core/database/databaseIdentity';
import type { Services } from '../../core/services';
import { deriveCursorKey, type Checkpoint } from './syncCursor';

/** The key changes with the database's identity and the actor's access, which invalidates every earlier cursor. */
export async function loadSyncContext(
  { database, clock, settings }: Pick<Services, 'database' | 'clock'> & { settings: { secretKey: string } },
  actor: Actor,
): Promise<{ now: Checkpoint; cursorKey: Buffer }> {
  const { snapshot, identity, accessRevision } = await database
    .selectNoFrom([
      sql<string>`pg_current_snapshot()`.as('snapshot'),
      databaseIdentity.as('identity'),
      database
        .selectFrom('accessRevisions')
        .select('revision')
        .where('accountId', '=', actor.id)
        .as('accessRevision'),
    ])
    .executeTakeFirstOrThrow();
  return {
    now: { snapshot, timeMs: clock.getTime().getTime() },
    cursorKey: deriveCursorKey(settings.secretKey, [identity, actor.accessVersion, accessRevision]),
  };
}
