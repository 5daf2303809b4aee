import { ApiError, type Job } from '@handrail/contract';
import { partition } from 'es-toolkit';
import type { Actor } from '../../core/access/Actor';
import { recordAudit } from '../../core/audit';
import type { DatabaseTransaction } from '../../core/database/database';
import { selectRecord } from '../../core/database/recordQuery';
import { createForbiddenError } from '../../core/errors';
import type { Services } from '../../core/services';
import { describeInterruption, JobInterruption } from './execution/interruptions';
import { finishJobs } from './finishJobs';
import { canCancel } from './jobAccess';
import { selectJobs } from './selectJobs';

export async function cancelJob({ database, clock }: Services, actor: Actor, id: string): Promise<Job> {
  const query = selectJobs(database, actor).select('groupId');
  if (!canCancel(actor, await selectRecord(query, id))) throw createForbiddenError();
  await database
    .transaction()
    .execute((transaction) => cancelJobs(transaction, actor, [id], clock.getTime()));

  const job = await selectRecord(query, id);
  if (job.status === 'succeeded' || job.status === 'failed') {
    throw new ApiError(409, 'jobFinished', 'This job has already finished');
  }
  return job;
}

/** An unclaimed job ends here. A claimed one is ended by the process that runs it, at its next heartbeat. */
export async function cancelJobs(
  transaction: DatabaseTransaction,
  actor: Actor,
  jobIds: readonly string[],
  now: Date,
): Promise<void> {
  const lockedRunIds = transaction
    .selectFrom('jobRuns')
    .select('jobId')
    .where('jobId', 'in', jobIds)
    .where('cancelledById', 'is', null)
    .orderBy('jobId')
    .forUpdate();
  const runs = await transaction
    .updateTable('jobRuns')
    .set({ cancelledById: actor.id })
    .where('jobId', 'in', lockedRunIds)
    .returning(['jobId', 'leaseExpiresAt'])
    .execute();
  await recordAudit(
    transaction,
    ...runs.map(({ jobId }) => ({
      actorId: actor.id,
      action: 'job.cancel' as const,
      targetType: 'job',
      targetId: jobId,
    })),
  );

  const [claimed, unclaimed] = partition(runs, ({ leaseExpiresAt }) => leaseExpiresAt !== null);
  const unclaimedIds = unclaimed.map(({ jobId }) => jobId);
  const claimedIds = claimed.map(({ jobId }) => jobId);
  const { name } = await selectRecord(transaction.selectFrom('accounts').select('name'), actor.id);
  await finishJobs(
    transaction,
    unclaimedIds,
    describeInterruption(JobInterruption.createCancellation(name), 'connecting'),
    now,
  );
  if (claimedIds.length === 0) return;
  await transaction
    .updateTable('jobs')
    .set({ statusDetail: 'Cancelling…' })
    .where('id', 'in', claimedIds)
    .execute();
}
