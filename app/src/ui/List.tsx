import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ContentColumn } from './ContentColumn';
import { ListCell } from './ListCell';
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

/** A virtualized list that fills its parent, usually `<Screen scroll={false}>`. */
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
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ContentColumn>
          <Separator inset={index > 0} />
          {renderRow(item, index)}
        </ContentColumn>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={<ContentColumn>{header}</ContentColumn>}
      ListFooterComponent={
        <ContentColumn style={{ paddingBottom: bottomInset + spacing.xl }}>
          {items.length > 0 ? <Separator /> : empty}
          {loadingMore && (
            <Stack padding="lg">
              <ActivityIndicator aria-label="Loading more" color={colors.muted} />
            </Stack>
          )}
          {footer}
        </ContentColumn>
      }
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={scrollAnchoring}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
