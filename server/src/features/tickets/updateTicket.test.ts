import { ticketStatuses, ticketTransitions, type EndpointInput } from '@handrail/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { insertTicket } from '../../../test/support/records';
import { createTestTicket, deliverMail, listThread } from '../../../test/support/features/tickets';

test('a status changes only along the allowed transitions', async ({ workspace }) => {
  const device = await workspace.findDevice('SRV-DC-01');
  for (const from of ticketStatuses) {
    for (const status of ticketStatuses.filter((candidate) => candidate !== from)) {
      const { id } = await insertTicket(workspace, device, { status: from });
      const result = await workspace.helpdesk.updateTicket({ id, status }).catch((error: unknown) => error);
      expect(result).toMatchObject(
        ticketTransitions[from].includes(status) ? { status } : { code: 'invalidTransition' },
      );
    }
  }
});

test('a change made on a stale copy is refused', async ({ workspace }) => {
  const { id, version } = await createTestTicket(workspace);
  await workspace.admin.updateTicket({ id, version, priority: 'urgent' });
  await expect(workspace.technician.updateTicket({ id, version, priority: 'low' })).rejects.toMatchObject({
    code: 'staleVersion',
  });
  expect(await workspace.technician.getTicket({ id })).toMatchObject({ priority: 'urgent' });
});

test('a change is recorded in the thread and the audit log', async ({ workspace }) => {
  const { admin, database } = workspace;
  const { id } = await createTestTicket(workspace);
  await admin.updateTicket({ id, status: 'pending', priority: 'normal' });

  expect(await listThread(workspace, { id })).toMatchObject([
    { kind: 'event', authorName: admin.name, body: 'set the status to pending' },
  ]);
  const entries = await database
    .selectFrom('auditEntries')
    .select(['actorId', 'details'])
    .where('action', '=', 'ticket.update')
    .execute();
  expect(entries).toEqual([{ actorId: admin.id, details: { status: 'pending' } }]);
});

test('only the new assignee is notified', async ({ workspace }) => {
  const { admin, helpdesk, technician } = workspace;
  const { id } = await createTestTicket(workspace, { assigneeId: technician.id });
  await admin.updateTicket({ id, assigneeId: helpdesk.id });
  expect((await helpdesk.listNotifications({})).items).toMatchObject([
    { title: 'Ticket #1001 was assigned to you', targetId: id },
  ]);
  expect((await technician.listNotifications({})).items).toEqual([]);
});

test('people who cannot see or change a ticket are not assignable', async ({ workspace }) => {
  const { admin, technician, helpdesk, viewer } = workspace;
  const { id, customerId } = await insertTicket(workspace, await workspace.findDevice('RECEPTION-01'));
  expect((await admin.listAssignees({ customerId })).items).toMatchObject([
    { id: admin.id },
    { id: technician.id },
  ]);
  for (const { id: assigneeId } of [helpdesk, viewer]) {
    await expect(admin.updateTicket({ id, assigneeId })).rejects.toMatchObject({
      errors: [{ field: 'assigneeId' }],
    });
  }
});

test('a person who is being disabled at that moment is not assigned', async ({ workspace }) => {
  const { admin, technician, database, clock } = workspace;
  const { id } = await createTestTicket(workspace);

  const { assignment } = await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('accounts')
      .set({ disabledAt: clock.getTime() })
      .where('id', '=', technician.id)
      .execute();
    const pendingAssignment = admin
      .updateTicket({ id, assigneeId: technician.id })
      .catch((error: unknown) => error);
    const waiters = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(async () => (await waiters.execute(transaction)).rows).toHaveLength(1);
    return { assignment: pendingAssignment };
  });

  expect(await assignment).toMatchObject({ errors: [{ field: 'assigneeId' }] });
});

test('the list filters by assignee, status and priority', async ({ workspace }) => {
  const { technician } = workspace;
  const { id } = await createTestTicket(workspace, { subject: 'Mine', assigneeId: technician.id });
  await technician.updateTicket({ id, status: 'pending' });
  await createTestTicket(workspace, { subject: 'Unassigned', priority: 'urgent' });
  const listSubjects = async (filter: EndpointInput<'listTickets'>) =>
    (await technician.listTickets(filter)).items.map(({ subject }) => subject);

  expect(await listSubjects({ assigneeId: technician.id })).toEqual(['Mine']);
  expect(await listSubjects({ assigneeId: 'none' })).toEqual(['Unassigned']);
  expect(await listSubjects({ status: ['pending'] })).toEqual(['Mine']);
  expect(await listSubjects({ priority: ['urgent'] })).toEqual(['Unassigned']);
});

test("an admin moves an unknown sender's ticket to a customer, whose people then see it", async ({
  workspace,
}) => {
  const { id } = await deliverMail(workspace);
  const { customerId } = await workspace.findDevice('SRV-DC-01');
  await workspace.admin.updateTicket({ id, customerId });
  expect(await workspace.helpdesk.getTicket({ id })).toMatchObject({ customerName: 'Northwind' });
});

test('a technician cannot move a ticket', async ({ workspace }) => {
  const { id } = await createTestTicket(workspace);
  const { customerId } = await workspace.findDevice('RECEPTION-01');
  await expect(workspace.technician.updateTicket({ id, customerId })).rejects.toMatchObject({ status: 403 });
});

test('a move unassigns someone who cannot see the new customer', async ({ workspace }) => {
  const { id } = await createTestTicket(workspace, { assigneeId: workspace.helpdesk.id });
  const { customerId } = await workspace.findDevice('RECEPTION-01');
  expect(await workspace.admin.updateTicket({ id, customerId })).toMatchObject({ assigneeId: null });
});
