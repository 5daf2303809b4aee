import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { min } from 'date-fns/min';
import type { MonitoredDevice } from '../loadMonitoredDevices';
import type { Finding } from './Finding';

/** Longer than a service takes to restart, so that one check during an update raises nothing. */
const stoppedDelayMs = 30_000;
const startupMinutes = 5;

export function applyServiceRule(device: MonitoredDevice): Finding[] {
  // The boot time can come from a wrong clock, but the device cannot have started after it connected.
  const startedAt = min([device.bootedAt ?? device.onlineChangedAt, device.onlineChangedAt]);

  return device.serviceWatches.map(({ name, displayName, state, checkedAt }) => {
    const finding = {
      cause: 'service',
      subject: name,
      observedAt: checkedAt,
      delayMs: stoppedDelayMs,
      title: `${displayName} stopped`,
    } as const;
    if (state === 'running') return { ...finding, level: null, detail: 'The service is running again.' };

    const isStarting = differenceInMinutes(checkedAt, startedAt) < startupMinutes;
    const isIncident = state === 'stopped' && device.online && !isStarting && !device.isRestartingServices;
    return { ...finding, level: isIncident ? 'critical' : 'unknown', detail: 'The service is not running.' };
  });
}
