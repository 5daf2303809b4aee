import type { QuietHours } from '@handrail/contract';
import { memoize } from 'es-toolkit';

const getTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
);

/** Compares wall-clock times, so daylight saving time needs no special case. */
export function isQuietTime(quietHours: QuietHours | null, now: Date): boolean {
  if (!quietHours) return false;
  const { start, end, timeZone } = quietHours;
  // Zone names are case-insensitive, so lowercasing bounds the cache.
  const time = getTimeFormat(timeZone.toLowerCase()).format(now);
  return start < end ? time >= start && time < end : time >= start || time < end;
}
