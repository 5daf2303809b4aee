import { sql } from 'kysely';
import { expect } from 'vitest';
import { expectCleanShutdown, expectRecovery } from './support/expectRecovery';
import { test } from './support/fixtures';
import { pollOptions, requesterEmail } from './support/startDeployment';

test('a reply that a killed leader was sending is sent by the next', async ({ deployment, workload }) => {
  const leader = await deployment.waitForLeader();
  await deployment.stallMailTo(requesterEmail);
  await leader.stop('SIGKILL');

  await expectRecovery(deployment, workload);
});

test('SIGTERM stops a leader cleanly while no agent answers', async ({ deployment }) => {
  const { peer } = deployment.fleet;
  const leader = await deployment.waitForLeader();
  peer.agentAnswers = {};
  peer.requests.length = 0;
  await expect.poll(() => peer.requests.map(({ type }) => type), pollOptions).toContain('cpuinfo');

  expect(await leader.stop('SIGTERM')).toBe(0);
});

test('SIGTERM stops both servers cleanly while PostgreSQL is down', async ({ deployment, workload }) => {
  await deployment.fleet.waitForExecution();
  await deployment.postgres.stop('immediate');
  await expect.poll(() => workload.client.temporaryErrorCount, pollOptions).toBeGreaterThan(0);

  await expectCleanShutdown(deployment);
});

test('SIGTERM stops a leader cleanly after several task results were lost during a slow task', async ({
  deployment,
  workload,
}) => {
  const { database, proxies } = deployment;
  const leader = await deployment.waitForLeader();
  await deployment.stallMailTo(requesterEmail);
  // The queue deletes a completed task. The sleep lets a second deletion start before the first fails.
  await sql`create function refuse_deletion() returns trigger language plpgsql
      as $$ begin perform pg_sleep(3); raise exception 'Refused'; end $$;
    create trigger refuse_deletion before delete on graphile_worker._private_jobs
      for each row execute function refuse_deletion()`.execute(database);
  const countDeletions = async () =>
    (await sql`select pid from pg_stat_activity where wait_event = 'PgSleep'`.execute(database)).rows.length;
  await expect.poll(countDeletions, pollOptions).toBeGreaterThan(1);
  await expect.poll(countDeletions, pollOptions).toBe(0);
  proxies.smtp.startOutage();
  await workload.stopWriting();

  expect(await leader.stop('SIGTERM')).toBe(0);
});
