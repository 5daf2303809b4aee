import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../core/database/database';
import { reconcileFleet } from '../features/mirror/reconcileFleet';
import { refreshFleetUsers } from '../features/mirror/refreshFleetUsers';
import type { AdminContext } from './context';
import { findByName } from './findByName';

export type FleetUserRow = Selectable<Tables['fleetUsers']> & { hasDeviceGroup: boolean };

async function isFleetMirrored(database: Database): Promise<boolean> {
  return Boolean(await database.selectFrom('deviceGroups').select('id').limit(1).executeTakeFirst());
}

/** Copies MeshCentral's current users and, before the server's first run, its groups and devices too. */
async function refreshMirror(context: AdminContext): Promise<void> {
  const services = { ...context, database: await context.getDatabase(), fleet: await context.getFleet() };
  // A failure within the mirror would tell every phone that MeshCentral is down, for a typo in this shell.
  await services.fleet.listUsers().catch((cause: unknown) => {
    throw new Error('Cannot read the users of MeshCentral ("doctor" says how to mend it)', { cause });
  });
  if (await isFleetMirrored(services.database)) await refreshFleetUsers(services);
  else await reconcileFleet(services);
}

export async function loadFleetUsers(context: AdminContext): Promise<FleetUserRow[]> {
  await refreshMirror(context);
  const database = await context.getDatabase();
  const hasDeviceGroup = sql<boolean>`id in (select fleet_user_id from group_grants)`;
  return database
    .selectFrom('fleetUsers')
    .selectAll()
    .select(hasDeviceGroup.as('hasDeviceGroup'))
    .orderBy('name')
    .execute();
}

export function findFleetUser(users: FleetUserRow[], query: string): FleetUserRow {
  return findByName(users, query, {
    noun: 'MeshCentral user',
    getNames: ({ name, email }) => [name, email],
    describeItem: ({ name, email }) => (email ? `${name} (${email})` : name),
  });
}

export async function findCustomerIds(context: AdminContext, queries: string[]): Promise<string[]> {
  const database = await context.getDatabase();
  // A running server keeps the customers current, so MeshCentral is needed only before its first run.
  if (!(await isFleetMirrored(database))) await refreshMirror(context);

  const customers = await database.selectFrom('customers').select(['id', 'name']).orderBy('name').execute();
  return queries.map(
    (query) =>
      findByName(customers, query, {
        noun: 'customer',
        getNames: ({ name }) => [name],
        describeItem: ({ name }) => name,
      }).id,
  );
}

export function suggestName(email: string, fleetUser: FleetUserRow | null): string {
  return fleetUser?.displayName ?? fleetUser?.name ?? email.replace(/@.*/, '');
}
