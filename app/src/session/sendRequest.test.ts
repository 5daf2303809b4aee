import { createSimulatedPhone } from '../../../dev/phone/simulatedPhone';
import type { HttpTransport } from '../ports/http';
import { UnreachableError } from './errors';
import { sendRequest } from './sendRequest';

function sendThrough(transport: HttpTransport['sendRequest']) {
  const phone = createSimulatedPhone({ http: { sendRequest: transport } });
  const onError = jest.fn();
  const settled = sendRequest(phone.ports, 'getProfile', {}, { baseUrl: 'https://rmm.example.com' }).catch(
    onError,
  );
  return { phone, onError, settled };
}

function createProblem(status: number, code: string) {
  return { status, body: JSON.stringify({ title: 'Refused', status, code, detail: 'Refused' }) };
}

afterEach(() => jest.useRealTimers());

test('a request forbids caching', async () => {
  const transport = jest.fn().mockRejectedValue(new Error('fetch failed'));
  await sendThrough(transport).settled;
  expect(transport.mock.calls[0][0].headers).toMatchObject({ 'Cache-Control': 'no-store' });
});

test('a stalled request fails after exactly 15 seconds', async () => {
  jest.useFakeTimers();
  const { phone, onError } = sendThrough(
    (_request, signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.any(UnreachableError));
  expect(phone.getState().crashReports).toMatchObject([{ code: 'timeout' }]);
});

test.each(['{"user":{"id":', ''])('a body that is cut off at %j counts as no response', async (body) => {
  const { phone, onError, settled } = sendThrough(async () => ({ status: 200, body }));
  await settled;
  expect(onError).toHaveBeenCalledWith(expect.any(UnreachableError));
  expect(phone.getState().crashReports).toEqual([]);
});

test.each([
  ['databaseUnavailable', createProblem(503, 'databaseUnavailable')],
  ['malformedResponse', { status: 302, body: '' }],
])('%s is reported with only the endpoint name and status', async (code, response) => {
  const { phone, settled } = sendThrough(async () => response);
  await settled;
  expect(phone.getState().crashReports).toEqual([
    { kind: 'apiFailure', userId: null, endpointName: 'getProfile', code, status: response.status },
  ]);
});

test.each([
  ['an expired token', async () => createProblem(401, 'unauthenticated')],
  ['a missing network', () => Promise.reject(new Error('fetch failed'))],
])('%s is not reported', async (_description, transport) => {
  const { phone, onError, settled } = sendThrough(transport);
  await settled;
  expect(onError).toHaveBeenCalled();
  expect(phone.getState().crashReports).toEqual([]);
});
