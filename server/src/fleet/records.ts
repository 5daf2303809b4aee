import type { DeviceRight, InventoryItem, Platform, Volume } from '@handrail/contract';

// Every id in this file is the fleet's own identifier, not a workspace record id.

export interface FleetGroup {
  id: string;
  name: string;
}

export interface FleetDevice {
  id: string;
  groupId: string;
  name: string;
  os: string;
  platform: Platform | 'unknown';
  /** Runs a server operating system, so it is watched for going offline by default. */
  isServer: boolean;
  online: boolean;
  /** For an offline device, its last contact by the fleet server's clock. Never the device's clock. */
  lastSeenAt: Date | null;
  bootedAt: Date | null;
  ipAddress: string | null;
  signedInUser: string | null;
  hasDesktop: boolean;
}

export interface FleetListing {
  groups: FleetGroup[];
  devices: FleetDevice[];
  /** Devices that exist but whose records failed validation. They must not be treated as removed. */
  malformedDeviceIds: string[];
}

export interface FleetUser {
  id: string;
  /** The sign-in name. */
  name: string;
  displayName: string | null;
  email: string | null;
  locked: boolean;
  hasSecondFactor: boolean;
  /** Effective rights by group id, user groups included. */
  groupRights: Record<string, DeviceRight[]>;
  /** Effective rights by device id. An entry replaces the rights of the device's group. */
  deviceRights: Record<string, DeviceRight[]>;
}

/** A value that the device did not report, or reported outside 0..100, is null. */
export interface HealthSample {
  cpuPct: number | null;
  ramPct: number | null;
  /** Writable fixed volumes only: no snaps, optical drives or memory file systems. */
  volumes: Volume[] | null;
}

export interface FleetInventory {
  serialNumber: string | null;
  items: Omit<InventoryItem, 'deviceId'>[];
}

export interface GuestLinkRequest {
  guestName: string;
  viewOnly: boolean;
  lifetimeMinutes: number;
  /** The fleet user that the link is for. Consent required of that user applies to the link too. */
  fleetUserId?: string;
}

export interface GuestLink {
  id: string;
  /** A bearer secret: never logged or stored. */
  url: string;
}

export interface DiagnosticResult {
  check: string;
  passed: boolean;
  /** What was observed and, on failure, how to correct it. */
  detail: string;
}
