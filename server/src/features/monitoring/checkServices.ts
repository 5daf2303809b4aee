import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import pMap from 'p-map';
import { lockDevicesById } from '../../core/database/lockDevices';
import { matchesFilter } from '../../core/database/matchesFilter';
import type { Services } from '../../core/services';
import { ignoreFleetError } from '../../fleet/recoverFrom';
import { evaluateDevices } from '../alerts/evaluateDevices';

const batchSize = 100;
const concurrency = 8;

/** Reads the watched services of one online device, or of all, and applies the alert rules. */
export async function checkServices(
  { database, fleet, clock }: Services,
  { deviceId, signal }: { deviceId?: string; signal?: AbortSignal },
): Promise<void> {
  const watches = await database
    .selectFrom('serviceWatches')
    .innerJoin('devices', 'devices.id', 'serviceWatches.deviceId')
    .select(['deviceId', 'fleetId', 'serviceWatches.name'])
    .where(matchesFilter({ deviceId }))
    .where('online', '=', true)
    .execute();

  for (const batch of chunk(watches, batchSize)) {
    const results = await pMap(
      batch,
      async (watch) => {
        const checkedAt = clock.getTime();
        const state = signal?.aborted
          ? null
          : await fleet.readServiceState(watch.fleetId, watch.name).catch(ignoreFleetError);
        return { ...watch, checkedAt, state: state ?? 'unknown' };
      },
      { concurrency },
    );
    if (signal?.aborted) return;

    const deviceIds = batch.map((watch) => watch.deviceId);
    await database.transaction().execute(async (transaction) => {
      await lockDevicesById(transaction, deviceIds);
      await sql`update service_watches w set state = r.state, checked_at = r."checkedAt"
        from json_to_recordset(${JSON.stringify(results)})
          as r("deviceId" bigint, name text, state text, "checkedAt" timestamptz)
        where w.device_id = r."deviceId" and w.name = r.name and w.checked_at <= r."checkedAt"`.execute(
        transaction,
      );
      await evaluateDevices(transaction, deviceIds, clock.getTime());
    });
  }
}
