import type { JobDetail } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { selectRecord } from '../../core/database/recordQuery';
import { createForbiddenError } from '../../core/errors';
import type { Services } from '../../core/services';
import { canCancel, canReadContent, canRunAgain } from './jobAccess';
import { getRetentionCutoff, readOutput, readOutputLength } from './output/outputChunks';
import { selectJobs } from './selectJobs';

const emptyOutput = { output: '', nextOffset: 0, hasMoreOutput: false, currentLine: '' };

/** The status is read before the output, so the output of a finished job is complete. */
export async function readJob(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  actor: Actor,
  id: string,
  offset = 0,
): Promise<JobDetail> {
  const row = await selectRecord(selectJobs(database, actor).select(['groupId', 'parameters', 'source']), id);
  const job = { ...row, canCancel: canCancel(actor, row), canRunAgain: canRunAgain(actor, row) };
  if (!canReadContent(actor, row)) {
    return { ...job, ...emptyOutput, outputState: 'restricted', parameters: {}, source: null };
  }
  if (row.createdAt < getRetentionCutoff(clock)) return { ...job, ...emptyOutput, outputState: 'expired' };
  return { ...job, ...(await readOutput(database, id, offset)), outputState: 'available' };
}

/**
 * The job with the last `maxLength` characters of its output, which must fit in one response.
 * Throws 404 when the job is hidden from the actor, and 403 when its output is.
 */
export async function readJobTail(
  services: Pick<Services, 'database' | 'clock'>,
  actor: Actor,
  id: string,
  maxLength: number,
): Promise<JobDetail & { omittedLength: number }> {
  const omittedLength = Math.max(0, (await readOutputLength(services.database, id)) - maxLength);
  const job = await readJob(services, actor, id, omittedLength);
  if (job.outputState === 'restricted') throw createForbiddenError();
  // A running job may have printed more since its length was read.
  const output = job.output.slice(0, maxLength).replace(/\p{Surrogate}/gu, '');
  return { ...job, output, omittedLength };
}
