import { sql, type RawBuilder } from 'kysely';

// Each expression refers to the `devices` table of the enclosing query.

export const isWatched = sql<boolean>`coalesce(
  (select w.is_watched from device_watches w where w.device_id = devices.id), devices.is_server
)`;

export function isInMaintenance(now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from maintenance_windows m
    where (m.device_id = devices.id or m.customer_id = devices.customer_id) and m.ends_at > ${now}
  )`;
}

/**
 * Whether the device went offline during a shutdown or reboot job. A shutdown that it accepted accounts for the
 * whole outage, and any other such job for 30 minutes, so that a device which never returns is still reported.
 */
export function isOutageExpected(now: Date): RawBuilder<boolean> {
  return sql`(not devices.online and exists (
    select from jobs j
    where j.device_id = devices.id and j.started_at is not null and coalesce(j.exit_code, 0) = 0
      and devices.online_changed_at <= coalesce(j.finished_at, ${now}) + interval '5 minutes'
      and j.action_key in ('reboot', 'shutdown')
      and (
        (j.action_key = 'shutdown' and (j.status = 'succeeded' or j.exit_code = 0))
        or (j.status <> 'succeeded' and j.started_at + interval '30 minutes' > ${now})
      )
  ))`;
}

/** Whether a running job is expected to stop services for a while. */
export const isRestartingServices = sql<boolean>`exists (
  select from jobs j
  where j.device_id = devices.id and j.status = 'running'
    and j.action_key in ('reboot', 'shutdown', 'restartService')
)`;
