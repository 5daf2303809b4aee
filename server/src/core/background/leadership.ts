import { setTimeout as delay } from 'node:timers/promises';
import { once } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Stop } from '../feature';

const checkIntervalMs = 2000;

/**
 * Calls `startAsLeader` while this process holds an advisory lock, which one process at a time can.
 * PostgreSQL releases the lock when its connection ends, so another process takes over after a crash.
 */
export function contendForLeadership(
  connection: pg.PoolConfig,
  startAsLeader: () => Stop,
  logger: Logger,
): Stop {
  const controller = new AbortController();
  const { signal } = controller;
  const waitForNextCheck = (): Promise<void> =>
    delay(checkIntervalMs, undefined, { signal }).catch(() => undefined);

  async function contendUntilDisconnected(): Promise<void> {
    const client = new pg.Client({ ...connection, connectionTimeoutMillis: 10_000, query_timeout: 10_000 });
    let stopLeading: Stop | undefined;
    // The lock is already free, so leading must not continue until the next query rejects with the same failure.
    client.on('error', () => void stopLeading?.());
    try {
      await client.connect();
      // Releases the lock when this host vanishes without closing its connection.
      await client.query(`set idle_session_timeout = '60s'`);
      while (!signal.aborted) {
        const { rows } = await client.query<{ isLeader: boolean }>(
          `select pg_try_advisory_lock(hashtext('handrail.leader')) as "isLeader"`,
        );
        if (rows[0]?.isLeader) stopLeading ??= once(startAsLeader());
        await waitForNextCheck();
      }
    } finally {
      await stopLeading?.();
      await client.end();
    }
  }

  async function contendUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await contendUntilDisconnected().catch((err: unknown) =>
        logger.warn({ err }, 'Leader connection lost'),
      );
      await waitForNextCheck();
    }
  }

  const finished = contendUntilStopped();
  return () => {
    controller.abort();
    return finished;
  };
}
