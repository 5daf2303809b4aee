import { range, uniqBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { describeFleet } from '../../server/test/support/fleet/fleetSuite';
import { computeHealth } from './computeHealth';
import { createSimulatedFleet } from './simulatedFleet';

const now = new Date('2025-03-02T09:14:00Z');
const clock = { getTime: () => now };
const generateDevices = (options = {}) => createSimulatedFleet({ clock, ...options }).controls.listDevices();

const fleet = createSimulatedFleet({ stepMs: 1 });
describeFleet('The simulated fleet', () => ({
  fleet,
  deviceId: fleet.controls.listDevices().find(({ platform }) => platform === 'linux')!.id,
}));

test('the seed determines the fleet', () => {
  expect(generateDevices({ seed: 7 })).toEqual(generateDevices({ seed: 7 }));
  expect(generateDevices({ seed: 7 })).not.toEqual(generateDevices({ seed: 8 }));
});

test('a large fleet has one distinctly named customer for every 100 devices', async () => {
  const { groups } = await createSimulatedFleet({ size: 5000 }).listDevices();
  expect(uniqBy(groups, ({ name }) => name)).toHaveLength(50);
});

test('SERVER01 is the only device name that occurs twice', () => {
  const names = generateDevices({ size: 2000 }).map(({ name }) => name);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual(['SERVER01']);
});

test('the readings of a device without a fault move, and stay healthy for a week', () => {
  for (const device of generateDevices().filter(({ fault }) => !fault)) {
    const samples = range(7 * 24).map((hours) =>
      computeHealth(device, new Date(now.getTime() - hours * 3_600_000)),
    );
    const volumes = samples.flatMap((sample) => sample.volumes);
    expect(uniqBy(samples, ({ cpuPct }) => cpuPct).length).toBeGreaterThan(10);
    expect(Math.max(...samples.flatMap(({ cpuPct, ramPct }) => [cpuPct, ramPct]))).toBeLessThan(75);
    expect(Math.min(...volumes.map(({ freeBytes, totalBytes }) => freeBytes / totalBytes))).toBeGreaterThan(
      0.25,
    );
  }
});
