import type { jobEndpoints } from '@handrail/contract';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectJobs } from './selectJobs';

export function createJobsFeature({ database }: Services): Feature<typeof jobEndpoints> {
  return {
    handlers: {
      listJobs: ({ deviceId, status, ...page }, { actor }) =>
        selectPage(selectJobs(database, actor).where(matchesFilter({ deviceId, status })), page, {
          time: 'jobs.createdAt',
          id: 'jobs.id',
        }),
      getJob: ({ id }, { actor }) => selectRecord(selectJobs(database, actor), id),
    },
  };
}
