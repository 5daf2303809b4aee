import { millisecondsInMinute } from 'date-fns/constants';
import type { HealthSample } from '../../../src/fleet/records';
import { checkDevice } from '../../../src/features/readings/checkDevice';
import { createWorkspaceTest } from '../fixtures';
import type { TestAccount } from '../testAccount';
import type { TestDevice, Workspace } from '../workspace';

function createMonitor(workspace: Workspace, device: TestDevice) {
  const { admin, clock, fleet, services } = workspace;

  /** Advances the clock, then runs every check once. */
  async function runChecks(elapsedMinutes = 0) {
    clock.advance(elapsedMinutes * millisecondsInMinute);
    await checkDevice(services, { deviceId: device.id });
    for (const task of [
      'checkConnectivity',
      'resolveRemovedDeviceAlerts',
      'reportFleetOutage',
      'sendAlertNotifications',
    ]) {
      await workspace.runPeriodicTask(task);
    }
  }

  return {
    runChecks,
    /** `device` gives one of `samples` each minute. */
    async reportHealth(...samples: Partial<HealthSample>[]) {
      for (const sample of samples) {
        fleet.controls.setHealth(device.fleetId, sample);
        await runChecks(1);
      }
    },
    async setOnline(online: boolean, deviceNames = [device.name]) {
      for (const name of deviceNames) {
        fleet.controls.updateDevice((await workspace.findDevice(name)).fleetId, { online });
      }
      await workspace.reconcile();
    },
    listAlerts: async () => (await admin.listAlerts({})).items,
    listNotifications: async (account: TestAccount = admin) => (await account.listNotifications({})).items,
  };
}

/** A healthy fleet in which nothing is checked until `monitor` runs it. `device` is a Windows server. */
export const test = createWorkspaceTest({ fleetSize: 11, hasBackgroundWork: false }).extend<{
  device: TestDevice;
  monitor: ReturnType<typeof createMonitor>;
}>({
  device: async ({ workspace }, use) => use(await workspace.findDevice('SRV-DC-01')),
  monitor: ({ workspace, device }, use) => use(createMonitor(workspace, device)),
});
