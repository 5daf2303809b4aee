import { apiVersion, permissionKeys, type Profile } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';

export async function loadProfile(database: Database, actor: Actor): Promise<Profile> {
  const { name, email, requireLock, maxSignInDays } = await database
    .selectFrom(['workspacePolicy', 'accounts'])
    .select(['name', 'email', 'requireLock', 'maxSignInDays'])
    .where('accounts.id', '=', actor.id)
    .executeTakeFirstOrThrow();
  return {
    user: { id: actor.id, name, email, role: actor.role },
    permissions: permissionKeys.map((key) => ({ key, allowed: actor.permissions.has(key) })),
    isLinked: actor.isLinked,
    policy: { requireLock, maxSignInDays },
    apiVersion,
  };
}
