import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { radii, spacing, useTheme } from '../../ui/theme';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { useWorkspace } from '../../workspace/Workspace';
import { splitIntoBlocks } from './splitIntoBlocks';

/** Within this many points of the end, the reader counts as being at the end. */
const endTolerance = 24;

interface OutputListProps {
  output: string;
  header: ReactNode;
  footer: ReactNode;
  /** Keeps the content and the scroll button above the home bar. */
  bottomInset: number;
}

/** Virtualized output that stays scrolled to its end until the reader scrolls up. */
export function OutputList({ output, header, footer, bottomInset }: OutputListProps): ReactElement {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(useWorkspace().refresh);
  const blocks = useMemo(() => splitIntoBlocks(output), [output]);
  const listRef = useRef<FlashListRef<string>>(null);
  const lastScroll = useRef({ offset: 0, contentHeight: 0 });
  const [isFollowing, setIsFollowing] = useState(true);
  const [isFarFromTop, setIsFarFromTop] = useState(false);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const { offset, contentHeight } = lastScroll.current;
    lastScroll.current = { offset: contentOffset.y, contentHeight: contentSize.height };
    // The offset also decreases when rows turn out shorter than estimated, but the content then shrinks too.
    const hasScrolledUp = contentOffset.y < offset && contentSize.height === contentHeight;
    if (contentSize.height - layoutMeasurement.height - contentOffset.y <= endTolerance) setIsFollowing(true);
    else if (hasScrolledUp) setIsFollowing(false);
    setIsFarFromTop(contentOffset.y > layoutMeasurement.height);
  }

  function followOutput(): void {
    if (isFollowing && blocks.length > 0)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function jumpToOtherEnd(): void {
    setIsFollowing(!isFollowing);
    if (isFollowing) listRef.current?.scrollToTop({ animated: false });
    else listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        aria-label="Job details and output"
        role="region"
        tabIndex={0}
        data={blocks}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <Text mono selectable style={[styles.block, { backgroundColor: colors.surface }]}>
            {/* A last line that is empty would have no height. */}
            {item === '' || item.endsWith('\n') ? `${item} ` : item}
          </Text>
        )}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={<View style={{ paddingBottom: bottomInset + spacing.lg }}>{footer}</View>}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onContentSizeChange={followOutput}
        onLayout={followOutput}
      />
      {blocks.length > 0 && (isFarFromTop || !isFollowing) && (
        <View style={[styles.jumpButton, { backgroundColor: colors.fill, bottom: bottomInset + spacing.md }]}>
          <IconButton
            icon={isFollowing ? ArrowUpToLine : ArrowDownToLine}
            label={isFollowing ? 'Scroll to the top' : 'Scroll to the end'}
            onPress={jumpToOtherEnd}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  block: { paddingHorizontal: spacing.lg },
  jumpButton: { position: 'absolute', end: spacing.md, borderRadius: radii.pill },
});
