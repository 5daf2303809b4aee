import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { opacities, radii, sizes, spacing, useTheme } from './theme';

interface FilterChipsProps<Value> {
  /** Names the group for screen readers, for example "Severity". */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice on one scrolling line. It spans the screen and includes the side margins. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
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
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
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
