import { randomBytes } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { createSimulatedFleet, type SimulatedFleet } from '../../../dev/fleet/simulatedFleet';
import { insertAccount, insertRoleAccounts, type AccountOptions } from '../../../dev/workspace/accounts';
import { createDatabase, dropDatabase } from '../../../dev/workspace/databases';
import { startMailSink, type MailSink } from '../../../dev/workspace/mailSink';
import { startServer, type RunningServer } from '../../../dev/workspace/startServer';
import type { DeviceRow } from '../../src/core/access/authorize';
import type { Database } from '../../src/core/database/database';
import type { Clock, Services, WorkspaceSettings } from '../../src/core/services';
import { reconcileFleet } from '../../src/features/mirror/reconcileFleet';
import { refreshFleetUsers } from '../../src/features/mirror/refreshFleetUsers';
import { collectSerialNumbers } from '../../src/features/mirror/serialNumbers';
import type { Fleet } from '../../src/fleet/Fleet';
import { createLogger } from '../../src/startup/createLogger';
import { getPasswordHash, signInTestAccount, type TestAccount } from './testAccount';

export interface WorkspaceOptions<TestFleet extends Fleet = SimulatedFleet> {
  /** The size of the simulated fleet. Its first 11 devices have no CPU, RAM or disk fault. */
  fleetSize?: number;
  /** Replaces the simulated fleet. It needs a user named after each role, and the caller closes it. */
  fleet?: TestFleet;
  settings?: Partial<WorkspaceSettings>;
  hasMail?: boolean;
  /** When false, no fleet event, queued task or periodic task is handled unless the test runs it. */
  hasBackgroundWork?: boolean;
}

export type TestDevice = DeviceRow & { customerName: string; groupFleetId: string };

export interface Workspace<TestFleet extends Fleet = SimulatedFleet> {
  apiUrl: string;
  connection: { connectionString: string };
  services: Services;
  database: Database;
  fleet: TestFleet;
  /** Real time plus the sum of all advances. Timers and PostgreSQL's `now()` are not affected. */
  clock: Clock & { advance(durationMs: number): void };
  mailSink: MailSink;
  /** The server's log, as lines of JSON. */
  logs: string[];
  admin: TestAccount;
  technician: TestAccount;
  /** Limited to Northwind. */
  helpdesk: TestAccount;
  viewer: TestAccount;
  createAccount(options: AccountOptions): Promise<TestAccount>;
  /** The current row of the first device that has this name or satisfies this predicate. */
  findDevice(criterion: string | ((device: TestDevice) => boolean)): Promise<TestDevice>;
  /** Resolves when the database equals the fleet. */
  reconcile(): Promise<void>;
  runPeriodicTask(name: string): Promise<void>;
  stop(): Promise<void>;
}

function createTestClock(): Workspace['clock'] {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    advance: (durationMs) => void (offsetMs += durationMs),
  };
}

async function findDevice(database: Database, criterion: Parameters<Workspace['findDevice']>[0]) {
  const devices = await database
    .selectFrom('devices')
    .innerJoin('customers', 'customers.id', 'devices.customerId')
    .innerJoin('deviceGroups', 'deviceGroups.id', 'devices.groupId')
    .selectAll('devices')
    .select(['customers.name as customerName', 'deviceGroups.fleetId as groupFleetId'])
    .orderBy('devices.id')
    .execute();
  const device = devices.find(typeof criterion === 'string' ? ({ name }) => name === criterion : criterion);
  if (!device) throw new Error(`No device matches ${String(criterion)}`);
  return device;
}

/** A new leader starts with a reconcile. Waiting for its report keeps that from racing with the test. */
async function startLeader(server: RunningServer): Promise<void> {
  const reportQuery = server.services.database.selectFrom('fleetStatus').select('reportedAt');
  const { reportedAt } = await reportQuery.executeTakeFirstOrThrow();
  await server.startBackgroundWork();
  while (await reportQuery.where('reportedAt', '=', reportedAt).executeTakeFirst()) await delay(5);
}

/** Starts the real server on a database of its own, with an imported fleet and one account for each role. */
export async function startWorkspace<TestFleet extends Fleet = SimulatedFleet>(
  options: WorkspaceOptions<TestFleet> = {},
): Promise<Workspace<TestFleet>> {
  const { fleetSize = 24, settings, hasMail = true, hasBackgroundWork = true } = options;
  const clock = createTestClock();
  const fleet = options.fleet ?? createSimulatedFleet({ size: fleetSize, stepMs: 1, clock });
  const logs: string[] = [];
  const logger = createLogger('info', { write: (line) => logs.push(line) });

  // Without the template of globalSetup.ts, the server migrates an empty database.
  const templateName = process.env.HANDRAIL_TEST_TEMPLATE;
  const databaseName = `${templateName ?? 'handrail_test'}_${randomBytes(6).toString('hex')}`;
  const connection = { connectionString: await createDatabase(databaseName, templateName) };
  const mailSink = await startMailSink();
  const mailer = hasMail ? mailSink.mailer : null;
  // Test files run in parallel, and share PostgreSQL's `max_connections`.
  const server = await startServer({
    connection: { ...connection, max: 10 },
    fleet,
    mailer,
    clock,
    logger,
    settings,
  });
  const { apiUrl, services } = server;
  const { database } = services;

  await reconcileFleet(services);
  await collectSerialNumbers(services);
  const passwordHash = await getPasswordHash();
  const accounts = await insertRoleAccounts(database, passwordHash);
  if (hasBackgroundWork) await startLeader(server);

  let accountCount = 0;
  return {
    apiUrl,
    connection,
    services,
    database,
    fleet: fleet as TestFleet,
    clock,
    mailSink,
    logs,
    admin: await signInTestAccount(server, accounts.admin),
    technician: await signInTestAccount(server, accounts.technician),
    helpdesk: await signInTestAccount(server, accounts.helpdesk),
    viewer: await signInTestAccount(server, accounts.viewer),
    async createAccount(accountOptions) {
      const number = ++accountCount;
      const defaults = { email: `account${number}@handrail.example`, name: `Account ${number}` };
      if (accountOptions.fleetUserName) await refreshFleetUsers(services);
      return signInTestAccount(
        server,
        await insertAccount(database, { ...defaults, ...accountOptions }, passwordHash),
      );
    },
    findDevice: (criterion) => findDevice(database, criterion),
    reconcile: () => reconcileFleet(services),
    async runPeriodicTask(name) {
      const tasks = server.features.flatMap(({ periodicTasks = [] }) => periodicTasks);
      const task = tasks.find((candidate) => candidate.name === name);
      if (!task) throw new Error(`No periodic task is named "${name}"`);
      await task.run(new AbortController().signal);
    },
    async stop() {
      await server.close();
      await Promise.all([mailSink.stop(), dropDatabase(databaseName)]);
    },
  };
}
