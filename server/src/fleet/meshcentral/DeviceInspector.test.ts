import { expect, test } from 'vitest';
import { deviceIds, groupId } from '../../../test/support/meshcentral/records';
import { startPeer, type ScriptedPeer } from '../../../test/support/meshcentral/ScriptedPeer';
import {
  createScriptedTerminal,
  sendConsentStatus,
} from '../../../test/support/meshcentral/scriptedTerminal';
import { consentFlags } from './consent';

const consent = consentFlags.terminalPrompt;
const rustDeskProcess = {
  value: JSON.stringify({ 812: { cmd: 'C:\\Program Files\\RustDesk\\rustdesk.exe' } }),
};

function countTerminals(peer: ScriptedPeer) {
  return peer.requests.filter(({ type }) => type === 'tunnel').length;
}

function createPrintingTerminal(output: string) {
  return createScriptedTerminal((process) => {
    process.print(output);
    process.exit(0);
  });
}

const consentSources: Record<string, (records: ScriptedPeer['records']) => unknown> = {
  'the domain prompts': ({ domain }) => (domain.consent = consent),
  'the group prompts': ({ meshes }) => (meshes[0]!.consent = consent),
  'the group notifies': ({ meshes }) => (meshes[0]!.consent = consentFlags.terminalNotify),
  'the device prompts': ({ nodes }) => (nodes[0]!.consent = consent),
  'the service account prompts': ({ users }) => (users.handrail.consent = consent),
  "the service account's user group prompts": (records) => {
    records.users.handrail.links = { 'ugrp//tools': { rights: 1 } };
    records.userGroups = {
      'ugrp//tools': { _id: 'ugrp//tools', consent, links: { [groupId]: { rights: 8 } } },
    };
  },
};

test.each(Object.entries(consentSources))('opens no terminal when %s', async (_source, requireConsent) => {
  const { peer, fleet } = await startPeer();
  requireConsent(peer.records);
  peer.agentAnswers = { ps: rustDeskProcess, services: { value: '[]' } };
  await fleet.readProcesses(deviceIds.windows);
  await fleet.readServices(deviceIds.windows);
  await expect(fleet.readRemoteId(deviceIds.windows)).rejects.toMatchObject({ code: 'unsupported' });
  expect(countTerminals(peer)).toBe(0);
});

test('opens no second terminal on a device that prompted unexpectedly', async () => {
  const { peer, fleet } = await startPeer();
  peer.agentAnswers.ps = rustDeskProcess;
  peer.handleTerminal = (socket) => sendConsentStatus(socket, 1);
  await fleet.readProcesses(deviceIds.windows);
  await fleet.readProcesses(deviceIds.windows);
  expect(countTerminals(peer)).toBe(1);
});

test("falls back to the agent's process list, without its header row", async () => {
  const { peer, fleet } = await startPeer();
  const processes = {
    PID: { cmd: 'COMMAND' },
    7: { cmd: '/usr/sbin/nginx -c /etc/nginx.conf', user: 'www' },
  };
  peer.agentAnswers.ps = { value: JSON.stringify(processes) };
  expect(await fleet.readProcesses(deviceIds.linux)).toEqual([
    { pid: 7, name: 'nginx', user: 'www', cpuPct: null, memoryBytes: null },
  ]);
});

const cron = { name: 'cron', serviceType: 'systemd', state: 'RUNNING' };
const cups = { name: 'cups', serviceType: 'systemd' };

test.each([
  [
    'duplicate systemd units',
    [cron, cups, cron, cups, { name: 'getty@' }],
    { cron: 'running', cups: 'stopped' },
  ],
  ['systemd units without any state', [cups], { cups: 'unknown' }],
  ['launch daemons', [{ name: 'com.example.backup' }], { 'com.example.backup': 'unknown' }],
  [
    'Windows services',
    [
      { name: 'Mesh Agent', status: { state: 'RUNNING' } },
      { name: 'MSSQL$BACKUP', status: { state: 'STOPPED' } },
      { name: 'Spooler', status: { state: 'START_PENDING' } },
    ],
    { 'Mesh Agent': 'running', MSSQL$BACKUP: 'stopped', Spooler: 'unknown' },
  ],
])("falls back to the agent's list of %s", async (_description, rows, expectedStates) => {
  const { peer, fleet } = await startPeer();
  peer.agentAnswers.services = { value: JSON.stringify(rows) };
  const services = await fleet.readServices(deviceIds.linux);
  expect(services.map(({ name, state }) => [name, state])).toEqual(Object.entries(expectedStates));
});

test('lists services without a terminal on request', async () => {
  const { peer, fleet } = await startPeer();
  peer.agentAnswers.services = { value: JSON.stringify([cron]) };
  expect(await fleet.readServices(deviceIds.linux, { skipsTerminal: true })).toMatchObject([
    { name: 'cron' },
  ]);
  expect(countTerminals(peer)).toBe(0);
});

test('reads the state of a running service without a terminal', async () => {
  const { peer, fleet } = await startPeer();
  peer.agentAnswers.services = { value: JSON.stringify([cron]) };
  expect(await fleet.readServiceState(deviceIds.linux, 'cron')).toBe('running');
  expect(countTerminals(peer)).toBe(0);
});

test('reads a state that the macOS agent leaves out through a terminal', async () => {
  const { peer, fleet } = await startPeer();
  peer.agentAnswers.services = { value: '[{"name":"com.example.backup"}]' };
  peer.handleTerminal = createPrintingTerminal('stopped\n');
  expect(await fleet.readServiceState(deviceIds.macos, 'com.example.backup')).toBe('stopped');
});

test.each([
  ['482115907\r\n', '482115907'],
  ['A library printed a warning.\r\nFront-Desk_02\r\n', 'Front-Desk_02'],
  ['\r\n', null],
])('reads the RustDesk id in %j as %j', async (output, expected) => {
  const { peer, fleet } = await startPeer();
  peer.agentAnswers.ps = rustDeskProcess;
  peer.handleTerminal = createPrintingTerminal(output);
  expect(await fleet.readRemoteId(deviceIds.windows)).toBe(expected);
});
