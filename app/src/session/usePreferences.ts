import { useStore } from 'zustand';
import { usePorts } from '../ports/PortsContext';
import { saveFailureMessage } from './errors';
import { useSessionManager } from './SessionContext';
import type { Preferences } from './storage/preferences';

/** A change applies at once. A failure to save it is shown as a toast. */
export function usePreferences(): {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
} {
  const { preferences } = useSessionManager();
  const { toasts } = usePorts();
  return {
    preferences: useStore(preferences.values),
    updatePreferences: (changes) =>
      void preferences.update(changes).catch(() => toasts.showError(saveFailureMessage)),
  };
}
