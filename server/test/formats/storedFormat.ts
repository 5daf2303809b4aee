import type { EndpointName } from '@handrail/contract';
import { retry } from 'es-toolkit';
import { SessionManager } from '../../../app/src/session/SessionManager';
import { openWorkspace } from '../../../app/src/workspace/openWorkspace';
import { listRecentConnections } from '../../../app/src/workspace/recentConnections';
import type { PersistentState } from '../../../dev/phone/phoneState';
import { createSimulatedPhone } from '../../../dev/phone/simulatedPhone';

export const workspaceHost = 'https://workspace.invalid';
export const draftKey = 'draft:device:1:note:new';

/** The contents of a version's `expected.json`. Its keys and tokens open only the dump beside it. */
export interface Recording {
  recordedAt: string;
  rowCounts: Record<string, number>;
  reads: { name: EndpointName; input: object; response: object }[];
  phoneState: Pick<PersistentState, 'secureItems' | 'preferencesText' | 'databaseKeyHashes'>;
  phoneData: object;
}

export function getFormatFile(version: string, name: 'database.sql' | 'phone.sqlite' | 'expected.json') {
  return new URL(`${version}/${name}`, import.meta.url);
}

/** A phone whose requests to `workspaceHost` go to `apiUrl`, so that its storage holds no port number. */
export function createPhone(apiUrl: string, state: Partial<PersistentState> = {}) {
  const phone = createSimulatedPhone({
    state,
    http: {
      async sendRequest({ url, ...request }) {
        const response = await fetch(apiUrl + url.slice(workspaceHost.length), request);
        return { status: response.status, body: await response.text() };
      },
    },
  });
  const manager = new SessionManager(phone.ports);

  function waitForState(status: string) {
    return retry(
      async () => {
        const current = manager.state.getState();
        if (current.status !== status)
          throw new Error(`Session status is ${current.status}, expected ${status}`);
        return current;
      },
      { retries: 2000, delay: 10 },
    );
  }

  async function openPhoneWorkspace() {
    const { session } = await waitForState('active');
    return openWorkspace(session, phone.ports);
  }

  /** What only the phone has. */
  async function readOwnData() {
    const { store } = await openPhoneWorkspace();
    return {
      preferences: manager.preferences.values.getState(),
      recentConnections: await listRecentConnections(store),
      draft: await store.getLocalValue(draftKey),
    };
  }

  return { phone, manager, waitForState, openPhoneWorkspace, readOwnData };
}
