import { severities } from '@handrail/contract';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';

/** Copies the severity and title of each device's most severe live alert to the device. */
export async function refreshDeviceStatus(
  transaction: DatabaseTransaction,
  changedAlerts: { deviceId: string }[],
): Promise<void> {
  if (changedAlerts.length === 0) return;
  const deviceIds = uniq(changedAlerts.map(({ deviceId }) => deviceId));
  await sql`update devices set alert_severity = worst.severity, status_reason = worst.title
    from unnest(${deviceIds}::bigint[]) as changed(id)
    left join lateral (
      select severity, title from alerts
      where device_id = changed.id and state <> 'resolved'
      order by array_position(${severities}::text[], severity) desc, alerts.id desc
      limit 1
    ) worst on true
    where devices.id = changed.id
      and (alert_severity, status_reason) is distinct from (worst.severity, worst.title)`.execute(
    transaction,
  );
}
