import { clock } from './clock';

afterEach(() => jest.useRealTimers());

test('changing the system time moves only the wall clock', () => {
  jest.useFakeTimers({ now: 5_000 });
  const monotonicTime = clock.getMonotonicTime();
  jest.setSystemTime(1_000);
  expect([clock.getWallTime(), clock.getMonotonicTime()]).toEqual([1_000, monotonicTime]);
});
