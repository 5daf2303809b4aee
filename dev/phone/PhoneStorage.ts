import type { PersistentState, PhoneStore } from './phoneState';
import type { AsyncSqliteEngine } from './sqlite/sqliteEngine';

/** What outlives the app's process. Passing it to a second `createSimulatedPhone` relaunches the app. */
export interface PhoneStorage {
  /** Creates the store of a new launch, applying `overrides` to the saved state. */
  createLaunchStore(overrides: Partial<PersistentState>): PhoneStore;
  sqlite: AsyncSqliteEngine;
}
