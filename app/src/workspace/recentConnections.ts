import { timestampSchema } from '@handrail/contract';
import { z } from 'zod';
import type { StoreQuery } from './queries/storeQueries';
import type { RecordStore } from './store/RecordStore';

const storeKey = 'recentConnections';
const maxRecentConnections = 5;

const recentConnectionSchema = z.object({
  deviceId: z.string(),
  viewer: z.enum(['companion', 'alternative']),
  connectedAt: timestampSchema,
});
export type RecentConnection = z.output<typeof recentConnectionSchema>;

const storedListSchema = z.array(recentConnectionSchema).catch([]);

/** Newest first. */
export async function listRecentConnections(store: RecordStore): Promise<RecentConnection[]> {
  return storedListSchema.parse(await store.getLocalValue(storeKey));
}

/** A device that is already in the list moves to the top. */
export async function saveRecentConnection(store: RecordStore, connection: RecentConnection): Promise<void> {
  const others = (await listRecentConnections(store)).filter(
    ({ deviceId }) => deviceId !== connection.deviceId,
  );
  await store.saveLocalValue(storeKey, [connection, ...others].slice(0, maxRecentConnections));
}

export const recentConnectionsQuery: StoreQuery<RecentConnection[]> = [
  ['local', 'recentConnections'],
  listRecentConnections,
];
