import { computeFreePercent, metrics, type Alert, type ReadingRange, type Volume } from '@handrail/contract';
import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../records/currentTime';
import { ReadingCharts } from './ReadingCharts';
import { useReadingHistory } from './useReadingHistory';
import { VolumesSection } from './VolumesSection';

/** A disk fills over days. */
const diskRange = '7d';

/** The shortest range that also shows the time before the alert. */
function chooseRange({ createdAt }: Alert, nowMs: number): ReadingRange {
  const ageHours = (nowMs - Date.parse(createdAt)) / millisecondsInHour;
  if (ageHours > 20) return '7d';
  return ageHours > 0.75 ? '24h' : '1h';
}

/** History holds only the fullest volume, so an alert about another one gets the current readings instead. */
function DiskReadings({ alert: { deviceId, subject } }: { alert: Alert }): ReactElement {
  const history = useReadingHistory(deviceId, diskRange).data;
  if (history && hasFullerVolume(history.volumes, subject)) {
    return <VolumesSection volumes={history.volumes} thresholds={history.thresholds} />;
  }
  return <ReadingCharts deviceId={deviceId} metrics={['disk']} initialRange={diskRange} />;
}

function hasFullerVolume(volumes: readonly Volume[], volumeName: Alert['subject']): boolean {
  const volume = volumes.find(({ name }) => name === volumeName);
  const freePercent = (volume && computeFreePercent(volume)) ?? Infinity;
  return volumes.some((other) => (computeFreePercent(other) ?? Infinity) < freePercent);
}

/** The chart of the reading that raised the alert. Nothing for a cause that is not a reading. */
export function AlertChart({ alert }: { alert: Alert }): ReactElement | null {
  const nowMs = useCurrentTime();
  const metric = metrics.find((candidate) => candidate === alert.cause);
  if (!metric) return null;
  if (metric === 'disk') return <DiskReadings alert={alert} />;
  return (
    <ReadingCharts deviceId={alert.deviceId} metrics={[metric]} initialRange={chooseRange(alert, nowMs)} />
  );
}
