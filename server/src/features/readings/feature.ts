import type { readingEndpoints } from '@handrail/contract';
import { millisecondsInHour } from 'date-fns/constants';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { checkDevice } from './checkDevice';
import { createHealthLoader } from './deviceHealth';
import { loadHistory } from './loadHistory';
import { dropExpiredPartitions } from './partitions';
import { sampleDevices } from './sampleDevices';

/** Volumes cost a device more to read than CPU and RAM, and change more slowly. */
const roundsPerVolumeReading = 5;

export function createReadingsFeature(services: Services): Feature<typeof readingEndpoints> {
  const loadDeviceHealth = createHealthLoader(services);
  let roundCount = 0;
  return {
    handlers: {
      getDeviceHealth: ({ id }, { actor }) => loadDeviceHealth(actor, id),
      getReadingHistory: (input, { actor }) => loadHistory(services, actor, input),
    },
    queuedTasks: { checkDevice: (payload) => checkDevice(services, payload) },
    periodicTasks: [
      {
        name: 'sampleDevices',
        intervalMs: services.settings.sampleIntervalSeconds * 1000,
        run(signal) {
          const includeVolumes = roundCount % roundsPerVolumeReading === 0;
          roundCount += 1;
          return sampleDevices(services, { includeVolumes, signal });
        },
      },
      {
        name: 'dropExpiredReadings',
        intervalMs: millisecondsInHour,
        run: () => dropExpiredPartitions(services),
      },
    ],
  };
}
