import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

export const apiFailureMessage = 'API request failed';

const bundleFileNames = ['app:///main.jsbundle', 'app:///index.android.bundle'];

/**
 * The SDK can parse a line of a multi-line error message as a frame, so only positions are kept.
 * Sentry restores function names from the source map.
 */
function scrubFrame({ filename = '', lineno, colno, in_app }: StackFrame): StackFrame {
  return { filename: bundleFileNames.includes(filename) ? filename : '<unknown>', lineno, colno, in_app };
}

/** Omits the message, which can quote a URL, a response body or typed text. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
  };
}

/** Rebuilds `event` from an allow-list, so that a field added by a later SDK version is never sent. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { contexts, exception, tags, user } = event;
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: user && { id: user.id },
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: exception && { values: exception.values?.map(scrubException) },
    ...(event.message === apiFailureMessage && {
      message: apiFailureMessage,
      fingerprint: event.fingerprint,
      tags: { endpoint: tags?.endpoint, code: tags?.code, status: tags?.status },
    }),
  };
}
