import { pino } from 'pino';
import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  runQuery,
} from '../../../dev/workspace/databases';
import { migrateQueue } from '../../src/core/background/queue';
import { connectDatabase } from '../../src/core/database/database';
import { migrateDatabase } from '../../src/core/database/migrate';

/** Drops this run's template, and any clone of it that an interrupted test left behind. */
export async function dropTestDatabases(templateName = process.env.HANDRAIL_TEST_TEMPLATE): Promise<void> {
  if (!templateName) return;
  const databases = await runQuery<{ name: string }>('postgres', 'select datname as name from pg_database');
  for (const { name } of databases) {
    if (name.startsWith(templateName)) await dropDatabase(name);
  }
}

/** Migrates the template that `startWorkspace` clones. Vitest and Playwright call the result at teardown. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const name = generateDatabaseName('test');
  const connection = { connectionString: await createDatabase(name) };
  process.env.HANDRAIL_TEST_TEMPLATE = name;

  const logger = pino({ level: 'error' });
  const database = connectDatabase(connection, logger);
  try {
    await migrateDatabase(database).finally(() => database.destroy());
    await migrateQueue(connection, logger);
  } catch (error) {
    await dropTestDatabases(name);
    throw error;
  }
  return () => dropTestDatabases(name);
}
