import { z } from 'zod';
import { commentSchema } from '../core/comments';
import type { EndpointTable } from '../core/endpoint';
import {
  defineEnumFilter,
  defineLine,
  defineOpenEnum,
  defineText,
  idSchema,
  timestampSchema,
} from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';
import { optionalEmailSchema } from './customers';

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

export const maxTicketSubjectLength = 200;
export const maxTicketMessageLength = 20_000;

/** Only a `reply` is ever mailed. `incoming` and `autoReply` arrive by mail, and an `event` records a change. */
const ticketMessageKinds = ['reply', 'note', 'incoming', 'autoReply', 'event'] as const;
export type TicketMessageKind = (typeof ticketMessageKinds)[number];

const deliveryStates = ['pending', 'sent', 'failed'] as const;
export type DeliveryState = (typeof deliveryStates)[number];

const ticketMessageSchema = commentSchema.extend({
  kind: defineOpenEnum(ticketMessageKinds),
  /** The sender of a mail that came in, or the recipient of a reply. */
  email: z.string().nullable(),
  /** The history that a mail quoted below its own text. */
  quotedText: z.string().nullable(),
  jobOutput: z.string().nullable(),
  attachmentNames: z.array(z.string()),
  /** The mail or the job's output was longer than what the message holds. */
  isTruncated: z.boolean(),
  /** Null unless the message is a reply with a recipient. */
  deliveryState: defineOpenEnum(deliveryStates).nullable(),
  /** Why the last attempt failed. While the state is `pending`, another follows. */
  deliveryError: z.string().nullable(),
});
export type TicketMessage = z.output<typeof ticketMessageSchema>;

const addedMessageSchema = z.object({ ticket: ticketSchema, message: ticketMessageSchema });

export const newTicketSchema = z.object({
  customerId: z.string('Choose a customer').pipe(idSchema),
  deviceId: idSchema.optional(),
  subject: defineLine(maxTicketSubjectLength),
  /** Becomes the first private note. */
  details: z
    .string()
    .trim()
    .max(maxTicketMessageLength, `Use at most ${maxTicketMessageLength} characters`)
    .default(''),
  priority: z.enum(ticketPriorities).default('normal'),
  assigneeId: idSchema.nullable().default(null),
  requesterEmail: optionalEmailSchema.default(null),
});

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
  createTicket: {
    method: 'POST',
    path: '/tickets',
    summary: 'Create a ticket for a customer, or for one of its devices',
    permission: 'ticket.create',
    input: newTicketSchema,
    response: ticketSchema,
    creates: true,
  },
  createAlertTicket: {
    method: 'POST',
    path: '/alerts/:alertId/ticket',
    summary: "Create an alert's ticket, assigned to the caller, or return the one that it has",
    permission: 'ticket.create',
    input: z.object({ alertId: idSchema }),
    response: ticketSchema,
    creates: true,
  },
  updateTicket: {
    method: 'PATCH',
    path: '/tickets/:id',
    summary: 'Change a ticket. A change of `customerId` also needs customer.update.',
    permission: 'ticket.update',
    input: z.object({
      id: idSchema,
      version: z.int().optional(),
      status: z.enum(ticketStatuses).optional(),
      priority: z.enum(ticketPriorities).optional(),
      assigneeId: idSchema.nullable().optional(),
      requesterEmail: optionalEmailSchema.optional(),
      customerId: idSchema.optional(),
    }),
    response: ticketSchema,
  },
  listAssignees: {
    method: 'GET',
    path: '/customers/:customerId/assignees',
    summary: "The people who may see and work on a customer's tickets",
    permission: 'ticket.update',
    input: z.object({ customerId: idSchema }),
    response: z.object({ items: z.array(z.object({ id: z.string(), name: z.string() })) }),
  },
  listTicketMessages: {
    method: 'GET',
    path: '/tickets/:ticketId/messages',
    summary: "A ticket's thread, newest first",
    permission: 'signedIn',
    input: pageRequestSchema.extend({ ticketId: idSchema }),
    response: definePage(ticketMessageSchema),
  },
  createTicketMessage: {
    method: 'POST',
    path: '/tickets/:ticketId/messages',
    summary: 'Add a private note, or a reply that is mailed to the requester',
    permission: 'ticket.update',
    input: z.object({
      ticketId: idSchema,
      kind: z.enum(['reply', 'note']),
      body: defineText(maxTicketMessageLength),
    }),
    response: addedMessageSchema,
    creates: true,
  },
  addJobToTicket: {
    method: 'POST',
    path: '/tickets/:ticketId/jobs',
    summary:
      "Add a job's result and the end of its output to a ticket of the same customer, as a private note",
    permission: 'ticket.update',
    input: z.object({ ticketId: idSchema, jobId: idSchema }),
    response: addedMessageSchema,
    creates: true,
  },
  resendTicketReply: {
    method: 'POST',
    path: '/tickets/:ticketId/messages/:id/resend',
    summary: "Send a failed reply again, to the ticket's current requester",
    permission: 'ticket.update',
    input: z.object({ ticketId: idSchema, id: idSchema }),
    response: ticketMessageSchema,
  },
} as const satisfies EndpointTable;
