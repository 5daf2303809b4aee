import type { ParsedQuery, RecordKind } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import { selectRecordsOfKind } from '../sync/selectRecordsOfKind';
import { computeRank, containsWords } from './conditions';

/** About 2,000 rows. */
const sampleBytes = 400_000;
const maxSampledMatchCount = 200;
const minCommonMatchCount = 5;
const maxSmallScopeSize = 3000;

interface MatchEstimate {
  /** The ranks that have too many matches to sort. */
  commonRanks: number[];
  /** A rank is common, but the actor sees so few records that reading them all is cheaper than the index. */
  isScopeSmall: boolean;
}

/** A wrong estimate costs time, and changes no result. */
export async function estimateMatches(
  database: Database,
  actor: Actor,
  kind: RecordKind,
  query: ParsedQuery,
): Promise<MatchEstimate> {
  const table = kind === 'device' ? 'device_search_texts' : `${kind}s`;
  const percentage = sql`100.0 * ${sampleBytes} / greatest(pg_relation_size(${table}), ${sampleBytes})`;
  const visibleRows = selectRecordsOfKind(database, actor, kind).clearSelect();
  const { rows } = await sql<{ rank: number; isScopeSmall: boolean }>`
    select ${computeRank(query)} as rank, not exists ${visibleRows.offset(maxSmallScopeSize)} as is_scope_small
    from (
      select search_text from ${sql.table(table)} tablesample system (${percentage}) repeatable (0)
      where ${containsWords(query)} limit ${maxSampledMatchCount}
    ) as sample
    group by 1 having count(*) >= ${minCommonMatchCount}`.execute(database);
  return { commonRanks: rows.map(({ rank }) => rank), isScopeSmall: rows[0]?.isScopeSmall ?? false };
}
