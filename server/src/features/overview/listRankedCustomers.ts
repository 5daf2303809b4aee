import { idSchema, type Customer, type Page, type PageRequest } from '@handrail/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Actor } from '../../core/access/Actor';
import { isAnyOf } from '../../core/database/isAnyOf';
import type { Database } from '../../core/database/database';
import { decodeCursor, encodeCursor } from '../../core/http/cursor';
import { selectCustomers } from '../customers/selectCustomers';
import { selectVisibleCounts, totalDeviceCount } from './counts';

/** Ascending order puts the worst first. An offline device that has no alert only breaks ties. */
const rank = sql<number[]>`array[-sum(critical), -sum(attention), -sum(offline)]::int[]`;
const cursorSchema = z.tuple([z.array(z.int32()).length(3), idSchema]);

export async function listRankedCustomers(
  database: Database,
  actor: Actor,
  { cursor, limit }: PageRequest,
): Promise<Page<Customer>> {
  let ranking = database
    .selectFrom(selectVisibleCounts(actor).as('counts'))
    .select(['customerId', rank.as('rank')])
    .groupBy('customerId')
    .having(totalDeviceCount, '>', 0)
    .orderBy('rank')
    .orderBy('customerId')
    .limit(limit + 1);
  if (cursor) {
    const [lastRank, lastId] = decodeCursor(cursor, cursorSchema);
    ranking = ranking.having(sql`(${rank}, customer_id)`, '>', sql`(${lastRank}, ${lastId})`);
  }
  const rows = await ranking.execute();

  const ids = rows.slice(0, limit).map(({ customerId }) => customerId);
  const items = await selectCustomers(database, actor)
    .where(isAnyOf('customers.id', ids))
    .orderBy(sql`array_position(${ids}::bigint[], customers.id)`)
    .execute();
  const last = rows[limit - 1];
  return {
    items,
    nextCursor: last && rows.length > limit ? encodeCursor([last.rank, last.customerId]) : null,
  };
}
