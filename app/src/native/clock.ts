import type { Clock } from '../ports/environment';

// React Native installs this global but does not declare its type.
declare const performance: { now(): number };

export const clock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
