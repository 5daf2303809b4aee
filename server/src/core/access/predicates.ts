import type { DeviceRight } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from './Actor';

/** `devices`, or a table that has `deviceId` and `groupId` columns. */
type DeviceScopedTable = string;

/** PostgreSQL estimates each element of a list, which for a thousand takes longer than most queries run. */
const maxPlainListLength = 100;

function isInList(column: string, ids: readonly (string | number)[]): RawBuilder<boolean> {
  // A constant lets the planner drop the branch, and so use an index for the other side of an OR.
  if (ids.length === 0) return sql`false`;
  // Only after an equality does an index return rows in the order of its remaining columns.
  if (ids.length === 1) return sql`${sql.ref(column)} = ${ids[0]}::bigint`;
  return sql`${sql.ref(column)} = any(${`{${ids.join()}}`}::bigint[])`;
}

/** A long list that fills most of its range, such as an admin's customers, becomes that range without its gaps. */
export function isAnyOf(column: string, ids: Iterable<string>): RawBuilder<boolean> {
  const list = [...ids];
  if (list.length <= maxPlainListLength) return isInList(column, list);

  const numbers = list.map(Number);
  const first = numbers.reduce((lowest, id) => Math.min(lowest, id));
  const last = numbers.reduce((highest, id) => Math.max(highest, id));
  if (!Number.isSafeInteger(last) || last - first >= 2 * list.length) return isInList(column, list);

  const isListed = new Uint8Array(last - first + 1);
  for (const id of numbers) isListed[id - first] = 1;
  const gaps: number[] = [];
  for (let id = first; id <= last; id++) if (!isListed[id - first]) gaps.push(id);
  return sql`(${sql.ref(column)} between ${first} and ${last} and not ${isInList(column, gaps)})`;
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
