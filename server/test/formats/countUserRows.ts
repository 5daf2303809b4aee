import { sql } from 'kysely';
import type { Database } from '../../src/core/database/database';

/** The stored data that no recorded response shows in full. */
const tableNames = ['accounts', 'account_customers', 'audit_entries', 'readings'];

export async function countUserRows(database: Database) {
  const counts = tableNames.map(
    (name) => sql`(select count(*)::int from ${sql.table(name)}) as ${sql.id(name)}`,
  );
  const { rows } = await sql<Record<string, number>>`select ${sql.join(counts)}`.execute(database);
  return rows[0]!;
}
