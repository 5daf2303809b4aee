import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { listAllPages } from '../../../test/support/listAllPages';
import { insertAlert, insertJob, insertTicket } from '../../../test/support/records';
import type { TestDevice, Workspace } from '../../../test/support/workspace';

const test = createWorkspaceTest({ hasBackgroundWork: false });

async function insertConnection({ database, helpdesk }: Workspace, device: TestDevice, createdAt: string) {
  await database
    .insertInto('connections')
    .values({ deviceId: device.id, accountId: helpdesk.id, viewer: 'alternative', createdAt })
    .execute();
}

test("a timeline merges one device's records, newest first", async ({ workspace }) => {
  const { admin, technician, helpdesk } = workspace;
  const device = await workspace.findDevice('SRV-DC-01');
  const job = await insertJob(workspace, device, { createdAt: '2025-03-04T00:00:00Z' });
  const alert = await insertAlert(workspace, device, { createdAt: '2025-03-01T00:00:00Z' });
  const ticket = await insertTicket(workspace, device, {
    createdAt: '2025-03-02T00:00:00Z',
    assigneeId: admin.id,
  });
  await insertConnection(workspace, device, '2025-03-03T00:00:00Z');
  await insertJob(workspace, await workspace.findDevice('ACCOUNTS-01'));

  expect((await technician.listTimeline({ deviceId: device.id })).items).toMatchObject([
    { kind: 'job', recordId: job.id, title: job.label, status: 'succeeded', accountName: technician.name },
    { kind: 'connection', title: 'Remote connection', status: null, accountName: helpdesk.name },
    { kind: 'ticket', recordId: ticket.id, title: ticket.subject, status: 'new', accountName: admin.name },
    { kind: 'alert', recordId: alert.id, title: alert.title, status: 'open', severity: 'warning' },
  ]);
});

test('paging neither skips nor repeats entries that share a time', async ({ workspace }) => {
  const device = await workspace.findDevice('SRV-DC-01');
  const createdAt = '2025-03-01T00:00:00Z';
  for (let index = 0; index < 11; index++) {
    await insertJob(workspace, device, { createdAt });
    await insertTicket(workspace, device, { createdAt });
    await insertConnection(workspace, device, createdAt);
  }
  const { items } = await workspace.technician.listTimeline({ deviceId: device.id });
  expect(new Set(items.map(({ id }) => id)).size).toBe(33);
  expect(
    await listAllPages((cursor) =>
      workspace.technician.listTimeline({ deviceId: device.id, cursor, limit: 4 }),
    ),
  ).toEqual(items);
});

test("a moved device does not show its former customer's tickets", async ({ workspace }) => {
  const { controls } = workspace.fleet;
  const device = await workspace.findDevice('RECEPTION-01');
  await insertTicket(workspace, device);
  controls.updateDevice(device.fleetId, { groupId: controls.findGroup('Northwind').id });
  await workspace.reconcile();
  expect((await workspace.helpdesk.listTimeline({ deviceId: device.id })).items).toEqual([]);
  expect((await workspace.technician.listTimeline({ deviceId: device.id })).items).toHaveLength(1);
});

test('a hidden device has no timeline', async ({ workspace: { helpdesk, findDevice } }) => {
  const { id: deviceId } = await findDevice('RECEPTION-01');
  await expect(helpdesk.listTimeline({ deviceId })).rejects.toMatchObject({ status: 404 });
});
