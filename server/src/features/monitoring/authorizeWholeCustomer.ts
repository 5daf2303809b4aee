import type { Actor } from '../../core/access/Actor';
import { authorizeCustomer } from '../../core/access/authorize';
import type { Database } from '../../core/database/database';
import { createForbiddenError } from '../../core/errors';

/** A setting that silences all of a customer's devices requires access to all of its device groups. */
export async function authorizeWholeCustomer(
  database: Database,
  actor: Actor,
  customerId: string,
): Promise<void> {
  authorizeCustomer(actor, customerId);
  const groups = await database
    .selectFrom('deviceGroups')
    .select('id')
    .where('customerId', '=', customerId)
    .where('removedAt', 'is', null)
    .execute();
  if (!groups.every(({ id }) => actor.rightsByGroupId.has(id))) throw createForbiddenError();
}
