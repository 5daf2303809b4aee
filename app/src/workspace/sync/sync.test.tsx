import { screen, waitFor } from '@testing-library/react-native';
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
