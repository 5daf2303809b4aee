import { daysBySignInDuration, type ParsedInput, type WorkspacePolicy } from '@handrail/contract';
import { sql } from 'kysely';
import { recordAudit } from '../../core/audit';
import { assertCanSendMail, type MailServices } from '../../core/mail';
import type { Services } from '../../core/services';
import { selectPolicy } from '../auth/policy';

export async function updatePolicy(
  services: MailServices & Pick<Services, 'database'>,
  actorId: string | null,
  { requireCode, requireLock, maxSignInDuration }: ParsedInput<'updateWorkspacePolicy'>,
): Promise<WorkspacePolicy> {
  if (requireCode) await assertCanSendMail(services);

  return services.database.transaction().execute(async (transaction) => {
    const previousPolicy = await selectPolicy(transaction).forUpdate().executeTakeFirstOrThrow();
    const policy = {
      requireCode: requireCode ?? previousPolicy.requireCode,
      requireLock: requireLock ?? previousPolicy.requireLock,
      maxSignInDays: maxSignInDuration
        ? daysBySignInDuration[maxSignInDuration]
        : previousPolicy.maxSignInDays,
    };
    await transaction.updateTable('workspacePolicy').set(policy).execute();

    const latestExpiry = sql<string>`created_at + ${policy.maxSignInDays} * interval '24 hours'`;
    await transaction
      .updateTable('sessions')
      .set({ expiresAt: latestExpiry })
      .where('expiresAt', '>', latestExpiry)
      .execute();
    await recordAudit(transaction, {
      actorId,
      action: 'workspace.update',
      targetType: 'workspace',
      targetId: null,
      details: policy,
    });
    return policy;
  });
}
