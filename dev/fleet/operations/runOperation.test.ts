import { expect, test } from 'vitest';
import type { FleetOperation } from '../../../server/src/fleet/operations';
import { observeOperation } from '../../../server/test/support/fleet/observeOperation';
import { createSimulatedFleet } from '../simulatedFleet';

function setUpDevice(deviceName: string) {
  const fleet = createSimulatedFleet({ stepMs: 1 });
  const { id, groupId, bootedAt } = fleet.controls.listDevices().find(({ name }) => name === deviceName)!;
  const onlineChanges: boolean[] = [];
  fleet.subscribe((event) => event.type === 'deviceChanged' && onlineChanges.push(event.device.online));
  const startOperation = (operation: FleetOperation) => observeOperation(fleet, id, operation);
  return { fleet, id, groupId, bootedAt, onlineChanges, startOperation };
}

test('a reboot goes offline and returns with a new boot time', async () => {
  const { fleet, id, bootedAt, onlineChanges, startOperation } = setUpDevice('SRV-DC-01');
  await startOperation({ type: 'reboot' }).result;
  await expect.poll(() => onlineChanges).toEqual([false, true]);
  expect((await fleet.readDevice(id))!.bootedAt!.getTime()).toBeGreaterThan(bootedAt!.getTime());
});

test('a device that was shut down can be woken', async () => {
  const { onlineChanges, startOperation } = setUpDevice('ACCOUNTS-01');
  await startOperation({ type: 'shutdown' }).result;
  await expect.poll(() => onlineChanges).toEqual([false]);
  await startOperation({ type: 'wake' }).result;
  await expect.poll(() => onlineChanges).toEqual([false, true]);
});

test("starting the print server's stopped spooler makes it run", async () => {
  const { fleet, id, startOperation } = setUpDevice('SRV-PRINT-01');
  expect(await fleet.readServiceState(id, 'Spooler')).toBe('stopped');
  await startOperation({ type: 'controlService', command: 'start', serviceName: 'Spooler' }).result;
  expect(await fleet.readServiceState(id, 'Spooler')).toBe('running');
});

test('ending the runaway process lowers CPU', async () => {
  const { fleet, id, startOperation } = setUpDevice('FRONTDESK-02');
  const readCpu = async () => (await fleet.readHealth(id, { includeVolumes: false })).cpuPct;
  const { pid, name } = (await fleet.readProcesses(id)).find(({ cpuPct }) => cpuPct! > 50)!;
  expect(await readCpu()).toBeGreaterThan(90);
  await startOperation({ type: 'endProcess', pid, processName: name }).result;
  expect(await readCpu()).toBeLessThan(75);
});

test('an operation does not run when consent is denied', async () => {
  const { fleet, groupId, startOperation } = setUpDevice('ACCOUNTS-01');
  fleet.controls.setConsent(groupId, 'pending');
  const { result } = startOperation({ type: 'flushDns' });
  fleet.controls.setConsent(groupId, 'denied');
  await expect(result).rejects.toMatchObject({ code: 'consentDenied' });
  expect(fleet.controls.listOperations()).toEqual([]);
});

test('a hanging operation fails when the fleet becomes unreachable', async () => {
  const { fleet, startOperation } = setUpDevice('ACCOUNTS-01');
  fleet.controls.overrideOperations({ output: ['Working'], ending: 'hang' });
  const { result, calls } = startOperation({ type: 'flushDns' });
  await expect.poll(() => calls).toContain('output');
  fleet.controls.setReachable(false);
  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
});
