import { captureException, captureMessage, init, setUser } from '@sentry/react-native';
import type { CrashReporter } from '../ports/crashReporter';
import { apiFailureMessage, scrubEvent } from './crashEvent';

/** Reports nothing when `dsn` is undefined. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  init({
    dsn,
    beforeSend: scrubEvent,
    // The native SDK stores events on disk while the phone is offline.
    enableNative: true,
    maxCacheItems: 30,
    // Native crashes bypass `beforeSend`, so the native SDK must not collect these in the first place.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
    // Nothing is sent unless something failed, and workspace requests get no trace headers.
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    tracePropagationTargets: [],
  });

  return {
    setUserId: (userId) => setUser(userId === null ? null : { id: userId }),
    reportError(error) {
      captureException(error);
    },
    reportApiFailure({ endpointName, code, status }) {
      captureMessage(apiFailureMessage, {
        level: 'error',
        fingerprint: [endpointName, code],
        tags: { endpoint: endpointName, code, status },
      });
    },
  };
}
