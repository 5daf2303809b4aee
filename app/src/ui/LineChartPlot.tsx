import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import type { KnownPoint } from './chartSeries';
import { useTheme, type Tone } from './theme';

export interface ChartThreshold {
  label: string;
  value: number;
  tone: Tone;
}

interface LineChartPlotProps {
  width: number;
  segments: readonly (readonly KnownPoint[])[];
  startMs: number;
  endMs: number;
  thresholds: readonly ChartThreshold[];
  markedPoint: KnownPoint | undefined;
}

export const plotHeight = 120;
/** Keeps the marker and the stroke from being clipped at the edges. */
export const plotPadding = 7;

export function LineChartPlot({
  width,
  segments,
  startMs,
  endMs,
  thresholds,
  markedPoint,
}: LineChartPlotProps): ReactElement {
  const { colors, tones } = useTheme();
  const lineColor = tones.accent.graphic;

  function scaleX(timeMs: number): number {
    return plotPadding + ((timeMs - startMs) / Math.max(endMs - startMs, 1)) * (width - 2 * plotPadding);
  }

  function scaleY(value: number): number {
    return plotPadding + (1 - value / 100) * (plotHeight - 2 * plotPadding);
  }

  let linePath = '';
  let areaPath = '';
  for (const segment of segments) {
    const [first] = segment;
    if (!first) continue;
    // Repeating the first point gives an isolated reading a zero-length line, which is drawn as a dot.
    const lines = segment
      .map(({ timeMs, value }) => `L${scaleX(timeMs).toFixed(1)} ${scaleY(value).toFixed(1)}`)
      .join('');
    linePath += `M${scaleX(first.timeMs)} ${scaleY(first.value)}${lines}`;
    areaPath += `M${scaleX(first.timeMs)} ${scaleY(0)}${lines}V${scaleY(0)}Z`;
  }

  return (
    <Svg width={width} height={plotHeight}>
      {[0, 50, 100].map((value) => (
        <Line key={value} x1={0} x2={width} y1={scaleY(value)} y2={scaleY(value)} stroke={colors.separator} />
      ))}
      <Path d={areaPath} fill={lineColor} fillOpacity={0.12} />
      {thresholds.map(({ label, value, tone }) => (
        <Line
          key={label}
          x1={0}
          x2={width}
          y1={scaleY(value)}
          y2={scaleY(value)}
          stroke={tones[tone].graphic}
          strokeDasharray="4 4"
        />
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={lineColor}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markedPoint && (
        <>
          <Path d={`M${scaleX(markedPoint.timeMs)} ${scaleY(0)}V${scaleY(100)}`} stroke={colors.outline} />
          <Circle
            cx={scaleX(markedPoint.timeMs)}
            cy={scaleY(markedPoint.value)}
            r={5}
            fill={lineColor}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
