import type { Alert, Comment } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import { isCustomerVisible, isDeviceVisible } from '../../core/access/predicates';
import { lookUpDeviceNames, lookUpName } from '../../core/database/lookups';

const comments = sql<Comment[]>`(
  select coalesce(json_agg(json_build_object(
    'id', c.id::text,
    'authorId', c.author_id::text,
    'authorName', coalesce(${lookUpName('accounts', 'c.authorId')}, 'Handrail'),
    'body', c.body,
    'createdAt', c.created_at
  ) order by c.id), '[]')
  from alert_comments c where c.alert_id = alerts.id
)`;

export function selectAlerts(database: Database, actor: Actor): RecordQuery<'alerts', Alert> {
  const ticketId = sql<string | null>`(
    select t.id from tickets t where t.alert_id = alerts.id and ${isCustomerVisible(actor, 't.customerId')}
  )`;
  return database
    .selectFrom('alerts')
    .select(['id', 'deviceId', 'severity', 'title', 'state', 'cause', 'subject'])
    .select(['createdAt', 'resolvedAt', 'snoozedUntil', 'version'])
    .select([...lookUpDeviceNames('alerts.deviceId'), comments.as('comments'), ticketId.as('ticketId')])
    .where(isDeviceVisible(actor, 'alerts'));
}
