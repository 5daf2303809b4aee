import type { StoreApi } from 'zustand/vanilla';
import type { ApiFailureReport } from '../../app/src/ports/crashReporter';
import type { AppState } from '../../app/src/ports/environment';
import type { LocalNotification } from '../../app/src/ports/notifications';
import type { RegionalSettings } from '../../app/src/ports/region';
import type { SecureItemName } from '../../app/src/ports/security';

export type PhonePlatform = 'ios' | 'android';
export type PromptResponse = 'approve' | 'cancel' | 'wait';
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface AuthenticationPrompt {
  title: string;
  method: 'biometrics' | 'passcode';
}

type CrashReport = { userId: string | null } & (
  { kind: 'error'; error: unknown } | ({ kind: 'apiFailure' } & ApiFailureReport)
);

/** The state that survives a relaunch of the app. */
export interface PersistentState {
  hasPasscode: boolean;
  hasBiometrics: boolean;
  promptResponse: PromptResponse;
  isJailbroken: boolean;
  installedSchemes: readonly string[];
  isNetworkConnected: boolean;
  isDiskFull: boolean;
  wallClockOffsetMs: number;
  monotonicClockOffsetMs: number;
  regionalSettings: RegionalSettings;
  notificationPermission: NotificationPermission;
  notifications: readonly LocalNotification[];
  isBackgroundTaskRegistered: boolean;
  secureItems: Partial<Record<SecureItemName, string>>;
  preferencesText: string | null;
  /** The SHA-256 of each database file's encryption key, by file name. */
  databaseKeyHashes: Record<string, string>;
}

/** The state of one launch of the app. */
export interface ProcessState {
  isKilled: boolean;
  /** Counts down to the write that kills the process. */
  writesUntilKill: number | null;
  appState: AppState;
  prompts: readonly AuthenticationPrompt[];
  pendingPrompt: AuthenticationPrompt | null;
  openedUrls: readonly string[];
  systemSettingsOpenCount: number;
  toasts: readonly { kind: 'success' | 'error'; message: string }[];
  clipboardText: string | null;
  crashReporterUserId: string | null;
  crashReports: readonly CrashReport[];
  httpRequestCount: number;
}

export type PhoneState = PersistentState & ProcessState;
export type PhoneStore = StoreApi<PhoneState>;

export const initialPersistentState: PersistentState = {
  hasPasscode: true,
  hasBiometrics: true,
  promptResponse: 'approve',
  isJailbroken: false,
  installedSchemes: ['rustdesk'],
  isNetworkConnected: true,
  isDiskFull: false,
  wallClockOffsetMs: 0,
  monotonicClockOffsetMs: 0,
  regionalSettings: { locale: 'en-US', uses24HourClock: false },
  notificationPermission: 'undetermined',
  notifications: [],
  isBackgroundTaskRegistered: false,
  secureItems: {},
  preferencesText: null,
  databaseKeyHashes: {},
};

export const initialProcessState: ProcessState = {
  isKilled: false,
  writesUntilKill: null,
  appState: 'active',
  prompts: [],
  pendingPrompt: null,
  openedUrls: [],
  systemSettingsOpenCount: 0,
  toasts: [],
  clipboardText: null,
  crashReporterUserId: null,
  crashReports: [],
  httpRequestCount: 0,
};
