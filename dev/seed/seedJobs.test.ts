import { isJobActive } from '@handrail/contract';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../server/test/support/fixtures';
import { seedJobs } from './seedJobs';

const test = createWorkspaceTest({ hasBackgroundWork: false });

test('the seeded history holds only finished jobs, each with output', async ({ workspace }) => {
  const { admin } = workspace;
  const devices = await workspace.database.selectFrom('devices').selectAll().orderBy('id').execute();
  await seedJobs({ ...workspace, devices, accounts: workspace });

  const { items } = await admin.listJobs({});
  const jobs = await Promise.all(items.map(({ id }) => admin.getJob({ id })));
  expect(jobs).toHaveLength(12);
  expect(jobs.filter((job) => isJobActive(job) || !job.output)).toEqual([]);
});
