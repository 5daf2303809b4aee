import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentColumn } from './ContentColumn';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScrollListenerContext } from './ScrollListenerContext';
import { Separator } from './Separator';
import { spacing, useTheme } from './theme';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';
import { useSideInsets } from './useSideInsets';

interface ScreenProps {
  /** Pass false when a child scrolls, such as a List. */
  scroll?: boolean;
  /** Pads for the status bar, on a screen with no navigation header. */
  topInset?: boolean;
  /** Enables pull to refresh on a scrolling screen. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** A padded bar pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** Not padded: Sections span the width, and other content goes in `<Stack padding="lg">`. */
  children: ReactNode;
}

export function Screen({
  scroll = true,
  topInset,
  onRefresh,
  footer,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const sideInsets = useSideInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollListener = use(ScrollListenerContext);
  return (
    <View
      style={[
        styles.fill,
        sideInsets,
        { backgroundColor: colors.background, paddingTop: topInset ? top : 0 },
      ]}
    >
      <KeyboardAvoider bottomInset={bottomInset}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={[styles.grow, { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }]}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={scrollListener}
            scrollEventThrottle={16}
          >
            <ContentColumn style={styles.grow}>{children}</ContentColumn>
          </ScrollView>
        ) : (
          <ContentColumn style={styles.fill}>{children}</ContentColumn>
        )}
        {footer ? (
          <View style={{ backgroundColor: colors.surface, paddingBottom: bottomInset }}>
            <Separator />
            <ContentColumn style={styles.footer}>{footer}</ContentColumn>
          </View>
        ) : null}
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
