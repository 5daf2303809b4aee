import { screen, waitFor } from '@testing-library/react-native';
import { createRecords } from '../../../test/createRecords';
import { launchApp, type LaunchedApp } from '../../../test/launchApp';

const body = 'Restarted the spooler.';
const createRequest = /^POST \/(tickets|alerts|devices)\//;
const refusal = {
  status: 429,
  body: '{"title":"Error","status":429,"code":"rateLimited","detail":"Too many requests"}',
};

async function typeReply() {
  const app = await launchApp({ role: 'technician' });
  const { ticket } = await createRecords(app.workspace);
  await app.openRecord('ticket', ticket.id);
  await app.fillField('Reply', body);
  return app;
}

async function countRows(app: LaunchedApp, table: 'ticketMessages' | 'alertComments' | 'notes') {
  return (await app.workspace.database.selectFrom(table).select('id').where('body', '=', body).execute())
    .length;
}

async function waitUntilSent() {
  await waitFor(() => expect(screen.queryAllByDisplayValue(body).length).toBe(0));
}

describe('an answer that is lost after the server acted', () => {
  test.each([
    { kind: 'ticket', field: 'Reply', button: 'Send', table: 'ticketMessages' },
    { kind: 'alert', field: 'Comment', button: 'Send comment', table: 'alertComments' },
  ] as const)('$field: the draft, sent again after a relaunch, is saved once', async (form) => {
    const app = await launchApp({ role: 'technician' });
    const { id } = (await createRecords(app.workspace))[form.kind];
    app.gateway.addFault({ request: createRequest, count: 1, dropsResponse: true });
    await app.openRecord(form.kind, id);
    await app.fillField(form.field, body);
    await app.pressButton(form.button);
    await screen.findByText("Can't reach the workspace");

    app.relaunch();
    await app.openRecord(form.kind, id);
    await app.pressButton(form.button);
    await waitUntilSent();

    expect(await countRows(app, form.table)).toBe(1);
  });

  test('an action runs once, although a retry in between was refused', async () => {
    const app = await launchApp({ role: 'technician' });
    const { technician } = app.workspace;
    app.gateway.addFault({ request: createRequest, count: 1, transformBody: () => '{}' });
    app.gateway.addFault({ request: createRequest, count: 1, response: refusal });
    await app.openRecord('device', (await app.workspace.findDevice('SRV-DC-01')).id);
    for (const name of ['Actions', 'Flush DNS', 'Confirm']) await app.pressButton(name);
    await screen.findByText(/^The answer didn't come from your workspace/);
    await app.pressButton('Confirm');
    await screen.findByText('Too many requests');
    await waitFor(async () => expect((await technician.listJobs({})).items[0]?.status).toBe('succeeded'));

    await app.pressButton('Confirm');
    await screen.findByText('Output');

    expect((await technician.listJobs({})).items).toHaveLength(1);
  });
});

test('a reply whose answer stalls until the timeout keeps its text, and is saved once when sent again', async () => {
  const app = await typeReply();
  app.holdResponse({ request: createRequest, count: 1 });
  await app.pressButton('Send');
  await new Promise((resolve) =>
    app.phone.subscribe(({ crashReports }) => crashReports.length > 0 && resolve(null)),
  );
  expect(app.phone.getState().crashReports).toMatchObject([
    { endpointName: 'createTicketMessage', code: 'timeout' },
  ]);
  await screen.findByText("Can't reach the workspace");

  await app.pressButton('Send');
  await waitUntilSent();

  expect(await countRows(app, 'ticketMessages')).toBe(1);
});

test('the same text, typed and sent twice, is saved twice', async () => {
  const app = await typeReply();
  await app.pressButton('Send');
  await waitUntilSent();
  await app.fillField('Reply', body);
  await app.pressButton('Send');
  await waitUntilSent();
  expect(await countRows(app, 'ticketMessages')).toBe(2);
});

test("a captive portal's page is not taken for success, and the text stays", async () => {
  const app = await typeReply();
  app.gateway.addFault({
    request: createRequest,
    response: { status: 200, body: '<html>Guest Wi-Fi</html>' },
  });
  await app.pressButton('Send');
  expect(await screen.findByText(/If this Wi-Fi has a sign-in page/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(body)).toBeOnTheScreen();
});

test("a proxy's error page is not blamed on the Wi-Fi", async () => {
  const app = await typeReply();
  app.gateway.addFault({
    request: createRequest,
    response: { status: 502, body: '<html>Bad Gateway</html>' },
  });
  await app.pressButton('Send');
  expect(await screen.findByText("Can't reach the workspace")).toBeOnTheScreen();
});

test('a reply is sent and shown although the disk is full', async () => {
  const app = await typeReply();
  await app.controlPhone((controls) => controls.setDiskFull(true));
  await app.pressButton('Send');
  expect(await screen.findByText(body)).toBeOnTheScreen();
});

test('a failure that arrives after its sheet was closed is shown as a toast', async () => {
  const app = await launchApp({ role: 'technician' });
  const releaseResponse = app.holdResponse({ request: createRequest, dropsResponse: true });
  await app.openRecord('device', (await app.workspace.findDevice('SRV-DC-01')).id);
  for (const name of ['Actions', 'Flush DNS', 'Confirm']) await app.pressButton(name);
  await waitFor(() => expect(app.gateway.requests).toContainEqual(expect.stringMatching(createRequest)));
  await app.pressButton('Close');
  releaseResponse();
  await app.waitForToast("Can't reach the workspace");
});
