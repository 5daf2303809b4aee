import { ApiError } from '@handrail/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../../core/access/Actor';
import { loadActor } from '../../core/access/loadActor';
import { recordAccessRevision } from '../../core/access/recordAccessRevision';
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
    async fetchMethod(_key, _staleActor, { context: accountId }) {
      const actor = await loadActor(database, accountId);
      await recordAccessRevision(database, actor);
      return actor;
    },
  });

  return async (token, type) => {
    if (!token) throw createUnauthenticatedError();
    const now = clock.getTime().toISOString();
    const tokenHash = hashText(token);
    const session = await database
      .selectFrom(['accessEpoch', 'sessions'])
      .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
      .select(['sessions.id', 'accountId', 'lastActiveAt', 'rotationSalt', 'accessEpoch.txid as epoch'])
      .where(type === 'poll' ? 'pollTokenHash' : 'accessTokenHash', '=', tokenHash)
      .$if(type === 'access', (query) => query.where('accessExpiresAt', '>', now))
      .where('expiresAt', '>', now)
      .where('disabledAt', 'is', null)
      .executeTakeFirst();
    if (!session) throw createUnauthenticatedError();

    const { id, accountId, lastActiveAt, rotationSalt, epoch } = session;
    if (type === 'access' && (rotationSalt || differenceInMinutes(now, lastActiveAt) >= 1)) {
      // The phone has evidently received the last rotation, so from now on the previous refresh token is reuse.
      await database
        .updateTable('sessions')
        .set({ lastActiveAt: now, previousRefreshTokenHash: null, rotationSalt: null })
        .where('accessTokenHash', '=', tokenHash)
        .execute();
    }
    return { sessionId: id, actor: await actors.forceFetch(`${accountId}@${epoch}`, { context: accountId }) };
  };
}
