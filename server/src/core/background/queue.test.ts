import type { TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import type { Database } from '../database/database';
import type { Stop } from '../feature';
import { enqueueTask } from './queue';
import { startBackgroundWork } from './startBackgroundWork';

const test = createWorkspaceTest({ fleetSize: 1, hasBackgroundWork: false }).extend<{
  startQueue: (queuedTasks: TaskList) => void;
}>({
  startQueue: async ({ workspace: { connection, services } }, use) => {
    let stop: Stop | undefined;
    await use((queuedTasks) => (stop = startBackgroundWork([{ queuedTasks }], connection, services.logger)));
    await stop?.();
  },
});

async function listStoredErrors(database: Database) {
  const { rows } =
    await sql`select last_error from graphile_worker.jobs where last_error is not null`.execute(database);
  return rows;
}

test('a task that a killed process left locked is run', async ({ workspace: { database }, startQueue }) => {
  const task = vi.fn();
  await enqueueTask(database, 'task', {});
  await sql`update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now()`.execute(
    database,
  );

  startQueue({ task });

  await expect.poll(() => task).toHaveBeenCalled();
});

test('the queue continues after it fails to save a result', async ({
  workspace: { database, logs },
  startQueue,
}) => {
  const laterTask = vi.fn();
  await enqueueTask(database, 'firstTask', {});
  // The reference makes the deletion of the completed task fail.
  await sql`create table task_references (id bigint references graphile_worker._private_jobs);
    insert into task_references select id from graphile_worker.jobs`.execute(database);
  startQueue({ firstTask: vi.fn(), laterTask });
  await expect.poll(() => logs.join()).toContain('Task queue error');

  await enqueueTask(database, 'laterTask', {});

  await expect.poll(() => laterTask).toHaveBeenCalled();
});

test("a secret in a task's error reaches neither the log nor the database", async ({
  workspace: { database, logs },
  startQueue,
}) => {
  await enqueueTask(database, 'task', {});

  startQueue({ task: () => Promise.reject(new Error('Cannot reach smtp://support:hunter2@mail.example')) });

  await expect.poll(() => listStoredErrors(database)).toEqual([{ lastError: 'Task task failed' }]);
  expect(logs.join()).toContain('Cannot reach smtp://mail.example');
  expect(logs.join()).not.toContain('hunter2');
});
