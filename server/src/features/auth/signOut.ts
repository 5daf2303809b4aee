import type { Database } from '../../core/database/database';
import { hashText } from '../../core/hashing';
import { endSessions } from './endSessions';
import { hashRefreshFamily } from './tokens';

/** `bearerToken` may be the poll token, which is the only one that a locked phone can read. */
export async function signOut(
  database: Database,
  bearerToken: string | null,
  refreshToken = '',
): Promise<void> {
  const bearerTokenHash = hashText(bearerToken ?? '');
  await database.transaction().execute((transaction) =>
    endSessions(transaction, 'signedOut', (where) =>
      where.or({
        accessTokenHash: bearerTokenHash,
        pollTokenHash: bearerTokenHash,
        refreshFamilyHash: hashRefreshFamily(refreshToken),
      }),
    ),
  );
}
