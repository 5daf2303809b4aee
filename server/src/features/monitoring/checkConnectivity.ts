import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import type { Services } from '../../core/services';
import { evaluateDevices } from '../alerts/evaluateDevices';
import { minSiteOutageSize, offlineGraceMs, siteOutageGraceMs } from '../alerts/rules/offlineRule';
import { getFleetStatus } from '../mirror/fleetStatus';
import { isInMaintenance, isOutageExpected, isWatched } from './predicates';

/** For each customer with a device past the grace period, its watched offline devices that have no alert yet. */
async function listUnreportedOutages(
  database: Database,
  now: Date,
  reachableSince: string,
): Promise<string[][]> {
  const offlineSince = sql`greatest(online_changed_at, sampled_at, ${reachableSince})`;
  const outages = await database
    .selectFrom('devices')
    .leftJoin('latestReadings', 'latestReadings.deviceId', 'devices.id')
    .select(sql<string[]>`array_agg(id)`.as('deviceIds'))
    .where('status', '=', 'offline')
    .where('removedAt', 'is', null)
    .where(offlineSince, '<=', subMilliseconds(now, siteOutageGraceMs))
    .where(sql<boolean>`${isWatched} and not (${isInMaintenance(now)} or ${isOutageExpected(now)})`)
    .where(
      sql<boolean>`not exists (
        select from alert_conditions c where c.device_id = devices.id and c.cause = 'offline'
      )`,
    )
    .groupBy('customerId')
    .having(sql`min(${offlineSince})`, '<=', subMilliseconds(now, offlineGraceMs))
    .execute();
  return outages.map(({ deviceIds }) => deviceIds);
}

/** Devices with an offline condition that are online, or with a CPU or RAM condition that are offline. */
async function listDevicesWithEndingConditions(database: Database): Promise<string[]> {
  const conditions = await database
    .selectFrom('alertConditions')
    .innerJoin('devices', 'devices.id', 'alertConditions.deviceId')
    .select('deviceId')
    .where(sql<boolean>`case when online then cause = 'offline' else cause in ('cpu', 'ram') end`)
    .execute();
  return conditions.map(({ deviceId }) => deviceId);
}

/** Applies the alert rules to the devices that went offline or came back. */
export async function checkConnectivity(services: Services): Promise<void> {
  const { database, clock } = services;
  const { reachable, since } = await getFleetStatus(services);
  if (!reachable) return;
  const now = clock.getTime();

  const endingIds = await listDevicesWithEndingConditions(database);
  await database.transaction().execute((transaction) => evaluateDevices(transaction, endingIds, now));

  for (const deviceIds of await listUnreportedOutages(database, now, since)) {
    const graceMs = deviceIds.length >= minSiteOutageSize ? siteOutageGraceMs : offlineGraceMs;
    await database
      .transaction()
      .execute((transaction) => evaluateDevices(transaction, deviceIds, now, graceMs));
  }
}
