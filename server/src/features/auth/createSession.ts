import { randomBytes } from 'node:crypto';
import type { Tokens } from '@handrail/contract';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import type { Database } from '../../core/database/database';
import { hashText } from '../../core/hashing';

const accessTokenMinutes = 15;

function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export async function createSession(
  database: Database,
  session: { accountId: string; phoneName: string | null; now: Date; days: number },
): Promise<Tokens & { pollToken: string }> {
  const { accountId, phoneName, now, days } = session;
  const tokens = { accessToken: generateToken(), refreshToken: generateToken(), pollToken: generateToken() };
  const expiresAt = addDays(now, days).toISOString();
  await database
    .insertInto('sessions')
    .values({
      accountId,
      phoneName,
      accessTokenHash: hashText(tokens.accessToken),
      accessExpiresAt: addMinutes(now, accessTokenMinutes),
      refreshTokenHash: hashText(tokens.refreshToken),
      pollTokenHash: hashText(tokens.pollToken),
      createdAt: now,
      expiresAt,
    })
    .execute();
  return { ...tokens, expiresAt };
}
