import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type Tone } from './theme';

interface DotProps {
  tone: Tone;
  /** For screen readers. Omit it when adjacent text says the same. */
  label?: string;
}

export function Dot({ tone, label }: DotProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.dot, { backgroundColor: tones[tone].graphic }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
