import { classifyReading, type Metric, type Thresholds } from '@handrail/contract';
import type { ReactElement } from 'react';
import { formatPercent } from '../../ui/format';
import { Meter } from '../../ui/Meter';

interface ReadingMeterProps {
  label: string;
  metric: Metric;
  /** For a disk, the percentage free. Its bar shows the part that is used. */
  percent: number | null;
  thresholds: Thresholds | undefined;
  detail?: string;
}

export function ReadingMeter({
  metric,
  percent,
  thresholds,
  ...meterProps
}: ReadingMeterProps): ReactElement {
  if (percent === null) return <Meter {...meterProps} percent={null} />;
  const tone = (thresholds && classifyReading(metric, percent, thresholds)) ?? undefined;
  return metric === 'disk' ? (
    <Meter {...meterProps} tone={tone} percent={100 - percent} valueText={`${formatPercent(percent)} free`} />
  ) : (
    <Meter {...meterProps} tone={tone} percent={percent} />
  );
}
