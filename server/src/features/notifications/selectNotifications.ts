import type { Notification, Severity, TargetType } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import { isCustomerVisible, isDeviceVisible } from '../../core/access/predicates';
import { rankSeverity } from './rankSeverity';

/** The database holds no `unknown` enum value. */
export type NotificationRow = Notification & { severity: Severity; targetType: TargetType };

export function selectNotifications(
  database: Database,
  actor: Actor,
): RecordQuery<'notifications', Notification> {
  // A notification with neither a group nor a customer is about the workspace itself.
  const maySeeWorkspace = actor.role === 'admin' && actor.isLinked;
  return database
    .selectFrom('notifications')
    .select(['id', 'title', 'body', 'severity', 'targetType', 'targetId', 'read', 'createdAt', 'version'])
    .where('accountId', '=', actor.id)
    .$if(!maySeeWorkspace, (query) => query.where(sql`coalesce(group_id, customer_id)`, 'is not', null))
    .where(sql<boolean>`(group_id is null or ${isDeviceVisible(actor, 'notifications')})`)
    .where(sql<boolean>`(customer_id is null or ${isCustomerVisible(actor, 'notifications.customerId')})`);
}

/** Most severe first, then newest first. */
export function selectUnreadBySeverity(
  database: Database,
  actor: Actor,
): RecordQuery<'notifications', NotificationRow> {
  return selectNotifications(database, actor)
    .where('read', '=', false)
    .orderBy(rankSeverity('severity'), 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .$castTo<NotificationRow>();
}
