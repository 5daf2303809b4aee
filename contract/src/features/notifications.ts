import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineOpenEnum, idSchema, timestampSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';
import { severities } from './alerts';

export const targetTypes = ['device', 'alert', 'ticket', 'job', 'batch', 'customer', 'workspace'] as const;
export type TargetType = (typeof targetTypes)[number];

export const notificationSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  severity: defineOpenEnum(severities),
  targetType: defineOpenEnum(targetTypes),
  targetId: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
  version: z.number(),
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    permission: 'signedIn',
    input: pageRequestSchema,
    response: definePage(notificationSchema),
  },
  getNotification: {
    method: 'GET',
    path: '/notifications/:id',
    summary: 'One notification',
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: notificationSchema,
  },
} as const satisfies EndpointTable;
