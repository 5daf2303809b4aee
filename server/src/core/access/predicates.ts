import type { DeviceRight } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from './Actor';

/** `devices`, or a table that has `deviceId` and `groupId` columns. */
type DeviceScopedTable = string;

export function isAnyOf(column: string, ids: Iterable<string>): RawBuilder<boolean> {
  const elements = [...ids].join(',');
  // A constant lets the planner drop the branch, and so use an index for the other side of an OR.
  return elements ? sql`${sql.ref(column)} = any(${`{${elements}}`}::bigint[])` : sql`false`;
}

function getDeviceIdColumn(table: DeviceScopedTable): string {
  return table === 'devices' ? 'devices.id' : `${table}.deviceId`;
}

export function isDeviceVisible(actor: Actor, table: DeviceScopedTable): RawBuilder<boolean> {
  const isInGroup = isAnyOf(`${table}.groupId`, actor.rightsByGroupId.keys());
  return sql`(${isInGroup} or ${isAnyOf(getDeviceIdColumn(table), actor.rightsByDeviceId.keys())})`;
}

export function isCustomerVisible(actor: Actor, customerIdColumn: string): RawBuilder<boolean> {
  return isAnyOf(customerIdColumn, actor.customerIds);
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
  return sql`(not case when ${isAnyOf(deviceId, actor.rightsByDeviceId.keys())}
    then ${isAnyOf(deviceId, listIdsWithoutRight(actor.rightsByDeviceId))}
    else ${isAnyOf(`${table}.groupId`, listIdsWithoutRight(actor.rightsByGroupId))} end)`;
}
