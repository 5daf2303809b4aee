import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import pMap from 'p-map';
import type { Services } from '../../core/services';
import type { Fleet } from '../../fleet/Fleet';
import { ignoreDeviceError } from '../../fleet/recoverFrom';
import { getFleetStatus } from '../mirror/fleetStatus';
import { scanDevices } from '../mirror/scanDevices';
import { saveSnapshot } from './saveSnapshot';

const maxAgeHours = 24;
const concurrency = 4;
const snapshotKinds = ['inventory', 'software', 'services'] as const;
type SnapshotKind = (typeof snapshotKinds)[number];

async function readItems(fleet: Fleet, fleetId: string, kind: SnapshotKind): Promise<unknown[]> {
  switch (kind) {
    case 'inventory':
      return (await fleet.readInventory(fleetId)).items;
    case 'software':
      return fleet.readSoftware(fleetId);
    case 'services':
      // MeshCentral logs each terminal, and may record it.
      return fleet.readServices(fleetId, { skipsTerminal: true });
  }
}

async function collectSnapshot(
  { database, fleet, clock }: Services,
  { id: deviceId, fleetId }: { id: string; fleetId: string },
  kind: SnapshotKind,
): Promise<void> {
  const collectedAt = clock.getTime().toISOString();
  const items = await readItems(fleet, fleetId, kind).catch(ignoreDeviceError);
  if (items) await saveSnapshot(database, { deviceId, kind, items, collectedAt });
}

/** Keeps a recent copy of each online device's details, for the time when it cannot be read. */
export async function collectSnapshots(services: Services, signal: AbortSignal): Promise<void> {
  if (!(await getFleetStatus(services)).reachable) return;
  const cutoff = subHours(services.clock.getTime(), maxAgeHours);
  for (const kind of snapshotKinds) {
    const isDue = sql<boolean>`online and not exists (
      select from device_snapshots where device_id = devices.id and kind = ${kind} and collected_at > ${cutoff}
    )`;
    for await (const batch of scanDevices(services.database, isDue)) {
      await pMap(batch, (device) => collectSnapshot(services, device, kind), { concurrency, signal });
    }
  }
}
