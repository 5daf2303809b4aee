import { isSQLCipher, open, type DB } from '@op-engineering/op-sqlite';
import { File, Paths, type Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Database, DatabaseFactory, SqlStatement } from '../ports/database';

// The main file is last, so that an interrupted deletion never leaves a log without its database.
const fileSuffixes = ['-wal', '-shm', '-journal', ''];

/** iOS backs up every directory except the caches. The Android manifest disables backup for all of them. */
function getDatabaseDirectory(): Directory {
  return Platform.OS === 'ios' ? Paths.cache : Paths.document;
}

function wrapConnection(connection: DB): Database {
  let lastOperation: Promise<unknown> = Promise.resolve();

  // op-sqlite defers a batch but starts a query at once, so without a queue a query overtakes an earlier batch.
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    async selectRows<Row>({ sql, parameters = [] }: SqlStatement) {
      const { rows } = await enqueueOperation(() => connection.execute(sql, [...parameters]));
      return rows as Row[];
    },
    async executeBatch(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length === 0) return;
      await enqueueOperation(() =>
        connection.executeBatch(statements.map(({ sql, parameters = [] }) => [sql, [...parameters]])),
      );
    },
    close: () => enqueueOperation(() => connection.closeAsync()),
  };
}

export const databases: DatabaseFactory = {
  async openEncrypted(name, encryptionKey) {
    // In either case op-sqlite would silently write plaintext.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without the sqlcipher option');
    if (encryptionKey === '') throw new Error('encryptionKey must not be empty');
    const connection = open({
      name,
      location: decodeURIComponent(getDatabaseDirectory().uri.replace('file://', '')),
      // SQLCipher's raw key syntax skips 256,000 PBKDF2 iterations, which a random 32-byte key does not need.
      encryptionKey: `x'${encryptionKey}'`,
    });
    try {
      // SQLCipher detects a wrong key or a corrupt file only on the first read.
      await connection.execute('SELECT count(*) FROM sqlite_schema');
      await connection.execute('PRAGMA journal_mode = WAL');
      await connection.execute('PRAGMA synchronous = NORMAL');
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    return wrapConnection(connection);
  },
  openInMemory: async () => wrapConnection(open({ name: 'memory', location: ':memory:' })),
  async deleteDatabase(name) {
    for (const suffix of fileSuffixes) {
      const file = new File(getDatabaseDirectory(), name + suffix);
      if (file.exists) file.delete();
    }
  },
};
