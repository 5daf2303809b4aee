import { setTimeout as delay } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { pickInteger, pickItem } from '../../../dev/fleet/noise';
import { expectRecovery } from './support/expectRecovery';
import { test } from './support/fixtures';

const killCount = 25;
const firstSeed = Number(process.env.FAULT_SEED ?? 0) * killCount;

test(`the workspace survives SIGKILL at ${killCount} seeded moments`, async ({ deployment, workload }) => {
  const { database, fleet, proxies, servers } = deployment;
  for (const seed of range(firstSeed, firstSeed + killCount)) {
    await delay(pickInteger(seed, 'interval', 0, 1500));
    const server = pickItem(seed, 'server', [await deployment.waitForLeader(), ...servers]);
    const waitForWork = pickItem(seed, 'work', [
      () => fleet.waitForExecution(),
      () => proxies.smtp.waitForConnection(),
      () => workload.client.waitForRequestTo(server),
    ]);
    await waitForWork();
    await delay(pickInteger(seed, 'offset', 0, 20));
    await server.stop('SIGKILL');
    await server.start();
  }

  await expectRecovery(deployment, workload);
  // Otherwise no kill interrupted any work, and the test showed nothing.
  const interruptedJobs = database
    .selectFrom('jobs')
    .select('id')
    .where('statusDetail', 'like', 'Outcome unknown.%');
  expect(await interruptedJobs.execute()).not.toEqual([]);
});
