import { liveAlertStates } from '@handrail/contract';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../server/test/support/fixtures';
import type { Workspace } from '../../server/test/support/workspace';
import { seedAlerts } from './seedAlerts';
import { seedReadings } from './seedReadings';

const test = createWorkspaceTest({ hasBackgroundWork: false });

async function seedMonitoring(workspace: Workspace) {
  const devices = await workspace.database.selectFrom('devices').selectAll().execute();
  const context = { ...workspace, accounts: workspace, devices };
  await seedAlerts(context);
  await seedReadings(context);
}

test('the seeded live alerts are those that the rules give for the simulated fleet', async ({
  workspace,
}) => {
  await seedMonitoring(workspace);
  const seeded = await workspace.admin.listAlerts({ state: liveAlertStates });
  for (let minute = 0; minute < 7; minute++) {
    workspace.clock.advance(60_000);
    for (const task of ['sampleDevices', 'checkServices', 'checkConnectivity'])
      await workspace.runPeriodicTask(task);
  }
  expect(seeded.items).toHaveLength(4);
  expect(await workspace.admin.listAlerts({ state: liveAlertStates })).toEqual(seeded);
});

test('the Print Spooler alert resolves when the service runs', async ({ workspace }) => {
  await seedMonitoring(workspace);
  const { id, fleetId } = await workspace.findDevice('SRV-PRINT-01');
  workspace.fleet.controls.setServiceState(fleetId, 'Spooler', 'running');
  await workspace.runPeriodicTask('checkServices');
  const { items } = await workspace.admin.listAlerts({ deviceId: id });
  expect(items[0]).toMatchObject({ title: 'Print Spooler stopped', state: 'resolved' });
});

test('a device whose seeded alerts are all resolved does not need attention', async ({ workspace }) => {
  await seedMonitoring(workspace);
  const { items } = await workspace.admin.listAttentionDevices({});
  expect(items.map(({ name }) => name).sort()).toEqual([
    'FRONTDESK-02',
    'SRV-FILES-01',
    'SRV-PRINT-01',
    'SRV-SQL-01',
  ]);
});
