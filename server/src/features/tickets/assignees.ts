import { permissionsByRole, roles } from '@handrail/contract';
import type { Database, DatabaseTransaction } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import { createValidationError } from '../../core/errors';

const assignableRoles = roles.filter((role) => permissionsByRole[role].includes('ticket.update'));

export function selectAssignees(
  database: Database,
  customerId: string,
): RecordQuery<'accounts', { id: string; name: string }> {
  const viewerIds = database
    .selectFrom('customerAccess')
    .select('accountId')
    .where('customerId', '=', customerId);
  return database
    .selectFrom('accounts')
    .select(['id', 'name'])
    .where('role', 'in', assignableRoles)
    .where('id', 'in', viewerIds);
}

/** Locks the account, so that a concurrent `disableAccount` either is seen here or sees the assignment. */
export async function assertAssignable(
  transaction: DatabaseTransaction,
  customerId: string,
  assigneeId: string,
): Promise<void> {
  await selectAssignees(transaction, customerId)
    .where('id', '=', assigneeId)
    .where('disabledAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(() =>
      createValidationError({
        field: 'assigneeId',
        message: "This person can't work on this customer's tickets",
      }),
    );
}

/** Call it after a move, so that no ticket waits for someone who can no longer see it. */
export async function unassignHiddenTickets(
  transaction: DatabaseTransaction,
  customerId: string,
): Promise<void> {
  await transaction
    .updateTable('tickets')
    .set({ assigneeId: null })
    .where('customerId', '=', customerId)
    .where('assigneeId', 'is not', null)
    .where('assigneeId', 'not in', selectAssignees(transaction, customerId).clearSelect().select('id'))
    .execute();
}

/** Unassigns the tickets that an account can no longer work on, finished ones too, and returns their ids. */
export async function unassignLostTickets(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<string[]> {
  const customerIds = transaction
    .selectFrom('customerAccess')
    .innerJoin('accounts', 'accounts.id', 'customerAccess.accountId')
    .select('customerId')
    .where('accountId', '=', accountId)
    .where('role', 'in', assignableRoles);
  const tickets = await transaction
    .updateTable('tickets')
    .set({ assigneeId: null })
    .where('assigneeId', '=', accountId)
    .where('customerId', 'not in', customerIds)
    .returning('id')
    .execute();
  return tickets.map(({ id }) => id);
}
