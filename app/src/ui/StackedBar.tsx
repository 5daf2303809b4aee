import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from './format';
import { radii, spacing, useTheme, type Tone } from './theme';

interface StackedBarProps {
  /** For screen readers, which hear it before each segment's count and label. */
  label: string;
  segments: readonly { label: string; count: number; tone: Tone }[];
}

export function StackedBar({ label, segments }: StackedBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const summary = segments.map((segment) => `${formatNumber(segment.count)} ${segment.label}`).join(', ');
  const visibleSegments = segments.filter((segment) => segment.count > 0);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${summary}`}
      style={[styles.bar, visibleSegments.length === 0 && { backgroundColor: colors.fill }]}
    >
      {visibleSegments.map((segment) => (
        <View
          key={segment.label}
          style={[styles.segment, { flexGrow: segment.count, backgroundColor: tones[segment.tone].graphic }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: radii.pill, overflow: 'hidden' },
  // The basis keeps a count of 1 visible beside a count of thousands.
  segment: { flexBasis: spacing.xs },
});
