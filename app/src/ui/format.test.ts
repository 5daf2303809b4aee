import {
  formatBytes,
  formatCount,
  formatDate,
  formatDateTime,
  formatDuration,
  formatRelativeTime,
} from './format';

// Timestamps without an offset are local, so the expected text is the same in every time zone.
const nowMs = Date.parse('2025-06-20T12:00:00');

test.each([
  ['2025-06-20T11:59:01', 'just now'],
  ['2025-06-20T11:59:00', '1m ago'],
  ['2025-06-20T11:00:01', '59m ago'],
  ['2025-06-19T12:00:01', '23h ago'],
  ['2025-06-14T12:00:00', '6d ago'],
  ['2025-06-13T12:00:00', 'Jun 13'],
  ['2024-12-31T12:00:00', 'Dec 31, 2024'],
])('formatRelativeTime formats %s as "%s"', (iso, expected) => {
  expect(formatRelativeTime(iso, nowMs)).toBe(expected);
});

test('formatRelativeTime shows no negative age when the clock is two hours slow', () => {
  expect(formatRelativeTime('2025-06-20T14:00:00', nowMs)).toBe('just now');
});

test('formatDateTime shows the local date and time', () => {
  expect(formatDateTime(new Date(2025, 2, 2, 9, 14).toISOString())).toBe('Mar 2, 2025, 9:14 AM');
});

test('formatDate keeps the day of a date without a time', () => {
  expect(formatDate('2021-10-30')).toBe('Oct 30, 2021');
});

test.each([
  [-5000, '0s'],
  [999, '0s'],
  [45_000, '45s'],
  [125_000, '2m 5s'],
  [3_605_000, '1h'],
  [90_060_000, '1d 1h'],
])('formatDuration formats %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1536, '1.5 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [256e9, '238 GB'],
])('formatBytes formats %d as "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [0, '0 devices'],
  [1, '1 device'],
  [1200, '1,200 devices'],
])('formatCount formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'device')).toBe(expected);
});
