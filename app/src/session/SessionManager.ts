import { createStore } from 'zustand/vanilla';
import type { AppState } from '../ports/environment';
import type { Ports } from '../ports/Ports';
import { SecureStoreError } from '../ports/security';
import { SessionClosedError } from './errors';
import { initialLockState, isLocked, reduceLockState, type LockEvent } from './lockMachine';
import { openActiveSession } from './openActiveSession';
import { sendRequest } from './sendRequest';
import { SessionExpiry } from './SessionExpiry';
import { SessionScope } from './SessionScope';
import type { SessionState, SignOutReason } from './SessionState';
import { readPollItem, type PollItem } from './storage/pollItem';
import { SavedPreferences } from './storage/preferences';
import { saveSignIn } from './storage/saveSignIn';
import { databaseName } from './storage/sessionDatabase';
import { getKeyItemName, isLockEnabled, moveKeys, readKeys, type SessionKeys } from './storage/sessionKeys';
import { wipeSession } from './storage/wipeSession';

// A single long timer would miss a change of the clock, and would pause while the phone sleeps.
const expiryCheckIntervalMs = 1000;

export interface Credentials {
  workspaceHost: string;
  email: string;
  password: string;
  code?: string;
}

/** Moves the app between the states in SessionState. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'starting' }));
  readonly lock = createStore(() => initialLockState);
  readonly preferences: SavedPreferences;
  private scope = new SessionScope();
  /** Set from sign-in to sign-out, also while locked. */
  private signedIn: { pollItem: PollItem; expiry: SessionExpiry } | null = null;

  constructor(private readonly ports: Ports) {
    this.preferences = new SavedPreferences(ports.preferences);
  }

  /** Restores the saved session and follows the clock and the app's state. Returns the function that stops. */
  start(): () => void {
    void this.restoreSession();
    const expiryTimer = setInterval(() => this.checkExpiry(), expiryCheckIntervalMs);
    const unsubscribe = this.ports.lifecycle.subscribe((appState) => this.handleAppState(appState));
    return () => {
      clearInterval(expiryTimer);
      unsubscribe();
      this.enterState({ status: 'starting' });
    };
  }

  /** Starts over from what is stored, as a launch does. Never rejects. */
  async restoreSession(): Promise<void> {
    const { ports } = this;
    const scope = this.enterState({ status: 'starting' });
    this.dispatchLockEvent('disabled');
    try {
      const [hasPreferences, pollItem, isGated, openKeys] = await scope.runInOrder(() =>
        Promise.all([
          this.preferences.load(),
          readPollItem(ports),
          isLockEnabled(ports),
          readKeys(ports, 'key.open'),
        ]),
      );
      if (pollItem) this.trackSession(pollItem);
      // The iOS keychain survives uninstalling, but the preferences, which every sign-in writes, do not.
      if (!pollItem || !hasPreferences) return await this.signOut();
      if (this.signedIn?.expiry.hasPassed()) return await this.signOut('expired');
      if (!isGated) return await this.openSession(scope, openKeys);
      this.dispatchLockEvent('launchedLocked');
      this.dispatchLockEvent(ports.lifecycle.getState());
    } catch (error) {
      this.handleStorageFailure(error);
    }
  }

  /** Rejects with the failure of the request or of saving its result, and is then still signed out. */
  async signIn({ workspaceHost, ...credentials }: Credentials): Promise<void> {
    const { ports, scope } = this;
    const { signInDuration } = this.preferences.values.getState();
    const input = { ...credentials, signInDuration, phoneName: ports.settings.phoneName };
    const signIn = await sendRequest(ports, 'signIn', input, { baseUrl: workspaceHost });
    try {
      await this.preferences.update({ lastWorkspaceHost: workspaceHost });
      const { keys, pollItem } = await scope.runInOrder(() => saveSignIn(ports, workspaceHost, signIn));
      this.trackSession(pollItem);
      if (signIn.policy.requireLock) this.dispatchLockEvent('authenticated');
      await this.openSession(scope, keys).catch((error) => this.handleStorageFailure(error));
    } catch (error) {
      this.revokeSession({ workspaceHost, pollToken: signIn.pollToken });
      throw error;
    }
  }

  /** Leaves the screen at once and resolves when the phone is wiped. Needs no network and never rejects. */
  signOut(reason?: SignOutReason): Promise<void> {
    if (this.signedIn) this.revokeSession(this.signedIn.pollItem);
    this.signedIn = null;
    const scope = this.enterState({ status: 'signedOut', reason });
    this.dispatchLockEvent('disabled');
    return scope.enqueue(() => wipeSession(this.ports));
  }

  enterDemo(): void {
    this.enterState({ status: 'demo' });
  }

  exitDemo(): void {
    this.enterState({ status: 'signedOut' });
  }

  requestUnlock(): void {
    this.dispatchLockEvent('unlockRequested');
  }

  /** Prompts once, in either direction. Rejects with SecureStoreError or SessionClosedError. */
  async setLockEnabled(isEnabled: boolean): Promise<void> {
    await this.scope.runInOrder(() => moveKeys(this.ports, isEnabled));
    this.dispatchLockEvent(isEnabled ? 'authenticated' : 'disabled');
  }

  handleStorageFailure(error: unknown): void {
    if (error instanceof SessionClosedError) return;
    this.ports.crashReporter.reportError(error);
    this.enterState({ status: 'storageFailed' });
  }

  /** Closes the open session, if any, and cancels the work of the previous state. */
  private enterState(state: SessionState): SessionScope {
    this.scope = this.scope.closeAndCreateNext();
    this.state.setState(state, true);
    return this.scope;
  }

  private trackSession(pollItem: PollItem): void {
    this.signedIn = { pollItem, expiry: new SessionExpiry(this.ports.clock, Date.parse(pollItem.expiresAt)) };
  }

  /** When this request fails, the server keeps the session until it expires, but no phone holds its tokens. */
  private revokeSession({ workspaceHost, pollToken }: Omit<PollItem, 'expiresAt'>): void {
    sendRequest(this.ports, 'signOut', {}, { baseUrl: workspaceHost, token: pollToken }).catch(
      () => undefined,
    );
  }

  private async openSession(scope: SessionScope, keys: SessionKeys | null): Promise<void> {
    if (!this.signedIn) throw new SessionClosedError();
    if (!keys) {
      // The background poll also deletes the keys, along with the poll item, when the server refuses it.
      const pollItem = await scope.run(() => readPollItem(this.ports));
      return this.signOut(pollItem ? 'keyDestroyed' : 'revoked');
    }
    const { expiry } = this.signedIn;
    const session = await scope.runInOrder(() =>
      openActiveSession(this.ports, {
        scope,
        keys,
        expiry,
        onRefreshRefused: () => void this.signOut('revoked'),
        resetDatabase: () =>
          this.replaceDatabase(scope, keys).catch((error) => this.handleStorageFailure(error)),
      }),
    );
    if (!session) return this.signOut('damaged');
    if (expiry.hasPassed()) return this.signOut('expired');
    this.ports.crashReporter.setUserId(session.profile.getState().user.id);
    this.state.setState({ status: 'active', session }, true);
  }

  private async replaceDatabase(previousScope: SessionScope, keys: SessionKeys): Promise<void> {
    // A closed session still references its keys, and must not reopen with them after the app has locked.
    previousScope.assertOpen();
    const scope = this.enterState({ status: 'starting' });
    await scope.runInOrder(() => this.ports.databases.deleteDatabase(databaseName));
    await this.openSession(scope, keys);
  }

  private checkExpiry(): void {
    if (this.signedIn?.expiry.hasPassed()) void this.signOut('expired');
  }

  private handleAppState(appState: AppState): void {
    this.checkExpiry();
    this.dispatchLockEvent(appState);
    if (appState !== 'active') return;
    const { phase } = this.lock.getState();
    const { status } = this.state.getState();
    if (status === 'active') this.checkPollItem().catch(() => undefined);
    if (phase === 'unlocked') this.checkPasscode().catch(() => undefined);
    // With the lock on a retry would loop, because it prompts, and closing a prompt makes the app active.
    if (phase === 'disabled' && status === 'storageFailed') void this.restoreSession();
  }

  /** A refused background poll wipes what is stored, while the open database would stay readable. */
  private async checkPollItem(): Promise<void> {
    const hasPollItem = await this.scope.run(() => this.ports.secureStore.hasItem('poll'));
    if (!hasPollItem) await this.signOut('revoked');
  }

  /** Removing the passcode destroys the stored keys, while those in memory would keep working. */
  private async checkPasscode(): Promise<void> {
    const hasPasscode = await this.scope.run(() => this.ports.deviceSecurity.hasPasscode());
    if (!hasPasscode) await this.signOut('keyDestroyed');
  }

  private dispatchLockEvent(event: LockEvent): void {
    const { clock } = this.ports;
    const now = { wallTime: clock.getWallTime(), monotonicTime: clock.getMonotonicTime() };
    const previous = this.lock.getState();
    const next = reduceLockState(previous, event, now);
    if (isLocked(next) && !isLocked(previous)) this.enterState({ status: 'locked' });
    this.lock.setState(next);
    if (next.phase === 'prompting' && previous.phase !== 'prompting') void this.unlockSession();
  }

  private async unlockSession(): Promise<void> {
    const { ports, scope } = this;
    try {
      // The app may have locked during the prompt that turned the lock off.
      const isGated = await scope.runInOrder(() => isLockEnabled(ports));
      // The prompt is outside the queue, so that one that never closes cannot block signing out.
      const keys = await scope.run(() => readKeys(ports, getKeyItemName(isGated)));
      // An interrupted `moveKeys` leaves an ungated copy.
      if (isGated) await scope.runInOrder(() => ports.secureStore.deleteItem('key.open'));
      this.dispatchLockEvent(isGated ? 'authenticated' : 'disabled');
      await this.openSession(scope, keys).catch((error) => this.handleStorageFailure(error));
    } catch (error) {
      const code = error instanceof SecureStoreError && error.code;
      if (code === 'notAuthenticated') this.dispatchLockEvent('promptFailed');
      else if (code === 'interactionNotAllowed') this.dispatchLockEvent('promptDeferred');
      else this.handleStorageFailure(error);
    }
  }
}
