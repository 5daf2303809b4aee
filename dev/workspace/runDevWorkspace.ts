import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Role } from '@handrail/contract';
import type { Stop } from '../../server/src/core/feature';
import type { Services } from '../../server/src/core/services';
import { reconcileFleet } from '../../server/src/features/mirror/reconcileFleet';
import type { Fleet } from '../../server/src/fleet/Fleet';
import { createLogger } from '../../server/src/startup/createLogger';
import { insertRoleAccounts, resetRolePasswords, type Account, type Credentials } from './accounts';
import { startMailSink } from './mailSink';
import { createPanelRoutes, type PanelOptions } from './panelRoutes';
import { startPreviewServer } from './previewServer';
import { startServer } from './startServer';

const preferredApiPort = 4680;
const summaryFile = '.dev/workspace.json';

interface DevWorkspaceOptions extends Pick<PanelOptions, 'setFleetReachable'> {
  /** Needs a user named after each role. The caller closes it. */
  fleet: Fleet;
  databaseUrl: string;
  /** Called for a database that had no accounts, after the fleet is imported and before background work. */
  seed?(services: Services, accounts: Record<Role, Account>): Promise<void>;
}

async function publishSummary(summary: {
  appUrl: string;
  apiUrl: string;
  accounts: Credentials[];
}): Promise<void> {
  await mkdir(dirname(summaryFile), { recursive: true });
  await writeFile(summaryFile, `${JSON.stringify(summary, null, 2)}\n`, { mode: 0o600 });
  console.log(
    `\nHandrail is running. Ctrl-C stops it.\n\n  App  ${summary.appUrl}\n  API  ${summary.apiUrl}\n`,
  );
  for (const { role, email, password } of summary.accounts) {
    console.log(`  ${role.padEnd(12)}${email.padEnd(30)}${password}`);
  }
}

/** The listeners stay, because npm forwards a Ctrl-C that the terminal has already delivered. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

/** Runs the server, a mail sink and the browser preview. Resolves after Ctrl-C, when all have stopped. */
export async function runDevWorkspace({
  fleet,
  databaseUrl,
  seed,
  setFleetReachable,
}: DevWorkspaceOptions): Promise<void> {
  const stops: Stop[] = [];
  try {
    await rm(summaryFile, { force: true });
    const mailSink = await startMailSink();
    stops.push(mailSink.stop);
    const server = await startServer({
      connection: { connectionString: databaseUrl },
      fleet,
      mailer: mailSink.mailer,
      clock: { getTime: () => new Date() },
      logger: createLogger('warn'),
      preferredPort: preferredApiPort,
    });
    stops.push(server.close);
    const { apiUrl, services } = server;
    const { database } = services;

    await reconcileFleet(services);
    if (!(await database.selectFrom('accounts').select('id').executeTakeFirst())) {
      const roleAccounts = await insertRoleAccounts(database, null);
      await seed?.(services, roleAccounts);
    }
    const accounts = await resetRolePasswords(database);

    const panelRoutes = await createPanelRoutes({ services, accounts, mailSink, setFleetReachable });
    const { appUrl, stop: stopPreview } = await startPreviewServer(apiUrl, panelRoutes);
    stops.push(stopPreview, () => rm(summaryFile, { force: true }));
    services.settings.publicUrl = `${appUrl}/api`;

    await server.startBackgroundWork();
    await Promise.all([waitForStopSignal(), publishSummary({ appUrl, apiUrl, accounts })]);
  } finally {
    for (const stop of stops.toReversed()) await stop();
  }
}
