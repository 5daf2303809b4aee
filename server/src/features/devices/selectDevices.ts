import type { Device } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import { isDeviceVisible, isRightGranted } from '../../core/access/predicates';
import { lookUpName } from '../../core/database/lookups';

/** Includes removed devices, whose history stays readable. A list must filter on `removedAt`. */
export function selectDevices(database: Database, actor: Actor): RecordQuery<'devices', Device> {
  const remoteAuthorized = actor.permissions.has('device.connect')
    ? sql<boolean>`${isRightGranted(actor, 'devices', 'viewDesktop')} and (has_desktop or remote_id is not null)`
    : sql.lit(false);
  return database
    .selectFrom('devices')
    .leftJoin('latestReadings', 'latestReadings.deviceId', 'devices.id')
    .select(['id', 'customerId', 'name', 'os', 'platform', 'status', 'statusReason', 'remoteId', 'ipAddress'])
    .select(['serialNumber', 'signedInUser', 'removedAt', 'version', 'cpuPct', 'ramPct', 'diskFreePct'])
    .select([
      lookUpName('customers', 'devices.customerId').as('customerName'),
      sql<string>`date_trunc('second', greatest(online_changed_at, sampled_at))`.as('lastSeen'),
      remoteAuthorized.as('remoteAuthorized'),
    ])
    .where(isDeviceVisible(actor, 'devices'));
}
