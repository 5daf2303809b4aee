import type { DeviceRight, RecordKind, Role } from '@handrail/contract';
import type { Generated } from 'kysely';
import type { DefaultedTimestamp, Id, Json, Timestamp } from './columns';

export interface FoundationTables {
  tombstones: {
    id: Id;
    kind: RecordKind;
    recordId: string;
    customerId: string | null;
    groupId: string | null;
    deviceId: string | null;
    accountId: string | null;
    txid: Generated<string>;
    createdAt: DefaultedTimestamp;
  };
  fleetUsers: {
    id: string;
    name: string;
    displayName: string | null;
    email: string | null;
    locked: boolean;
    hasSecondFactor: boolean;
    grantsHash: string;
  };
  accounts: {
    id: Id;
    email: string;
    name: string;
    role: Role;
    passwordHash: string | null;
    hasAllCustomers: boolean;
    requiresCode: Generated<boolean>;
    fleetUserId: string | null;
    disabledAt: Timestamp | null;
    createdAt: DefaultedTimestamp;
  };
  auditEntries: {
    id: Id;
    createdAt: DefaultedTimestamp;
    actorId: string | null;
    action: string;
    targetType: string;
    targetId: string | null;
    details: Json<Record<string, unknown>>;
  };
  idempotencyKeys: {
    accountId: string;
    key: string;
    requestHash: string;
    recordId: string | null;
    createdAt: DefaultedTimestamp;
  };
  accountCustomers: { accountId: string; customerId: string };
  groupGrants: { fleetUserId: string; groupId: string; rights: DeviceRight[] };
  deviceGrants: { fleetUserId: string; deviceId: string; rights: DeviceRight[] };
  groupAccess: { accountId: string; customerId: string; groupId: string; rights: DeviceRight[] };
  deviceAccess: { accountId: string; customerId: string; deviceId: string; rights: DeviceRight[] };
  customerAccess: { accountId: string; customerId: string };
  accessEpoch: { txid: string };
}
