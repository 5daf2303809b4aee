import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from './theme';

interface SeparatorProps {
  /** Starts at the screen margin, as between two rows. */
  inset?: boolean;
}

export function Separator({ inset }: SeparatorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.surface, paddingStart: inset ? spacing.lg : 0 }}>
      <View style={{ backgroundColor: colors.separator, height: StyleSheet.hairlineWidth }} />
    </View>
  );
}
