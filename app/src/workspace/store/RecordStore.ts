import {
  buildSearchText,
  foldText,
  type RecordKind,
  type RecordsByKind,
  type Searchable,
} from '@handrail/contract';
import type { Database, SqlStatement } from '../../ports/database';

/** Each key is a field of the record. An array matches any of its values, and `none` matches null. */
export type RecordFilter = Record<string, string | readonly string[] | undefined>;

export type KindedRecord = { [Kind in RecordKind]: { kind: Kind; record: RecordsByKind[Kind] } }[RecordKind];

/** What a write changed. Reads are keyed by the same topics. */
export type StoreTopic = RecordKind | 'local';

function buildSortKey({ record }: KindedRecord): string {
  const sortValue =
    'name' in record ? foldText(record.name) : 'updatedAt' in record ? record.updatedAt : record.createdAt;
  return `${sortValue}\n${record.id.padStart(18, '0')}`;
}

function buildUpsert(entry: KindedRecord): SqlStatement {
  const { kind, record } = entry;
  const searchText = buildSearchText(kind, record as unknown as Searchable<RecordKind>);
  return {
    sql: `insert into records (kind, id, version, sort_key, search_text, json) values (?, ?, ?, ?, ?, ?)
      on conflict do update set version = excluded.version, sort_key = excluded.sort_key,
        search_text = excluded.search_text, json = excluded.json
      where excluded.version >= version`,
    parameters: [kind, record.id, record.version, buildSortKey(entry), searchText, JSON.stringify(record)],
  };
}

/** The phone's copy of the server's records and responses, and the values that only the phone has. */
export class RecordStore {
  constructor(
    private readonly database: Database,
    private readonly onChange: (topics: StoreTopic[]) => Promise<unknown>,
  ) {}

  /** In the order of `ids`, without those that are not stored. */
  getRecords<Kind extends RecordKind>(kind: Kind, ids: readonly string[]): Promise<RecordsByKind[Kind][]> {
    return this.selectJson({
      sql: `select records.json from json_each(?) ids
        cross join records on records.kind = ? and records.id = ids.value order by ids.key`,
      parameters: [JSON.stringify(ids), kind],
    });
  }

  /** In the order of the kind's list endpoint. */
  listRecords<Kind extends RecordKind>(
    kind: Kind,
    filter: RecordFilter,
    limit: number,
  ): Promise<RecordsByKind[Kind][]> {
    const conditions = ['kind = ?', `json ->> 'removedAt' is null`];
    const parameters: string[] = [kind];
    for (const [field, value] of Object.entries(filter)) {
      if (value === undefined) continue;
      const values = value === 'none' ? [] : [value].flat();
      conditions.push(
        `json ->> '${field}' ${value === 'none' ? 'is null' : `in (${values.map(() => '?').join()})`}`,
      );
      parameters.push(...values);
    }
    const direction = kind === 'device' || kind === 'customer' ? 'asc' : 'desc';
    return this.selectJson({
      sql: `select json from records where ${conditions.join(' and ')} order by sort_key ${direction} limit ?`,
      parameters: [...parameters, limit],
    });
  }

  /** A record older than the stored version is ignored. */
  async saveRecords(entries: readonly KindedRecord[]): Promise<void> {
    if (entries.length === 0) return;
    await this.database.executeBatch(entries.map(buildUpsert));
    await this.onChange([...new Set(entries.map(({ kind }) => kind))]);
  }

  async deleteRecord(kind: RecordKind, id: string): Promise<void> {
    await this.database.executeBatch([
      { sql: 'delete from records where kind = ? and id = ?', parameters: [kind, id] },
      { sql: `delete from responses where path || '/' glob ?`, parameters: [`/${kind}s/${id}[/?]*`] },
    ]);
    await this.onChange([kind]);
  }

  async getResponse(path: string): Promise<unknown> {
    const [response] = await this.selectJson({
      sql: 'select json from responses where path = ?',
      parameters: [path],
    });
    return response ?? null;
  }

  saveResponse(path: string, response: unknown): Promise<void> {
    return this.database.executeBatch([
      {
        sql: 'insert or replace into responses (path, json) values (?, ?)',
        parameters: [path, JSON.stringify(response)],
      },
    ]);
  }

  async getLocalValue(key: string): Promise<unknown> {
    const [value] = await this.selectJson({
      sql: 'select json from local_values where key = ?',
      parameters: [key],
    });
    return value ?? null;
  }

  /** Null deletes the value. */
  async saveLocalValue(key: string, value: unknown): Promise<void> {
    await this.database.executeBatch([
      value === null
        ? { sql: 'delete from local_values where key = ?', parameters: [key] }
        : {
            sql: 'insert or replace into local_values values (?, ?)',
            parameters: [key, JSON.stringify(value)],
          },
    ]);
    await this.onChange(['local']);
  }

  private async selectJson<Value>(statement: SqlStatement): Promise<Value[]> {
    const rows = await this.database.selectRows<{ json: string }>(statement);
    return rows.map(({ json }) => JSON.parse(json));
  }
}
