import { useStore } from 'zustand';
import { useWorkspace, type Connection } from './Workspace';

export function useConnection(): Connection {
  return useStore(useWorkspace().status, (status) => status.connection);
}

export function useIsOnline(): boolean {
  return useConnection() === 'online';
}

export function useHasStoreFailed(): boolean {
  return useStore(useWorkspace().status, (status) => status.hasStoreFailed);
}
