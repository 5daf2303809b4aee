import type { Severity } from '@handrail/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';
import type { NotificationReason } from '../../core/database/tables/alerts';

const reminderMinutes = 15;

/** Replaces the next notification of each alert. `sendAlertNotifications` sends it once it is due. */
export async function scheduleNotifications(
  transaction: DatabaseTransaction,
  alerts: { id: string }[],
  reason: NotificationReason,
  dueAt: Date,
): Promise<void> {
  if (alerts.length === 0) return;
  await sql`insert into alert_schedule (alert_id, reason, due_at)
    select unnest(${alerts.map(({ id }) => id)}::bigint[]), ${reason}, ${dueAt}
    on conflict (alert_id) do update set reason = excluded.reason, due_at = excluded.due_at`.execute(
    transaction,
  );
}

export async function cancelNotifications(
  transaction: DatabaseTransaction,
  alerts: { id: string }[],
): Promise<void> {
  if (alerts.length === 0) return;
  const alertIds = alerts.map(({ id }) => id);
  await sql`delete from alert_schedule where alert_id = any(${alertIds})`.execute(transaction);
}

/** Gives each critical alert of `openAlerts` its next reminder, and the others no further notification. */
export async function scheduleReminders(
  transaction: DatabaseTransaction,
  openAlerts: { id: string; severity: Severity }[],
  now: Date,
): Promise<void> {
  const [critical, others] = partition(openAlerts, ({ severity }) => severity === 'critical');
  await scheduleNotifications(transaction, critical, 'reminder', addMinutes(now, reminderMinutes));
  await cancelNotifications(transaction, others);
}
