import { expect } from 'vitest';
import { invariants } from './invariants';
import { pollOptions, type Deployment } from './startDeployment';
import type { Workload } from './startWorkload';

/** The slowest recovery is that of a notification mail that fails twice: it waits one minute, then two. */
const recoveryPollOptions = { timeout: 210_000, interval: 1000 };

async function listViolations(deployment: Deployment, workload: Workload) {
  const violations: string[] = [];
  for (const [name, checkInvariant] of Object.entries(invariants)) {
    for (const detail of await checkInvariant(deployment, workload)) violations.push(`${name}: ${detail}`);
  }
  return violations;
}

/** Expects jobs and readings to work again. Then it stops the writes, and expects every invariant to hold. */
export async function expectRecovery(deployment: Deployment, workload: Workload) {
  const { database } = deployment;
  const now = new Date().toISOString();
  const newSuccesses = database
    .selectFrom('jobs')
    .select('id')
    .where('createdAt', '>', now)
    .where('status', '=', 'succeeded');
  const newReadings = database.selectFrom('readings').select('deviceId').where('sampledAt', '>', now);
  await expect.poll(() => newSuccesses.execute(), pollOptions).not.toEqual([]);
  await expect.poll(() => newReadings.execute(), pollOptions).not.toEqual([]);

  await workload.stopWriting();
  await expect.poll(() => listViolations(deployment, workload), recoveryPollOptions).toEqual([]);
}

/** Also finds a process that a fault left with a leaked connection or a stuck task, which the other would hide. */
export async function expectCleanShutdown({ servers }: Deployment) {
  expect(await Promise.all(servers.map((server) => server.stop('SIGTERM')))).toEqual([0, 0]);
}
