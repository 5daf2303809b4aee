import { millisecondsInDay } from 'date-fns/constants';
import type { DateFormatter } from './dateFormatter';

export interface ChartPoint {
  timeMs: number;
  /** A percentage from 0 to 100. Null breaks the line. */
  value: number | null;
}

export interface KnownPoint extends ChartPoint {
  value: number;
}

/** Splits time-ordered `points` at each null value and each interval longer than `maxGapMs`. */
export function splitAtGaps(points: readonly ChartPoint[], maxGapMs: number): KnownPoint[][] {
  const segments: KnownPoint[][] = [];
  points.forEach(({ timeMs, value }, index) => {
    if (value === null) return;
    const previous = points[index - 1];
    const isContinuous = previous && previous.value !== null && timeMs - previous.timeMs <= maxGapMs;
    if (isContinuous) segments.at(-1)?.push({ timeMs, value });
    else segments.push([{ timeMs, value }]);
  });
  return segments;
}

export function findNearestPoint(points: readonly KnownPoint[], timeMs: number): KnownPoint | undefined {
  let nearest: KnownPoint | undefined;
  for (const point of points) {
    if (!nearest || Math.abs(point.timeMs - timeMs) < Math.abs(nearest.timeMs - timeMs)) nearest = point;
  }
  return nearest;
}

function getTickFormat(spanMs: number, formatter: DateFormatter): (timeMs: number) => string {
  if (spanMs > 2 * millisecondsInDay) return formatter.formatDay;
  return spanMs > millisecondsInDay / 2 ? formatter.formatWeekdayTime : formatter.formatTime;
}

/** Labels for the start, middle and end of a time axis. */
export function formatTimeTicks(startMs: number, endMs: number, formatter: DateFormatter): string[] {
  return [startMs, (startMs + endMs) / 2, endMs].map(getTickFormat(endMs - startMs, formatter));
}
