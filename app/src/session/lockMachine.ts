import type { AppState } from '../ports/environment';

const backgroundTimeoutMs = 60_000;
/** Time synchronization moves the wall clock back by less than this. */
const clockToleranceMs = 2000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

export interface LockState {
  phase:
    | 'disabled'
    | 'unlocked'
    /** Locked. The prompt opens when the app next becomes active. */
    | 'promptPending'
    | 'prompting'
    /** Locked. The automatic prompt is used up, so only the user opens another. */
    | 'promptFailed';
  /** Null unless the app is in the background. */
  backgroundedAt: ClockReading | null;
}

export type LockEvent =
  | AppState
  | 'launchedLocked'
  | 'unlockRequested'
  | 'authenticated'
  | 'promptFailed'
  /** The system could not show the prompt. */
  | 'promptDeferred'
  | 'disabled';

export const initialLockState: LockState = { phase: 'disabled', backgroundedAt: null };

export function isLocked({ phase }: LockState): boolean {
  return phase !== 'disabled' && phase !== 'unlocked';
}

/** The monotonic clock pauses during sleep and the wall clock can be set back, so neither suffices alone. */
function hasTimedOut(start: ClockReading, now: ClockReading): boolean {
  const wallMs = now.wallTime - start.wallTime;
  const monotonicMs = now.monotonicTime - start.monotonicTime;
  return Math.max(wallMs, monotonicMs) > backgroundTimeoutMs || wallMs < monotonicMs - clockToleranceMs;
}

export function reduceLockState(state: LockState, event: LockEvent, now: ClockReading): LockState {
  const { phase, backgroundedAt } = state;
  switch (event) {
    // iOS reports "inactive" while its own prompt is open, so only "background" starts the timeout.
    case 'background':
      return { phase, backgroundedAt: backgroundedAt ?? now };
    case 'inactive':
    case 'active': {
      const mustLock = phase === 'unlocked' && backgroundedAt !== null && hasTimedOut(backgroundedAt, now);
      if (!mustLock && phase !== 'promptPending') return { phase, backgroundedAt: null };
      return { phase: event === 'active' ? 'prompting' : 'promptPending', backgroundedAt: null };
    }
    case 'launchedLocked':
      return { phase: 'promptPending', backgroundedAt };
    case 'unlockRequested':
      return isLocked(state) && !backgroundedAt ? { phase: 'prompting', backgroundedAt } : state;
    // Android's passcode screen puts the app in the background, and the time spent there must not count.
    case 'authenticated':
      return { phase: 'unlocked', backgroundedAt: backgroundedAt && now };
    case 'promptFailed':
      return phase === 'prompting' ? { phase: 'promptFailed', backgroundedAt } : state;
    case 'promptDeferred':
      return phase === 'prompting' ? { phase: 'promptPending', backgroundedAt } : state;
    case 'disabled':
      return { phase: 'disabled', backgroundedAt };
  }
}
