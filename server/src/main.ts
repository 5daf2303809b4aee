import { buildServer } from './app';
import { createMeshCentralFleet } from './fleet/meshcentral/createMeshCentralFleet';
import { allSectionNames, loadEnvironmentFile, readSettings } from './settings';
import { createLogger } from './startup/createLogger';
import { createMailer } from './startup/createMailer';
import { createDatabaseSetupError, describeError } from './startup/errors';
import { limitHeapGrowth } from './startup/limitHeapGrowth';

const shutdownTimeoutMs = 25_000;
const fleetShutdownGraceMs = 10_000;

/** The listeners stay, because npm forwards a terminal's Ctrl-C, so the signal arrives twice. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  limitHeapGrowth();
  loadEnvironmentFile();
  const settings = readSettings(allSectionNames);
  const { host, port, logLevel } = settings.process;
  const logger = createLogger(logLevel);
  // Node's own report prints every property of an error, such as the row in a PostgreSQL error.
  process.on('uncaughtException', (err) => {
    logger.fatal({ err }, 'Uncaught exception');
    process.exit(1);
  });
  // graphile-worker causes these when it loses a connection while stopping. An exit would interrupt running jobs.
  process.on('unhandledRejection', (err) => logger.error({ err }, 'Unhandled promise rejection'));

  const fleet = createMeshCentralFleet(settings.meshCentral, logger);
  const mailer = settings.mail && createMailer(settings.mail);
  const server = await buildServer({
    connection: settings.connection,
    settings: settings.workspace,
    clock: { getTime: () => new Date() },
    fleet,
    mailer,
    logger,
  }).catch((cause: unknown) => {
    throw createDatabaseSetupError(cause);
  });

  const stopSignal = waitForStopSignal();
  await server.http.listen({ host, port }).catch((cause: unknown) => {
    throw new Error('Cannot listen on HOST and PORT', { cause });
  });
  await server.startBackgroundWork();

  logger.info({ signal: await stopSignal }, 'Stopping');
  setTimeout(() => {
    logger.error({ shutdownTimeoutMs }, 'Shutdown timed out');
    process.exit(1);
  }, shutdownTimeoutMs).unref();
  // A request to an unresponsive agent would otherwise outlast `shutdownTimeoutMs`.
  setTimeout(() => void fleet.close(), fleetShutdownGraceMs).unref();
  await server.close();
  await fleet.close();
  mailer?.transporter.close();
  logger.info('Stopped');
  // All work has ended, so a timer or socket that a library left open must not delay the exit.
  process.exit();
}

await runServer().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
