import { range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { deviceIds } from '../../../../test/support/meshcentral/records';
import { startPeer, type ScriptedPeer } from '../../../../test/support/meshcentral/ScriptedPeer';

afterEach(() => void vi.useRealTimers());

function waitForRequest(peer: ScriptedPeer, expectedType: string) {
  return new Promise((resolve) => {
    peer.interceptRequest = ({ type }) => void (type === expectedType && resolve(type));
  });
}

test('sends no credentials to a server whose certificate is not trusted', async () => {
  const { peer } = await startPeer();
  await expect(peer.createFleet({ caCertificate: undefined }).listUsers()).rejects.toMatchObject({
    code: 'unreachable',
    message: expect.stringContaining('certificate'),
  });
  expect(peer.loginUrls).toEqual([]);
});

test.each(['/ops?key=door', '/ops/?key=door'])('keeps the sub-path and login key of %s', async (path) => {
  const { peer } = await startPeer();
  await peer.createFleet({ path }).listUsers();
  expect(peer.loginUrls).toEqual(['/ops/control.ashx?key=door']);
});

test('tries a refused login once in five minutes', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const { peer } = await startPeer();
  const fleet = peer.createFleet({ password: 'wrong' });
  await Promise.allSettled(range(10).map(() => fleet.listDevices()));
  await expect(fleet.listUsers()).rejects.toMatchObject({ code: 'refused' });
  expect(peer.loginUrls).toHaveLength(1);

  vi.setSystemTime(Date.now() + 5 * 60_000);
  await expect(fleet.listUsers()).rejects.toMatchObject({ code: 'refused' });
  expect(peer.loginUrls).toHaveLength(2);
});

test('rejects a pending request when the connection drops, and reconnects for the next', async () => {
  const { peer, fleet } = await startPeer();
  void waitForRequest(peer, 'installedapps').then(() => peer.dropConnections());
  await expect(fleet.readSoftware(deviceIds.linux)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await fleet.readDevice(deviceIds.linux)).toMatchObject({ name: 'web-01' });
});

test('rejects a pending request when its device disconnects', async () => {
  const { peer, fleet } = await startPeer();
  void waitForRequest(peer, 'installedapps').then(() => peer.updateNode(deviceIds.linux, { conn: 0 }));
  await expect(fleet.readSoftware(deviceIds.linux)).rejects.toMatchObject({ code: 'deviceOffline' });
});

test('times out a request that was routed and never answered', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { peer, fleet } = await startPeer();
  void waitForRequest(peer, 'installedapps').then(() => vi.advanceTimersByTime(45_000));
  await expect(fleet.readSoftware(deviceIds.linux)).rejects.toMatchObject({ code: 'timeout' });
});

test('drops a connection that stays silent between two heartbeats', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { peer, fleet } = await startPeer();
  void waitForRequest(peer, 'installedapps').then(() => vi.advanceTimersByTime(40_000));
  await expect(fleet.readSoftware(deviceIds.linux)).rejects.toMatchObject({ code: 'unreachable' });
});

test('concurrent reads of one device share one agent request', async () => {
  const { peer, fleet } = await startPeer();
  peer.agentAnswers.installedapps = { value: '[{"name":"bash"}]' };
  const listings = await Promise.all(range(3).map(() => fleet.readSoftware(deviceIds.linux)));
  expect(listings.flat()).toHaveLength(3);
  expect(peer.requests.filter(({ type }) => type === 'installedapps')).toHaveLength(1);
});

test('ignores data that follows a refusal', async () => {
  const { peer, fleet } = await startPeer();
  peer.interceptRequest = ({ action }) => (action === 'software' ? { result: 'Denied' } : undefined);
  peer.agentAnswers.installedapps = { value: '[{"name":"bash"}]' };
  await expect(fleet.readSoftware(deviceIds.linux)).rejects.toMatchObject({ code: 'refused' });
});

test('does not reconnect after it is closed', async () => {
  const { peer, fleet } = await startPeer();
  await fleet.listUsers();
  await fleet.close();
  await expect(fleet.listUsers()).rejects.toMatchObject({ code: 'unreachable' });
  expect(peer.loginUrls).toHaveLength(1);
});
