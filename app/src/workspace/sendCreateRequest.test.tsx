import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { createRecords } from '../../test/createRecords';
import { launchApp, type LaunchedApp } from '../../test/launchApp';

const createRequest = /^POST \/(devices\/\d+\/actions|batches$|tickets\/|alerts\/)/;
const repeatMessage = 'Counted as one with your earlier try';
const flushDnsButtons = ['Actions', 'Flush DNS', 'Confirm'];

/** The server acts on the first request to create something, but the phone gets an unusable answer. */
async function launchWithLostAnswer() {
  const app = await launchApp({ role: 'technician', workspaceOptions: { fleetSize: 11 } });
  app.gateway.addFault({ request: createRequest, count: 1, transformBody: () => '{}' });
  return app;
}

async function pressButtons(app: LaunchedApp, names: string[]) {
  for (const name of names) await app.pressButton(name);
}

async function openDevice(app: LaunchedApp) {
  await app.openRecord('device', (await app.workspace.findDevice('SRV-DC-01')).id);
}

async function listJobStatuses(app: LaunchedApp) {
  return (await app.workspace.technician.listJobs({})).items.map(({ status }) => status).sort();
}

/** The server itself refuses the duplicate of an unfinished job, so the tests wait for `expectedStatuses`. */
async function closeFailedSheet(app: LaunchedApp, expectedStatuses = ['succeeded']) {
  await screen.findByText(/^The answer didn't come from your workspace/);
  await app.pressButton('Close');
  await waitFor(async () => expect(await listJobStatuses(app)).toEqual(expectedStatuses));
}

test('an action that is started again in a new sheet opens the first job, and says so', async () => {
  const app = await launchWithLostAnswer();
  await openDevice(app);
  await pressButtons(app, flushDnsButtons);
  await closeFailedSheet(app);

  await pressButtons(app, flushDnsButtons);
  await screen.findByText('Output');

  expect(await listJobStatuses(app)).toHaveLength(1);
  await app.waitForToast(repeatMessage);
});

test('a command that is started again after a relaunch runs once', async () => {
  const app = await launchWithLostAnswer();
  async function runCommand() {
    await openDevice(app);
    await pressButtons(app, ['Actions', 'Run command']);
    await app.fillField('Command', 'whoami');
    await pressButtons(app, ['Continue', 'Confirm']);
  }
  await runCommand();
  await closeFailedSheet(app);

  app.relaunch();
  await runCommand();
  await screen.findByText('Output');

  expect(await listJobStatuses(app)).toHaveLength(1);
});

test('Run again, pressed a second time, adds one job', async () => {
  const app = await launchWithLostAnswer();
  const { id } = await app.workspace.findDevice('SRV-DC-01');
  await app.openRecord('job', (await app.workspace.technician.runAction({ id, actionKey: 'flushDns' })).id);
  await pressButtons(app, ['Run again', 'Confirm']);
  await closeFailedSheet(app, ['succeeded', 'succeeded']);

  await pressButtons(app, ['Run again', 'Confirm']);
  await app.waitForToast(repeatMessage);

  expect(await listJobStatuses(app)).toHaveLength(2);
});

test('a bulk run that is started again runs once, although its second preview skips a busy device', async () => {
  const app = await launchWithLostAnswer();
  const { controls } = app.workspace.fleet;
  controls.setConsent(controls.findGroup('Contoso Legal').id, 'pending');
  await app.openMoreItem('Devices');
  await app.pressButton('Select');
  for (const name of [/^ACCOUNTS-01/, /^RECEPTION-01/]) {
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  }
  await pressButtons(app, ['Run action', 'Flush DNS', 'Confirm']);
  await closeFailedSheet(app, ['running', 'succeeded']);

  await pressButtons(app, ['Run action', 'Flush DNS', 'Confirm']);
  await screen.findByText(/^\d of \d finished/);

  expect(await listJobStatuses(app)).toHaveLength(2);
});

test('a job that is added to a ticket again after a relaunch becomes one note', async () => {
  const app = await launchWithLostAnswer();
  const { technician } = app.workspace;
  const { device, ticket } = await createRecords(app.workspace);
  const job = await technician.runAction({ id: device.id, actionKey: 'flushDns' });
  async function addJobToTicket() {
    await app.openRecord('job', job.id);
    await app.pressButton('Add to ticket');
    fireEvent.press(await screen.findByRole('checkbox', { name: /Cannot print/ }));
    await app.pressButton('Add as private note');
    await waitFor(() => expect(app.phone.getState().toasts).toHaveLength(1));
  }
  await addJobToTicket();

  app.relaunch();
  await addJobToTicket();

  const { items } = await technician.listTicketMessages({ ticketId: ticket.id });
  expect(items.filter(({ body }) => body.startsWith('Flush DNS'))).toHaveLength(1);
});

test('an action that is repeated an hour later runs again', async () => {
  const app = await launchWithLostAnswer();
  await openDevice(app);
  await pressButtons(app, flushDnsButtons);
  await closeFailedSheet(app);

  await app.controlPhone((controls) => controls.advanceWallClock(millisecondsInHour));
  await pressButtons(app, flushDnsButtons);
  await screen.findByText('Output');

  expect(await listJobStatuses(app)).toHaveLength(2);
});

test('an action that is repeated after its job was shown runs again', async () => {
  const app = await launchWithLostAnswer();
  await openDevice(app);
  await pressButtons(app, flushDnsButtons);
  await closeFailedSheet(app);
  await pressButtons(app, flushDnsButtons);

  await pressButtons(app, ['Run again', 'Confirm']);

  await waitFor(async () => expect(await listJobStatuses(app)).toHaveLength(2));
});
