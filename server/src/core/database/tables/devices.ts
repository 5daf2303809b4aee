import type { Contact, DeviceStatus, Platform, Severity, Volume } from '@handrail/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { DefaultedJson, Id, Json, SynchronizedColumns, Timestamp } from './columns';

export interface DeviceTables {
  customers: SynchronizedColumns & {
    name: string;
    contacts: DefaultedJson<Contact[]>;
    isReserved: Generated<boolean>;
  };
  deviceGroups: { id: Id; fleetId: string; name: string; customerId: string; removedAt: Timestamp | null };
  devices: SynchronizedColumns & {
    fleetId: string;
    groupId: string;
    customerId: string;
    name: string;
    os: string;
    platform: Platform | 'unknown';
    isServer: boolean;
    hasDesktop: boolean;
    online: boolean;
    onlineChangedAt: Timestamp;
    bootedAt: Timestamp | null;
    ipAddress: string | null;
    signedInUser: string | null;
    serialNumber: string | null;
    remoteId: string | null;
    alertSeverity: Severity | null;
    statusReason: string | null;
    status: GeneratedAlways<DeviceStatus>;
    removedAt: Timestamp | null;
    sortName: GeneratedAlways<string>;
    attentionKey: GeneratedAlways<string | null>;
  };
  latestReadings: {
    deviceId: string;
    sampledAt: Timestamp;
    cpuPct: number | null;
    ramPct: number | null;
    diskFreePct: number | null;
    volumes: DefaultedJson<Volume[]>;
  };
  deviceSnapshots: {
    deviceId: string;
    kind: 'inventory' | 'software' | 'services';
    items: Json<unknown[]>;
    collectedAt: Timestamp;
  };
  devicesNewerThanListing: { fleetId: string };
  fleetStatus: { reachable: boolean; since: Timestamp; reportedAt: Timestamp };
}
