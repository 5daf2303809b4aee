import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ListCell } from './ListCell';
import { ScrollListenerContext } from './ScrollListenerContext';
import { Separator } from './Separator';
import { Stack } from './Stack';
import { spacing, useTheme } from './theme';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

export interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  /** Rows are recycled, so state inside a row outlives its item. */
  renderRow: (item: Item, index: number) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Shown below `header` when there are no items. */
  empty?: ReactNode;
  footer?: ReactNode;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  /** Shows a spinner below the last row. */
  loadingMore?: boolean;
}

// FlashList's default anchors the first visible row, which hides rows inserted at the top of the list.
const scrollAnchoring = { disabled: true };

// About a screenful. By default FlashList mounts the first rows two at a time, with a layout pass for each pair.
const initialBatch = { initialDrawBatchSize: 16 };

/** FlashList's default on phones, which it would double in a browser. */
const drawDistance = 250;

/** A virtualized list that fills a `<Screen scroll={false}>`. */
export function List<Item>({
  items,
  getKey,
  renderRow,
  header,
  empty,
  footer,
  onRefresh,
  onEndReached,
  loadingMore,
}: ListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollListener = use(ScrollListenerContext);
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <>
          <Separator inset={index > 0} />
          {renderRow(item, index)}
        </>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={
        <View style={{ paddingBottom: bottomInset + spacing.xl }}>
          {items.length > 0 ? <Separator /> : empty}
          {loadingMore && (
            <Stack padding="lg">
              <ActivityIndicator aria-label="Loading more" color={colors.muted} />
            </Stack>
          )}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      onScroll={scrollListener}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={scrollAnchoring}
      overrideProps={initialBatch}
      drawDistance={drawDistance}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
