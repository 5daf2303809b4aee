import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { pick } from 'es-toolkit';
import { execa } from 'execa';
import { databaseName } from '../../../app/src/session/storage/sessionDatabase';
import { saveRecentConnection } from '../../../app/src/workspace/recentConnections';
import { seedWorkspace } from '../../../dev/seed/seedWorkspace';
import { startWorkspace } from '../support/workspace';
import { countUserRows } from './countUserRows';
import { createPhone, draftKey, getFormatFile, workspaceHost, type Recording } from './storedFormat';

const { version } = JSON.parse(await readFile('server/package.json', 'utf8'));
const workspace = await startWorkspace({ fleetSize: 11, hasBackgroundWork: false });
const { admin, technician, helpdesk, viewer, database, services, fleet } = workspace;

async function fillWorkspace() {
  await seedWorkspace({ services, fleet, accounts: { admin, technician, helpdesk, viewer } });
  await database
    .deleteFrom('readings')
    .where('sampledAt', '<', new Date(Date.now() - 1800_000).toISOString())
    .execute();
  await admin.addFavorite({ deviceId: '1' });
  await admin.createScript({ name: 'Check uptime', shell: 'sh', supportedOs: ['linux'], source: 'uptime' });
  await admin.createNote({ deviceId: '1', body: 'Überwachung 微信' });
}

async function recordReads() {
  const reads: Recording['reads'] = [];
  async function recordRead(name, input = {}) {
    const response = await admin[name](input);
    reads.push({ name, input, response });
    return response;
  }
  for (const name of [
    'listCustomers',
    'listAlerts',
    'listNotifications',
    'listFavorites',
    'listScripts',
    'getThresholds',
  ]) {
    await recordRead(name);
  }
  for (const { id } of (await recordRead('listDevices')).items) {
    await recordRead('listNotes', { deviceId: id });
    await recordRead('getDeviceMonitoring', { id });
  }
  for (const { id } of (await recordRead('listTickets')).items)
    await recordRead('listTicketMessages', { ticketId: id });
  for (const { id } of (await recordRead('listJobs')).items) await recordRead('getJob', { id });
  return reads;
}

async function recordPhone() {
  const { phone, manager, waitForState, openPhoneWorkspace, readOwnData } = createPhone(workspace.apiUrl);
  const stopSession = manager.start();
  await waitForState('signedOut');
  await manager.preferences.update({ signInDuration: '30d', viewer: 'companion' });
  await manager.signIn({ workspaceHost, email: admin.email, password: admin.password });
  await manager.setLockEnabled(true);
  const { store, callEndpoint } = await openPhoneWorkspace();
  await callEndpoint('listDevices', {});
  await saveRecentConnection(store, {
    deviceId: '1',
    viewer: 'alternative',
    connectedAt: new Date().toISOString(),
  });
  await store.saveLocalValue(draftKey, 'An unsent note');
  const phoneData = await readOwnData();
  await writeFile(getFormatFile(version, 'phone.sqlite'), await phone.controls.exportDatabase(databaseName));
  stopSession();
  return {
    phoneData,
    phoneState: pick(phone.getState(), ['secureItems', 'preferencesText', 'databaseKeyHashes']),
  };
}

async function recordDatabase() {
  const { stdout } =
    await execa`pg_dump --no-owner --no-privileges --rows-per-insert=500 ${workspace.connection.connectionString}`;
  // Without psql's meta-commands, the dump is plain SQL that any client can run.
  await writeFile(getFormatFile(version, 'database.sql'), stdout.replace(/^\\(un)?restrict .*\n/gm, ''));
}

try {
  await mkdir(new URL(version, import.meta.url), { recursive: true });
  await fillWorkspace();
  const recording: Recording = {
    ...(await recordPhone()),
    reads: await recordReads(),
    rowCounts: await countUserRows(database),
    recordedAt: new Date().toISOString(),
  };
  await writeFile(getFormatFile(version, 'expected.json'), `${JSON.stringify(recording)}\n`);
  await recordDatabase();
} finally {
  await workspace.stop();
}
