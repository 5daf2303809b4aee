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

export async function assertAssignable(
  database: Database,
  customerId: string,
  assigneeId: string,
): Promise<void> {
  await selectAssignees(database, customerId)
    .where('id', '=', assigneeId)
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
