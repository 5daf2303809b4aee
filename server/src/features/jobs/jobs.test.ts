import { outputRetentionDays } from '@handrail/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { createLatch, waitForJob } from '../../../test/support/features/jobs';
import type { Workspace } from '../../../test/support/workspace';
import { loadActor } from '../../core/access/loadActor';
import { outputLimits } from './output/OutputBuffer';
import { readJobTail } from './readJob';

async function runCommand(workspace: Workspace, command: string) {
  const { id } = await workspace.findDevice('SRV-WEB-01');
  return workspace.technician.runAction({
    id,
    actionKey: 'runCommand',
    parameters: { shell: 'sh', command },
  });
}

test('a command that exits with 0 succeeds, with its output and times', async ({ workspace }) => {
  expect(await waitForJob(workspace.technician, await runCommand(workspace, 'echo è ç 微'))).toMatchObject({
    status: 'succeeded',
    exitCode: 0,
    output: 'è ç 微\n',
    source: 'echo è ç 微',
    startedAt: expect.any(String),
    finishedAt: expect.any(String),
  });
});

test('a nonzero exit code fails the job', async ({ workspace }) => {
  const job = await waitForJob(workspace.technician, await runCommand(workspace, 'exit 3'));
  expect(job).toMatchObject({ status: 'failed', exitCode: 3 });
});

test('output is live, and an escape sequence split between polls leaves no fragment', async ({
  workspace,
}) => {
  const latch = createLatch();
  async function* generateOutput() {
    yield 'first\0\r\n10%\r55%\x1b[3';
    await latch.opened;
    yield '1m\r100%\r\nDone';
  }
  workspace.fleet.controls.overrideOperations({ output: generateOutput() });
  const { id } = await runCommand(workspace, 'install');

  const running = await waitForJob(workspace.technician, { id }, (job) => job.startedAt && job.output);

  expect(running).toMatchObject({ status: 'running', output: 'first\n', currentLine: '55%' });
  latch.open();
  await waitForJob(workspace.technician, { id });
  expect(await workspace.technician.getJob({ id, offset: running.nextOffset })).toMatchObject({
    output: '100%\nDone',
    currentLine: '',
  });
});

test('output can be read from any offset', async ({ workspace }) => {
  const { id } = await waitForJob(workspace.technician, await runCommand(workspace, 'echo abcdef'));
  expect(await workspace.technician.getJob({ id, offset: 4 })).toMatchObject({
    output: 'ef\n',
    nextOffset: 7,
  });
  expect(await workspace.technician.getJob({ id, offset: 99 })).toMatchObject({
    output: '',
    hasMoreOutput: false,
  });
});

test('20 MiB of output keeps its head and tail, is read in pieces, and still succeeds', async ({
  workspace,
}) => {
  const block = `${'x'.repeat(127)}\n`.repeat(512);
  workspace.fleet.controls.overrideOperations({ output: ['HEAD\n', ...Array(320).fill(block), 'TAIL\n'] });
  const { id, status, output } = await waitForJob(workspace.technician, await runCommand(workspace, 'dump'));

  expect(status).toBe('succeeded');
  const [head, tail] = output.split('\n[15,466,506 characters omitted]\n');
  expect([head!.slice(0, 5), head!.length]).toEqual(['HEAD\n', outputLimits.headLength]);
  expect([tail!.slice(-5), tail!.length]).toEqual(['TAIL\n', outputLimits.tailLength]);
  expect((await workspace.technician.getJob({ id })).output.length).toBeLessThanOrEqual(512 * 1024);
});

test("a command's text and output reach only people who may run commands there", async ({ workspace }) => {
  const { id } = await waitForJob(workspace.technician, await runCommand(workspace, 'echo confidential'));
  expect(await workspace.admin.getJob({ id })).toMatchObject({ output: 'confidential\n' });
  const restricted = await workspace.helpdesk.getJob({ id });
  expect(restricted).toMatchObject({ label: 'Run command', status: 'succeeded', outputState: 'restricted' });
  expect(JSON.stringify(restricted)).not.toContain('confidential');
});

test('the tail of an output is read under the same rule', async ({ workspace }) => {
  const { services, database, technician, helpdesk } = workspace;
  const { id } = await waitForJob(technician, await runCommand(workspace, 'echo abcdef'));
  const readTail = async (accountId: string) =>
    readJobTail(services, await loadActor(database, accountId), id, 3);
  expect(await readTail(technician.id)).toMatchObject({ output: 'ef\n', omittedLength: 4 });
  await expect(readTail(helpdesk.id)).rejects.toMatchObject({ status: 403 });
});

test('only the author is notified when a job ends, without the command text', async ({ workspace }) => {
  const { id } = await waitForJob(workspace.technician, await runCommand(workspace, 'exit 1'));
  const query = workspace.database.selectFrom('notifications').selectAll().where('targetType', '=', 'job');
  expect(await query.execute()).toMatchObject([
    {
      accountId: workspace.technician.id,
      targetId: id,
      title: 'Run command failed',
      body: 'SRV-WEB-01 · Northwind',
    },
  ]);
});

test('the audit log holds exactly what ran, and its outcome', async ({ workspace }) => {
  await waitForJob(workspace.technician, await runCommand(workspace, '  echo "$HOME" `id`\n'));
  const { operation } = workspace.fleet.controls.listOperations()[0]!;
  const query = workspace.database.selectFrom('auditEntries').selectAll().where('targetType', '=', 'job');
  expect(operation).toMatchObject({ source: '  echo "$HOME" `id`\n' });
  expect(await query.orderBy('id').execute()).toMatchObject([
    { action: 'job.create', actorId: workspace.technician.id, details: { operation } },
    { action: 'job.finish', details: { status: 'succeeded', exitCode: 0 } },
  ]);
});

test('cancelling a running job stops it and keeps its output', async ({ workspace }) => {
  const { technician, admin, fleet } = workspace;
  fleet.controls.overrideOperations({ ending: 'hang' });
  const { id } = await waitForJob(
    technician,
    await runCommand(workspace, 'echo started'),
    (job) => job.output,
  );
  await admin.cancelJob({ id });
  expect(await waitForJob(technician, { id })).toMatchObject({
    status: 'cancelled',
    statusDetail: `Cancelled by ${admin.name}. It may have run in part.`,
    output: 'started\n',
  });
});

test("someone who may not run an action cannot cancel a colleague's job", async ({ workspace }) => {
  const { id } = await runCommand(workspace, 'id');
  await expect(workspace.helpdesk.cancelJob({ id })).rejects.toMatchObject({ status: 403 });
});

test('a finished job cannot be cancelled', async ({ workspace }) => {
  const { id } = await waitForJob(workspace.technician, await runCommand(workspace, 'id'));
  await expect(workspace.technician.cancelJob({ id })).rejects.toMatchObject({ code: 'jobFinished' });
});

test('output is deleted after its retention, and the job stays', async ({ workspace }) => {
  const { id } = await waitForJob(workspace.technician, await runCommand(workspace, 'echo old'));
  workspace.clock.advance((outputRetentionDays + 1) * millisecondsInDay);
  await waitForJob(workspace.technician, await runCommand(workspace, 'echo new'));
  await workspace.runPeriodicTask('deleteExpiredOutput');
  expect(await workspace.database.selectFrom('jobOutputChunks').select('text').execute()).toEqual([
    { text: 'new\n' },
  ]);
  expect(await workspace.technician.getJob({ id })).toMatchObject({
    status: 'succeeded',
    outputState: 'expired',
  });
});
