import { expect } from 'vitest';
import { test } from '../../../test/support/features/monitoring';
import type { Workspace } from '../../../test/support/workspace';
import { reportFleetOutage } from './reportFleetOutage';

async function disconnectFleet(workspace: Workspace) {
  workspace.fleet.controls.setReachable(false);
  await expect(workspace.reconcile()).rejects.toThrow();
}

async function reconnectFleet(workspace: Workspace) {
  workspace.fleet.controls.setReachable(true);
  await workspace.reconcile();
}

test('admins alone are told once that monitoring is blind, and once that it is back', async ({
  workspace,
  monitor,
}) => {
  await disconnectFleet(workspace);
  await monitor.runChecks(5);
  await monitor.runChecks(30);
  await reconnectFleet(workspace);
  await monitor.runChecks();
  await monitor.runChecks(30);
  expect(await monitor.listNotifications()).toMatchObject([
    { title: 'Monitoring is back' },
    { title: 'Monitoring is blind' },
  ]);
  expect(await monitor.listNotifications(workspace.technician)).toEqual([]);
});

test('a short outage is not reported', async ({ workspace, monitor }) => {
  await disconnectFleet(workspace);
  await monitor.runChecks(3);
  await reconnectFleet(workspace);
  await monitor.runChecks(10);
  expect(await monitor.listNotifications()).toEqual([]);
});

test('the time before this process became the leader does not count', async ({ workspace, monitor }) => {
  await disconnectFleet(workspace);
  workspace.clock.advance(60 * 60_000);
  await reportFleetOutage(workspace.services, workspace.clock.getTime());
  expect(await monitor.listNotifications()).toEqual([]);
});
