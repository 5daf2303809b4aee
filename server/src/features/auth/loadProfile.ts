import { apiVersion, permissionKeys, type Profile } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';

export async function loadProfile(database: Database, actor: Actor): Promise<Profile> {
  const { name, email, locked, requireLock, maxSignInDays } = await database
    .selectFrom(['workspacePolicy', 'accounts'])
    .leftJoin('fleetUsers', 'fleetUsers.id', 'accounts.fleetUserId')
    .select(['accounts.name', 'accounts.email', 'locked', 'requireLock', 'maxSignInDays'])
    .where('accounts.id', '=', actor.id)
    .executeTakeFirstOrThrow();
  return {
    user: { id: actor.id, name, email, role: actor.role },
    permissions: permissionKeys.map((key) => ({ key, allowed: actor.permissions.has(key) })),
    // `locked` is null when the account has no fleet user.
    isLinked: locked === false,
    policy: { requireLock, maxSignInDays },
    apiVersion,
  };
}
