import type { DeviceRight } from '@handrail/contract';
import { memoize } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/database';
import { createIdPredicate } from '../database/isAnyOf';
import { hashText } from '../hashing';
import type { Actor } from './Actor';
import { computePermissions } from './computePermissions';

interface Grant {
  id: string;
  /** Comma-separated. */
  rights: string;
}

/** Cached actors hold many thousands of grants, but there are only a few distinct sets of rights. */
const parseRights = memoize((text: string) => text.split(',').filter(Boolean) as readonly DeviceRight[]);

/** JSON would round a bigint. */
function castToText(column: string): RawBuilder<string> {
  return sql`${sql.ref(column)}::text`;
}

/** Uncached. A disabled account, or one whose fleet user is locked, has no permissions and sees nothing. */
export async function loadActor(database: Database, accountId: string): Promise<Actor> {
  const selectGrants = (
    view: 'groupAccess' | 'deviceAccess',
    idColumn: 'groupId' | 'deviceId',
  ): RawBuilder<Grant[]> =>
    jsonArrayFrom(
      database
        .selectFrom(view)
        .select([
          castToText(idColumn).as('id'),
          // Read only by the `accessVersion` hash, which must change when a grant moves to another customer.
          'customerId',
          sql<string>`array_to_string(rights, ',')`.as('rights'),
        ])
        .where('accountId', '=', accountId)
        .orderBy(idColumn),
    );
  const visibleCustomers = database
    .selectFrom('customerAccess')
    .innerJoin('customers', 'customers.id', 'customerAccess.customerId')
    .select([castToText('customers.id').as('id'), 'name'])
    .where('accountId', '=', accountId)
    .orderBy('customers.id');
  const { role, hasAllCustomers, disabledAt, locked, customers, groups, devices, liveGroupIds } =
    await database
      .selectFrom('accounts')
      .leftJoin('fleetUsers', 'fleetUsers.id', 'accounts.fleetUserId')
      .select(['role', 'hasAllCustomers', 'disabledAt', 'locked'])
      .select([
        jsonArrayFrom(visibleCustomers).as('customers'),
        selectGrants('groupAccess', 'groupId').as('groups'),
        selectGrants('deviceAccess', 'deviceId').as('devices'),
        sql<string[]>`to_json(array(select id::text from device_groups where removed_at is null))`.as(
          'liveGroupIds',
        ),
      ])
      .where('accounts.id', '=', accountId)
      .executeTakeFirstOrThrow();

  const customerIds = customers.map(({ id }) => id);
  const rightsByGroupId = new Map(groups.map(({ id, rights }) => [id, parseRights(rights)]));
  const scope = {
    id: accountId,
    role,
    // `locked` is null when the account has no fleet user.
    isLinked: locked === false,
    hasWholeWorkspace: hasAllCustomers && liveGroupIds.every((id) => rightsByGroupId.has(id)),
    customerIds,
    rightsByGroupId,
    rightsByDeviceId: new Map(devices.map(({ id, rights }) => [id, parseRights(rights)])),
    idPredicates: {
      customer: createIdPredicate(customerIds),
      group: createIdPredicate(groups.map(({ id }) => id)),
      device: createIdPredicate(devices.map(({ id }) => id)),
    },
    accessVersion: hashText(JSON.stringify([accountId, role, locked, customers, groups, devices])).slice(
      0,
      16,
    ),
  };
  return {
    ...scope,
    permissions: new Set(disabledAt || locked ? [] : computePermissions(scope, liveGroupIds)),
  };
}
