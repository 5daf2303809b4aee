import { setTimeout as delay } from 'node:timers/promises';
import { schedulePeriodicTask } from '../../../core/background/periodicTasks';
import type { Stop } from '../../../core/feature';
import type { Services } from '../../../core/services';
import { finishJobs, type JobOutcome } from '../finishJobs';
import { JobInterruption } from './interruptions';
import { JobRun } from './JobRun';
import { claimJobs, failExpiredJobs, renewLeases } from './leases';

/** In one process. A job that is only waiting for its effect, such as a reboot, does not count. */
const maxExecutingCount = 500;
const shutdownGraceMs = 3000;
/** One a second. After the last, the lease expires and the job fails with its outcome unknown. */
const maxSaveAttempts = 600;

/** Runs jobs in this process. It polls `job_runs`, because the task queue would retry a job after a crash. */
export function startDispatcher(services: Services): Stop {
  const { database, clock, logger } = services;
  const runsByJobId = new Map<string, JobRun>();
  const completions = new Set<Promise<void>>();
  let isStopping = false;

  async function startQueuedJobs(): Promise<void> {
    const executingCount = [...runsByJobId.values()].filter(({ progress }) => !progress.isConfirming).length;
    for (const job of await claimJobs(services, maxExecutingCount - executingCount)) {
      const run = new JobRun(services, job);
      const completion = run
        .executeJob()
        .then((outcome) => saveOutcome(job.jobId, run, outcome))
        .finally(() => {
          runsByJobId.delete(job.jobId);
          completions.delete(completion);
        });
      runsByJobId.set(job.jobId, run);
      completions.add(completion);
    }
  }

  /** Retries, so that an outcome observed while PostgreSQL is down is not lost. */
  async function saveOutcome(jobId: string, run: JobRun, outcome: JobOutcome): Promise<void> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        await run.progress.saveChanges();
        return await database
          .transaction()
          .execute((transaction) => finishJobs(transaction, [jobId], outcome, clock.getTime()));
      } catch (err) {
        if (isStopping || attempt === maxSaveAttempts) {
          return logger.error({ err, jobId, status: outcome.status }, 'Job outcome was not saved');
        }
        await delay(1000);
      }
    }
  }

  async function sendHeartbeat(): Promise<void> {
    const runs = new Map(runsByJobId);
    if (runs.size === 0) return;
    // Before any query, so that deadlines also hold while PostgreSQL is down.
    for (const run of runs.values()) run.enforceDeadline();
    const cancellerNames = await renewLeases(database, [...runs.keys()]);
    for (const [jobId, run] of runs) {
      const cancellerName = cancellerNames.get(jobId);
      if (cancellerName === undefined) run.interruptJob(new JobInterruption('Its lease expired.'));
      else if (cancellerName !== null) run.interruptJob(JobInterruption.createCancellation(cancellerName));
    }
  }

  async function saveProgress(): Promise<void> {
    for (const run of runsByJobId.values()) await run.progress.saveChanges();
  }

  const scheduleTask = (name: string, intervalMs: number, run: () => Promise<void>): Stop =>
    schedulePeriodicTask({ name, intervalMs, run }, logger);
  const stopClaiming = scheduleTask('startQueuedJobs', 250, startQueuedJobs);
  const stopSaving = scheduleTask('saveJobProgress', 500, saveProgress);
  // Renewal comes first, so that a process never fails its own jobs after a long outage.
  const stopHeartbeat = scheduleTask('renewJobLeases', 1000, async () => {
    await sendHeartbeat();
    await failExpiredJobs(services);
  });

  return async () => {
    await stopClaiming();
    await Promise.race([Promise.all(completions), delay(shutdownGraceMs, undefined, { ref: false })]);
    isStopping = true;
    for (const run of runsByJobId.values())
      run.interruptJob(new JobInterruption('The workspace server was stopped.'));
    await Promise.all(completions);
    await Promise.all([stopSaving(), stopHeartbeat()]);
  };
}
