import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { recordAudit } from '../../core/audit';
import type { DatabaseTransaction, Tables } from '../../core/database/database';

type SessionFilter = (builder: ExpressionBuilder<Tables, 'sessions'>) => Expression<SqlBool>;

type EndReason =
  | 'signedOut'
  | 'signedOutByAdmin'
  | 'passwordChanged'
  | 'accountDisabled'
  | 'refreshTokenReused'
  | 'tooManySessions'
  | 'expired';

/** The only way that sessions end. Deleting a session also orphans its guest links, which revokes them. */
export async function endSessions(
  transaction: DatabaseTransaction,
  reason: EndReason,
  filter: SessionFilter,
): Promise<{ endedCount: number }> {
  const sessions = await transaction
    .deleteFrom('sessions')
    .where(filter)
    .returning(['accountId', 'phoneName'])
    .execute();
  for (const { accountId, phoneName } of sessions) {
    await recordAudit(transaction, {
      actorId: reason === 'signedOut' ? accountId : null,
      action: 'session.end',
      targetType: 'account',
      targetId: accountId,
      details: { reason, phoneName },
    });
  }
  return { endedCount: sessions.length };
}
