import type { jobEndpoints } from '@handrail/contract';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { cancelJob } from './cancelJobs';
import { startDispatcher } from './execution/dispatcher';
import { deleteExpiredOutput } from './output/outputChunks';
import { readJob } from './readJob';
import { selectJobs } from './selectJobs';

export function createJobsFeature(services: Services): Feature<typeof jobEndpoints> {
  const { database } = services;
  return {
    handlers: {
      listJobs: ({ deviceId, status, ...page }, { actor }) =>
        selectPage(selectJobs(database, actor).where(matchesFilter({ deviceId, status })), page, {
          time: 'jobs.createdAt',
          id: 'jobs.id',
        }),
      getJob: ({ id, offset }, { actor }) => readJob(services, actor, id, offset),
      cancelJob: ({ id }, { actor }) => cancelJob(services, actor, id),
    },
    start: () => startDispatcher(services),
    periodicTasks: [
      { name: 'deleteExpiredOutput', intervalMs: 60 * 60_000, run: () => deleteExpiredOutput(services) },
    ],
  };
}
