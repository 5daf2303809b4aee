import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { opacities, radii, sizes, spacing, useTheme, type Tone } from './theme';

interface PickerChipProps {
  /** For screen readers. */
  fieldName: string;
  label: string;
  tone?: Tone;
  /** Removes the chevron, and keeps the value readable. */
  disabled?: boolean;
  onPress: () => void;
}

export function PickerChip({
  fieldName,
  label,
  tone = 'neutral',
  disabled,
  onPress,
}: PickerChipProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={`${fieldName}: ${label}`}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        <Icon icon={ChevronDown} size={14} color={disabled ? 'transparent' : tones[tone].color} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.control,
  },
  pressed: { opacity: opacities.pressed },
});
