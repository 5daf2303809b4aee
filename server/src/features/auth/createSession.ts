import type { Tokens } from '@handrail/contract';
import { addHours } from 'date-fns/addHours';
import type { Database } from '../../core/database/database';
import { hashText } from '../../core/hashing';
import { buildTokenColumns, generateToken, generateTokenPair, hashRefreshFamily } from './tokens';

export async function createSession(
  database: Database,
  session: { accountId: string; phoneName: string | null; now: Date; days: number },
): Promise<Tokens & { pollToken: string }> {
  const { accountId, phoneName, now, days } = session;
  const tokens = generateTokenPair();
  const pollToken = generateToken();
  // addDays would follow daylight saving time in the server's time zone.
  const expiresAt = addHours(now, 24 * days).toISOString();
  await database
    .insertInto('sessions')
    .values({
      accountId,
      phoneName,
      ...buildTokenColumns(tokens, now),
      refreshFamilyHash: hashRefreshFamily(tokens.refreshToken),
      pollTokenHash: hashText(pollToken),
      createdAt: now,
      lastActiveAt: now,
      expiresAt,
    })
    .execute();
  return { ...tokens, pollToken, expiresAt };
}
