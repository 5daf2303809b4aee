import { waitForJob } from '../server/test/support/features/jobs';
import { raiseAlert } from '../server/test/support/features/raiseAlert';
import {
  addNorthwindDomain,
  createTestTicket,
  deliverMail,
  listThread,
  requesterEmail,
} from '../server/test/support/features/tickets';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

function getOption(app: AppDriver, name: string) {
  return app.page.getByRole('radio', { name, exact: true });
}

async function openTicket(
  app: AppDriver,
  person: Parameters<AppDriver['signIn']>[0],
  ticket: { id: string },
) {
  await app.signIn(person);
  await app.openRecord('ticket', ticket.id);
}

async function sendReply(app: AppDriver, body: string) {
  await app.getField('Reply').fill(body);
  await app.pressButton('Send');
}

test("a technician reads a customer's mail, replies and resolves the ticket", async ({ app, workspace }) => {
  await addNorthwindDomain(workspace);
  await deliverMail(workspace, {
    text: 'It stopped again.\n\n> We restarted the printer.',
    attachments: [{ filename: 'error.png', content: 'x' }],
  });
  await app.signIn(workspace.technician);
  await app.openMoreItem('Tickets');
  await app.pressButton(/^Cannot print/);
  await expect(app.getText('error.png')).toBeVisible();
  await expect(app.getText('> We restarted the printer.')).toBeHidden();
  await app.pressButton('Show quoted text');
  await expect(app.getText('> We restarted the printer.')).toBeVisible();

  await sendReply(app, 'Please try now.');
  await expect(app.getText(`Sent to ${requesterEmail}`)).toBeVisible();
  await expect(app.getField('Reply')).toHaveValue('');
  expect(workspace.mailSink.messages).toMatchObject([{ text: expect.stringContaining('Please try now.') }]);
  await app.expectAccessible();

  await app.pressButton('Status: Open');
  await expect(getOption(app, 'Closed')).toBeDisabled();
  await app.expectAccessible();
  await getOption(app, 'Resolved').click();
  await expect(app.getButton('Status: Resolved')).toBeVisible();
});

test('the list narrows to mine, unassigned, a priority and a status', async ({ app, workspace }) => {
  await createTestTicket(workspace, { subject: 'VPN drops', assigneeId: workspace.technician.id });
  await createTestTicket(workspace, { subject: 'Phones are down', priority: 'urgent' });
  await app.signIn(workspace.technician);
  await app.openMoreItem('Tickets');
  const rows = app.getButton(/#100\d/);
  await expect(rows).toHaveCount(2);
  await app.expectAccessible();

  await app.selectFilter('Assignee', 'Mine');
  await expect(rows).toHaveText([/VPN drops/]);
  await app.selectFilter('Priority', 'Urgent');
  await expect(app.getText('No tickets match')).toBeVisible();
  await app.selectFilter('Assignee', 'Unassigned');
  await expect(rows).toHaveText([/Phones are down/]);
  await app.selectFilter('Status', 'Pending');
  await expect(app.getText('No tickets match')).toBeVisible();
});

test('a ticket is created from scratch', async ({ app, workspace }) => {
  await app.signIn(workspace.technician);
  await app.openMoreItem('Tickets');
  await app.pressButton('New ticket');
  await app.getField('Subject').fill('New laptop');
  await app.pressButton('Create ticket');
  await app.pressButton(/Choose a customer/);
  await getOption(app, 'Contoso Legal').click();
  await expect(app.getButton(/^Customer.*Contoso Legal/)).toBeVisible();
  await app.pressButton(/^Requester/);
  await app.getField('Another e-mail address').fill('Priya@Contoso.example');
  await app.expectAccessible();
  await app.pressButton('Use this address');
  await getOption(app, 'High').click();
  await app.expectAccessible();
  await app.pressButton('Create ticket');

  await expect(app.getButton('Priority: High')).toBeVisible();
  expect((await workspace.admin.listTickets({})).items).toMatchObject([
    {
      subject: 'New laptop',
      customerName: 'Contoso Legal',
      requesterEmail: 'priya@contoso.example',
      assigneeId: workspace.technician.id,
    },
  ]);
});

test("a device's new ticket survives leaving the form, and links to the device", async ({
  app,
  workspace,
}) => {
  await app.signIn(workspace.helpdesk);
  await app.openRecord('device', (await workspace.findDevice('SRV-DC-01')).id);
  await app.pressButton('New ticket');
  await app.getField('Subject').fill('Fan is loud');
  await app.goBack();
  await app.pressButton('New ticket');
  await app.pressButton('Restore');
  await app.pressButton('Create ticket');
  await expect(app.getText('Fan is loud')).toBeVisible();
  await expect(app.getButton('SRV-DC-01')).toBeVisible();
});

test('one tap makes a ticket from an alert, and each links to the other', async ({ app, workspace }) => {
  const alert = await raiseAlert(workspace);
  await app.signIn(workspace.technician);
  await app.openRecord('alert', alert.id);
  await app.pressButton('Create ticket');
  await app.pressButton('Linked alert');
  await expect(app.getButton(/#1001/)).toBeVisible();
  await expect(app.getButton('Create ticket')).toBeHidden();
});

test("a private note's draft survives a relaunch and never becomes a reply", async ({ app, workspace }) => {
  const ticket = await createTestTicket(workspace);
  await openTicket(app, workspace.technician, ticket);
  await getOption(app, 'Private note').click();
  await app.getField('Private note').fill('The invoice is overdue');
  await getOption(app, 'Reply').click();
  await expect(app.getField('Reply')).toHaveValue('');
  await sendReply(app, 'We are on it.');
  await expect(app.getText(`Sent to ${requesterEmail}`)).toBeVisible();

  await app.relaunch();
  await expect(app.getTab('Overview')).toBeVisible();
  await app.openRecord('ticket', ticket.id);
  await getOption(app, 'Private note').click();
  await app.pressButton('Save');
  await expect(app.getField('Private note')).toHaveValue('');
  await expect(app.getText('The invoice is overdue')).toBeVisible();
  await app.expectAccessible();
  expect(await listThread(workspace, ticket)).toMatchObject([{ kind: 'note' }, { body: 'We are on it.' }]);
});

test("after a colleague's change, a stale change is refused and the draft stays", async ({
  app,
  workspace,
}) => {
  const { id } = await createTestTicket(workspace);
  await openTicket(app, workspace.technician, { id });
  await app.getField('Reply').fill('Half a sentence');
  await app.pressButton('Assignee: Unassigned');
  await workspace.admin.updateTicket({ id, assigneeId: workspace.helpdesk.id });
  await getOption(app, 'Alex Admin').click();

  await expect(app.getText(/^This changed while you were looking/)).toBeVisible();
  await expect(app.getButton('Assignee: Harper Helpdesk')).toBeVisible();
  await expect(app.getField('Reply')).toHaveValue('Half a sentence');
});

test('a failed reply says so, and can be sent again', async ({ app, workspace }) => {
  workspace.mailSink.setRejection(550);
  await openTicket(app, workspace.technician, await createTestTicket(workspace));
  await sendReply(app, 'Please try now.');
  await expect(app.getText(`Not delivered to ${requesterEmail}`)).toBeVisible();
  await app.expectAccessible();

  workspace.mailSink.setRejection(null);
  await app.pressButton('Send again');
  await expect(app.getText(`Sent to ${requesterEmail}`)).toBeVisible();
});

test("a job's output is added to a ticket as a private note", async ({ app, workspace }) => {
  const { technician } = workspace;
  await createTestTicket(workspace);
  const { id } = await workspace.findDevice('SRV-DC-01');
  const job = await waitForJob(technician, await technician.runAction({ id, actionKey: 'flushDns' }));
  await app.signIn(technician);
  await app.openRecord('job', job.id);
  await app.pressButton('Add to ticket');
  await app.page.getByRole('checkbox', { name: /^Cannot print/ }).click();
  await app.expectAccessible();
  await app.pressButton('Add as private note');
  await app.pressButton('Show output');
  await expect(app.getText(job.output)).toBeVisible();
});

test("an admin moves an unknown sender's ticket to its customer", async ({ app, workspace }) => {
  await openTicket(app, workspace.admin, await deliverMail(workspace));
  await expect(app.getButton('Unknown senders')).toBeVisible();
  await app.pressButton('Move to another customer');
  await getOption(app, 'Northwind').click();
  await expect(app.getButton('Northwind')).toBeVisible();
});

test('a viewer reads a ticket and has no controls', async ({ app, workspace }) => {
  await openTicket(app, workspace.viewer, await createTestTicket(workspace, { details: 'Tray 2 jams' }));
  await expect(app.getText('Tray 2 jams')).toBeVisible();
  await expect(app.getButton(/^(Status|Priority|Assignee|Send|Change requester)/)).toHaveCount(0);
});

test('offline, the thread stays readable and writes are disabled', async ({ app, workspace }) => {
  await openTicket(app, workspace.technician, await createTestTicket(workspace, { details: 'Tray 2 jams' }));
  await expect(app.getText('Tray 2 jams')).toBeVisible();
  await app.getField('Reply').fill('On my way');
  await app.controlPhone('setNetworkConnected', false);
  await expect(app.getButton('Send')).toBeDisabled();
  await expect(app.getButton('Status: New')).toBeDisabled();
  await expect(app.getText('Tray 2 jams')).toBeVisible();
});

test.describe('without mail settings', () => {
  test.use({ workspaceOptions: { hasMail: false } });

  test('a reply is refused with that reason, and its text is kept', async ({ app, workspace }) => {
    await openTicket(app, workspace.technician, await createTestTicket(workspace));
    await sendReply(app, 'Please try now.');
    await expect(app.getText(/has no mail settings/)).toBeVisible();
    await expect(app.getField('Reply')).toHaveValue('Please try now.');
  });
});

test('a ticket that fails to load offers a retry', async ({ app, gateway, workspace }) => {
  const ticket = await createTestTicket(workspace);
  const problem = { title: 'Error', status: 500, code: 'internalError', detail: 'The server failed' };
  // Sync fails too, so that the phone has no stored copy.
  gateway.addFault({
    request: /^GET \/(sync|tickets)/,
    response: { status: 500, body: JSON.stringify(problem) },
  });
  await app.signIn(workspace.technician);
  // The app does not poll in the background, so only Retry can load the ticket.
  await app.controlPhone('moveToBackground');
  await app.openRecord('ticket', ticket.id);
  await expect(app.getText('The server failed')).toBeVisible();

  gateway.clearFaults();
  await app.pressButton('Retry');
  await expect(app.getText(ticket.subject)).toBeVisible();
});
