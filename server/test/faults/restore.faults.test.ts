import { batchConcurrency } from '@handrail/contract';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { createLatch } from '../support/features/jobs';
import { expectRecovery } from './support/expectRecovery';
import { test } from './support/fixtures';
import { pollOptions, type Deployment } from './support/startDeployment';

async function restoreIntoNewCluster(deployment: Deployment) {
  await deployment.killServers();
  await deployment.postgres.restoreBackup();
  await deployment.startServers();
}

function waitForJobs({ database }: Deployment) {
  return expect.poll(() => database.selectFrom('jobRuns').select('jobId').execute(), pollOptions).toEqual([]);
}

test('a pg_dump of a used workspace restores to a working one', async ({ deployment, workload }) => {
  await workload.stopWriting();
  await deployment.postgres.createBackup();

  await restoreIntoNewCluster(deployment);

  await workload.startWriting();
  await expectRecovery(deployment, workload);
});

test('a job that was queued at the backup does not run again after the restore', async ({
  deployment,
  workload,
}) => {
  const { database, fleet } = deployment;
  const deviceCount = batchConcurrency + 2;
  const command = 'bulk command';
  const countExecutions = () => fleet.executions.filter(({ source }) => source === command).length;
  await workload.stopWriting();
  for (const index of range(deviceCount)) fleet.addDevice(`bulk-${index}`);
  const devices = database.selectFrom('devices').select('id').where('name', 'like', 'bulk-%');
  await expect.poll(() => devices.execute(), pollOptions).toHaveLength(deviceCount);
  const deviceIds = (await devices.execute()).map(({ id }) => id);

  const exitLatch = createLatch();
  fleet.exitBarrier = exitLatch.opened;
  await workload.client.sendRequest((api) =>
    api.createBatch({ deviceIds, actionKey: 'runCommand', parameters: { shell: 'sh', command } }),
  );
  await expect.poll(countExecutions, pollOptions).toBe(batchConcurrency);
  await deployment.postgres.createBackup();
  exitLatch.open();
  await waitForJobs(deployment);

  await restoreIntoNewCluster(deployment);

  await waitForJobs(deployment);
  expect(countExecutions()).toBe(deviceCount);
});
