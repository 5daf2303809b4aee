import { groupBy, union, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { isAnyOf } from '../database/isAnyOf';

/** What decides who may see a record: its device, its whole device group, or its customer. */
export type RecordScope = { groupId: string; deviceId?: string } | { customerId: string };

type ScopeColumn = 'groupId' | 'deviceId' | 'customerId';
type ScopeIds = Partial<Record<ScopeColumn, string>>;

async function loadAccessView(
  database: Database,
  scopes: ScopeIds[],
  view: 'groupAccess' | 'deviceAccess' | 'customerAccess',
  column: ScopeColumn,
): Promise<(scope: ScopeIds) => string[]> {
  const ids = uniq(scopes.flatMap((scope) => scope[column] ?? []));
  if (ids.length === 0) return () => [];
  const { rows } = await sql<{ id: string; accountId: string }>`
    select ${sql.ref(column)} as id, account_id from ${sql.table(view)}
    where ${isAnyOf(column, ids)}`.execute(database);
  const rowsById = groupBy(rows, ({ id }) => id);
  return (scope) => rowsById[scope[column] ?? '']?.map(({ accountId }) => accountId) ?? [];
}

/** Like `listViewerIds` for each of `scopes`, in at most three queries. */
export async function loadViewerLookup(
  database: Database,
  scopes: RecordScope[],
): Promise<(scope: RecordScope) => string[]> {
  const listGroupViewers = await loadAccessView(database, scopes, 'groupAccess', 'groupId');
  const listDeviceViewers = await loadAccessView(database, scopes, 'deviceAccess', 'deviceId');
  const listCustomerViewers = await loadAccessView(database, scopes, 'customerAccess', 'customerId');
  return (scope) =>
    'groupId' in scope
      ? union(listGroupViewers(scope), listDeviceViewers(scope))
      : listCustomerViewers(scope);
}

/** The accounts that may see a record in `scope`. */
export async function listViewerIds(database: Database, scope: RecordScope): Promise<string[]> {
  const listViewers = await loadViewerLookup(database, [scope]);
  return listViewers(scope);
}
