import { metrics, type Alert, type ReadingRange } from '@handrail/contract';
import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../records/currentTime';
import { ReadingCharts } from './ReadingCharts';

/** The shortest range that also shows the time before the alert. A disk fills over days. */
function chooseRange({ cause, createdAt }: Alert, nowMs: number): ReadingRange {
  const ageHours = (nowMs - Date.parse(createdAt)) / millisecondsInHour;
  if (cause === 'disk' || ageHours > 20) return '7d';
  return ageHours > 0.75 ? '24h' : '1h';
}

/** The chart of the reading that raised the alert. Nothing for a cause that is not a reading. */
export function AlertChart({ alert }: { alert: Alert }): ReactElement | null {
  const nowMs = useCurrentTime();
  const metric = metrics.find((candidate) => candidate === alert.cause);
  if (!metric) return null;
  return (
    <ReadingCharts deviceId={alert.deviceId} metrics={[metric]} initialRange={chooseRange(alert, nowMs)} />
  );
}
