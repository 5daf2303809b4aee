import type { AccountSecurity, WorkspacePolicy } from '@handrail/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../core/database/database';

type CodeRequirements = Omit<AccountSecurity, 'canSendMail'>;

export function selectPolicy(
  database: Database,
): SelectQueryBuilder<Tables, 'workspacePolicy', WorkspacePolicy> {
  return database.selectFrom('workspacePolicy').select(['requireCode', 'requireLock', 'maxSignInDays']);
}

export async function loadCodeRequirements(database: Database, accountId: string): Promise<CodeRequirements> {
  const { requiresCode, requireCode, hasSecondFactor } = await database
    .selectFrom(['workspacePolicy', 'accounts'])
    .leftJoin('fleetUsers', 'fleetUsers.id', 'accounts.fleetUserId')
    .select(['requiresCode', 'requireCode', 'hasSecondFactor'])
    .where('accounts.id', '=', accountId)
    .executeTakeFirstOrThrow();
  return {
    requiresCode,
    isCodeRequiredByWorkspace: requireCode,
    isCodeRequiredByMeshCentral: hasSecondFactor ?? false,
  };
}

export async function isCodeRequired(database: Database, accountId: string): Promise<boolean> {
  return Object.values(await loadCodeRequirements(database, accountId)).includes(true);
}
