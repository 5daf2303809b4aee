import { ApiError } from '@handrail/contract';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../../core/access/Actor';
import { loadActor } from '../../core/access/loadActor';
import { hashText } from '../../core/hashing';
import type { Authenticate } from '../../core/http/registerEndpoints';
import type { Services } from '../../core/services';

const maxCachedGrantCount = 500_000;

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, 'unauthenticated', 'Sign in again');
}

export function createAuthenticator({ database, clock }: Services): Authenticate {
  // The key contains the access epoch, so a change of access applies to the next request in every process.
  const actors = new LRUCache<string, Actor, string>({
    max: 2000,
    maxSize: maxCachedGrantCount,
    sizeCalculation: (actor) => 1 + actor.rightsByGroupId.size + actor.rightsByDeviceId.size,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleActor, { context: accountId }) => loadActor(database, accountId),
  });

  return async (token, type) => {
    if (!token) throw createUnauthenticatedError();
    const now = clock.getTime();
    const session = await database
      .selectFrom(['accessEpoch', 'sessions'])
      .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
      .select(['sessions.id', 'sessions.accountId', 'accessEpoch.txid as epoch'])
      .where(type === 'poll' ? 'pollTokenHash' : 'accessTokenHash', '=', hashText(token))
      .$if(type === 'access', (query) => query.where('accessExpiresAt', '>', now.toISOString()))
      .where('expiresAt', '>', now.toISOString())
      .where('disabledAt', 'is', null)
      .executeTakeFirst();
    if (!session) throw createUnauthenticatedError();

    const { id, accountId, epoch } = session;
    return { sessionId: id, actor: await actors.forceFetch(`${accountId}@${epoch}`, { context: accountId }) };
  };
}
