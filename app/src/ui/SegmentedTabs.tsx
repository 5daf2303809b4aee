import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Separator } from './Separator';
import { Text } from './Text';
import { radii, sizes, spacing, useTheme } from './theme';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const minRegularTabWidth = 64;

/** A full-width tab strip. Six tabs fit 320 points, and it scrolls when larger text does not fit. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().width / options.length < minRegularTabWidth && !isLargeText;
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const overflowWidth = Math.max(contentWidth - viewportWidth, 0);
  // Scrolling in proportion to the index keeps the selected tab visible and reveals its neighbours.
  const scrollOffset = (overflowWidth * selectedIndex) / Math.max(options.length - 1, 1);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <View
      style={{ backgroundColor: colors.surface }}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        <View role="tablist" style={styles.tabs}>
          {options.map((option, index) => (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={index === selectedIndex}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.tab,
                isCompact && styles.compactTab,
                pressed && { backgroundColor: colors.fill },
              ]}
            >
              <Text
                variant="secondary"
                tone={index === selectedIndex ? 'accent' : 'neutral'}
                style={[styles.label, isCompact && styles.compactLabel]}
              >
                {option.label}
              </Text>
              {index === selectedIndex && (
                <View style={[styles.indicator, { backgroundColor: tones.accent.color }]} />
              )}
            </Pressable>
          ))}
        </View>
      </ScrollView>
      <Separator />
    </View>
  );
}

const tabPadding = 6;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: tabPadding,
  },
  compactTab: { paddingHorizontal: 3 },
  label: { fontWeight: '500' },
  compactLabel: { fontSize: 12 },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: tabPadding,
    right: tabPadding,
    height: 2,
    borderRadius: radii.pill,
  },
});
