import { computeFreePercent, type Volume } from '@handrail/contract';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import type { Services } from '../../core/services';
import type { HealthSample } from '../../fleet/records';
import { evaluateDevices } from '../alerts/evaluateDevices';
import { loadThresholdTable, resolveThresholds } from '../monitoring/thresholds';
import { createPartitions } from './partitions';

export interface DeviceSample extends HealthSample {
  deviceId: string;
  /** When the reading was requested. */
  sampledAt: Date;
}

interface Reading extends DeviceSample {
  diskFreePct: number | null;
}

function normalizePercent(value: number | null): number | null {
  return value !== null && value >= 0 && value <= 100 ? Math.round(value) : null;
}

function computeLowestFreePercent(volumes: Volume[]): number | null {
  return normalizePercent(Math.min(...volumes.map((volume) => computeFreePercent(volume) ?? Infinity)));
}

export function convertToReading({ deviceId, sampledAt, cpuPct, ramPct, volumes }: DeviceSample): Reading {
  const diskFreePct = computeLowestFreePercent(volumes ?? []);
  return {
    deviceId,
    sampledAt,
    cpuPct: normalizePercent(cpuPct),
    ramPct: normalizePercent(ramPct),
    diskFreePct,
    volumes: diskFreePct === null ? null : volumes,
  };
}

/** A reading without volumes keeps the device's last ones. One older than the stored reading is dropped. */
async function writeReadings(database: Database, readings: Reading[]): Promise<void> {
  // One array literal for each column is several times faster to encode and parse than rows.
  const encodeColumn = (getValue: (reading: Reading) => string | number | null): string =>
    `{${readings.map((reading) => getValue(reading) ?? 'null').join(',')}}`;

  await sql`with latest as (
      insert into latest_readings as stored (device_id, sampled_at, cpu_pct, ram_pct, disk_free_pct, volumes)
      select device_id, to_timestamp(epoch_ms / 1000), cpu_pct, ram_pct, disk_free_pct, volumes
      from rows from (
        unnest(${encodeColumn(({ deviceId }) => deviceId)}::bigint[]),
        unnest(${encodeColumn(({ sampledAt }) => sampledAt.getTime())}::float8[]),
        unnest(${encodeColumn(({ cpuPct }) => cpuPct)}::smallint[]),
        unnest(${encodeColumn(({ ramPct }) => ramPct)}::smallint[]),
        unnest(${encodeColumn(({ diskFreePct }) => diskFreePct)}::smallint[]),
        jsonb_array_elements(${JSON.stringify(readings.map(({ volumes }) => volumes ?? []))}::jsonb)
      ) as sample(device_id, epoch_ms, cpu_pct, ram_pct, disk_free_pct, volumes)
      on conflict (device_id) do update set
        sampled_at = excluded.sampled_at,
        cpu_pct = excluded.cpu_pct,
        ram_pct = excluded.ram_pct,
        disk_free_pct = coalesce(excluded.disk_free_pct, stored.disk_free_pct),
        volumes = case when excluded.disk_free_pct is null then stored.volumes else excluded.volumes end
      where stored.sampled_at <= excluded.sampled_at
      returning device_id, sampled_at, cpu_pct, ram_pct, disk_free_pct
    )
    insert into readings (device_id, sampled_at, cpu_pct, ram_pct, disk_free_pct) table latest`.execute(
    database,
  );
}

/** The devices whose alerts can change: those with a condition, or past the strictest threshold in use. */
async function listCandidateIds(database: Database, readings: Reading[]): Promise<string[]> {
  const table = await loadThresholdTable(database);
  const allThresholds = [resolveThresholds(table, null), ...table.values()];
  const minCpuPct = Math.min(...allThresholds.map(({ cpu }) => cpu.warning));
  const minRamPct = Math.min(...allThresholds.map(({ ram }) => ram.warning));
  const maxDiskFreePct = Math.max(...allThresholds.map(({ disk }) => disk.warning));
  const unhealthyReadings = readings.filter(
    ({ cpuPct, ramPct, diskFreePct }) =>
      (cpuPct ?? 0) >= minCpuPct || (ramPct ?? 0) >= minRamPct || (diskFreePct ?? Infinity) <= maxDiskFreePct,
  );
  const conditions = await database
    .selectFrom('alertConditions')
    .select('deviceId')
    .where(sql<boolean>`device_id = any(${readings.map(({ deviceId }) => deviceId)})`)
    .execute();
  return [...unhealthyReadings, ...conditions].map(({ deviceId }) => deviceId);
}

/** Stores `samples`, at most one for each device, and applies the alert rules, in a fixed number of statements. */
export async function recordReadings(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  samples: DeviceSample[],
): Promise<void> {
  if (samples.length === 0) return;
  const now = clock.getTime();
  const readings = samples.map(convertToReading);
  await createPartitions(database, now);
  await writeReadings(database, readings);
  const candidateIds = await listCandidateIds(database, readings);
  if (candidateIds.length === 0) return;
  await database.transaction().execute((transaction) => evaluateDevices(transaction, candidateIds, now));
}
