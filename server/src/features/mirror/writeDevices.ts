import { buildSearchText } from '@handrail/contract';
import { clamp } from 'date-fns/clamp';
import { mapKeys, snakeCase, uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { DeviceRow } from '../../core/access/authorize';
import type { DatabaseTransaction } from '../../core/database/database';
import { lockDevicesById, lockMatchingDevices } from '../../core/database/lockDevices';
import { lookUpName } from '../../core/database/lookups';
import type { FleetDevice } from '../../fleet/records';
import { propagateDeviceName, refreshDeviceSearchText } from './searchText';

const mirroredColumns = [
  'fleetId',
  'groupId',
  'customerId',
  'name',
  'os',
  'platform',
  'isServer',
  'hasDesktop',
  'online',
  'onlineChangedAt',
  'bootedAt',
  'ipAddress',
  'signedInUser',
  'removedAt',
] as const;
type MirroredRow = Pick<DeviceRow, (typeof mirroredColumns)[number]>;

const columnList = sql.join(mirroredColumns.map((column) => sql.ref(column)));
const sourceColumnList = sql.join(mirroredColumns.map((column) => sql.ref(`source.${column}`)));
const columnNamesByKey = new Map([...mirroredColumns, 'searchText'].map((key) => [key, snakeCase(key)]));

/** Passes any number of rows as one parameter. */
function buildSourceTable(rows: Record<string, unknown>[]): RawBuilder<unknown> {
  const records = rows.map((row) => mapKeys(row, (_value, key) => columnNamesByKey.get(key) ?? key));
  return sql`json_populate_recordset(null::devices, ${JSON.stringify(records)}) as source`;
}

/** The fleet server's clock may be wrong, so its time counts only between our last record and `now`. */
function getOnlineChangeTime(device: FleetDevice, stored: MirroredRow | undefined, now: Date): string {
  if (stored?.online === device.online) return stored.onlineChangedAt;
  if (device.online || !device.lastSeenAt) return now.toISOString();
  return clamp(device.lastSeenAt, { start: stored?.onlineChangedAt ?? 0, end: now }).toISOString();
}

/** Inserts new devices and updates changed ones. Returns the fleet ids of those whose group is stored. */
export async function writeDevices(
  transaction: DatabaseTransaction,
  devices: FleetDevice[],
  now: Date,
): Promise<string[]> {
  const groups = await transaction
    .selectFrom('deviceGroups')
    .select([
      'id',
      'fleetId',
      'customerId',
      lookUpName('customers', 'deviceGroups.customerId').as('customerName'),
    ])
    .where(sql<boolean>`fleet_id = any(${uniq(devices.map(({ groupId }) => groupId))})`)
    .where('removedAt', 'is', null)
    .execute();
  const storedRows = await transaction
    .selectFrom('devices')
    .select(['id', ...mirroredColumns])
    .where(sql<boolean>`fleet_id = any(${devices.map(({ id }) => id)})`)
    .execute();
  const groupsByFleetId = new Map(groups.map((group) => [group.fleetId, group]));
  const storedByFleetId = new Map(storedRows.map((row) => [row.fleetId, row]));

  const newRows: (MirroredRow & { searchText: string })[] = [];
  const changedRows: (MirroredRow & { id: string })[] = [];
  for (const device of devices) {
    const { id: fleetId, groupId, lastSeenAt, bootedAt, ...fields } = device;
    const group = groupsByFleetId.get(groupId);
    if (!group) continue;
    const stored = storedByFleetId.get(fleetId);
    const row: MirroredRow = {
      ...fields,
      fleetId,
      groupId: group.id,
      customerId: group.customerId,
      onlineChangedAt: getOnlineChangeTime(device, stored, now),
      bootedAt: bootedAt?.toISOString() ?? null,
      removedAt: null,
    };
    if (!stored) {
      const searchable = { ...fields, customerName: group.customerName, serialNumber: null, remoteId: null };
      newRows.push({ ...row, searchText: buildSearchText('device', searchable) });
    } else if (mirroredColumns.some((column) => row[column] !== stored[column])) {
      changedRows.push({ ...row, id: stored.id });
    }
  }

  if (newRows.length > 0) {
    await sql`insert into devices (${columnList}, search_text)
      select ${sourceColumnList}, source.search_text from ${buildSourceTable(newRows)}`.execute(transaction);
  }
  if (changedRows.length > 0) {
    const deviceIds = changedRows.map(({ id }) => id);
    await lockDevicesById(transaction, deviceIds);
    await sql`update devices set (${columnList}) = (${sourceColumnList})
      from ${buildSourceTable(changedRows)} where devices.id = source.id`.execute(transaction);
    await refreshDeviceSearchText(transaction, { deviceIds });
  }
  for (const row of changedRows) {
    if (row.name !== storedByFleetId.get(row.fleetId)?.name) await propagateDeviceName(transaction, row);
  }
  return devices.filter(({ groupId }) => groupsByFleetId.has(groupId)).map(({ id }) => id);
}

/** The rows stay, so that the devices keep their history and their ids if they return. */
export async function markDevicesRemoved(
  transaction: DatabaseTransaction,
  fleetIds: string[],
  now: Date,
): Promise<void> {
  if (fleetIds.length === 0) return;
  const isSelected = sql<boolean>`fleet_id = any(${fleetIds})`;
  await lockMatchingDevices(transaction, isSelected);
  await transaction
    .updateTable('devices')
    .set({
      removedAt: now,
      online: false,
      onlineChangedAt: sql`case when online then ${now} else online_changed_at end`,
    })
    .where(isSelected)
    .where('removedAt', 'is', null)
    .execute();
}
