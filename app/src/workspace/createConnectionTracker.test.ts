import { ApiError, MalformedResponseError } from '@handrail/contract';
import { UnreachableError } from '../session/errors';
import { createConnectionTracker } from './createConnectionTracker';
import type { Connection } from './Workspace';

function createTracker({ isConnected = true } = {}) {
  const connections: Connection[] = [];
  const tracker = createConnectionTracker({ isConnected: () => isConnected }, (connection) =>
    connections.push(connection),
  );

  /** Starts a request, and returns the function that finishes it: with `error`, or else successfully. */
  function startRequest() {
    let settleRequest = (_error?: Error) => {};
    const request = tracker.trackRequest(
      new Promise<void>((resolve, reject) => {
        settleRequest = (error) => (error ? reject(error) : resolve());
      }),
    );
    return async (error?: Error) => {
      settleRequest(error);
      await Promise.allSettled([request]);
    };
  }

  return { connections, startRequest, reportNetworkLoss: tracker.reportNetworkLoss };
}

test.each([
  ['a response', ['online'], undefined],
  ['an API error', ['online'], new ApiError(500, 'internalError', 'Failed')],
  ['no response', ['unreachable'], new UnreachableError()],
  [
    'a body that is not JSON',
    ['unreachable'],
    new MalformedResponseError('getDevice', 200, new SyntaxError()),
  ],
  ['JSON that does not match its schema', [], new MalformedResponseError('getDevice', 200, new Error())],
])('%s reports %j', async (_description, expectedConnections, error) => {
  const { connections, startRequest } = createTracker();
  await startRequest()(error);
  expect(connections).toEqual(expectedConnections);
});

test('no response without a network reports noNetwork', async () => {
  const { connections, startRequest } = createTracker({ isConnected: false });
  await startRequest()(new UnreachableError());
  expect(connections).toEqual(['noNetwork']);
});

test('a late success does not override the failure of a newer request', async () => {
  const { connections, startRequest } = createTracker();
  const finishOlderRequest = startRequest();
  await startRequest()(new UnreachableError());
  await finishOlderRequest();
  expect(connections).toEqual(['unreachable']);
});

test('a late failure does not override the success of a newer request', async () => {
  const { connections, startRequest } = createTracker();
  const finishOlderRequest = startRequest();
  await startRequest()();
  await finishOlderRequest(new UnreachableError());
  expect(connections).toEqual(['online']);
});

test('a late success does not override a network loss', async () => {
  const { connections, startRequest, reportNetworkLoss } = createTracker();
  const finishRequest = startRequest();
  reportNetworkLoss();
  await finishRequest();
  expect(connections).toEqual(['noNetwork']);
});

test('a request that starts after a network loss overrides it', async () => {
  const { connections, startRequest, reportNetworkLoss } = createTracker();
  reportNetworkLoss();
  await startRequest()();
  expect(connections).toEqual(['noNetwork', 'online']);
});
