import { recordAudit } from '../../core/audit';
import type { Database } from '../../core/database/database';
import { endSessions } from '../auth/endSessions';
import { unassignLostTickets } from '../tickets/assignees';

interface DisableResult {
  endedSessionCount: number;
  unassignedTicketCount: number;
}

export function disableAccount(database: Database, accountId: string, now: Date): Promise<DisableResult> {
  return database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('emailedCodes').where('accountId', '=', accountId).execute();
    await transaction.updateTable('accounts').set({ disabledAt: now }).where('id', '=', accountId).execute();
    const { endedCount } = await endSessions(transaction, 'accountDisabled', (where) =>
      where('accountId', '=', accountId),
    );
    const unassignedTicketIds = await unassignLostTickets(transaction, accountId);
    await recordAudit(transaction, {
      actorId: null,
      action: 'account.disable',
      targetType: 'account',
      targetId: accountId,
      details: { unassignedTicketIds },
    });
    return { endedSessionCount: endedCount, unassignedTicketCount: unassignedTicketIds.length };
  });
}

export function enableAccount(database: Database, accountId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction.updateTable('accounts').set({ disabledAt: null }).where('id', '=', accountId).execute();
    await recordAudit(transaction, {
      actorId: null,
      action: 'account.enable',
      targetType: 'account',
      targetId: accountId,
    });
  });
}
