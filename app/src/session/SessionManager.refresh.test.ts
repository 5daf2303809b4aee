import { MalformedResponseError } from '@handrail/contract';
import { waitFor } from '@testing-library/react-native';
import { launchSession } from '../../test/launchSession';
import { SessionClosedError, SessionSaveError, UnreachableError } from './errors';

const refreshRequest = 'POST /auth/refresh';

test('five requests refused together and a sixth refused later share one refresh', async () => {
  const app = await launchSession();
  const session = await app.signIn();
  app.expireAccessToken();
  const releaseSixth = app.holdResponses(/^GET \/me\/security/, 1);
  const sixthCall = session.callEndpoint('getAccountSecurity', {});
  await app.waitForRequest('GET /me/security');

  await Promise.all(Array.from({ length: 5 }, () => session.callEndpoint('getProfile', {})));
  releaseSixth();

  await expect(sixthCall).resolves.toMatchObject({ requiresCode: false });
  expect(app.countRequests(refreshRequest)).toBe(1);
  expect(app.manager.state.getState().status).toBe('active');
});

test('rotated tokens survive a relaunch', async () => {
  const app = await launchSession();
  const session = await app.signIn();
  app.expireAccessToken();
  await session.refreshProfile();

  await (await app.relaunch().waitForSession()).refreshProfile();

  expect(app.countRequests(refreshRequest)).toBe(1);
});

const unavailableProblem = {
  title: 'Unavailable',
  status: 503,
  code: 'databaseUnavailable',
  detail: 'Try later',
};

test.each([
  ['a lost response', { dropsResponse: true }, UnreachableError],
  ['a 503', { response: { status: 503, body: JSON.stringify(unavailableProblem) } }, 'Try later'],
  [
    "a captive portal's page",
    { response: { status: 200, body: '<html>Wi-Fi</html>' } },
    MalformedResponseError,
  ],
  ["a proxy's 401 page", { response: { status: 401, body: '<html>Denied</html>' } }, MalformedResponseError],
])(
  'a refresh that gets %s fails the call and keeps the session',
  async (_description, fault, expectedError) => {
    const app = await launchSession();
    const session = await app.signIn();
    app.expireAccessToken();
    app.gateway.addFault({ request: /refresh/, count: 1, ...fault });

    await expect(session.refreshProfile()).rejects.toThrow(expectedError);
    await expect(session.refreshProfile()).resolves.toBeUndefined();
  },
);

test('tokens that could not be saved are not used, so the saved ones stay valid', async () => {
  const app = await launchSession();
  const session = await app.signIn();
  app.expireAccessToken();
  app.phone.controls.setDiskFull(true);
  await expect(session.refreshProfile()).rejects.toThrow(SessionSaveError);
  await expect(session.refreshProfile()).rejects.toThrow(SessionSaveError);

  const nextSession = await app.relaunch({ isDiskFull: false }).waitForSession();

  await expect(nextSession.refreshProfile()).resolves.toBeUndefined();
});

test('a phone that was signed out remotely tries one refresh and wipes itself', async () => {
  const app = await launchSession();
  const session = await app.signIn();
  const [phoneSession] = await app.listPhoneSessions();
  await app.workspace.technician.endSession({ id: phoneSession!.id });

  await expect(session.refreshProfile()).rejects.toThrow(SessionClosedError);

  expect(app.manager.state.getState()).toEqual({ status: 'signedOut', reason: 'revoked' });
  expect(app.countRequests(refreshRequest)).toBe(1);
  await app.expectWiped();
});

test('a 403 refreshes the permissions, which the next launch starts with', async () => {
  const app = await launchSession();
  const { database, admin } = app.workspace;
  const session = await app.signIn(admin);
  const savedCiphertext = app.phone.getState().secureItems.session;
  await database.updateTable('accounts').set({ role: 'viewer' }).where('id', '=', admin.id).execute();

  await expect(session.callEndpoint('updateWorkspacePolicy', {})).rejects.toThrow(
    "You don't have permission",
  );

  await waitFor(() => expect(app.phone.getState().secureItems.session).not.toBe(savedCiphertext));
  const { profile } = await app.relaunch().waitForSession();
  expect(profile.getState().permissions).toContainEqual({ key: 'workspace.update', allowed: false });
});

test('a late profile does not replace the answer to a later request', async () => {
  const app = await launchSession();
  const session = await app.signIn();
  let releaseResponse!: () => void;
  app.gateway.addFault({
    request: /^GET \/me$/,
    count: 1,
    holdUntil: new Promise<void>((resolve) => (releaseResponse = resolve)),
    transformBody: (body) => body.replace('"requireLock":true', '"requireLock":false'),
  });
  const slowRefresh = session.refreshProfile();
  await app.waitForRequest('GET /me');
  await app.workspace.admin.updateWorkspacePolicy({ requireLock: true });
  await session.refreshProfile();

  releaseResponse();
  await slowRefresh;

  expect(session.profile.getState().policy.requireLock).toBe(true);
});
