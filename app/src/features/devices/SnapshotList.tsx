import { foldText } from '@handrail/contract';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { QueryList, type QueryListProps } from '../../records/RecordList';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Stack } from '../../ui/Stack';
import type { Query } from '../../workspace/queries/Query';
import { SnapshotNotice, type Snapshot } from './SnapshotNotice';

interface SnapshotListProps<Item> extends Pick<QueryListProps<Item>, 'header' | 'renderRow'> {
  query: Query<Snapshot<Item>>;
  /** In the plural and lower case, such as "services". */
  itemsName: string;
  getFilterText: (item: Item) => string;
}

/** A device's software or services, filtered by words in any order. */
export function SnapshotList<Item>({
  query,
  itemsName,
  getFilterText,
  header,
  renderRow,
}: SnapshotListProps<Item>): ReactElement {
  const [filter, setFilter] = useState('');
  const foldedFilter = useDeferredValue(foldText(filter));
  const items = query.data?.items;
  const matches = useMemo(() => {
    if (!foldedFilter) return items;
    const words = foldedFilter.split(' ');
    return items?.filter((item) => {
      const text = foldText(getFilterText(item));
      return words.every((word) => text.includes(word));
    });
  }, [items, foldedFilter, getFilterText]);

  return (
    <Screen scroll={false}>
      <QueryList
        query={{ ...query, data: matches }}
        getKey={(_item, index) => String(index)}
        renderRow={renderRow}
        empty={{
          title: foldedFilter ? 'Nothing matches this filter' : `The device reported no ${itemsName}`,
        }}
        header={
          <>
            {header}
            {items && (
              <Stack paddingHorizontal="lg" paddingVertical="md">
                <SearchField label={`Filter ${itemsName}`} value={filter} onChangeText={setFilter} />
              </Stack>
            )}
            <SnapshotNotice snapshot={query.data} />
          </>
        }
      />
    </Screen>
  );
}
