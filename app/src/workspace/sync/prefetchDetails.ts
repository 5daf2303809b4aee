import { ApiError, type EndpointInput, type EndpointName, type EndpointResponse } from '@handrail/contract';
import { millisecondsInMinute, secondsInDay, secondsInHour } from 'date-fns/constants';
import { listRecentConnections } from '../recentConnections';
import { getRequestPath } from '../requests';
import type { SyncDependencies } from './syncNextPage';

/** Most of these requests make the server ask the device, so one run sends only a few. */
const maxRequestsPerRun = 20;
const retryDelayMs = 10 * millisecondsInMinute;

/** Returns a task that keeps the Device screen of favorites and recent connections readable offline. */
export function createDetailPrefetcher({
  store,
  callEndpoint,
  clock,
}: SyncDependencies): () => Promise<void> {
  const retryTimesByPath = new Map<string, number>();

  return async () => {
    const savedThisHour = new Set(await store.listRecentResponsePaths(secondsInHour));
    const savedToday = new Set(await store.listRecentResponsePaths(secondsInDay));
    let requestCount = 0;

    async function prefetch<Name extends EndpointName>(
      name: Name,
      input: EndpointInput<Name>,
      freshPaths: ReadonlySet<string>,
    ): Promise<void> {
      const path = getRequestPath(name, input);
      const isDue = !freshPaths.has(path) && clock.getMonotonicTime() >= (retryTimesByPath.get(path) ?? 0);
      if (!isDue || requestCount === maxRequestsPerRun) return;
      requestCount += 1;
      // Set first, so that a request that times out does not block the others in every run.
      retryTimesByPath.set(path, clock.getMonotonicTime() + retryDelayMs);
      try {
        await store.saveResponse(path, await callEndpoint(name, input));
        retryTimesByPath.delete(path);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
      }
    }

    await prefetch('getOverview', {}, savedThisHour);
    await prefetch('listFavorites', {}, savedThisHour);
    const favorites = (await store.getResponse(
      getRequestPath('listFavorites', {}),
    )) as EndpointResponse<'listFavorites'> | null;
    const deviceIds = [...(await listRecentConnections(store)), ...(favorites?.items ?? [])].map(
      ({ deviceId }) => deviceId,
    );
    for (const { id } of await store.getRecords('device', [...new Set(deviceIds)])) {
      await prefetch('getDeviceHealth', { id }, savedThisHour);
      await prefetch('listNotes', { deviceId: id }, savedThisHour);
      await prefetch('getReadingHistory', { id, range: '24h' }, savedToday);
      await prefetch('getDeviceMonitoring', { id }, savedToday);
      await prefetch('listInventory', { id }, savedToday);
      await prefetch('listSoftware', { id }, savedToday);
      await prefetch('listServices', { id }, savedToday);
    }
  };
}
