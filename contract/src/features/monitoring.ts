import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { idSchema, timestampSchema } from '../core/fields';
import { serviceNameSchema } from './actions';
import { quietMinutesSchema } from './alerts';

export const metrics = ['cpu', 'ram', 'disk'] as const;
export type Metric = (typeof metrics)[number];

/** In descending order. */
export const thresholdLevels = ['critical', 'warning'] as const;
export type ThresholdLevel = (typeof thresholdLevels)[number];

const levelsSchema = z.object({ warning: z.number(), critical: z.number() });

/** CPU and RAM levels are percentages used; disk levels are percentages free. */
export const thresholdsSchema = z.object({
  cpu: levelsSchema,
  ram: levelsSchema,
  disk: levelsSchema,
  /** How long CPU or RAM must stay at a level before it counts. */
  sustainedMinutes: z.number(),
});
export type Thresholds = z.output<typeof thresholdsSchema>;

export const defaultThresholds: Thresholds = {
  cpu: { warning: 90, critical: 98 },
  ram: { warning: 90, critical: 98 },
  disk: { warning: 10, critical: 5 },
  sustainedMinutes: 5,
};

/** The macOS agent counts the file cache as used memory, so a healthy Mac's RAM reads nearly 100%. */
export function hasThresholds(metric: Metric, platform: string): boolean {
  return !(metric === 'ram' && platform === 'macos');
}

/** The points by which a reading must recover before it leaves a level. */
const hysteresisPoints: Record<Metric, number> = { cpu: 5, ram: 5, disk: 2 };

/** The level that `percent` has reached, or null when it is healthy. `currentLevel` enables hysteresis. */
export function classifyReading(
  metric: Metric,
  percent: number,
  thresholds: Thresholds,
  currentLevel: ThresholdLevel | null = null,
): ThresholdLevel | null {
  function isReached(level: ThresholdLevel): boolean {
    const margin = currentLevel === level || currentLevel === 'critical' ? hysteresisPoints[metric] : 0;
    const threshold = thresholds[metric][level];
    return metric === 'disk' ? percent <= threshold + margin : percent >= threshold - margin;
  }
  return thresholdLevels.find(isReached) ?? null;
}

/** Accepts a number, or text as a person types it, such as " 90% ". */
function defineWholeNumber(min: number, max: number): z.ZodType<number, number | string> {
  const error = `Enter a whole number from ${min} to ${max}`;
  const typedNumber = z
    .string()
    .regex(/^\s*\d+\s*(%\s*)?$/, error)
    .transform((text) => Number.parseInt(text, 10));
  return z.union([z.number(), typedNumber], error).pipe(z.int(error).min(min, error).max(max, error));
}

const levelsInputSchema = z.object({
  warning: defineWholeNumber(1, 100),
  critical: defineWholeNumber(1, 100),
});
const usageLevelsInputSchema = levelsInputSchema.refine(({ warning, critical }) => critical >= warning, {
  path: ['critical'],
  error: "Critical can't be lower than warning",
  when: ({ issues }) => issues.length === 0,
});

export const thresholdsInputSchema = z.object({
  cpu: usageLevelsInputSchema,
  ram: usageLevelsInputSchema,
  disk: levelsInputSchema.refine(({ warning, critical }) => critical <= warning, {
    path: ['critical'],
    error: "Critical can't be more free space than warning",
    when: ({ issues }) => issues.length === 0,
  }),
  sustainedMinutes: defineWholeNumber(0, 240),
});

/** Without `customerId`, the workspace's thresholds. */
const thresholdScopeSchema = z.object({ customerId: idSchema.optional() });

const thresholdSettingsSchema = z.object({
  thresholds: thresholdsSchema,
  /** False while a customer follows the workspace, or the workspace follows the defaults. */
  isCustom: z.boolean(),
});
export type ThresholdSettings = z.output<typeof thresholdSettingsSchema>;

const deviceMonitoringSchema = z.object({
  /** Whether going offline raises an alert. */
  isWatched: z.boolean(),
  maintenanceUntil: timestampSchema.nullable(),
  customerMaintenanceUntil: timestampSchema.nullable(),
  watchedServices: z.array(z.object({ name: z.string(), displayName: z.string() })),
});
export type DeviceMonitoringSettings = z.output<typeof deviceMonitoringSchema>;

const customerMonitoringSchema = z.object({
  maintenanceUntil: timestampSchema.nullable(),
  hasCustomThresholds: z.boolean(),
});
export type CustomerMonitoringSettings = z.output<typeof customerMonitoringSchema>;

const maintenanceInputSchema = z.object({ id: idSchema, minutes: quietMinutesSchema });

export const monitoringEndpoints = {
  getThresholds: {
    method: 'GET',
    path: '/thresholds',
    summary: 'The alert thresholds of the workspace or of a customer',
    permission: 'signedIn',
    input: thresholdScopeSchema,
    response: thresholdSettingsSchema,
  },
  updateThresholds: {
    method: 'PUT',
    path: '/thresholds',
    summary: 'Set the alert thresholds of the workspace or of a customer; null restores the inherited ones',
    permission: 'threshold.update',
    input: thresholdScopeSchema.extend({ thresholds: thresholdsInputSchema.nullable() }),
    response: thresholdSettingsSchema,
  },
  getDeviceMonitoring: {
    method: 'GET',
    path: '/devices/:id/monitoring',
    summary: 'What is watched on a device, and its maintenance',
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: deviceMonitoringSchema,
  },
  updateDeviceWatch: {
    method: 'PUT',
    path: '/devices/:id/watch',
    summary: 'Choose whether a device raises an alert when it goes offline',
    permission: 'device.watch',
    input: z.object({ id: idSchema, isWatched: z.boolean() }),
    response: deviceMonitoringSchema,
  },
  updateServiceWatch: {
    method: 'PUT',
    path: '/devices/:id/service-watch',
    summary: 'Choose whether a service raises an alert when it stops',
    permission: 'device.watch',
    input: z.object({
      id: idSchema,
      serviceName: serviceNameSchema,
      displayName: z.string().trim().max(256).nullish(),
      isWatched: z.boolean(),
    }),
    response: deviceMonitoringSchema,
  },
  updateDeviceMaintenance: {
    method: 'PUT',
    path: '/devices/:id/maintenance',
    summary: "Start or end a device's maintenance",
    permission: 'maintenance.update',
    input: maintenanceInputSchema,
    response: deviceMonitoringSchema,
  },
  getCustomerMonitoring: {
    method: 'GET',
    path: '/customers/:id/monitoring',
    summary: "A customer's maintenance, and whether it has its own thresholds",
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: customerMonitoringSchema,
  },
  updateCustomerMaintenance: {
    method: 'PUT',
    path: '/customers/:id/maintenance',
    summary: "Start or end the maintenance of all of a customer's devices",
    permission: 'maintenance.update',
    input: maintenanceInputSchema,
    response: customerMonitoringSchema,
  },
} as const satisfies EndpointTable;
