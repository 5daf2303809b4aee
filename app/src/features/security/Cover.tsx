import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../ui/Logo';
import { useTheme } from '../../ui/theme';

/** An opaque screen with only the logo, over its siblings. */
export function Cover(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Handrail"
      style={[StyleSheet.absoluteFill, styles.center, { backgroundColor: colors.background }]}
    >
      <Logo size={72} />
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
