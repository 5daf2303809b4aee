import {
  classifyReading,
  computeFreePercent,
  fieldsByMetric,
  hasThresholds,
  type Metric,
} from '@handrail/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { uniqBy } from 'es-toolkit';
import type { MonitoredDevice } from '../loadMonitoredDevices';
import { isSameCause } from './Condition';
import type { Finding, RuleContext } from './Finding';
import { isConfirmedOffline } from './offlineRule';

const usageMetrics = ['cpu', 'ram'] as const;

interface Measurement {
  cause: Metric;
  subject: string;
  percent: number | null;
}

function classifyMeasurement(
  { percent, ...key }: Measurement,
  { online, onlineChangedAt, sampledAt, conditions }: MonitoredDevice,
  { now, thresholds }: RuleContext,
): Pick<Finding, 'cause' | 'subject' | 'level' | 'observedAt'> {
  const isCurrent = online && sampledAt !== null && sampledAt >= onlineChangedAt;
  if (!isCurrent || percent === null) return { ...key, level: 'unknown', observedAt: now.toISOString() };
  const currentLevel = conditions.find((condition) => isSameCause(condition, key))?.level;
  return {
    ...key,
    level: classifyReading(key.cause, percent, thresholds, currentLevel),
    observedAt: sampledAt,
  };
}

export function applyUsageRules(device: MonitoredDevice, context: RuleContext): Finding[] {
  return usageMetrics.map((cause) => {
    const label = cause.toUpperCase();
    const percent = hasThresholds(cause, device.platform) ? device[fieldsByMetric[cause]] : null;
    const finding = {
      ...classifyMeasurement({ cause, subject: '', percent }, device, context),
      delayMs: context.thresholds.sustainedMinutes * millisecondsInMinute,
      title: `High ${label} usage`,
    };
    return isConfirmedOffline(device, context)
      ? { ...finding, level: null, detail: 'The device went offline.' }
      : { ...finding, detail: `${label} is at ${percent}%.` };
  });
}

export function applyDiskRule(device: MonitoredDevice, context: RuleContext): Finding[] {
  return uniqBy(device.volumes ?? [], ({ name }) => name).map((volume) => {
    const percent = computeFreePercent(volume);
    return {
      ...classifyMeasurement({ cause: 'disk', subject: volume.name, percent }, device, context),
      delayMs: 0,
      title: `Low disk space on ${volume.name}`,
      detail: `${volume.name} has ${percent}% free.`,
    };
  });
}
