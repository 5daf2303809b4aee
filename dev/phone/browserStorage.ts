import { wrap } from 'comlink';
import { createStore } from 'zustand/vanilla';
import { initialPersistentState, initialProcessState, type PersistentState } from './phoneState';
import type { PhoneStorage } from './PhoneStorage';
import type { SqliteEngine } from './sqlite/sqliteEngine';
import SqliteWorker from './sqlite/worker?worker';

const storageKey = 'handrail.simulatedPhone';

/** Storage that survives a page reload. Call it early: it starts the SQLite worker. */
export function createBrowserStorage(): PhoneStorage {
  return {
    sqlite: wrap<SqliteEngine>(new SqliteWorker()),
    createLaunchStore(overrides) {
      const savedState = JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<PersistentState>;
      const store = createStore(() => ({
        ...initialPersistentState,
        ...savedState,
        ...overrides,
        ...initialProcessState,
      }));
      store.subscribe((state) => {
        localStorage.setItem(storageKey, JSON.stringify({ ...state, ...initialProcessState }));
      });
      return store;
    },
  };
}
