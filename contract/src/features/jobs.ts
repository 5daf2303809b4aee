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

export const outputRetentionDays = 90;

export const jobDetailSchema = jobSchema.extend({
  /** Plain text from the requested offset. Text that has been returned never changes. */
  output: z.string(),
  /** The `offset` of the next request, in UTF-16 code units. */
  nextOffset: z.number(),
  /** More output is already stored after `nextOffset`. */
  hasMoreOutput: z.boolean(),
  /** The unfinished last line of a running job, such as a progress counter. It may still be overwritten. */
  currentLine: z.string(),
  /** `restricted`: someone else's script, command or diagnostic, which the caller has no right to run there. */
  outputState: defineOpenEnum(['available', 'restricted', 'expired']),
  /** Empty when restricted. */
  parameters: z.record(z.string(), z.unknown()),
  /** The text of the script or command as it was confirmed. Null for other actions, and when restricted. */
  source: z.string().nullable(),
  canCancel: z.boolean(),
  canRunAgain: z.boolean(),
});
export type JobDetail = z.output<typeof jobDetailSchema>;

export function isJobActive({ status }: Pick<Job, 'status'>): boolean {
  return activeJobStatuses.some((activeStatus) => activeStatus === status);
}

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
    summary: 'One job, with a bounded piece of its output from `offset`',
    permission: 'signedIn',
    input: z.object({ id: idSchema, offset: z.coerce.number<number>().int().min(0).max(1e9).default(0) }),
    response: jobDetailSchema,
  },
  cancelJob: {
    method: 'POST',
    path: '/jobs/:id/cancel',
    summary: 'Cancel a job. A running one ends once its process has been stopped.',
    permission: 'job.cancel',
    input: z.object({ id: idSchema }),
    response: jobSchema,
  },
} as const satisfies EndpointTable;
