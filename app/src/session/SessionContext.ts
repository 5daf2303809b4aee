import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { SessionManager } from './SessionManager';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const manager = use(SessionContext);
  if (!manager) throw new Error('useSessionManager was called outside SessionContext');
  return manager;
}

export function useIsLockEnabled(): boolean {
  return useStore(useSessionManager().lock, ({ phase }) => phase !== 'disabled');
}

/** True while the app is in the background and may have to lock when it returns. */
export function useMayLockOnResume(): boolean {
  return useStore(
    useSessionManager().lock,
    (lock) => lock.phase === 'unlocked' && lock.backgroundedAt !== null,
  );
}
