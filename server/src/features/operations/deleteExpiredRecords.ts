import { subDays } from 'date-fns/subDays';
import type { Services } from '../../core/services';
import { endSessions } from '../auth/endSessions';

/** The longest session: no phone retries a request after that. */
const idempotencyKeyDays = 30;

export async function deleteExpiredRecords({ database, clock }: Services): Promise<void> {
  const now = clock.getTime().toISOString();
  await database
    .transaction()
    .execute((transaction) => endSessions(transaction, 'expired', (where) => where('expiresAt', '<=', now)));
  for (const table of ['emailedCodes', 'guessCounters', 'knownNetworks'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await database
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<=', subDays(now, idempotencyKeyDays).toISOString())
    .execute();
}
