import { sql, type RawBuilder } from 'kysely';

type FilterValue = string | readonly string[] | null | undefined;

/** Each key is a column. An array matches any of its values, null matches NULL, and undefined matches all. */
export function matchesFilter(filter: Record<string, FilterValue>): RawBuilder<boolean> {
  const conditions = Object.entries(filter).flatMap(([column, value]) => {
    if (value === undefined) return [];
    if (value === null) return sql`${sql.ref(column)} is null`;
    return sql`${sql.ref(column)} in (${sql.join([value].flat())})`;
  });
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
