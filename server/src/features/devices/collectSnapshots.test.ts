import { millisecondsInHour } from 'date-fns/constants';
import { expect, vi } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { FleetError } from '../../fleet/FleetError';

const fleetSize = 3;
const test = createWorkspaceTest({ fleetSize, hasBackgroundWork: false });

test.for(['listInventory', 'listSoftware', 'listServices'] as const)(
  '%s has a stored copy of a device that nobody has opened',
  async (endpoint, { workspace }) => {
    const { id } = await workspace.findDevice('SRV-PRINT-01');
    await workspace.runPeriodicTask('collectSnapshots');

    workspace.fleet.controls.setReachable(false);
    const storedCopy = await workspace.technician[endpoint]({ id });
    workspace.fleet.controls.setReachable(true);
    const { items } = await workspace.technician[endpoint]({ id });

    expect(storedCopy).toMatchObject({ items, isLive: false });
  },
);

test.for([
  { ageHours: 23, readCount: 0 },
  { ageHours: 25, readCount: fleetSize },
])(
  'after $ageHours hours, $readCount devices are read again',
  async ({ ageHours, readCount }, { workspace }) => {
    await workspace.runPeriodicTask('collectSnapshots');
    const readSoftware = vi.spyOn(workspace.fleet, 'readSoftware');
    workspace.clock.advance(ageHours * millisecondsInHour);
    await workspace.runPeriodicTask('collectSnapshots');
    expect(readSoftware).toHaveBeenCalledTimes(readCount);
  },
);

test('only the device that did not answer is read again by the next run', async ({ workspace }) => {
  const readSoftware = vi.spyOn(workspace.fleet, 'readSoftware');
  readSoftware.mockRejectedValueOnce(new FleetError('timeout', 'No reply'));
  await workspace.runPeriodicTask('collectSnapshots');
  readSoftware.mockClear();
  await workspace.runPeriodicTask('collectSnapshots');
  expect(readSoftware).toHaveBeenCalledOnce();
});
