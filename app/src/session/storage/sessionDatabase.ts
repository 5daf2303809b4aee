import type { Database } from '../../ports/database';
import type { Ports } from '../../ports/Ports';
import { SessionClosedError } from '../errors';
import type { SessionScope } from '../SessionScope';

/** Fixed, so that a locked phone can delete the file. Each sign-in creates it anew under a new key. */
export const databaseName = 'workspace.db';

/** SQLite's messages for SQLITE_NOTADB and SQLITE_CORRUPT. Other failures, such as a full disk, keep the file. */
const corruptionPattern = /file is not a database|disk image is malformed/;

interface SessionDatabaseOptions {
  scope: SessionScope;
  databaseKey: string;
  /** Must close `scope`. */
  onCorruption: () => void;
}

/** Returns before the file is open: a failure to open it rejects each query. It is closed with `scope`. */
export function openSessionDatabase(
  { databases, crashReporter }: Ports,
  { scope, databaseKey, onCorruption }: SessionDatabaseOptions,
): Database {
  const connection = databases.openEncrypted(databaseName, databaseKey);
  const connectionIfOpened = connection.catch(() => null);
  const close = async (): Promise<void> => (await connectionIfOpened)?.close();
  scope.addCleanup(close);

  async function runQuery<Result>(query: (database: Database) => Promise<Result>): Promise<Result> {
    try {
      return await scope.run(() => connection.then(query));
    } catch (error) {
      // Of several queries that fail together, the first closes the scope.
      scope.assertOpen();
      if (!corruptionPattern.test(String(error))) throw error;
      crashReporter.reportError(error);
      onCorruption();
      throw new SessionClosedError();
    }
  }

  return {
    selectRows: (statement) => runQuery((database) => database.selectRows(statement)),
    executeBatch: (statements) => runQuery((database) => database.executeBatch(statements)),
    close,
  };
}
