import type { Role } from '@handrail/contract';
import { recordAudit } from '../../core/audit';
import type { Database, DatabaseTransaction } from '../../core/database/database';
import { unassignLostTickets } from '../tickets/assignees';

/** Customer ids, or every customer, future ones included. */
export type CustomerScope = string[] | 'all';

export interface AccountFields {
  email: string;
  name: string;
  role: Role;
  customers: CustomerScope;
  fleetUserId: string | null;
  requiresCode?: boolean;
}

async function replaceCustomers(
  transaction: DatabaseTransaction,
  accountId: string,
  customers: CustomerScope,
): Promise<void> {
  await transaction.deleteFrom('accountCustomers').where('accountId', '=', accountId).execute();
  if (customers === 'all' || customers.length === 0) return;
  await transaction
    .insertInto('accountCustomers')
    .values([...new Set(customers)].map((customerId) => ({ accountId, customerId })))
    .execute();
}

export function createAccount(
  database: Database,
  fields: AccountFields,
  passwordHash: string | null,
): Promise<string> {
  const { customers, ...columns } = fields;
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('accounts')
      .values({ ...columns, passwordHash, hasAllCustomers: customers === 'all' })
      .returning('id')
      .executeTakeFirstOrThrow();
    await replaceCustomers(transaction, id, customers);
    await recordAudit(transaction, {
      actorId: null,
      action: 'account.create',
      targetType: 'account',
      targetId: id,
      details: { ...fields },
    });
    return id;
  });
}

/** `changes` must define at least one field. */
export function updateAccount(
  database: Database,
  { accountId, actorId }: { accountId: string; actorId: string | null },
  changes: Partial<AccountFields>,
): Promise<void> {
  const { customers, ...columns } = changes;
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('accounts')
      .set({ ...columns, hasAllCustomers: customers && customers === 'all' })
      .where('id', '=', accountId)
      .execute();
    if (customers) await replaceCustomers(transaction, accountId, customers);
    const changesAccess = [changes.role, customers, changes.fleetUserId].some((value) => value !== undefined);
    const unassignedTicketIds = changesAccess ? await unassignLostTickets(transaction, accountId) : undefined;
    await recordAudit(transaction, {
      actorId,
      action: 'account.update',
      targetType: 'account',
      targetId: accountId,
      details: { ...changes, unassignedTicketIds },
    });
  });
}
