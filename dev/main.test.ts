import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { roles } from '@handrail/contract';
import { execaNode } from 'execa';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Credentials } from './workspace/accounts';
import { createApiClient } from './workspace/apiClient';
import { dropDatabase, generateDatabaseName, getDatabaseUrl } from './workspace/databases';

vi.setConfig({ testTimeout: 180_000 });

/** Runs the entry point in a temporary directory and on a new database, until the test ends. */
async function spawnDevWorkspace(fleetSize = '3') {
  const directory = await mkdtemp(join(tmpdir(), 'handrail-dev-'));
  const summaryPath = join(directory, '.dev/workspace.json');
  const databaseName = generateDatabaseName('test');
  const child = execaNode(join(import.meta.dirname, 'main.ts'), {
    cwd: directory,
    nodeOptions: ['--import', createRequire(import.meta.url).resolve('tsx')],
    env: { DATABASE_URL: getDatabaseUrl(databaseName), FLEET_SIZE: fleetSize, NODE_ENV: 'development' },
    ipc: false,
    reject: false,
  });
  onTestFinished(async () => {
    child.kill();
    await child;
    await dropDatabase(databaseName);
    await rm(directory, { recursive: true });
  });
  const waitForSummary = (): Promise<{ appUrl: string; apiUrl: string; accounts: Credentials[] }> =>
    vi.waitFor(async () => JSON.parse(await readFile(summaryPath, 'utf8')), { timeout: 150_000 });
  return { child, summaryPath, waitForSummary };
}

test("workspace.json holds an account for each role, which signs in at the preview's address", async () => {
  const { waitForSummary } = await spawnDevWorkspace();
  const { appUrl, accounts } = await waitForSummary();
  const client = createApiClient(() => ({ baseUrl: `${appUrl}/api` }));
  const sessions = await Promise.all(accounts.map((account) => client.signIn(account)));
  expect(sessions.map(({ user }) => user.role)).toEqual(roles);
});

test('Ctrl-C ends the process and deletes workspace.json', async () => {
  const { child, summaryPath, waitForSummary } = await spawnDevWorkspace();
  await waitForSummary();
  child.kill('SIGINT');
  expect(await child).toMatchObject({ exitCode: 0 });
  expect(existsSync(summaryPath)).toBe(false);
});

test('a wrong FLEET_SIZE stops start-up and is named', async () => {
  const { child } = await spawnDevWorkspace('many');
  expect(await child).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('FLEET_SIZE must') });
});
