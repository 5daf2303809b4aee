import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isQuietTime } from './isQuietTime';

const minutesInDay = 1440;

/** The UTC offset of each zone during 2027, in minutes. */
const offsetRules: Record<string, (instant: string) => number> = {
  'Europe/Berlin': (instant) => (instant >= '2027-03-28T01:00' && instant < '2027-10-31T01:00' ? 120 : 60),
  'America/New_York': (instant) =>
    instant >= '2027-03-14T07:00' && instant < '2027-11-07T06:00' ? -240 : -300,
  'Asia/Kathmandu': () => 345,
  'Pacific/Kiritimati': () => 840,
};

const wrapMinutes = (minutes: number) => ((minutes % minutesInDay) + minutesInDay) % minutesInDay;
const formatMinutes = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 16);

test.for([
  ['just before the start', '2027-01-10T20:59:59Z', false],
  ['at the start', '2027-01-10T21:00:00Z', true],
  ['at midnight', '2027-01-10T23:00:00Z', true],
  ['just before the end', '2027-01-11T05:59:59Z', true],
  ['at the end', '2027-01-11T06:00:00Z', false],
  ['at the end of the night that loses an hour', '2027-03-28T05:00:00Z', false],
  ['just before the end of the night that gains an hour', '2027-10-31T05:59:00Z', true],
] as const)('22:00 to 07:00 in Berlin: %s', ([, instant, expected]) => {
  const quietHours = { start: '22:00', end: '07:00', timeZone: 'Europe/Berlin' };
  expect(isQuietTime(quietHours, new Date(instant))).toBe(expected);
});

test('an instant is quiet exactly when its local time is less than the duration past the start', () => {
  const property = fc.property(
    fc.constantFrom(...Object.entries(offsetRules)),
    fc.constantFrom('2027-03-14', '2027-03-28', '2027-10-31', '2027-11-07'),
    fc.integer({ min: -minutesInDay, max: minutesInDay }),
    fc.integer({ min: 0, max: minutesInDay - 1 }),
    fc.integer({ min: 1, max: minutesInDay - 1 }),
    ([timeZone, getOffset], transitionDate, utcMinutes, start, duration) => {
      const now = new Date(Date.parse(transitionDate) + utcMinutes * 60_000);
      const minutesPastStart = wrapMinutes(utcMinutes + getOffset(now.toISOString()) - start);
      const quietHours = { start: formatMinutes(start), end: formatMinutes(start + duration), timeZone };
      expect(isQuietTime(quietHours, now)).toBe(minutesPastStart < duration);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
