import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { Services } from '../../core/services';
import { maxAnnouncedAgeHours } from './poll';

const retentionDays = 30;

export async function deleteOldNotifications(
  { database, clock }: Services,
  signal: AbortSignal,
): Promise<void> {
  const now = clock.getTime();
  await database
    .deleteFrom('notificationReceipts')
    .where('createdAt', '<=', subHours(now, maxAnnouncedAgeHours).toISOString())
    .execute();

  // One statement for each account uses the list's index and keeps every transaction short.
  for (const account of await database.selectFrom('accounts').select('id').execute()) {
    if (signal.aborted) return;
    const expiredIds = database
      .selectFrom('notifications')
      .select('id')
      .where('accountId', '=', account.id)
      .where('createdAt', '<', subDays(now, retentionDays).toISOString());
    await database
      .deleteFrom('notifications')
      .where('id', 'in', expiredIds.forUpdate().skipLocked())
      .execute();
  }
}
