import { loadActor } from '../../../core/access/loadActor';
import type { Database } from '../../../core/database/database';
import { lookUpName } from '../../../core/database/lookups';
import type { Services } from '../../../core/services';
import { isActionPermitted } from '../../actions/eligibility';
import { JobInterruption } from './interruptions';

/** Returns the fleet id of the job's device. Throws when its author may no longer run it there. */
export async function reauthorizeJob(database: Database, jobId: string): Promise<string> {
  const { authorId, actionKey, batchId, ...device } = await database
    .selectFrom('jobs')
    .innerJoin('devices', 'devices.id', 'jobs.deviceId')
    .select(['authorId', 'actionKey', 'batchId', 'devices.id', 'devices.groupId', 'fleetId'])
    .where('jobs.id', '=', jobId)
    .executeTakeFirstOrThrow();
  const author = await loadActor(database, authorId);
  if (!isActionPermitted(author, device, actionKey) || (batchId && !author.permissions.has('batch.create'))) {
    throw new JobInterruption('The person who started it no longer has permission.');
  }
  return device.fleetId;
}

/** The last step before dispatch. Throws when the job has been cancelled or failed since it was claimed. */
export function markJobRunning({ database, clock }: Services, jobId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { cancellerName } = await transaction
      .selectFrom('jobRuns')
      .select(lookUpName<string | null>('accounts', 'jobRuns.cancelledById').as('cancellerName'))
      .where('jobId', '=', jobId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (cancellerName !== null) throw JobInterruption.createCancellation(cancellerName);
    await transaction
      .updateTable('jobs')
      .set({ status: 'running', startedAt: clock.getTime() })
      .where('id', '=', jobId)
      .execute();
  });
}
