import { maxPolledIds, maxSeparateNotifications, type NewNotifications } from '@handrail/contract';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/isAnyOf';
import type { Caller } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectUnreadBySeverity } from './selectNotifications';

/** An older notification is not announced, which bounds the cost of a poll and the lifetime of a receipt. */
export const maxAnnouncedAgeHours = 24;

/** Uses receipts instead of a cursor, so the order in which transactions commit does not matter. */
export async function pollNotifications(
  { database, clock }: Services,
  { actor, sessionId }: Caller,
): Promise<NewNotifications> {
  const rows = await selectUnreadBySeverity(database, actor)
    .where('createdAt', '>', subHours(clock.getTime(), maxAnnouncedAgeHours).toISOString())
    .where(sql<boolean>`created_at >= (select created_at from sessions where id = ${sessionId})`)
    .where(
      sql<boolean>`not exists (
        select from notification_receipts where session_id = ${sessionId} and notification_id = notifications.id)`,
    )
    .clearSelect()
    .select('id')
    .limit(maxPolledIds)
    .execute();
  if (rows.length === 0) return { ids: [], items: [] };

  const ids = rows.map(({ id }) => id);
  const items = await selectUnreadBySeverity(database, actor)
    .where(isAnyOf('id', ids.slice(0, maxSeparateNotifications)))
    .execute();
  // An item that was read or replaced between the two queries leaves `ids` too.
  return { ids: [...items.map(({ id }) => id), ...ids.slice(maxSeparateNotifications)], items };
}

export async function markNotificationsAnnounced(
  { database }: Services,
  { actor, sessionId }: Caller,
  ids: string[],
): Promise<void> {
  await sql`
    insert into notification_receipts (session_id, notification_id, created_at)
    select ${sessionId}::bigint, id, created_at from notifications
    where account_id = ${actor.id} and ${isAnyOf('id', ids)}
    order by id
    on conflict do nothing`.execute(database);
}
