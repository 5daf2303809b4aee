import { buildSearchText } from '@handrail/contract';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';
import { groupByRecipient } from './groupByRecipient';
import type { NotificationEvent } from './NotificationEvent';
import { rankSeverity } from './rankSeverity';
import { summarizeAlertBurst } from './summarizeAlertBurst';

export type { NotificationEvent };

function dropReplacedEvents(events: NotificationEvent[]): NotificationEvent[] {
  return uniqBy(events.toReversed(), (event) => event.replacesKey ?? event).reverse();
}

/** jsonb rejects an unpaired surrogate, which a shortened text can end with. */
function replaceUnpairedSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\uFFFD') : value;
}

async function insertNotifications(
  transaction: DatabaseTransaction,
  recipientIdsByEvent: Map<NotificationEvent, string[]>,
): Promise<void> {
  const rows = [...recipientIdsByEvent].map(([{ scope, ...event }, accountIds]) => ({
    ...event,
    ...scope,
    accountIds,
    ticketId: event.targetType === 'ticket' ? event.targetId : null,
    searchText: buildSearchText('notification', event),
  }));
  await sql`
    with addressed as (
      select unnest("accountIds") as "accountId", title, body, severity, "targetType", "targetId", "createdAt",
        "deviceId", "groupId", "ticketId", "customerId", "replacesKey", "searchText"
      from jsonb_to_recordset(${JSON.stringify(rows, replaceUnpairedSurrogates)}::jsonb) as events (
        "accountIds" bigint[], title text, body text, severity text, "targetType" text, "targetId" text,
        "createdAt" timestamptz, "deviceId" bigint, "groupId" bigint, "ticketId" bigint, "customerId" bigint,
        "replacesKey" text, "searchText" text)
    ), replaced as (
      delete from notifications using addressed
      where replaces_key = any(${rows.flatMap(({ replacesKey }) => replacesKey ?? [])}::text[])
        and replaces_key = "replacesKey" and account_id = "accountId"
    ), inserted as (
      insert into notifications (account_id, title, body, severity, target_type, target_id, created_at,
        device_id, group_id, ticket_id, customer_id, replaces_key, search_text)
      select * from addressed
      returning id, account_id, severity, created_at
    )
    insert into notification_deliveries (notification_id, channel, account_id, is_critical, due_at)
    select id, unnest(channels), account_id, severity = 'critical', created_at
    from inserted join notification_settings using (account_id)
    where ${rankSeverity('severity')} >= ${rankSeverity('minSeverity')}`.execute(transaction);
}

/** Notifies the accounts that may see each event's target, and queues delivery by e-mail and ntfy. */
export async function createNotifications(
  transaction: DatabaseTransaction,
  ...events: NotificationEvent[]
): Promise<void> {
  const recipientIdsByEvent = new Map<NotificationEvent, string[]>();
  for (const [accountId, accountEvents] of await groupByRecipient(transaction, events)) {
    for (const event of summarizeAlertBurst(dropReplacedEvents(accountEvents))) {
      const recipientIds = recipientIdsByEvent.get(event) ?? [];
      recipientIds.push(accountId);
      recipientIdsByEvent.set(event, recipientIds);
    }
  }
  if (recipientIdsByEvent.size > 0) await insertNotifications(transaction, recipientIdsByEvent);
}
