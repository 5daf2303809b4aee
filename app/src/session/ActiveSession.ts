import type { EndpointInput, EndpointName, EndpointResponse, Profile } from '@handrail/contract';
import type { StoreApi } from 'zustand/vanilla';
import type { Database } from '../ports/database';

/** Rejects with ApiError, MalformedResponseError, UnreachableError or SessionClosedError. */
export type CallEndpoint = <Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  options?: { idempotencyKey?: string },
) => Promise<EndpointResponse<Name>>;

/** A signed-in, unlocked session. Locking or signing out closes it; unlocking creates a new one. */
export interface ActiveSession {
  workspaceHost: string;
  profile: StoreApi<Profile>;
  refreshProfile(): Promise<void>;
  /** Adds the access token, refreshes it once after a 401, and refreshes the profile after a 403. */
  callEndpoint: CallEndpoint;
  /** The encrypted database of this host and user. The session closes it, and deletes it at sign-out. */
  database: Database;
  /** Replaces a corrupt database with an empty one, which creates a new ActiveSession. */
  resetDatabase(): Promise<void>;
}
