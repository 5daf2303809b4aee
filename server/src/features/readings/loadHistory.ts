import type { ParsedInput, ReadingHistory, ReadingRange } from '@handrail/contract';
import { secondsInDay, secondsInHour, secondsInMinute, secondsInWeek } from 'date-fns/constants';
import { subSeconds } from 'date-fns/subSeconds';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { authorizeDevice } from '../../core/access/authorize';
import type { Services } from '../../core/services';
import { loadThresholdSettings } from '../monitoring/thresholds';

const resolutionsByRange: Record<ReadingRange, { spanSeconds: number; bucketSeconds: number }> = {
  '1h': { spanSeconds: secondsInHour, bucketSeconds: secondsInMinute },
  '24h': { spanSeconds: secondsInDay, bucketSeconds: 10 * secondsInMinute },
  '7d': { spanSeconds: secondsInWeek, bucketSeconds: secondsInHour },
};

export async function loadHistory(
  { database, clock, settings }: Services,
  actor: Actor,
  { id, range }: ParsedInput<'getReadingHistory'>,
): Promise<ReadingHistory> {
  const { customerId } = await authorizeDevice(database, actor, id);
  const { spanSeconds, bucketSeconds } = resolutionsByRange[range];
  const endAt = clock.getTime().toISOString();
  const startAt = subSeconds(endAt, spanSeconds).toISOString();
  const points = await database
    .selectFrom('readings')
    .select([
      sql<string>`max(sampled_at)`.as('sampledAt'),
      sql<number | null>`avg(cpu_pct)::smallint`.as('cpuPct'),
      sql<number | null>`avg(ram_pct)::smallint`.as('ramPct'),
      sql<number | null>`avg(disk_free_pct)::smallint`.as('diskFreePct'),
    ])
    .where('deviceId', '=', id)
    .where(sql<boolean>`sampled_at between ${startAt} and ${endAt}`)
    .groupBy(sql`date_bin(make_interval(secs => ${bucketSeconds}), sampled_at, 'epoch')`)
    .orderBy('sampledAt')
    .execute();
  const latest = await database
    .selectFrom('latestReadings')
    .select('volumes')
    .where('deviceId', '=', id)
    .executeTakeFirst();
  const { thresholds } = await loadThresholdSettings(database, customerId);
  const maxGapSeconds = Math.max(1.5 * bucketSeconds, 3 * settings.sampleIntervalSeconds);
  return { startAt, endAt, maxGapSeconds, points, volumes: latest?.volumes ?? [], thresholds };
}
