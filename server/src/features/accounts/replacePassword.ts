import { recordAudit } from '../../core/audit';
import type { DatabaseTransaction } from '../../core/database/database';
import { endSessions } from '../auth/endSessions';

interface PasswordReplacement {
  accountId: string;
  actorId: string | null;
  /** Null leaves the account without a password until its owner sets one with a code. */
  passwordHash: string | null;
  keptSessionId?: string;
}

/** Also voids the sessions and codes that were issued under the old password. */
export async function replacePassword(
  transaction: DatabaseTransaction,
  { accountId, actorId, passwordHash, keptSessionId }: PasswordReplacement,
): Promise<void> {
  // Codes are locked before the account, as when a code is consumed, so that the two cannot deadlock.
  await transaction.deleteFrom('emailedCodes').where('accountId', '=', accountId).execute();
  await transaction.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
  await recordAudit(transaction, {
    actorId,
    action: passwordHash ? 'account.setPassword' : 'account.resetPassword',
    targetType: 'account',
    targetId: accountId,
  });
  await endSessions(transaction, 'passwordChanged', (where) =>
    where('accountId', '=', accountId).and('id', 'is distinct from', keptSessionId ?? null),
  );
}
