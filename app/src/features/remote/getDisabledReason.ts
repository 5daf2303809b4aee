import type { Device } from '@handrail/contract';

/** Why Connect is disabled for `device`, or undefined when it is not. */
export function getDisabledReason(device: Device, isOnline: boolean): string | undefined {
  if (!device.remoteAuthorized)
    return "Remote access isn't authorized for you on this device, or it has no desktop.";
  if (device.status === 'offline') return "You can't connect while the device is offline.";
  if (!isOnline) return "You can't connect while this phone is offline.";
  return undefined;
}
