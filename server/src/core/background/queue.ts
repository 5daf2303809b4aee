import { Logger as WorkerLogger, run, runMigrations, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { createPool, type Database } from '../database/database';
import type { Stop } from '../feature';

const concurrency = 4;

interface TaskOptions {
  /** Attempt n + 1 follows attempt n after e^n seconds. */
  maxAttempts?: number;
  /** Replaces a waiting task that has the same key. */
  key?: string;
}

/** Within a transaction, the task is queued only if that commits. `payload` holds ids, never secrets. */
export async function enqueueTask(
  database: Database,
  name: string,
  payload: object,
  { maxAttempts = 10, key }: TaskOptions = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
    max_attempts => ${maxAttempts}, job_key => ${key ?? null})`.execute(database);
}

function adaptLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message));
}

export async function migrateQueue(connection: PoolConfig, logger: Logger): Promise<void> {
  const pgPool = createPool(connection, logger);
  const lockHolder = await pgPool.connect();
  try {
    // graphile-worker does not serialize the creation of its schema between processes.
    await lockHolder.query(`select pg_advisory_lock(hashtext('handrail.migrateQueue'))`);
    await runMigrations({ pgPool, logger: adaptLogger(logger) });
  } finally {
    lockHolder.release();
    await pgPool.end();
  }
}

export async function startQueue(connection: PoolConfig, taskList: TaskList, logger: Logger): Promise<Stop> {
  const pgPool = createPool({ ...connection, max: concurrency }, logger);
  const runner = await run({
    pgPool,
    taskList,
    concurrency,
    parsedCronItems: [],
    noHandleSignals: true,
    // Only with batching does graphile-worker retry the saving of a task's result, and await it in `stop`.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: adaptLogger(logger),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
