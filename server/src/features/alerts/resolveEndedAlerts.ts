import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';
import { lockDevicesById } from '../../core/database/lockDevices';
import type { Services } from '../../core/services';
import { insertServerComments } from './comments';
import { refreshDeviceStatus } from './deviceStatus';
import type { EndedCause } from './rules/evaluateDevice';
import { cancelNotifications } from './schedule';

export async function resolveEndedAlerts(
  transaction: DatabaseTransaction,
  endedCauses: EndedCause[],
  now: Date,
): Promise<void> {
  if (endedCauses.length === 0) return;
  const { rows: alerts } = await sql<{ id: string; detail: string }>`
    update alerts a set state = 'resolved', resolved_at = ${now}, snoozed_until = null
    from json_to_recordset(${JSON.stringify(endedCauses)}) as c("deviceId" bigint, cause text, subject text, detail text)
    where (a.device_id, a.cause, a.subject) = (c."deviceId", c.cause, c.subject) and a.state <> 'resolved'
    returning a.id, c.detail`.execute(transaction);
  await insertServerComments(
    transaction,
    alerts.map(({ id, detail }) => ({ alertId: id, body: `Resolved automatically. ${detail}` })),
    now,
  );
  await cancelNotifications(transaction, alerts);
}

export async function resolveRemovedDeviceAlerts({ database, clock }: Services): Promise<void> {
  const removedIds = database.selectFrom('devices').select('id').where('removedAt', 'is not', null);
  await database.transaction().execute(async (transaction) => {
    const alerts = await transaction
      .selectFrom('alerts')
      .select(['deviceId', 'cause', 'subject', sql.lit('The device was removed.').as('detail')])
      .where('state', '<>', 'resolved')
      .where('deviceId', 'in', removedIds)
      .execute();
    const deviceIds = alerts.map(({ deviceId }) => deviceId);
    await lockDevicesById(transaction, deviceIds);
    await resolveEndedAlerts(transaction, alerts, clock.getTime());
    await refreshDeviceStatus(transaction, alerts);
    await transaction.deleteFrom('alertConditions').where('deviceId', 'in', removedIds).execute();
  });
}
