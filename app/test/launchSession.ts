import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { PersistentState, PhonePlatform } from '../../dev/phone/phoneState';
import {
  createSimulatedPhone,
  type SimulatedPhone,
  type SimulatedPhoneOptions,
} from '../../dev/phone/simulatedPhone';
import { SessionManager } from '../src/session/SessionManager';
import type { SessionState } from '../src/session/SessionState';
import { addTestCleanup, startTestBackend, type Backend } from './backend';

const waitOptions = { interval: 5 };

/** One launch of the session layer, with no screens. */
export class LaunchedSession {
  readonly workspace: Backend['workspace'];
  readonly gateway: Backend['gateway'];
  readonly phone: SimulatedPhone;
  readonly manager: SessionManager;
  private readonly stop: () => void;

  constructor({ workspace, gateway }: Backend, phoneOptions: SimulatedPhoneOptions = {}) {
    this.workspace = workspace;
    this.gateway = gateway;
    this.phone = createSimulatedPhone({ platform: Platform.OS as PhonePlatform, ...phoneOptions });
    this.manager = new SessionManager(this.phone.ports);
    this.stop = this.manager.start();
    addTestCleanup(this.stop);
  }

  /** Kills this launch and returns the next one. */
  relaunch(state?: Partial<PersistentState>) {
    this.phone.controls.killProcess();
    this.stop();
    return new LaunchedSession(this, { storage: this.phone.storage, state });
  }

  async signIn({ email, password } = this.workspace.technician) {
    await this.waitForStatus('signedOut');
    await this.manager.signIn({ workspaceHost: this.gateway.apiUrl, email, password });
    return this.waitForSession();
  }

  async waitForStatus<Status extends SessionState['status']>(status: Status) {
    await waitFor(() => expect(this.manager.state.getState()).toMatchObject({ status }), waitOptions);
    return this.manager.state.getState() as Extract<SessionState, { status: Status }>;
  }

  async waitForSession() {
    return (await this.waitForStatus('active')).session;
  }

  async expectWiped() {
    await waitFor(() => {
      const { secureItems, databaseKeyHashes, ...phoneState } = this.phone.getState();
      expect({ secureItems, databaseKeyHashes }).toEqual({ secureItems: {}, databaseKeyHashes: {} });
      expect(phoneState).toMatchObject({
        notifications: [],
        isBackgroundTaskRegistered: false,
        crashReporterUserId: null,
      });
    }, waitOptions);
  }

  /** Resolves to false when `operation` completed in fewer than `writeNumber` writes. */
  async killDuring(operation: () => Promise<unknown>, writeNumber: number) {
    const killed = new Promise((resolve) =>
      this.phone.subscribe(({ isKilled }) => isKilled && resolve(true)),
    );
    this.phone.controls.killAtWrite(writeNumber);
    await Promise.race([operation(), killed]);
    return this.phone.getState().isKilled;
  }

  /** Holds the responses to `request`. The result releases them. */
  holdResponses(request: RegExp, count?: number) {
    let releaseResponses!: () => void;
    const holdUntil = new Promise<void>((resolve) => (releaseResponses = resolve));
    this.gateway.addFault({ request, holdUntil, count: count ?? Infinity });
    return releaseResponses;
  }

  async waitForRequest(requestLine: string) {
    await waitFor(() => expect(this.gateway.requests).toContain(requestLine), waitOptions);
  }

  countRequests(requestLine: string) {
    return this.gateway.requests.filter((line) => line === requestLine).length;
  }

  expireAccessToken() {
    this.workspace.clock.advance(16 * 60_000);
  }

  leaveApp(durationMs: number) {
    this.phone.controls.moveToBackground();
    this.phone.controls.advanceClock(durationMs);
    this.phone.controls.moveToForeground();
  }

  /** The technician's sessions on the server that a simulated phone created. */
  async listPhoneSessions() {
    const { items } = await this.workspace.technician.listSessions({});
    return items.filter(({ phoneName }) => phoneName === this.phone.ports.settings.phoneName);
  }
}

export async function launchSession(state?: Partial<PersistentState>) {
  return new LaunchedSession(await startTestBackend({ fleetSize: 11, hasBackgroundWork: false }), { state });
}
