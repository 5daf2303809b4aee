import { sql } from 'kysely';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { migrateQueue } from '../background/queue';
import { migrateDatabase, migrationLockName } from './migrate';

const test = createWorkspaceTest({ fleetSize: 11, hasBackgroundWork: false });

const waitingLocks = sql`select from pg_locks join pg_database on pg_database.oid = database
  where locktype = 'advisory' and not granted and datname = current_database()`;

test.for([
  ['the workspace', ({ database }) => migrateDatabase(database)],
  ['the task queue', ({ connection, services }) => migrateQueue(connection, services.logger)],
])('migrating %s waits for the migration of another process', async ([, migrateSchema], { workspace }) => {
  const { database } = workspace;
  const otherProcess = await database.startTransaction().execute();
  await sql`select pg_advisory_xact_lock(hashtext(${migrationLockName}))`.execute(otherProcess);

  const migration = migrateSchema(workspace);
  try {
    await expect.poll(async () => (await waitingLocks.execute(database)).rows).toHaveLength(1);
  } finally {
    await otherProcess.commit().execute();
  }
  await migration;
});
