import { expect, test } from 'vitest';
import { deviceIds } from '../../../test/support/meshcentral/records';
import { startPeer } from '../../../test/support/meshcentral/ScriptedPeer';

const recoveryKey = '111111-222222-333333-444444-555555-666666-777777-888888';
const windowsHardware = {
  identifiers: {
    board_vendor: 'Dell Inc.',
    product_name: 'OptiPlex 7010',
    bios_serial: 'To be filled by O.E.M.',
    board_serial: '7XK2M93',
    storage_devices: [{ Model: 'NVMe SSD', Size: '512105932800' }],
  },
  windows: {
    memory: [{ Capacity: '8589934592' }, { Capacity: '8589934592' }],
    osinfo: { Version: '10.0.20348', SerialNumber: '00454-10000-00001-AA000' },
    volumes: { C: { size: 500e9, sizeremaining: 60e9, dType: 3, recoveryPassword: recoveryKey } },
    bitlocker: { protector: { rp: recoveryKey } },
  },
};

test('the inventory has the chosen fields and no recovery key', async () => {
  const { peer, fleet } = await startPeer();
  peer.records.hardware = windowsHardware;
  peer.records.networkInterfaces = {
    Ethernet: [{ address: 'fe80::1%7' }, { address: '192.0.2.7', mac: '00:00:5E:00:53:01' }],
    Loopback: [{ address: '127.0.0.1' }],
  };
  const { serialNumber, items } = await fleet.readInventory(deviceIds.windows);
  expect(serialNumber).toBe('7XK2M93');
  expect(items.map(({ label, value }) => `${label}: ${value}`)).toEqual([
    'Manufacturer: Dell Inc.',
    'Model: OptiPlex 7010',
    'Serial number: 7XK2M93',
    'Name: Microsoft Windows Server 2022 Standard - 21H2/20348',
    'Build: 10.0.20348',
    'Memory: 16 GB',
    'Disk: NVMe SSD, 512 GB',
    'Ethernet: 192.0.2.7',
    'Ethernet MAC address: 00:00:5E:00:53:01',
  ]);
});

test('reads the health of a Windows device', async () => {
  const { peer, fleet } = await startPeer();
  peer.records.hardware = windowsHardware;
  peer.agentAnswers.cpuinfo = {
    cpu: { total: 91.04 },
    memory: { MemTotal: '1000', MemFree: '360', percentConsumed: 64 },
  };
  expect(await fleet.readHealth(deviceIds.windows, { includeVolumes: true })).toEqual({
    cpuPct: 91,
    ramPct: 64,
    volumes: [{ name: 'C:', totalBytes: 500e9, freeBytes: 60e9 }],
  });
});

test.each([null, 'NaN', -1, 101, '', undefined])('a reading of %j is unknown', async (reading) => {
  const { peer, fleet } = await startPeer();
  peer.agentAnswers.cpuinfo = { cpu: { total: reading }, memory: { percentConsumed: reading } };
  const sample = await fleet.readHealth(deviceIds.linux, { includeVolumes: true });
  expect(sample).toEqual({ cpuPct: null, ramPct: null, volumes: null });
});

test.each([
  ['15G used, 512M unused', 15, 512, '16 GB', 96.8],
  ['6144M used, 2048M unused', 6144, 2048, '8 GB', 75],
  ['8192M used, 24G unused', 8192, 24, '32 GB', 25],
  ['48G used, 80G unused', 48, 80, '128 GB', 37.5],
  ['48G used, 80M unused', 48, 80, '48 GB', 99.8],
  ['an unknown size', 15, 512, 'Empty', null],
])('restores the units of macOS memory: %s', async (_description, MemUsed, MemFree, Size, ramPct) => {
  const { peer, fleet } = await startPeer();
  peer.records.hardware = { darwin: { memory: [{ Size }] } };
  peer.agentAnswers.cpuinfo = { cpu: { total: 5 }, memory: { MemUsed, MemFree, percentConsumed: 2.8 } };
  expect(await fleet.readHealth(deviceIds.macos, { includeVolumes: false })).toMatchObject({ ramPct });
});

test.each([
  ['{"error":"Not supported"}', 'unsupported'],
  ['[{"name":', 'malformedResponse'],
])('the software answer %s is %s, not an empty list', async (value, code) => {
  const { peer, fleet } = await startPeer();
  peer.agentAnswers.installedapps = { value };
  await expect(fleet.readSoftware(deviceIds.macos)).rejects.toMatchObject({ code });
});
