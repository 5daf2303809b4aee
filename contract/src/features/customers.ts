import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { idSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';

export const deviceCountsSchema = z.object({
  online: z.number(),
  offline: z.number(),
  warning: z.number(),
  critical: z.number(),
});
export type DeviceCounts = z.output<typeof deviceCountsSchema>;

const contactSchema = z.object({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});
export type Contact = z.output<typeof contactSchema>;

export const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Counts only the devices that the caller may see. */
  deviceCount: z.number(),
  deviceCounts: deviceCountsSchema,
  contacts: z.array(contactSchema),
  version: z.number(),
});
export type Customer = z.output<typeof customerSchema>;

export const customerEndpoints = {
  listCustomers: {
    method: 'GET',
    path: '/customers',
    summary: 'List customers by name',
    permission: 'signedIn',
    input: pageRequestSchema,
    response: definePage(customerSchema),
  },
  getCustomer: {
    method: 'GET',
    path: '/customers/:id',
    summary: 'One customer',
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: customerSchema,
  },
} as const satisfies EndpointTable;
