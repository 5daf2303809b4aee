import {
  buildSearchText,
  isSortedByName,
  parseSearchQuery,
  type RecordKind,
  type RecordsByKind,
  type Searchable,
} from '@handrail/contract';
import type { SqlStatement, SqlValue } from '../../ports/database';
import { indexedFields } from './schema';

/** Each key is a field of the record. An array matches any of its values, and `none` matches null. */
export type RecordFilter = Record<string, string | boolean | readonly string[] | undefined>;

export type KindedRecord = { [Kind in RecordKind]: { kind: Kind; record: RecordsByKind[Kind] } }[RecordKind];

function buildRow({ kind, record }: KindedRecord): unknown[] {
  const searchText = buildSearchText(kind, record as unknown as Searchable<RecordKind>);
  const sortValue =
    'name' in record
      ? searchText.split('\n', 1)[0]
      : 'updatedAt' in record
        ? record.updatedAt
        : record.createdAt;
  const sortKey = `${sortValue}\n${record.id.padStart(18, '0')}`;
  const isListed = !('removedAt' in record && record.removedAt);
  return [kind, record.id, record.version, isListed ? sortKey : null, searchText, record];
}

/**
 * The higher version wins. Counts and readings change without a new version, so `sequence` breaks a tie.
 * A full sync also replaces higher versions, because a restored server's versions have gone back.
 */
export function buildUpsert(entries: readonly KindedRecord[], sequence: number): SqlStatement {
  return {
    sql: `insert into records (kind, id, version, sort_key, search_text, json, sequence)
      select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5, ? from json_each(?)
      where true
      on conflict do update set version = excluded.version, sequence = excluded.sequence,
        sort_key = excluded.sort_key, search_text = excluded.search_text, json = excluded.json
      where (excluded.version, excluded.sequence) >= (version, sequence)
        or sequence < (select full_sync_sequence from store_state)`,
    parameters: [sequence, JSON.stringify(entries.map(buildRow))],
  };
}

function buildFilteredSource(kind: RecordKind, filter: RecordFilter): Required<SqlStatement> {
  const conditions = ['kind = ?', 'sort_key is not null'];
  const parameters: SqlValue[] = [kind];
  const fieldsWithValues: string[] = [];
  for (const [field, value] of Object.entries(filter)) {
    if (value === 'none') {
      conditions.push(`json ->> '${field}' is null`);
    } else if (value !== undefined) {
      const values = typeof value === 'boolean' ? [Number(value)] : [value].flat();
      conditions.push(`json ->> '${field}' in (${values.map(() => '?').join()})`);
      parameters.push(...values);
      if (values.length > 0) fieldsWithValues.push(field);
    }
  }
  // The store has no statistics from which SQLite could tell the more selective index.
  const indexedField = indexedFields.find((field) => fieldsWithValues.includes(field));
  const indexName = indexedField ? `records_by_${indexedField}` : 'records_in_order';
  return { sql: `records indexed by ${indexName} where ${conditions.join(' and ')}`, parameters };
}

function getListOrder(kind: RecordKind): string {
  return isSortedByName(kind) ? 'sort_key' : 'sort_key desc';
}

export function buildListQuery(kind: RecordKind, filter: RecordFilter, limit: number): SqlStatement {
  const { sql, parameters } = buildFilteredSource(kind, filter);
  return {
    sql: `select json from ${sql} order by ${getListOrder(kind)} limit ?`,
    parameters: [...parameters, limit],
  };
}

export function buildCountQuery(kind: RecordKind, filter: RecordFilter): SqlStatement {
  const { sql, parameters } = buildFilteredSource(kind, filter);
  return { sql: `select count(*) as count from ${sql}`, parameters };
}

/** The records whose name starts with the query. They rank first, and are adjacent in the index. */
export function buildNamePrefixQuery(kind: RecordKind, query: string, limit: number): SqlStatement {
  const { phrase } = parseSearchQuery(kind, query);
  return {
    sql: `select json from records indexed by records_in_order
      where kind = ? and sort_key between nullif(?, '') and ? || char(0x10ffff) order by sort_key limit ?`,
    parameters: [kind, phrase, phrase, limit],
  };
}

/** Scans an index that holds the search text, and reads only the best matches from the table. */
export function buildSearchQuery(kind: RecordKind, query: string, limit: number): SqlStatement {
  const { words, ranks } = parseSearchQuery(kind, query);
  const containsWords = words.map(() => 'instr(search_text, ?)').join(' and ') || 'false';
  const matchesPattern = `char(10) || search_text || char(10) like ? escape '\\'`;
  const rankCases = ranks.map(
    ({ patterns }, rank) => `when ${patterns.map(() => matchesPattern).join(' and ') || 'true'} then ${rank}`,
  );
  return {
    sql: `select (select json from records where rowid = row_id) as json from (
        select rowid as row_id, sort_key, case ${rankCases.join(' ')} end as rank
        from records indexed by records_in_order
        where kind = ? and sort_key is not null and ${containsWords}
        order by rank, ${getListOrder(kind)} limit ?
      ) order by rank, ${getListOrder(kind)}`,
    parameters: [...ranks.flatMap(({ patterns }) => patterns), kind, ...words, limit],
  };
}
