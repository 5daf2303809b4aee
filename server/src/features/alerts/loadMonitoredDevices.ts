import type { ServiceState, Volume } from '@handrail/contract';
import { groupBy, omit } from 'es-toolkit';
import { sql } from 'kysely';
import type { DeviceRow } from '../../core/access/authorize';
import type { Database } from '../../core/database/database';
import { isInMaintenance, isOutageExpected, isRestartingServices, isWatched } from '../monitoring/predicates';
import type { Condition } from './rules/Condition';

const deviceColumns = [
  'id',
  'customerId',
  'name',
  'platform',
  'isServer',
  'online',
  'onlineChangedAt',
  'bootedAt',
] as const;

/** Everything about a device that the alert rules read. */
export interface MonitoredDevice extends Pick<DeviceRow, (typeof deviceColumns)[number]> {
  sampledAt: string | null;
  cpuPct: number | null;
  ramPct: number | null;
  volumes: Volume[] | null;
  isWatched: boolean;
  isInMaintenance: boolean;
  isOutageExpected: boolean;
  isRestartingServices: boolean;
  serviceWatches: { name: string; displayName: string; state: ServiceState; checkedAt: string }[];
  conditions: Condition[];
}

/** Omits removed devices. */
export async function loadMonitoredDevices(
  database: Database,
  deviceIds: string[],
  now: Date,
): Promise<MonitoredDevice[]> {
  const devices = await database
    .selectFrom('devices')
    .leftJoin('latestReadings', 'latestReadings.deviceId', 'devices.id')
    .select([...deviceColumns, 'sampledAt', 'cpuPct', 'ramPct', 'volumes'])
    .select([
      isWatched.as('isWatched'),
      isInMaintenance(now).as('isInMaintenance'),
      isOutageExpected(now).as('isOutageExpected'),
      isRestartingServices.as('isRestartingServices'),
    ])
    .where(sql<boolean>`id = any(${deviceIds})`)
    .where('removedAt', 'is', null)
    .execute();

  const isOfDevices = sql<boolean>`device_id = any(${deviceIds})`;
  const watches = await database.selectFrom('serviceWatches').selectAll().where(isOfDevices).execute();
  const conditions = await database.selectFrom('alertConditions').selectAll().where(isOfDevices).execute();
  const watchesByDeviceId = groupBy(watches, ({ deviceId }) => deviceId);
  const conditionsByDeviceId = groupBy(conditions, ({ deviceId }) => deviceId);
  return devices.map((device) => ({
    ...device,
    serviceWatches: watchesByDeviceId[device.id] ?? [],
    conditions: (conditionsByDeviceId[device.id] ?? []).map((row) => omit(row, ['deviceId'])),
  }));
}
