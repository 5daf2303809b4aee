import { createDateFormatter } from './dateFormatter';

const { formatDate, formatRelativeTime } = createDateFormatter('en-US', false);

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

test.each([
  ['en-US', false, 'Mar 2, 2025, 9:14 PM'],
  ['en-US', true, 'Mar 2, 2025, 21:14'],
  ['en-GB', true, '2 Mar 2025, 21:14'],
  ['en-GB', false, '2 Mar 2025, 9:14 pm'],
])('formatDateTime for %s with uses24HourClock %s gives "%s"', (locale, uses24HourClock, expected) => {
  const { formatDateTime } = createDateFormatter(locale, uses24HourClock);
  // Some versions of ICU put a narrow no-break space before "PM".
  expect(formatDateTime('2025-03-02T21:14:00').replace(/\s/g, ' ')).toBe(expected);
});

test('the first hour of a 24-hour clock is 00, not 24', () => {
  expect(createDateFormatter('en-US', true).formatTime('2025-03-02T00:05:00')).toBe('00:05');
});

test('formatDate keeps the day of a date without a time', () => {
  expect(formatDate('2021-10-30')).toBe('Oct 30, 2021');
});
