import { mkdtemp, rmdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase, dropDatabase, generateDatabaseName, getDatabaseUrl, runQuery } from './databases';
import { claimDevDatabase } from './devDatabase';

const databaseName = generateDatabaseName('test');

beforeEach(() => void vi.stubEnv('DATABASE_URL', getDatabaseUrl(databaseName)));

afterEach(async () => {
  vi.unstubAllEnvs();
  await dropDatabase(databaseName);
});

test('a missing database is created, and a second run keeps its data', async () => {
  await claimDevDatabase();
  await runQuery(databaseName, 'create table notes as select 1 as id');
  expect(await claimDevDatabase()).toBe(getDatabaseUrl(databaseName));
  expect(await runQuery(databaseName, 'select id from notes')).toEqual([{ id: 1 }]);
});

test("a database that holds someone else's tables is refused", async () => {
  await createDatabase(databaseName);
  await runQuery(databaseName, 'create table devices ()');
  await expect(claimDevDatabase()).rejects.toThrow('left untouched');
});

test('a server that does not answer is reported with the command that starts it', async () => {
  const socketDirectory = await mkdtemp(join(tmpdir(), 'handrail-'));
  onTestFinished(() => rmdir(socketDirectory));
  vi.stubEnv('DATABASE_URL', `postgresql:///handrail_dev?host=${socketDirectory}`);
  await expect(claimDevDatabase()).rejects.toThrow(/does not answer.*Start it with:\n.*postgresql/);
});

test('a refused login is reported with the user and a command that corrects it', async () => {
  const url = new URL(getDatabaseUrl(databaseName));
  url.searchParams.set('user', 'handrail_missing_role');
  vi.stubEnv('DATABASE_URL', url.href);
  await expect(claimDevDatabase()).rejects.toThrow(/handrail_missing_role.*export DATABASE_URL=/s);
});

test('a malformed DATABASE_URL is named', async () => {
  vi.stubEnv('DATABASE_URL', 'handrail_dev');
  await expect(claimDevDatabase()).rejects.toThrow('DATABASE_URL must');
});
