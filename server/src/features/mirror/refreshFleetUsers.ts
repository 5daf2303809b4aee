import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';
import { hashText } from '../../core/hashing';
import type { FleetUser } from '../../fleet/records';
import { detectFleetFailure } from './fleetStatus';
import { copyExclusively } from './locks';
import type { MirrorServices } from './MirrorServices';

const grantTables = [
  { table: 'groupGrants', targetTable: 'deviceGroups', targetColumn: 'groupId', field: 'groupRights' },
  { table: 'deviceGrants', targetTable: 'devices', targetColumn: 'deviceId', field: 'deviceRights' },
] as const;

async function writeGrants(transaction: DatabaseTransaction, user: FleetUser): Promise<void> {
  for (const { table, targetTable, targetColumn, field } of grantTables) {
    const grants = sql.table(table);
    const targetId = sql.ref(targetColumn);
    await sql`
      with listed as (
        select target.id, array(select json_array_elements_text(entry.value) order by 1) as rights
        from json_each(${JSON.stringify(user[field])}) as entry
        join ${sql.table(targetTable)} as target on target.fleet_id = entry.key
      ), changed as (
        select id, rights from listed
        except select ${targetId}, rights from ${grants} where fleet_user_id = ${user.id}
      ), revoked as (
        delete from ${grants} where fleet_user_id = ${user.id} and ${targetId} not in (select id from listed)
      )
      insert into ${grants} (fleet_user_id, ${targetId}, rights)
      select ${user.id}, id, rights from changed
      on conflict (fleet_user_id, ${targetId}) do update set rights = excluded.rights`.execute(transaction);
  }
}

/** Writes only differences, because every write of a grant invalidates the cached access of all accounts. */
async function writeUsers(transaction: DatabaseTransaction, users: FleetUser[]): Promise<void> {
  await transaction
    .deleteFrom('fleetUsers')
    .where(sql<boolean>`id <> all(${users.map(({ id }) => id)})`)
    .execute();
  const storedUsers = await transaction.selectFrom('fleetUsers').selectAll().execute();
  const storedById = new Map(storedUsers.map((user) => [user.id, user]));
  // A right becomes a grant only once its target is stored. Targets are committed in id order, and never deleted.
  const { lastGroupId, lastDeviceId } = await transaction
    .selectNoFrom([
      sql`(select max(id) from device_groups)`.as('lastGroupId'),
      sql`(select max(id) from devices)`.as('lastDeviceId'),
    ])
    .executeTakeFirstOrThrow();

  for (const user of users) {
    const { groupRights, deviceRights, ...profile } = user;
    const hasDeviceRights = Object.keys(deviceRights).length > 0;
    const grantInputs = [groupRights, lastGroupId, deviceRights, hasDeviceRights && lastDeviceId];
    const row = { ...profile, grantsHash: hashText(JSON.stringify(grantInputs)) };
    if (isEqual(row, storedById.get(user.id))) continue;
    await transaction
      .insertInto('fleetUsers')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    await writeGrants(transaction, user);
  }
}

/** Copies the fleet's users and their rights. */
export async function refreshFleetUsers(services: MirrorServices): Promise<void> {
  const copying = copyExclusively(services.database, 'users', async (connection) => {
    const users = await services.fleet.listUsers();
    await connection.transaction().execute((transaction) => writeUsers(transaction, users));
  });
  await detectFleetFailure(services, copying);
}
