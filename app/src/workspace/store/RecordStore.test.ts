import { deviceSchema, type Device } from '@handrail/contract';
import { millisecondsInWeek } from 'date-fns/constants';
import { createSimulatedPhone } from '../../../../dev/phone/simulatedPhone';
import { openStore } from '../openStore';
import { buildListQuery, buildNamePrefixQuery, buildSearchQuery } from './recordStatements';
import type { KindedRecord } from './RecordStore';

function buildDevice(id: string, fields: Partial<Device> = {}): KindedRecord {
  const defaults = {
    customerId: '1',
    name: 'PC',
    os: '',
    lastSeen: '2027-01-08T09:00:00Z',
    remoteAuthorized: true,
    remoteId: null,
  };
  return { kind: 'device', record: deviceSchema.parse({ ...defaults, id, ...fields }) };
}

function buildNotification(number: number, read = true): KindedRecord {
  const fields = {
    title: '',
    body: '',
    severity: 'info',
    targetType: 'workspace',
    targetId: '0',
    version: 1,
  } as const;
  return {
    kind: 'notification',
    record: { ...fields, id: String(number), read, createdAt: new Date(number).toISOString() },
  };
}

async function openEmptyStore() {
  const database = await createSimulatedPhone().ports.databases.openInMemory();
  return { database, ...(await openStore(database, '1.0')) };
}

test('an older version does not replace a newer one', async () => {
  const { store } = await openEmptyStore();
  await store.saveRecords([buildDevice('7', { version: 2 })]);
  await store.saveRecords([buildDevice('7', { version: 1 })]);

  expect(await store.getRecords('device', ['7'])).toMatchObject([{ version: 2 }]);
});

test('of two copies with one version, the one that was requested later stays', async () => {
  const { store } = await openEmptyStore();
  const earlierSequence = store.takeSequence();
  await store.saveRecords([buildDevice('7', { cpuPct: 20 })]);
  await store.saveRecords([buildDevice('7', { cpuPct: 90 })], earlierSequence);

  expect(await store.getRecords('device', ['7'])).toMatchObject([{ cpuPct: 20 }]);
});

test("a full sync takes a restored server's lower versions, and deletes the records that it did not send", async () => {
  const { store } = await openEmptyStore();
  await store.saveRecords([buildDevice('7', { version: 5 }), buildDevice('8')]);
  await store.beginFullSync({ keepsResponses: false });
  await store.saveRecords([buildDevice('7', { version: 3 })]);
  await store.finishFullSync();

  expect(await store.listRecords('device', {}, 10)).toMatchObject([{ id: '7', version: 3 }]);
});

test('deleting a record deletes the responses that may name it, and no others', async () => {
  const { store } = await openEmptyStore();
  await store.saveResponse('/devices/7/software', { items: [] });
  await store.saveResponse('/overview', { attentionDevices: [{ id: '7' }] });
  await store.saveResponse('/batches/2', { jobs: [{ deviceId: '7' }] });
  await store.saveResponse('/devices/70/notes', { items: [{ deviceId: '70', authorId: '7' }] });
  await store.deleteRecord('device', '7');

  expect(await store.listRecentResponsePaths(3600)).toEqual(new Set(['/devices/70/notes']));
});

test('deleting a record deletes its drafts, and no others', async () => {
  const { store } = await openEmptyStore();
  await store.saveLocalValue('draft:device:7:note', 'Fan is loud');
  await store.saveLocalValue('draft:device:70:note', 'Fan is loud');
  await store.deleteRecord('device', '7');

  expect(await store.listDraftOwners()).toEqual([{ kind: 'device', id: '70' }]);
});

test("another app version drops the server's data and keeps the phone's own", async () => {
  const { database, store: oldStore } = await openEmptyStore();
  await oldStore.saveRecords([buildDevice('7')]);
  await oldStore.saveResponse('/overview', {});
  await oldStore.saveSyncState({ cursor: 'abc' });
  await oldStore.saveLocalValue('draft:device:7:note', 'Fan is loud');

  const { store } = await openStore(database, '1.1');

  expect(await store.countRecords('device', {})).toBe(0);
  expect(await store.getResponse('/overview')).toBeNull();
  expect(await store.getSyncState()).toBeNull();
  expect(await store.getLocalValue('draft:device:7:note')).toBe('Fan is loud');
});

test('history beyond the newest 1,000 records is pruned once it has gone a whole interval without a save', async () => {
  const { store } = await openEmptyStore();
  await store.saveRecords(Array.from({ length: 1002 }, (_, index) => buildNotification(index + 1)));
  await store.pruneOldData();
  await store.saveRecords([buildNotification(1)]);
  await store.pruneOldData();

  expect(await store.getRecords('notification', ['1', '2', '3'])).toMatchObject([{ id: '1' }, { id: '3' }]);
});

test('responses beyond the latest 2,000 are pruned', async () => {
  const { store } = await openEmptyStore();
  for (let index = 0; index <= 2000; index += 1) await store.saveResponse(`/scripts/${index}`, index);
  await store.pruneOldData();

  expect([await store.getResponse('/scripts/0'), await store.getResponse('/scripts/1')]).toEqual([null, 1]);
});

test('records are counted by a boolean field', async () => {
  const { store } = await openEmptyStore();
  await store.saveRecords([buildNotification(1, false), buildNotification(2), buildNotification(3)]);

  expect(await store.countRecords('notification', { read: false })).toBe(1);
});

test.each([
  ['search', buildSearchQuery('device', 'zq', 5), 'USING COVERING INDEX records_in_order'],
  [
    'search by the start of a name',
    buildNamePrefixQuery('device', 'srv', 5),
    'records_in_order (kind=? AND sort_key>? AND sort_key<?)',
  ],
  [
    'a list by status',
    buildListQuery('device', { status: ['critical'] }, 50),
    'records_by_status (kind=? AND <expr>=?',
  ],
  [
    'a list by customer and status',
    buildListQuery('device', { status: ['online'], customerId: '3' }, 50),
    'records_by_customerId (kind=? AND <expr>=?',
  ],
])('%s reads an index, not every stored device', async (_name, { sql, parameters }, expectedStep) => {
  const { database } = await openEmptyStore();
  const plan = await database.selectRows<{ detail: string }>({
    sql: `explain query plan ${sql}`,
    parameters,
  });

  expect(plan.map(({ detail }) => detail).join('\n')).toContain(expectedStep);
});

test('pruning deletes an attempt of last week and keeps a current one', async () => {
  const { store, database } = await openEmptyStore();
  await store.saveLocalValue('attempt:old', { sentAt: Date.now() - millisecondsInWeek });
  await store.saveLocalValue('attempt:current', { sentAt: Date.now() });

  await store.pruneOldData();

  expect(await database.selectRows({ sql: 'select key from local_values' })).toEqual([
    { key: 'attempt:current' },
  ]);
});
