import { connectDatabase, type Database } from '../core/database/database';
import { migrateDatabase } from '../core/database/migrate';
import type { Stop } from '../core/feature';
import type { Mailer, Services } from '../core/services';
import type { CodeServices } from '../features/auth/codes';
import type { Fleet } from '../fleet/Fleet';
import { readSettings } from '../settings';
import { createLogger } from '../startup/createLogger';
import { createDatabaseSetupError } from '../startup/errors';

/** Each service reads its settings when it is first requested, so a command needs only those that it uses. */
export interface AdminContext extends Pick<Services, 'clock' | 'logger'> {
  /** Applies pending migrations, so commands work before the server has ever run. */
  getDatabase(): Promise<Database>;
  getFleet(): Promise<Fleet>;
  getMailer(): Promise<Mailer>;
}

export async function withContext(runCommand: (context: AdminContext) => Promise<void>): Promise<void> {
  const logger = createLogger('silent');
  const stops: Stop[] = [];

  async function openDatabase(): Promise<Database> {
    const database = connectDatabase(readSettings(['connection']).connection, logger);
    stops.push(() => database.destroy());
    await migrateDatabase(database).catch((cause: unknown) => {
      throw createDatabaseSetupError(cause);
    });
    return database;
  }

  async function openFleet(): Promise<Fleet> {
    const { meshCentral } = readSettings(['meshCentral']);
    const { createMeshCentralFleet } = await import('../fleet/meshcentral/createMeshCentralFleet');
    const fleet = createMeshCentralFleet(meshCentral, logger);
    stops.push(() => fleet.close());
    return fleet;
  }

  async function openMailer(): Promise<Mailer> {
    const { mail } = readSettings(['mail']);
    if (!mail) throw new Error('This needs e-mail, and SMTP_URL and MAIL_FROM are not set');
    const { createMailer } = await import('../startup/createMailer');
    return createMailer(mail);
  }

  const opened: { database?: Promise<Database>; fleet?: Promise<Fleet> } = {};
  try {
    await runCommand({
      clock: { getTime: () => new Date() },
      logger,
      getDatabase: () => (opened.database ??= openDatabase()),
      getFleet: () => (opened.fleet ??= openFleet()),
      getMailer: openMailer,
    });
  } finally {
    await Promise.all(stops.map((stop) => stop()));
  }
}

export async function getCodeServices(context: AdminContext): Promise<CodeServices> {
  const mailer = await context.getMailer();
  const { workspace } = readSettings(['workspace']);
  return { ...context, mailer, settings: workspace, database: await context.getDatabase() };
}
