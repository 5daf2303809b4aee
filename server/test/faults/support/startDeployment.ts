import { rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { maxBy } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';
import { startMailSink } from '../../../../dev/workspace/mailSink';
import { connectDatabase } from '../../../src/core/database/database';
import { getFleetStatus } from '../../../src/features/mirror/fleetStatus';
import { createLogger } from '../../../src/startup/createLogger';
import { startDovecot } from '../../support/services/dovecot';
import { createPostgresCluster } from './postgresCluster';
import { RecordingFleet } from './RecordingFleet';
import { buildServerBundle, ServerProcess } from './ServerProcess';
import { TcpProxy } from './TcpProxy';

export const deviceNames = ['web-01', 'web-02', 'web-03'];
export const pollOptions = { timeout: 90_000, interval: 100 };
export const requesterEmail = 'requester@customer.example';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/** Starts two production server processes, and every service that they use, until the current test finishes. */
export async function startDeployment() {
  const bundlePath = await buildServerBundle();
  onTestFinished(() => rm(dirname(bundlePath), { recursive: true }));
  const postgres = await createPostgresCluster();
  onTestFinished(postgres.destroy);
  const database = connectDatabase({ connectionString: postgres.url }, createLogger('silent'));
  onTestFinished(() => database.destroy());
  const mailSink = await startMailSink();
  onTestFinished(mailSink.stop);
  const mailbox = await startDovecot();
  onTestFinished(mailbox.stop);
  const fleet = new RecordingFleet(deviceNames);
  const meshCentral = (await fleet.peer.listen()).getSettings();
  onTestFinished(() => fleet.peer.stop());

  const proxies = {
    meshCentral: new TcpProxy(meshCentral.url),
    smtp: new TcpProxy(mailSink.url),
    imap: new TcpProxy(mailbox.url),
  };
  for (const proxy of Object.values(proxies)) onTestFinished(() => proxy.stop());

  const certificatePath = join(dirname(bundlePath), 'meshcentral.crt');
  await writeFile(certificatePath, meshCentral.caCertificate);
  const environment = {
    DATABASE_URL: postgres.url,
    SECRET_KEY: crypto.randomUUID(),
    MESHCENTRAL_URL: await proxies.meshCentral.listen(),
    MESHCENTRAL_USERNAME: meshCentral.username,
    MESHCENTRAL_PASSWORD: meshCentral.password,
    MESHCENTRAL_CA_FILE: certificatePath,
    SMTP_URL: await proxies.smtp.listen(),
    MAIL_FROM: mailSink.mailer.fromAddress,
    IMAP_URL: await proxies.imap.listen(),
    SAMPLE_INTERVAL_SECONDS: '1',
    REQUESTS_PER_MINUTE: '1000000',
  };
  const servers = [new ServerProcess(bundlePath, environment), new ServerProcess(bundlePath, environment)];
  const startServers = async () => void (await Promise.all(servers.map((server) => server.start())));
  const killServers = async () => void (await Promise.all(servers.map((server) => server.stop('SIGKILL'))));
  onTestFinished(killServers);
  onTestFinished(async ({ task }) => {
    if (task.result?.state !== 'fail') return;
    console.error((await postgres.readLog()).slice(-5000));
    for (const { errorLogLines } of servers) console.error(errorLogLines.slice(-10).join('\n'));
  });

  const waitForFleetStatus = (reachable: boolean) =>
    vi.waitUntil(async () => (await getFleetStatus({ database })).reachable === reachable, pollOptions);
  const findLeader = () =>
    maxBy(
      servers.filter(({ electedAtMs }) => electedAtMs > 0),
      ({ electedAtMs }) => electedAtMs,
    );

  await startServers();
  await waitForFleetStatus(true);
  return {
    servers,
    postgres,
    database,
    fleet,
    mailSink,
    mailbox,
    proxies,
    startServers,
    killServers,
    waitForFleetStatus,
    findDevice: (name: string) =>
      database.selectFrom('devices').selectAll().where('name', '=', name).executeTakeFirstOrThrow(),
    /** Resolves when the SMTP server has stored a mail to `recipient`, and its sender has not been told. */
    stallMailTo: (recipient: string) =>
      proxies.smtp.stallConnection({ request: `RCPT TO:<${recipient}>`, response: '250 OK: message queued' }),
    waitForLeader: () => vi.waitUntil(findLeader, pollOptions),
  };
}
