import { sql } from 'kysely';

/** Differs after any restore: into another cluster or database, over the same tables, or to a point in time. */
export const databaseIdentity = sql<string>`(select concat_ws(':',
  (pg_control_system()).system_identifier,
  (select oid from pg_database where datname = current_database()),
  'tombstones'::regclass::oid,
  (pg_control_checkpoint()).timeline_id
))`;
