import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** The default socket directories of Linux distributions, and of Homebrew and source builds. */
const socketDirectories = ['/var/run/postgresql', '/tmp'];

/** Unlike psql, pg does not default to the Unix socket, which is what peer authentication needs. */
function getPsqlDefaultUrl(): string {
  const { PGHOST, PGPORT, PGUSER } = process.env;
  const port = PGPORT || '5432';
  const socketDirectory = socketDirectories.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`));
  const host = PGHOST || socketDirectory || 'localhost';
  return `postgresql:///?${new URLSearchParams({ host, port, user: PGUSER || userInfo().username })}`;
}

/** The URL of the database `name` on the server of DATABASE_URL, or else where plain `psql` connects. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || getPsqlDefaultUrl());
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
