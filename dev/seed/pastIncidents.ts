export interface PastIncident {
  deviceName: string;
  cause: 'cpu' | 'ram' | 'offline';
  startMinutesAgo: number;
  endMinutesAgo: number;
  /** Written by the technician. */
  comment?: string;
}

const hours = 60;

/** Each appears in its device's readings and as a resolved alert. */
export const pastIncidents: PastIncident[] = [
  { deviceName: 'SRV-BUILD-01', cause: 'cpu', startMinutesAgo: 140 * hours, endMinutesAgo: 137 * hours },
  {
    deviceName: 'SRV-SQL-01',
    cause: 'ram',
    startMinutesAgo: 101 * hours,
    endMinutesAgo: 95 * hours,
    comment: 'The month-end report again. Asked their developer to cap SQL Server at 24 GB.',
  },
  {
    deviceName: 'SRV-PRINT-01',
    cause: 'offline',
    startMinutesAgo: 76 * hours,
    endMinutesAgo: 73 * hours,
    comment: 'The UPS in the print room tripped. Reception is switching it back on.',
  },
  { deviceName: 'ACCOUNTS-01', cause: 'ram', startMinutesAgo: 50 * hours, endMinutesAgo: 48 * hours },
  { deviceName: 'SRV-BUILD-01', cause: 'cpu', startMinutesAgo: 20 * hours, endMinutesAgo: 18.5 * hours },
  {
    deviceName: 'SRV-WEB-01',
    cause: 'offline',
    startMinutesAgo: 9 * hours,
    endMinutesAgo: 8.5 * hours,
    comment: 'The hosting provider confirmed a failed switch.',
  },
];
