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
