import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';

const test = createWorkspaceTest({ hasBackgroundWork: false });

test('a right that is listed before its group applies once the group is stored', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  controls.addDevice({ groupId: controls.addGroup('Fabrikam').id, name: 'NEW-01' });
  await workspace.runPeriodicTask('refreshFleetUsers');
  await workspace.reconcile();
  const { id } = await workspace.findDevice('NEW-01');
  expect(await workspace.technician.getDevice({ id })).toMatchObject({ name: 'NEW-01' });
});

test('a right that is listed before its device applies once the device is stored', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  const device = controls.addDevice({ name: 'NEW-01' });
  controls.setGroupRights('technician', device.groupId, null);
  controls.setDeviceRights('technician', device.id, []);
  await workspace.runPeriodicTask('refreshFleetUsers');
  await workspace.reconcile();
  const { id } = await workspace.findDevice('NEW-01');
  expect(await workspace.technician.getDevice({ id })).toMatchObject({ name: 'NEW-01' });
});

test('a new device keeps cached access valid, also when a user has a device grant', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  const readEpoch = () => workspace.database.selectFrom('accessEpoch').select('txid').execute();
  controls.setDeviceRights('technician', (await workspace.findDevice('SRV-DC-01')).fleetId, []);
  await workspace.reconcile();
  const before = await readEpoch();
  controls.addDevice();
  await workspace.reconcile();
  expect(await readEpoch()).toEqual(before);
});
