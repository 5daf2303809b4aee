import type { Database } from '../../ports/database';

/** The most selective first. */
export const indexedFields = ['deviceId', 'customerId', 'status', 'state'];

/** Append only: `user_version` counts the migrations that a database has had. */
const migrations: string[][] = [
  [
    // sort_key is null for a device that has left the fleet, which keeps it out of lists and search.
    `create table records (
      kind text not null,
      id text not null,
      version integer not null,
      sequence integer not null,
      sort_key text,
      search_text text not null,
      json text not null,
      primary key (kind, id)
    )`,
    'create index records_in_order on records (kind, sort_key, search_text)',
    ...indexedFields.map(
      (field) => `create index records_by_${field} on records (kind, json ->> '${field}', sort_key)
        where json ->> '${field}' is not null`,
    ),
    `create table responses (
      path text primary key,
      saved_at integer not null default (unixepoch()),
      mention_keys text not null,
      json text not null
    )`,
    // The only table that cannot be fetched again.
    'create table local_values (key text primary key, json text not null)',
    `create table store_state (
      app_version text,
      last_sequence integer not null default 0,
      full_sync_sequence integer not null default 0,
      sync_state text
    )`,
    'insert into store_state default values',
  ],
];

async function applyMigrations(database: Database): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>({ sql: 'pragma user_version' });
  const statements = migrations.slice(row?.user_version).flat();
  if (statements.length === 0) return;
  await database.executeBatch(
    [...statements, `pragma user_version = ${migrations.length}`].map((sql) => ({ sql })),
  );
}

/** Copies of the server's data were validated by the schemas of the app version that wrote them, so another drops them. */
export async function migrateStore(
  database: Database,
  appVersion: string | null,
): Promise<{ lastSequence: number }> {
  await applyMigrations(database);
  const [state] = await database.selectRows<{ appVersion: string | null; lastSequence: number }>({
    sql: 'select app_version as appVersion, last_sequence as lastSequence from store_state',
  });
  if (state?.appVersion !== appVersion) {
    await database.executeBatch([
      { sql: 'delete from records' },
      { sql: 'delete from responses' },
      { sql: 'update store_state set app_version = ?, sync_state = null', parameters: [appVersion] },
    ]);
  }
  return { lastSequence: state?.lastSequence ?? 0 };
}
