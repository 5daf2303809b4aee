import { buildSearchText, type RecordKind, type RecordsByKind } from '@handrail/contract';
import { subDays } from 'date-fns/subDays';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listAllPages } from '../../../test/support/listAllPages';
import { insertAlert, insertJob, insertTicket } from '../../../test/support/records';
import { TestPhone } from '../../../test/support/TestPhone';
import { startWorkspace, type Workspace } from '../../../test/support/workspace';

const customerName = 'Zoë & Jørgen';
const devices = [
  { name: 'A-KIOSK' },
  { name: 'KIOSK-2' },
  { name: 'KIOSK' },
  { name: 'AA-LOBBY', signedInUser: 'kiosk.admin', ipAddress: '172.31.9.14' },
  { name: 'AB-LOBBY', signedInUser: 'Kiosk', ipAddress: '172.31.9.1' },
  { name: 'Straße-Łódź', serialNumber: 'QX7-ZZ91' },
  { name: 'ΟΔΟΣ 微信', remoteId: '731904256' },
  { name: 'TILL_50%', remoteId: '1 640 228 573' },
  { name: "O'NEIL-PC", signedInUser: 'CORP\\o"neil' },
  { name: 'TILL-500' },
];

/** The expected names are in order. */
const cases: [behavior: string, kind: RecordKind, query: string, expected: string[]][] = [
  [
    'ranks the name above other fields',
    'device',
    'kiosk',
    ['KIOSK', 'KIOSK-2', 'A-KIOSK', 'AB-LOBBY', 'AA-LOBBY'],
  ],
  ['ranks a whole field above part of one', 'device', '172.31.9.1', ['AB-LOBBY', 'AA-LOBBY']],
  ['matches inside a name', 'device', 'obb', ['AA-LOBBY', 'AB-LOBBY']],
  ['matches two characters', 'device', 'bb', ['AA-LOBBY', 'AB-LOBBY']],
  ['matches the last two characters of a word', 'device', 'by', ['AA-LOBBY', 'AB-LOBBY']],
  ['matches words in any order and field', 'device', '  jorgen   ab- LOBBY ', ['AB-LOBBY']],
  ['matches a word of one character', 'device', 'till %', ['TILL_50%']],
  ['needs every word', 'device', 'kiosk till', []],
  ['does not match across two fields', 'device', 'lobbyzoe', []],
  ['folds letters that have no accent to remove', 'device', 'STRASSE-LODZ', ['Straße-Łódź']],
  ['folds the query', 'device', 'KÏÖSK–2', ['KIOSK-2']],
  ['folds Greek', 'device', 'οδός', ['ΟΔΟΣ 微信']],
  ['matches Chinese', 'device', '微信', ['ΟΔΟΣ 微信']],
  ['matches a serial number', 'device', 'qx7-zz', ['Straße-Łódź']],
  ['matches a remote id typed with spaces', 'device', '731 904 256', ['ΟΔΟΣ 微信']],
  ['matches part of a remote id typed with spaces', 'device', '731 904 2', ['ΟΔΟΣ 微信']],
  ['matches a remote id stored with spaces', 'device', '1640228573', ['TILL_50%']],
  ['takes % as text', 'device', '50%', ['TILL_50%']],
  ['takes _ as text', 'device', 'till_', ['TILL_50%']],
  ['takes an apostrophe as text', 'device', "o'n", ["O'NEIL-PC"]],
  ["accepts a phone keyboard's apostrophe", 'device', 'o’neil', ["O'NEIL-PC"]],
  ['takes a backslash and a quotation mark as text', 'device', 'p\\o"', ["O'NEIL-PC"]],
  ['takes query operators as text', 'device', "kiosk:* | !(till) & '\\", []],
  ['matches nothing with only accents', 'device', '\u0301\u0301', []],
  ['matches a customer', 'customer', 'zoe & jorgen', [customerName]],
  [
    "matches an alert's device, newest first",
    'alert',
    'kiosk',
    ['Fan stopped again', 'Fan stopped', 'Old fan'],
  ],
  ['ranks a whole title above a newer one', 'alert', 'fan stopped', ['Fan stopped', 'Fan stopped again']],
  ['matches a ticket number', 'ticket', '4021', ['Badge reader', 'Order 40217']],
  ['matches a ticket number after #', 'ticket', '#4021', ['Badge reader', 'Order 40217']],
  ['matches a subject', 'ticket', 'reader badge', ['Badge reader']],
  ["matches a job's label and device", 'job', 'kiosk flush', ['Flush DNS']],
  ["matches a notification's body", 'notification', 'paper', ['Assigned to you']],
];

let workspace: Workspace;
let phone: TestPhone;

beforeAll(async () => {
  workspace = await startWorkspace({ fleetSize: 0, hasBackgroundWork: false });
  const { database, fleet, technician } = workspace;
  const groupId = fleet.controls.addGroup(customerName).id;
  for (const { name } of devices) fleet.controls.addDevice({ name, groupId });
  await workspace.reconcile();
  for (const device of devices) {
    const fields = { ipAddress: null, serialNumber: null, signedInUser: null, remoteId: null, ...device };
    const searchText = buildSearchText('device', { ...fields, customerName });
    await database
      .updateTable('devices')
      .set({ ...fields, searchText })
      .where('name', '=', device.name)
      .execute();
  }

  const kiosk = await workspace.findDevice('KIOSK');
  const now = new Date();
  await insertAlert(workspace, kiosk, { title: 'Fan stopped', subject: '1', createdAt: subDays(now, 20) });
  await insertAlert(workspace, kiosk, { title: 'Fan stopped again', subject: '2' });
  await insertAlert(workspace, kiosk, { title: 'Old fan', subject: '3', createdAt: subDays(now, 90) });
  await insertTicket(workspace, kiosk, { subject: 'Badge reader', number: 4021, updatedAt: subDays(now, 1) });
  await insertTicket(workspace, kiosk, { subject: 'Order 40217', number: 5000 });
  await insertJob(workspace, kiosk);
  const text = { title: 'Assigned to you', body: 'Paper jam' };
  await database
    .insertInto('notifications')
    .values({
      ...text,
      accountId: technician.id,
      severity: 'info',
      targetType: 'device',
      targetId: kiosk.id,
      deviceId: kiosk.id,
      groupId: kiosk.groupId,
      createdAt: now,
      searchText: buildSearchText('notification', text),
    })
    .execute();

  phone = await TestPhone.start(technician);
  await phone.synchronize();
});

afterAll(() => workspace.stop());

function getName(record: RecordsByKind[RecordKind]) {
  return 'name' in record
    ? record.name
    : 'title' in record
      ? record.title
      : 'label' in record
        ? record.label
        : record.subject;
}

const searchers = {
  // One record a page, so that every case also crosses the cursor.
  PostgreSQL: (kind: RecordKind, query: string) =>
    listAllPages<RecordsByKind[RecordKind]>(
      async (cursor) => (await workspace.technician.search({ query, kind, cursor, limit: 1 }))[`${kind}s`],
    ),
  SQLite: (kind: RecordKind, query: string) => phone.store.searchRecords(kind, query, 50),
};

describe.each(Object.entries(searchers))('search in %s', (_databaseName, search) => {
  test.each(cases)('%s', async (_behavior, kind, query, expected) => {
    expect((await search(kind, query)).map(getName)).toEqual(expected);
  });
});

// With so low a limit, a name that starts with the query ends the search early.
test.each(cases)('the best match alone in SQLite: %s', async (_behavior, kind, query, expected) => {
  expect((await phone.store.searchRecords(kind, query, 1)).map(getName)).toEqual(expected.slice(0, 1));
});
