import type { FastifyInstance } from 'fastify';
import type { PoolConfig } from 'pg';
import { migrateQueue } from './core/background/queue';
import { startBackgroundWork } from './core/background/startBackgroundWork';
import { connectDatabase } from './core/database/database';
import { migrateDatabase } from './core/database/migrate';
import type { BackgroundWork, Handlers, Stop } from './core/feature';
import { createHttpServer } from './core/http/createHttpServer';
import type { Services } from './core/services';
import { createAuthenticator } from './features/auth/authenticator';
import { createAccountsFeature } from './features/accounts/feature';
import { createActionsFeature } from './features/actions/feature';
import { createAlertsFeature } from './features/alerts/feature';
import { createAuthFeature } from './features/auth/feature';
import { createBatchesFeature } from './features/batches/feature';
import { createCustomersFeature } from './features/customers/feature';
import { createDevicesFeature } from './features/devices/feature';
import { createFavoritesFeature } from './features/favorites/feature';
import { createJobsFeature } from './features/jobs/feature';
import { createMirrorFeature } from './features/mirror/feature';
import { createMonitoringFeature } from './features/monitoring/feature';
import { createNotesFeature } from './features/notes/feature';
import { createNotificationsFeature } from './features/notifications/feature';
import { createOperationsFeature } from './features/operations/feature';
import { createOverviewFeature } from './features/overview/feature';
import { createReadingsFeature } from './features/readings/feature';
import { createRemoteFeature } from './features/remote/feature';
import { createScriptsFeature } from './features/scripts/feature';
import { createSearchFeature } from './features/search/feature';
import { createSyncFeature } from './features/sync/feature';
import { createTicketsFeature } from './features/tickets/feature';
import { createTimelineFeature } from './features/timeline/feature';

const featureFactories = [
  createAccountsFeature,
  createActionsFeature,
  createAlertsFeature,
  createAuthFeature,
  createBatchesFeature,
  createCustomersFeature,
  createDevicesFeature,
  createFavoritesFeature,
  createJobsFeature,
  createMirrorFeature,
  createMonitoringFeature,
  createNotesFeature,
  createNotificationsFeature,
  createOperationsFeature,
  createOverviewFeature,
  createReadingsFeature,
  createRemoteFeature,
  createScriptsFeature,
  createSearchFeature,
  createSyncFeature,
  createTicketsFeature,
  createTimelineFeature,
];

export interface ServerOptions extends Omit<Services, 'database'> {
  connection: PoolConfig;
}

export interface Server {
  http: FastifyInstance;
  services: Services;
  features: BackgroundWork[];
  startBackgroundWork(): Promise<void>;
  /** Finishes requests in flight and stops background work. The caller closes the fleet and the mailer. */
  close(): Promise<void>;
}

/** Migrates the database and assembles the server from what it is handed. */
export async function buildServer({ connection, ...dependencies }: ServerOptions): Promise<Server> {
  const { logger, settings } = dependencies;
  const database = connectDatabase(connection, logger);
  await migrateDatabase(database);
  await migrateQueue(connection, logger);

  const services: Services = { ...dependencies, database };
  const features = featureFactories.map((createFeature) => createFeature(services));
  const handlers: Handlers = Object.assign({}, ...features.map((feature) => feature.handlers));
  const authenticate = createAuthenticator(services);
  const http = await createHttpServer(
    { handlers, authenticate, secretKey: settings.secretKey },
    settings,
    logger,
  );

  let stopBackgroundWork: Stop | undefined;
  return {
    http,
    services,
    features,
    async startBackgroundWork() {
      stopBackgroundWork = startBackgroundWork(features, connection, logger);
    },
    async close() {
      await Promise.all([http.close(), stopBackgroundWork?.()]);
      await database.destroy();
    },
  };
}
