import { useStore } from 'zustand';
import { useWorkspace } from '../../workspace/Workspace';

/** When the store last equalled the server. Null in the demo and before the first sync has finished. */
export function useLastSyncTime(): string | null {
  return useStore(useWorkspace().status, ({ sync }) => sync?.lastSyncTime ?? null);
}
