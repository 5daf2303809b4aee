import { permissionsByRole } from '@handrail/contract';
import type { Database } from '../database/database';
import { hashText } from '../hashing';
import type { Actor } from './Actor';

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
    .select(['groupId', 'customerId', 'rights'])
    .where('accountId', '=', accountId)
    .orderBy('groupId')
    .execute();
  const devices = await database
    .selectFrom('deviceAccess')
    .select(['deviceId', 'customerId', 'rights'])
    .where('accountId', '=', accountId)
    .orderBy('deviceId')
    .execute();

  return {
    id: accountId,
    role,
    hasAllCustomers,
    permissions: new Set(disabledAt || locked ? [] : permissionsByRole[role]),
    customerIds: customers.map(({ id }) => id),
    rightsByGroupId: new Map(groups.map(({ groupId, rights }) => [groupId, rights])),
    rightsByDeviceId: new Map(devices.map(({ deviceId, rights }) => [deviceId, rights])),
    accessVersion: hashText(JSON.stringify([accountId, role, customers, groups, devices])).slice(0, 16),
  };
}
