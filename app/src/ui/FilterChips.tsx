import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ChipRow } from './ChipRow';
import { Text } from './Text';
import { opacities, radii, sizes, spacing, useTheme } from './theme';

export interface FilterProps<Value> {
  /** Names the group for screen readers, for example "Severity". */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice with every option in view. */
export function FilterChips<Value>({ label, options, value, onChange }: FilterProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.chip, { backgroundColor: isChecked ? tones.accent.color : colors.fill }]}>
              <Text
                variant="secondary"
                style={[styles.label, { color: isChecked ? colors.onTone : colors.text }]}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: { alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.pill },
  label: { fontWeight: '500' },
  pressed: { opacity: opacities.pressed },
});
