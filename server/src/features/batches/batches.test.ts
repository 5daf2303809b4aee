import { batchConcurrency, maxBatchSize } from '@handrail/contract';
import { countBy } from 'es-toolkit';
import { expect } from 'vitest';
import { createWorkspaceTest, test } from '../../../test/support/fixtures';
import { waitForJob } from '../../../test/support/features/jobs';
import type { Workspace } from '../../../test/support/workspace';

const testWithoutDispatcher = createWorkspaceTest({ hasBackgroundWork: false });
const testWithLargeFleet = createWorkspaceTest({ fleetSize: 700 });

function findDeviceIds(workspace: Workspace, ...names: string[]) {
  return Promise.all(names.map(async (name) => (await workspace.findDevice(name)).id));
}

async function listOnlineIds({ database }: Workspace, count: number) {
  const devices = await database
    .selectFrom('devices')
    .select('id')
    .where('online', '=', true)
    .orderBy('id')
    .limit(count)
    .execute();
  return devices.map(({ id }) => id);
}

async function countStatuses({ technician }: Workspace, id: string) {
  return countBy((await technician.getBatch({ id })).jobs, ({ status }) => status);
}

testWithoutDispatcher(
  'the preview names the customers, and each skipped device with its reason',
  async ({ workspace }) => {
    const { technician, fleet } = workspace;
    const targetIds = await findDeviceIds(workspace, 'ACCOUNTS-01', 'RECEPTION-01', 'SRV-PRINT-01');
    const skippedIds = await findDeviceIds(workspace, 'SRV-DC-01', 'LT-SALES-01', 'SRV-WEB-01', 'SRV-SQL-01');
    const action = {
      actionKey: 'runCommand',
      parameters: { shell: 'powershell', command: 'hostname' },
    } as const;
    await technician.runAction({ id: skippedIds[0]!, ...action });
    fleet.controls.setGroupRights('technician', fleet.controls.findGroup('Fabrikam Engineering').id, []);
    await workspace.reconcile();

    const input = { deviceIds: [...targetIds, ...skippedIds], ...action };
    const preview = await technician.previewBatch(input);
    expect(preview).toMatchObject({
      deviceIds: targetIds,
      customers: [
        { name: 'Contoso Legal', deviceCount: 1 },
        { name: 'Northwind', deviceCount: 2 },
      ],
      skipped: [
        { deviceName: 'LT-SALES-01', reason: 'The device is offline' },
        { deviceName: 'SRV-DC-01', reason: 'This is already queued or running on the device' },
        { deviceName: 'SRV-SQL-01', reason: "You don't have permission on the device" },
        { deviceName: 'SRV-WEB-01', reason: "This doesn't run on the device's operating system" },
      ],
    });
    const batch = await technician.createBatch(input);
    expect([batch.jobs.map(({ deviceId }) => deviceId), batch.skipped]).toEqual([targetIds, preview.skipped]);
  },
);

test('failures are listed first', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  controls.setConsent(controls.findGroup('Contoso Legal').id, 'denied');
  const deviceIds = await findDeviceIds(workspace, 'ACCOUNTS-01', 'RECEPTION-01', 'SRV-DC-01');
  const { id } = await workspace.technician.createBatch({ deviceIds, actionKey: 'flushDns' });
  await expect.poll(() => countStatuses(workspace, id)).toEqual({ failed: 1, succeeded: 2 });
  expect((await workspace.technician.getBatch({ id })).jobs[0]).toMatchObject({ deviceName: 'RECEPTION-01' });
});

test('the author gets one notification for the whole run', async ({ workspace }) => {
  const deviceIds = await listOnlineIds(workspace, 12);
  const { id } = await workspace.technician.createBatch({ deviceIds, actionKey: 'flushDns' });
  await expect.poll(() => countStatuses(workspace, id)).toEqual({ succeeded: 12 });
  const { items } = await workspace.technician.listNotifications({});
  expect(items.filter(({ targetType }) => targetType === 'batch' || targetType === 'job')).toMatchObject([
    { targetId: id, title: 'Bulk run finished: Flush DNS', body: '12 succeeded' },
  ]);
});

testWithLargeFleet(
  'cancelling the rest stops the running jobs and never starts the queued ones',
  async ({ workspace }) => {
    const { technician, fleet } = workspace;
    fleet.controls.overrideOperations({ ending: 'hang' });
    const { id } = await technician.createBatch({
      deviceIds: await listOnlineIds(workspace, 60),
      actionKey: 'flushDns',
    });
    await expect.poll(() => fleet.controls.listOperations()).toHaveLength(batchConcurrency);
    await technician.cancelBatch({ id });
    await expect.poll(() => countStatuses(workspace, id)).toEqual({ cancelled: 60 });
    expect(fleet.controls.listOperations()).toHaveLength(batchConcurrency);
  },
);

testWithLargeFleet(
  'hundreds of jobs that wait for reboots do not hold up another job',
  { timeout: 180_000 },
  async ({ workspace }) => {
    const { technician, fleet } = workspace;
    fleet.controls.overrideOperations({ hasEffect: false });
    const deviceIds = await listOnlineIds(workspace, maxBatchSize);
    for (let index = 0; index < deviceIds.length; index += 100) {
      await technician.createBatch({ deviceIds: deviceIds.slice(index, index + 100), actionKey: 'reboot' });
    }
    await expect.poll(() => fleet.controls.listOperations().length, { timeout: 150_000 }).toBe(maxBatchSize);
    const job = await technician.runAction({ id: deviceIds[0]!, actionKey: 'flushDns' });
    expect((await waitForJob(technician, job)).status).toBe('succeeded');
  },
);

testWithoutDispatcher("a bulk run shows nothing of another customer's devices", async ({ workspace }) => {
  const { technician, helpdesk } = workspace;
  const deviceIds = await findDeviceIds(workspace, 'SRV-SQL-01', 'RECEPTION-01', 'ACCOUNTS-01');
  const hidden = await technician.createBatch({ deviceIds: deviceIds.slice(0, 1), actionKey: 'flushDns' });
  const { id } = await technician.createBatch({ deviceIds, actionKey: 'flushDns' });

  await expect(helpdesk.getBatch({ id: hidden.id })).rejects.toMatchObject({ status: 404 });
  expect(await helpdesk.cancelBatch({ id })).toMatchObject({
    jobs: [{ deviceName: 'ACCOUNTS-01' }],
    skipped: [],
  });
  expect(await countStatuses(workspace, id)).toEqual({ queued: 1, cancelled: 1 });
});

testWithoutDispatcher('a hidden device among the selected ones answers 404', async ({ workspace }) => {
  const { customerId } = await workspace.findDevice('ACCOUNTS-01');
  const scoped = await workspace.createAccount({
    role: 'technician',
    fleetUserName: 'technician',
    customerIds: [customerId],
  });
  const deviceIds = await findDeviceIds(workspace, 'ACCOUNTS-01', 'RECEPTION-01');
  await expect(scoped.createBatch({ deviceIds, actionKey: 'flushDns' })).rejects.toMatchObject({
    status: 404,
  });
});

testWithoutDispatcher('a bulk run that would skip every device is refused', async ({ workspace }) => {
  const deviceIds = await findDeviceIds(workspace, 'LT-SALES-01');
  await expect(workspace.technician.createBatch({ deviceIds, actionKey: 'reboot' })).rejects.toMatchObject({
    code: 'noEligibleDevices',
  });
});

testWithoutDispatcher('a selection over the limit is refused with that limit', async ({ workspace }) => {
  const deviceIds = Array.from({ length: maxBatchSize + 1 }, (_, index) => String(index + 1));
  await expect(workspace.technician.createBatch({ deviceIds, actionKey: 'reboot' })).rejects.toThrow(
    'at most 500 devices',
  );
});
