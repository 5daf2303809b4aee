import { ApiError } from '@handrail/contract';
import type { Database, DatabaseTransaction } from './database/database';

export interface IdempotencyKey {
  accountId: string;
  key: string;
  requestHash: string;
}

/**
 * Runs `createRecord` in a transaction and returns the id that it created. A repeated request returns the
 * first one's id instead; a concurrent one waits on the key's row until the first commits.
 */
export function createOnce(
  database: Database,
  idempotencyKey: IdempotencyKey | null,
  createRecord: (transaction: DatabaseTransaction) => Promise<string>,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    if (!idempotencyKey) return createRecord(transaction);

    const { accountId, key, requestHash } = idempotencyKey;
    const stored = await transaction
      .insertInto('idempotencyKeys')
      .values(idempotencyKey)
      .onConflict((conflict) => conflict.columns(['accountId', 'key']).doUpdateSet({ key }))
      .returning(['requestHash', 'recordId'])
      .executeTakeFirstOrThrow();
    if (stored.requestHash !== requestHash) {
      throw new ApiError(
        422,
        'idempotencyKeyReused',
        'Idempotency-Key was already used for a different request',
      );
    }
    if (stored.recordId) return stored.recordId;

    const recordId = await createRecord(transaction);
    await transaction
      .updateTable('idempotencyKeys')
      .set({ recordId })
      .where('accountId', '=', accountId)
      .where('key', '=', key)
      .execute();
    return recordId;
  });
}
