import type { Ports } from '../ports/Ports';
import { backgroundTask } from './backgroundTask';
import { readBuildSettings, readSentryDsn } from './buildSettings';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { cryptography } from './cryptography';
import { databases } from './databases';
import { deviceSecurity } from './deviceSecurity';
import { http } from './http';
import { lifecycle } from './lifecycle';
import { createLinks } from './links';
import { createNotifications } from './notifications';
import { preferences } from './preferences';
import { region } from './region';
import { secureStore } from './secureStore';
import { toasts } from './toasts';

/** Call once per process: it installs global handlers and listeners. */
export function createNativePorts(): Ports {
  return {
    // First, so that it reports a failure in creating any other port.
    crashReporter: createCrashReporter(readSentryDsn()),
    settings: readBuildSettings(),
    clock,
    region,
    lifecycle,
    connectivity: createConnectivity(),
    http,
    databases,
    preferences,
    secureStore,
    cryptography,
    deviceSecurity,
    notifications: createNotifications(),
    backgroundTask,
    links: createLinks(),
    clipboard,
    toasts,
  };
}
