import {
  ApiError,
  daysBySignInDuration,
  type ParsedInput,
  type Profile,
  type SignIn,
} from '@handrail/contract';
import { loadActor } from '../../core/access/loadActor';
import { recordAudit } from '../../core/audit';
import type { Services } from '../../core/services';
import { consumeCode, createInvalidCodeError, saveCode, sendCode } from './codes';
import { createSession } from './createSession';
import { endSessions } from './endSessions';
import { limitGuesses } from './guessLimit';
import { loadProfile } from './loadProfile';
import { verifyPassword } from './passwords';
import { isCodeRequired, selectPolicy } from './policy';

const maxSessionsPerAccount = 100;

type SignInRequest = ParsedInput<'signIn'> & { ipAddress: string };

interface VerifiedAccount {
  id: string;
  passwordHash: string | null;
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError(401, 'invalidCredentials', 'Wrong e-mail or password');
}

async function verifyCredentials(services: Services, request: SignInRequest): Promise<VerifiedAccount> {
  const { database } = services;
  const { email, password, code, ipAddress } = request;
  const account = await database
    .selectFrom('accounts')
    .select(['id', 'email', 'passwordHash', 'disabledAt'])
    .where('email', '=', email)
    .executeTakeFirst();

  async function refuseSignIn(error: ApiError): Promise<never> {
    await database.transaction().execute((transaction) =>
      recordAudit(transaction, {
        actorId: null,
        action: 'session.refuse',
        targetType: 'account',
        targetId: account?.id ?? null,
        details: { reason: error.code, ipAddress },
      }),
    );
    throw error;
  }

  const isPasswordCorrect = await verifyPassword(password, account?.passwordHash ?? null);
  if (!account || !isPasswordCorrect || account.disabledAt)
    return refuseSignIn(createInvalidCredentialsError());
  if (!(await isCodeRequired(database, account.id))) return account;

  if (!code) {
    await saveCode(database, await sendCode(services, account, 'signIn'));
    throw new ApiError(401, 'codeRequired', 'Enter the code that we e-mailed you');
  }
  const codeOwnerId = await consumeCode(services, { email, purpose: 'signIn', code });
  return codeOwnerId === account.id ? account : refuseSignIn(createInvalidCodeError());
}

function startSession(
  { database, clock }: Services,
  { id: accountId, passwordHash }: VerifiedAccount,
  request: SignInRequest,
): Promise<Omit<SignIn, keyof Profile>> {
  return database.transaction().execute(async (transaction) => {
    // The row locks make a concurrent change of the account or the policy wait, and so apply to this session.
    await transaction
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', accountId)
      .where('passwordHash', '=', passwordHash)
      .where('disabledAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createInvalidCredentialsError);
    const { maxSignInDays } = await selectPolicy(transaction).forShare().executeTakeFirstOrThrow();

    const now = clock.getTime();
    const phoneName = request.phoneName ?? null;
    const days = Math.min(daysBySignInDuration[request.signInDuration], maxSignInDays);
    const tokens = await createSession(transaction, { accountId, phoneName, now, days });
    await recordAudit(transaction, {
      actorId: accountId,
      action: 'session.create',
      targetType: 'account',
      targetId: accountId,
      details: { phoneName, days, ipAddress: request.ipAddress },
    });

    const leastActiveIds = transaction
      .selectFrom('sessions')
      .select('id')
      .where('accountId', '=', accountId)
      .orderBy('lastActiveAt', 'desc')
      .orderBy('id', 'desc')
      .offset(maxSessionsPerAccount);
    await endSessions(transaction, 'tooManySessions', (where) => where('id', 'in', leastActiveIds));
    return { ...tokens, signedInAt: now.toISOString() };
  });
}

export async function signIn(services: Services, request: SignInRequest): Promise<SignIn> {
  const { database } = services;
  const account = await limitGuesses(services, request, () => verifyCredentials(services, request));
  const session = await startSession(services, account, request);
  return { ...session, ...(await loadProfile(database, await loadActor(database, account.id))) };
}
