import type { Platform, ServiceItem } from '@handrail/contract';
import type { SimulatedDevice } from '../SimulatedDevice';
import { profilesByKind } from './deviceKinds';

/** A service without a start type is automatic, and runs unless it was stopped. */
type Service = [name: string, displayName: string | null, startType?: 'Manual' | 'Disabled'];

const servicesByPlatform: Record<Platform, Service[]> = {
  windows: [
    ['BITS', 'Background Intelligent Transfer Service', 'Manual'],
    ['CryptSvc', 'Cryptographic Services'],
    ['Dhcp', 'DHCP Client'],
    ['Dnscache', 'DNS Client'],
    ['EventLog', 'Windows Event Log'],
    ['LanmanServer', 'Server'],
    ['LanmanWorkstation', 'Workstation'],
    ['Mesh Agent', 'Mesh Agent'],
    ['Netlogon', 'Netlogon'],
    ['RemoteRegistry', 'Remote Registry', 'Disabled'],
    ['Schedule', 'Task Scheduler'],
    ['Spooler', 'Print Spooler'],
    ['TermService', 'Remote Desktop Services', 'Manual'],
    ['W32Time', 'Windows Time'],
    ['WinDefend', 'Microsoft Defender Antivirus Service'],
    ['wuauserv', 'Windows Update', 'Manual'],
  ],
  macos: [
    ['com.apple.mDNSResponder', null],
    ['com.apple.softwareupdated', null],
    ['com.microsoft.autoupdate.helper', null, 'Manual'],
    ['com.openssh.sshd', null, 'Disabled'],
    ['meshagent', null],
    ['org.cups.cupsd', null],
  ],
  linux: [
    ['cron', 'Scheduled commands'],
    ['getty@tty1', 'Getty on tty1'],
    ['meshagent', 'Mesh Agent'],
    ['nginx', 'nginx web server'],
    ['postgresql', 'PostgreSQL'],
    ['rsync', 'rsync daemon', 'Disabled'],
    ['ssh', 'OpenSSH server'],
    ['systemd-journald', 'Journal Service'],
    ['systemd-resolved', 'Network Name Resolution'],
  ],
};

const sqlServer: Service = ['MSSQL$BACKUP', 'SQL Server (BACKUP)'];

export function buildServices(device: SimulatedDevice): Omit<ServiceItem, 'deviceId'>[] {
  const services = servicesByPlatform[profilesByKind[device.kind].platform];
  return (device.kind === 'windowsServer' ? [...services, sqlServer] : services).map(
    ([name, displayName, startType]) => ({
      name,
      displayName,
      startType: startType ?? 'Automatic',
      state: device.serviceStates?.[name] ?? (startType ? 'stopped' : 'running'),
    }),
  );
}
