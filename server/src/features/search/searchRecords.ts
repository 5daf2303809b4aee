import {
  idSchema,
  isSortedByName,
  parseSearchQuery,
  type Page,
  type PageRequest,
  type RecordKind,
  type RecordsByKind,
} from '@handrail/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import { matchesFilter } from '../../core/database/matchesFilter';
import { cursorTimeSchema, decodeCursor, encodeCursor } from '../../core/http/cursor';
import { selectRecordsOfKind } from '../sync/selectRecordsOfKind';
import { MatchFinder } from './MatchFinder';
import { mayHaveMatches } from './mayHaveMatches';

interface SearchRequest extends PageRequest {
  query: string;
  filter?: Parameters<typeof matchesFilter>[0];
}

export const emptyPage = { items: [], nextCursor: null };

const nameCursorSchema = z.object({ rank: z.int32().min(0), sortKey: z.string(), id: idSchema });
const timeCursorSchema = nameCursorSchema.extend({ sortKey: cursorTimeSchema });

export async function searchRecords<Kind extends RecordKind>(
  database: Database,
  actor: Actor,
  kind: Kind,
  { query, filter, cursor, limit }: SearchRequest,
): Promise<Page<RecordsByKind[Kind]>> {
  const after = cursor
    ? decodeCursor(cursor, isSortedByName(kind) ? nameCursorSchema : timeCursorSchema)
    : undefined;
  const parsedQuery = parseSearchQuery(kind, query);
  if (!(await mayHaveMatches(database, kind, parsedQuery))) return emptyPage;

  const isListed = matchesFilter({ ...filter, removedAt: kind === 'device' ? null : undefined });
  const records = selectRecordsOfKind(database, actor, kind);
  const finder = new MatchFinder(database, actor, kind, parsedQuery, records.where(isListed));
  const matches = await finder.findMatches(after, limit + 1);
  if (matches.length === 0) return emptyPage;

  const ids = matches.slice(0, limit).map(({ id }) => id);
  const items = await records
    .where(sql<boolean>`id = any(${ids})`)
    .orderBy(sql`array_position(${ids}, id)`)
    .execute();
  return {
    items: items as RecordsByKind[Kind][],
    nextCursor: matches.length > limit ? encodeCursor(matches[limit - 1]) : null,
  };
}
