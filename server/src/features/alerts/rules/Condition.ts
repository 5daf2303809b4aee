import type { AlertCause, ThresholdLevel } from '@handrail/contract';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isBefore } from 'date-fns/isBefore';
import type { Finding } from './Finding';

export interface CauseKey {
  cause: AlertCause;
  subject: string;
}

/** A cause that is present on a device. */
export interface Condition extends CauseKey {
  presentSince: string;
  criticalSince: string | null;
  /** The severity that its alert was given. Null until the cause has lasted long enough to raise one. */
  level: ThresholdLevel | null;
}

export interface ConditionContext {
  /** Earlier observations do not count towards a delay, because the device was not observed in between. */
  observationStart: Date;
  /** A level can fall during maintenance, but not rise. */
  isInMaintenance: boolean;
}

export function isSameCause(first: CauseKey, second: CauseKey): boolean {
  return first.cause === second.cause && first.subject === second.subject;
}

/** The condition after `finding`, or undefined when there is none. Repeating a finding changes nothing. */
export function advanceCondition(
  previous: Condition | undefined,
  { cause, subject, level, observedAt, delayMs }: Finding,
  { observationStart, isInMaintenance }: ConditionContext,
): Condition | undefined {
  if (level === null) return undefined;
  if (level === 'unknown') return previous?.level ? { ...previous, criticalSince: null } : undefined;

  const continueFrom = (since?: string | null): string =>
    since && !isBefore(since, observationStart) ? since : observedAt;
  const isSustained = (since: string): boolean =>
    !isInMaintenance && differenceInMilliseconds(observedAt, since) >= delayMs;

  const presentSince = continueFrom(previous?.presentSince);
  const criticalSince = level === 'critical' ? continueFrom(previous?.criticalSince) : null;
  const condition = { cause, subject, presentSince, criticalSince };
  if (criticalSince && (previous?.level === 'critical' || isSustained(criticalSince))) {
    return { ...condition, level: 'critical' };
  }
  return { ...condition, level: previous?.level || isSustained(presentSince) ? 'warning' : null };
}
