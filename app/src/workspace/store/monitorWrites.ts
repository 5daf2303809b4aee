import type { Database } from '../../ports/database';

/** Reports whether each write failed, and still rejects when it did. */
export function monitorWrites(database: Database, onWrite: (hasFailed: boolean) => void): Database {
  return {
    ...database,
    async executeBatch(statements) {
      try {
        await database.executeBatch(statements);
        onWrite(false);
      } catch (error) {
        onWrite(true);
        throw error;
      }
    },
  };
}

/** For a write whose failure must not fail its caller. The banner has reported it through `monitorWrites`. */
export function ignoreStoreFailure(): undefined {
  return undefined;
}
