import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import pMap from 'p-map';
import { isAnyOf } from '../../core/database/isAnyOf';
import type { Database } from '../../core/database/database';
import type { Services } from '../../core/services';
import { ignoreFleetError } from '../../fleet/recoverFrom';
import { evaluateDevices } from '../alerts/evaluateDevices';
import { minSiteOutageSize, offlineGraceMs, siteOutageGraceMs } from '../alerts/rules/offlineRule';
import { getFleetStatus } from '../mirror/fleetStatus';
import { isInMaintenance, isOutageExpected, isWatched } from './predicates';

const concurrency = 8;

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
    // A condition that began during maintenance has no level, and so no alert.
    .where(
      sql<boolean>`not exists (
        select from alert_conditions c
        where c.device_id = devices.id and c.cause = 'offline' and c.level is not null
      )`,
    )
    .groupBy('customerId')
    .having(sql`min(${offlineSince})`, '<=', subMilliseconds(now, offlineGraceMs))
    .execute();
  return outages.map(({ deviceIds }) => deviceIds);
}

/** When the event of a device's return is lost, it is stored as offline until the next reconcile. */
async function confirmOffline({ database, fleet }: Services, deviceIds: string[]): Promise<string[]> {
  const devices = await database
    .selectFrom('devices')
    .select(['id', 'fleetId'])
    .where(isAnyOf('id', deviceIds))
    .execute();
  const fleetDevices = await pMap(
    devices,
    ({ fleetId }) => fleet.readDevice(fleetId).catch(ignoreFleetError),
    { concurrency },
  );
  return devices.filter((_device, index) => fleetDevices[index]?.online === false).map(({ id }) => id);
}

/** Devices with an offline condition that are online, or with a CPU or RAM condition that are offline. */
async function listDevicesWithEndingConditions(services: Services): Promise<string[]> {
  const devices = await services.database
    .selectFrom('alertConditions')
    .innerJoin('devices', 'devices.id', 'alertConditions.deviceId')
    .select(['id', 'online'])
    .where(sql<boolean>`case when online then cause = 'offline' else cause in ('cpu', 'ram') end`)
    .execute();
  const onlineIds = devices.filter(({ online }) => online).map(({ id }) => id);
  const offlineIds = devices.filter(({ online }) => !online).map(({ id }) => id);
  return [...onlineIds, ...(await confirmOffline(services, offlineIds))];
}

/** Applies the alert rules to the devices that went offline or came back. */
export async function checkConnectivity(services: Services): Promise<void> {
  const { database, clock } = services;
  const { reachable, since } = await getFleetStatus(services);
  if (!reachable) return;
  const now = clock.getTime();

  for (const storedIds of await listUnreportedOutages(database, now, since)) {
    const deviceIds = await confirmOffline(services, storedIds);
    const graceMs = deviceIds.length >= minSiteOutageSize ? siteOutageGraceMs : offlineGraceMs;
    await database
      .transaction()
      .execute((transaction) => evaluateDevices(transaction, deviceIds, now, graceMs));
  }

  // Last, because evaluating a device raises its offline alert, which would separate it from its site's.
  const endingIds = await listDevicesWithEndingConditions(services);
  await database.transaction().execute((transaction) => evaluateDevices(transaction, endingIds, now));
}
