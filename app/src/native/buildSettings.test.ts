import { Platform } from 'react-native';
import { Config } from 'react-native-config';
import { readBuildSettings, readSentryDsn } from './buildSettings';

jest.mock('react-native-config', () => ({ Config: {} }));
jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));

test('a phone accepts only HTTPS workspaces', () => {
  expect(readBuildSettings().workspaceSchemes).toEqual(['https']);
});

test('empty settings are treated as unset', () => {
  Object.assign(Config, { SENTRY_DSN: '', COMPANION_APP_STORE_URL: '', COMPANION_PLAY_STORE_URL: '' });
  expect(readBuildSettings()).toMatchObject({ companionStoreUrl: null, defaultWorkspaceHost: '' });
  expect(readSentryDsn()).toBeUndefined();
});

test('the companion store URL is the one for this platform', () => {
  Object.assign(Config, {
    COMPANION_APP_STORE_URL: 'https://store.example/ios',
    COMPANION_PLAY_STORE_URL: 'https://store.example/android',
  });
  expect(readBuildSettings().companionStoreUrl).toBe(`https://store.example/${Platform.OS}`);
});

test('the phone name contains the model and the system version', () => {
  const constants = { Model: 'Pixel 9', Release: '16', osVersion: '26.1', interfaceIdiom: 'phone' };
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ ...Platform.constants, ...constants });
  const expected = Platform.select({ ios: 'iPhone, iOS 26.1', android: 'Pixel 9, Android 16' });
  expect(readBuildSettings().phoneName).toBe(expected);
});
