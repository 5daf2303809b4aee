import { isNotNil } from 'es-toolkit';
import pMap from 'p-map';
import type { Services } from '../../core/services';
import { getFleetStatus } from '../mirror/fleetStatus';
import { ignoreFleetError } from '../monitoring/ignoreFleetError';
import { recordReadings, type DeviceSample } from './recordReadings';

const batchSize = 1000;
const concurrency = 64;

type SamplingServices = Pick<Services, 'database' | 'clock'> & {
  fleet: Pick<Services['fleet'], 'readHealth'>;
};

interface SampledDevice {
  id: string;
  fleetId: string;
}

/** Null when the device does not answer. */
async function readSample(
  { fleet, clock }: SamplingServices,
  { id, fleetId }: SampledDevice,
  includeVolumes: boolean,
): Promise<DeviceSample | null> {
  const sampledAt = clock.getTime();
  const health = await fleet.readHealth(fleetId, { includeVolumes }).catch(ignoreFleetError);
  return health && { ...health, deviceId: id, sampledAt };
}

/** Reads and records one device's CPU, RAM and volumes. Resolves to false when it does not answer. */
export async function sampleDevice(services: SamplingServices, device: SampledDevice): Promise<boolean> {
  const sample = await readSample(services, device, true);
  if (sample) await recordReadings(services, [sample]);
  return sample !== null;
}

/** One round over the online devices. A device's first reading always includes its volumes. */
export async function sampleDevices(
  services: SamplingServices,
  { includeVolumes, signal }: { includeVolumes: boolean; signal?: AbortSignal },
): Promise<void> {
  let lastId: string | undefined = '0';
  while (lastId && !signal?.aborted && (await getFleetStatus(services)).reachable) {
    const devices: (SampledDevice & { sampledAt: string | null })[] = await services.database
      .selectFrom('devices')
      .leftJoin('latestReadings', 'latestReadings.deviceId', 'devices.id')
      .select(['id', 'fleetId', 'sampledAt'])
      .where('online', '=', true)
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(batchSize)
      .execute();
    const samples = await pMap(
      devices,
      (device) =>
        signal?.aborted ? null : readSample(services, device, includeVolumes || !device.sampledAt),
      { concurrency },
    );
    await recordReadings(services, samples.filter(isNotNil));
    lastId = devices[batchSize - 1]?.id;
  }
}
