import { unreadCountQuery } from '../features/notifications/useUnreadCount';
import { buildDevicesQuery, buildResponseQuery, preloadStoreQuery } from '../workspace/queries/storeQueries';
import { recentConnectionsQuery } from '../workspace/recentConnections';
import { getRequestPath } from '../workspace/requests';
import type { Workspace } from '../workspace/Workspace';

/** Reads what the first screen shows from the store, so that it renders once, with no skeleton. Never rejects. */
export async function preloadOverview(workspace: Workspace): Promise<void> {
  async function preloadRecentDevices(): Promise<void> {
    const connections = await preloadStoreQuery(workspace, recentConnectionsQuery);
    await preloadStoreQuery(workspace, buildDevicesQuery(connections.map(({ deviceId }) => deviceId)));
  }

  await Promise.allSettled([
    preloadRecentDevices(),
    preloadStoreQuery(workspace, buildResponseQuery(getRequestPath('getOverview', {}))),
    preloadStoreQuery(workspace, buildResponseQuery(getRequestPath('listFavorites', {}))),
    preloadStoreQuery(workspace, unreadCountQuery),
  ]);
}
