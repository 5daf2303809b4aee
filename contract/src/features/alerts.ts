import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineEnumFilter, defineOpenEnum, idSchema, timestampSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';
import { commentSchema } from '../core/comments';

/** In ascending order. */
export const severities = ['info', 'warning', 'critical'] as const;
export type Severity = (typeof severities)[number];

export const alertStates = ['open', 'acknowledged', 'resolved'] as const;
export type AlertState = (typeof alertStates)[number];
export const liveAlertStates = ['open', 'acknowledged'] as const;

export const alertCauses = ['cpu', 'ram', 'disk', 'offline', 'service'] as const;
export type AlertCause = (typeof alertCauses)[number];

export const alertSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  deviceName: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  severity: defineOpenEnum(severities),
  title: z.string(),
  state: defineOpenEnum(alertStates),
  cause: defineOpenEnum(alertCauses),
  /** The volume or service that the cause concerns; empty for the other causes. */
  subject: z.string(),
  createdAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
  snoozedUntil: timestampSchema.nullable(),
  ticketId: z.string().nullable(),
  comments: z.array(commentSchema),
  version: z.number(),
});
export type Alert = z.output<typeof alertSchema>;

export const alertEndpoints = {
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: 'List alerts, newest first',
    permission: 'signedIn',
    input: pageRequestSchema.extend({
      deviceId: idSchema.optional(),
      severity: defineEnumFilter(severities),
      state: defineEnumFilter(alertStates),
    }),
    response: definePage(alertSchema),
  },
  getAlert: {
    method: 'GET',
    path: '/alerts/:id',
    summary: 'One alert',
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: alertSchema,
  },
} as const satisfies EndpointTable;
