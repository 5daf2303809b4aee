import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { AlertTables } from './tables/alerts';
import type { AuthTables } from './tables/auth';
import type { DeviceTables } from './tables/devices';
import type { FoundationTables } from './tables/foundation';
import type { JobTables } from './tables/jobs';
import type { NoteTables } from './tables/notes';
import type { NotificationTables } from './tables/notifications';
import type { OverviewTables } from './tables/overview';
import type { RemoteTables } from './tables/remote';
import type { SearchTables } from './tables/search';
import type { TicketTables } from './tables/tickets';

export interface Tables
  extends
    AlertTables,
    AuthTables,
    DeviceTables,
    FoundationTables,
    JobTables,
    NoteTables,
    NotificationTables,
    OverviewTables,
    RemoteTables,
    SearchTables,
    TicketTables {}

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

const { TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());

/** A connection stays busy until the event loop reads its result, so background work exhausts the default 10. */
const poolSize = 20;

const sessionSettings = `
  -- JIT compilation takes longer than any query here runs.
  set jit = off;
  -- By default, a host that loses power or its network keeps its locks for two hours.
  set tcp_keepalives_idle = '30s';
  set tcp_keepalives_interval = '10s';
  set tcp_keepalives_count = 3;
  set tcp_user_timeout = '60s'`;

export function createPool(connection: pg.PoolConfig, logger: Logger): pg.Pool {
  // An unhandled "error" event would end the process when PostgreSQL restarts.
  const logError = ({ message }: Error): void =>
    logger.warn({ reason: message }, 'PostgreSQL connection lost');
  const pool = new pg.Pool({
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // When Kysely's own hook fails, it never releases the connection, which shrinks the pool permanently.
    onConnect: (client) => client.query(sessionSettings),
    ...connection,
  });
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function connectDatabase(connection: pg.PoolConfig, logger: Logger): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPool({ max: poolSize, ...connection, types }, logger) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}

export function violatesConstraint(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
