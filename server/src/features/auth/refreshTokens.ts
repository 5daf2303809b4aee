import type { Tokens } from '@handrail/contract';
import { hashText } from '../../core/hashing';
import type { Services } from '../../core/services';
import { createUnauthenticatedError } from './authenticator';
import { endSessions } from './endSessions';
import { buildTokenColumns, deriveNextTokenPair, generateToken, hashRefreshFamily } from './tokens';

/**
 * The previous refresh token repeats its answer until one of the new tokens is used, because that answer may
 * have been lost. Any other superseded token proves that two parties hold the session, and ends it.
 */
export async function refreshTokens(
  { database, clock, settings }: Services,
  refreshToken: string,
): Promise<Tokens> {
  const now = clock.getTime();
  const tokenHash = hashText(refreshToken);

  const tokens = await database.transaction().execute(async (transaction) => {
    const session = await transaction
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
      .select(['sessions.id', 'refreshTokenHash', 'previousRefreshTokenHash', 'rotationSalt', 'expiresAt'])
      .where('refreshFamilyHash', '=', hashRefreshFamily(refreshToken))
      .where('expiresAt', '>', now.toISOString())
      .where('disabledAt', 'is', null)
      .forNoKeyUpdate('sessions')
      .executeTakeFirst();
    if (!session) return null;

    const isRetry = tokenHash === session.previousRefreshTokenHash;
    if (!isRetry && tokenHash !== session.refreshTokenHash) {
      await endSessions(transaction, 'refreshTokenReused', (where) => where('id', '=', session.id));
      return null;
    }

    const rotationSalt = isRetry && session.rotationSalt ? session.rotationSalt : generateToken();
    const nextTokens = deriveNextTokenPair(settings.secretKey, refreshToken, rotationSalt);
    await transaction
      .updateTable('sessions')
      .set({ ...buildTokenColumns(nextTokens, now), previousRefreshTokenHash: tokenHash, rotationSalt })
      .where('id', '=', session.id)
      .execute();
    return { ...nextTokens, expiresAt: session.expiresAt };
  });

  // Thrown outside the transaction, so that the end of a reused session commits.
  if (!tokens) throw createUnauthenticatedError();
  return tokens;
}
