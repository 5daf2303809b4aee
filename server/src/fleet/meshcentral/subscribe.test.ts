import { expect, test } from 'vitest';
import { createNode, deviceIds } from '../../../test/support/meshcentral/records';
import { startPeer } from '../../../test/support/meshcentral/ScriptedPeer';
import type { FleetEvent } from '../Fleet';

async function subscribeToPeer() {
  const { peer, fleet } = await startPeer();
  const events: FleetEvent[] = [];
  const unsubscribe = fleet.subscribe((event) => events.push(event));
  await expect.poll(() => events).toEqual([{ type: 'connected' }]);
  events.length = 0;
  return { peer, fleet, events, unsubscribe };
}

test('a change event, which has no connection state, leaves the device online', async () => {
  const { peer, events } = await subscribeToPeer();
  peer.updateNode(deviceIds.linux, { name: 'web-02' });
  await expect
    .poll(() => events)
    .toMatchObject([{ type: 'deviceChanged', device: { name: 'web-02', online: true } }]);
});

test('emits a device that went offline', async () => {
  const { peer, events } = await subscribeToPeer();
  peer.updateNode(deviceIds.linux, { conn: 0 });
  await expect.poll(() => events).toMatchObject([{ device: { id: deviceIds.linux, online: false } }]);
});

test('emits an added device', async () => {
  const { peer, events } = await subscribeToPeer();
  const node = createNode('node//new');
  peer.records.nodes.push(node);
  peer.sendEvent({ action: 'addnode', node });
  await expect.poll(() => events).toMatchObject([{ device: { id: 'node//new' } }]);
});

test('only a removal event removes a device that cannot be read', async () => {
  const { peer, events } = await subscribeToPeer();
  peer.records.nodes = [];
  peer.sendEvent({ action: 'changenode', nodeid: deviceIds.macos });
  peer.sendEvent({ action: 'removenode', nodeid: deviceIds.linux });
  await expect.poll(() => events).toEqual([{ type: 'deviceRemoved', deviceId: deviceIds.linux }]);
});

test('a changed group can change both groups and rights', async () => {
  const { peer, events } = await subscribeToPeer();
  peer.sendEvent({ action: 'meshchange' });
  await expect.poll(() => events).toEqual([{ type: 'groupsChanged' }, { type: 'usersChanged' }]);
});

test('reconnects after a drop without declaring devices offline', async () => {
  const { peer, events } = await subscribeToPeer();
  peer.dropConnections();
  await expect.poll(() => events).toEqual([{ type: 'disconnected' }, { type: 'connected' }]);
});

test('emits nothing after unsubscribing', async () => {
  const { peer, fleet, events, unsubscribe } = await subscribeToPeer();
  unsubscribe();
  peer.sendEvent({ action: 'accountchange' });
  // The reply arrives after the event, on the same socket.
  await fleet.listUsers();
  expect(events).toEqual([]);
});
