import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { expect } from 'vitest';
import { test } from '../../../test/support/features/monitoring';

const minutesInDay = 24 * 60;

test.for([
  { range: '1h', pointCount: 1 },
  { range: '24h', pointCount: 2 },
  { range: '7d', pointCount: 3 },
] as const)(
  'the $range history holds only its own readings',
  async ({ range, pointCount }, { workspace, device, monitor }) => {
    for (const elapsedMinutes of [0, 5 * minutesInDay, 3 * minutesInDay, 180])
      await monitor.runChecks(elapsedMinutes);
    const { points } = await workspace.viewer.getReadingHistory({ id: device.id, range });
    expect(points).toHaveLength(pointCount);
  },
);

test('the readings of one hour are averaged in the 7d history, without the missing ones', async ({
  workspace,
  device,
  monitor,
}) => {
  workspace.clock.advance((60 - workspace.clock.getTime().getUTCMinutes()) * 60_000);
  await monitor.reportHealth({ cpuPct: 20 }, { cpuPct: null }, { cpuPct: 40 });
  const { points } = await workspace.viewer.getReadingHistory({ id: device.id, range: '7d' });
  expect(points).toMatchObject([{ cpuPct: 30 }]);
});

test('the time that a device was away is a gap', async ({ workspace, device, monitor }) => {
  await monitor.runChecks();
  await monitor.setOnline(false);
  await monitor.runChecks(5);
  await monitor.setOnline(true);
  await monitor.runChecks(1);
  const { points, maxGapSeconds } = await workspace.viewer.getReadingHistory({ id: device.id, range: '1h' });
  expect(points).toHaveLength(2);
  expect(differenceInSeconds(points[1]!.sampledAt, points[0]!.sampledAt)).toBeGreaterThan(maxGapSeconds);
});

test('retention drops readings older than eight days and keeps the last seven', async ({
  workspace,
  monitor,
}) => {
  await monitor.reportHealth({ cpuPct: 11 });
  workspace.clock.advance(1.2 * minutesInDay * 60_000);
  await monitor.reportHealth({ cpuPct: 22 });
  workspace.clock.advance(6.9 * minutesInDay * 60_000);
  await workspace.runPeriodicTask('dropExpiredReadings');
  expect(await workspace.database.selectFrom('readings').select('cpuPct').execute()).toEqual([
    { cpuPct: 22 },
  ]);
});
