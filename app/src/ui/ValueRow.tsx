import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { opacities, sizes, spacing, useTheme, type Tone } from './theme';

interface ValueRowProps {
  label: string;
  /** Moves below `label` when both do not fit on one line. */
  value: ReactNode;
  tone?: Tone;
  mono?: boolean;
  /** Follows the value and shows what a press does, such as a copy icon or a chevron. */
  icon?: IconComponent;
  onPress?: () => void;
  disabled?: boolean;
}

export function ValueRow({ label, value, tone, mono, icon, onPress, disabled }: ValueRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      <View style={styles.pair}>
        <Text tone="neutral">{label}</Text>
        {typeof value === 'string' || typeof value === 'number' ? (
          <Text tone={tone} mono={mono} selectable={!onPress}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {icon && <Icon icon={icon} color={colors.outline} size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={[styles.row, { backgroundColor: colors.surface }]}>
        {content}
      </View>
    );
  }
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Pressable
        role="button"
        disabled={disabled}
        onPress={onPress}
        style={({ pressed }) => [
          styles.row,
          pressed && { backgroundColor: colors.fill },
          disabled && styles.disabled,
        ]}
      >
        {content}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pair: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  disabled: { opacity: opacities.disabled },
});
