import { endpoints, recordKinds, type EndpointName } from '@handrail/contract';
import { omit, uniq } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { runDelivery } from '../support/features/deliveryTest';
import { notifyAccounts } from '../support/features/notifications';
import { raiseAlert } from '../support/features/raiseAlert';
import { deliverMail } from '../support/features/tickets';
import { customerIdFields, listEndpointNames } from './support/inputFields';
import { insertRecords, type Records } from './support/insertRecords';
import { callEndpoint } from './support/requests';
import { startSharedWorkspace } from './support/startSharedWorkspace';

const workspace = await startSharedWorkspace();
const { admin, clock, mailSink, ntfySink } = workspace;
const { controls } = workspace.fleet;
const ownDevice = await workspace.findDevice('SRV-DC-01');
const hiddenDevice = await workspace.findDevice('RECEPTION-01');
const hiddenText = /Contoso|Fabrikam|RECEPTION-01/;

// A fixed time makes two reads of the same state equal.
vi.spyOn(clock, 'getTime').mockReturnValue(clock.getTime());

function createNorthwindAdmin() {
  return workspace.createAccount({ role: 'admin', customerIds: [ownDevice.customerId] });
}

async function addNorthwindDevice(name: string) {
  controls.addDevice({ name });
  await workspace.reconcile();
  return workspace.findDevice(name);
}

function moveToHiddenCustomer({ fleetId }: { fleetId: string }) {
  controls.updateDevice(fleetId, { groupId: hiddenDevice.groupFleetId });
  return workspace.reconcile();
}

/** The body of every GET endpoint and of several searches, without the sync cursor, which is random. */
async function readEverything(records: Records) {
  const bodies: Record<string, string> = {};
  for (const name of listEndpointNames(({ method }) => method === 'GET')) {
    bodies[name] = (await callEndpoint(workspace, name, records)).body.replace(/"cursor":".*?"/, '');
  }
  for (const query of ['record', 'contoso', '-01', 'disk']) {
    bodies[`search ${query}`] = (
      await callEndpoint(workspace, 'search', records, { query, limit: 200 })
    ).body;
  }
  return bodies;
}

function listMatchingReads(bodies: Record<string, string>, pattern: RegExp) {
  return Object.keys(bodies).filter((name) => pattern.test(bodies[name]!));
}

test('no read changes when every kind of write happens at a hidden customer', async () => {
  const caller = await createNorthwindAdmin();
  const records = await insertRecords(workspace, ownDevice, caller);
  // The first read of a device's health stores a reading.
  await readEverything(records);
  const previousBodies = await readEverything(records);
  const { cursor } = await caller.getChanges({});

  await insertRecords(workspace, hiddenDevice, caller);
  const hiddenRecords = await insertRecords(workspace, hiddenDevice, admin);
  for (const name of uniq(customerIdFields.map((field) => field.name))) {
    await callEndpoint(workspace, name, hiddenRecords);
  }
  await raiseAlert(workspace, { deviceName: 'SRV-BUILD-01' });
  await deliverMail(workspace, { from: 'stranger@elsewhere.example' });

  // `insertRecords` also adds a script and a session, which belong to no customer.
  const unscopedNames = ['listScripts', 'listSessions'];
  expect(omit(await readEverything(records), unscopedNames)).toEqual(omit(previousBodies, unscopedNames));
  expect(await caller.getChanges({ cursor })).toMatchObject({ fullSync: null, removed: [], changed: [] });
});

test('no read names a hidden customer or its device', async () => {
  const caller = await createNorthwindAdmin();
  await insertRecords(workspace, hiddenDevice, caller);
  const bodies = await readEverything(await insertRecords(workspace, ownDevice, caller));

  expect(listMatchingReads(bodies, /Northwind/)).toEqual(
    expect.arrayContaining([
      'getOverview',
      'getChanges',
      'search record',
      'pollNotifications',
      'listFavorites',
    ]),
  );
  expect(listMatchingReads(bodies, hiddenText)).toEqual([]);
});

test("a cursor from the middle of another customer's records leads to none of them", async () => {
  const caller = await createNorthwindAdmin();
  const records = await insertRecords(workspace, ownDevice, caller);
  for (const deviceName of ['SRV-SQL-01', 'SRV-BUILD-01']) {
    await raiseAlert(workspace, { deviceName });
    for (const owner of [caller, admin])
      await insertRecords(workspace, await workspace.findDevice(deviceName), owner);
  }
  await insertRecords(workspace, hiddenDevice, caller);
  const hiddenRecords = await insertRecords(workspace, hiddenDevice, admin);
  await callEndpoint(workspace, 'createTicketMessage', hiddenRecords);
  const pagedNames = listEndpointNames(({ input }) => 'cursor' in input.shape && !('kind' in input.shape));
  const requests: { name: EndpointName; fields?: object }[] = [
    ...pagedNames.map((name) => ({ name })),
    ...recordKinds.map((kind) => ({ name: 'search' as const, fields: { kind, query: 'a e' } })),
  ];

  for (const { name, fields } of requests) {
    const firstPage = await callEndpoint(workspace, name, hiddenRecords, { ...fields, limit: 1 });
    const nextPage = { ...fields, limit: 200, cursor: /cursor":"(.+?)"/i.exec(firstPage.body)![1] };
    expect
      .soft((await callEndpoint(workspace, name, hiddenRecords, nextPage)).body, name)
      .toMatch(hiddenText);
    expect.soft(await callEndpoint(workspace, name, records, nextPage), name).toEqual({
      status: 200,
      body: expect.not.stringMatching(hiddenText),
    });
  }
});

test("e-mail and ntfy carry only the alerts of a person's own customers", async () => {
  const caller = await createNorthwindAdmin();
  const { ntfySubscription } = await caller.updateNotificationSettings({ email: true, ntfy: true });
  await addNorthwindDevice('OWN-01');
  controls.addDevice({ name: 'HIDDEN-01', groupId: controls.findGroup('Fabrikam Engineering').id });
  await workspace.reconcile();

  for (const deviceName of ['OWN-01', 'HIDDEN-01']) await raiseAlert(workspace, { deviceName });
  await runDelivery(workspace);

  const title = 'OWN-01: Low disk space on C:';
  expect(mailSink.messages.filter(({ to }) => to === caller.email)).toMatchObject([{ subject: title }]);
  expect(ntfySink.messages.filter(({ topic }) => topic === ntfySubscription!.topic)).toMatchObject([
    { title },
  ]);
});

describe('after a device moves to a hidden customer', () => {
  test('only what people wrote in its tickets still names it', async () => {
    const device = await addNorthwindDevice('MOVED-01');
    const records = await insertRecords(workspace, device, await createNorthwindAdmin());
    expect(listMatchingReads(await readEverything(records), /MOVED-01/)).toContain('getTicket');

    await moveToHiddenCustomer(device);

    expect(listMatchingReads(await readEverything(records), /MOVED-01|Contoso/)).toEqual([
      'listTicketMessages',
    ]);
  });

  test('a bulk run lists it neither as a job nor as skipped', async () => {
    const caller = await createNorthwindAdmin();
    const movedDevices = [await addNorthwindDevice('MOVED-02'), await workspace.findDevice('LT-SALES-01')];
    const deviceIds = [ownDevice, ...movedDevices].map(({ id }) => id);
    const batch = await caller.createBatch({ actionKey: 'diagnoseDisk', deviceIds });
    expect(batch).toMatchObject({ jobs: { length: 2 }, skipped: { length: 1 } });

    for (const device of movedDevices) await moveToHiddenCustomer(device);

    expect(await caller.getBatch({ id: batch.id })).toMatchObject({
      jobs: [{ deviceId: ownDevice.id }],
      skipped: [],
    });
  });

  test('mail about it that was already queued is not sent', async () => {
    const caller = await createNorthwindAdmin();
    await caller.updateNotificationSettings({ email: true });
    const device = await addNorthwindDevice('MOVED-03');
    await notifyAccounts(workspace, [{ deviceName: device.name }, { deviceName: ownDevice.name }]);

    await moveToHiddenCustomer(device);
    await runDelivery(workspace);

    expect(mailSink.messages.filter(({ to }) => to === caller.email)).toMatchObject([
      { subject: 'SRV-DC-01 needs attention' },
    ]);
  });

  test("its new customer's people find no link to the old customer or its ticket", async () => {
    const device = await addNorthwindDevice('MOVED-04');
    const alert = await raiseAlert(workspace, { deviceName: device.name });
    await admin.createAlertTicket({ alertId: alert.id });
    const caller = await workspace.createAccount({ role: 'admin', customerIds: [hiddenDevice.customerId] });
    const { ids } = await insertRecords(workspace, hiddenDevice, caller);

    await moveToHiddenCustomer(device);

    const bodies = await readEverything({
      owner: caller,
      ids: { ...ids, device: device.id, alert: alert.id },
    });
    expect(JSON.parse(bodies.getAlert!)).toMatchObject({ customerName: 'Contoso Legal', ticketId: null });
    expect(JSON.parse(bodies.listTimeline!).items).toMatchObject([{ kind: 'alert' }]);
    expect(listMatchingReads(bodies, /"Northwind"/)).toEqual([]);
  });
});

describe.for([
  { state: 'locked', revokeUser: (name: string) => controls.updateUser(name, { locked: true }), kept: [] },
  {
    state: 'deleted',
    revokeUser: (name: string) => controls.removeUser(name),
    kept: ['account.update', 'favorite.update', 'notification.update'],
  },
])('an admin whose MeshCentral user is $state', ({ revokeUser, kept }) => {
  async function createRevokedAdmin() {
    const { name } = controls.addUser(crypto.randomUUID());
    const caller = await workspace.createAccount({ role: 'admin', fleetUserName: name });
    const records = await insertRecords(workspace, ownDevice, caller);
    await deliverMail(workspace, { from: 'stranger@elsewhere.example', subject: 'Record of a stranger' });
    await notifyAccounts(workspace, {
      title: 'Record of the workspace',
      targetType: 'workspace',
      scope: null,
    });
    revokeUser(name);
    await workspace.reconcile();
    return records;
  }

  test('reads no record', async () => {
    const bodies = omit(await readEverything(await createRevokedAdmin()), ['getProfile', 'listSessions']);

    expect(listMatchingReads(bodies, /"id":|Record/)).toEqual([]);
  });

  test(`keeps ${kept.length > 0 ? 'only the permissions for their own account' : 'no permission'}`, async () => {
    const records = await createRevokedAdmin();
    const permissions = new Set<string>();

    for (const name of listEndpointNames(({ permission }) => permission.includes('.'))) {
      const { status } = await callEndpoint(workspace, name, records);
      if (status !== 403) permissions.add(endpoints[name].permission);
    }

    expect([...permissions].sort()).toEqual(kept);
  });
});
