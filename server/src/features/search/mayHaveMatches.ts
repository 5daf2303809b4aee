import type { ParsedQuery, RecordKind } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { buildIndexCondition, containsWords } from './conditions';

function selectCandidates(kind: RecordKind, query: ParsedQuery): RawBuilder<unknown> {
  if (kind === 'customer') return sql`select from customers where ${containsWords(query)}`;
  if (kind === 'alert' || kind === 'job') {
    const patternQuery = { ...query, words: query.words.map((word) => word.replace(/\d/g, '0')) };
    return sql`select from search_patterns
      where kind = ${kind} and ${containsWords(patternQuery)} and ${buildIndexCondition('isAnywhere', patternQuery)}`;
  }
  return sql`select from ${sql.table(kind === 'device' ? 'deviceSearchTexts' : `${kind}s`)}
    where ${containsWords(query)} and ${buildIndexCondition('isAnywhere', query)}`;
}

/** Most queries match only one or two kinds. This rules out each other kind with one statement. */
export async function mayHaveMatches(
  database: Database,
  kind: RecordKind,
  query: ParsedQuery,
): Promise<boolean> {
  if (query.words.length === 0) return false;
  // MATERIALIZED hides the LIMIT from the planner, which could otherwise bet on a sequential scan.
  const probe = sql`with candidates as materialized (${selectCandidates(kind, query)}) select 1 from candidates limit 1`;
  return (await probe.execute(database)).rows.length > 0;
}
