import type { ActiveSession } from './ActiveSession';

/** Why a session ended without the user asking for it. */
export type SignOutReason = 'expired' | 'revoked' | 'keyDestroyed' | 'damaged';

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'demo' }
  | { status: 'locked' }
  /** The phone's storage failed in a way that may be temporary, so nothing was deleted. */
  | { status: 'storageFailed' }
  | { status: 'active'; session: ActiveSession };
