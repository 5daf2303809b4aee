import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineEnumFilter, defineOpenEnum, idSchema, timestampSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';

export const ticketStatuses = ['new', 'open', 'pending', 'resolved', 'closed'] as const;
export type TicketStatus = (typeof ticketStatuses)[number];
export const liveTicketStatuses = ['new', 'open', 'pending'] as const;

export const ticketTransitions: Record<TicketStatus, readonly TicketStatus[]> = {
  new: ['open', 'pending', 'resolved'],
  open: ['pending', 'resolved'],
  pending: ['open', 'resolved'],
  resolved: ['open', 'closed'],
  closed: ['open'],
};

export const ticketPriorities = ['low', 'normal', 'high', 'urgent'] as const;
export type TicketPriority = (typeof ticketPriorities)[number];

export const ticketSchema = z.object({
  id: z.string(),
  number: z.number(),
  customerId: z.string(),
  customerName: z.string(),
  /** Null, like `deviceName` and `alertId`, when the caller may not see the device. */
  deviceId: z.string().nullable(),
  deviceName: z.string().nullable(),
  alertId: z.string().nullable(),
  subject: z.string(),
  status: defineOpenEnum(ticketStatuses),
  allowedStatuses: z.array(defineOpenEnum(ticketStatuses)),
  priority: defineOpenEnum(ticketPriorities),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  requesterName: z.string().nullable(),
  requesterEmail: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  version: z.number(),
});
export type Ticket = z.output<typeof ticketSchema>;

export const ticketEndpoints = {
  listTickets: {
    method: 'GET',
    path: '/tickets',
    summary: 'List tickets, most recently updated first',
    permission: 'signedIn',
    input: pageRequestSchema.extend({
      customerId: idSchema.optional(),
      assigneeId: z.union([idSchema, z.literal('none')]).optional(),
      status: defineEnumFilter(ticketStatuses),
      priority: defineEnumFilter(ticketPriorities),
    }),
    response: definePage(ticketSchema),
  },
  getTicket: {
    method: 'GET',
    path: '/tickets/:id',
    summary: 'One ticket',
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: ticketSchema,
  },
} as const satisfies EndpointTable;
