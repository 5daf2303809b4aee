import type { Database } from '../../ports/database';

const indexedFields = ['status', 'state', 'customerId', 'deviceId'];

/** Append only: `user_version` counts the migrations that a database has had. */
const migrations: string[][] = [
  [
    `create table records (
      kind text not null,
      id text not null,
      version integer not null,
      sort_key text not null,
      search_text text not null,
      json text not null,
      primary key (kind, id)
    )`,
    'create index records_in_order on records (kind, sort_key)',
    ...indexedFields.map(
      (field) => `create index records_by_${field} on records (kind, json ->> '${field}', sort_key)
        where json ->> '${field}' is not null`,
    ),
    'create table responses (path text primary key, json text not null)',
    // The only table that cannot be fetched again.
    'create table local_values (key text primary key, json text not null)',
  ],
];

export async function migrateStore(database: Database): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>({ sql: 'pragma user_version' });
  const statements = migrations.slice(row?.user_version).flat();
  if (statements.length === 0) return;
  await database.executeBatch(
    [...statements, `pragma user_version = ${migrations.length}`].map((sql) => ({ sql })),
  );
}
