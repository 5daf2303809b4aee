import { computeFreePercent, type Thresholds, type Volume } from '@handrail/contract';
import type { ReactElement } from 'react';
import { formatBytes } from '../../ui/format';
import { Section } from '../../ui/Section';
import { ReadingMeter } from './ReadingMeter';

interface VolumesSectionProps {
  volumes: readonly Volume[];
  thresholds: Thresholds;
}

export function VolumesSection({ volumes, thresholds }: VolumesSectionProps): ReactElement | null {
  if (volumes.length === 0) return null;
  return (
    <Section title="Volumes">
      {volumes.map((volume, index) => (
        <ReadingMeter
          key={index}
          label={volume.name}
          metric="disk"
          percent={computeFreePercent(volume)}
          thresholds={thresholds}
          detail={`${formatBytes(volume.freeBytes)} free of ${formatBytes(volume.totalBytes)}`}
        />
      ))}
    </Section>
  );
}
