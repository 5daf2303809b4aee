import { expect } from 'vitest';
import { test } from '../../../test/support/features/monitoring';

test('watching a service twice lists it once', async ({ workspace, device }) => {
  const input = { id: device.id, serviceName: 'MSSQL$BACKUP', isWatched: true };
  await workspace.technician.updateServiceWatch(input);
  const { watchedServices } = await workspace.technician.updateServiceWatch(input);
  expect(watchedServices).toEqual([{ name: 'MSSQL$BACKUP', displayName: 'MSSQL$BACKUP' }]);
});

test("watching a service needs the right to read the device's services", async ({ workspace, device }) => {
  workspace.fleet.controls.setGroupRights('technician', device.groupFleetId, ['power']);
  await workspace.reconcile();
  await expect(
    workspace.technician.updateServiceWatch({ id: device.id, serviceName: 'Spooler', isWatched: true }),
  ).rejects.toMatchObject({ status: 403 });
});

test('the 51st watched service of a device is refused', async ({ workspace, device }) => {
  const watchService = (number: number) =>
    workspace.technician.updateServiceWatch({
      id: device.id,
      serviceName: `service${number}`,
      isWatched: true,
    });
  for (let number = 1; number <= 50; number++) await watchService(number);
  await expect(watchService(51)).rejects.toMatchObject({ code: 'tooManyWatches' });
});
