import { expect, test } from 'vitest';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';

const selectNames = { sql: 'SELECT name FROM devices ORDER BY name' };
const insertName = (name: string) => ({ sql: 'INSERT INTO devices VALUES (?)', parameters: [name] });
const openStore = (phone: SimulatedPhone, key = 'key') => phone.ports.databases.openEncrypted('store', key);

async function createPhoneWithStore() {
  const phone = createSimulatedPhone();
  const database = await openStore(phone);
  await database.executeBatch([{ sql: 'CREATE TABLE devices (name TEXT PRIMARY KEY)' }, insertName('a')]);
  return { phone, database };
}

test('a database survives a relaunch', async () => {
  const { phone } = await createPhoneWithStore();
  const database = await openStore(createSimulatedPhone({ storage: phone.storage }));
  expect(await database.selectRows(selectNames)).toEqual([{ name: 'a' }]);
});

test('two phones do not share a database', async () => {
  await createPhoneWithStore();
  const database = await openStore(createSimulatedPhone());
  await expect(database.selectRows(selectNames)).rejects.toThrow('no such table');
});

test('a wrong key is rejected', async () => {
  const { phone } = await createPhoneWithStore();
  await expect(openStore(phone, 'wrong')).rejects.toThrow('not a database');
});

test('a failed batch is rolled back', async () => {
  const { database } = await createPhoneWithStore();
  await expect(database.executeBatch([insertName('b'), insertName('a')])).rejects.toThrow('UNIQUE');
  expect(await database.selectRows(selectNames)).toEqual([{ name: 'a' }]);
});

test('a query observes a batch that was started before it', async () => {
  const { database } = await createPhoneWithStore();
  const [, rows] = await Promise.all([
    database.executeBatch([insertName('b')]),
    database.selectRows(selectNames),
  ]);
  expect(rows).toHaveLength(2);
});

test('a corrupt database fails to open until it is deleted', async () => {
  const { phone } = await createPhoneWithStore();
  phone.controls.corruptDatabases();
  await expect(openStore(phone)).rejects.toThrow('not a database');
  await phone.ports.databases.deleteDatabase('store');
  await expect((await openStore(phone)).selectRows(selectNames)).rejects.toThrow('no such table');
});

test('a full disk rejects writes and still serves reads', async () => {
  const { phone, database } = await createPhoneWithStore();
  phone.controls.setDiskFull(true);
  await expect(database.executeBatch([insertName('b')])).rejects.toThrow('disk is full');
  expect(await database.selectRows(selectNames)).toEqual([{ name: 'a' }]);
});

test('a kill at the second write keeps only the first', async () => {
  const { phone, database } = await createPhoneWithStore();
  phone.controls.killAtWrite(2);
  await database.executeBatch([insertName('b')]);
  void database.executeBatch([insertName('c')]);
  expect(phone.getState().isKilled).toBe(true);
  const reopened = await openStore(createSimulatedPhone({ storage: phone.storage }));
  expect(await reopened.selectRows(selectNames)).toEqual([{ name: 'a' }, { name: 'b' }]);
});

test('an exported database opens on another phone', async () => {
  const { phone } = await createPhoneWithStore();
  const otherPhone = createSimulatedPhone();
  await otherPhone.controls.importDatabase('store', 'key', await phone.controls.exportDatabase('store'));
  expect(await (await openStore(otherPhone)).selectRows(selectNames)).toEqual([{ name: 'a' }]);
});
