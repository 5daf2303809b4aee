import type { syncEndpoints } from '@handrail/contract';
import { millisecondsInHour } from 'date-fns/constants';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { readChanges } from './readChanges';
import { deleteOldTombstones } from './tombstones';

export function createSyncFeature(services: Services): Feature<typeof syncEndpoints> {
  return {
    handlers: { getChanges: (input, { actor }) => readChanges(services, actor, input) },
    periodicTasks: [
      {
        name: 'deleteOldTombstones',
        intervalMs: millisecondsInHour,
        run: () => deleteOldTombstones(services),
      },
    ],
  };
}
