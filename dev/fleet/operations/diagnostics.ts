import { getGatewayAddress, getMacAddress } from '../catalog/inventory';
import { computeHealth } from '../computeHealth';
import { pickInteger } from '../noise';
import type { SimulatedDevice } from '../SimulatedDevice';

export function describeNetwork(device: SimulatedDevice): string[] {
  const gateway = getGatewayAddress(device);
  const replies = [1, 2, 3, 4].map((sequence) => {
    const milliseconds = pickInteger(device.seed, `ping${sequence}`, 1, 6);
    return device.platform === 'windows'
      ? `Reply from ${gateway}: bytes=32 time=${milliseconds}ms TTL=64`
      : `64 bytes from ${gateway}: icmp_seq=${sequence} ttl=64 time=${milliseconds} ms`;
  });
  return [
    `Address      ${device.ipAddress ?? 'none'}`,
    `MAC address  ${getMacAddress(device)}`,
    `Gateway      ${gateway}`,
    `DNS server   ${gateway}`,
    '',
    `Pinging ${gateway}`,
    ...replies,
    '4 sent, 4 received, 0% loss',
  ];
}

export function describeDisks(device: SimulatedDevice, time: Date): string[] {
  const formatRow = (name: string, ...cells: string[]): string =>
    name.padEnd(8) + cells.map((cell) => cell.padStart(9)).join('');
  const formatSize = (bytes: number): string => `${Math.round(bytes / 2 ** 30)} GB`;
  const volumes = device.healthOverride?.volumes ?? computeHealth(device, time).volumes;
  return [
    formatRow('Volume', 'Size', 'Free', 'Used'),
    ...volumes.map(({ name, totalBytes, freeBytes }) =>
      formatRow(
        name,
        formatSize(totalBytes),
        formatSize(freeBytes),
        `${Math.round(100 - (100 * freeBytes) / totalBytes)}%`,
      ),
    ),
    '',
    'Disk 0: healthy',
  ];
}

export function describeLargestDirectories(device: SimulatedDevice, parentPath = ''): string[] {
  const [defaultPath, separator, names] =
    device.platform === 'windows'
      ? ['C:', '\\', ['Temp', 'Shares', 'Users', 'Backups', 'Logs']]
      : ['', '/', ['tmp', 'var', 'home', 'usr', 'opt']];
  const prefix = (parentPath || defaultPath).replace(/[\\/]$/, '') + separator;
  const largestMegabytes = pickInteger(device.seed, 'largestDirectory', 40_000, 90_000);
  return names.map((name, index) => `${String(largestMegabytes >> index).padStart(9)} MB  ${prefix}${name}`);
}
