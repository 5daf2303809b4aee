import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineOpenEnum, idSchema, timestampSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';
import { severities } from './alerts';

export const targetTypes = ['device', 'alert', 'ticket', 'job', 'batch', 'customer', 'workspace'] as const;
export type TargetType = (typeof targetTypes)[number];

export const targetSchema = z.object({
  targetType: z.enum(targetTypes),
  targetId: z.string().regex(/^[\w-]{1,64}$/),
});

/** The record that a notification or a link points to. */
export type Target = z.output<typeof targetSchema>;

/** The targets of summaries, which open a list. */
export const notificationListTarget: Target = { targetType: 'workspace', targetId: 'notifications' };
export const alertListTarget: Target = { targetType: 'workspace', targetId: 'alerts' };

export function formatTargetLink({ targetType, targetId }: Target): string {
  return `handrail://${targetType}/${targetId}`;
}

export function parseTargetLink(url: string): Target | undefined {
  const [, targetType, targetId] = /^handrail:\/\/([^/]+)\/([^/]+)$/.exec(url) ?? [];
  return targetSchema.safeParse({ targetType, targetId }).data;
}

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

/** More notifications than this at one time are summarized, on the phone, by e-mail and by ntfy. */
export const maxSeparateNotifications = 3;

export const maxPolledIds = 10_000;

const newNotificationsSchema = z.object({
  ids: z.array(z.string()),
  /** The first `maxSeparateNotifications` of `ids`: most severe first, then newest first. */
  items: z.array(notificationSchema),
});
export type NewNotifications = z.output<typeof newNotificationsSchema>;

export const deliveryChannels = ['email', 'ntfy'] as const;
export type DeliveryChannel = (typeof deliveryChannels)[number];

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time from 00:00 to 23:59');

const quietHoursSchema = z.object({ start: z.string(), end: z.string(), timeZone: z.string() });

/** From `start` until just before `end`, both HH:mm on the clocks of `timeZone`. It may cross midnight. */
export type QuietHours = z.output<typeof quietHoursSchema>;

const quietHoursInputSchema = z
  .object({
    start: timeOfDaySchema,
    end: timeOfDaySchema,
    timeZone: z.string().trim().max(64).refine(isTimeZone, 'Use a time zone such as Europe/Berlin'),
  })
  .refine(({ start, end }) => start !== end, { path: ['end'], message: 'Must differ from the start' });

const channelStateSchema = z.object({
  isEnabled: z.boolean(),
  /** Set when the workspace has no settings for the channel. */
  unavailableReason: z.string().nullable(),
});

const notificationSettingsSchema = z.object({
  minSeverity: defineOpenEnum(severities),
  email: channelStateSchema,
  ntfy: channelStateSchema,
  /** Null unless ntfy is enabled and available. */
  ntfySubscription: z.object({ serverUrl: z.string(), topic: z.string() }).nullable(),
  quietHours: quietHoursSchema.nullable(),
});
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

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
  markNotificationRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification read',
    permission: 'notification.update',
    input: z.object({ id: idSchema }),
    response: notificationSchema,
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all notifications read, or those about `target`, or those created until a time',
    permission: 'notification.update',
    input: z.object({
      target: targetSchema.optional(),
      // PostgreSQL has no year 0, and JavaScript formats a year past 9999 in a way that it rejects.
      createdUntil: timestampSchema.regex(/^2/, 'Not a recent time').optional(),
    }),
    response: z.void(),
  },
  pollNotifications: {
    method: 'GET',
    path: '/notifications/new',
    summary: 'The unread notifications that arrived after sign-in and that this phone has not announced',
    permission: 'pollToken',
    input: z.object({}),
    response: newNotificationsSchema,
  },
  markNotificationsAnnounced: {
    method: 'POST',
    path: '/notifications/announced',
    summary: "Exclude notifications from this phone's later polls",
    permission: 'pollToken',
    input: z.object({ ids: z.array(idSchema).max(maxPolledIds) }),
    response: z.void(),
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/me/notification-settings',
    summary: 'Your settings for delivery by e-mail and ntfy',
    permission: 'signedIn',
    input: z.object({}),
    response: notificationSettingsSchema,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: '/me/notification-settings',
    summary: 'Change your settings for delivery by e-mail and ntfy',
    permission: 'notification.update',
    input: z.object({
      minSeverity: z.enum(severities).optional(),
      email: z.boolean().optional(),
      ntfy: z.boolean().optional(),
      quietHours: quietHoursInputSchema.nullable().optional(),
    }),
    response: notificationSettingsSchema,
  },
  replaceNtfyTopic: {
    method: 'POST',
    path: '/me/notification-settings/ntfy-topic',
    summary: 'Replace your ntfy topic',
    permission: 'notification.update',
    input: z.object({}),
    response: notificationSettingsSchema,
  },
  sendTestNotification: {
    method: 'POST',
    path: '/me/notification-settings/test',
    summary: 'Send a test through each channel that you have enabled',
    permission: 'notification.update',
    input: z.object({}),
    response: z.object({
      results: z.array(
        z.object({ channel: defineOpenEnum(deliveryChannels), failureReason: z.string().nullable() }),
      ),
    }),
  },
  redirectToApp: {
    method: 'GET',
    path: '/open/:targetType/:targetId',
    summary: 'Forward a link in an e-mail to the app, without looking up the record',
    permission: 'public',
    input: targetSchema,
    response: z.object({ location: z.string() }),
    redirects: true,
  },
} as const satisfies EndpointTable;
