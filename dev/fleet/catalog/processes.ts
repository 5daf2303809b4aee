import type { ProcessItem } from '@handrail/contract';
import { round, sumBy } from 'es-toolkit';
import { computeHealth } from '../computeHealth';
import { pickInteger } from '../noise';
import { hasFault, type SimulatedDevice } from '../SimulatedDevice';
import type { DeviceKind } from './deviceKinds';
import { getMemoryGiB } from './inventory';

/** The process that causes a CPU or RAM fault. Ending it ends the fault. */
export const runawayPid = 7312;

/** `weight` is the process's share of the load. Without `user`, it belongs to the signed-in user. */
type Process = [name: string, weight: number, user?: string];

const windowsProcesses: Process[] = [
  ['services.exe', 1, 'SYSTEM'],
  ['lsass.exe', 1, 'SYSTEM'],
  ['svchost.exe', 3, 'SYSTEM'],
  ['svchost.exe', 2, 'NETWORK SERVICE'],
  ['MsMpEng.exe', 6, 'SYSTEM'],
  ['MeshAgent.exe', 1, 'SYSTEM'],
];

const windowsDesktopProcesses: Process[] = [
  ...windowsProcesses,
  ['explorer.exe', 4],
  ['chrome.exe', 20],
  ['OUTLOOK.EXE', 10],
  ['EXCEL.EXE', 7],
  ['ms-teams.exe', 14],
  ['OneDrive.exe', 3],
];

const processesByKind: Record<DeviceKind, Process[]> = {
  workstation: windowsDesktopProcesses,
  laptop: windowsDesktopProcesses,
  windowsServer: [
    ...windowsProcesses,
    ['sqlservr.exe', 40, 'MSSQL$BACKUP'],
    ['w3wp.exe', 12, 'DefaultAppPool'],
    ['WmiPrvSE.exe', 2, 'NETWORK SERVICE'],
  ],
  linuxServer: [
    ['systemd-journald', 2, 'root'],
    ['cron', 1, 'root'],
    ['sshd', 1, 'root'],
    ['meshagent', 1, 'root'],
    ['nginx', 8, 'www-data'],
    ['postgres', 30, 'postgres'],
    ['node', 22, 'deploy'],
  ],
  mac: [
    ['WindowServer', 10, '_windowserver'],
    ['mds_stores', 3, 'root'],
    ['meshagent', 1, 'root'],
    ['Finder', 3],
    ['Safari', 16],
    ['Figma', 20],
    ['Slack', 10],
  ],
};

const runawayWeight = 400;

export function buildProcesses(device: SimulatedDevice, time: Date): ProcessItem[] {
  const processes = processesByKind[device.kind].map(([name, weight, user], index) => ({
    pid: 400 * (index + 1) + 4 * pickInteger(device.seed, name, 0, 99),
    name,
    user: user ?? device.signedInUser,
    cpuWeight: weight,
    ramWeight: weight,
  }));
  const runaway = { pid: runawayPid, user: 'SYSTEM', cpuWeight: 5, ramWeight: 5 };
  if (hasFault(device, 'cpu', time))
    processes.push({ ...runaway, name: 'SearchIndexer.exe', cpuWeight: runawayWeight });
  if (hasFault(device, 'ram', time))
    processes.push({ ...runaway, name: 'ReportExport.exe', ramWeight: runawayWeight });

  const { cpuPct, ramPct } = computeHealth(device, time);
  const usedBytes = (getMemoryGiB(device) * 2 ** 30 * ramPct) / 100;
  const totalCpuWeight = sumBy(processes, ({ cpuWeight }) => cpuWeight);
  const totalRamWeight = sumBy(processes, ({ ramWeight }) => ramWeight);
  return processes
    .filter(({ pid }) => !device.endedPids?.includes(pid))
    .map(({ cpuWeight, ramWeight, ...identity }) => ({
      ...identity,
      cpuPct: round((cpuPct * cpuWeight) / totalCpuWeight, 1),
      memoryBytes: Math.round((usedBytes * ramWeight) / totalRamWeight),
    }));
}
