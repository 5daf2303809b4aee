import { buildSearchText } from '@handrail/contract';
import type { DatabaseTransaction } from '../../core/database/database';
import type { FleetGroup } from '../../fleet/records';
import { refreshDeviceSearchText } from './searchText';

async function insertGroup(transaction: DatabaseTransaction, { id, name }: FleetGroup): Promise<void> {
  const customer = await transaction
    .insertInto('customers')
    .values({ name, searchText: buildSearchText('customer', { name }) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('deviceGroups')
    .values({ fleetId: id, name, customerId: customer.id })
    .execute();
}

/** A customer that has several groups, or that an admin renamed, keeps its name. */
async function renameCustomer(
  transaction: DatabaseTransaction,
  customerId: string,
  previousName: string,
  name: string,
): Promise<void> {
  const groups = await transaction
    .selectFrom('deviceGroups')
    .select('id')
    .where('customerId', '=', customerId)
    .where('removedAt', 'is', null)
    .execute();
  if (groups.length > 1) return;
  await transaction
    .updateTable('customers')
    .set({ name, searchText: buildSearchText('customer', { name }) })
    .where('id', '=', customerId)
    .where('name', '=', previousName)
    .execute();
  await refreshDeviceSearchText(transaction, { customerId });
}

/** Makes the stored groups equal to `groups`, which must be complete. A new group gets its own customer. */
export async function writeGroups(
  transaction: DatabaseTransaction,
  groups: FleetGroup[],
  now: Date,
): Promise<void> {
  const storedGroups = await transaction.selectFrom('deviceGroups').selectAll().execute();
  const storedByFleetId = new Map(storedGroups.map((group) => [group.fleetId, group]));

  for (const group of groups) {
    const stored = storedByFleetId.get(group.id);
    if (!stored) {
      await insertGroup(transaction, group);
    } else if (stored.name !== group.name || stored.removedAt) {
      const { customerId } = await transaction
        .updateTable('deviceGroups')
        .set({ name: group.name, removedAt: null })
        .where('id', '=', stored.id)
        .returning('customerId')
        .executeTakeFirstOrThrow();
      if (stored.name !== group.name) await renameCustomer(transaction, customerId, stored.name, group.name);
    }
  }

  const listedIds = new Set(groups.map(({ id }) => id));
  for (const { id, fleetId, removedAt } of storedGroups) {
    if (removedAt || listedIds.has(fleetId)) continue;
    await transaction.updateTable('deviceGroups').set({ removedAt: now }).where('id', '=', id).execute();
  }
}
