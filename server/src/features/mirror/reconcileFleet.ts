import { chunk, difference } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { detectFleetFailure, reportFleetStatus } from './fleetStatus';
import { copyExclusively, writeExclusively } from './locks';
import { refreshFleetUsers } from './refreshFleetUsers';
import { batchSize, scanDevices } from './scanDevices';
import { markDevicesRemoved, writeDevices } from './writeDevices';
import { writeGroups } from './writeGroups';
import type { MirrorServices } from './MirrorServices';

async function excludeNewerThanListing(database: Database, fleetIds: string[]): Promise<string[]> {
  const newerDevices = await database
    .selectFrom('devicesNewerThanListing')
    .select('fleetId')
    .where(sql<boolean>`fleet_id = any(${fleetIds})`)
    .execute();
  return difference(
    fleetIds,
    newerDevices.map(({ fleetId }) => fleetId),
  );
}

async function copyDeviceListing(
  { database, fleet, clock }: MirrorServices,
  signal?: AbortSignal,
): Promise<void> {
  await writeExclusively(database, (transaction) =>
    transaction.deleteFrom('devicesNewerThanListing').execute(),
  );
  const { groups, devices, malformedDeviceIds } = await fleet.listDevices();
  const now = clock.getTime();
  await writeExclusively(database, (transaction) => writeGroups(transaction, groups, now));

  const devicesById = new Map(devices.map((device) => [device.id, device]));
  for (const batch of chunk([...devicesById.keys()], batchSize)) {
    signal?.throwIfAborted();
    await writeExclusively(database, async (transaction) => {
      const fleetIds = await excludeNewerThanListing(transaction, batch);
      await writeDevices(
        transaction,
        fleetIds.flatMap((id) => devicesById.get(id) ?? []),
        now,
      );
    });
  }

  const malformedIds = new Set(malformedDeviceIds);
  for await (const batch of scanDevices(database)) {
    const unlistedIds = batch
      .map(({ fleetId }) => fleetId)
      .filter((id) => !devicesById.has(id) && !malformedIds.has(id));
    if (unlistedIds.length === 0) continue;
    await writeExclusively(database, async (transaction) =>
      markDevicesRemoved(transaction, await excludeNewerThanListing(transaction, unlistedIds), now),
    );
  }
}

/** Makes the stored groups, devices, users and grants equal to the fleet's. A failed listing changes none. */
export async function reconcileFleet(services: MirrorServices, signal?: AbortSignal): Promise<void> {
  const copying = copyExclusively(services.database, 'devices', (database) =>
    copyDeviceListing({ ...services, database }, signal),
  );
  await detectFleetFailure(services, copying);
  await refreshFleetUsers(services);
  await reportFleetStatus(services, true);
}
