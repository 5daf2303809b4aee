import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import type { Services } from '../../core/services';

export const readingRetentionDays = 7;

/** Creates the missing partitions for the day of `now` and for the `pastDayCount` days before it. */
export async function createPartitions(database: Database, now: Date, pastDayCount = 1): Promise<void> {
  await sql`select create_readings_partition(${now}::timestamptz - days * interval '24 hours')
    from generate_series(0, ${pastDayCount}::integer) as days`.execute(database);
}

export async function dropExpiredPartitions({ database, clock }: Services): Promise<void> {
  const oldestTime = new Date(clock.getTime().getTime() - readingRetentionDays * millisecondsInDay);
  const oldestName = `readings_${oldestTime.toISOString().slice(0, 10).replaceAll('-', '')}`;
  const { rows: partitions } = await sql<{ name: string }>`
    select relname as name from pg_inherits join pg_class on pg_class.oid = inhrelid
    where inhparent = 'readings'::regclass and relname < ${oldestName}`.execute(database);
  if (partitions.length === 0) return;

  await database.transaction().execute(async (transaction) => {
    // While the drop waits for a backup to finish, it blocks every new reading. The next run tries again.
    await sql`set local lock_timeout = '2s'`.execute(transaction);
    await sql`drop table ${sql.join(partitions.map(({ name }) => sql.id(name)))}`.execute(transaction);
  });
}
