import { isSortedByName, recordKinds, type RecordKind, type RecordsByKind } from '@handrail/contract';
import { createStore } from 'zustand/vanilla';
import type { Database, SqlStatement } from '../../ports/database';
import {
  buildPruneStatements,
  buildRecordDeletions,
  unconfirmedDeletions,
  unconfirmedRecords,
} from './deleteStatements';
import {
  buildCountQuery,
  buildListQuery,
  buildNamePrefixQuery,
  buildSearchQuery,
  buildUpsert,
  type KindedRecord,
  type RecordFilter,
} from './recordStatements';
import { listMentionKeys, parseDraftOwner, type RecordReference } from './references';

export type { KindedRecord, RecordFilter };

/** What a write changed. Reads are keyed by the same topics. */
export type StoreTopic = RecordKind | 'local' | 'response';

interface StoreListener {
  onChange(topic: StoreTopic, path?: string): Promise<unknown>;
  /** Data was deleted that the person may no longer see, so copies of it in memory must go too. */
  onRemoval(): void;
}

/** The phone's copy of the server's records and responses, and the values that only the phone has. */
export class RecordStore {
  /** Every local value read or written so far. A write shows here at once, and also when the disk is full. */
  readonly localValues = createStore<Record<string, unknown>>(() => ({}));
  private readonly responseSequencesByPath = new Map<string, number>();
  private removalSequence = 0;
  private pruneSequence: number;

  constructor(
    private readonly database: Database,
    private lastSequence: number,
    private readonly listener: StoreListener,
  ) {
    this.pruneSequence = lastSequence;
  }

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
    return this.selectJson(buildListQuery(kind, filter, limit));
  }

  /** In the order of the search endpoint. */
  async searchRecords<Kind extends RecordKind>(
    kind: Kind,
    query: string,
    limit: number,
  ): Promise<RecordsByKind[Kind][]> {
    if (isSortedByName(kind)) {
      const bestMatches = await this.selectJson<RecordsByKind[Kind]>(
        buildNamePrefixQuery(kind, query, limit),
      );
      if (bestMatches.length === limit) return bestMatches;
    }
    return this.selectJson(buildSearchQuery(kind, query, limit));
  }

  async countRecords(kind: RecordKind, filter: RecordFilter): Promise<number> {
    const [row] = await this.database.selectRows<{ count: number }>(buildCountQuery(kind, filter));
    return row?.count ?? 0;
  }

  /** A logical clock. Take a value before sending a request, to order its answer against later writes. */
  takeSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  /** If true, an answer to a request sent at `sequence` may hold a removed record, and must not be saved. */
  hasRemovedSince(sequence: number): boolean {
    return this.removalSequence > sequence;
  }

  /** A record older than the stored one is ignored. */
  async saveRecords(entries: readonly KindedRecord[], sequence = this.takeSequence()): Promise<void> {
    if (entries.length === 0) return;
    await this.database.executeBatch([
      buildUpsert(entries, sequence),
      { sql: 'update store_state set last_sequence = ?', parameters: [this.lastSequence] },
    ]);
    await this.notifyChange(entries.map(({ kind }) => kind));
  }

  deleteRecord(kind: RecordKind, id: string): Promise<void> {
    return this.deleteRecords([{ kind, id }]);
  }

  /** Also deletes the records' drafts, and every stored response that may name one of them. */
  async deleteRecords(references: readonly RecordReference[]): Promise<void> {
    if (references.length === 0) return;
    this.removalSequence = this.takeSequence();
    for (const key of Object.keys(this.localValues.getState())) {
      const owner = parseDraftOwner(key);
      if (owner && references.some(({ kind, id }) => kind === owner.kind && id === owner.id)) {
        this.localValues.setState({ [key]: null });
      }
    }
    await this.database.executeBatch(buildRecordDeletions(references));
    await this.notifyRemoval();
  }

  /** Records stay readable, but `finishFullSync` deletes those that have not been saved again. */
  async beginFullSync({ keepsResponses }: { keepsResponses: boolean }): Promise<void> {
    const sequence = this.takeSequence();
    this.removalSequence = sequence;
    await this.database.executeBatch([
      {
        sql: 'update store_state set last_sequence = ?, full_sync_sequence = ?',
        parameters: [sequence, sequence],
      },
      ...(keepsResponses ? [] : [{ sql: 'delete from responses' }]),
    ]);
    if (!keepsResponses) await this.notifyRemoval();
  }

  async finishFullSync(): Promise<void> {
    const rows = await this.database.selectRows({ sql: `select 1 from ${unconfirmedRecords} limit 1` });
    if (rows.length === 0) return;
    await this.database.executeBatch(unconfirmedDeletions);
    await this.notifyRemoval();
  }

  /** Dropped together with the records that it describes. */
  getSyncState(): Promise<unknown> {
    return this.selectValue({
      sql: 'select sync_state as json from store_state where sync_state is not null',
    });
  }

  saveSyncState(state: unknown): Promise<void> {
    return this.database.executeBatch([
      { sql: 'update store_state set sync_state = ?', parameters: [JSON.stringify(state)] },
    ]);
  }

  getResponse(path: string): Promise<unknown> {
    return this.selectValue({ sql: 'select json from responses where path = ?', parameters: [path] });
  }

  async listRecentResponsePaths(maxAgeSeconds: number): Promise<Set<string>> {
    const rows = await this.database.selectRows<{ path: string }>({
      sql: 'select path from responses where abs(unixepoch() - saved_at) < ?',
      parameters: [maxAgeSeconds],
    });
    return new Set(rows.map(({ path }) => path));
  }

  /** Null deletes the response. The answer to a request older than the stored one's is ignored. */
  async saveResponse(path: string, response: unknown, sequence = this.takeSequence()): Promise<void> {
    if (sequence < (this.responseSequencesByPath.get(path) ?? 0)) return;
    this.responseSequencesByPath.set(path, sequence);
    const json = JSON.stringify(response);
    await this.database.executeBatch([
      response === null
        ? { sql: 'delete from responses where path = ?', parameters: [path] }
        : {
            sql: 'insert or replace into responses (path, mention_keys, json) values (?, ?, ?)',
            parameters: [path, JSON.stringify(listMentionKeys(path, json)), json],
          },
    ]);
    await this.listener.onChange('response', path);
  }

  async getLocalValue(key: string): Promise<unknown> {
    const value = await this.selectValue({
      sql: 'select json from local_values where key = ?',
      parameters: [key],
    });
    this.localValues.setState((values) => ({ [key]: value, ...values }));
    return this.localValues.getState()[key];
  }

  /** Null deletes the value. */
  async saveLocalValue(key: string, value: unknown): Promise<void> {
    this.localValues.setState({ [key]: value });
    await this.database.executeBatch([
      value === null
        ? { sql: 'delete from local_values where key = ?', parameters: [key] }
        : {
            sql: 'insert or replace into local_values values (?, ?)',
            parameters: [key, JSON.stringify(value)],
          },
    ]);
    await this.listener.onChange('local');
  }

  async listDraftOwners(): Promise<RecordReference[]> {
    const rows = await this.database.selectRows<{ key: string }>({ sql: 'select key from local_values' });
    return rows.flatMap(({ key }) => parseDraftOwner(key) ?? []);
  }

  /** Deletes the oldest history, responses and attempts, but no record that was saved since the previous call. */
  async pruneOldData(): Promise<void> {
    const maxSequence = this.pruneSequence;
    this.pruneSequence = this.lastSequence;
    await this.database.executeBatch(buildPruneStatements(maxSequence));
  }

  private async notifyChange(topics: readonly StoreTopic[]): Promise<void> {
    await Promise.all([...new Set(topics)].map((topic) => this.listener.onChange(topic)));
  }

  private notifyRemoval(): Promise<void> {
    this.listener.onRemoval();
    return this.notifyChange([...recordKinds, 'response']);
  }

  private async selectValue(statement: SqlStatement): Promise<unknown> {
    const [value] = await this.selectJson(statement);
    return value ?? null;
  }

  private async selectJson<Value>(statement: SqlStatement): Promise<Value[]> {
    const rows = await this.database.selectRows<{ json: string }>(statement);
    return rows.map(({ json }) => JSON.parse(json));
  }
}
