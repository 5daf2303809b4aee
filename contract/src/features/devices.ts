import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineEnumFilter, defineOpenEnum, idSchema, timestampSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';
import { platforms } from '../core/platforms';

export const deviceStatuses = ['online', 'offline', 'warning', 'critical'] as const;
export type DeviceStatus = (typeof deviceStatuses)[number];

const percentageSchema = z.number().min(0).max(100).nullable().catch(null);

export const deviceSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  customerName: z.string().default(''),
  name: z.string(),
  os: z.string(),
  platform: defineOpenEnum(platforms),
  status: defineOpenEnum(deviceStatuses),
  /** The title of the device's most severe live alert. */
  statusReason: z.string().nullable().default(null),
  lastSeen: timestampSchema,
  cpuPct: percentageSchema,
  ramPct: percentageSchema,
  diskFreePct: percentageSchema,
  remoteAuthorized: z.boolean(),
  remoteId: z.string().nullable(),
  ipAddress: z.string().nullable().default(null),
  serialNumber: z.string().nullable().default(null),
  signedInUser: z.string().nullable().default(null),
  /** Set once the device has left the fleet. It is then in no list, but its history can be opened. */
  removedAt: timestampSchema.nullable().default(null),
  version: z.number().default(0),
});
export type Device = z.output<typeof deviceSchema>;

export const volumeSchema = z.object({ name: z.string(), totalBytes: z.number(), freeBytes: z.number() });
export type Volume = z.output<typeof volumeSchema>;

const inventoryItemSchema = z.object({
  deviceId: z.string(),
  category: z.string(),
  label: z.string(),
  value: z.string(),
});
export type InventoryItem = z.output<typeof inventoryItemSchema>;

const softwareItemSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  version: z.string(),
  publisher: z.string().nullable(),
  installedAt: z.iso.date().nullable(),
});
export type SoftwareItem = z.output<typeof softwareItemSchema>;

const serviceItemSchema = z.object({
  deviceId: z.string(),
  /** The name that the service manager takes. */
  name: z.string(),
  displayName: z.string().nullable(),
  state: defineOpenEnum(['running', 'stopped']),
  startType: z.string(),
});
export type ServiceItem = z.output<typeof serviceItemSchema>;
export type ServiceState = ServiceItem['state'];

const processItemSchema = z.object({
  pid: z.number(),
  name: z.string(),
  user: z.string().nullable(),
  cpuPct: z.number().nullable(),
  memoryBytes: z.number().nullable(),
});
export type ProcessItem = z.output<typeof processItemSchema>;

const snapshotFields = {
  /** False for the last stored copy, which is the answer when the device cannot be read. */
  isLive: z.boolean(),
  collectedAt: timestampSchema,
};

const deviceInputSchema = z.object({ id: idSchema });

export const deviceEndpoints = {
  listDevices: {
    method: 'GET',
    path: '/devices',
    summary: 'List devices by name, or by best match to `query`',
    permission: 'signedIn',
    input: pageRequestSchema.extend({
      query: z.string().trim().max(200).optional(),
      customerId: idSchema.optional(),
      status: defineEnumFilter(deviceStatuses),
    }),
    response: definePage(deviceSchema),
  },
  getDevice: {
    method: 'GET',
    path: '/devices/:id',
    summary: 'One device',
    permission: 'signedIn',
    input: deviceInputSchema,
    response: deviceSchema,
  },
  listInventory: {
    method: 'GET',
    path: '/devices/:id/inventory',
    summary: "A device's hardware and network inventory",
    permission: 'signedIn',
    input: deviceInputSchema,
    response: definePage(inventoryItemSchema).extend(snapshotFields),
  },
  listSoftware: {
    method: 'GET',
    path: '/devices/:id/software',
    summary: "A device's installed software",
    permission: 'signedIn',
    input: deviceInputSchema,
    response: definePage(softwareItemSchema).extend(snapshotFields),
  },
  listServices: {
    method: 'GET',
    path: '/devices/:id/services',
    summary: "A device's services",
    permission: 'signedIn',
    input: deviceInputSchema,
    response: definePage(serviceItemSchema).extend(snapshotFields),
  },
  listProcesses: {
    method: 'GET',
    path: '/devices/:id/processes',
    summary: "A device's running processes, heaviest first",
    permission: 'signedIn',
    input: deviceInputSchema,
    response: definePage(processItemSchema),
  },
} as const satisfies EndpointTable;
