import { countBy } from 'es-toolkit';
import { getDeviceRights } from '../../core/access/Actor';
import { loadActor } from '../../core/access/loadActor';
import type { DatabaseTransaction } from '../../core/database/database';
import { createNotifications } from '../notifications/createNotifications';

/** Called by every transaction that ends jobs of the bulk run. Only the last of them notifies its author. */
export async function notifyIfBatchFinished(
  transaction: DatabaseTransaction,
  batchId: string,
  finishedAt: Date,
): Promise<void> {
  // Without this lock, two concurrent transactions would each see the other's job as unfinished.
  await transaction.selectFrom('batches').select('id').where('id', '=', batchId).forNoKeyUpdate().execute();
  const unfinishedRuns = transaction.selectFrom('jobRuns').select('jobId').where('batchId', '=', batchId);
  if (await unfinishedRuns.limit(1).executeTakeFirst()) return;

  const allJobs = await transaction
    .selectFrom('jobs')
    .select(['deviceId', 'groupId', 'authorId', 'label', 'status'])
    .where('batchId', '=', batchId)
    .execute();
  if (!allJobs[0]) return;
  const author = await loadActor(transaction, allJobs[0].authorId);
  const jobs = allJobs.filter(({ deviceId, groupId }) => getDeviceRights(author, { id: deviceId, groupId }));
  if (!jobs[0]) return;

  const { label, deviceId, groupId } = jobs[0];
  const counts = countBy(jobs, ({ status }) => status);
  const statuses = (['failed', 'succeeded', 'cancelled'] as const).filter((status) => counts[status]);
  await createNotifications(transaction, {
    title: `Bulk run finished: ${label}`,
    body: statuses.map((status) => `${counts[status]} ${status}`).join(', '),
    severity: counts.failed ? 'warning' : 'info',
    targetType: 'batch',
    targetId: batchId,
    createdAt: finishedAt,
    // A bulk run is visible through any one of its devices.
    scope: { groupId, deviceId },
    accountIds: [author.id],
  });
}
