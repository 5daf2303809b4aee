import { ApiError, type Profile } from '@handrail/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../ports/Ports';
import type { ActiveSession, CallEndpoint } from './ActiveSession';
import { createEndpointCaller } from './createEndpointCaller';
import { sendRequest } from './sendRequest';
import type { SessionExpiry } from './SessionExpiry';
import type { SessionScope } from './SessionScope';
import { readSavedSession, writeSavedSession, type SavedSession } from './storage/savedSession';
import { openSessionDatabase } from './storage/sessionDatabase';
import type { SessionKeys } from './storage/sessionKeys';

interface ActiveSessionOptions {
  scope: SessionScope;
  keys: SessionKeys;
  expiry: SessionExpiry;
  onRefreshRefused: () => void;
  resetDatabase: () => Promise<void>;
}

function connectSession(
  ports: Ports,
  initialSession: SavedSession,
  { scope, keys, expiry, onRefreshRefused }: ActiveSessionOptions,
): Omit<ActiveSession, 'database' | 'resetDatabase'> {
  let saved = initialSession;
  const { workspaceHost, signedInAt } = saved;
  const profile = createStore<Profile>(() => saved.profile);

  function saveChanges(changes: Partial<SavedSession>): Promise<void> {
    return scope.runInOrder(async () => {
      const next = {
        ...saved,
        ...changes,
        profile: profile.getState(),
        highestTime: expiry.getHighestTime(),
      };
      await writeSavedSession(ports, keys.sessionKey, next);
      saved = next;
    });
  }

  /** The server enforces permissions and expiry too, so a failure to save them is harmless. */
  function saveProfileAndTime(): void {
    saveChanges({}).catch(() => undefined);
  }

  function applyDurationLimit({ policy }: Profile): void {
    expiry.limitDeadline(signedInAt + policy.maxSignInDays * millisecondsInDay);
  }

  const callWithRefresh = createEndpointCaller({
    sendWithToken: (name, input, options) =>
      scope.run(() =>
        sendRequest(ports, name, input, { ...options, baseUrl: workspaceHost, token: saved.accessToken }),
      ),
    getTokens: () => saved,
    saveTokens: saveChanges,
    onRefreshRefused,
  });

  let profileRequestCount = 0;
  let appliedRequestNumber = 0;

  /** Answers can arrive out of order, and an older one must not restore a permission or lift the lock policy. */
  async function refreshProfile(): Promise<void> {
    const requestNumber = ++profileRequestCount;
    const latestProfile = await callWithRefresh('getProfile', {});
    if (requestNumber < appliedRequestNumber) return;
    appliedRequestNumber = requestNumber;
    profile.setState((current) => replaceEqualDeep(current, latestProfile), true);
  }

  const callEndpoint: CallEndpoint = async (name, input, options) => {
    try {
      return await callWithRefresh(name, input, options);
    } catch (error) {
      if (error instanceof ApiError && error.status === 403) refreshProfile().catch(() => undefined);
      throw error;
    }
  };

  expiry.restoreHighestTime(saved.highestTime);
  applyDurationLimit(saved.profile);
  profile.subscribe(applyDurationLimit);
  profile.subscribe(saveProfileAndTime);
  scope.addCleanup(
    ports.lifecycle.subscribe((appState) => {
      if (appState === 'background') saveProfileAndTime();
    }),
  );
  return { workspaceHost, profile, refreshProfile, callEndpoint };
}

/** Sends no request. Null when the saved session is damaged. The keys and tokens are referenced only from here. */
export async function openActiveSession(
  ports: Ports,
  options: ActiveSessionOptions,
): Promise<ActiveSession | null> {
  const { scope, keys, resetDatabase } = options;
  const database = openSessionDatabase(ports, {
    scope,
    databaseKey: keys.databaseKey,
    onCorruption: () => void resetDatabase(),
  });
  const saved = await scope.run(() => readSavedSession(ports, keys.sessionKey));
  return saved && { ...connectSession(ports, saved, options), database, resetDatabase };
}
