import { isNotNil } from 'es-toolkit';
import { sql } from 'kysely';
import pMap from 'p-map';
import type { Database } from '../../core/database/database';
import type { Services } from '../../core/services';
import { ignoreFleetError } from '../../fleet/recoverFrom';
import { getFleetStatus } from '../mirror/fleetStatus';
import { recordReadings, type DeviceSample } from './recordReadings';

const batchSize = 2000;
const requestConcurrency = 64;
const batchConcurrency = 3;

type SamplingServices = Pick<Services, 'database' | 'clock'> & {
  fleet: Pick<Services['fleet'], 'readHealth'>;
};

interface SampledDevice {
  id: string;
  fleetId: string;
}

interface RoundOptions {
  includeVolumes: boolean;
  signal?: AbortSignal;
}

/** Null when the device does not answer. */
async function readSample(
  { fleet, clock }: SamplingServices,
  { id, fleetId }: SampledDevice,
  includeVolumes: boolean,
): Promise<DeviceSample | null> {
  const sampledAt = clock.getTime();
  const health = await fleet.readHealth(fleetId, { includeVolumes }).catch(ignoreFleetError);
  return health && { deviceId: id, sampledAt, ...health };
}

/** Reads and records one device's CPU, RAM and volumes. Resolves to false when it does not answer. */
export async function sampleDevice(services: SamplingServices, device: SampledDevice): Promise<boolean> {
  const sample = await readSample(services, device, true);
  if (sample) await recordReadings(services, [sample]);
  return sample !== null;
}

function listOnlineDevices(
  database: Database,
  afterId: string,
): Promise<(SampledDevice & { isNew: boolean })[]> {
  return (
    database
      .selectFrom('devices')
      // Without its own lower bound, a merge join would read latest_readings from the start for every batch.
      .leftJoin('latestReadings', (join) => join.onRef('deviceId', '=', 'id').on('deviceId', '>', afterId))
      .select(['id', 'fleetId', sql<boolean>`device_id is null`.as('isNew')])
      .where('online', '=', true)
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(batchSize)
      .execute()
  );
}

/** A device's first reading always includes its volumes. */
async function* readBatches(
  services: SamplingServices,
  { includeVolumes, signal }: RoundOptions,
): AsyncIterable<DeviceSample[]> {
  let lastId: string | undefined = '0';
  while (lastId && !signal?.aborted && (await getFleetStatus(services)).reachable) {
    const devices = await listOnlineDevices(services.database, lastId);
    const samples = await pMap(
      devices,
      (device) => (signal?.aborted ? null : readSample(services, device, includeVolumes || device.isNew)),
      { concurrency: requestConcurrency },
    );
    yield samples.filter(isNotNil);
    lastId = devices[batchSize - 1]?.id;
  }
}

/** One round over the online devices. The next batch is read while earlier ones are being recorded. */
export async function sampleDevices(services: SamplingServices, options: RoundOptions): Promise<void> {
  await pMap(readBatches(services, options), (samples) => recordReadings(services, samples), {
    concurrency: batchConcurrency,
  });
}
