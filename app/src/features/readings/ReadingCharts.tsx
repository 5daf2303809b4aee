import {
  fieldsByMetric,
  hasThresholds,
  type Device,
  type Metric,
  type ReadingHistory,
  type ReadingRange,
} from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import { severityLabels } from '../../records/labels';
import { QueryView } from '../../records/QueryView';
import { FilterChips } from '../../ui/FilterChips';
import { LineChart } from '../../ui/LineChart';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { useReadingHistory } from './useReadingHistory';

const chartLabels: Record<Metric, string> = { cpu: 'CPU', ram: 'RAM', disk: 'Free disk space' };

const rangeOptions: { value: ReadingRange; label: string }[] = [
  { value: '1h', label: '1 hour' },
  { value: '24h', label: '24 hours' },
  { value: '7d', label: '7 days' },
];

interface MetricChartProps {
  metric: Metric;
  platform: Device['platform'];
  history: ReadingHistory;
}

function MetricChart({ metric, platform, history }: MetricChartProps): ReactElement {
  const { warning, critical } = history.thresholds[metric];
  const thresholdLines = [
    { ...severityLabels.warning, value: warning },
    { ...severityLabels.critical, value: critical },
  ];
  return (
    <LineChart
      label={chartLabels[metric]}
      points={history.points.map((point) => ({
        timeMs: Date.parse(point.sampledAt),
        value: point[fieldsByMetric[metric]],
      }))}
      startMs={Date.parse(history.startAt)}
      endMs={Date.parse(history.endAt)}
      maxGapMs={history.maxGapSeconds * 1000}
      thresholds={hasThresholds(metric, platform) ? thresholdLines : []}
    />
  );
}

interface ReadingChartsProps {
  deviceId: string;
  platform?: Device['platform'];
  metrics: readonly Metric[];
  initialRange: ReadingRange;
}

export function ReadingCharts({
  deviceId,
  platform = 'unknown',
  metrics,
  initialRange,
}: ReadingChartsProps): ReactElement {
  const [range, setRange] = useState(initialRange);
  const query = useReadingHistory(deviceId, range);
  const hasSeveralVolumes = metrics.includes('disk') && (query.data?.volumes.length ?? 0) > 1;
  return (
    <Section
      title="History"
      footer={hasSeveralVolumes ? 'Free disk space is that of the fullest volume.' : undefined}
    >
      <Stack paddingVertical="xs">
        <FilterChips label="Time range" options={rangeOptions} value={range} onChange={setRange} />
      </Stack>
      <QueryView query={query} compact={!query.isLoading}>
        {(history) =>
          metrics.map((metric) => (
            <MetricChart key={metric} metric={metric} platform={platform} history={history} />
          ))
        }
      </QueryView>
    </Section>
  );
}
