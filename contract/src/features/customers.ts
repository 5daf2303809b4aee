import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineLine, idSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';
import { emailSchema } from './auth';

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

export const maxContactCount = 200;
export const maxMailDomainCount = 50;

/** Anyone can get an address at these, so they say nothing about a sender's customer. */
// prettier-ignore
const publicMailDomains = [
  '163.com', 'aol.com', 'gmail.com', 'gmx.com', 'gmx.de', 'gmx.net', 'googlemail.com', 'hotmail.co.uk',
  'hotmail.com', 'icloud.com', 'live.com', 'mail.com', 'mail.ru', 'me.com', 'msn.com', 'outlook.com',
  'proton.me', 'protonmail.com', 'qq.com', 'web.de', 'yahoo.co.uk', 'yahoo.com', 'yandex.ru',
];

/** A field that a form leaves blank parses as null. */
const blankableTextSchema = z
  .string()
  .nullable()
  .transform((text) => text?.trim() || null);

export const optionalEmailSchema = blankableTextSchema.pipe(emailSchema.nullable());

const phoneSchema = z
  .string()
  // A number copied from a phone's contacts carries direction marks and non-breaking hyphens.
  .overwrite((text) => text.replace(/[\u200e\u200f\u202a-\u202e]/g, '').replace(/[\u2010-\u2015]/g, '-'))
  .max(40, { error: 'Use at most 40 characters', abort: true })
  .regex(/^[+( ]*\d[\d ()./-]{2,}((x|ext\.?) ?\d+)?$/i, 'Enter a phone number');

const mailDomainSchema = z
  .string()
  .toLowerCase()
  .overwrite((text) => text.slice(text.lastIndexOf('@') + 1).trim())
  .max(200, { error: 'Use at most 200 characters', abort: true })
  .regex(/^[a-z\d\u00c0-\uffff-]+(\.[a-z\d\u00c0-\uffff-]+)+$/, 'Enter a domain, such as example.com')
  .refine(
    (domain) => !publicMailDomains.includes(domain),
    'Anyone can get an address there. Add the person as a contact instead.',
  );

export const customerFormSchema = z.object({
  name: defineLine(200),
  contacts: z
    .array(
      z.object({
        name: defineLine(200),
        email: optionalEmailSchema.default(null),
        phone: blankableTextSchema.pipe(phoneSchema.nullable()).default(null),
      }),
    )
    .max(maxContactCount, `Keep at most ${maxContactCount} contacts`),
  mailDomains: z
    .array(mailDomainSchema)
    .max(maxMailDomainCount, `Keep at most ${maxMailDomainCount} domains`),
});

const customerSettingsSchema = z.object({
  name: z.string(),
  contacts: z.array(contactSchema),
  mailDomains: z.array(z.string()),
  /** Only the groups that the caller may see. */
  deviceGroups: z.array(z.object({ id: z.string(), name: z.string() })),
  /** The customer holds the tickets of unknown senders, and cannot be changed. */
  isReserved: z.boolean(),
  version: z.number(),
});
export type CustomerSettings = z.output<typeof customerSettingsSchema>;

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
  getCustomerSettings: {
    method: 'GET',
    path: '/customers/:id/settings',
    summary: "A customer's name, contacts, mail domains and device groups",
    permission: 'customer.update',
    input: z.object({ id: idSchema }),
    response: customerSettingsSchema,
  },
  updateCustomer: {
    method: 'PATCH',
    path: '/customers/:id',
    summary: "Change a customer's name, or replace its contacts or mail domains",
    permission: 'customer.update',
    input: customerFormSchema.partial().extend({ id: idSchema, version: z.int().optional() }),
    response: customerSchema,
  },
  moveDeviceGroup: {
    method: 'PATCH',
    path: '/device-groups/:id',
    summary: 'Move a device group and its tickets to another customer, and return that customer',
    permission: 'customer.update',
    input: z.object({
      id: idSchema,
      customerId: idSchema,
      /** Without it, a move that changes what anyone sees is refused with `accessWouldChange`, naming them. */
      acceptsAccessChanges: z.boolean().default(false),
    }),
    response: customerSchema,
  },
} as const satisfies EndpointTable;
