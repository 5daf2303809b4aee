import { hash, randomUUID } from 'node:crypto';
import { buildRequest } from '@handrail/contract';
import { uniq } from 'es-toolkit';
import { execa } from 'execa';
import { afterAll, describe, expect, test } from 'vitest';
import { createMeshCentralFleet } from '../../src/fleet/meshcentral/createMeshCentralFleet';
import { createLogger } from '../../src/startup/createLogger';
import { ScriptedPeer } from '../support/meshcentral/ScriptedPeer';
import { createScriptedTerminal } from '../support/meshcentral/scriptedTerminal';
import {
  exerciseEveryEndpoint,
  exerciseNtfy,
  exerciseSignIn,
  exerciseTicketMail,
} from './support/exerciseSecrets';
import { sendRequest } from './support/requests';
import { startSharedWorkspace } from './support/startSharedWorkspace';

// The server runs on the real connector, so that a recovery key and a guest link arrive as they do in production.
const recoveryKey = '111111-222222-333333-444444-555555-666666-777777-888888';
const guestLinkCookie = randomUUID();
const peer = await new ScriptedPeer().listen();
peer.records.hardware = {
  windows: {
    volumes: { C: { size: 500e9, sizeremaining: 60e9, dType: 3, recoveryPassword: recoveryKey } },
    bitlocker: { protector: { rp: recoveryKey } },
  },
};
peer.agentAnswers = {
  cpuinfo: { cpu: { total: 5 } },
  ps: { value: '{}' },
  services: { value: '[]' },
  installedapps: { value: '[]' },
};
peer.handleTerminal = createScriptedTerminal((process) => process.exit(0));
peer.interceptRequest = ({ action }) =>
  action === 'createDeviceShareLink'
    ? { url: `https://mesh.example/sharing?c=${guestLinkCookie}` }
    : undefined;

const connectorLogs: string[] = [];
const fleet = createMeshCentralFleet(
  peer.getSettings(),
  createLogger('debug', { write: (line) => connectorLogs.push(line) }),
);
afterAll(async () => {
  await fleet.close();
  peer.stop();
});

const workspace = await startSharedWorkspace({ fleet });
const { secretKey, ntfy } = workspace.services.settings;
const device = await workspace.findDevice('SERVER01');
const remoteSession = await workspace.technician.createRemoteSession({ id: device.id, viewer: 'companion' });
const { passwords, codes, tokens } = await exerciseSignIn(workspace);
const secretsByKind = {
  password: passwords,
  code: codes,
  token: [...tokens, ...(await exerciseEveryEndpoint(workspace, device))],
  'ntfy topic': await exerciseNtfy(workspace, device),
  "reply's signature": [await exerciseTicketMail(workspace, device)],
  'guest link': [guestLinkCookie],
  'recovery key': [recoveryKey],
  'secret setting': [secretKey, ntfy!.token!, peer.getSettings().password],
};

const { stdout: dump } = await execa('pg_dump', ['--data-only', workspace.connection.connectionString]);
const auditLog = JSON.stringify(await workspace.database.selectFrom('auditEntries').selectAll().execute());
const log = [...workspace.logs, ...connectorLogs].join('');

async function isAcceptedAsToken(token: string) {
  const baseUrl = workspace.apiUrl;
  const responses = await Promise.all([
    sendRequest(buildRequest('getProfile', {}, { baseUrl, token })),
    sendRequest(buildRequest('pollNotifications', {}, { baseUrl, token })),
    sendRequest(buildRequest('refreshTokens', { refreshToken: token }, { baseUrl })),
  ]);
  return responses.some(({ status }) => status === 200);
}

test('the guest link and the volume with the recovery key passed through the server', () => {
  expect(remoteSession.url).toContain(guestLinkCookie);
  expect(dump).toContain('"totalBytes": 500000000000');
});

describe.for([
  { source: 'the log', text: log, evidence: 'Notification delivery failed' },
  { source: 'the audit log', text: auditLog, evidence: 'account.setPassword' },
  { source: 'a database dump', text: dump, evidence: '$argon2id$' },
])('$source', ({ text, evidence }) => {
  test('records the flows', () => {
    expect(text).toContain(evidence);
  });

  test.for(Object.entries(secretsByKind))('holds no %s', ([, secrets]) => {
    expect(secrets.filter((secret) => text.toLowerCase().includes(secret.toLowerCase()))).toEqual([]);
  });
});

test('a dump holds no plain hash of a password or code, from which it could be guessed quickly', () => {
  const hashes = [...passwords, ...codes].flatMap((secret) =>
    (['hex', 'base64', 'base64url'] as const).map((encoding) => hash('sha256', secret, encoding)),
  );

  expect(hashes.filter((secretHash) => dump.includes(secretHash))).toEqual([]);
});

test('nothing in a dump works as a token', async () => {
  const { accessToken } = await workspace.viewer.getTokens();
  const acceptedCandidates: string[] = [];

  for (const candidate of [...uniq(dump.match(/[\w-]{32,}/g)!), accessToken]) {
    if (await isAcceptedAsToken(candidate)) acceptedCandidates.push(candidate);
  }

  expect(acceptedCandidates).toEqual([accessToken]);
});
