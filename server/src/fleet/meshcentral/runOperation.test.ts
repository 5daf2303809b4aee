import { expect, onTestFinished, test, vi } from 'vitest';
import type { WebSocket } from 'ws';
import { deviceIds } from '../../../test/support/meshcentral/records';
import { startPeer } from '../../../test/support/meshcentral/ScriptedPeer';
import {
  createScriptedTerminal,
  sendConsentStatus,
} from '../../../test/support/meshcentral/scriptedTerminal';
import { observeOperation } from '../../../test/support/fleet/observeOperation';

const succeedingTerminal = createScriptedTerminal((process) => process.exit(0));
const devices = Object.entries(deviceIds);

function refuseConcurrentTerminal(socket: WebSocket) {
  const msg =
    'Failed to start remote terminal session, Concurrent terminal sessions are not supported on Windows.';
  socket.send(JSON.stringify({ ctrlChannel: '102938', type: 'console', msg }));
}

test.each(devices)('decodes %s output that is split inside characters', async (_platform, deviceId) => {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = createScriptedTerminal((process) => {
    for (const byte of Buffer.from('è ç 微')) process.print(Buffer.of(byte));
    process.exit(3);
  });
  expect(await observeOperation(fleet, deviceId, { type: 'flushDns' }).result).toEqual({
    output: 'è ç 微',
    exitCode: 3,
  });
});

test.each(devices)(
  'a service name reaches %s as a parameter and not as source',
  async (_platform, deviceId) => {
    const { peer, fleet } = await startPeer();
    peer.handleTerminal = createScriptedTerminal(({ source, assignments, print, exit }) => {
      print(JSON.stringify({ source, assignments }));
      exit(0);
    });
    const operation = { type: 'controlService', command: 'stop', serviceName: 'MSSQL$BACKUP' } as const;
    const { output } = await observeOperation(fleet, deviceId, operation).result;
    expect(JSON.parse(output)).toEqual({
      source: expect.not.stringContaining('MSSQL'),
      assignments: ['SERVICE_COMMAND=stop', 'SERVICE_NAME=MSSQL$BACKUP'],
    });
  },
);

test('starts after consent is granted', async () => {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = (socket) => {
    sendConsentStatus(socket, 1);
    sendConsentStatus(socket, 0);
    succeedingTerminal(socket);
  };
  const operation = observeOperation(fleet, deviceIds.windows, { type: 'reboot' });
  await operation.result;
  expect(operation.calls).toEqual(['consentRequest', 'start']);
});

test('does not start when consent is denied', async () => {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = (socket) => {
    sendConsentStatus(socket, 1);
    sendConsentStatus(socket, 2);
  };
  const operation = observeOperation(fleet, deviceIds.windows, { type: 'reboot' });
  await expect(operation.result).rejects.toMatchObject({ code: 'consentDenied' });
  expect(operation.calls).toEqual(['consentRequest']);
});

test('waits for the only terminal of an older Windows', async () => {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = (socket) => {
    peer.handleTerminal = succeedingTerminal;
    refuseConcurrentTerminal(socket);
  };
  const operation = observeOperation(fleet, deviceIds.windows, { type: 'flushDns' });
  await operation.result;
  expect(operation.calls).toEqual(['start']);
});

test('does not ask for consent again when the only terminal is in use', async () => {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = (socket) => {
    sendConsentStatus(socket, 1);
    sendConsentStatus(socket, 0);
    refuseConcurrentTerminal(socket);
  };
  const operation = observeOperation(fleet, deviceIds.windows, { type: 'flushDns' });
  await expect(operation.result).rejects.toMatchObject({ code: 'unsupported' });
  expect(operation.calls).toEqual(['consentRequest']);
});

test('does not start on an offline device', async () => {
  const { peer, fleet } = await startPeer();
  peer.updateNode(deviceIds.linux, { conn: 0 });
  const operation = observeOperation(fleet, deviceIds.linux, { type: 'reboot' });
  await expect(operation.result).rejects.toMatchObject({ code: 'deviceOffline' });
  expect(operation.calls).toEqual([]);
});

test('a terminal that cannot be routed to an online device is a missing right', async () => {
  const { peer, fleet } = await startPeer();
  peer.interceptRequest = ({ type }) => (type === 'tunnel' ? { result: 'Unable to route' } : undefined);
  await expect(observeOperation(fleet, deviceIds.linux, { type: 'reboot' }).result).rejects.toMatchObject({
    code: 'refused',
  });
});

test('a MeshCentral that stops during a script is unreachable, and the script is not sent again', async () => {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = createScriptedTerminal(() => peer.stop());
  const operation = observeOperation(fleet, deviceIds.linux, { type: 'reboot' });
  await expect(operation.result).rejects.toMatchObject({ code: 'unreachable' });
  expect(operation.calls).toEqual(['start']);
});

test('reports an abort that the device does not answer', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = createScriptedTerminal(() => {
    operation.abort(new Error('cancelled'));
    vi.advanceTimersByTime(10_000);
  });
  const operation = observeOperation(fleet, deviceIds.windows, { type: 'diagnoseDisk' });
  await expect(operation.result).rejects.toThrow('cancelled');
  expect(operation.calls).toEqual(['start', 'abortTimeout']);
});

test.each([
  { shell: 'powershell', parameters: {} },
  { shell: 'sh', parameters: { 'A;B': 'value' } },
  { shell: 'sh', parameters: { PATH_TO_DELETE: '/\0tmp' } },
] as const)('refuses %j on Linux', async (script) => {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = succeedingTerminal;
  const { result } = observeOperation(fleet, deviceIds.linux, { type: 'script', source: 'true', ...script });
  await expect(result).rejects.toMatchObject({ code: 'unsupported' });
});

test('wakes an offline device through other agents', async () => {
  const { peer, fleet } = await startPeer();
  peer.updateNode(deviceIds.linux, { conn: 0 });
  expect(await observeOperation(fleet, deviceIds.linux, { type: 'wake' }).result).toEqual({
    exitCode: null,
    output: 'Asked 2 online devices to send wake packets.\n',
  });
});
