import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { idSchema, timestampSchema } from '../core/fields';
import { actionInputSchema } from './actions';
import { jobSchema } from './jobs';

export const maxBatchSize = 500;
/** How many of a bulk run's jobs execute at once. One that only awaits confirmation does not count. */
export const batchConcurrency = 25;

const skippedDeviceSchema = z.object({
  deviceId: z.string(),
  deviceName: z.string(),
  customerName: z.string(),
  reason: z.string(),
});
export type SkippedDevice = z.output<typeof skippedDeviceSchema>;

const batchPreviewSchema = z.object({
  /** The devices that the action would run on. */
  deviceIds: z.array(z.string()),
  customers: z.array(z.object({ id: z.string(), name: z.string(), deviceCount: z.number() })),
  /** How many of those devices have a signed-in user. */
  signedInCount: z.number(),
  skipped: z.array(skippedDeviceSchema),
});
export type BatchPreview = z.output<typeof batchPreviewSchema>;

const batchSchema = z.object({
  id: z.string(),
  label: z.string(),
  authorName: z.string(),
  createdAt: timestampSchema,
  /** Those that the caller may see: failed, running, queued, cancelled, then succeeded. */
  jobs: z.array(jobSchema),
  skipped: z.array(skippedDeviceSchema),
  /** Whether the caller may cancel at least one unfinished job. */
  canCancel: z.boolean(),
});
export type Batch = z.output<typeof batchSchema>;

const batchInputSchema = actionInputSchema.extend({
  deviceIds: z.array(idSchema).min(1).max(maxBatchSize, `Select at most ${maxBatchSize} devices`),
});

export const batchEndpoints = {
  previewBatch: {
    method: 'POST',
    path: '/batches/preview',
    summary: 'Which devices a bulk run would reach, and which it would skip. Changes nothing.',
    permission: 'batch.create',
    input: batchInputSchema,
    response: batchPreviewSchema,
  },
  createBatch: {
    method: 'POST',
    path: '/batches',
    summary: 'Queue one action on many devices',
    permission: 'batch.create',
    input: batchInputSchema,
    response: batchSchema,
    creates: true,
  },
  getBatch: {
    method: 'GET',
    path: '/batches/:id',
    summary: "A bulk run's jobs, failures first",
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: batchSchema,
  },
  cancelBatch: {
    method: 'POST',
    path: '/batches/:id/cancel',
    summary: "Cancel a bulk run's unfinished jobs",
    permission: 'job.cancel',
    input: z.object({ id: idSchema }),
    response: batchSchema,
  },
} as const satisfies EndpointTable;
