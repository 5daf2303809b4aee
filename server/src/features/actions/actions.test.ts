import { actionKeys } from '@handrail/contract';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';

// No dispatcher runs, so every job stays queued.
const test = createWorkspaceTest({ hasBackgroundWork: false });

test('a technician is offered every action, and told why one cannot run now', async ({ workspace }) => {
  const { id } = await workspace.findDevice('SRV-DC-01');
  const { items } = await workspace.technician.listDeviceActions({ id });
  expect(items.map(({ key }) => key)).toEqual(actionKeys);
  expect(items.filter((action) => action.unavailableReason)).toMatchObject([
    { key: 'wake', unavailableReason: 'The device is already online' },
  ]);
});

test('a role without the reboot permission is neither offered nor allowed it', async ({ workspace }) => {
  const helpdesk = await workspace.createAccount({ role: 'helpdesk', fleetUserName: 'admin' });
  const { id } = await workspace.findDevice('SRV-DC-01');
  const { items } = await helpdesk.listDeviceActions({ id });
  expect(items.map(({ key }) => key)).toEqual([
    'diagnoseNetwork',
    'diagnoseDisk',
    'flushDns',
    'refreshInventory',
    'wake',
  ]);
  await expect(helpdesk.runAction({ id, actionKey: 'reboot' })).rejects.toMatchObject({ status: 403 });
});

test("the fleet user's rights cap the role", async ({ workspace }) => {
  const { id, groupFleetId } = await workspace.findDevice('SRV-WEB-01');
  workspace.fleet.controls.setGroupRights('admin', groupFleetId, ['power']);
  await workspace.reconcile();
  const { items } = await workspace.admin.listDeviceActions({ id });
  expect(items.map(({ key }) => key)).toEqual(['reboot', 'shutdown']);
  await expect(
    workspace.admin.runAction({ id, actionKey: 'runCommand', parameters: { shell: 'sh', command: 'id' } }),
  ).rejects.toMatchObject({ status: 403 });
});

test("another customer's device answers 404", async ({ workspace }) => {
  const { id } = await workspace.findDevice('RECEPTION-01');
  await expect(workspace.helpdesk.listDeviceActions({ id })).rejects.toMatchObject({ status: 404 });
  await expect(workspace.helpdesk.runAction({ id, actionKey: 'flushDns' })).rejects.toMatchObject({
    status: 404,
  });
});

test('of ten concurrent identical requests, one makes a job and nine get 409', async ({ workspace }) => {
  const { id } = await workspace.findDevice('SRV-DC-01');
  const results = await Promise.all(
    Array.from({ length: 10 }, () =>
      workspace.technician.runAction({ id, actionKey: 'reboot' }).then(
        (job) => job.status,
        (error) => `${error.status} ${error.code}`,
      ),
    ),
  );
  expect(results.sort()).toEqual([...Array(9).fill('409 duplicateJob'), 'queued']);
});

test('the same action with other parameters is no duplicate', async ({ workspace }) => {
  const { id } = await workspace.findDevice('SRV-DC-01');
  for (const serviceName of ['Spooler', 'MSSQL$BACKUP']) {
    const job = await workspace.technician.runAction({
      id,
      actionKey: 'restartService',
      parameters: { serviceName },
    });
    expect(job).toMatchObject({ label: `Restart service ${serviceName}`, status: 'queued', output: '' });
  }
});

test('a retried request gets its first job, although the device has gone offline since', async ({
  workspace,
}) => {
  const { id, fleetId } = await workspace.findDevice('SRV-DC-01');
  const requestReboot = () =>
    workspace.technician.runAction({ id, actionKey: 'reboot' }, { idempotencyKey: 'key' });
  const job = await requestReboot();
  workspace.fleet.controls.updateDevice(fleetId, { online: false });
  await workspace.reconcile();
  expect((await requestReboot()).id).toBe(job.id);
});

test.for([
  { deviceName: 'LT-SALES-01', actionKey: 'reboot', code: 'deviceOffline' },
  { deviceName: 'SRV-DC-01', actionKey: 'wake', code: 'deviceOnline' },
  { deviceName: 'SRV-DC-01', actionKey: 'runCommand', code: 'unsupportedOs' },
] as const)(
  '$actionKey on $deviceName is refused as $code',
  async ({ deviceName, actionKey, code }, { workspace }) => {
    const { id } = await workspace.findDevice(deviceName);
    await expect(
      workspace.technician.runAction({ id, actionKey, parameters: { shell: 'bash', command: 'id' } }),
    ).rejects.toMatchObject({ status: 409, code });
  },
);

test('a missing parameter is named', async ({ workspace }) => {
  const { id } = await workspace.findDevice('SRV-DC-01');
  await expect(workspace.technician.runAction({ id, actionKey: 'stopService' })).rejects.toMatchObject({
    status: 400,
    errors: [{ field: 'parameters.serviceName' }],
  });
});
