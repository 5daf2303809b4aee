import pg from 'pg';
import { createDatabase, getDatabaseUrl, getServerUrl, runQuery } from './databases';
import { SetupError } from './SetupError';

const markerTable = 'dev_workspace_marker';
const missingDatabaseSqlState = '3D000';

async function listTables(databaseName: string): Promise<string[]> {
  const tables = await runQuery<{ name: string }>(
    databaseName,
    `select tablename as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  return tables.map(({ name }) => name);
}

/**
 * Returns the URL of the dev database, creating it if it is missing. Refuses a database that has tables but
 * no marker, because a simulated fleet would mark every real device in it as removed.
 */
export async function claimDevDatabase(): Promise<string> {
  const name = decodeURIComponent(getServerUrl().pathname.slice(1)) || 'handrail_dev';
  const tables = await listTables(name).catch(async (error: unknown): Promise<string[]> => {
    if (!(error instanceof pg.DatabaseError && error.code === missingDatabaseSqlState)) throw error;
    await createDatabase(name);
    return [];
  });

  if (tables.length === 0) {
    await runQuery(name, `create table ${markerTable} ()`);
  } else if (!tables.includes(markerTable)) {
    throw new SetupError(
      `Database "${name}" has tables that "npm run dev" did not create, so it was left untouched.`,
      'Set DATABASE_URL to a database that is empty or does not exist yet.',
    );
  }
  return getDatabaseUrl(name);
}
