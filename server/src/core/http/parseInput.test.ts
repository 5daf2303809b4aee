import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import type { Workspace } from '../../../test/support/workspace';

const test = createWorkspaceTest({ fleetSize: 11, hasBackgroundWork: false });

/** Sends a POST when there is a `body`. Bypasses the typed client, which cannot form a bad request. */
async function sendRequest({ apiUrl, technician }: Workspace, path: string, body?: string) {
  const { accessToken } = await technician.getTokens();
  const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' };
  return fetch(apiUrl + path, { method: body ? 'POST' : 'GET', headers, body });
}

test.for([
  { field: 'limit', path: '/devices?limit=201' },
  { field: 'limit', path: '/devices?limit=many' },
  { field: 'status.1', path: '/devices?status=online,asleep' },
  { field: 'customerId', path: '/devices?customerId=99999999999999999999' },
  { field: 'query', path: '/devices?query=srv%00' },
  { field: 'body', path: '/devices/1/notes', body: '{"body": 7}' },
  { field: 'body', path: '/devices/1/notes', body: '{"body": "\\ud800"}' },
  { field: 'body', path: '/devices/1/notes', body: '[]' },
])('$path $body is refused, naming $field', async ({ field, path, body }, { workspace }) => {
  const response = await sendRequest(workspace, path, body);
  expect(await response.json()).toMatchObject({ status: 400, code: 'invalidRequest', errors: [{ field }] });
});

test.for([
  { description: 'malformed JSON', status: 400, path: '/devices/1/notes', body: '{"body":' },
  { description: 'a malformed URL', status: 400, path: '/devices/%zz' },
  { description: 'a malformed id', status: 404, path: '/devices/d_81' },
  { description: 'an unknown path', status: 404, path: '/printers' },
])('$description gets problem details with status $status', async ({ status, path, body }, { workspace }) => {
  const response = await sendRequest(workspace, path, body);
  expect(response.status).toBe(status);
  expect(response.headers.get('Content-Type')).toContain('application/problem+json');
});

test('a filter accepts any letter case and spacing', async ({ workspace }) => {
  const response = await sendRequest(workspace, '/devices?status=%20Offline%20,%20CRITICAL');
  expect(await response.json()).toMatchObject({ items: [{ name: 'LT-SALES-01' }] });
});

test('an id in the body does not replace the id in the path', async ({ workspace }) => {
  const response = await sendRequest(workspace, '/devices/1/notes', '{"body": "Hello", "deviceId": "2"}');
  expect(await response.json()).toMatchObject({ deviceId: '1' });
});
