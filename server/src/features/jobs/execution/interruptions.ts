import { FleetError, type FleetErrorCode } from '../../../fleet/FleetError';
import type { JobOutcome } from '../finishJobs';
import { splitText } from '../output/splitText';

/**
 * Nothing has reached the device while `connecting`, and the operation has ended by `confirming`.
 * `unresponsive` follows `executing` when the device does not answer an abort.
 */
export type JobPhase = 'connecting' | 'executing' | 'unresponsive' | 'confirming';

/** A reason for the server to end a job early. `message` is a sentence for the app's users. */
export class JobInterruption extends Error {
  constructor(
    message: string,
    /** `deliberate`: the server chose to stop the job, so the message says all that is known. */
    readonly kind: 'cancellation' | 'deliberate' | 'accidental' = 'accidental',
  ) {
    super(message);
    this.name = 'JobInterruption';
  }

  static createCancellation(personName: string): JobInterruption {
    return new JobInterruption(`Cancelled by ${personName}.`, 'cancellation');
  }
}

const causesByFleetError: Partial<Record<FleetErrorCode, string>> = {
  unreachable: "MeshCentral couldn't be reached.",
  deviceOffline: 'The device went offline.',
  consentDenied: "The person at the device didn't allow it.",
  timeout: "The device didn't answer in time.",
  malformedResponse: "The device's answer couldn't be read.",
};

const interruptionEffects: Record<JobPhase, string> = {
  connecting: 'Nothing ran.',
  executing: 'It may have run in part.',
  unresponsive: "The device didn't confirm that, so it may still be running.",
  confirming: "It had already run, and its effect wasn't confirmed.",
};

function describeCause(error: unknown): string {
  if (error instanceof JobInterruption) return error.message;
  if (error instanceof FleetError)
    return causesByFleetError[error.code] ?? `${splitText(error.message, 300)[0]}.`;
  return 'The workspace server had an error.';
}

/** The outcome of a job that `error` ended. It never claims more than the server observed. */
export function describeInterruption(error: unknown, phase: JobPhase): JobOutcome {
  const cause = describeCause(error);
  const kind = error instanceof JobInterruption ? error.kind : 'accidental';
  if (kind === 'cancellation') {
    return { status: 'cancelled', statusDetail: `${cause} ${interruptionEffects[phase]}` };
  }
  if (phase === 'connecting' || (phase === 'unresponsive' && kind === 'deliberate')) {
    return { status: 'failed', statusDetail: `${cause} ${interruptionEffects[phase]}` };
  }
  return { status: 'failed', statusDetail: kind === 'deliberate' ? cause : `Outcome unknown. ${cause}` };
}
