import type { Database, DatabaseFactory, SqlStatement } from '../../app/src/ports/database';
import { hashText } from './cryptography';
import type { PhoneStore } from './phoneState';
import { beginWrite, suspendIfKilled } from './processFaults';
import type { AsyncSqliteEngine } from './sqlite/sqliteEngine';

export interface DatabaseControls {
  /** Every existing file fails on open and on each query, until it is deleted. */
  corruptDatabases(): void;
  /** Deletes every file, as the system does when it purges caches. */
  deleteDatabases(): Promise<void>;
  /** The contents are an unencrypted SQLite file. */
  exportDatabase(name: string): Promise<Uint8Array>;
  importDatabase(name: string, encryptionKey: string, contents: Uint8Array): Promise<void>;
}

// SQLCipher reports a corrupt file and a wrong key with the same error.
const notADatabaseMessage = 'SQLITE_NOTADB: file is not a database';
const corruptKeyHash = 'corrupt';

/** The WebAssembly build has no cipher, so a key is checked against the hash saved when the file was created. */
export function createDatabases(
  store: PhoneStore,
  sqlite: AsyncSqliteEngine,
): { port: DatabaseFactory; controls: DatabaseControls } {
  function setKeyHash(name: string, keyHash: string): void {
    store.setState((state) => ({ databaseKeyHashes: { ...state.databaseKeyHashes, [name]: keyHash } }));
  }

  function listNames(): string[] {
    return Object.keys(store.getState().databaseKeyHashes);
  }

  function assertNotCorrupt(name: string | null): void {
    const isCorrupt = name !== null && store.getState().databaseKeyHashes[name] === corruptKeyHash;
    if (isCorrupt) throw new Error(notADatabaseMessage);
  }

  async function openDatabase(name: string | null): Promise<Database> {
    const connectionId = await sqlite.openConnection(name);
    const isFile = name !== null;
    return {
      async selectRows<Row>(statement: SqlStatement) {
        await suspendIfKilled(store);
        assertNotCorrupt(name);
        return (await sqlite.selectRows(connectionId, statement)) as Row[];
      },
      async executeBatch(statements) {
        await (isFile ? beginWrite(store) : suspendIfKilled(store));
        assertNotCorrupt(name);
        if (isFile && store.getState().isDiskFull) throw new Error('SQLITE_FULL: database or disk is full');
        await sqlite.executeBatch(connectionId, statements);
      },
      async close() {
        await suspendIfKilled(store);
        await sqlite.closeConnection(connectionId);
      },
    };
  }

  async function deleteFile(name: string): Promise<void> {
    await sqlite.deleteFile(name);
    const { [name]: _deletedHash, ...databaseKeyHashes } = store.getState().databaseKeyHashes;
    store.setState({ databaseKeyHashes });
  }

  return {
    port: {
      async openEncrypted(name, encryptionKey) {
        if (encryptionKey === '') throw new Error('encryptionKey must not be empty');
        const keyHash = await hashText(encryptionKey);
        await suspendIfKilled(store);
        const expectedHash = store.getState().databaseKeyHashes[name];
        if (expectedHash === undefined) setKeyHash(name, keyHash);
        else if (expectedHash !== keyHash) throw new Error(notADatabaseMessage);
        return openDatabase(name);
      },
      openInMemory: () => openDatabase(null),
      async deleteDatabase(name) {
        await beginWrite(store);
        await deleteFile(name);
      },
    },
    controls: {
      corruptDatabases() {
        for (const name of listNames()) setKeyHash(name, corruptKeyHash);
      },
      async deleteDatabases() {
        for (const name of listNames()) await deleteFile(name);
      },
      exportDatabase: (name) => sqlite.exportFile(name),
      async importDatabase(name, encryptionKey, contents) {
        await sqlite.importFile(name, contents);
        setKeyHash(name, await hashText(encryptionKey));
      },
    },
  };
}
