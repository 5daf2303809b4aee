import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppState } from '../ports/environment';

/** iOS reports `unknown` while the app launches. */
function parseAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: AppLifecycle = {
  getState: () => parseAppState(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(parseAppState(status)),
    );
    return () => subscription.remove();
  },
};
