import { batchConcurrency, buildSearchText } from '@handrail/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import { recordAudit } from '../../core/audit';
import type { DatabaseTransaction } from '../../core/database/database';
import { databaseIdentity } from '../../core/database/databaseIdentity';
import type { ActionPlan } from '../actions/planAction';

const queueTimeoutSeconds = 15 * 60;

interface JobRequest {
  plan: ActionPlan;
  /** Authorized by the caller, and not empty. */
  deviceIds: readonly string[];
  authorId: string;
  batchId: string | null;
  now: Date;
}

interface QueuedJob {
  id: string;
  deviceId: string;
}

/** Queues and audits one job for each device, except those that have an unfinished duplicate. */
export async function enqueueJobs(
  transaction: DatabaseTransaction,
  request: JobRequest,
): Promise<QueuedJob[]> {
  const { plan, authorId, batchId, now } = request;
  const jobs = await insertJobs(transaction, request);

  // A job of a bulk run also waits for the jobs ahead of it.
  const startDeadlines = jobs.map((_, index) =>
    addSeconds(now, queueTimeoutSeconds + Math.floor(index / batchConcurrency) * plan.timeoutSeconds),
  );
  await sql`
    insert into job_runs (job_id, start_deadline, batch_id, operation, timeout_seconds, database_identity)
    select *, ${batchId}, ${JSON.stringify(plan.operation)}, ${plan.timeoutSeconds}, ${databaseIdentity}
    from unnest(${jobs.map(({ id }) => id)}::bigint[], ${startDeadlines}::timestamptz[])`.execute(
    transaction,
  );

  await recordAudit(
    transaction,
    ...jobs.map(({ id, deviceId }) => ({
      actorId: authorId,
      action: 'job.create' as const,
      targetType: 'job',
      targetId: id,
      // The entry of the bulk run holds its plan once.
      details: batchId ? { deviceId, batchId, actionKey: plan.actionKey } : { deviceId, ...plan },
    })),
  );
  return jobs;
}

async function insertJobs(
  transaction: DatabaseTransaction,
  { plan, deviceIds, authorId, batchId, now }: JobRequest,
): Promise<QueuedJob[]> {
  const { actionKey, parameters, label, operation } = plan;
  // The order prevents a deadlock between overlapping bulk runs.
  const devices = await transaction
    .selectFrom('devices')
    .select(['id', 'groupId', 'name'])
    .where('id', 'in', deviceIds)
    .orderBy('id')
    .forKeyShare()
    .execute();
  const { rows } = await sql<QueuedJob>`
    insert into jobs (
      device_id, group_id, search_text, author_id, batch_id, action_key, parameters, label, source, created_at
    )
    select *, ${authorId}, ${batchId}, ${actionKey}, ${JSON.stringify(parameters)}, ${label},
      ${operation.type === 'script' ? operation.source : null}, ${now}
    from unnest(
      ${devices.map(({ id }) => id)}::bigint[],
      ${devices.map(({ groupId }) => groupId)}::bigint[],
      ${devices.map(({ name }) => buildSearchText('job', { label, deviceName: name }))}::text[]
    )
    on conflict do nothing
    returning id, device_id`.execute(transaction);
  return rows;
}
