import type { CrashReporter } from './crashReporter';
import type { DatabaseFactory } from './database';
import type { AppLifecycle, BuildSettings, Clock, Connectivity } from './environment';
import type { HttpTransport } from './http';
import type { Clipboard, Links, Toasts } from './interaction';
import type { BackgroundTask, LocalNotifications } from './notifications';
import type { Region } from './region';
import type { Cryptography, DeviceSecurity, SecureStore } from './security';
import type { PreferenceStore } from './preferences';

/** Everything that the app needs from a phone. The entry point passes it to `<App>`. */
export interface Ports {
  settings: BuildSettings;
  clock: Clock;
  region: Region;
  lifecycle: AppLifecycle;
  connectivity: Connectivity;
  http: HttpTransport;
  databases: DatabaseFactory;
  preferences: PreferenceStore;
  secureStore: SecureStore;
  cryptography: Cryptography;
  deviceSecurity: DeviceSecurity;
  notifications: LocalNotifications;
  backgroundTask: BackgroundTask;
  links: Links;
  clipboard: Clipboard;
  toasts: Toasts;
  crashReporter: CrashReporter;
}
