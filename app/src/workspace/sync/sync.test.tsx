import { screen, waitFor } from '@testing-library/react-native';
import { createRecords } from '../../../test/createRecords';
import { launchApp } from '../../../test/launchApp';

type App = Awaited<ReturnType<typeof launchApp>>;

const syncRequest = /^GET \/sync/;
const serverError = {
  status: 500,
  body: '{"title":"Error","status":500,"code":"internal","detail":"Failed"}',
};

function listSyncRequests(app: App) {
  return app.gateway.requests.filter((request) => syncRequest.test(request));
}

async function returnToApp(app: App) {
  await app.controlPhone((controls) => controls.moveToBackground());
  await app.controlPhone((controls) => controls.moveToForeground());
}

/** Syncs run one at a time, so the second request proves that the first sync has been saved. */
async function waitForSync(app: App) {
  for (let round = 0; round < 2; round += 1) {
    const requestCount = listSyncRequests(app).length;
    await returnToApp(app);
    await waitFor(() => expect(listSyncRequests(app).length).toBeGreaterThan(requestCount));
  }
}

async function searchOffline(app: App, query: string) {
  await app.controlPhone((controls) => controls.setNetworkConnected(false));
  await app.openTab('Search');
  await app.fillField('Search the workspace', query);
}

test('an app that is killed while it saves its first sync finishes it after a relaunch', async () => {
  const app = await launchApp();
  // Only the sync may write to the store, so that the third write falls between its customers and its devices.
  app.gateway.addFault({ request: /^GET /, response: serverError });
  await app.signIn(app.workspace.technician);
  await waitFor(() => expect(listSyncRequests(app)).toHaveLength(1));
  app.gateway.clearFaults();
  app.gateway.addFault({ request: /^GET (?!\/sync)/, response: serverError });
  await app.controlPhone((controls) => controls.killAtWrite(3));
  await app.pullToRefresh();
  await waitFor(() => expect(app.phone.getState().isKilled).toBe(true));

  app.relaunch();
  await app.findTab('Search');
  await waitForSync(app);
  await searchOffline(app, 'srv-web');

  expect(listSyncRequests(app).slice(0, 3)).toEqual(['GET /sync', 'GET /sync', 'GET /sync']);
  expect(await screen.findByText('SRV-WEB-01')).toBeOnTheScreen();
});

test('a relaunch asks only for changes', async () => {
  const app = await launchApp({ role: 'technician' });
  await waitForSync(app);
  app.relaunch();
  await app.findTab('Search');
  await waitForSync(app);

  expect(listSyncRequests(app).filter((request) => !request.includes('cursor='))).toHaveLength(1);
});

test('the warning about a full disk goes once the store can be written again', async () => {
  const app = await launchApp({ role: 'technician' });
  await app.controlPhone((controls) => controls.setDiskFull(true));
  await returnToApp(app);
  await screen.findByText(/^Can't save to this phone/);

  await app.controlPhone((controls) => controls.setDiskFull(false));
  await returnToApp(app);

  await waitFor(() => expect(screen.queryAllByText(/^Can't save to this phone/).length).toBe(0));
});

test('a store that is found corrupt while in use is filled again', async () => {
  const app = await launchApp({ role: 'technician' });
  await waitForSync(app);
  await app.controlPhone((controls) => controls.corruptDatabases());
  await returnToApp(app);
  await waitFor(() =>
    expect(listSyncRequests(app).filter((request) => request === 'GET /sync')).toHaveLength(2),
  );
  await waitForSync(app);
  await searchOffline(app, 'srv-web');

  expect(await screen.findByText('SRV-WEB-01')).toBeOnTheScreen();
});

test('the app reconnects although the system never reports that the network is back', async () => {
  const app = await launchApp({ role: 'technician' });
  jest.spyOn(app.phone.ports.connectivity, 'isConnected').mockReturnValue(false);
  app.gateway.addFault({ request: /./, dropsResponse: true });
  await returnToApp(app);
  await screen.findByText(/^You're offline/);
  // The launch and the return to the app sent one each, so a third is a retry.
  await waitFor(() =>
    expect(app.gateway.requests.filter((request) => request === 'GET /me').length).toBeGreaterThan(2),
  );

  app.gateway.clearFaults();

  await waitFor(() => expect(screen.queryAllByText(/^You're offline/).length).toBe(0));
});

test('a list that sync stores completely is shown as empty when its request gets no answer', async () => {
  const app = await launchApp({ role: 'technician' });
  await waitForSync(app);
  const alertsRequest = /^GET \/alerts\?.*deviceId=/;
  app.gateway.addFault({ request: alertsRequest, dropsResponse: true });

  await app.openRecord('device', (await app.workspace.findDevice('SRV-DC-01')).id);
  await waitFor(() => expect(app.gateway.requests).toContainEqual(expect.stringMatching(alertsRequest)));

  expect(await screen.findByText('No open alerts')).toBeOnTheScreen();
});

describe('the thread of an assigned ticket', () => {
  function listThreadRequests(app: App) {
    return app.gateway.requests.filter((request) => request.endsWith('/messages'));
  }

  /** A new favorite is prefetched after the threads, so its request proves that they are stored. */
  async function waitForPrefetch(app: App, deviceName: string) {
    await waitForSync(app);
    const { id } = await app.workspace.findDevice(deviceName);
    await app.workspace.technician.addFavorite({ deviceId: id });
    while (!app.gateway.requests.includes(`GET /devices/${id}/services`)) await waitForSync(app);
  }

  async function launchWithPrefetchedThread() {
    const app = await launchApp({ workspaceOptions: { fleetSize: 11 } });
    const { technician } = app.workspace;
    const { ticket } = await createRecords(app.workspace);
    await technician.createTicket({ customerId: ticket.customerId, subject: 'Unassigned' });
    await technician.updateTicket({ id: ticket.id, assigneeId: technician.id });
    await app.signIn(technician);
    await waitForPrefetch(app, 'SRV-DC-01');
    return { app, ticket };
  }

  test('is readable offline with its latest message, without having been opened', async () => {
    const { app, ticket } = await launchWithPrefetchedThread();
    await app.workspace.admin.createTicketMessage({ ticketId: ticket.id, kind: 'note', body: 'Use tray 2.' });
    // The first run may have read its tickets before the sync of the new message.
    await waitForPrefetch(app, 'SRV-WEB-01');
    await waitForPrefetch(app, 'ACCOUNTS-01');

    await app.controlPhone((controls) => controls.setNetworkConnected(false));
    await app.openRecord('ticket', ticket.id);

    expect(await screen.findByText('Use tray 2.')).toBeOnTheScreen();
  });

  test('is the only one fetched, and not again after a relaunch', async () => {
    const { app, ticket } = await launchWithPrefetchedThread();

    app.relaunch();
    await app.findTab('Search');
    await waitForPrefetch(app, 'SRV-WEB-01');

    expect(listThreadRequests(app)).toEqual([`GET /tickets/${ticket.id}/messages`]);
  });
});
