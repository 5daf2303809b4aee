import { once } from 'node:events';
import { addSeconds } from 'date-fns/addSeconds';
import type { Services } from '../../../core/services';
import { FleetError } from '../../../fleet/FleetError';
import type { JobOutcome } from '../finishJobs';
import { prepareConfirmation, waitForEffect, type Confirmation } from './confirmations';
import { markJobRunning, reauthorizeJob } from './dispatchChecks';
import { describeInterruption, JobInterruption, type JobPhase } from './interruptions';
import { JobProgress } from './JobProgress';
import type { ClaimedJob } from './leases';

/** Covers opening a terminal and the consent prompt. The job's own timeout starts after it. */
const connectTimeoutSeconds = 5 * 60;

/** One claimed job, from the last check of its author's rights to its outcome. */
export class JobRun {
  readonly progress: JobProgress;
  private readonly controller = new AbortController();
  private phase: JobPhase = 'connecting';
  private exitCode: number | null = null;
  private deadline: Date;

  constructor(
    private readonly services: Services,
    private readonly job: ClaimedJob,
  ) {
    this.progress = new JobProgress(services, job.jobId);
    this.deadline = addSeconds(services.clock.getTime(), connectTimeoutSeconds);
  }

  /** Never rejects. */
  async executeJob(): Promise<JobOutcome> {
    const outcome = await this.runPhases().catch((error: unknown) => {
      const cause: unknown = this.controller.signal.reason ?? error;
      if (!(cause instanceof JobInterruption || cause instanceof FleetError)) {
        this.services.logger.error({ err: cause, jobId: this.job.jobId }, 'Job failed unexpectedly');
      }
      return describeInterruption(cause, this.phase);
    });
    this.progress.output.endOutput();
    return { ...outcome, exitCode: this.exitCode };
  }

  interruptJob(reason: JobInterruption): void {
    this.controller.abort(reason);
  }

  /** A confirmation enforces its own timeout. */
  enforceDeadline(): void {
    if (this.phase === 'confirming' || this.services.clock.getTime() < this.deadline) return;
    const cause =
      this.phase === 'executing' ? 'Stopped at its time limit.' : "The device didn't answer in time.";
    this.interruptJob(new JobInterruption(cause, 'deliberate'));
  }

  private async runPhases(): Promise<JobOutcome> {
    const { services, job, progress } = this;
    const fleetId = await reauthorizeJob(services.database, job.jobId);
    const confirmation = await this.rejectOnInterrupt(
      prepareConfirmation(services.fleet, fleetId, job.operation),
    );
    await markJobRunning(services, job.jobId);

    await this.runOperation(fleetId, confirmation);
    if (this.exitCode) return { status: 'failed', statusDetail: null };
    if (!confirmation) return { status: 'succeeded', statusDetail: null };

    this.phase = 'confirming';
    progress.isConfirming = true;
    progress.statusDetail = confirmation.waitingDetail;
    const { isConfirmed, description } = await this.rejectOnInterrupt(
      waitForEffect(confirmation, services.clock, this.controller.signal),
    );
    if (!isConfirmed) return { status: 'failed', statusDetail: description };
    progress.output.appendLine(description);
    return { status: 'succeeded', statusDetail: null };
  }

  private async runOperation(fleetId: string, confirmation: Confirmation | null): Promise<void> {
    const { services, job, progress } = this;
    try {
      const result = await services.fleet.runOperation(fleetId, job.operation, {
        signal: this.controller.signal,
        onConsentRequest: () => {
          progress.statusDetail = 'Waiting for consent from the person at the device';
        },
        onStart: () => {
          this.phase = 'executing';
          this.deadline = addSeconds(services.clock.getTime(), job.timeoutSeconds);
          progress.statusDetail = null;
        },
        onOutput: (text) => progress.output.appendOutput(text),
        onAbortTimeout: () => {
          this.phase = 'unresponsive';
        },
      });
      // Windows can report an exit code as unsigned, and the column is a signed 32-bit integer.
      this.exitCode = result.exitCode && result.exitCode | 0;
    } catch (error) {
      const hasDisconnected = error instanceof FleetError && error.code === 'deviceOffline';
      if (!(hasDisconnected && this.phase === 'executing' && confirmation?.expectsDisconnect)) throw error;
    }
  }

  /** For reads from the fleet, which take no abort signal. */
  private rejectOnInterrupt<Result>(read: Promise<Result>): Promise<Result> {
    const { signal } = this.controller;
    const aborted = signal.aborted ? Promise.resolve() : once(signal, 'abort');
    return Promise.race([read, aborted.then(() => Promise.reject(signal.reason))]);
  }
}
