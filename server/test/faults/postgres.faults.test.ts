import { setTimeout as delay } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { pickInteger } from '../../../dev/fleet/noise';
import { expectCleanShutdown, expectRecovery } from './support/expectRecovery';
import { test } from './support/fixtures';
import { requesterEmail } from './support/startDeployment';

const outages = [
  { mode: 'fast', durationMs: 0 },
  { mode: 'immediate', durationMs: 0 },
  { mode: 'fast', durationMs: 2000 },
  // Longer than the pool's connection timeout and a job's lease.
  { mode: 'immediate', durationMs: 21_000 },
] as const;

test('the workspace survives restarts and crashes of PostgreSQL', async ({ deployment, workload }) => {
  const { fleet, postgres, proxies } = deployment;
  for (const { mode, durationMs } of outages) {
    await deployment.stallMailTo(requesterEmail);
    await fleet.waitForExecution();
    await postgres.stop(mode);
    // Ends the stalled task while its result cannot be saved.
    proxies.smtp.startOutage();
    await delay(durationMs);
    proxies.smtp.endOutage();
    await postgres.start();
    await workload.waitForWrites();
  }

  await expectRecovery(deployment, workload);
  await expectCleanShutdown(deployment);
});

test('the workspace survives the loss of single PostgreSQL connections', async ({ deployment, workload }) => {
  await deployment.database.connection().execute(async (connection) => {
    for (const seed of range(300)) {
      await sql`select pg_terminate_backend(pid) from (
        select pid from pg_stat_activity where usename = current_user and pid <> pg_backend_pid()
        order by query_start desc offset ${pickInteger(seed, 'connection', 0, 3)} limit 1
      ) as recently_used`.execute(connection);
      await delay(pickInteger(seed, 'interval', 0, 80));
    }
  });

  await expectRecovery(deployment, workload);
  await expectCleanShutdown(deployment);
});
