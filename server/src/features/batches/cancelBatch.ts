import type { Batch } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { createForbiddenError, createNotFoundError } from '../../core/errors';
import type { Services } from '../../core/services';
import { cancelJobs } from '../jobs/cancelJobs';
import { canCancel } from '../jobs/jobAccess';
import { selectJobs } from '../jobs/selectJobs';
import { readBatch } from './readBatch';

/** Cancels the unfinished jobs that the actor could cancel one by one. */
export async function cancelBatch({ database, clock }: Services, actor: Actor, id: string): Promise<Batch> {
  const jobs = await selectJobs(database, actor).select('groupId').where('batchId', '=', id).execute();
  if (jobs.length === 0) throw createNotFoundError();
  const jobIds = jobs.filter((job) => canCancel(actor, job)).map((job) => job.id);
  if (jobIds.length === 0) throw createForbiddenError();

  await database
    .transaction()
    .execute((transaction) => cancelJobs(transaction, actor, jobIds, clock.getTime()));
  return readBatch(database, actor, id);
}
