import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { once } from 'es-toolkit';
import { generatePassword, type Account } from '../../../dev/workspace/accounts';
import { createApiClient, type ApiClient } from '../../../dev/workspace/apiClient';
import type { RunningServer } from '../../../dev/workspace/startServer';
import { createSession } from '../../src/features/auth/createSession';
import { hashPassword } from '../../src/features/auth/passwords';

/** Shorter than the lifetime of an access token. */
const sessionRenewalMinutes = 10;

// argon2 is slow by design, so all the accounts of a test process share one random password.
const password = generatePassword();
export const getPasswordHash = once(() => hashPassword(password));

export type TestAccount = ApiClient &
  Account & {
    password: string;
    /** The tokens that the client's next request would use. */
    getTokens(): ReturnType<typeof createSession>;
  };

/** The client gets a new session whenever the clock has moved on far enough to expire its access token. */
export async function signInTestAccount(
  { apiUrl, services }: RunningServer,
  account: Account,
): Promise<TestAccount> {
  const { database, clock } = services;
  const startSession = () => {
    const now = clock.getTime();
    return {
      startedAt: now,
      tokens: createSession(database, { accountId: account.id, phoneName: null, now, days: 30 }),
    };
  };

  let session = startSession();
  await session.tokens;
  const getTokens = () => {
    if (differenceInMinutes(clock.getTime(), session.startedAt) >= sessionRenewalMinutes)
      session = startSession();
    return session.tokens;
  };
  const client = createApiClient(async () => ({ baseUrl: apiUrl, token: (await getTokens()).accessToken }));
  return { ...client, ...account, password, getTokens };
}
