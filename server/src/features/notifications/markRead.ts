import type { Notification, ParsedInput } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { recordAudit } from '../../core/audit';
import type { Database } from '../../core/database/database';
import { selectRecord } from '../../core/database/recordQuery';
import { selectNotifications } from './selectNotifications';

export function markNotificationRead(database: Database, actor: Actor, id: string): Promise<Notification> {
  return database.transaction().execute(async (transaction) => {
    const query = selectNotifications(transaction, actor);
    const notification = await selectRecord(query.forNoKeyUpdate(), id);
    if (notification.read) return notification;
    await transaction.updateTable('notifications').set({ read: true }).where('id', '=', id).execute();
    await recordAudit(transaction, {
      actorId: actor.id,
      action: 'notification.read',
      targetType: 'notification',
      targetId: id,
    });
    return selectRecord(query, id);
  });
}

export async function markNotificationsRead(
  database: Database,
  actor: Actor,
  { target, createdUntil }: ParsedInput<'markNotificationsRead'>,
): Promise<void> {
  let unreadIds = selectNotifications(database, actor).clearSelect().select('id').where('read', '=', false);
  if (target) unreadIds = unreadIds.where((where) => where.and(target));
  if (createdUntil) unreadIds = unreadIds.where('createdAt', '<=', new Date(createdUntil).toISOString());

  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('notifications')
      .set({ read: true })
      // Waiting for rows that reminders are replacing could deadlock.
      .where('id', 'in', unreadIds.forNoKeyUpdate().skipLocked())
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await recordAudit(transaction, {
      actorId: actor.id,
      action: 'notification.read',
      targetType: 'notification',
      targetId: null,
      details: { count: Number(numUpdatedRows) },
    });
  });
}
