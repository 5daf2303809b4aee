import { PassThrough } from 'node:stream';
import type { Gateway } from '../dev/workspace/gateway';
import { createLatch, waitForJob } from '../server/test/support/features/jobs';
import type { Workspace } from '../server/test/support/workspace';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function runCommand(workspace: Workspace, command: string) {
  const { id } = await workspace.findDevice('SRV-WEB-01');
  return workspace.technician.runAction({
    id,
    actionKey: 'runCommand',
    parameters: { shell: 'sh', command },
  });
}

async function openNewJob(app: AppDriver, workspace: Workspace, person = workspace.technician) {
  const job = await runCommand(workspace, 'whoami');
  await app.signIn(person);
  await app.openRecord('job', job.id);
  return job;
}

function listJobRequests({ requests }: Gateway) {
  return requests.filter((request) => request.startsWith('GET /jobs/'));
}

test('the Jobs list filters by status and leads to a job', async ({ app, workspace }) => {
  for (const command of ['exit 0', 'exit 2'])
    await waitForJob(workspace.technician, await runCommand(workspace, command));
  await app.signIn(workspace.technician);
  await app.openMoreItem('Jobs');
  await expect(app.getButton(/^Run command/)).toHaveCount(2);
  await app.expectAccessible();

  await app.page.getByRole('radio', { name: 'Queued' }).click();
  await expect(app.getText('No queued jobs')).toBeVisible();
  await app.page.getByRole('radio', { name: 'Failed' }).click();
  await app.pressButton(/^Run command/);
  await expect(app.getText('Exit code 2')).toBeVisible();
});

test('5 MB of output sticks to its end until the reader scrolls up', async ({ app, workspace, gateway }) => {
  const output = new PassThrough({ objectMode: true });
  output.write(
    Array.from({ length: 80_000 }, (_, index) => `line ${index} ${'x '.repeat(index % 50)}\n`).join(''),
  );
  workspace.fleet.controls.overrideOperations({ output });
  await openNewJob(app, workspace);
  await expect(app.getText(/line 79999 /)).toBeInViewport();
  expect(await app.getText(/line \d+ /).count()).toBeLessThan(30);
  output.write(`${'filler\n'.repeat(200)}first marker\n`);
  await expect(app.getText(/first marker/)).toBeInViewport();

  await app.page.getByRole('region', { name: 'Job details and output' }).hover();
  await app.page.mouse.wheel(0, -2000);
  await expect(app.getButton('Scroll to the end')).toBeVisible();
  output.end(`${'more\n'.repeat(200)}second marker\n`);
  await expect(app.getText('Succeeded')).toBeVisible();
  await expect(app.getText(/second marker/)).not.toBeInViewport();
  await app.pressButton('Scroll to the end');
  await expect(app.getText(/second marker/)).toBeInViewport();
  expect(listJobRequests(gateway).at(-1)).toMatch(/offset=\d{7}$/);
});

test('after 10 minutes a job is refreshed by hand', async ({ app, workspace }) => {
  const latch = createLatch();
  workspace.fleet.controls.overrideOperations({ ending: latch.opened });
  await app.page.clock.install();
  const job = await openNewJob(app, workspace);
  await expect(app.getText('root')).toBeVisible();
  await app.controlPhone('advanceClock', 10 * 60_000);
  await expect(app.getText('Live updates stopped after 10 minutes.')).toBeVisible();

  latch.open();
  await waitForJob(workspace.technician, job);
  await app.page.clock.runFor(7000);
  await app.expectAccessible();
  await expect(app.getText('Running')).toBeVisible();
  await app.pressButton('Refresh');
  await expect(app.getText('Succeeded')).toBeVisible();
});

test('a finished job is not polled', async ({ app, workspace, gateway }) => {
  await app.page.clock.install();
  await openNewJob(app, workspace);
  await expect(app.getText('Succeeded')).toBeVisible();
  await app.expectAccessible();
  const requestCount = listJobRequests(gateway).length;
  await app.page.clock.runFor(7000);
  await app.pressButton(/^SRV-WEB-01/);
  await expect(app.getButton('Actions')).toBeVisible();
  expect(listJobRequests(gateway)).toHaveLength(requestCount);
});

test('a job is cancelled and then run again', async ({ app, workspace }) => {
  workspace.fleet.controls.overrideOperations({ ending: 'hang' });
  await openNewJob(app, workspace);
  await expect(app.getText('root')).toBeVisible();
  await app.pressButton('Cancel job');
  await app.pressButton('Stop it');
  await expect(app.getText('Cancelled')).toBeVisible();

  workspace.fleet.controls.overrideOperations({});
  await app.pressButton('Run again');
  await app.pressButton('Confirm');
  await expect(app.getText('Succeeded')).toBeVisible();
  const [first, second] = workspace.fleet.controls.listOperations();
  expect(second).toEqual(first);
});

test('output is copied', async ({ app, workspace }) => {
  await openNewJob(app, workspace);
  await app.pressButton('Copy output');
  await expect.poll(async () => (await app.getPhoneState()).clipboardText).toBe('root\n');
});

test('output that was seen stays readable offline after a relaunch', async ({ app, workspace }) => {
  const { id } = await openNewJob(app, workspace);
  await expect(app.getButton('Run again')).toBeEnabled();
  await app.controlPhone('setNetworkConnected', false);
  await app.goBack();
  await app.relaunch();
  await expect(app.getTab('Overview')).toBeVisible();
  await app.openRecord('job', id);
  await expect(app.getText('root')).toBeVisible();
  await expect(app.getButton('Run again')).toBeDisabled();
});

test("helpdesk sees that a colleague's command ran, but not its text or output", async ({
  app,
  workspace,
}) => {
  await openNewJob(app, workspace, workspace.helpdesk);
  await expect(app.getText('Succeeded')).toBeVisible();
  await expect(app.getText(/^Only people who may run this/)).toBeVisible();
  await expect(app.getText(/whoami|root|Run again|Add to ticket/)).toHaveCount(0);
});

test('a job that fails to load is retried', async ({ app, workspace, gateway }) => {
  const body = JSON.stringify({ title: 'Error', status: 500, code: 'internal', detail: 'The server failed' });
  gateway.addFault({ request: /^GET \/jobs\/\d+/, response: { status: 500, body } });
  await openNewJob(app, workspace);
  await expect(app.getText('The server failed')).toBeVisible();
  gateway.clearFaults();
  await app.pressButton('Retry');
  await expect(app.getText('root')).toBeVisible();
});
