import type { PhoneSession } from '@handrail/contract';
import { createNotFoundError } from '../../core/errors';
import type { Caller } from '../../core/feature';
import type { Services } from '../../core/services';
import { endSessions } from '../auth/endSessions';

/** Needs no paging, because sign-in limits the number of sessions of an account. */
export async function listOwnSessions(
  { database, clock }: Services,
  { actor, sessionId }: Caller,
): Promise<PhoneSession[]> {
  const sessions = await database
    .selectFrom('sessions')
    .select(['id', 'phoneName', 'createdAt as signedInAt', 'lastActiveAt', 'expiresAt'])
    .where('accountId', '=', actor.id)
    .where('expiresAt', '>', clock.getTime().toISOString())
    .orderBy((order) => order('id', '=', sessionId), 'desc')
    .orderBy('lastActiveAt', 'desc')
    .execute();
  return sessions.map((session) => ({ ...session, isCurrent: session.id === sessionId }));
}

export async function endOwnSession(
  { database }: Services,
  accountId: string,
  sessionId: string,
): Promise<void> {
  const { endedCount } = await database
    .transaction()
    .execute((transaction) =>
      endSessions(transaction, 'signedOut', (where) => where.and({ id: sessionId, accountId })),
    );
  if (endedCount === 0) throw createNotFoundError();
}
