import { describe, expect, onTestFinished, test } from 'vitest';
import type { Fleet, FleetEvent } from '../../../src/fleet/Fleet';
import type { FleetOperation } from '../../../src/fleet/operations';
import { observeOperation } from './observeOperation';

interface FleetFixture {
  /** Has users named "technician" and "viewer". */
  fleet: Fleet;
  /** An online Linux device that needs no consent. */
  deviceId: string;
}

const percentage = expect.toSatisfy((value) => typeof value === 'number' && value >= 0 && value <= 100);

/** The behavior that the server relies on in every Fleet implementation. */
export function describeFleet(name: string, getFixture: () => FleetFixture): void {
  function startOperation(operation: FleetOperation) {
    const { fleet, deviceId } = getFixture();
    return observeOperation(fleet, deviceId, operation);
  }

  function startScript(source: string, parameters = {}) {
    return startOperation({ type: 'script', shell: 'sh', source, parameters });
  }

  describe(`${name} as a Fleet`, () => {
    test('lists each device in a listed group', async () => {
      const { fleet, deviceId } = getFixture();
      const { groups, devices } = await fleet.listDevices();
      expect(devices).toContainEqual(
        expect.objectContaining({ id: deviceId, platform: 'linux', online: true }),
      );
      expect(groups.map(({ id }) => id)).toEqual(
        expect.arrayContaining(devices.map(({ groupId }) => groupId)),
      );
    });

    test('reads a device as it is listed', async () => {
      const { fleet, deviceId } = getFixture();
      const { id, groupId, name, os } = (await fleet.listDevices()).devices.find(
        ({ id }) => id === deviceId,
      )!;
      expect(await fleet.readDevice(deviceId)).toMatchObject({
        id,
        groupId,
        name,
        os,
        bootedAt: expect.any(Date),
      });
    });

    test('reads a device that does not exist as null', async () => {
      const { fleet, deviceId } = getFixture();
      expect(await fleet.readDevice(`${deviceId}x`)).toBeNull();
    });

    test('gives a technician the right to run commands, and a viewer not', async () => {
      const { fleet, deviceId } = getFixture();
      const { groupId } = (await fleet.readDevice(deviceId))!;
      const users = await fleet.listUsers();
      const getRights = (userName: string) =>
        users.find(({ name }) => name === userName)!.groupRights[groupId];
      expect(getRights('technician')).toContain('runCommands');
      expect(getRights('viewer')).not.toContain('runCommands');
    });

    test('emits "connected" first to a subscriber', async () => {
      const events: FleetEvent[] = [];
      onTestFinished(getFixture().fleet.subscribe((event) => events.push(event)));
      await expect.poll(() => events[0]).toEqual({ type: 'connected' });
    });

    test('reads CPU and RAM percentages without volumes', async () => {
      const { fleet, deviceId } = getFixture();
      const sample = await fleet.readHealth(deviceId, { includeVolumes: false });
      expect(sample).toEqual({ cpuPct: percentage, ramPct: percentage, volumes: null });
    });

    test('reads the root volume on request', async () => {
      const { fleet, deviceId } = getFixture();
      const { volumes } = await fleet.readHealth(deviceId, { includeVolumes: true });
      const root = volumes!.find(({ name }) => name === '/')!;
      expect(root.freeBytes).toBeLessThan(root.totalBytes);
    });

    test('reads an inventory without empty values', async () => {
      const { fleet, deviceId } = getFixture();
      const { items } = await fleet.readInventory(deviceId);
      expect(items.length).toBeGreaterThan(2);
      expect(items.filter(({ value }) => !value)).toEqual([]);
    });

    test('reads installed software with versions', async () => {
      const { fleet, deviceId } = getFixture();
      expect(await fleet.readSoftware(deviceId)).toContainEqual(
        expect.objectContaining({ name: expect.stringMatching(/\w/), version: expect.stringMatching(/\d/) }),
      );
    });

    test("reads a service's state as it is listed", async () => {
      const { fleet, deviceId } = getFixture();
      const service = (await fleet.readServices(deviceId)).find(({ state }) => state === 'running')!;
      expect(await fleet.readServiceState(deviceId, service.name)).toBe('running');
    });

    test('reads the state of a service that does not exist as unknown', async () => {
      const { fleet, deviceId } = getFixture();
      expect(await fleet.readServiceState(deviceId, 'no-such-service')).toBe('unknown');
    });

    test('reads processes with their CPU and memory use', async () => {
      const { fleet, deviceId } = getFixture();
      expect(await fleet.readProcesses(deviceId)).toContainEqual(
        expect.objectContaining({
          cpuPct: percentage,
          memoryBytes: expect.toSatisfy((bytes) => bytes > 1e6),
        }),
      );
    });

    test('returns the ordered output and the exit code of a script', async () => {
      const { result } = startScript('echo first\necho second\nexit 3');
      expect(await result).toEqual({ output: 'first\nsecond\n', exitCode: 3 });
    });

    test('reports the start once, before any output', async () => {
      const operation = startScript('echo hello');
      await operation.result;
      expect(operation.calls.lastIndexOf('start')).toBe(0);
    });

    test('passes a parameter as data', async () => {
      const { result } = startScript('echo "$TEXT"', { TEXT: '$(hostname); è ç 微' });
      expect((await result).output).toBe('$(hostname); è ç 微\n');
    });

    test('rejects an aborted operation with the abort reason', async () => {
      const reason = new Error('cancelled');
      const operation = startScript('sleep 600');
      operation.abort(reason);
      await expect(operation.result).rejects.toBe(reason);
    });

    test.each(['flushDns', 'diagnoseNetwork', 'diagnoseDisk'] as const)(
      '%s prints and exits with 0',
      async (type) => {
        expect(await startOperation({ type }).result).toEqual({
          exitCode: 0,
          output: expect.stringMatching(/\w/),
        });
      },
    );

    test('refreshes the inventory without an exit code', async () => {
      expect((await startOperation({ type: 'refreshInventory' }).result).exitCode).toBeNull();
    });

    test('does not end a process whose pid now has another name', async () => {
      const { fleet, deviceId } = getFixture();
      const listPids = async () => (await fleet.readProcesses(deviceId)).map(({ pid }) => pid);
      const pid = Math.min(...(await listPids()));
      const { result } = startOperation({ type: 'endProcess', pid, processName: 'another-name' });
      expect((await result).exitCode).toBe(1);
      expect(await listPids()).toContain(pid);
    });

    test('revokes a guest link that is already gone without an error', async () => {
      const { fleet, deviceId } = getFixture();
      const link = await fleet.createGuestLink(deviceId, {
        guestName: 'Guest',
        viewOnly: false,
        lifetimeMinutes: 5,
      });
      await fleet.revokeGuestLink(deviceId, link.id);
      await expect(fleet.revokeGuestLink(deviceId, link.id)).resolves.toBeUndefined();
    });

    test('passes its diagnostics', async () => {
      const results = await getFixture().fleet.runDiagnostics();
      expect(results).not.toEqual([]);
      expect(results.filter(({ passed }) => !passed)).toEqual([]);
    });
  });
}
