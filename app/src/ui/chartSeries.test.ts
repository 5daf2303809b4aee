import { findNearestPoint, formatTimeTicks, splitAtGaps } from './chartSeries';
import { createDateFormatter } from './dateFormatter';

const createPoint = (timeMs: number) => ({ timeMs, value: 50 });

test('a null value splits the series', () => {
  const points = [createPoint(0), { timeMs: 1, value: null }, createPoint(2)];
  expect(splitAtGaps(points, Infinity)).toEqual([[createPoint(0)], [createPoint(2)]]);
});

test('only an interval longer than maxGapMs splits the series', () => {
  expect(splitAtGaps([0, 10, 21].map(createPoint), 10)).toEqual([
    [0, 10].map(createPoint),
    [createPoint(21)],
  ]);
});

test('a value of zero is a reading, not a gap', () => {
  expect(splitAtGaps([{ timeMs: 0, value: 0 }, createPoint(1)], 10).map((segment) => segment.length)).toEqual(
    [2],
  );
});

test('findNearestPoint returns the closer neighbour of a time inside a gap', () => {
  expect(findNearestPoint([0, 10, 100, 110].map(createPoint), 60)).toEqual(createPoint(100));
});

test('the two ends of a 24-hour axis have different labels', () => {
  const ticks = formatTimeTicks(
    Date.parse('2025-06-19T11:00:00'),
    Date.parse('2025-06-20T11:00:00'),
    createDateFormatter('en-US', true),
  );
  expect(ticks).toEqual(['Thu 11:00', 'Thu 23:00', 'Fri 11:00']);
});
