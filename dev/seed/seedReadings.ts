import { minutesInDay } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { createPartitions, readingRetentionDays } from '../../server/src/features/readings/partitions';
import {
  convertToReading,
  recordReadings,
  type DeviceSample,
} from '../../server/src/features/readings/recordReadings';
import { computeHealth } from '../fleet/computeHealth';
import type { SimulatedDevice } from '../fleet/SimulatedDevice';
import { pastIncidents } from './pastIncidents';
import type { SeedContext } from './SeedContext';

/** Newest first. Each chart gets one reading for each of its points, which is a thirtieth of a real week. */
const sampleAgesMinutes = [
  ...range(0, 60),
  // Going straight from a 1-minute to a 10-minute step can leave a gap in the 24-hour chart.
  ...range(60, 90, 5),
  ...range(90, minutesInDay, 10),
  ...range(minutesInDay, readingRetentionDays * minutesInDay, 60),
];

/** Laptops sleep at night. */
function isAway({ kind, lastSeenAt }: SimulatedDevice, time: Date, ageMinutes: number): boolean {
  const isNight = time.getUTCHours() < 7 || time.getUTCHours() >= 19;
  return (lastSeenAt !== null && time > lastSeenAt) || (kind === 'laptop' && isNight && ageMinutes > 60);
}

function listSamples(deviceId: string, device: SimulatedDevice, now: Date): DeviceSample[] {
  const incidents = pastIncidents.filter(({ deviceName }) => deviceName === device.name);
  return sampleAgesMinutes.flatMap((ageMinutes) => {
    const sampledAt = subMinutes(now, ageMinutes);
    const incident = incidents.find(
      ({ startMinutesAgo, endMinutesAgo }) => endMinutesAgo < ageMinutes && ageMinutes <= startMinutesAgo,
    );
    if (isAway(device, sampledAt, ageMinutes) || incident?.cause === 'offline') return [];
    const fault = incident ? { resource: incident.cause, startTime: 0, endTime: Infinity } : device.fault;
    return { deviceId, sampledAt, ...computeHealth({ ...device, fault }, sampledAt) };
  });
}

export async function seedReadings({ services, fleet, devices }: SeedContext): Promise<void> {
  const now = services.clock.getTime();
  const histories = devices.map(({ id, fleetId }) => listSamples(id, fleet.controls.getDevice(fleetId), now));
  const pastReadings = histories.flatMap((samples) => samples.slice(1)).map(convertToReading);
  const rowsJson = JSON.stringify(pastReadings, ['deviceId', 'sampledAt', 'cpuPct', 'ramPct', 'diskFreePct']);

  await createPartitions(services.database, now, readingRetentionDays);
  await sql`insert into readings (device_id, sampled_at, cpu_pct, ram_pct, disk_free_pct)
    select * from json_to_recordset(${rowsJson})
      as r("deviceId" bigint, "sampledAt" timestamptz, "cpuPct" int, "ramPct" int, "diskFreePct" int)`.execute(
    services.database,
  );
  await recordReadings(
    services,
    histories.flatMap((samples) => samples.slice(0, 1)),
  );
}
