import type { ServiceState } from '@handrail/contract';
import type { FleetDevice, HealthSample } from '../../server/src/fleet/records';
import type { DeviceKind } from './catalog/deviceKinds';

/** An exhausted resource. Times are milliseconds since the epoch; `endTime` is Infinity until it is fixed. */
export interface Fault {
  resource: 'cpu' | 'ram' | 'disk';
  startTime: number;
  endTime: number;
}

export interface SimulatedDevice extends FleetDevice {
  /** Determines the device's hardware, software and readings, which are computed on demand. */
  seed: number;
  kind: DeviceKind;
  remoteId: string | null;
  fault?: Fault;
  /** Library packages in addition to the platform's usual software. */
  libraryCount?: number;
  healthOverride?: Partial<HealthSample>;
  serviceStates?: Record<string, ServiceState>;
  endedPids?: number[];
}

export function convertToFleetDevice(device: SimulatedDevice): FleetDevice {
  const { id, groupId, name, os, platform, isServer, hasDesktop } = device;
  const { online, lastSeenAt, bootedAt, ipAddress, signedInUser } = device;
  return {
    id,
    groupId,
    name,
    os,
    platform,
    isServer,
    hasDesktop,
    online,
    lastSeenAt,
    bootedAt,
    ipAddress,
    signedInUser,
  };
}

export function hasFault({ fault }: SimulatedDevice, resource: Fault['resource'], time: Date): boolean {
  return fault?.resource === resource && fault.startTime <= time.getTime() && time.getTime() < fault.endTime;
}

export function endFault(device: SimulatedDevice, resource: Fault['resource'], time: Date): void {
  if (device.fault && hasFault(device, resource, time)) device.fault.endTime = time.getTime();
}
