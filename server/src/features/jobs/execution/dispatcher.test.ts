import { once } from 'node:events';
import { actionTimeoutSeconds } from '@handrail/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { createWorkspaceTest } from '../../../../test/support/fixtures';
import { createLatch, waitForJob } from '../../../../test/support/features/jobs';
import type { Workspace } from '../../../../test/support/workspace';
import type { Stop } from '../../../core/feature';
import { startDispatcher } from './dispatcher';
import { claimJobs } from './leases';

/** Each test starts its own dispatchers, which stand for server processes. */
const test = createWorkspaceTest({ hasBackgroundWork: false }).extend<{ addDispatcher: () => Stop }>({
  addDispatcher: async ({ workspace }, use) => {
    const stops: Stop[] = [];
    await use(() => {
      const stop = startDispatcher(workspace.services);
      stops.push(stop);
      return stop;
    });
    await Promise.all(stops.map((stop) => stop()));
  },
});

async function queueJob(workspace: Workspace, command = 'echo started') {
  const { id } = await workspace.findDevice('SRV-WEB-01');
  return workspace.technician.runAction({
    id,
    actionKey: 'runCommand',
    parameters: { shell: 'sh', command },
  });
}

async function startBlockedJob(workspace: Workspace, ending: 'hang' | Promise<void> = 'hang') {
  workspace.fleet.controls.overrideOperations({ ending });
  return waitForJob(workspace.technician, await queueJob(workspace), (job) => job.startedAt && job.output);
}

async function startUnresponsiveJob(workspace: Workspace) {
  vi.spyOn(workspace.fleet, 'runOperation').mockImplementation(async (_deviceId, _operation, observer) => {
    observer.onStart();
    observer.onOutput('started\n');
    await once(observer.signal, 'abort');
    observer.onAbortTimeout?.();
    throw observer.signal.reason;
  });
  return waitForJob(workspace.technician, await queueJob(workspace), (job) => job.output);
}

test('with three dispatchers, every job runs exactly once', async ({ workspace, addDispatcher }) => {
  const jobs = await Promise.all(
    Array.from({ length: 30 }, (_, index) => queueJob(workspace, `echo ${index}`)),
  );
  for (let count = 0; count < 3; count += 1) addDispatcher();
  for (const [index, job] of jobs.entries()) {
    expect(await waitForJob(workspace.technician, job)).toMatchObject({
      status: 'succeeded',
      output: `${index}\n`,
    });
  }
  expect(workspace.fleet.controls.listOperations()).toHaveLength(30);
});

test('a queued job does not run once its author has lost the right', async ({ workspace, addDispatcher }) => {
  const { controls } = workspace.fleet;
  const job = await queueJob(workspace);
  controls.setGroupRights('technician', controls.findGroup('Northwind').id, ['inspect']);
  await workspace.reconcile();
  addDispatcher();
  expect((await waitForJob(workspace.admin, job)).statusDetail).toMatch(
    /no longer has permission. Nothing ran/,
  );
  expect(controls.listOperations()).toEqual([]);
});

test('the rest of a bulk run does not run once its author may no longer start one', async ({
  workspace,
  addDispatcher,
}) => {
  const { database, technician } = workspace;
  const { id } = await workspace.findDevice('SRV-WEB-01');
  const { jobs } = await technician.createBatch({ actionKey: 'flushDns', deviceIds: [id] });
  await database.updateTable('accounts').set({ role: 'helpdesk' }).where('id', '=', technician.id).execute();
  addDispatcher();
  expect((await waitForJob(workspace.admin, jobs[0]!)).statusDetail).toMatch(/no longer has permission/);
});

test('a queued job is cancelled at once', async ({ workspace }) => {
  const { id } = await queueJob(workspace);
  expect(await workspace.technician.cancelJob({ id })).toMatchObject({
    status: 'cancelled',
    startedAt: null,
  });
  expect(await claimJobs(workspace.services, 1)).toEqual([]);
});

test('a job that was queued before a long outage does not run after it', async ({
  workspace,
  addDispatcher,
}) => {
  const job = await queueJob(workspace);
  workspace.clock.advance(millisecondsInHour);
  addDispatcher();
  expect((await waitForJob(workspace.technician, job)).statusDetail).toBe(
    'It waited too long to start. Nothing ran.',
  );
  expect(workspace.fleet.controls.listOperations()).toEqual([]);
});

test('the job of a crashed process fails as unknown and is not dispatched again', async ({
  workspace,
  addDispatcher,
}) => {
  const job = await queueJob(workspace);
  await claimJobs(workspace.services, 1);
  await workspace.database
    .updateTable('jobRuns')
    .set({ leaseExpiresAt: new Date(0) })
    .execute();
  addDispatcher();
  expect((await waitForJob(workspace.technician, job)).statusDetail).toMatch(/^Outcome unknown/);
  expect(workspace.fleet.controls.listOperations()).toEqual([]);
});

test('a running job renews its lease without a new version of the job', async ({
  workspace,
  addDispatcher,
}) => {
  addDispatcher();
  const latch = createLatch();
  const { id, version } = await startBlockedJob(workspace, latch.opened);
  const readLease = () =>
    workspace.database.selectFrom('jobRuns').select('leaseExpiresAt').executeTakeFirstOrThrow();
  const firstLease = await readLease();
  await expect.poll(readLease).not.toEqual(firstLease);
  expect(await workspace.technician.getJob({ id })).toMatchObject({ status: 'running', version });
  latch.open();
});

test('a shutdown ends a running job as unknown and keeps its output', async ({
  workspace,
  addDispatcher,
}) => {
  const stopDispatcher = addDispatcher();
  const { id } = await startBlockedJob(workspace);
  await stopDispatcher();
  expect(await workspace.technician.getJob({ id })).toMatchObject({
    status: 'failed',
    statusDetail: 'Outcome unknown. The workspace server was stopped.',
    output: 'started\n',
  });
});

test('an outcome is saved although the connection drops during the first attempt', async ({
  workspace,
  addDispatcher,
}) => {
  const { database, technician } = workspace;
  addDispatcher();
  const latch = createLatch();
  const job = await startBlockedJob(workspace, latch.opened);
  await database.transaction().execute(async (transaction) => {
    await sql`lock table audit_entries`.execute(transaction);
    latch.open();
    const terminateWaiters = sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event = 'relation'`;
    await expect.poll(async () => (await terminateWaiters.execute(database)).rows).toHaveLength(1);
  });
  expect(await waitForJob(technician, job)).toMatchObject({ status: 'succeeded', output: 'started\n' });
  expect(workspace.fleet.controls.listOperations()).toHaveLength(1);
});

test('a job is stopped at its time limit', async ({ workspace, addDispatcher }) => {
  addDispatcher();
  const job = await startBlockedJob(workspace);
  workspace.clock.advance(actionTimeoutSeconds * 1000);
  expect(await waitForJob(workspace.technician, job)).toMatchObject({
    status: 'failed',
    statusDetail: 'Stopped at its time limit.',
  });
});

test('a cancellation that the device does not confirm says so', async ({ workspace, addDispatcher }) => {
  addDispatcher();
  const { id } = await startUnresponsiveJob(workspace);
  await workspace.technician.cancelJob({ id });
  expect(await waitForJob(workspace.technician, { id })).toMatchObject({
    status: 'cancelled',
    statusDetail: expect.stringContaining('may still be running'),
  });
});

test('a stop at the time limit that the device does not confirm says so', async ({
  workspace,
  addDispatcher,
}) => {
  addDispatcher();
  const job = await startUnresponsiveJob(workspace);
  workspace.clock.advance(actionTimeoutSeconds * 1000);
  expect((await waitForJob(workspace.technician, job)).statusDetail).toMatch(
    /time limit.*may still be running/,
  );
});

test('losing the fleet server during a job leaves its outcome unknown', async ({
  workspace,
  addDispatcher,
}) => {
  addDispatcher();
  const job = await startBlockedJob(workspace);
  workspace.fleet.controls.setReachable(false);
  expect((await waitForJob(workspace.technician, job)).statusDetail).toBe(
    "Outcome unknown. MeshCentral couldn't be reached.",
  );
});

test('losing the fleet server before a job means that nothing ran', async ({ workspace, addDispatcher }) => {
  workspace.fleet.controls.setReachable(false);
  addDispatcher();
  const job = await waitForJob(workspace.technician, await queueJob(workspace));
  expect(job.statusDetail).toBe("MeshCentral couldn't be reached. Nothing ran.");
});

test.for([
  { consent: 'granted', status: 'succeeded', statusDetail: null },
  {
    consent: 'denied',
    status: 'failed',
    statusDetail: "The person at the device didn't allow it. Nothing ran.",
  },
] as const)(
  'a job waits visibly until consent is $consent',
  async ({ consent, ...outcome }, { workspace, addDispatcher }) => {
    const { controls } = workspace.fleet;
    const groupId = controls.findGroup('Northwind').id;
    controls.setConsent(groupId, 'pending');
    addDispatcher();
    const job = await waitForJob(
      workspace.technician,
      await queueJob(workspace),
      ({ statusDetail }) => statusDetail,
    );
    expect(job.statusDetail).toMatch(/^Waiting for consent/);
    controls.setConsent(groupId, consent);
    expect(await waitForJob(workspace.technician, job)).toMatchObject(outcome);
  },
);
