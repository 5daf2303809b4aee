import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { idSchema, timestampSchema } from '../core/fields';
import { deviceSchema, volumeSchema, type Volume } from './devices';
import { thresholdsSchema, type Metric } from './monitoring';

export const readingRanges = ['1h', '24h', '7d'] as const;
export type ReadingRange = (typeof readingRanges)[number];

/** The field of a device or of a history point that holds each metric. */
export const fieldsByMetric = {
  cpu: 'cpuPct',
  ram: 'ramPct',
  disk: 'diskFreePct',
} as const satisfies Record<Metric, string>;

/** Null when the sizes are impossible. */
export function computeFreePercent({ freeBytes, totalBytes }: Volume): number | null {
  const percent = Math.round((100 * freeBytes) / totalBytes);
  return freeBytes >= 0 && totalBytes > 0 && percent <= 100 ? percent : null;
}

const deviceHealthSchema = z.object({
  device: deviceSchema,
  volumes: z.array(volumeSchema),
  /** Null until the device has given a reading. */
  sampledAt: timestampSchema.nullable(),
  /** False when the device did not answer, so that the values are the stored ones. */
  isCurrent: z.boolean(),
  bootedAt: timestampSchema.nullable(),
  /** By the server's clock. Null while the device is offline. */
  uptimeSeconds: z.number().nullable(),
  thresholds: thresholdsSchema,
});
export type DeviceHealthReport = z.output<typeof deviceHealthSchema>;

const readingHistorySchema = z.object({
  startAt: timestampSchema,
  endAt: timestampSchema,
  /** Between points further apart than this, the device gave no readings. */
  maxGapSeconds: z.number(),
  /** As last read. Each point has the free space of the volume that was then fullest. */
  volumes: z.array(volumeSchema),
  /** Averages over equal intervals, oldest first. */
  points: z.array(
    deviceSchema
      .pick({ cpuPct: true, ramPct: true, diskFreePct: true })
      .extend({ sampledAt: timestampSchema }),
  ),
  thresholds: thresholdsSchema,
});
export type ReadingHistory = z.output<typeof readingHistorySchema>;

export const readingEndpoints = {
  getDeviceHealth: {
    method: 'GET',
    path: '/devices/:id/health',
    summary: "A device's current readings, or its stored ones when it does not answer",
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: deviceHealthSchema,
  },
  getReadingHistory: {
    method: 'GET',
    path: '/devices/:id/readings',
    summary: "A device's CPU, RAM and free disk space over time",
    permission: 'signedIn',
    input: z.object({ id: idSchema, range: z.enum(readingRanges).default('24h') }),
    response: readingHistorySchema,
  },
} as const satisfies EndpointTable;
