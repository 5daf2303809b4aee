import { sql } from 'kysely';
import pMap from 'p-map';
import type { Database } from '../../core/database/database';
import { lockDevicesById } from '../../core/database/lockDevices';
import { ignoreDeviceError } from '../../fleet/recoverFrom';
import { scanDevices } from './scanDevices';
import { refreshDeviceSearchText } from './searchText';
import type { MirrorServices } from './MirrorServices';

const concurrency = 4;

interface SerialNumber {
  deviceId: string;
  serialNumber: string;
}

export async function saveSerialNumbers(database: Database, serialNumbers: SerialNumber[]): Promise<void> {
  if (serialNumbers.length === 0) return;
  await database.transaction().execute(async (transaction) => {
    const deviceIds = serialNumbers.map(({ deviceId }) => deviceId);
    await lockDevicesById(transaction, deviceIds);
    await sql`update devices set serial_number = source."serialNumber"
      from json_to_recordset(${JSON.stringify(serialNumbers)}) as source ("deviceId" bigint, "serialNumber" text)
      where devices.id = source."deviceId"`.execute(transaction);
    await refreshDeviceSearchText(transaction, { deviceIds });
  });
}

/** A listing has no serial numbers, so each one that is missing is read from the device's inventory. */
export async function collectSerialNumbers(
  { database, fleet }: MirrorServices,
  signal?: AbortSignal,
): Promise<void> {
  async function readSerialNumber({ id, fleetId }: { id: string; fleetId: string }): Promise<SerialNumber[]> {
    const inventory = await fleet.readInventory(fleetId).catch(ignoreDeviceError);
    return inventory?.serialNumber ? [{ deviceId: id, serialNumber: inventory.serialNumber }] : [];
  }

  for await (const batch of scanDevices(database, sql`serial_number is null`)) {
    const serialNumbers = await pMap(batch, readSerialNumber, { concurrency, signal });
    await saveSerialNumbers(database, serialNumbers.flat());
  }
}
