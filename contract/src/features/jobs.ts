import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineEnumFilter, defineOpenEnum, idSchema, timestampSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';

export const jobStatuses = ['queued', 'running', 'succeeded', 'failed', 'cancelled'] as const;
export type JobStatus = (typeof jobStatuses)[number];
export const activeJobStatuses = ['queued', 'running'] as const;

export const jobSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  deviceName: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  actionKey: z.string(),
  /** For display, such as "Restart service Spooler". */
  label: z.string(),
  status: defineOpenEnum(jobStatuses),
  /** What the job is waiting for, or why it ended. */
  statusDetail: z.string().nullable(),
  exitCode: z.number().nullable(),
  authorId: z.string(),
  authorName: z.string(),
  batchId: z.string().nullable(),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  version: z.number(),
});
export type Job = z.output<typeof jobSchema>;

export const jobEndpoints = {
  listJobs: {
    method: 'GET',
    path: '/jobs',
    summary: 'List jobs, newest first',
    permission: 'signedIn',
    input: pageRequestSchema.extend({ deviceId: idSchema.optional(), status: defineEnumFilter(jobStatuses) }),
    response: definePage(jobSchema),
  },
  getJob: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'One job',
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: jobSchema,
  },
} as const satisfies EndpointTable;
