import type { Clock } from '../ports/environment';

/** A deadline on the phone's wall clock that setting the clock back does not postpone. */
export class SessionExpiry {
  private highestTime: number;
  private monotonicTime: number;

  constructor(
    private readonly clock: Clock,
    private expiresAt: number,
  ) {
    this.highestTime = clock.getWallTime();
    this.monotonicTime = clock.getMonotonicTime();
  }

  /** The highest wall time seen, plus the monotonic time that has elapsed since. */
  getHighestTime(): number {
    const monotonicTime = this.clock.getMonotonicTime();
    const elapsedMs = monotonicTime - this.monotonicTime;
    this.monotonicTime = monotonicTime;
    this.highestTime = Math.max(this.clock.getWallTime(), this.highestTime + elapsedMs);
    return this.highestTime;
  }

  /** `savedTime` is a result of `getHighestTime` from an earlier launch. */
  restoreHighestTime(savedTime: number): void {
    this.highestTime = Math.max(this.getHighestTime(), savedTime);
  }

  limitDeadline(latestTime: number): void {
    this.expiresAt = Math.min(this.expiresAt, latestTime);
  }

  hasPassed(): boolean {
    return this.getHighestTime() >= this.expiresAt;
  }
}
