import { createLatch } from '../server/test/support/features/jobs';
import type { Workspace } from '../server/test/support/workspace';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openActions(
  app: AppDriver,
  workspace: Workspace,
  deviceName: string,
  person = workspace.technician,
) {
  const device = await workspace.findDevice(deviceName);
  await app.signIn(person);
  await app.openRecord('device', device.id);
  await app.pressButton('Actions');
  return device;
}

async function typeCommand(app: AppDriver, command: string) {
  await app.pressButton('Run command');
  await app.getField('Command').fill(command);
  await app.pressButton('Continue');
}

test('acceptance 7: reboot is absent from the Actions menu without its permission', async ({
  app,
  workspace,
}) => {
  await openActions(app, workspace, 'ACCOUNTS-01', workspace.helpdesk);
  await expect(app.getButton('Flush DNS')).toBeVisible();
  await expect(app.getButton(/Reboot/)).toHaveCount(0);
  await app.expectAccessible();
});

test('acceptance 8: a reboot shows queued, then running, then succeeded, with output appended', async ({
  app,
  workspace,
}) => {
  const { fleet } = workspace;
  // The job is queued until the server has read the boot time, and running until the command exits.
  const [bootTimeLatch, exitLatch] = [createLatch(), createLatch()];
  const { readDevice } = fleet;
  fleet.readDevice = (deviceId) => bootTimeLatch.opened.then(() => readDevice(deviceId));
  fleet.controls.overrideOperations({ ending: exitLatch.opened });
  await openActions(app, workspace, 'ACCOUNTS-01');
  await app.pressButton('Reboot');
  await app.pressButton('Confirm');

  await expect(app.getText('Queued')).toBeVisible();
  bootTimeLatch.open();
  await expect(app.getText('Running')).toBeVisible();
  await expect(app.getText(/Restarting ACCOUNTS-01/)).toBeVisible();
  exitLatch.open();
  await expect(app.getText('Succeeded')).toBeVisible();
  await expect(app.getText(/Restarting ACCOUNTS-01/)).toHaveText(
    'Restarting ACCOUNTS-01... Stopping services... The device is back online with a new boot time.',
  );
});

test('the confirm sheet names the device, its customer, who is signed in and what they lose', async ({
  app,
  workspace,
}) => {
  const { signedInUser } = await openActions(app, workspace, 'ACCOUNTS-01');
  await app.pressButton('Reboot');
  for (const text of ['Reboot', 'ACCOUNTS-01', 'Northwind', signedInUser!, 'loses unsaved work']) {
    await expect(app.page.getByRole('dialog')).toContainText(text);
  }
  await app.expectAccessible();
  await app.pressButton('Cancel');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  expect((await workspace.technician.listJobs({})).items).toEqual([]);
});

test('a duplicate action is blocked with the reason', async ({ app, workspace }) => {
  workspace.fleet.controls.overrideOperations({ ending: 'hang' });
  const { id } = await openActions(app, workspace, 'ACCOUNTS-01');
  await workspace.admin.runAction({ id, actionKey: 'flushDns' });
  await app.pressButton('Flush DNS');
  await app.pressButton('Confirm');
  await expect(app.getText('This is already queued or running on the device')).toBeVisible();
});

test('confirming again after a lost answer opens the first job and runs nothing twice', async ({
  app,
  workspace,
  gateway,
}) => {
  const listJobs = async () => (await workspace.technician.listJobs({})).items;
  await openActions(app, workspace, 'ACCOUNTS-01');
  await app.pressButton('Flush DNS');
  gateway.addFault({ request: /^POST \/devices\/\d+\/actions/, dropsResponse: true });
  await app.pressButton('Confirm');
  await expect(app.page.getByRole('dialog')).toContainText("Can't reach the workspace");
  // Once the job has finished, only the idempotency key can prevent a second one.
  await expect.poll(listJobs).toMatchObject([{ status: 'succeeded' }]);

  gateway.clearFaults();
  await app.pressButton('Confirm');
  await expect(app.getText('Succeeded')).toBeVisible();
  expect(await listJobs()).toHaveLength(1);
  expect(workspace.fleet.controls.listOperations()).toHaveLength(1);
});

test("a command runs only after the phone's owner has authenticated", async ({ app, workspace }) => {
  await openActions(app, workspace, 'SRV-WEB-01');
  await typeCommand(app, 'whoami');
  await app.controlPhone('setPromptResponse', 'cancel');
  await app.pressButton('Confirm');
  await expect.poll(async () => (await app.getPhoneState()).prompts).toHaveLength(1);
  await expect(app.getButton('Confirm')).toBeEnabled();
  expect((await workspace.technician.listJobs({})).items).toEqual([]);

  await app.controlPhone('setPromptResponse', 'approve');
  await app.pressButton('Confirm');
  await expect(app.getText('Exit code 0')).toBeVisible();
  await expect(app.getText('root')).toBeVisible();
});

test('a phone without a passcode runs a command without a prompt', async ({ app, workspace }) => {
  await openActions(app, workspace, 'SRV-WEB-01');
  await app.controlPhone('setPasscode', false);
  await typeCommand(app, 'exit 3');
  await app.pressButton('Confirm');
  await expect(app.getText('Exit code 3')).toBeVisible();
  expect((await app.getPhoneState()).prompts).toEqual([]);
});

test('a typed command survives closing the sheet', async ({ app, workspace }) => {
  await openActions(app, workspace, 'SRV-WEB-01');
  await typeCommand(app, 'df -h');
  await app.pressButton('Cancel');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.pressButton('Actions');
  await app.pressButton('Run command');
  await expect(app.getField('Command')).toHaveValue('df -h');
  await app.expectAccessible();
});

test('a script asks for its values and receives them as data', async ({ app, workspace }) => {
  const parameters = [{ name: 'PERSON', label: 'Person' }];
  await workspace.admin.createScript({
    name: 'Greet',
    shell: 'sh',
    supportedOs: ['linux'],
    source: 'echo "Hello $PERSON"',
    parameters,
  });
  await openActions(app, workspace, 'SRV-WEB-01');
  await app.pressButton('Run script');
  await expect(app.getButton(/^Clear temporary files/)).toHaveText(/macOS, Linux/);
  await app.pressButton(/^Greet/);
  await app.pressButton('Continue');
  await expect(app.getText('Enter a value')).toBeVisible();
  await app.expectAccessible();

  await app.getField('Person').fill("O'Brien; `id`");
  await app.pressButton('Continue');
  await app.pressButton('Confirm');
  await expect(app.getText("Hello O'Brien; `id`")).toBeVisible();
  expect((await app.getPhoneState()).prompts).toHaveLength(1);
});
