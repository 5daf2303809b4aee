import { seedAlerts } from './seedAlerts';
import { seedContacts } from './seedContacts';
import type { SeedContext } from './SeedContext';
import { seedJobs } from './seedJobs';
import { seedNotes } from './seedNotes';
import { seedReadings } from './seedReadings';
import { seedTickets } from './seedTickets';

/** Keeps start-up quick with a large FLEET_SIZE. */
const maxSeededDeviceCount = 200;

/** Gives a new dev database a history. The fleet is already imported, and background work has not started. */
export async function seedWorkspace(workspace: Omit<SeedContext, 'devices'>): Promise<void> {
  const { database } = workspace.services;
  const devices = await database
    .selectFrom('devices')
    .selectAll()
    .orderBy('id')
    .limit(maxSeededDeviceCount)
    .execute();
  const context = { ...workspace, devices };

  await seedAlerts(context);
  await seedReadings(context);
  await seedNotes(context);
  await seedJobs(context);
  await seedContacts(context);
  await seedTickets(context);
}
