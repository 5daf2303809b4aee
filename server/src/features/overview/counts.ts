import { deviceStatuses, type DeviceCounts } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import { counterColumns, type Counters } from '../../core/database/tables/overview';

/**
 * Rows whose sums are the counts of what the actor may see: the stored counters of each visible group, and
 * one row for each device that is granted outside those groups.
 */
export function selectVisibleCounts(actor: Actor): RawBuilder<Counters & { customerId: string }> {
  // "is true" keeps the planner from probing an index with every visible group to count one customer.
  const isGroupVisible = (column: string): RawBuilder<boolean> =>
    sql`(${actor.idPredicates.group(column)}) is true`;
  const statusCounters = deviceStatuses.map(
    (status) => sql`(removed_at is null and status = ${sql.lit(status)})::int`,
  );
  return sql`(
    select customer_id, ${sql.join(deviceStatuses.map(sql.ref))}, attention, open_alerts
    from group_count_deltas join device_groups on device_groups.id = group_id
    where ${isGroupVisible('deviceGroups.id')}
    union all
    select customer_id, ${sql.join(statusCounters)}, (attention_key is not null)::int,
      (select count(*)::int from alerts where device_id = devices.id and state = 'open')
    from devices
    where ${actor.idPredicates.device('devices.id')} and not ${isGroupVisible('devices.groupId')}
  )`;
}

/** An aggregate over the rows of `selectVisibleCounts`. */
export const deviceCountsByStatus = sql<DeviceCounts>`json_build_object(${sql.join(
  deviceStatuses.map((status) => sql`${sql.lit(status)}, coalesce(sum(${sql.ref(status)}), 0)`),
)})`;

/** An aggregate over the rows of `selectVisibleCounts`. */
export const totalDeviceCount = sql<number>`coalesce(sum(online + offline + warning + critical), 0)::int`;

/** Replaces the rows of each group with their sum. Rows that are appended meanwhile stay for the next run. */
export async function foldCountDeltas(database: Database): Promise<void> {
  const columns = counterColumns.map(sql.ref);
  await sql`
    with folded as (
      delete from group_count_deltas
      where group_id in (select group_id from group_count_deltas group by group_id having count(*) > 1)
      returning *
    )
    insert into group_count_deltas (group_id, ${sql.join(columns)})
    select group_id, ${sql.join(columns.map((column) => sql`sum(${column})`))}
    from folded group by group_id`.execute(database);
}
