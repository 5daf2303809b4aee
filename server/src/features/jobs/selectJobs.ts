import type { ActionKey, Job } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import { isDeviceVisible } from '../../core/access/predicates';
import { lookUpDeviceNames, lookUpName } from '../../core/database/lookups';

export function selectJobs(
  database: Database,
  actor: Actor,
): RecordQuery<'jobs', Job & { actionKey: ActionKey }> {
  return database
    .selectFrom('jobs')
    .select(['id', 'deviceId', 'actionKey', 'label', 'status', 'statusDetail', 'exitCode', 'authorId'])
    .select(['batchId', 'createdAt', 'startedAt', 'finishedAt', 'version'])
    .select([...lookUpDeviceNames('jobs.deviceId'), lookUpName('accounts', 'jobs.authorId').as('authorName')])
    .where(isDeviceVisible(actor, 'jobs'));
}
