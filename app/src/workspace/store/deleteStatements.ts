import { activeJobStatuses, liveAlertStates, liveTicketStatuses, type RecordKind } from '@handrail/contract';
import type { SqlStatement } from '../../ports/database';
import { listRecordKeys, type RecordReference } from './references';

const maxHistoryRecordsPerKind = 1000;
const maxResponseCount = 2000;
const maxResponseBytes = 50_000_000;

function isNoneOf(field: string, values: readonly string[]): string {
  return `json ->> '${field}' not in (${values.map((value) => `'${value}'`).join()})`;
}

const historyConditions: Partial<Record<RecordKind, string>> = {
  device: 'sort_key is null',
  alert: isNoneOf('state', liveAlertStates),
  ticket: isNoneOf('status', liveTicketStatuses),
  job: isNoneOf('status', activeJobStatuses),
  notification: 'true',
};

/** The records that were last written before the current full sync began. */
export const unconfirmedRecords = 'records where sequence < (select full_sync_sequence from store_state)';

export const unconfirmedDeletions: SqlStatement[] = [
  // A full sync confirms every listed device and customer, so an unconfirmed one means that access was lost.
  {
    sql: `delete from responses where exists (
      select 1 from ${unconfirmedRecords} and kind in ('device', 'customer') and sort_key is not null)`,
  },
  { sql: `delete from ${unconfirmedRecords}` },
];

/** Deletes the records, the responses that may name them, and their drafts. */
export function buildRecordDeletions(references: readonly RecordReference[]): SqlStatement[] {
  const referenceRows = `select value ->> 'kind' as kind, value ->> 'id' as id from json_each(?)`;
  const parameters = [JSON.stringify(references)];
  return [
    { sql: `delete from records where (kind, id) in (${referenceRows})`, parameters },
    {
      sql: `delete from responses where exists (
        select 1 from json_each(mention_keys) where value in (select value from json_each(?)))`,
      parameters: [JSON.stringify(references.flatMap(listRecordKeys))],
    },
    {
      sql: `delete from local_values where exists (
        select 1 from (${referenceRows}) where instr(local_values.key, 'draft:' || kind || ':' || id || ':') = 1)`,
      parameters,
    },
  ];
}

/** Spares records written after `maxSequence`, which may be on screen. */
export function buildPruneStatements(maxSequence: number): SqlStatement[] {
  const historyDeletions = Object.entries(historyConditions).map(([kind, isHistory]) => ({
    sql: `delete from records where sequence <= ? and rowid in (
      select rowid from records where kind = ? and ${isHistory} order by sort_key desc limit -1 offset ?)`,
    parameters: [maxSequence, kind, maxHistoryRecordsPerKind],
  }));
  const responseDeletion = {
    sql: `delete from responses where rowid in (select row_id from (
        select rowid as row_id, count(*) over newer as row_count, sum(octet_length(json)) over newer as byte_count
        from responses window newer as (order by rowid desc)
      ) where row_count > ? or byte_count > ?)`,
    parameters: [maxResponseCount, maxResponseBytes],
  };
  // These are written by `sendCreateRequest`, which ignores them long before this.
  const attemptDeletion = {
    sql: `delete from local_values where key like 'attempt:%' and json ->> 'sentAt' < unixepoch('now', '-1 day') * 1000`,
  };
  return [...historyDeletions, responseDeletion, attemptDeletion];
}
