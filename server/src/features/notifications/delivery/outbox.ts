import type { DeliveryChannel } from '@handrail/contract';
import { sql, type Selectable } from 'kysely';
import { isAnyOf } from '../../../core/database/isAnyOf';
import type { Database, Tables } from '../../../core/database/database';

export type DueRecipient = Selectable<Tables['notificationSettings']> & {
  email: string;
  hasCritical: boolean;
};

/** Those with a critical notification come first. The cost depends on the number of accounts, not of deliveries. */
export function listDueRecipients(
  database: Database,
  channel: DeliveryChannel,
  now: Date,
): Promise<DueRecipient[]> {
  const dueDeliveries = sql`select from notification_deliveries
    where account_id = accounts.id and channel = ${channel} and due_at <= ${now}`;
  return database
    .selectFrom('notificationSettings')
    .innerJoin('accounts', 'accounts.id', 'notificationSettings.accountId')
    .selectAll('notificationSettings')
    .select(['email', sql<boolean>`exists (${dueDeliveries} and is_critical)`.as('hasCritical')])
    .where(sql<boolean>`exists (${dueDeliveries})`)
    .orderBy('hasCritical', 'desc')
    .execute();
}

interface Claim {
  accountId: string;
  channel: DeliveryChannel;
  isCriticalOnly: boolean;
  now: Date;
}

/**
 * Schedules the next attempt before this one is made: after 1, 2, 4 and 8 minutes, then every 15. So a failed
 * send and a killed process are both retried, and no other process takes the same rows meanwhile.
 */
export function claimDeliveries(
  database: Database,
  { accountId, channel, isCriticalOnly, now }: Claim,
): Promise<{ notificationId: string; attemptCount: number }[]> {
  return database
    .updateTable('notificationDeliveries')
    .set({
      dueAt: sql`${now}::timestamptz + least(2 ^ attempt_count, 15) * interval '1 minute'`,
      attemptCount: sql`attempt_count + 1`,
    })
    .where('accountId', '=', accountId)
    .where('channel', '=', channel)
    .where('dueAt', '<=', now.toISOString())
    .$if(isCriticalOnly, (query) => query.where('isCritical', '=', true))
    .returning(['notificationId', 'attemptCount'])
    .execute();
}

export async function deleteDeliveries(
  database: Database,
  channel: DeliveryChannel,
  notificationIds: string[],
): Promise<void> {
  if (notificationIds.length === 0) return;
  await database
    .deleteFrom('notificationDeliveries')
    .where('channel', '=', channel)
    .where(isAnyOf('notificationId', notificationIds))
    .execute();
}
