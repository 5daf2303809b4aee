import { batchConcurrency } from '@handrail/contract';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../../core/database/database';
import { databaseIdentity } from '../../../core/database/databaseIdentity';
import { lookUpName } from '../../../core/database/lookups';
import type { Services } from '../../../core/services';
import type { FleetOperation } from '../../../fleet/operations';
import { finishJobs } from '../finishJobs';
import { describeInterruption, JobInterruption, type JobPhase } from './interruptions';

/** In PostgreSQL's time, so that the clocks of the server processes need not agree. */
const newLeaseExpiry = sql<string>`now() + interval '20 seconds'`;
/** After PostgreSQL restarts, the processes that are still running jobs get time to renew first. */
const isLeaseExpired = sql<boolean>`lease_expires_at < now() and pg_postmaster_start_time() < now() - interval '5 seconds'`;
const isRestored = sql<boolean>`database_identity <> ${databaseIdentity}`;
const maxExpiriesPerRun = 500;

export interface ClaimedJob {
  jobId: string;
  operation: FleetOperation;
  timeoutSeconds: number;
}

/** Gives each job to at most one caller, ever: a lease is never released. Single jobs go before bulk runs. */
export async function claimJobs({ database, clock }: Services, limit: number): Promise<ClaimedJob[]> {
  const { rows } = await sql<ClaimedJob>`
    with ranked as (
      select job_id, batch_id, row_number() over (partition by batch_id order by job_id) as rank
      from job_runs where not is_confirming
    ), claimable as materialized (
      select job_id from job_runs
      where lease_expires_at is null and start_deadline > ${clock.getTime()} and not ${isRestored}
        and job_id in (select job_id from ranked where batch_id is null or rank <= ${batchConcurrency})
      order by batch_id nulls first, job_id
      limit ${limit}
      for update skip locked
    )
    update job_runs set lease_expires_at = ${newLeaseExpiry}
    where job_id in (select job_id from claimable)
    returning job_id, operation, timeout_seconds`.execute(database);
  return rows;
}

/** Returns the jobs that are still unfinished, each with the name of the person who cancelled it, if any. */
export async function renewLeases(database: Database, jobIds: string[]): Promise<Map<string, string | null>> {
  const runs = database.selectFrom('jobRuns').select('jobId').where('jobId', 'in', jobIds);
  // A locked row is renewed at the next heartbeat. Waiting for it could deadlock with a bulk cancel.
  await database
    .updateTable('jobRuns')
    .set({ leaseExpiresAt: newLeaseExpiry })
    .where('jobId', 'in', runs.forUpdate().skipLocked())
    .execute();
  const rows = await runs
    .select(lookUpName<string | null>('accounts', 'jobRuns.cancelledById').as('name'))
    .execute();
  return new Map(rows.map(({ jobId, name }) => [jobId, name]));
}

/** Fails the jobs whose lease is no longer renewed, that were queued for too long, or that came from a backup. */
export async function failExpiredJobs({ database, clock }: Services): Promise<void> {
  const now = clock.getTime();
  await database.transaction().execute(async (transaction) => {
    const expired = await transaction
      .selectFrom('jobRuns')
      .select(['jobId', 'leaseExpiresAt', isRestored.as('isRestored')])
      .where(
        sql<boolean>`${isLeaseExpired} or ${isRestored} or (lease_expires_at is null and start_deadline <= ${now})`,
      )
      .limit(maxExpiriesPerRun)
      .forUpdate()
      .skipLocked()
      .execute();

    function failJobs(runs: typeof expired, cause: string, phase: JobPhase): Promise<void> {
      const jobIds = runs.map(({ jobId }) => jobId);
      return finishJobs(transaction, jobIds, describeInterruption(new JobInterruption(cause), phase), now);
    }

    const [restored, others] = partition(expired, (run) => run.isRestored);
    const [claimed, unclaimed] = partition(others, ({ leaseExpiresAt }) => leaseExpiresAt !== null);
    await failJobs(restored, 'The workspace was restored from a backup.', 'executing');
    await failJobs(claimed, 'The workspace server lost track of this job.', 'executing');
    await failJobs(unclaimed, 'It waited too long to start.', 'connecting');
  });
}
