import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export type Id = GeneratedAlways<string>;

/** Read as an ISO 8601 string, which is the form that the API returns. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
export type DefaultedTimestamp = ColumnType<string, Date | string | undefined, Date | string>;

/** Written through JSON.stringify, because pg would encode a JavaScript array as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
export type DefaultedJson<Value> = ColumnType<Value, string | undefined, string>;

export interface SynchronizedColumns {
  id: Id;
  /** The result of `buildSearchText`. */
  searchText: string;
  /** A trigger increments it, and sets `txid`, on every update. */
  version: Generated<number>;
  txid: GeneratedAlways<string>;
}
