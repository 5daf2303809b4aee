import { sql, type RawBuilder } from 'kysely';

export type IdPredicate = (column: string) => RawBuilder<boolean>;

/** PostgreSQL estimates each element of a list, which for a thousand takes longer than most queries run. */
const maxPlainListLength = 100;

function createListPredicate(ids: readonly (string | number)[]): IdPredicate {
  // A constant lets the planner drop the branch, and so use an index for the other side of an OR.
  if (ids.length === 0) return () => sql`false`;
  // Only after an equality does an index return rows in the order of its remaining columns.
  if (ids.length === 1) return (column) => sql`${sql.ref(column)} = ${ids[0]}::bigint`;
  const arrayLiteral = `{${ids.join()}}`;
  return (column) => sql`${sql.ref(column)} = any(${arrayLiteral}::bigint[])`;
}

/** A long list that fills most of its range, such as an admin's customers, becomes that range without its gaps. */
export function createIdPredicate(ids: readonly string[]): IdPredicate {
  if (ids.length <= maxPlainListLength) return createListPredicate(ids);

  const numbers = ids.map(Number);
  const first = numbers.reduce((lowest, id) => Math.min(lowest, id));
  const last = numbers.reduce((highest, id) => Math.max(highest, id));
  if (!Number.isSafeInteger(last) || last - first >= 2 * ids.length) return createListPredicate(ids);

  const isListed = new Uint8Array(last - first + 1);
  for (const id of numbers) isListed[id - first] = 1;
  const gaps: number[] = [];
  for (let id = first; id <= last; id++) if (!isListed[id - first]) gaps.push(id);
  const isGap = createListPredicate(gaps);
  return (column) => sql`(${sql.ref(column)} between ${first} and ${last} and not ${isGap(column)})`;
}

export function isAnyOf(column: string, ids: readonly string[]): RawBuilder<boolean> {
  return createIdPredicate(ids)(column);
}
