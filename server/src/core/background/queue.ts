import { addAbortListener, once } from 'node:events';
import { mapValues } from 'es-toolkit';
import {
  Logger as WorkerLogger,
  run,
  runMigrations,
  type Runner,
  type Task,
  type TaskList,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { createPool, type Database } from '../database/database';
import { migrationLockName } from '../database/migrate';

const concurrency = 4;

interface TaskOptions {
  /** Attempt n + 1 follows attempt n after e^n seconds. */
  maxAttempts?: number;
  /** Replaces a waiting task that has the same key. */
  key?: string;
  /** A task with a higher value waits for those with a lower one. */
  priority?: number;
}

/** Within a transaction, the task is queued only if that commits. `payload` holds ids, never secrets. */
export async function enqueueTask(
  database: Database,
  name: string,
  payload: object,
  { maxAttempts = 10, key, priority = 0 }: TaskOptions = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
    max_attempts => ${maxAttempts}, job_key => ${key ?? null}, priority => ${priority})`.execute(database);
}

/** Omits graphile-worker's messages, which quote errors and so would bypass the logger's serializer. */
function adaptLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, _message, details) => {
    if (level === 'error') logger.error({ err: details?.error ?? details?.fatalError }, 'Task queue error');
  });
}

export async function migrateQueue(connection: PoolConfig, logger: Logger): Promise<void> {
  const pgPool = createPool(connection, logger);
  const lockHolder = await pgPool.connect();
  try {
    // graphile-worker does not serialize the creation of its schema between processes.
    await lockHolder.query('select pg_advisory_lock(hashtext($1))', [migrationLockName]);
    await runMigrations({ pgPool, logger: adaptLogger(logger) });
  } finally {
    lockHolder.release();
    await pgPool.end();
  }
}

/** graphile-worker stores the message of a task's error in the database, so the original is only its cause. */
function wrapTaskErrors(task: Task): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (cause) {
      throw new Error(`Task ${helpers.job.task_identifier} failed`, { cause });
    }
  };
}

/** `runner.promise` alone can stay pending forever after a failure to save a task's result. */
function waitForStop({ promise, events }: Runner): Promise<unknown> {
  const workersStopped = Promise.race([
    once(events, 'pool:gracefulShutdown:complete'),
    once(events, 'pool:gracefulShutdown:error'),
  ]);
  return Promise.race([promise, Promise.all([once(events, 'pool:fatalError'), workersStopped])]);
}

/**
 * Runs queued tasks until `signal` aborts or one of the queue's own queries fails, and is then called again.
 * Only the leader calls it, so a task that is locked at the start was abandoned by an earlier call.
 */
export async function runQueue(
  connection: PoolConfig,
  taskList: TaskList,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  // The additional connection listens for new tasks.
  const pgPool = createPool({ ...connection, max: concurrency + 1 }, logger);
  try {
    // graphile-worker itself would keep these locks for four hours.
    await pgPool.query(`select graphile_worker.force_unlock_workers(
      array(select locked_by from graphile_worker.jobs where locked_by is not null))`);
    const runner = await run({
      pgPool,
      taskList: mapValues(taskList, (task) => task && wrapTaskErrors(task)),
      concurrency,
      parsedCronItems: [],
      noHandleSignals: true,
      // Without batching, a failure to save a task's result is an unhandled rejection. With it, the runner stops.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: adaptLogger(logger),
    });
    // `stop` rejects when the runner has already stopped.
    const stopRunner = (): void => void runner.stop().catch(() => undefined);
    // A fetch whose response was lost has locked a task that no worker received.
    runner.events.on('worker:getJob:error', stopRunner);
    // The workers stop by themselves, but the runner's cron timer would run forever.
    runner.events.on('pool:fatalError', stopRunner);
    addAbortListener(signal, stopRunner);
    await waitForStop(runner);
    signal.removeEventListener('abort', stopRunner);
  } finally {
    await pgPool.end();
  }
}
