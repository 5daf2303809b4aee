import { millisecondsInDay } from 'date-fns/constants';
import { expect } from 'vitest';
import { runQuery } from '../../../../dev/workspace/databases';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { signIn } from '../../../test/support/features/signIn';
import type { Workspace } from '../../../test/support/workspace';

const test = createWorkspaceTest({ hasBackgroundWork: false });
const databaseUnavailable = { status: 503, code: 'databaseUnavailable' };

async function setDatabaseAvailable({ connection }: Workspace, isAvailable: boolean) {
  const name = new URL(connection.connectionString).pathname.slice(1);
  await runQuery('postgres', `alter database ${name} allow_connections ${isAvailable}`);
  await runQuery(
    'postgres',
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
}

async function createExpiringRecords({ technician, viewer, database }: Workspace) {
  await signIn(technician);
  await viewer.updateAccountSecurity({ requiresCode: true });
  await expect(signIn(viewer)).rejects.toMatchObject({ code: 'codeRequired' });
  await database
    .insertInto('idempotencyKeys')
    .values({ accountId: technician.id, key: 'key', requestHash: 'hash' })
    .execute();
}

async function countExpiringRecords({ database }: Workspace) {
  const tables = ['sessions', 'emailedCodes', 'guessCounters', 'knownNetworks', 'idempotencyKeys'] as const;
  return Promise.all(
    tables.map(async (table) => (await database.selectFrom(table).selectAll().execute()).length),
  );
}

test('while PostgreSQL is down the server is alive but not ready', async ({ workspace }) => {
  await setDatabaseAvailable(workspace, false);

  expect((await workspace.viewer.getLiveness({})).status).toBe('ok');
  await expect(workspace.viewer.getReadiness({})).rejects.toMatchObject(databaseUnavailable);
});

test('requests get 503 while PostgreSQL is down, and succeed when it is back', async ({ workspace }) => {
  await setDatabaseAvailable(workspace, false);
  await expect(workspace.viewer.getProfile({})).rejects.toMatchObject(databaseUnavailable);

  await setDatabaseAvailable(workspace, true);

  expect((await workspace.viewer.getProfile({})).user.id).toBe(workspace.viewer.id);
});

test('the server is ready while MeshCentral is down', async ({ workspace }) => {
  workspace.fleet.controls.setReachable(false);

  expect((await workspace.viewer.getReadiness({}, { token: undefined })).status).toBe('ok');
});

test('the periodic deletion keeps what has not expired', async ({ workspace }) => {
  await createExpiringRecords(workspace);

  await workspace.runPeriodicTask('deleteExpiredRecords');

  expect(await countExpiringRecords(workspace)).toEqual([5, 1, 4, 1, 1]);
});

test('expired sessions, codes, counters and idempotency keys are deleted', async ({ workspace }) => {
  await createExpiringRecords(workspace);
  workspace.clock.advance(91 * millisecondsInDay);

  await workspace.runPeriodicTask('deleteExpiredRecords');

  expect(await countExpiringRecords(workspace)).toEqual([0, 0, 0, 0, 0]);
});
