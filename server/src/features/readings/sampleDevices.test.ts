import { subSeconds } from 'date-fns/subSeconds';
import { expect, vi } from 'vitest';
import { test } from '../../../test/support/features/monitoring';
import { buildDiskHealth } from '../../../test/support/features/raiseAlert';
import { FleetError } from '../../fleet/FleetError';
import { recordReadings } from './recordReadings';

test('a round over several batches reads every online device but the one that fails', async ({
  workspace,
}) => {
  const { fleet, database } = workspace;
  for (let index = 0; index < 2300; index++) fleet.controls.addDevice();
  await workspace.reconcile();
  vi.spyOn(fleet, 'readHealth').mockRejectedValueOnce(new FleetError('timeout', 'No answer'));
  await workspace.runPeriodicTask('sampleDevices');
  const onlineCount = fleet.controls.listDevices().filter(({ online }) => online).length;
  expect(await database.selectFrom('readings').select('deviceId').execute()).toHaveLength(onlineCount - 1);
});

test('volumes are read every fifth round, and keep their value in between', async ({ workspace, device }) => {
  const freePercents = [];
  for (const freePercent of [60, 59, 58, 57, 56, 55]) {
    workspace.fleet.controls.setHealth(device.fleetId, buildDiskHealth(freePercent));
    await workspace.runPeriodicTask('sampleDevices');
    freePercents.push((await workspace.viewer.getDevice({ id: device.id })).diskFreePct);
  }
  expect(freePercents).toEqual([60, 60, 60, 60, 60, 55]);
});

test('a healthy reading leaves the version of its device unchanged', async ({ workspace, device }) => {
  await workspace.runPeriodicTask('sampleDevices');
  expect(await workspace.viewer.getDevice({ id: device.id })).toMatchObject({
    version: device.version,
    cpuPct: expect.any(Number),
  });
});

test('a slow reading does not replace a newer one', async ({ workspace, device, monitor }) => {
  await monitor.reportHealth(buildDiskHealth(50));
  const sampledAt = subSeconds(workspace.clock.getTime(), 50);
  await recordReadings(workspace.services, [
    { deviceId: device.id, sampledAt, cpuPct: 1, ramPct: 1, ...buildDiskHealth(2) },
  ]);
  expect(await workspace.viewer.getDevice({ id: device.id })).toMatchObject({
    diskFreePct: 50,
    status: 'online',
  });
});
