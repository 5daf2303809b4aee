import { buildSearchText, type ThresholdLevel } from '@handrail/contract';
import { max } from 'date-fns/max';
import type { MonitoredDevice } from '../loadMonitoredDevices';
import { advanceCondition, isSameCause, type CauseKey, type Condition } from './Condition';
import type { RuleContext } from './Finding';
import { applyOfflineRule } from './offlineRule';
import { applyDiskRule, applyUsageRules } from './readingRules';
import { applyServiceRule } from './serviceRule';

export interface EndedCause extends CauseKey {
  deviceId: string;
  detail: string;
}

/** A cause that began to alert, when `previousLevel` is null, or whose severity changed. */
export interface LevelChange extends EndedCause {
  title: string;
  searchText: string;
  previousLevel: ThresholdLevel | null;
  level: ThresholdLevel;
}

export interface Evaluation {
  /** Replaces the device's stored conditions. */
  conditions: Condition[];
  levelChanges: LevelChange[];
  endedCauses: EndedCause[];
}

const rules = [applyUsageRules, applyDiskRule, applyOfflineRule, applyServiceRule];

/** Applies every rule to what is stored about one device. A pure function. */
export function evaluateDevice(device: MonitoredDevice, context: RuleContext): Evaluation {
  const { id: deviceId, name: deviceName, isInMaintenance } = device;
  const observationStart = max([device.onlineChangedAt, context.fleetStatus.since]);
  const findings = rules.flatMap((applyRule) => applyRule(device, context));

  const conditions: Condition[] = [];
  const levelChanges: LevelChange[] = [];
  for (const finding of findings) {
    const previous = device.conditions.find((condition) => isSameCause(condition, finding));
    const condition = advanceCondition(previous, finding, { observationStart, isInMaintenance });
    if (condition) conditions.push(condition);
    const previousLevel = previous?.level ?? null;
    if (condition?.level && condition.level !== previousLevel) {
      const searchText = buildSearchText('alert', { title: finding.title, deviceName });
      levelChanges.push({ ...finding, deviceId, searchText, previousLevel, level: condition.level });
    }
  }

  const endedCauses = device.conditions
    .filter((previous) => previous.level && !conditions.some((condition) => isSameCause(condition, previous)))
    .map(({ cause, subject }) => {
      const finding = findings.find((candidate) => isSameCause(candidate, { cause, subject }));
      return { deviceId, cause, subject, detail: finding?.detail ?? 'It is no longer monitored.' };
    });
  return { conditions, levelChanges, endedCauses };
}
