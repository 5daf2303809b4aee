import type { Thresholds } from '@handrail/contract';

export const thresholdTitles: Record<keyof Thresholds, string> = {
  cpu: 'CPU usage at or above',
  ram: 'RAM usage at or above',
  disk: 'Free disk space at or below',
  sustainedMinutes: 'Ignore short peaks',
};
