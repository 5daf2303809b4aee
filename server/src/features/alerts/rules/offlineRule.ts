import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { max } from 'date-fns/max';
import type { MonitoredDevice } from '../loadMonitoredDevices';
import type { Finding, RuleContext } from './Finding';

export const offlineGraceMs = 5 * millisecondsInMinute;

/** This many offline devices at one customer are a site outage. */
export const minSiteOutageSize = 3;

/** Once one device of a site outage is past `offlineGraceMs`, the others need only this, so they alert together. */
export const siteOutageGraceMs = millisecondsInMinute;

/** `onlineChangedAt` can come from the fleet server's clock, so a later reading takes precedence. */
function getLastContact({ onlineChangedAt, sampledAt }: MonitoredDevice): Date {
  return max([onlineChangedAt, sampledAt ?? onlineChangedAt]);
}

export function isConfirmedOffline(
  device: MonitoredDevice,
  { now, fleetStatus, graceMs }: RuleContext,
): boolean {
  const observedMs = differenceInMilliseconds(now, max([getLastContact(device), fleetStatus.since]));
  return !device.online && fleetStatus.reachable && observedMs >= graceMs;
}

export function applyOfflineRule(device: MonitoredDevice, context: RuleContext): Finding[] {
  if (!device.isWatched) return [];
  const observedAt = context.now.toISOString();
  const finding = { cause: 'offline', subject: '', title: 'Device offline', observedAt, delayMs: 0 } as const;
  if (device.online) return [{ ...finding, level: null, detail: 'The device is back online.' }];

  const isIncident = isConfirmedOffline(device, context) && !device.isOutageExpected;
  const level = device.isServer ? 'critical' : 'warning';
  const detail = `No contact for ${formatDistanceStrict(getLastContact(device), context.now)}.`;
  return [{ ...finding, level: isIncident ? level : 'unknown', detail }];
}
