import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { timestampSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';
import { customerSchema, deviceCountsSchema } from './customers';
import { deviceSchema } from './devices';

/** The length of each list in the overview. */
export const overviewListLength = 5;

const fleetStatusSchema = z.object({
  /** While false, device records keep their last known values. */
  reachable: z.boolean(),
  /** The start of the current connection or outage. */
  since: timestampSchema,
});
export type FleetStatus = z.output<typeof fleetStatusSchema>;

const overviewSchema = z.object({
  deviceCounts: deviceCountsSchema,
  /** Alerts in the state `open`. */
  openAlertCount: z.number(),
  /** Devices with a live warning or critical alert, whether online or not. */
  attentionCount: z.number(),
  /** The start of `listAttentionDevices`. */
  attentionDevices: z.array(deviceSchema),
  /** The start of `listRankedCustomers`. */
  rankedCustomers: z.array(customerSchema),
  fleetStatus: fleetStatusSchema,
});
export type Overview = z.output<typeof overviewSchema>;

export const overviewEndpoints = {
  getOverview: {
    method: 'GET',
    path: '/overview',
    summary: 'The health of the devices that the caller may see',
    permission: 'signedIn',
    input: z.object({}),
    response: overviewSchema,
  },
  listAttentionDevices: {
    method: 'GET',
    path: '/overview/devices',
    summary: 'Devices that need attention, critical first, with the reason in `statusReason`',
    permission: 'signedIn',
    input: pageRequestSchema,
    response: definePage(deviceSchema),
  },
  listRankedCustomers: {
    method: 'GET',
    path: '/overview/customers',
    summary: 'Customers that have devices, worst first',
    permission: 'signedIn',
    input: pageRequestSchema,
    response: definePage(customerSchema),
  },
} as const satisfies EndpointTable;
