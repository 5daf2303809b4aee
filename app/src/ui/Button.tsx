import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { opacities, radii, sizes, spacing, useTheme } from './theme';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `surface` is the secondary button of a tinted background. */
  variant?: 'primary' | 'secondary' | 'surface' | 'destructive' | 'plain';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Smaller text and padding, for headers, bars and notices. */
  compact?: boolean;
  /** Shares the width of a `<Stack direction="row" wrap>`, which stacks the buttons when text is large. */
  grow?: boolean;
  /** Replaces `label` for screen readers, for example "See all devices" for "See all". */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  compact,
  grow,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: tones.accent.color, color: colors.onTone },
    secondary: { backgroundColor: tones.accent.tint, color: tones.accent.color },
    surface: { backgroundColor: colors.surface, color: tones.accent.color },
    destructive: { backgroundColor: tones.critical.color, color: colors.onTone },
    plain: { backgroundColor: 'transparent', color: tones.accent.color },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        compact && styles.compact,
        grow && styles.grow,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text variant="headline" align="center" style={[{ color }, compact && styles.compactLabel]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  compactLabel: { fontSize: 14, lineHeight: 20 },
  grow: { flexGrow: 1, flexShrink: 1 },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
