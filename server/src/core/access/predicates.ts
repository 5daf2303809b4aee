import type { DeviceRight } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import type { Actor } from './Actor';

/** `devices`, or a table that has `deviceId` and `groupId` columns. */
type DeviceScopedTable = string;

function getDeviceIdColumn(table: DeviceScopedTable): string {
  return table === 'devices' ? 'devices.id' : `${table}.deviceId`;
}

export function isDeviceVisible(actor: Actor, table: DeviceScopedTable): RawBuilder<boolean> {
  const isInGroup = actor.idPredicates.group(`${table}.groupId`);
  return sql`(${isInGroup} or ${actor.idPredicates.device(getDeviceIdColumn(table))})`;
}

export function isCustomerVisible(actor: Actor, customerIdColumn: string): RawBuilder<boolean> {
  return actor.idPredicates.customer(customerIdColumn);
}

/** The SQL form of `hasDeviceRight`, for rows that already satisfy `isDeviceVisible`. */
export function isRightGranted(
  actor: Actor,
  table: DeviceScopedTable,
  right: DeviceRight,
): RawBuilder<boolean> {
  const listIdsWithoutRight = (rightsById: Actor['rightsByGroupId']): string[] =>
    [...rightsById].filter(([, rights]) => !rights.includes(right)).map(([id]) => id);
  const deviceId = getDeviceIdColumn(table);
  return sql`(not case when ${actor.idPredicates.device(deviceId)}
    then ${isAnyOf(deviceId, listIdsWithoutRight(actor.rightsByDeviceId))}
    else ${isAnyOf(`${table}.groupId`, listIdsWithoutRight(actor.rightsByGroupId))} end)`;
}
