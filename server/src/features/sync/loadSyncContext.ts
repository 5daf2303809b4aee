import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Services } from '../../core/services';
import { deriveCursorKey, type Checkpoint } from './syncCursor';

/** Differs after any restore: into another cluster or database, over the same tables, or to a point in time. */
const databaseIdentity = sql<string>`concat_ws(':',
  (pg_control_system()).system_identifier,
  (select oid from pg_database where datname = current_database()),
  'tombstones'::regclass::oid,
  (pg_control_checkpoint()).timeline_id
)`;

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
