import { ApiError, MalformedResponseError } from '@handrail/contract';
import type { ReactElement } from 'react';
import { SecureStoreError } from '../../ports/security';
import { saveFailureMessage, UnreachableError } from '../../session/errors';
import { Notice } from '../../ui/Notice';

const unreachableTitle = "Can't reach sign-in, retry";
const lockRequiredTitle = 'Your workspace requires the lock';

function describeAuthError(error: unknown): { title?: string; text: string } {
  if (error instanceof UnreachableError) {
    return { title: unreachableTitle, text: 'Check the workspace address and your connection.' };
  }
  if (error instanceof MalformedResponseError) {
    return {
      title: unreachableTitle,
      text: "The answer didn't come from a workspace. Check the address. If this Wi-Fi has a sign-in page, open that first.",
    };
  }
  if (error instanceof ApiError) {
    return {
      title: error.code === 'invalidCredentials' ? 'Invalid credentials' : undefined,
      text: error.message,
    };
  }
  const code = error instanceof SecureStoreError && error.code;
  if (code === 'passcodeNotSet') {
    return { title: lockRequiredTitle, text: "Set a passcode in this phone's settings, then sign in again." };
  }
  if (code === 'notAuthenticated' || code === 'interactionNotAllowed') {
    return {
      title: lockRequiredTitle,
      text: 'Sign in again, and confirm with your face, fingerprint or passcode.',
    };
  }
  return { text: saveFailureMessage };
}

export function AuthErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="critical" {...describeAuthError(error)} /> : null;
}
