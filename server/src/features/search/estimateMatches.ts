import type { ParsedQuery, RecordKind } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import { selectRecordsOfKind } from '../sync/selectRecordsOfKind';
import { computeRank, containsWords } from './conditions';

/** About 1,000 rows. */
const sampleBytes = 200_000;
const maxSampledMatchCount = 100;
const minCommonMatchCount = 3;
const maxSmallScopeSize = 3000;

interface MatchEstimate {
  /** The ranks that have too many matches to sort. */
  commonRanks: number[];
  /** The actor sees so few records of a large table that reading them all is cheaper than the index. */
  isScopeSmall: boolean;
}

/** A wrong estimate costs time, and changes no result. */
export function estimateMatches(
  database: Database,
  actor: Actor,
  kind: RecordKind,
  query: ParsedQuery,
): Promise<MatchEstimate> {
  const table = kind === 'device' ? 'device_search_texts' : `${kind}s`;
  const percentage = sql`100.0 * ${sampleBytes} / greatest(pg_relation_size(${table}), ${sampleBytes})`;
  const seesWholeTable = actor.hasWholeWorkspace && kind !== 'notification';
  const isScopeSmall = seesWholeTable
    ? sql.lit(false)
    : sql<boolean>`pg_relation_size(${table}) > ${sampleBytes}
        and not exists ${selectRecordsOfKind(database, actor, kind).clearSelect().offset(maxSmallScopeSize)}`;
  const commonRanks = sql<number[]>`array(
    select ${computeRank(query)} from (
      select search_text from ${sql.table(table)} tablesample system (${percentage}) repeatable (0)
      where ${containsWords(query)} limit ${maxSampledMatchCount}
    ) as sample
    group by 1 having count(*) >= ${minCommonMatchCount}
  )`;
  return database
    .selectNoFrom([isScopeSmall.as('isScopeSmall'), commonRanks.as('commonRanks')])
    .executeTakeFirstOrThrow();
}
