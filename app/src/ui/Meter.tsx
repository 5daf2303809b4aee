import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from './format';
import { Stack } from './Stack';
import { Text } from './Text';
import { radii, spacing, useTheme, type Tone } from './theme';

interface MeterProps {
  label: string;
  /** From 0 to 100. Null is shown as "Unknown". */
  percent: number | null;
  tone?: Tone;
  /** Replaces a known percentage, for example "12% free" or "3 of 20". */
  valueText?: string;
  /** A muted line below the bar. */
  detail?: string;
}

/** A labelled bar, padded like a Row. */
export function Meter({ label, percent, tone = 'accent', valueText, detail }: MeterProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View accessible style={styles.meter}>
      <Stack direction="row" justify="space-between" gap="md">
        <Text>{label}</Text>
        {percent === null ? (
          <Text tone="neutral">Unknown</Text>
        ) : (
          <Text variant="headline" tabular align="right">
            {valueText ?? formatPercent(percent)}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, { backgroundColor: colors.fill }]}>
        <View style={[styles.track, { backgroundColor: tones[tone].graphic, width: `${percent ?? 0}%` }]} />
      </View>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
