import type { ParsedQuery, RecordKind } from '@handrail/contract';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { computeRank, containsWords } from './conditions';

/** About 2,500 rows. */
const sampleBytes = 400_000;
const minCommonMatchCount = 5;

/** Estimates which ranks have too many matches to sort. A wrong estimate costs time, and changes no result. */
export async function listCommonRanks(
  database: Database,
  kind: RecordKind,
  query: ParsedQuery,
): Promise<number[]> {
  const table = `${kind}s`;
  const percentage = sql`100.0 * ${sampleBytes} / greatest(pg_relation_size(${table}), ${sampleBytes})`;
  const { rows } = await sql<{ rank: number }>`
    select ${computeRank(query)} as rank from ${sql.table(table)} tablesample system (${percentage}) repeatable (0)
    where ${containsWords(query)} group by 1 having count(*) >= ${minCommonMatchCount}`.execute(database);
  return rows.map(({ rank }) => rank);
}
