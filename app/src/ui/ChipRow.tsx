import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './theme';

interface ChipRowProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  scrollRef?: Ref<ScrollView>;
}

/** Chips on one scrolling line. It spans the screen and includes the side margins. */
export function ChipRow({ scrollRef, ...viewProps }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View {...viewProps} style={styles.row} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
