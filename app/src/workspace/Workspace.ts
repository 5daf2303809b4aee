import type { Profile } from '@handrail/contract';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { CallEndpoint } from '../session/ActiveSession';
import type { RecordStore } from './store/RecordStore';
import type { SyncState } from './sync/syncNextPage';

export type Connection = 'online' | 'noNetwork' | 'unreachable' | 'demo';

export interface WorkspaceStatus {
  connection: Connection;
  /** The last write to the store failed, most likely because the phone's storage is full. */
  hasStoreFailed: boolean;
  /** Absent in the demo, and until the first page of the first sync has been saved. */
  sync?: SyncState | null;
}

/** What screens read and write: the data of one session, or of the demo. */
export interface Workspace {
  profile: StoreApi<Profile>;
  status: StoreApi<WorkspaceStatus>;
  store: RecordStore;
  queryClient: QueryClient;
  /** Also saves the records in the response to the store. In the demo it rejects without sending. */
  callEndpoint: CallEndpoint;
  /** Checks the connection, refreshes what is on screen and starts a sync. Never rejects. */
  refresh(): Promise<void>;
  /** Starts the workspace's timers and subscriptions, and returns the function that stops them. */
  start(): () => void;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace was called outside WorkspaceContext');
  return workspace;
}
