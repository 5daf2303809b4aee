import { computeFreePercent, type Volume } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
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

/** True for a reading that reaches the strictest warning threshold in use. */
async function buildUnhealthyFilter(database: Database): Promise<RawBuilder<boolean>> {
  const table = await loadThresholdTable(database);
  const allThresholds = [resolveThresholds(table, null), ...table.values()];
  return sql`(cpu_pct >= ${Math.min(...allThresholds.map(({ cpu }) => cpu.warning))}
    or ram_pct >= ${Math.min(...allThresholds.map(({ ram }) => ram.warning))}
    or disk_free_pct <= ${Math.max(...allThresholds.map(({ disk }) => disk.warning))})`;
}

/**
 * A reading without volumes keeps the device's last ones, and one older than the stored reading is dropped.
 * Returns the ids of the devices whose alerts can change: those that are unhealthy or have a condition.
 */
async function writeReadings(database: Database, readings: Reading[]): Promise<string[]> {
  const isUnhealthy = await buildUnhealthyFilter(database);
  const encodeArray = (getValue: (reading: Reading) => string | number | null): string =>
    `{${readings.map((reading) => getValue(reading) ?? 'null').join(',')}}`;
  const volumeLines = readings.map(({ volumes }) => JSON.stringify(volumes ?? [])).join('\n');

  const { rows } = await sql<{ deviceId: string }>`with latest as (
      insert into latest_readings as stored (device_id, sampled_at, cpu_pct, ram_pct, disk_free_pct, volumes)
      select device_id, to_timestamp(epoch_ms / 1000.0::float8), cpu_pct, ram_pct, disk_free_pct, volumes::jsonb
      from rows from (
        unnest(${encodeArray(({ deviceId }) => deviceId)}::bigint[]),
        unnest(${encodeArray(({ sampledAt }) => sampledAt.getTime())}::bigint[]),
        unnest(${encodeArray(({ cpuPct }) => cpuPct)}::smallint[]),
        unnest(${encodeArray(({ ramPct }) => ramPct)}::smallint[]),
        unnest(${encodeArray(({ diskFreePct }) => diskFreePct)}::smallint[]),
        string_to_table(${volumeLines}, chr(10))
      ) as sample(device_id, epoch_ms, cpu_pct, ram_pct, disk_free_pct, volumes)
      on conflict (device_id) do update set
        sampled_at = excluded.sampled_at,
        cpu_pct = excluded.cpu_pct,
        ram_pct = excluded.ram_pct,
        disk_free_pct = coalesce(excluded.disk_free_pct, stored.disk_free_pct),
        volumes = case when excluded.disk_free_pct is null then stored.volumes else excluded.volumes end
      where stored.sampled_at <= excluded.sampled_at
      returning device_id, sampled_at, cpu_pct, ram_pct, disk_free_pct
    ), history as (
      insert into readings (device_id, sampled_at, cpu_pct, ram_pct, disk_free_pct) table latest
    )
    select device_id from latest
    where ${isUnhealthy} or exists (select from alert_conditions c where c.device_id = latest.device_id)
  `.execute(database);
  return rows.map(({ deviceId }) => deviceId);
}

/** Stores `samples`, at most one for each device, and applies the alert rules, in a fixed number of statements. */
export async function recordReadings(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  samples: DeviceSample[],
): Promise<void> {
  if (samples.length === 0) return;
  const now = clock.getTime();
  await createPartitions(database, now);
  const candidateIds = await writeReadings(database, samples.map(convertToReading));
  if (candidateIds.length === 0) return;
  await database.transaction().execute((transaction) => evaluateDevices(transaction, candidateIds, now));
}
