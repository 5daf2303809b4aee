import type { BuildSettings, Unsubscribe } from '../../app/src/ports/environment';
import type { HttpTransport } from '../../app/src/ports/http';
import type { Ports } from '../../app/src/ports/Ports';
import { createAuthenticator, type AuthenticatorControls } from './authenticator';
import { createCrashReporter } from './crashReporter';
import { cryptography } from './cryptography';
import { createDatabases, type DatabaseControls } from './databases';
import { createEnvironment, type EnvironmentControls } from './environment';
import { createHttpTransport } from './http';
import { createInteraction, type InteractionControls } from './interaction';
import { createMemoryStorage } from './memoryStorage';
import { createNotifications, type NotificationControls } from './notifications';
import type { PersistentState, PhonePlatform, PhoneState } from './phoneState';
import type { PhoneStorage } from './PhoneStorage';
import { createPreferenceStore } from './preferences';
import { createFaultControls, type FaultControls } from './processFaults';
import { createSecureStore } from './secureStore';

export interface SimulatedPhoneOptions {
  /** Defaults to `ios`. */
  platform?: PhonePlatform;
  settings?: Partial<BuildSettings>;
  /** Defaults to a new in-memory storage. */
  storage?: PhoneStorage;
  /** Applied over the state saved in `storage`. */
  state?: Partial<PersistentState>;
  /** Replaces `fetch`. The network switch and the request count still apply. */
  http?: HttpTransport;
}

export type PhoneControls = AuthenticatorControls &
  DatabaseControls &
  EnvironmentControls &
  FaultControls &
  InteractionControls &
  NotificationControls;

export interface SimulatedPhone {
  ports: Ports;
  controls: PhoneControls;
  storage: PhoneStorage;
  getState(): PhoneState;
  subscribe(listener: (state: PhoneState) => void): Unsubscribe;
}

/** Simulates one launch of the app on a phone. */
export function createSimulatedPhone(options: SimulatedPhoneOptions = {}): SimulatedPhone {
  const { platform = 'ios', storage = createMemoryStorage() } = options;
  const store = storage.createLaunchStore(options.state ?? {});
  const authenticator = createAuthenticator(store, platform);
  const databases = createDatabases(store, storage.sqlite);
  const environment = createEnvironment(store);
  const interaction = createInteraction(store);
  const notifications = createNotifications(store);
  const deviceSecurity = authenticator.port;

  return {
    ports: {
      settings: {
        workspaceSchemes: ['http', 'https'],
        defaultWorkspaceHost: '',
        companionStoreUrl: null,
        phoneName: platform === 'ios' ? 'Simulated iPhone' : 'Simulated Android phone',
        appVersion: 'development',
        ...options.settings,
      },
      ...environment.ports,
      ...interaction.ports,
      ...notifications.ports,
      http: createHttpTransport(store, options.http),
      databases: databases.port,
      preferences: createPreferenceStore(store),
      secureStore: createSecureStore(store, platform, { deviceSecurity, clock: environment.ports.clock }),
      cryptography,
      deviceSecurity,
      crashReporter: createCrashReporter(store),
    },
    controls: {
      ...authenticator.controls,
      ...databases.controls,
      ...environment.controls,
      ...interaction.controls,
      ...notifications.controls,
      ...createFaultControls(store),
    },
    storage,
    getState: store.getState,
    subscribe: store.subscribe,
  };
}
