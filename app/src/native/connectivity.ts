import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../ports/environment';

export function createConnectivity(): Connectivity {
  // The default probe contacts Google from iOS, and fails on a LAN that can reach the workspace.
  configure({ reachabilityShouldRun: () => false });
  const connectedStore = createStore<boolean>(() => true);
  // `isConnected` is null while the state is unknown.
  addEventListener((state) => connectedStore.setState(state.isConnected !== false));
  return {
    isConnected: connectedStore.getState,
    subscribe: (listener) => connectedStore.subscribe((isConnected) => listener(isConnected)),
  };
}
