import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { waitForJob } from '../../../test/support/features/jobs';
import { listAllPages } from '../../../test/support/listAllPages';
import { insertJob, insertTicket } from '../../../test/support/records';
import { createTestTicket } from '../../../test/support/features/tickets';

test('the thread is paged, newest first', async ({ workspace }) => {
  const { id: ticketId } = await createTestTicket(workspace);
  for (const body of ['1', '2', '3'])
    await workspace.helpdesk.createTicketMessage({ ticketId, kind: 'note', body });
  const messages = await listAllPages((cursor) =>
    workspace.viewer.listTicketMessages({ ticketId, cursor, limit: 2 }),
  );
  expect(messages.map(({ body }) => body)).toEqual(['3', '2', '1']);
});

test('the first reply opens a new ticket', async ({ workspace }) => {
  const { id: ticketId } = await createTestTicket(workspace);
  const { ticket } = await workspace.helpdesk.createTicketMessage({ ticketId, kind: 'reply', body: 'On it' });
  expect(ticket.status).toBe('open');
});

test("a colleague's reply notifies the assignee", async ({ workspace }) => {
  const { technician, helpdesk } = workspace;
  const { id: ticketId } = await createTestTicket(workspace, { assigneeId: technician.id });
  await helpdesk.createTicketMessage({ ticketId, kind: 'reply', body: 'On it' });
  expect((await technician.listNotifications({})).items).toMatchObject([
    { title: 'Ticket #1001 has a new reply', body: 'Cannot print' },
  ]);
});

test("a hidden ticket's thread can be neither read nor written", async ({ workspace }) => {
  const { helpdesk } = workspace;
  const { id: ticketId } = await insertTicket(workspace, await workspace.findDevice('RECEPTION-01'));
  await expect(helpdesk.listTicketMessages({ ticketId })).rejects.toMatchObject({ status: 404 });
  await expect(helpdesk.createTicketMessage({ ticketId, kind: 'note', body: 'Hi' })).rejects.toMatchObject({
    status: 404,
  });
});

test("a job's output becomes a private note", async ({ workspace }) => {
  const { technician } = workspace;
  const { id: ticketId } = await createTestTicket(workspace);
  const { id } = await workspace.findDevice('SRV-DC-01');
  const job = await waitForJob(technician, await technician.runAction({ id, actionKey: 'flushDns' }));

  const { message } = await technician.addJobToTicket({ ticketId, jobId: job.id });
  expect(message).toMatchObject({
    kind: 'note',
    body: `${job.label} on SRV-DC-01: succeeded, exit code 0`,
    jobOutput: job.output.trimEnd(),
    deliveryState: null,
  });
});

test("another customer's job cannot be added", async ({ workspace }) => {
  const { id: ticketId } = await createTestTicket(workspace);
  const { id: jobId } = await insertJob(workspace, await workspace.findDevice('RECEPTION-01'));
  await expect(workspace.admin.addJobToTicket({ ticketId, jobId })).rejects.toMatchObject({
    code: 'customerMismatch',
  });
});

test('output that the caller may not read cannot be added', async ({ workspace }) => {
  const { id: ticketId } = await createTestTicket(workspace);
  const { id: jobId } = await insertJob(workspace, await workspace.findDevice('SRV-DC-01'), {
    actionKey: 'runCommand',
  });
  await expect(workspace.helpdesk.addJobToTicket({ ticketId, jobId })).rejects.toMatchObject({ status: 403 });
});
