import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSessionManager } from '../../session/SessionContext';
import type { SignOutReason } from '../../session/SessionState';
import { Notice } from '../../ui/Notice';

const messagesByReason: Record<SignOutReason, string> = {
  expired: 'Your sign-in has expired. Sign in again.',
  revoked: 'This phone was signed out, and its workspace data was removed. Sign in again.',
  keyDestroyed:
    "This phone's passcode was removed, so your locked sign-in and its data were erased. Sign in again.",
  damaged: "Your saved sign-in couldn't be read, so it was removed. Sign in again.",
};

/** Explains a sign-out that the user did not ask for. */
export function SignOutNotice(): ReactElement | null {
  const state = useStore(useSessionManager().state);
  if (state.status !== 'signedOut' || !state.reason) return null;
  return <Notice tone="warning" text={messagesByReason[state.reason]} />;
}
