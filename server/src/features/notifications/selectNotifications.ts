import type { Notification } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import { isCustomerVisible, isDeviceVisible } from '../../core/access/predicates';

export function selectNotifications(
  database: Database,
  actor: Actor,
): RecordQuery<'notifications', Notification> {
  return database
    .selectFrom('notifications')
    .select(['id', 'title', 'body', 'severity', 'targetType', 'targetId', 'read', 'createdAt', 'version'])
    .where('accountId', '=', actor.id)
    .where(sql<boolean>`(group_id is null or ${isDeviceVisible(actor, 'notifications')})`)
    .where(sql<boolean>`(customer_id is null or ${isCustomerVisible(actor, 'notifications.customerId')})`);
}
