import { partition } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';
import { lockDevicesById } from '../../core/database/lockDevices';
import { lookUpName } from '../../core/database/lookups';
import type { Services } from '../../core/services';
import { isInMaintenance } from '../monitoring/predicates';
import { createNotifications, type NotificationEvent } from '../notifications/createNotifications';
import { buildAlertNotifications, buildOfflineNotifications, type OpenAlert } from './buildNotifications';
import { scheduleReminders } from './schedule';

function mayNotify(now: Date): RawBuilder<boolean> {
  return sql`(alerts.state = 'open' and alerts.snoozed_until is null and not ${isInMaintenance(now)})`;
}

/** The customer's alerts that are due, and its open offline alerts, which count towards a site outage. */
async function lockOpenAlerts(
  transaction: DatabaseTransaction,
  customerId: string,
  now: Date,
): Promise<OpenAlert[]> {
  // A reminder lapses when its alert is no longer critical.
  const dueReason = sql<OpenAlert['dueReason']>`case
    when due_at <= ${now} and (reason <> 'reminder' or severity = 'critical') then reason end`;
  const query = transaction
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.deviceId')
    .leftJoin('alertSchedule', 'alertSchedule.alertId', 'alerts.id')
    .select('deviceId')
    .where('customerId', '=', customerId)
    .where(mayNotify(now))
    .where(sql<boolean>`(due_at <= ${now} or cause = 'offline')`);
  const deviceIds = (await query.execute()).map(({ deviceId }) => deviceId);
  await lockDevicesById(transaction, deviceIds);
  return query
    .select(['alerts.id', 'alerts.groupId', 'customerId', 'cause', 'severity', 'title', 'name as deviceName'])
    .select([lookUpName('customers', 'devices.customerId').as('customerName'), dueReason.as('dueReason')])
    .where(sql<boolean>`devices.id = any(${deviceIds})`)
    .orderBy('alerts.id')
    .execute();
}

/** Builds the notifications of each account from only the alerts that it may see. */
async function buildPerAudience(
  transaction: DatabaseTransaction,
  offlineAlerts: OpenAlert[],
  now: Date,
): Promise<NotificationEvent[]> {
  const ids = offlineAlerts.map(({ id }) => id);
  const { rows: audiences } = await sql<{ accountIds: string[]; alertIds: string[] }>`
    with visible as (
      select account_id, id from alerts join group_access using (group_id) where id = any(${ids})
      union
      select account_id, id from alerts join device_access using (device_id) where id = any(${ids})
    )
    select array_agg(account_id) as account_ids, alert_ids
    from (select account_id, array_agg(id order by id) as alert_ids from visible group by account_id) by_account
    group by alert_ids`.execute(transaction);

  return audiences.flatMap(({ accountIds, alertIds }) => {
    const visibleIds = new Set(alertIds);
    const visibleAlerts = offlineAlerts.filter(({ id }) => visibleIds.has(id));
    return buildOfflineNotifications(visibleAlerts, now).map((event) => ({ ...event, accountIds }));
  });
}

async function notifyAboutCustomer(
  transaction: DatabaseTransaction,
  customerId: string,
  now: Date,
): Promise<void> {
  const alerts = await lockOpenAlerts(transaction, customerId, now);
  const [offlineAlerts, otherAlerts] = partition(alerts, ({ cause }) => cause === 'offline');
  await createNotifications(transaction, ...buildAlertNotifications(otherAlerts, now));
  await scheduleReminders(transaction, otherAlerts, now);

  if (!offlineAlerts.some(({ dueReason }) => dueReason)) return;
  await createNotifications(transaction, ...(await buildPerAudience(transaction, offlineAlerts, now)));
  // Also moves the reminders that were not due, so that all of a site's fall due together.
  await scheduleReminders(transaction, offlineAlerts, now);
}

export async function sendAlertNotifications(
  { database, clock }: Services,
  signal?: AbortSignal,
): Promise<void> {
  const now = clock.getTime();
  const customers = await database
    .selectFrom('alertSchedule')
    .innerJoin('alerts', 'alerts.id', 'alertSchedule.alertId')
    .innerJoin('devices', 'devices.id', 'alerts.deviceId')
    .select('customerId')
    .distinct()
    .where('dueAt', '<=', now.toISOString())
    .where(mayNotify(now))
    .execute();
  for (const { customerId } of customers) {
    if (signal?.aborted) return;
    await database.transaction().execute((transaction) => notifyAboutCustomer(transaction, customerId, now));
  }
}
