import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createNode, deviceIds, groupId } from '../../../test/support/meshcentral/records';
import { startPeer } from '../../../test/support/meshcentral/ScriptedPeer';

async function startPagedPeer(deviceCount: number, pageSize = 10) {
  const { peer, fleet } = await startPeer();
  peer.pageSize = pageSize;
  peer.records.nodes = range(deviceCount).map((index) => createNode(`node//${index}`));
  return { peer, fleet };
}

const branchId = 'mesh//branch';
const tillId = 'node//till';

/** The branch, which holds only the till, is the second group to be read. */
async function startPeerWithBranch() {
  const { peer, fleet } = await startPeer();
  peer.records.meshes.push({ _id: branchId, name: 'Branch', mtype: 2 });
  peer.records.nodes.push(createNode(tillId, { meshid: branchId }));
  peer.records.lastConnects[tillId] = 1_700_000_000_000;
  const runBeforeBranchIsRead = (change: () => void) => {
    peer.interceptRequest = ({ meshid }) => void (meshid === branchId && change());
  };
  return { peer, fleet, runBeforeBranchIsRead };
}

test('maps a Windows node', async () => {
  const { fleet } = await startPeer();
  expect((await fleet.listDevices()).devices[0]).toEqual({
    id: deviceIds.windows,
    groupId,
    name: 'SERVER01',
    os: 'Windows Server 2022 Standard',
    platform: 'windows',
    isServer: true,
    online: true,
    lastSeenAt: null,
    bootedAt: new Date('2025-01-01T00:00:00Z'),
    ipAddress: null,
    signedInUser: 'OFFICE\\frontdesk',
    hasDesktop: true,
  });
});

test('counts a headless Linux device as a server, and a Mac not', async () => {
  const { fleet } = await startPeer();
  expect((await fleet.listDevices()).devices.slice(1)).toMatchObject([
    { platform: 'macos', isServer: false },
    { platform: 'linux', isServer: true },
  ]);
});

test('a device that only Intel AMT reaches is offline, with its last contact', async () => {
  const { peer, fleet } = await startPeer();
  peer.updateNode(deviceIds.windows, { conn: 4 });
  peer.records.lastConnects[deviceIds.windows] = 1_700_000_000_000;
  const expected = { online: false, lastSeenAt: new Date(1_700_000_000_000) };
  expect((await fleet.listDevices()).devices[0]).toMatchObject(expected);
  expect(await fleet.readDevice(deviceIds.windows)).toMatchObject(expected);
});

test('leaves out groups without agents', async () => {
  const { peer, fleet } = await startPeer();
  peer.records.meshes.push({ _id: 'mesh//relayed', name: 'Printers', mtype: 3 });
  peer.records.nodes.push(createNode('node//printer', { meshid: 'mesh//relayed', mtype: 3 }));
  expect(await fleet.listDevices()).toMatchObject({ groups: { length: 1 }, devices: { length: 3 } });
});

test('reports a malformed device without dropping the others', async () => {
  const { peer, fleet } = await startPeer();
  peer.updateNode(deviceIds.macos, { name: { unexpected: true } });
  expect(await fleet.listDevices()).toMatchObject({
    devices: { length: 2 },
    malformedDeviceIds: [deviceIds.macos],
  });
});

test('requests one group at a time where MeshCentral does not page', async () => {
  const { peer, fleet } = await startPeerWithBranch();
  await fleet.listDevices();
  const nodeRequests = peer.requests.filter(({ action }) => action === 'nodes');
  expect(nodeRequests).toMatchObject([{ meshid: groupId }, { meshid: branchId }]);
});

test('lists a device that moves to a group that was already read', async () => {
  const { peer, fleet, runBeforeBranchIsRead } = await startPeerWithBranch();
  runBeforeBranchIsRead(() => peer.updateNode(tillId, { meshid: groupId }));
  expect((await fleet.listDevices()).devices).toContainEqual(
    expect.objectContaining({ id: tillId, groupId }),
  );
});

test('lists a device once when it moves to a group that is read later', async () => {
  const { peer, fleet, runBeforeBranchIsRead } = await startPeerWithBranch();
  runBeforeBranchIsRead(() => peer.updateNode(deviceIds.linux, { meshid: branchId }));
  const { devices } = await fleet.listDevices();
  expect(devices.filter(({ id }) => id === deviceIds.linux)).toMatchObject([{ groupId: branchId }]);
});

test('lists a device whose group is replaced by a new one during the listing', async () => {
  const { peer, fleet, runBeforeBranchIsRead } = await startPeerWithBranch();
  runBeforeBranchIsRead(() => {
    peer.records.meshes[1] = { _id: 'mesh//new', name: 'New branch', mtype: 2 };
    peer.updateNode(tillId, { meshid: 'mesh//new' });
  });
  const { devices } = await fleet.listDevices();
  expect(devices).toContainEqual(expect.objectContaining({ id: tillId, groupId: 'mesh//new' }));
});

test('lists the devices of a group whose database query fails once', async () => {
  const { peer, fleet } = await startPeerWithBranch();
  peer.interceptRequest = ({ meshid }) => (meshid === branchId ? { nodes: {} } : undefined);
  expect((await fleet.listDevices()).devices.map(({ id }) => id)).toContain(tillId);
});

test("rejects a listing when every query for one group's devices fails", async () => {
  const { peer, fleet } = await startPeerWithBranch();
  peer.interceptRequest = ({ meshid }) => (meshid === groupId ? undefined : { nodes: {} });
  await expect(fleet.listDevices()).rejects.toThrow('incomplete');
});

test.each([
  [0, 10],
  [9, 10],
  [10, 10],
  [19, 10],
  [35, 10],
  [3, 1],
])('lists %i devices in pages of %i', async (deviceCount, pageSize) => {
  const { peer, fleet } = await startPagedPeer(deviceCount, pageSize);
  const { devices } = await fleet.listDevices();
  expect(devices.map(({ id }) => id)).toEqual(peer.records.nodes.map(({ _id }) => _id));
});

test('rejects a listing whose rows shift between two pages', async () => {
  const { peer, fleet } = await startPagedPeer(15);
  peer.interceptRequest = ({ skip }) => {
    if (skip) peer.records.nodes = [...peer.records.nodes.slice(1), createNode('node//new')];
    return undefined;
  };
  await expect(fleet.listDevices()).rejects.toThrow('changed between pages');
});

test('rejects a listing that is shorter than its total count', async () => {
  const { peer, fleet } = await startPagedPeer(15);
  peer.interceptRequest = () => ({ totalcount: 40 });
  await expect(fleet.listDevices()).rejects.toThrow('15 of 40');
});

test('rejects a listing that is cut off by a dropped connection', async () => {
  const { peer, fleet } = await startPagedPeer(15);
  peer.interceptRequest = ({ skip }) => void (skip && peer.dropConnections());
  await expect(fleet.listDevices()).rejects.toMatchObject({ code: 'unreachable' });
});

test('rejects the empty list that a failed database query produces', async () => {
  const { peer, fleet } = await startPeer();
  peer.records.lastConnects[deviceIds.linux] = 1_700_000_000_000;
  peer.interceptRequest = () => ({ nodes: {} });
  await expect(fleet.listDevices()).rejects.toThrow('incomplete');
});
