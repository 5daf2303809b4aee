import { setTimeout as delay } from 'node:timers/promises';
import type { DeviceHealthReport } from '@handrail/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../../core/access/Actor';
import { authorizeDevice, type DeviceRow } from '../../core/access/authorize';
import { selectRecord } from '../../core/database/recordQuery';
import type { Services } from '../../core/services';
import { selectDevices } from '../devices/selectDevices';
import { loadThresholdSettings } from '../monitoring/thresholds';
import { sampleDevice } from './sampleDevices';

/** Requests within this time of a completed refresh share its result. */
const refreshTtlMs = 5000;
/** A request waits this long for the device. The refresh then continues for the next request. */
const refreshTimeoutMs = 5000;

type LoadDeviceHealth = (actor: Actor, deviceId: string) => Promise<DeviceHealthReport>;

export function createHealthLoader(services: Services): LoadDeviceHealth {
  const { database, clock } = services;
  const refreshes = new LRUCache<string, boolean, DeviceRow>({
    max: 10_000,
    ttl: refreshTtlMs,
    ttlResolution: 0,
    perf: { now: () => clock.getTime().getTime() },
    fetchMethod: (_deviceId, _staleResult, { context: device }) => sampleDevice(services, device),
  });

  /** Resolves to whether the stored readings are now current. */
  async function refreshReadings(device: DeviceRow): Promise<boolean> {
    if (!device.online) return false;
    const refresh = refreshes.forceFetch(device.id, { context: device });
    return Promise.race([refresh, delay(refreshTimeoutMs, false, { ref: false })]);
  }

  return async (actor, deviceId) => {
    const device = await authorizeDevice(database, actor, deviceId);
    const { online, bootedAt, customerId } = device;
    const isCurrent = await refreshReadings(device);
    const latest = await database
      .selectFrom('latestReadings')
      .select(['sampledAt', 'volumes'])
      .where('deviceId', '=', deviceId)
      .executeTakeFirst();
    const { thresholds } = await loadThresholdSettings(database, customerId);
    return {
      ...(latest ?? { sampledAt: null, volumes: [] }),
      device: await selectRecord(selectDevices(database, actor), deviceId),
      isCurrent,
      bootedAt,
      uptimeSeconds: online && bootedAt ? Math.max(0, differenceInSeconds(clock.getTime(), bootedAt)) : null,
      thresholds,
    };
  };
}
