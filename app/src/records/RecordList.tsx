import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { List, type ListProps } from '../ui/List';
import type { ListQuery } from '../workspace/queries/Query';
import { useWorkspace } from '../workspace/Workspace';
import { QueryStatus } from './QueryView';

export interface QueryListProps<Item> extends Pick<
  ListProps<Item>,
  'getKey' | 'renderRow' | 'header' | 'footer'
> {
  query: ListQuery<Item>;
  empty: ComponentProps<typeof EmptyState>;
}

const noItems: never[] = [];

/** A virtualized list with paging, pull to refresh and every state of its query. */
export function QueryList<Item>({ query, empty, header, ...listProps }: QueryListProps<Item>): ReactElement {
  const { refresh } = useWorkspace();
  return (
    <List
      {...listProps}
      items={query.data ?? noItems}
      header={
        <>
          {header}
          <QueryStatus query={query} />
        </>
      }
      empty={query.data && <EmptyState {...empty} />}
      onRefresh={refresh}
      onEndReached={query.loadMore}
      loadingMore={query.isLoadingMore}
    />
  );
}

function getRecordId(record: { id: string }): string {
  return record.id;
}

export function RecordList<Item extends { id: string }>(
  props: Omit<QueryListProps<Item>, 'getKey'>,
): ReactElement {
  return <QueryList<Item> {...props} getKey={getRecordId} />;
}
