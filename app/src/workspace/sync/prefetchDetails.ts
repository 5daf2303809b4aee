import {
  ApiError,
  liveTicketStatuses,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
} from '@handrail/contract';
import { millisecondsInMinute, secondsInDay, secondsInHour, secondsInWeek } from 'date-fns/constants';
import { listRecentConnections } from '../recentConnections';
import { getRequestPath } from '../requests';
import type { RecordStore } from '../store/RecordStore';
import type { SyncDependencies } from './syncNextPage';

/** Many of these requests make the server ask the device, so one run sends only a few. */
const maxRequestsPerRun = 20;
const retryDelayMs = 10 * millisecondsInMinute;
const maxThreadCount = 50;
const threadVersionsKey = 'threadVersions';

/** Stores the endpoint's response, unless its path is in `freshPaths`. Resolves to true if it did. */
type Prefetch = <Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  freshPaths: ReadonlySet<string>,
) => Promise<boolean>;

/** A new message gives its ticket a new version, so a thread is fetched once for each version. */
async function prefetchThreads(store: RecordStore, prefetch: Prefetch, assigneeId: string): Promise<void> {
  const savedThisWeek = await store.listRecentResponsePaths(secondsInWeek);
  const tickets = await store.listRecords(
    'ticket',
    { assigneeId, status: liveTicketStatuses },
    maxThreadCount,
  );
  const savedVersions = (await store.getLocalValue(threadVersionsKey)) as Record<string, number> | null;
  let versions = Object.fromEntries(tickets.map(({ id }) => [id, savedVersions?.[id]]));
  for (const { id, version } of tickets) {
    const freshPaths = versions[id] === version ? savedThisWeek : new Set<string>();
    if (await prefetch('listTicketMessages', { ticketId: id }, freshPaths)) {
      versions = { ...versions, [id]: version };
      await store.saveLocalValue(threadVersionsKey, versions);
    }
  }
}

async function prefetchDevices(store: RecordStore, prefetch: Prefetch): Promise<void> {
  const savedThisHour = await store.listRecentResponsePaths(secondsInHour);
  const savedToday = await store.listRecentResponsePaths(secondsInDay);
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
}

/**
 * Returns a task that keeps screens readable offline: the live tickets assigned to `userId`, Overview, and the
 * devices that are favorites or recent connections.
 */
export function createDetailPrefetcher(
  { store, callEndpoint, clock }: SyncDependencies,
  userId: string,
): () => Promise<void> {
  const retryTimesByPath = new Map<string, number>();
  let requestCount = 0;

  const prefetch: Prefetch = async (name, input, freshPaths) => {
    const path = getRequestPath(name, input);
    const isDue = !freshPaths.has(path) && clock.getMonotonicTime() >= (retryTimesByPath.get(path) ?? 0);
    if (!isDue || requestCount === maxRequestsPerRun) return false;
    requestCount += 1;
    // Set first, so that a request that times out does not block the others in every run.
    retryTimesByPath.set(path, clock.getMonotonicTime() + retryDelayMs);
    try {
      const sequence = store.takeSequence();
      await store.saveResponse(path, await callEndpoint(name, input), sequence);
      retryTimesByPath.delete(path);
      return true;
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  };

  return async () => {
    requestCount = 0;
    await prefetchThreads(store, prefetch, userId);
    await prefetchDevices(store, prefetch);
  };
}
