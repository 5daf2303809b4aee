/** A read that paints from the store and refreshes from the server. */
export interface Query<Data> {
  /** Undefined while loading, after an error with nothing stored, and offline with nothing stored. */
  data: Data | undefined;
  isLoading: boolean;
  /** Set beside `data` when a refresh failed. */
  error: Error | null;
}

export interface ListQuery<Item> extends Query<readonly Item[]> {
  loadMore?: () => void;
  isLoadingMore?: boolean;
}

export function mapQuery<Data, Result>(query: Query<Data>, mapData: (data: Data) => Result): Query<Result> {
  return { ...query, data: query.data === undefined ? undefined : mapData(query.data) };
}
