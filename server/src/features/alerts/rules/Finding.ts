import type { AlertCause, FleetStatus, ThresholdLevel, Thresholds } from '@handrail/contract';

/** What one rule observes about one cause on a device. */
export interface Finding {
  cause: AlertCause;
  subject: string;
  /** Null when the cause is absent, and `unknown` when there is no current observation of it. */
  level: ThresholdLevel | 'unknown' | null;
  observedAt: string;
  /** How long observations must show a level before it takes effect. */
  delayMs: number;
  title: string;
  /** One sentence with the observation, for the alert's comments and notifications. */
  detail: string;
}

export interface RuleContext {
  now: Date;
  fleetStatus: FleetStatus;
  thresholds: Thresholds;
  /** How long a device must be offline before that counts. */
  graceMs: number;
}
