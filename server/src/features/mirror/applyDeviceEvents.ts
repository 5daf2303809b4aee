import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { FleetEvent } from '../../fleet/Fleet';
import { writeExclusively } from './locks';
import { batchSize } from './scanDevices';
import { markDevicesRemoved, writeDevices } from './writeDevices';
import type { MirrorServices } from './MirrorServices';

export type DeviceEvent = Extract<FleetEvent, { type: 'deviceChanged' | 'deviceRemoved' }>;

/** Takes at most one event a device. Returns how many it applied: it skips those whose group is not stored. */
export async function applyDeviceEvents(
  { database, clock }: MirrorServices,
  events: DeviceEvent[],
): Promise<number> {
  let appliedCount = 0;
  for (const batch of chunk(events, batchSize)) {
    const changedDevices = batch.flatMap((event) => (event.type === 'deviceChanged' ? event.device : []));
    const removedIds = batch.flatMap((event) => (event.type === 'deviceRemoved' ? event.deviceId : []));
    const now = clock.getTime();
    await writeExclusively(database, async (transaction) => {
      const fleetIds = [...(await writeDevices(transaction, changedDevices, now)), ...removedIds];
      await markDevicesRemoved(transaction, removedIds, now);
      await sql`insert into devices_newer_than_listing select unnest(${fleetIds}::text[])
        on conflict do nothing`.execute(transaction);
      appliedCount += fleetIds.length;
    });
  }
  return appliedCount;
}
