import type { ParsedQuery, RankRule } from '@handrail/contract';
import { partition, range, uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

const trigramLength = 3;
const maxTermCount = 16;

function joinWithAnd(conditions: RawBuilder<unknown>[]): RawBuilder<boolean> {
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

export function containsWords({ words }: ParsedQuery): RawBuilder<boolean> {
  return joinWithAnd(words.map((word) => sql`strpos(search_text, ${word}) > 0`));
}

export function computeRank({ ranks }: ParsedQuery): RawBuilder<number> {
  const cases = ranks.map(
    ({ patterns }, rank) =>
      sql`when chr(10) || search_text || chr(10) like all(${patterns}) then ${sql.lit(rank)}`,
  );
  return sql`case ${sql.join(cases, sql` `)} end`;
}

function quoteLexeme(characters: string[]): string {
  return `'${characters.join('').replace(/['\\]/g, '$&$&')}'`;
}

/** Each trigram is one more list of rows to read, so this takes only enough of them to cover the word. */
function listQueryTerms(word: string): string[] {
  const characters = [...word];
  if (characters.length === 1) return [];
  if (characters.length === 2) return [`${quoteLexeme(characters)}:*`];
  return range(0, characters.length, trigramLength).map((offset) => {
    const start = Math.min(offset, characters.length - trigramLength);
    return quoteLexeme(characters.slice(start, start + trigramLength));
  });
}

/** One condition for each term: within a single tsquery, the index would look for a match beyond the given week. */
function hasTrigrams(text: RawBuilder<string>, words: string[]): RawBuilder<boolean> {
  // The index skips ahead by its first terms, and those with a digit tend to be the rarest.
  const [rareTerms, otherTerms] = partition(uniq(words.flatMap(listQueryTerms)), (term) => /\d/.test(term));
  const terms = [...rareTerms, ...otherTerms].slice(0, maxTermCount);
  return joinWithAnd(terms.map((term) => sql`extract_trigrams(${text}) @@ ${term}::tsquery`));
}

/** Holds for every match of `rule`, and an index serves it. */
export function buildIndexCondition(rule: RankRule, { phrase, words }: ParsedQuery): RawBuilder<boolean> {
  switch (rule) {
    case 'startsName':
      return sql`starts_with(sort_name, left(${phrase}, 200))`;
    case 'isWithinName':
      return hasTrigrams(sql`split_part(search_text, chr(10), 1)`, words);
    case 'equalsField':
      return sql`extract_fields(search_text) @> extract_fields(${phrase})`;
    case 'isAnywhere':
      return hasTrigrams(sql`search_text`, words);
  }
}

/** Each lookup of a prefix reads all of its rows from the index, however few of them the query can use. */
export function usesPrefixLookup(rule: RankRule, { words }: ParsedQuery): boolean {
  return rule === 'isAnywhere' && words.some((word) => [...word].length === 2);
}
