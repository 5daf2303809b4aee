import { idSchema, type Page, type PageRequest } from '@handrail/contract';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { cursorTimeSchema, decodeCursor, encodeCursor } from '../http/cursor';

/** Names sort ascending and times descending; `id` breaks ties. */
type PageOrder<Reference> = { id: Reference } & ({ name: Reference } | { time: Reference });

const nameCursorSchema = z.tuple([z.string(), idSchema]);
const timeCursorSchema = z.tuple([cursorTimeSchema, idSchema]);

/** Keyset pagination, whose cost does not depend on the page's position. */
export async function selectPage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit }: PageRequest,
  order: PageOrder<StringReference<Schema, Table>>,
): Promise<Page<Row>> {
  const isByName = 'name' in order;
  const sortKey = sql.ref<string>(isByName ? order.name : order.time);
  const id = sql.ref(order.id);
  const direction = isByName ? 'asc' : 'desc';

  let pageQuery = query;
  if (cursor) {
    const position = decodeCursor(cursor, isByName ? nameCursorSchema : timeCursorSchema);
    pageQuery = query.where(sql`(${sortKey}, ${id})`, isByName ? '>' : '<', sql`(${sql.join(position)})`);
  }
  const rows = await pageQuery
    .select(sortKey.as('sortKey'))
    .orderBy(sortKey, direction)
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute();

  const items = rows.slice(0, limit) as (Row & { sortKey: string })[];
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? encodeCursor([last.sortKey, last.id]) : null };
}
