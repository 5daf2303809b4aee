import { NativeModules, Platform } from 'react-native';

// Only the native module is replaced, so the library's own enum values are the ones under test.
const keychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(async ({ storage }) => ({
    storage: Platform.OS === 'ios' ? 'keychain' : storage,
  })),
  resetGenericPasswordForOptions: jest.fn(async () => true),
};
NativeModules.RNKeychainManager = keychain;
const { secureStore } = jest.requireActual<typeof import('./secureStore')>('./secureStore');

test('the gated key needs biometrics or the passcode and never leaves this phone', async () => {
  await secureStore.writeItem('key.gated', 'secret');
  expect(keychain.setGenericPasswordForOptions.mock.lastCall![0]).toMatchObject({
    service: 'key.gated',
    accessControl: 'BiometryAnyOrDevicePasscode',
    accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    storage: 'KeystoreAESGCM',
    authenticationPrompt: { title: 'Unlock Handrail' },
  });
});

test.each(['key.open', 'session', 'poll'] as const)('%s is readable in the background', async (name) => {
  await secureStore.writeItem(name, 'secret');
  const { authenticationPrompt, ...options } = keychain.setGenericPasswordForOptions.mock.lastCall![0];
  expect(options).toEqual({
    service: name,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('reading the gated key offers the passcode as a fallback', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValueOnce({ password: 'secret' });
  expect(await secureStore.readItem('key.gated')).toBe('secret');
  expect(keychain.getGenericPasswordForOptions.mock.lastCall[0].accessControl).toBe(
    'BiometryAnyOrDevicePasscode',
  );
});

test('a missing item is read as null', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValueOnce(false);
  expect(await secureStore.readItem('session')).toBeNull();
});

test.each([
  ['E_AUTH_CANCELED', 'notAuthenticated'],
  ['E_AUTH_ERROR', 'notAuthenticated'],
  ['E_BIOMETRIC_LOCKOUT', 'notAuthenticated'],
  ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'notAuthenticated'],
  ['E_BIOMETRIC_TIMEOUT', 'notAuthenticated'],
  ['E_BIOMETRIC_TEMPORARILY_UNAVAILABLE', 'notAuthenticated'],
  ['E_BIOMETRIC_UNAVAILABLE', 'notAuthenticated'],
  ['E_BIOMETRIC_VENDOR_ERROR', 'notAuthenticated'],
  ['E_AUTH_INTERACTION_NOT_ALLOWED', 'interactionNotAllowed'],
  ['E_AUTH_INVALIDATED', 'keyInvalidated'],
  ['E_PASSCODE_NOT_SET', 'passcodeNotSet'],
  ['E_INTERNAL_ERROR', 'unknown'],
  [undefined, 'unknown'],
])('the keychain error %s becomes %s', async (code, expectedCode) => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(Object.assign(new Error(), { code }));
  await expect(secureStore.readItem('key.gated')).rejects.toMatchObject({
    name: 'SecureStoreError',
    code: expectedCode,
  });
});

if (Platform.OS === 'android') {
  test('a gated key that was stored without authentication is deleted', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce({ storage: 'KeystoreAESGCM_NoAuth' });
    await expect(secureStore.writeItem('key.gated', 'secret')).rejects.toMatchObject({ code: 'unknown' });
    expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: 'key.gated' });
  });
}
