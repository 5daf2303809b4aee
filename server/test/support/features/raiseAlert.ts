import type { Alert, AlertCause, ThresholdLevel } from '@handrail/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { checkDevice } from '../../../src/features/readings/checkDevice';
import type { HealthSample } from '../../../src/fleet/records';
import type { TestDevice, Workspace } from '../workspace';

interface AlertOptions {
  deviceName?: string;
  /** Every cause but `disk` advances the workspace's clock by 5 minutes. `service` stops Windows' Spooler. */
  cause?: AlertCause;
  /** Applies to `cpu`, `ram` and `disk`. */
  severity?: ThresholdLevel;
}

export function buildDiskHealth(freePercent: number): Pick<HealthSample, 'volumes'> {
  return { volumes: [{ name: 'C:', totalBytes: 100 * 2 ** 30, freeBytes: freePercent * 2 ** 30 }] };
}

async function startCause(workspace: Workspace, device: TestDevice, cause: AlertCause, isCritical: boolean) {
  const { id, fleetId } = device;
  const { controls } = workspace.fleet;
  switch (cause) {
    case 'cpu':
    case 'ram':
      return controls.setHealth(fleetId, { [`${cause}Pct`]: isCritical ? 99 : 92 });
    case 'disk':
      return controls.setHealth(fleetId, buildDiskHealth(isCritical ? 3 : 9));
    case 'service':
      controls.setServiceState(fleetId, 'Spooler', 'stopped');
      return workspace.admin.updateServiceWatch({
        id,
        serviceName: 'Spooler',
        displayName: 'Print Spooler',
        isWatched: true,
      });
    case 'offline':
      await workspace.admin.updateDeviceWatch({ id, isWatched: true });
      controls.updateDevice(fleetId, { online: false });
      return workspace.reconcile();
  }
}

/** Gives a simulated device a fault, and resolves when the server has raised its alert and notified people. */
export async function raiseAlert(
  workspace: Workspace,
  { deviceName = 'SRV-DC-01', cause = 'disk', severity = 'critical' }: AlertOptions = {},
): Promise<Alert> {
  const device = await workspace.findDevice(deviceName);
  const deviceId = device.id;
  await startCause(workspace, device, cause, severity === 'critical');
  await checkDevice(workspace.services, { deviceId });
  if (cause !== 'disk') {
    workspace.clock.advance(5 * millisecondsInMinute);
    await checkDevice(workspace.services, { deviceId });
  }
  if (cause === 'offline') await workspace.runPeriodicTask('checkConnectivity');
  await workspace.runPeriodicTask('sendAlertNotifications');

  const { items } = await workspace.admin.listAlerts({ deviceId, state: ['open'] });
  const alert = items.find((item) => item.cause === cause);
  if (!alert) throw new Error(`No ${cause} alert was raised on ${deviceName}`);
  return alert;
}
