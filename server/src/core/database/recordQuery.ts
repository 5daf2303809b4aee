import type { SelectQueryBuilder } from 'kysely';
import { sql } from 'kysely';
import { createNotFoundError } from '../errors';
import type { Tables } from './database';

/**
 * The records of one kind that an actor may see, in the API's shape. Lists, search and sync all narrow one.
 * Related names come from subqueries, which PostgreSQL evaluates only for the rows that pass a LIMIT.
 */
export type RecordQuery<Table extends keyof Tables, Row> = SelectQueryBuilder<Tables, Table, Row>;

/** Throws 404 when the record is missing or hidden. */
export function selectRecord<Table extends keyof Tables, Row>(
  query: RecordQuery<Table, Row>,
  id: string,
): Promise<Row> {
  return query.where(sql.ref('id'), '=', id).executeTakeFirstOrThrow(createNotFoundError) as Promise<Row>;
}
