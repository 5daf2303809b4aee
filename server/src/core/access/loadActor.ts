import type { DeviceRight } from '@handrail/contract';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { hashText } from '../hashing';
import type { Actor } from './Actor';
import { computePermissions } from './computePermissions';

/** Cached actors hold many thousands of grants, but there are only a few distinct sets of rights. */
const parseRights = memoize((text: string) => text.split(',').filter(Boolean) as readonly DeviceRight[]);
const rightsAsText = sql<string>`array_to_string(rights, ',')`.as('rights');

/** Uncached. A disabled account, or one whose fleet user is locked, has no permissions and sees nothing. */
export async function loadActor(database: Database, accountId: string): Promise<Actor> {
  const { role, hasAllCustomers, disabledAt, locked } = await database
    .selectFrom('accounts')
    .leftJoin('fleetUsers', 'fleetUsers.id', 'accounts.fleetUserId')
    .select(['role', 'hasAllCustomers', 'disabledAt', 'locked'])
    .where('accounts.id', '=', accountId)
    .executeTakeFirstOrThrow();
  const customers = await database
    .selectFrom('customerAccess')
    .innerJoin('customers', 'customers.id', 'customerAccess.customerId')
    .select(['id', 'name'])
    .where('accountId', '=', accountId)
    .orderBy('id')
    .execute();
  const groups = await database
    .selectFrom('groupAccess')
    .select(['groupId', 'customerId', rightsAsText])
    .where('accountId', '=', accountId)
    .orderBy('groupId')
    .execute();
  const devices = await database
    .selectFrom('deviceAccess')
    .select(['deviceId', 'customerId', rightsAsText])
    .where('accountId', '=', accountId)
    .orderBy('deviceId')
    .execute();
  const liveGroups = await database
    .selectFrom('deviceGroups')
    .select('id')
    .where('removedAt', 'is', null)
    .execute();

  const liveGroupIds = liveGroups.map(({ id }) => id);
  const rightsByGroupId = new Map(groups.map(({ groupId, rights }) => [groupId, parseRights(rights)]));
  const scope = {
    id: accountId,
    role,
    // `locked` is null when the account has no fleet user.
    isLinked: locked === false,
    hasWholeWorkspace: hasAllCustomers && liveGroupIds.every((id) => rightsByGroupId.has(id)),
    customerIds: customers.map(({ id }) => id),
    rightsByGroupId,
    rightsByDeviceId: new Map(devices.map(({ deviceId, rights }) => [deviceId, parseRights(rights)])),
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
