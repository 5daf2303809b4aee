import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';
import { insertServerComments } from './comments';
import type { LevelChange } from './rules/evaluateDevice';
import { scheduleNotifications } from './schedule';

type WrittenAlert = Pick<LevelChange, 'previousLevel' | 'level' | 'detail'> & { id: string };

function describeChange({ previousLevel, level, detail }: WrittenAlert): string {
  if (!previousLevel) return detail;
  return `${level === 'critical' ? 'Now critical.' : 'No longer critical.'} ${detail}`;
}

/**
 * Creates the live alert of each cause, or updates it. An alert that gets worse is open and unsnoozed again,
 * because whoever acknowledged or snoozed it saw a smaller problem.
 */
export async function raiseAlerts(
  transaction: DatabaseTransaction,
  changes: LevelChange[],
  now: Date,
): Promise<void> {
  if (changes.length === 0) return;
  const { rows: alerts } = await sql<WrittenAlert>`
    with changes as (
      select *, "previousLevel" is distinct from 'critical' as is_worse
      from json_to_recordset(${JSON.stringify(changes)}) as c(
        "deviceId" bigint, cause text, subject text, title text, "searchText" text, detail text,
        "previousLevel" text, level text
      )
    ), updated as (
      update alerts a set
        severity = c.level,
        state = case when c.is_worse then 'open' else a.state end,
        snoozed_until = case when not c.is_worse then a.snoozed_until end
      from changes c
      where (a.device_id, a.cause, a.subject) = (c."deviceId", c.cause, c.subject) and a.state <> 'resolved'
      returning a.id, a.device_id, a.cause, a.subject
    ), inserted as (
      insert into alerts (device_id, group_id, cause, subject, severity, title, search_text, created_at)
      select d.id, d.group_id, c.cause, c.subject, c.level, c.title, c."searchText", ${now}
      from changes c join devices d on d.id = c."deviceId"
      where c."previousLevel" is null
      on conflict do nothing
      returning id, device_id, cause, subject
    )
    select a.id, c."previousLevel", c.level, c.detail
    from (table updated union all table inserted) a
    join changes c on (a.device_id, a.cause, a.subject) = (c."deviceId", c.cause, c.subject)`.execute(
    transaction,
  );

  await insertServerComments(
    transaction,
    alerts.map((alert) => ({ alertId: alert.id, body: describeChange(alert) })),
    now,
  );
  const raised = alerts.filter(({ previousLevel }) => previousLevel === null);
  const escalated = alerts.filter(({ previousLevel }) => previousLevel === 'warning');
  await scheduleNotifications(transaction, raised, 'raised', now);
  await scheduleNotifications(transaction, escalated, 'escalated', now);
}
