import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from './theme';

interface SeparatorProps {
  /** Starts at the screen margin, as between two rows. The parent has the surface colour. */
  inset?: boolean;
}

export function Separator({ inset }: SeparatorProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.line, inset && styles.inset, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
  inset: { marginStart: spacing.lg },
});
