import type { Role } from '@handrail/contract';
import { subHours } from 'date-fns/subHours';
import type { SeedContext } from './SeedContext';

const notes: [deviceName: string, author: Role, ageHours: number, body: string][] = [
  [
    'SRV-PRINT-01',
    'admin',
    2100,
    'Serves all four Northwind printers, including the label printer in dispatch. Avoid reboots between 6:00 and 18:00.',
  ],
  [
    'SRV-PRINT-01',
    'technician',
    220,
    'The Print Spooler stops when the label printer gets a very large PDF. Starting the service again is enough; the queue survives.',
  ],
  [
    'SRV-DC-01',
    'admin',
    3400,
    'The only domain controller at Northwind. It also runs DNS and DHCP, so call the office manager before a reboot.',
  ],
  [
    'SRV-WEB-01',
    'technician',
    530,
    'Runs the order portal. After changing the nginx configuration:\n\n1. nginx -t\n2. systemctl reload nginx',
  ],
  [
    'FRONTDESK-02',
    'helpdesk',
    75,
    'Slow again this morning. Windows Search was indexing the shared mailbox; ending SearchIndexer.exe helped.',
  ],
  ['LT-SALES-01', 'helpdesk', 30, 'Away at a trade fair this week, so it will be offline most of the time.'],
  [
    'SRV-FILES-01',
    'technician',
    50,
    'D: is filling up because the scanner leaves its temporary files behind. A larger disk has been quoted.',
  ],
  [
    'SRV-SQL-01',
    'technician',
    700,
    'ReportExport.exe leaks memory during the month-end export. It is safe to end, and resumes on its next run.',
  ],
];

export async function seedNotes({
  services: { database, clock },
  accounts,
  devices,
}: SeedContext): Promise<void> {
  for (const [deviceName, author, ageHours, body] of notes) {
    const device = devices.find(({ name }) => name === deviceName);
    if (!device) continue;
    const createdAt = subHours(clock.getTime(), ageHours);
    await database
      .insertInto('notes')
      .values({ deviceId: device.id, authorId: accounts[author].id, body, createdAt, updatedAt: createdAt })
      .execute();
  }
}
