import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineOpenEnum, idSchema, timestampSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';
import { severities } from './alerts';

export const timelineKinds = ['alert', 'job', 'ticket', 'connection'] as const;
export type TimelineKind = (typeof timelineKinds)[number];

const timelineEntrySchema = z.object({
  /** Unique across kinds. */
  id: z.string(),
  kind: defineOpenEnum(timelineKinds),
  /** The id of the alert, job, ticket or connection. */
  recordId: z.string(),
  title: z.string(),
  /** An alert's state, or the status of a job or ticket. Null for a connection. */
  status: z.string().nullable(),
  /** Set for an alert only. */
  severity: defineOpenEnum(severities).nullable(),
  /** Who ran the job, made the connection or is assigned the ticket. */
  accountName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const timelineEndpoints = {
  listTimeline: {
    method: 'GET',
    path: '/devices/:deviceId/timeline',
    summary: "A device's alerts, jobs, tickets and connections, newest first",
    permission: 'signedIn',
    input: pageRequestSchema.extend({ deviceId: idSchema }),
    response: definePage(timelineEntrySchema),
  },
} as const satisfies EndpointTable;
