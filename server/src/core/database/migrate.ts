import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { foundation } from './migrations/0001_foundation';
import { devices } from './migrations/0002_devices';
import { access } from './migrations/0003_access';
import { auth } from './migrations/0004_auth';
import { alerts } from './migrations/0005_alerts';
import { tickets } from './migrations/0006_tickets';
import { jobs } from './migrations/0007_jobs';
import { notifications } from './migrations/0008_notifications';
import { overview } from './migrations/0009_overview';
import { notes } from './migrations/0010_notes';
import { remote } from './migrations/0011_remote';
import { search } from './migrations/0012_search';

const statementsByMigration = {
  '0001_foundation': foundation,
  '0002_devices': devices,
  '0003_access': access,
  '0004_auth': auth,
  '0005_alerts': alerts,
  '0006_tickets': tickets,
  '0007_jobs': jobs,
  '0008_notifications': notifications,
  '0009_overview': overview,
  '0010_notes': notes,
  '0011_remote': remote,
  '0012_search': search,
};

const migrations = Object.fromEntries(
  Object.entries(statementsByMigration).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (database) => void (await sql.raw(statements).execute(database)) },
  ]),
);

/** Also held while the task queue migrates: Migrator inspects every table, and fails when one is renamed meanwhile. */
export const migrationLockName = 'handrail.migrate';

/** Applies pending migrations in one transaction, under a lock, so several processes can start at once. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.transaction().execute(async (lockHolder) => {
    await sql`select pg_advisory_xact_lock(hashtext(${migrationLockName}))`.execute(lockHolder);
    const migrator = new Migrator({ db: database, provider: { getMigrations: async () => migrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
