import { remoteIdSchema } from '@handrail/contract';
import { subHours } from 'date-fns/subHours';
import pMap from 'p-map';
import type { DatabaseTransaction } from '../../core/database/database';
import type { Services } from '../../core/services';
import { FleetError } from '../../fleet/FleetError';
import { refreshDeviceSearchText } from '../mirror/searchText';

const concurrency = 4;
const maxDevicesPerRun = 2000;

interface RemoteIdChange {
  deviceId: string;
  /** Undefined keeps the stored id. */
  remoteId: string | null | undefined;
  checkedAt: Date;
  /** An id from the device never replaces one that an admin typed. */
  source: 'device' | 'admin';
}

export async function saveRemoteId(transaction: DatabaseTransaction, change: RemoteIdChange): Promise<void> {
  const { deviceId, remoteId, checkedAt, source } = change;
  const row = { deviceId, checkedAt, isManual: source === 'admin' && remoteId !== null };
  const accepted = await transaction
    .insertInto('remoteIdSources')
    .values(row)
    .onConflict((conflict) => {
      const update = conflict.column('deviceId').doUpdateSet(row);
      return source === 'admin' ? update : update.where('remoteIdSources.isManual', '=', false);
    })
    .returning('deviceId')
    .executeTakeFirst();
  if (!accepted || remoteId === undefined) return;

  const { numUpdatedRows } = await transaction
    .updateTable('devices')
    .set({ remoteId })
    .where('id', '=', deviceId)
    .where('remoteId', 'is distinct from', remoteId)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await refreshDeviceSearchText(transaction, { deviceIds: [deviceId] });
}

/** Reads the id from the device and saves it. A device that cannot be read keeps its stored id. */
export async function discoverRemoteId(
  { database, fleet, clock }: Services,
  device: { id: string; fleetId: string },
): Promise<RemoteIdChange['remoteId']> {
  const remoteId = await fleet.readRemoteId(device.fleetId).then(
    (reportedId) => remoteIdSchema.safeParse(reportedId).data ?? null,
    (error: unknown) => {
      if (error instanceof FleetError && error.code !== 'unreachable') return undefined;
      throw error;
    },
  );
  const change = { deviceId: device.id, remoteId, checkedAt: clock.getTime(), source: 'device' } as const;
  await database.transaction().execute((transaction) => saveRemoteId(transaction, change));
  return remoteId;
}

/** Asks each online device once a day. */
export async function discoverRemoteIds(services: Services, signal?: AbortSignal): Promise<void> {
  const dueBefore = subHours(services.clock.getTime(), 24).toISOString();
  const devices = await services.database
    .selectFrom('devices')
    .leftJoin('remoteIdSources', 'deviceId', 'id')
    .select(['id', 'fleetId'])
    .where('online', '=', true)
    .where('isManual', 'is not', true)
    .where(({ eb }) => eb('checkedAt', 'is', null).or('checkedAt', '<', dueBefore))
    .limit(maxDevicesPerRun)
    .execute();
  await pMap(devices, (device) => discoverRemoteId(services, device), { concurrency, signal });
}
