import { expect, vi } from 'vitest';
import { test } from '../../../test/support/features/monitoring';
import { buildDiskHealth } from '../../../test/support/features/raiseAlert';

test('opening a device reads it', async ({ workspace, device }) => {
  workspace.fleet.controls.setHealth(device.fleetId, { cpuPct: 12.4, ramPct: 64, ...buildDiskHealth(69) });
  expect(await workspace.viewer.getDeviceHealth({ id: device.id })).toMatchObject({
    device: { cpuPct: 12, ramPct: 64, diskFreePct: 69 },
    ...buildDiskHealth(69),
    isCurrent: true,
    bootedAt: device.bootedAt,
  });
});

test('requests that arrive together share one reading', async ({ workspace, device }) => {
  vi.spyOn(workspace.clock, 'getTime').mockReturnValue(workspace.clock.getTime());
  const readHealth = vi.spyOn(workspace.fleet, 'readHealth');
  await Promise.all(Array.from({ length: 5 }, () => workspace.viewer.getDeviceHealth({ id: device.id })));
  expect(readHealth).toHaveBeenCalledOnce();
});

test('the stored readings are returned while the fleet is unreachable', async ({ workspace, device }) => {
  workspace.fleet.controls.setHealth(device.fleetId, { cpuPct: 33 });
  await workspace.viewer.getDeviceHealth({ id: device.id });
  workspace.clock.advance(10_000);
  workspace.fleet.controls.setReachable(false);
  expect(await workspace.viewer.getDeviceHealth({ id: device.id })).toMatchObject({
    device: { cpuPct: 33 },
    isCurrent: false,
  });
});

test('the stored readings are returned when the device never answers', async ({
  workspace,
  device,
  monitor,
}) => {
  await monitor.reportHealth({ cpuPct: 33 });
  vi.spyOn(workspace.fleet, 'readHealth').mockReturnValue(new Promise(() => undefined));
  expect(await workspace.viewer.getDeviceHealth({ id: device.id })).toMatchObject({
    device: { cpuPct: 33 },
    isCurrent: false,
  });
});

test.for([null, NaN, -1])('a CPU reading of %s is unknown', async (cpuPct, { workspace, device }) => {
  workspace.fleet.controls.setHealth(device.fleetId, { cpuPct, ramPct: 40 });
  expect((await workspace.viewer.getDeviceHealth({ id: device.id })).device).toMatchObject({
    cpuPct: null,
    ramPct: 40,
  });
});

test("another customer's device is not read", async ({ workspace }) => {
  const readHealth = vi.spyOn(workspace.fleet, 'readHealth');
  const { id } = await workspace.findDevice('RECEPTION-01');
  await expect(workspace.helpdesk.getDeviceHealth({ id })).rejects.toMatchObject({ status: 404 });
  expect(readHealth).not.toHaveBeenCalled();
});
