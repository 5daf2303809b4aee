import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';

const test = createWorkspaceTest({ fleetSize: 11, hasBackgroundWork: false });

test('devices are filtered by status', async ({ workspace }) => {
  const { items } = await workspace.technician.listDevices({ status: ['offline'] });
  expect(items).toMatchObject([{ name: 'LT-SALES-01' }]);
});

test("a customer's devices are sorted by name, whatever its case or accents", async ({ workspace }) => {
  const { customerId, groupFleetId } = await workspace.findDevice('RECEPTION-01');
  workspace.fleet.controls.addDevice({ name: 'étage-2', groupId: groupFleetId });
  await workspace.reconcile();
  const { items } = await workspace.technician.listDevices({ customerId });
  expect(items.map(({ name }) => name)).toEqual(['étage-2', 'RECEPTION-01', 'SERVER01']);
});
