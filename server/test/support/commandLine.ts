import { createServer } from 'node:net';
import { onTestFinished, vi } from 'vitest';
import { createDatabase, dropDatabase, generateDatabaseName } from '../../../dev/workspace/databases';
import { listenOnLoopback } from '../../../dev/workspace/ports';
import { spawnEntry, type Environment } from '../../../dev/workspace/spawnEntry';
import type { AdminContext } from '../../src/admin/context';
import type { Workspace } from './workspace';

export function runAdmin(environment: Environment, commandArguments: string[], input?: string) {
  return spawnEntry('admin/main.ts', environment, commandArguments, input);
}

/** Starts the production entry point, and kills it when the test ends. */
export function spawnServer(environment: Environment) {
  const child = spawnEntry('main.ts', { PORT: '0', ...environment }, []);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await child;
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  const waitForLog = (pattern: RegExp) => vi.waitUntil(() => pattern.exec(output), { timeout: 50_000 });
  const waitForUrl = async () => (await waitForLog(/listening at (http:[^"]+)/))[1]!;
  return { child, waitForLog, waitForUrl };
}

/** Returns the URL of a database that is dropped when the test ends. */
export function createEmptyDatabase() {
  const name = generateDatabaseName('test');
  onTestFinished(() => dropDatabase(name));
  return createDatabase(name);
}

/** Returns a loopback port that drops every connection, until the test ends. */
export function openResettingPort() {
  const server = createServer((socket) => socket.resetAndDestroy());
  onTestFinished(() => void server.close());
  return listenOnLoopback(server);
}

/** Well-formed MeshCentral settings for a server that is down. */
export async function getUnreachableFleetEnvironment() {
  return {
    MESHCENTRAL_URL: `https://127.0.0.1:${await openResettingPort()}`,
    MESHCENTRAL_USERNAME: 'handrail',
    MESHCENTRAL_PASSWORD: crypto.randomUUID(),
  };
}

export function getDatabaseEnvironment({ connection }: Workspace) {
  return { DATABASE_URL: connection.connectionString };
}

export function getMailEnvironment(workspace: Workspace) {
  return {
    ...getDatabaseEnvironment(workspace),
    SECRET_KEY: workspace.services.settings.secretKey,
    PUBLIC_URL: workspace.apiUrl,
    SMTP_URL: workspace.mailSink.url,
    MAIL_FROM: workspace.mailSink.mailer.fromAddress,
  };
}

/** Runs a command in this process, where it can be handed the simulated fleet. Returns what it printed. */
export async function runWithSimulatedFleet(
  workspace: Workspace,
  runCommand: (context: AdminContext) => Promise<void>,
) {
  const { database, fleet, mailSink, services } = workspace;
  const environment = { ...getMailEnvironment(workspace), ...(await getUnreachableFleetEnvironment()) };
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  const lines: string[] = [];
  for (const method of ['log', 'error'] as const)
    vi.spyOn(console, method).mockImplementation((line) => lines.push(line));
  try {
    await runCommand({
      ...services,
      getDatabase: async () => database,
      getFleet: async () => fleet,
      getMailer: async () => mailSink.mailer,
    });
    return { lines, exitCode: process.exitCode ?? 0 };
  } finally {
    process.exitCode = undefined;
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
  }
}
