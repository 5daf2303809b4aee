import { TimeoutError, withTimeout } from 'es-toolkit';
import type { DeviceRow } from '../../core/access/authorize';
import type { Tables } from '../../core/database/database';
import type { Services } from '../../core/services';
import { FleetError } from '../../fleet/FleetError';
import { getFleetStatus } from '../mirror/fleetStatus';
import { saveSnapshot } from './saveSnapshot';

/** Shorter than the app's 15-second request timeout, so that the stored copy still arrives. */
const liveReadTimeoutMs = 12_000;

interface Snapshot<Item> {
  items: Item[];
  isLive: boolean;
  collectedAt: string;
}

/** Reads from the fleet and stores the result. Answers with the stored copy when the fleet cannot answer. */
export async function readSnapshot<Item>(
  { database, clock }: Services,
  device: DeviceRow,
  kind: Tables['deviceSnapshots']['kind'],
  readItems: () => Promise<Item[]>,
): Promise<Snapshot<Item & { deviceId: string }> & { nextCursor: null }> {
  const deviceId = device.id;

  async function readFromFleet(): Promise<Snapshot<Item>> {
    const items = await readItems();
    // For an offline device, the fleet answers with what the device last reported.
    const collectedAt = device.online ? clock.getTime().toISOString() : device.onlineChangedAt;
    await saveSnapshot(database, { deviceId, kind, items, collectedAt });
    return { items, collectedAt, isLive: device.online };
  }

  async function readStoredCopy(): Promise<Snapshot<Item> | undefined> {
    const copy = await database
      .selectFrom('deviceSnapshots')
      .select(['items', 'collectedAt'])
      .where('deviceId', '=', deviceId)
      .where('kind', '=', kind)
      .executeTakeFirst();
    return copy && { items: copy.items as Item[], collectedAt: copy.collectedAt, isLive: false };
  }

  async function recoverFromFailure(error: unknown): Promise<Snapshot<Item>> {
    const failure =
      error instanceof TimeoutError
        ? new FleetError('timeout', `Reading ${kind} of device ${deviceId} timed out`)
        : error;
    const copy = failure instanceof FleetError && (await readStoredCopy());
    if (!copy) throw failure;
    return copy;
  }

  const { reachable } = await getFleetStatus({ database });
  const storedCopy = reachable && !device.removedAt ? undefined : await readStoredCopy();
  const snapshot =
    storedCopy ?? (await withTimeout(readFromFleet, liveReadTimeoutMs).catch(recoverFromFailure));
  return { ...snapshot, items: snapshot.items.map((item) => ({ deviceId, ...item })), nextCursor: null };
}
