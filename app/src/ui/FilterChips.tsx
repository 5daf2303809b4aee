import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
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

/** Half the width of the narrowest screen. */
const maxCheckedChipOffset = 160;

/** A single choice with one chip for each option. It starts scrolled to the checked one. */
export function FilterChips<Value>({ label, options, value, onChange }: FilterProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - maxCheckedChipOffset, 0),
      animated: false,
    });
  }

  return (
    <ChipRow role="radiogroup" aria-label={label} scrollRef={scrollRef}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChecked}
            onLayout={isChecked ? scrollToChip : undefined}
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
