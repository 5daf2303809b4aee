import { isJobActive, type Batch, type JobStatus, type SkippedDevice } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { isDeviceVisible } from '../../core/access/predicates';
import type { Database } from '../../core/database/database';
import { lookUpName } from '../../core/database/lookups';
import { createNotFoundError } from '../../core/errors';
import { canCancel } from '../jobs/jobAccess';
import { selectJobs } from '../jobs/selectJobs';

const statusOrder: JobStatus[] = ['failed', 'running', 'queued', 'cancelled', 'succeeded'];

/** The part of a bulk run that concerns the actor's devices. Throws 404 when no job does. */
export async function readBatch(database: Database, actor: Actor, id: string): Promise<Batch> {
  const jobs = await selectJobs(database, actor)
    .select('groupId')
    .where('batchId', '=', id)
    .orderBy(sql`array_position(${statusOrder}::text[], status)`)
    .orderBy('searchText')
    .orderBy('id')
    .execute();
  if (!jobs[0]) throw createNotFoundError();

  const { rows: skipped } = await sql<SkippedDevice>`
    select devices.id as device_id, devices.name as device_name, skips.value as reason,
      ${lookUpName('customers', 'devices.customerId')} as customer_name
    from batches, jsonb_each_text(skip_reasons) skips
    join devices on devices.id = skips.key::bigint
    where batches.id = ${id} and ${isDeviceVisible(actor, 'devices')}
    order by sort_name`.execute(database);

  const { label, authorName, createdAt } = jobs[0];
  return {
    id,
    label,
    authorName,
    createdAt,
    jobs,
    skipped,
    canCancel: jobs.some((job) => isJobActive(job) && canCancel(actor, job)),
  };
}
