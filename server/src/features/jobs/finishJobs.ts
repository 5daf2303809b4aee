import type { ActionKey } from '@handrail/contract';
import { compact, uniq } from 'es-toolkit';
import { recordAudit } from '../../core/audit';
import { enqueueTask } from '../../core/background/queue';
import type { DatabaseTransaction } from '../../core/database/database';
import { lookUpDeviceNames } from '../../core/database/lookups';
import { notifyIfBatchFinished } from '../batches/notifyIfBatchFinished';
import { createNotifications } from '../notifications/createNotifications';

export interface JobOutcome {
  status: 'succeeded' | 'failed' | 'cancelled';
  statusDetail: string | null;
  exitCode?: number | null;
}

/** These change neither a reading nor the state of a service. */
const readOnlyActionKeys: ActionKey[] = ['diagnoseDisk', 'diagnoseNetwork', 'flushDns', 'refreshInventory'];

/**
 * Ends the jobs that have not ended yet. Deleting its row in `job_runs` decides which outcome a job gets.
 * Locks are taken in the order: job runs, devices, jobs, batches.
 */
export async function finishJobs(
  transaction: DatabaseTransaction,
  jobIds: readonly string[],
  outcome: JobOutcome,
  finishedAt: Date,
): Promise<void> {
  if (jobIds.length === 0) return;
  const runs = await transaction
    .deleteFrom('jobRuns')
    .where('jobId', 'in', jobIds)
    .returning('jobId')
    .execute();
  const unfinishedIds = runs.map(({ jobId }) => jobId);
  if (unfinishedIds.length === 0) return;

  // A notification's foreign key needs this lock, which a transaction that moves a device takes before its jobs.
  await transaction
    .selectFrom('devices')
    .select('id')
    .where('id', 'in', transaction.selectFrom('jobs').select('deviceId').where('id', 'in', unfinishedIds))
    .orderBy('id')
    .forKeyShare()
    .execute();
  const jobs = await transaction
    .updateTable('jobs')
    .set({ ...outcome, finishedAt })
    .where('id', 'in', unfinishedIds)
    .returning(['id', 'deviceId', 'groupId', 'authorId', 'batchId', 'actionKey', 'label', 'startedAt'])
    .returning(lookUpDeviceNames('jobs.deviceId'))
    .execute();

  await recordAudit(
    transaction,
    ...jobs.map(({ id, deviceId }) => ({
      actorId: null,
      action: 'job.finish' as const,
      targetType: 'job',
      targetId: id,
      details: { deviceId, ...outcome },
    })),
  );
  for (const { deviceId, actionKey, startedAt } of jobs) {
    if (!startedAt || readOnlyActionKeys.includes(actionKey)) continue;
    // The checks of a bulk run must not delay mail.
    await enqueueTask(transaction, 'checkDevice', { deviceId }, { priority: 1 });
  }

  await createNotifications(
    transaction,
    ...jobs
      .filter(({ batchId }) => batchId === null)
      .map((job) => ({
        title: `${job.label} ${outcome.status}`,
        body: compact([job.deviceName, job.customerName, outcome.statusDetail]).join(' · '),
        severity: outcome.status === 'failed' ? ('warning' as const) : ('info' as const),
        targetType: 'job' as const,
        targetId: job.id,
        createdAt: finishedAt,
        scope: { groupId: job.groupId, deviceId: job.deviceId },
        accountIds: [job.authorId],
      })),
  );
  for (const batchId of uniq(compact(jobs.map((job) => job.batchId))).sort()) {
    await notifyIfBatchFinished(transaction, batchId, finishedAt);
  }
}
