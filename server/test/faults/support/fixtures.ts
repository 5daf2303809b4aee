import { test as baseTest } from 'vitest';
import { startDeployment, type Deployment } from './startDeployment';
import { startWorkload, type Workload } from './startWorkload';

/** Gives each test a deployment of its own, under steady writes. */
export const test = baseTest.extend<{ deployment: Deployment; workload: Workload }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  deployment: async ({}, use) => use(await startDeployment()),
  workload: async ({ deployment }, use) => use(await startWorkload(deployment)),
});
