import type { ParsedQuery, RecordKind } from '@handrail/contract';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { buildIndexCondition, containsWords } from './conditions';

/** For alerts and jobs, the small table of their distinct texts shows when the words never occur together. */
export async function mayHaveMatches(
  database: Database,
  kind: RecordKind,
  query: ParsedQuery,
): Promise<boolean> {
  if (query.words.length === 0) return false;
  if (kind !== 'alert' && kind !== 'job') return true;
  const patternQuery = { ...query, words: query.words.map((word) => word.replace(/\d/g, '0')) };
  // MATERIALIZED hides the LIMIT from the planner, which could otherwise choose a sequential scan.
  const probe = sql`
    with candidates as materialized (
      select from search_patterns
      where kind = ${kind} and ${containsWords(patternQuery)} and ${buildIndexCondition('isAnywhere', patternQuery)}
    )
    select 1 from candidates limit 1`;
  return (await probe.execute(database)).rows.length > 0;
}
