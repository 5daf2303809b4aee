import { once } from 'node:events';
import { connect } from 'node:net';
import { countBy, range } from 'es-toolkit';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';

const test = createWorkspaceTest({ settings: { requestsPerMinute: 3 }, hasBackgroundWork: false });

function fetchProfile(apiUrl: string, token: string) {
  return fetch(`${apiUrl}/me`, { headers: { Authorization: `Bearer ${token}` } });
}

test('a session past its limit gets a 429 problem with Retry-After', async ({
  workspace: { apiUrl, viewer },
}) => {
  await Promise.all(range(3).map(() => viewer.getProfile({})));

  const response = await fetchProfile(apiUrl, (await viewer.getTokens()).accessToken);

  expect(await response.json()).toMatchObject({ status: 429, code: 'tooManyRequests' });
  expect(response.headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
});

test("one session's limit does not stop a colleague at the same address", async ({
  workspace: { viewer, admin },
}) => {
  await Promise.allSettled(range(40).map(() => viewer.getProfile({})));

  expect((await admin.getProfile({})).user.id).toBe(admin.id);
});

test('a new token for each request meets the limit of the address', async ({ workspace: { apiUrl } }) => {
  const responses = await Promise.all(range(35).map((index) => fetchProfile(apiUrl, `token-${index}`)));

  expect(countBy(responses, ({ status }) => status)).toEqual({ 401: 30, 429: 5 });
});

test('a request whose client has already disconnected is no server error', async ({ workspace }) => {
  const socket = connect(Number(new URL(workspace.apiUrl).port), '127.0.0.1');
  await once(socket, 'connect');

  // The server shares this thread, so it reads the request only after the reset.
  socket.write('POST /auth/login HTTP/1.1\r\nHost: localhost\r\n\r\n');
  socket.resetAndDestroy();
  await workspace.viewer.getProfile({});

  expect(workspace.logs.join()).not.toContain('Request failed');
});
