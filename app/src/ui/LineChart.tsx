import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import {
  findNearestPoint,
  formatTimeTicks,
  splitAtGaps,
  type ChartPoint,
  type KnownPoint,
} from './chartSeries';
import { useDateFormatter } from './dateFormatter';
import { formatPercent } from './format';
import { LineChartPlot, plotHeight, plotPadding, type ChartThreshold } from './LineChartPlot';
import { Stack } from './Stack';
import { Text } from './Text';

interface LineChartProps {
  label: string;
  /** In time order. */
  points: readonly ChartPoint[];
  startMs: number;
  endMs: number;
  /** Consecutive points further apart than this are not joined. */
  maxGapMs?: number;
  thresholds?: readonly ChartThreshold[];
}

/** Percentages over time, padded like a Row. The heading shows the latest value, or the touched one. */
export function LineChart({
  label,
  points,
  startMs,
  endMs,
  maxGapMs = Infinity,
  thresholds = [],
}: LineChartProps): ReactElement {
  const dateFormatter = useDateFormatter();
  const [width, setWidth] = useState(0);
  const [touchedTimeMs, setTouchedTimeMs] = useState<number | null>(null);
  const segments = splitAtGaps(points, maxGapMs);
  const knownPoints = segments.flat();
  const touchedPoint = knownPoints.find((point) => point.timeMs === touchedTimeMs);
  const shownPoint = touchedPoint ?? knownPoints.at(-1);

  function selectTouchedPoint(event: GestureResponderEvent): void {
    const fraction = (event.nativeEvent.locationX - plotPadding) / (width - 2 * plotPadding);
    setTouchedTimeMs(findNearestPoint(knownPoints, startMs + fraction * (endMs - startMs))?.timeMs ?? null);
  }

  return (
    <Stack gap="xs" paddingHorizontal="lg" paddingVertical="md">
      <Stack direction="row" gap="sm">
        <Text style={styles.label}>{label}</Text>
        {touchedPoint && (
          <Text variant="caption">
            {dateFormatter.formatDay(touchedPoint.timeMs)}, {dateFormatter.formatTime(touchedPoint.timeMs)}
          </Text>
        )}
        {shownPoint ? (
          <Text variant="headline" tabular style={styles.value}>
            {formatPercent(shownPoint.value)}
          </Text>
        ) : (
          <Text tone="neutral">No readings</Text>
        )}
      </Stack>
      <View
        accessible
        role="img"
        aria-label={`${label} chart: ${summarizePoints(knownPoints)}`}
        style={styles.chart}
      >
        <Stack flex>
          <View
            style={styles.plot}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectTouchedPoint}
            onResponderMove={selectTouchedPoint}
            onResponderTerminate={() => setTouchedTimeMs(null)}
          >
            {width > 0 && (
              <LineChartPlot
                width={width}
                segments={segments}
                startMs={startMs}
                endMs={endMs}
                thresholds={thresholds}
                markedPoint={touchedPoint}
              />
            )}
          </View>
          <Stack direction="row" justify="space-between">
            {formatTimeTicks(startMs, endMs, dateFormatter).map(renderTick)}
          </Stack>
        </Stack>
        <View style={styles.valueAxis}>{[100, 50, 0].map(formatPercent).map(renderTick)}</View>
      </View>
      <View style={styles.legend}>
        {thresholds.map((threshold) => (
          <Text key={threshold.label} variant="caption" tone={threshold.tone}>
            {threshold.label} {formatPercent(threshold.value)}
          </Text>
        ))}
      </View>
    </Stack>
  );
}

function renderTick(text: string, index: number): ReactElement {
  return (
    <Text key={index} tone="neutral" maxFontSizeMultiplier={1.3} style={styles.tick}>
      {text}
    </Text>
  );
}

function summarizePoints(points: readonly KnownPoint[]): string {
  const values = points.map((point) => point.value);
  const latest = values.at(-1);
  if (latest === undefined) return 'no readings';
  const range = `from ${formatPercent(Math.min(...values))} to ${formatPercent(Math.max(...values))}`;
  return `${range}, latest ${formatPercent(latest)}`;
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  value: { flexShrink: 0 },
  chart: { flexDirection: 'row', gap: 6 },
  // `box-only` makes locationX relative to the plot instead of the touched SVG element.
  plot: { height: plotHeight, pointerEvents: 'box-only' },
  valueAxis: { height: plotHeight, alignItems: 'flex-end', justifyContent: 'space-between' },
  tick: { fontSize: 11, lineHeight: 14 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
