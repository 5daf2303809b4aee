import type { Platform } from '@handrail/contract';
import { departments, familyNames } from './names';

export type DeviceKind = 'windowsServer' | 'linuxServer' | 'workstation' | 'laptop' | 'mac';

interface DeviceProfile {
  platform: Platform;
  isServer: boolean;
  namePrefixes: string[];
  systems: string[];
  models: [manufacturer: string, model: string, processor: string][];
  memorySizesGiB: number[];
  volumeSizesGiB: Record<string, number>;
  offlineProbability: number;
}

const ownerNames = familyNames.map((name) => name.toUpperCase());

export const profilesByKind: Record<DeviceKind, DeviceProfile> = {
  windowsServer: {
    platform: 'windows',
    isServer: true,
    namePrefixes: ['SRV-APP', 'SRV-BACKUP', 'SRV-DC', 'SRV-FILES', 'SRV-RDS', 'SRV-SQL'],
    systems: ['Windows Server 2019 Standard', 'Windows Server 2022 Standard'],
    models: [
      ['Dell', 'PowerEdge R450', 'Intel Xeon Silver 4314'],
      ['HPE', 'ProLiant ML350 Gen10', 'Intel Xeon Silver 4210R'],
    ],
    memorySizesGiB: [32, 64],
    volumeSizesGiB: { 'C:': 240, 'D:': 1800 },
    offlineProbability: 0,
  },
  linuxServer: {
    platform: 'linux',
    isServer: true,
    namePrefixes: ['SRV-DB', 'SRV-PROXY', 'SRV-VPN', 'SRV-WEB'],
    systems: ['Debian GNU/Linux 12', 'Ubuntu 22.04 LTS', 'Ubuntu 24.04 LTS'],
    models: [
      ['Dell', 'PowerEdge R250', 'Intel Xeon E-2334'],
      ['Lenovo', 'ThinkSystem SR635', 'AMD EPYC 7313P'],
    ],
    memorySizesGiB: [16, 32],
    volumeSizesGiB: { '/': 80, '/var': 400 },
    offlineProbability: 0,
  },
  workstation: {
    platform: 'windows',
    isServer: false,
    namePrefixes: departments,
    systems: ['Windows 11 Pro', 'Windows 11 Enterprise', 'Windows 10 Pro'],
    models: [
      ['Dell', 'OptiPlex 7010', 'Intel Core i5-13500'],
      ['HP', 'EliteDesk 800 G6', 'Intel Core i7-10700'],
    ],
    memorySizesGiB: [8, 16, 32],
    volumeSizesGiB: { 'C:': 476 },
    offlineProbability: 0,
  },
  laptop: {
    platform: 'windows',
    isServer: false,
    namePrefixes: ownerNames.map((name) => `LT-${name}`),
    systems: ['Windows 11 Pro', 'Windows 11 Enterprise'],
    models: [
      ['Lenovo', 'ThinkPad T14 Gen 4', 'AMD Ryzen 7 PRO 7840U'],
      ['Dell', 'Latitude 5440', 'Intel Core i5-1345U'],
    ],
    memorySizesGiB: [16, 32],
    volumeSizesGiB: { 'C:': 476 },
    offlineProbability: 0.25,
  },
  mac: {
    platform: 'macos',
    isServer: false,
    namePrefixes: ownerNames.map((name) => `MAC-${name}`),
    systems: ['macOS 14.7', 'macOS 15.5'],
    models: [
      ['Apple', 'MacBook Air 13-inch', 'Apple M3'],
      ['Apple', 'Mac mini', 'Apple M2'],
    ],
    memorySizesGiB: [16, 24],
    volumeSizesGiB: { '/': 460 },
    offlineProbability: 0,
  },
};
