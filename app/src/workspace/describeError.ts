import { ApiError, MalformedResponseError } from '@handrail/contract';
import { saveFailureMessage, SessionSaveError, UnreachableError } from '../session/errors';

/** The message that the app's user sees for a failed read or write. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  // A proxy answers with a 5xx page of its own while the server behind it is down.
  const isProxyError = error instanceof MalformedResponseError && error.status >= 500;
  if (error instanceof UnreachableError || isProxyError) return "Can't reach the workspace";
  if (error instanceof SessionSaveError) return saveFailureMessage;
  if (error instanceof MalformedResponseError) {
    return "The answer didn't come from your workspace. If this Wi-Fi has a sign-in page, open that first.";
  }
  return 'Something went wrong on this phone';
}
