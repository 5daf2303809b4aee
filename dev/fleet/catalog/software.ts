import type { Platform, SoftwareItem } from '@handrail/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { getNoise, pickInteger } from '../noise';
import type { SimulatedDevice } from '../SimulatedDevice';
import { profilesByKind } from './deviceKinds';

type Program = [name: string, versionPrefix: string, publisher: string | null];

const programsByPlatform: Record<Platform, Program[]> = {
  windows: [
    ['7-Zip (x64)', '24', 'Igor Pavlov'],
    ['Adobe Acrobat Reader', '25.1', 'Adobe'],
    ['FortiClient VPN', '7.4', 'Fortinet'],
    ['Google Chrome', '138.0.7204', 'Google LLC'],
    ['KeePassXC', '2.7', 'KeePassXC Team'],
    ['Microsoft .NET Runtime (x64)', '8.0', 'Microsoft Corporation'],
    ['Microsoft 365 Apps for business', '16.0.18925', 'Microsoft Corporation'],
    ['Microsoft Edge', '138.0.3351', 'Microsoft Corporation'],
    ['Microsoft OneDrive', '25.122', 'Microsoft Corporation'],
    ['Microsoft Visual C++ 2015-2022 Redistributable (x64)', '14.44', 'Microsoft Corporation'],
    ['Mozilla Firefox ESR', '128', 'Mozilla'],
    ['Notepad++', '8.8', 'Notepad++ Team'],
    ['Veeam Agent for Microsoft Windows', '6.3', 'Veeam Software'],
    ['Zoom Workplace', '6.5', 'Zoom'],
  ],
  macos: [
    ['1Password', '8.10', 'AgileBits'],
    ['Figma', '125.4', 'Figma'],
    ['Google Chrome', '138.0.7204', 'Google LLC'],
    ['Keynote', '14', 'Apple'],
    ['Microsoft Excel', '16.99', 'Microsoft Corporation'],
    ['Microsoft Outlook', '16.99', 'Microsoft Corporation'],
    ['Safari', '18', 'Apple'],
    ['Slack', '4.45', 'Slack Technologies'],
  ],
  linux: [
    ['bash', '5.2', null],
    ['cron', '3.0', null],
    ['curl', '8.5', null],
    ['git', '2.43', null],
    ['nginx', '1.24', null],
    ['openssh-server', '9.6', null],
    ['openssl', '3.0', null],
    ['postgresql', '16', null],
    ['python3', '3.12', null],
    ['rsync', '3.2', null],
    ['systemd', '255', null],
  ],
};

const libraryNames = 'archive boost cairo curl event ffi glib icu jpeg llvm pango sqlite ssl xml zstd'.split(
  ' ',
);
const latestInstallTime = Date.UTC(2025, 6, 31);

export function buildSoftware(device: SimulatedDevice): Omit<SoftwareItem, 'deviceId'>[] {
  const { seed, libraryCount = 0 } = device;
  const programs = programsByPlatform[profilesByKind[device.kind].platform].filter(
    ([name]) => getNoise(seed, name) < 0.9,
  );
  if (device.remoteId) programs.push(['RustDesk', '1.4', 'Purslane Ltd']);
  for (let index = 0; index < libraryCount; index++) {
    const majorVersion = Math.floor(index / libraryNames.length) + 1;
    programs.push([
      `lib${libraryNames[index % libraryNames.length]}${majorVersion}`,
      `${majorVersion}.0`,
      null,
    ]);
  }

  return programs.map(([name, versionPrefix, publisher]) => {
    const installTime = latestInstallTime - pickInteger(seed, `${name} age`, 0, 400) * millisecondsInDay;
    return {
      name,
      publisher,
      version: `${versionPrefix}.${pickInteger(seed, `${name} version`, 0, 9)}`,
      installedAt:
        getNoise(seed, `${name} date`) < 0.85 ? new Date(installTime).toISOString().slice(0, 10) : null,
    };
  });
}
