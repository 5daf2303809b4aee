import { formatBytes, formatCount, formatDuration } from './format';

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
