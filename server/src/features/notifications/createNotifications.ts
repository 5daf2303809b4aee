import { buildSearchText, type Severity, type TargetType } from '@handrail/contract';
import { listViewerIds, type RecordScope } from '../../core/access/listViewerIds';
import type { DatabaseTransaction } from '../../core/database/database';

export interface NotificationEvent {
  title: string;
  body: string;
  severity: Severity;
  targetType: TargetType;
  targetId: string;
  createdAt: Date;
  /** The scope of the target. Null for an event about the workspace itself, which goes to its admins. */
  scope: RecordScope | null;
  /** Narrows the recipients. By default they are all the accounts that may see the target. */
  accountIds?: readonly string[];
  /** The notification replaces each recipient's older one with the same key, so that reminders do not pile up. */
  replacesKey?: string;
}

async function listAdminIds(transaction: DatabaseTransaction): Promise<string[]> {
  const admins = await transaction
    .selectFrom('accounts')
    .select('id')
    .where('role', '=', 'admin')
    .where('disabledAt', 'is', null)
    .execute();
  return admins.map(({ id }) => id);
}

export async function createNotifications(
  transaction: DatabaseTransaction,
  ...events: NotificationEvent[]
): Promise<void> {
  for (const { scope, accountIds, ...notification } of events) {
    const viewerIds = scope ? await listViewerIds(transaction, scope) : await listAdminIds(transaction);
    const recipientIds = viewerIds.filter((id) => accountIds?.includes(id) ?? true);
    if (recipientIds.length === 0) continue;
    if (notification.replacesKey) {
      await transaction
        .deleteFrom('notifications')
        .where('replacesKey', '=', notification.replacesKey)
        .where('accountId', 'in', recipientIds)
        .execute();
    }
    const row = {
      ...notification,
      ...scope,
      ticketId: notification.targetType === 'ticket' ? notification.targetId : null,
      searchText: buildSearchText('notification', notification),
    };
    await transaction
      .insertInto('notifications')
      .values(recipientIds.map((accountId) => ({ ...row, accountId })))
      .execute();
  }
}
