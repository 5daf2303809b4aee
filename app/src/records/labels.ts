import type { Alert, Device, Job, Ticket } from '@handrail/contract';
import type { Tone } from '../ui/theme';

type Labels<Value extends string> = Record<Value, { label: string; tone: Tone }>;

const unknown = { label: 'Unknown', tone: 'neutral' } as const;

export const deviceStatusLabels: Labels<Device['status']> = {
  online: { label: 'Online', tone: 'positive' },
  offline: { label: 'Offline', tone: 'neutral' },
  warning: { label: 'Warning', tone: 'warning' },
  critical: { label: 'Critical', tone: 'critical' },
  unknown,
};

export const deviceStatusesWorstFirst = ['critical', 'warning', 'offline', 'online'] as const;

export const severityLabels: Labels<Alert['severity']> = {
  info: { label: 'Info', tone: 'neutral' },
  warning: { label: 'Warning', tone: 'warning' },
  critical: { label: 'Critical', tone: 'critical' },
  unknown,
};

export const alertStateLabels: Labels<Alert['state']> = {
  open: { label: 'Open', tone: 'accent' },
  acknowledged: { label: 'Acknowledged', tone: 'neutral' },
  resolved: { label: 'Resolved', tone: 'positive' },
  unknown,
};

export const ticketStatusLabels: Labels<Ticket['status']> = {
  new: { label: 'New', tone: 'accent' },
  open: { label: 'Open', tone: 'accent' },
  pending: { label: 'Pending', tone: 'warning' },
  resolved: { label: 'Resolved', tone: 'positive' },
  closed: { label: 'Closed', tone: 'neutral' },
  unknown,
};

export const ticketPriorityLabels: Labels<Ticket['priority']> = {
  low: { label: 'Low', tone: 'neutral' },
  normal: { label: 'Normal', tone: 'neutral' },
  high: { label: 'High', tone: 'warning' },
  urgent: { label: 'Urgent', tone: 'critical' },
  unknown,
};

export const jobStatusLabels: Labels<Job['status']> = {
  queued: { label: 'Queued', tone: 'neutral' },
  running: { label: 'Running', tone: 'accent' },
  succeeded: { label: 'Succeeded', tone: 'positive' },
  failed: { label: 'Failed', tone: 'critical' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  unknown,
};

/** Options for FilterChips or a picker, in the order of `values`. */
export function listOptions<Value extends string>(
  values: readonly Value[],
  labels: Labels<NoInfer<Value>>,
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: labels[value].label }));
}
