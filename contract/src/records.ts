import type { z } from 'zod';
import { alertSchema } from './features/alerts';
import { customerSchema } from './features/customers';
import { deviceSchema } from './features/devices';
import { jobSchema } from './features/jobs';
import { notificationSchema } from './features/notifications';
import { ticketSchema } from './features/tickets';

/** The kinds of record that are searched, and synchronized to phones. */
export const recordKinds = ['device', 'customer', 'alert', 'ticket', 'job', 'notification'] as const;
export type RecordKind = (typeof recordKinds)[number];

export const recordSchemas = {
  device: deviceSchema,
  customer: customerSchema,
  alert: alertSchema,
  ticket: ticketSchema,
  job: jobSchema,
  notification: notificationSchema,
};

export type RecordsByKind = { [Kind in RecordKind]: z.output<(typeof recordSchemas)[Kind]> };

/** The other kinds are listed newest first. */
export function isSortedByName(kind: RecordKind): boolean {
  return kind === 'device' || kind === 'customer';
}
