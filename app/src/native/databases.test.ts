import { isSQLCipher, open, type DB } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { databases } from './databases';

const mockFileNames = new Set<string>();

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(() => true), open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///App%20Data/Caches/' }, document: { uri: 'file:///App%20Data/files/' } },
  File: jest.fn((_directory, name) => ({
    exists: mockFileNames.has(name),
    delete: () => mockFileNames.delete(name),
  })),
}));

const key = 'ab'.repeat(32);

function mockConnection() {
  const executedSql: string[] = [];
  const connection = {
    execute: jest.fn(async (sql: string) => {
      executedSql.push(sql);
      return { rows: [{ id: 1 }] };
    }),
    // Like op-sqlite, this starts a batch from setImmediate.
    executeBatch: jest.fn(async (commands: [string][]) => {
      await new Promise((resolve) => setImmediate(resolve));
      executedSql.push(...commands.map(([sql]) => sql));
    }),
    closeAsync: jest.fn(),
  };
  jest.mocked(open).mockReturnValue(connection as unknown as DB);
  return { connection, executedSql };
}

test('a database is opened with a raw key in a directory that is not backed up', async () => {
  mockConnection();
  await databases.openEncrypted('store', key);
  const location = Platform.select({ ios: '/App Data/Caches/', android: '/App Data/files/' });
  expect(open).toHaveBeenCalledWith({ name: 'store', location, encryptionKey: `x'${key}'` });
});

test('a build without SQLCipher creates no file', async () => {
  jest.mocked(isSQLCipher).mockReturnValueOnce(false);
  await expect(databases.openEncrypted('store', key)).rejects.toThrow('sqlcipher');
  expect(open).not.toHaveBeenCalled();
});

test('an empty key creates no file', async () => {
  await expect(databases.openEncrypted('store', '')).rejects.toThrow('encryptionKey');
  expect(open).not.toHaveBeenCalled();
});

test('an unreadable file is rejected and its connection is closed', async () => {
  const { connection } = mockConnection();
  connection.execute.mockRejectedValueOnce(new Error('file is not a database'));
  await expect(databases.openEncrypted('store', key)).rejects.toThrow('not a database');
  expect(connection.closeAsync).toHaveBeenCalled();
});

test('a query does not overtake an earlier batch', async () => {
  const { executedSql } = mockConnection();
  const database = await databases.openInMemory();
  await Promise.all([database.executeBatch([{ sql: 'INSERT' }]), database.selectRows({ sql: 'SELECT' })]);
  expect(executedSql).toEqual(['INSERT', 'SELECT']);
});

test('a failed batch does not block later queries', async () => {
  mockConnection().connection.executeBatch.mockRejectedValueOnce(new Error('disk is full'));
  const database = await databases.openInMemory();
  await expect(database.executeBatch([{ sql: 'INSERT' }])).rejects.toThrow('disk is full');
  expect(await database.selectRows({ sql: 'SELECT' })).toEqual([{ id: 1 }]);
});

test('an empty batch does not reach op-sqlite', async () => {
  const { connection } = mockConnection();
  await (await databases.openInMemory()).executeBatch([]);
  expect(connection.executeBatch).not.toHaveBeenCalled();
});

test('deleting a database also deletes its write-ahead log', async () => {
  for (const name of ['store', 'store-wal', 'store-shm', 'other']) mockFileNames.add(name);
  await databases.deleteDatabase('store');
  expect([...mockFileNames]).toEqual(['other']);
});
