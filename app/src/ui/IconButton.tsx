import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { opacities, radii, sizes, useTheme, type Tone } from './theme';

interface IconButtonProps {
  icon: IconComponent;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  filled,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.separator },
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} tone={tone} filled={filled} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: opacities.disabled },
});
