import { buildRequest, type EndpointName } from '@handrail/contract';
import { subMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { createSession } from '../../src/features/auth/createSession';
import { generateToken } from '../../src/features/auth/tokens';
import { buildInput } from './support/buildInput';
import { listEndpointNames } from './support/inputFields';
import { insertRecords } from './support/insertRecords';
import { selectToken, sendRequest } from './support/requests';
import { startSharedWorkspace } from './support/startSharedWorkspace';

const workspace = await startSharedWorkspace();
const { database, clock, admin } = workspace;
const records = await insertRecords(workspace, await workspace.findDevice('SRV-DC-01'), admin);
const protectedNames = listEndpointNames(({ permission }) => permission !== 'public');
const pollNames = ['pollNotifications', 'markNotificationsAnnounced'];

/** The protected endpoints that answer with anything but 401. */
async function listOpenedEndpoints(tokens: { accessToken?: string; pollToken?: string }) {
  const openedNames: EndpointName[] = [];
  for (const name of protectedNames) {
    const options = { baseUrl: workspace.apiUrl, token: selectToken(name, tokens) };
    const { status } = await sendRequest(buildRequest(name, buildInput(name, records), options));
    if (status !== 401) openedNames.push(name);
  }
  return openedNames;
}

function createAdminSession({ ageMinutes = 0, days = 1 } = {}) {
  const now = subMinutes(clock.getTime(), ageMinutes);
  return createSession(database, { accountId: admin.id, phoneName: null, now, days });
}

test('only these endpoints are public', () => {
  expect(listEndpointNames(({ permission }) => permission === 'public').sort()).toEqual([
    'getLiveness',
    'getReadiness',
    'redirectToApp',
    'refreshTokens',
    'setPassword',
    'signIn',
    'signOut',
  ]);
});

test('a live session opens every protected endpoint', async () => {
  expect(await listOpenedEndpoints(await workspace.viewer.getTokens())).toEqual(protectedNames);
});

test('a request without a token opens nothing', async () => {
  expect(await listOpenedEndpoints({})).toEqual([]);
});

test('an invented token opens nothing', async () => {
  expect(await listOpenedEndpoints({ accessToken: generateToken(), pollToken: generateToken() })).toEqual([]);
});

test('a session that signed out opens nothing', async () => {
  const tokens = await createAdminSession();
  await admin.signOut({}, { token: tokens.accessToken });

  expect(await listOpenedEndpoints(tokens)).toEqual([]);
});

test('an expired session opens nothing, although its access token is new', async () => {
  expect(await listOpenedEndpoints(await createAdminSession({ days: 0 }))).toEqual([]);
});

test('an expired access token opens nothing', async () => {
  const { accessToken } = await createAdminSession({ ageMinutes: 15 });

  expect(await listOpenedEndpoints({ accessToken })).toEqual([]);
});

test('a disabled account opens nothing, even while its session is still stored', async () => {
  const account = await workspace.createAccount({ role: 'admin' });
  await database
    .updateTable('accounts')
    .set({ disabledAt: clock.getTime() })
    .where('id', '=', account.id)
    .execute();

  expect(await listOpenedEndpoints(await account.getTokens())).toEqual([]);
});

test('a refresh token opens nothing as a bearer token', async () => {
  const { refreshToken } = await createAdminSession();

  expect(await listOpenedEndpoints({ accessToken: refreshToken, pollToken: refreshToken })).toEqual([]);
});

test('the poll token opens only the poll', async () => {
  const { pollToken } = await createAdminSession();

  expect(await listOpenedEndpoints({ accessToken: pollToken, pollToken })).toEqual(pollNames);
});
