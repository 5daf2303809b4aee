import { screen, waitFor } from '@testing-library/react-native';
import { insertJob } from '../../../server/test/support/records';
import { createRecords } from '../../test/createRecords';
import { insertNotification } from '../../test/insertNotification';
import { launchApp } from '../../test/launchApp';

const enumFields =
  /^(status|state|severity|priority|platform|cause|actionKey|outputState|targetType|shell|supportedOs|allowedStatuses|kind)$/;

/** A `JSON.parse` reviver that replaces each enum value, also in a sync column, and adds a field to each object. */
function addUnknownValues(field: string, value: unknown): unknown {
  if (Array.isArray(value)) return value.map((element) => addUnknownValues(field, element));
  if (typeof value === 'string' && enumFields.test(field)) return 'addedLater';
  return typeof value === 'object' && value !== null ? { ...value, addedField: [] } : value;
}

function transformSyncPage(body: string) {
  const page = JSON.parse(body);
  for (const group of page.changed)
    group.columns = JSON.parse(JSON.stringify(group.columns), addUnknownValues);
  page.changed.unshift({ kind: 'invoice', columns: { id: ['1'] } });
  page.removed.push({ kind: 'invoice', id: '2' });
  return JSON.stringify({ ...page, addedField: [] });
}

async function signInToNewerServer() {
  const app = await launchApp();
  const { workspace, gateway } = app;
  const records = await createRecords(workspace);
  const job = await insertJob(workspace, records.device, {
    createdAt: workspace.clock.getTime().toISOString(),
  });
  await insertNotification(workspace, 'Disk is almost full');
  gateway.addFault({ request: /^GET \/sync/, transformBody: transformSyncPage });
  gateway.addFault({
    request: /^GET /,
    transformBody: (body) => JSON.stringify(JSON.parse(body, addUnknownValues)),
  });
  await app.signIn(workspace.technician);
  return { app, records: { ...records, job } };
}

test.each([
  ['Devices', 'ACCOUNTS-01'],
  ['Jobs', 'Flush DNS'],
])('the %s list loads, and shows an unknown status as Unknown', async (title, expectedText) => {
  const { app } = await signInToNewerServer();
  await app.openMoreItem(title);
  await screen.findAllByText(expectedText);
  expect(screen.getAllByText('Unknown')).not.toHaveLength(0);
});

test.each([
  ['device', 'Volumes'],
  ['alert', 'CPU is high'],
  ['ticket', 'The tray is empty.'],
  ['job', 'No output'],
] as const)('the %s screen loads, and shows an unknown value as Unknown', async (kind, expectedText) => {
  const { app, records } = await signInToNewerServer();
  await app.openRecord(kind, records[kind].id);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getAllByText('Unknown')).not.toHaveLength(0);
});

test('a notification about an unknown kind of record is marked read and opens nothing', async () => {
  const { app } = await signInToNewerServer();
  await app.openTab('Notifications');
  await app.pressButton(/Disk is almost full/);
  expect(await screen.findByText('All read')).toBeOnTheScreen();
});

test('sync skips an unknown kind of record and stores records that have unknown values', async () => {
  const { app } = await signInToNewerServer();
  await app.pullToRefresh();
  // The cursor is saved after the records of its page.
  await waitFor(() => expect(app.gateway.requests).toContainEqual(expect.stringContaining('/sync?cursor=')));
  await app.controlPhone((controls) => controls.setNetworkConnected(false));
  await app.openTab('Search');
  await app.fillField('Search the workspace', 'cannot print');
  expect(await screen.findByText('Cannot print')).toBeOnTheScreen();
  expect(screen.getByText('Unknown')).toBeOnTheScreen();
});
