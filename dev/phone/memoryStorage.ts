import { createStore } from 'zustand/vanilla';
import { initialPersistentState, initialProcessState, type PhoneStore } from './phoneState';
import type { PhoneStorage } from './PhoneStorage';
import { createNodeEngine } from './sqlite/nodeEngine';

/** Storage for Node, Vitest and Jest. A new launch kills the previous one. */
export function createMemoryStorage(): PhoneStorage {
  let store: PhoneStore | undefined;
  return {
    sqlite: createNodeEngine(),
    createLaunchStore(overrides) {
      store?.setState({ isKilled: true });
      const savedState = store?.getState() ?? initialPersistentState;
      store = createStore(() => ({ ...savedState, ...overrides, ...initialProcessState }));
      return store;
    },
  };
}
