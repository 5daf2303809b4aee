import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { explainDatabaseError } from './explainDatabaseError';
import { SetupError } from './SetupError';

/** The default socket directories of Linux distributions, and of Homebrew and source builds. */
const socketDirectories = ['/var/run/postgresql', '/tmp'];

/** Unlike psql, pg does not default to the Unix socket, which is what peer authentication needs. */
function getPsqlDefaultUrl(): string {
  const { PGHOST, PGPORT } = process.env;
  const port = PGPORT || '5432';
  const socketDirectory = socketDirectories.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`));
  const host = PGHOST || socketDirectory || 'localhost';
  return `postgresql:///?${new URLSearchParams({ host, port })}`;
}

/** DATABASE_URL, or else where plain `psql` connects. */
export function getServerUrl(): URL {
  const text = process.env.DATABASE_URL || getPsqlDefaultUrl();
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text)) {
    throw new SetupError(
      'DATABASE_URL must have one of these forms:',
      '  postgresql://USER:PASSWORD@HOST:5432/DATABASE',
      '  postgresql:///DATABASE?host=SOCKET_DIRECTORY&user=USER',
    );
  }
  const url = new URL(text);
  // pg defaults to the USER variable, which containers leave unset.
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  return url;
}

export function getDatabaseUrl(name: string): string {
  const url = getServerUrl();
  url.pathname = `/${name}`;
  return url.href;
}

export function generateDatabaseName(purpose: string): string {
  return `handrail_${purpose}_${randomBytes(6).toString('hex')}`;
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends pg.QueryResultRow>(
  databaseName: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } catch (error) {
    throw explainDatabaseError(error, client);
  } finally {
    await client.end();
  }
}

/** Returns the new database's URL. */
export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  await runQuery(
    'postgres',
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runQuery('postgres', `drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
