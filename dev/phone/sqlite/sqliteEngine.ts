import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlStatement } from '../../../app/src/ports/database';

export interface SqliteFileSystem {
  openFile(fileName: string): Database;
  writeFile(fileName: string, contents: Uint8Array): Promise<unknown>;
  deleteFile(fileName: string): Promise<unknown>;
}

/** Connections are identified by number so that every call can cross a worker boundary. */
export interface SqliteEngine {
  /** Opens an in-memory database when `fileName` is null. */
  openConnection(fileName: string | null): Promise<number>;
  selectRows(connectionId: number, statement: SqlStatement): unknown[];
  executeBatch(connectionId: number, statements: readonly SqlStatement[]): void;
  closeConnection(connectionId: number): void;
  deleteFile(fileName: string): Promise<void>;
  exportFile(fileName: string): Promise<Uint8Array>;
  importFile(fileName: string, contents: Uint8Array): Promise<void>;
}

/** An engine that may run in a worker, so every result must be awaited. */
export type AsyncSqliteEngine = {
  [Method in keyof SqliteEngine]: (
    ...parameters: Parameters<SqliteEngine[Method]>
  ) => ReturnType<SqliteEngine[Method]> | Promise<Awaited<ReturnType<SqliteEngine[Method]>>>;
};

function selectRows(database: Database, { sql, parameters = [] }: SqlStatement): unknown[] {
  const statement = database.prepare(sql);
  try {
    if (parameters.length > 0) statement.bind(parameters);
    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
    const rows = [];
    while (statement.step()) {
      rows.push(Object.fromEntries(columnNames.map((name, index) => [name, statement.get(index)])));
    }
    return rows;
  } finally {
    statement.finalize();
  }
}

function executeStatements(database: Database, statements: readonly SqlStatement[]): void {
  const preparedBySql = new Map<string, PreparedStatement>();
  try {
    for (const { sql, parameters = [] } of statements) {
      if (parameters.length === 0) {
        database.exec(sql);
        continue;
      }
      const prepared = preparedBySql.get(sql) ?? database.prepare(sql);
      preparedBySql.set(sql, prepared);
      prepared.bind(parameters).stepReset();
    }
  } finally {
    for (const prepared of preparedBySql.values()) prepared.finalize();
  }
}

export function createSqliteEngine(
  loadSqlite: () => Promise<Sqlite3Static>,
  loadFileSystem: () => Promise<SqliteFileSystem>,
): SqliteEngine {
  const connections = new Map<number, { database: Database; fileName: string | null }>();
  let lastConnectionId = 0;

  function getDatabase(connectionId: number): Database {
    const connection = connections.get(connectionId);
    if (!connection) throw new Error(`Database connection ${connectionId} is closed`);
    return connection.database;
  }

  function closeConnection(connectionId: number): void {
    connections.get(connectionId)?.database.close();
    connections.delete(connectionId);
  }

  return {
    async openConnection(fileName) {
      const { oo1 } = await loadSqlite();
      const database =
        fileName === null ? new oo1.DB(':memory:') : (await loadFileSystem()).openFile(fileName);
      lastConnectionId += 1;
      connections.set(lastConnectionId, { database, fileName });
      return lastConnectionId;
    },
    selectRows: (connectionId, statement) => selectRows(getDatabase(connectionId), statement),
    executeBatch(connectionId, statements) {
      getDatabase(connectionId).transaction((database) => executeStatements(database, statements));
    },
    closeConnection,
    async deleteFile(fileName) {
      const fileSystem = await loadFileSystem();
      for (const [connectionId, connection] of connections) {
        if (connection.fileName === fileName) closeConnection(connectionId);
      }
      await fileSystem.deleteFile(fileName);
    },
    async exportFile(fileName) {
      const { capi } = await loadSqlite();
      const database = (await loadFileSystem()).openFile(fileName);
      try {
        return capi.sqlite3_js_db_export(database);
      } finally {
        database.close();
      }
    },
    async importFile(fileName, contents) {
      await (await loadFileSystem()).writeFile(fileName, contents);
    },
  };
}
