import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';
import { Config } from 'react-native-config';
import type { BuildSettings } from '../ports/environment';

function getPhoneName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Model}, Android ${Platform.constants.Release}`;
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return `${isPad ? 'iPad, iPadOS' : 'iPhone, iOS'} ${Platform.Version}`;
}

export function readBuildSettings(): BuildSettings {
  return {
    workspaceSchemes: ['https'],
    defaultWorkspaceHost: Config.DEFAULT_WORKSPACE_HOST ?? '',
    companionStoreUrl:
      (Platform.OS === 'ios' ? Config.COMPANION_APP_STORE_URL : Config.COMPANION_PLAY_STORE_URL) || null,
    phoneName: getPhoneName(),
    appVersion: nativeApplicationVersion ?? 'unknown',
  };
}

export function readSentryDsn(): string | undefined {
  return Config.SENTRY_DSN || undefined;
}
