import type { ParsedInput } from '@handrail/contract';
import { createValidationError } from '../../core/errors';
import type { AuthenticatedRequest } from '../../core/feature';
import type { Services } from '../../core/services';
import { createUnauthenticatedError } from '../auth/authenticator';
import { consumeCode, createInvalidCodeError } from '../auth/codes';
import { clearGuesses, limitGuesses } from '../auth/guessLimit';
import { hashPassword, verifyPassword } from '../auth/passwords';
import { replacePassword } from './replacePassword';

/** Refuses with 400, because a 401 would sign the app out. Guesses count as they do at sign-in. */
export async function assertCurrentPassword(
  services: Services,
  { actor, ipAddress }: AuthenticatedRequest,
  currentPassword: string | undefined,
): Promise<void> {
  if (!currentPassword)
    throw createValidationError({ field: 'currentPassword', message: 'Enter your password' });
  const { email, passwordHash } = await services.database
    .selectFrom('accounts')
    .select(['email', 'passwordHash'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  await limitGuesses(services, { email, ipAddress }, async () => {
    if (await verifyPassword(currentPassword, passwordHash)) return;
    throw createValidationError({ field: 'currentPassword', message: 'Wrong password' });
  });
}

export async function changePassword(
  services: Services,
  request: AuthenticatedRequest,
  { currentPassword, newPassword }: ParsedInput<'changePassword'>,
): Promise<void> {
  await assertCurrentPassword(services, request, currentPassword);
  const { actor, sessionId } = request;
  const passwordHash = await hashPassword(newPassword);
  await services.database.transaction().execute(async (transaction) => {
    await replacePassword(transaction, {
      accountId: actor.id,
      actorId: actor.id,
      passwordHash,
      keptSessionId: sessionId,
    });
    // An admin's reset that ended this session in the meantime must not be overwritten.
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .executeTakeFirstOrThrow(createUnauthenticatedError);
  });
}

export async function setPasswordWithCode(
  services: Services,
  { email, code, newPassword }: ParsedInput<'setPassword'>,
  ipAddress: string,
): Promise<void> {
  const isCodeValid = await services.database.transaction().execute(async (transaction) => {
    const accountId = await consumeCode(
      { ...services, database: transaction },
      { email, purpose: 'setPassword', code },
    );
    if (!accountId) return false;
    const passwordHash = await hashPassword(newPassword);
    await replacePassword(transaction, { accountId, actorId: accountId, passwordHash });
    return true;
  });
  if (!isCodeValid) throw createInvalidCodeError();
  // Someone who forgot their password has usually just used up their guesses.
  await clearGuesses(services, { email, ipAddress });
}
