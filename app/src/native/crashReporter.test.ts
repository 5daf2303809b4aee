import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const secrets = {
  token: 'token-5f1c9a',
  note: 'The alarm code is in the top drawer',
  searchText: 'payroll-laptop',
  host: 'it.northwind.example',
  link: 'rustdesk://connect/482115907',
};
const searchUrl = `https://${secrets.host}/search?query=${secrets.searchText}`;

// The real JavaScript SDK runs as in a Hermes release build. Only its native module is replaced.
const nativeSdk = {
  initNativeSdk: jest.fn(async (_options: object) => true),
  captureEnvelope: jest.fn(async (_base64: string) => true),
  fetchNativeRelease: async () => ({ id: 'app.handrail.mobile', version: '1.2.3', build: '7' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-id', email: 'dana@northwind.example' },
    contexts: { os: { name: 'iOS', version: '26.1' }, device: { name: "Dana's phone", model: 'iPhone18,1' } },
    breadcrumbs: [{ type: 'http', category: 'http', data: { url: searchUrl } }],
  }),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
  setUser: jest.fn(),
};
NativeModules.RNSentry = nativeSdk;
Object.assign(globalThis, {
  __DEV__: false,
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() },
});
// The SDK starts intervals that would keep the test process alive.
jest.useFakeTimers();
const { createCrashReporter } = jest.requireActual<typeof import('./crashReporter')>('./crashReporter');

function createSignedInReporter() {
  const reporter = createCrashReporter('https://public@sentry.invalid/1');
  reporter.setUserId('user-42');
  return reporter;
}

async function readSentEnvelope() {
  await waitFor(() => expect(nativeSdk.captureEnvelope).toHaveBeenCalledTimes(1));
  const envelope = Buffer.from(nativeSdk.captureEnvelope.mock.lastCall![0], 'base64').toString();
  // The event follows the envelope header and the item header.
  const [, , payload] = envelope.split('\n');
  return { envelope, event: JSON.parse(payload!) };
}

test('an error is sent with the user id, its type and its stack positions', async () => {
  createSignedInReporter().reportError(new RangeError('Out of range'));
  const { event } = await readSentEnvelope();
  expect(event.user).toEqual({ id: 'user-42' });
  expect(event.exception.values[0].type).toBe('RangeError');
  expect(event.exception.values[0].stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
});

test.each([
  ['message', new Error(Object.values(secrets).join(' '))],
  [
    'multi-line message',
    new Error(`Failed\n at ${secrets.token} (${searchUrl}:1:2)\n${secrets.link}@${searchUrl}`),
  ],
  ['cause', new Error('Failed', { cause: new Error(searchUrl) })],
  ['properties', Object.assign(new Error('Failed'), secrets)],
  ['thrown object', { ...secrets, [secrets.token]: true }],
  ['thrown string', secrets.note],
])('no token, note, search text, host or link is sent from the %s', async (_source, error) => {
  createSignedInReporter().reportError(error);
  const { envelope } = await readSentEnvelope();
  expect(Object.values(secrets).filter((secret) => envelope.includes(secret))).toEqual([]);
});

test('the phone is described only by its model and system version', async () => {
  createSignedInReporter().reportError(new Error('Failed'));
  const { event } = await readSentEnvelope();
  expect(event.contexts).toEqual({ os: { name: 'iOS', version: '26.1' }, device: { model: 'iPhone18,1' } });
});

test('Sentry is told not to infer the IP address', async () => {
  createSignedInReporter().reportError(new Error('Failed'));
  expect((await readSentEnvelope()).event.sdk.settings).toEqual({ infer_ip: 'never' });
});

test('an API failure is sent with its endpoint, code and status', async () => {
  createSignedInReporter().reportApiFailure({ endpointName: 'listDevices', code: 'internal', status: 500 });
  const { event } = await readSentEnvelope();
  expect(event.tags).toEqual({ endpoint: 'listDevices', code: 'internal', status: '500' });
});

test('the user id is not sent after sign-out', async () => {
  const reporter = createSignedInReporter();
  reporter.setUserId(null);
  reporter.reportError(new Error('Failed'));
  expect((await readSentEnvelope()).envelope).not.toContain('user-42');
});

test('the native SDK buffers events offline and collects no breadcrumbs or sessions', async () => {
  createSignedInReporter();
  await waitFor(() => expect(nativeSdk.initNativeSdk).toHaveBeenCalled());
  expect(nativeSdk.initNativeSdk.mock.lastCall![0]).toMatchObject({
    maxCacheItems: 30,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
  });
});

test('the native SDK is not started without a DSN', async () => {
  createCrashReporter(undefined).reportError(new Error('Failed'));
  await jest.advanceTimersByTimeAsync(1_000);
  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
  expect(nativeSdk.captureEnvelope).not.toHaveBeenCalled();
});
