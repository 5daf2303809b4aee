import { extractGuestUrl } from '@handrail/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, vi } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { FleetError } from '../../fleet/FleetError';
import { discoverRemoteId } from './remoteIds';

const test = createWorkspaceTest({
  fleetSize: 11,
  hasBackgroundWork: false,
  settings: { rustDesk: { server: 'rd.example.com', key: 'Ab+c=' } },
}).extend({
  async device({ workspace }, use) {
    const device = await workspace.findDevice('ACCOUNTS-01');
    workspace.fleet.controls.updateDevice(device.fleetId, { remoteId: '482115907' });
    await use(device);
  },
});

async function setRights(workspace, device, rights) {
  workspace.fleet.controls.setGroupRights('technician', device.groupFleetId, rights);
  await workspace.reconcile();
}

describe('RustDesk', () => {
  test("the link has the device's id and the self-hosted server", async ({ workspace, device: { id } }) => {
    expect(await workspace.technician.createRemoteSession({ id })).toEqual({
      viewer: 'alternative',
      url: 'rustdesk://connect/482115907@rd.example.com?key=Ab%2Bc%3D',
    });
  });

  test('a view-only person gets no link', async ({ workspace, device }) => {
    await setRights(workspace, device, ['viewDesktop', 'shareDesktop']);
    await expect(workspace.technician.createRemoteSession({ id: device.id })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('a device without RustDesk is refused with the reason', async ({ workspace }) => {
    const { id } = await workspace.findDevice('WAREHOUSE-01');
    await expect(workspace.technician.createRemoteSession({ id })).rejects.toMatchObject({
      code: 'viewerUnavailable',
    });
  });

  test('ids are read in the background', async ({ workspace, device: { id } }) => {
    await workspace.runPeriodicTask('discoverRemoteIds');
    expect(await workspace.technician.getDevice({ id })).toMatchObject({ remoteId: '482 115 907' });
  });

  test('an id that RustDesk would treat as an address is discarded', async ({ workspace, device }) => {
    workspace.fleet.controls.updateDevice(device.fleetId, { remoteId: 'host.example:21118' });
    await workspace.runPeriodicTask('discoverRemoteIds');
    expect(await workspace.technician.getDevice({ id: device.id })).toMatchObject({ remoteId: null });
  });

  test('a failed read keeps an id that was stored after the device was loaded', async ({
    workspace,
    device,
  }) => {
    await workspace.runPeriodicTask('discoverRemoteIds');
    vi.spyOn(workspace.fleet, 'readRemoteId').mockRejectedValue(new FleetError('timeout', 'No reply'));
    await discoverRemoteId(workspace.services, device);
    expect(await workspace.technician.getDevice({ id: device.id })).toMatchObject({
      remoteId: '482 115 907',
    });
  });

  test('an id typed by an admin stands until it is cleared', async ({ workspace, device: { id } }) => {
    async function readIdNextDay() {
      workspace.clock.advance(25 * millisecondsInHour);
      await workspace.runPeriodicTask('discoverRemoteIds');
      return (await workspace.admin.getDevice({ id })).remoteId;
    }
    await workspace.admin.setRemoteId({ id, remoteId: 'Front-Desk_02' });
    expect(await readIdNextDay()).toBe('Front-Desk_02');
    await workspace.admin.setRemoteId({ id, remoteId: null });
    expect(await readIdNextDay()).toBe('482 115 907');
  });
});

describe('guest links', () => {
  const connect = (workspace, { id }) =>
    workspace.technician.createRemoteSession({ id, viewer: 'companion' });

  test('the companion link carries a guest link', async ({ workspace, device }) => {
    const { url } = await connect(workspace, device);
    await workspace.runPeriodicTask('reviewGuestLinks');
    expect(workspace.fleet.controls.listGuestLinks()).toMatchObject([
      { url: extractGuestUrl(url), viewOnly: false, lifetimeMinutes: 30 },
    ]);
  });

  test('a view-only person gets a view-only link', async ({ workspace, device }) => {
    await setRights(workspace, device, ['viewDesktop', 'shareDesktop']);
    await connect(workspace, device);
    expect(workspace.fleet.controls.listGuestLinks()).toMatchObject([{ viewOnly: true }]);
  });

  test.for([[['viewDesktop', 'controlDesktop']], [['shareDesktop']]])(
    'rights %j get no link',
    async ([rights], { workspace, device }) => {
      await setRights(workspace, device, rights);
      await expect(connect(workspace, device)).rejects.toMatchObject({ status: 403 });
    },
  );

  test.for([
    ['sign-out', (workspace) => workspace.technician.signOut({})],
    ['losing the device', (workspace, device) => setRights(workspace, device, null)],
    [
      'becoming view-only',
      (workspace, device) => setRights(workspace, device, ['viewDesktop', 'shareDesktop']),
    ],
  ])('%s revokes the link', async ([, loseAccess], { workspace, device }) => {
    await connect(workspace, device);
    await workspace.runPeriodicTask('reviewGuestLinks');
    await loseAccess(workspace, device);
    await workspace.runPeriodicTask('reviewGuestLinks');
    expect(workspace.fleet.controls.listGuestLinks()).toEqual([]);
  });

  test('a revocation is retried after an outage of the fleet', async ({ workspace, device }) => {
    await connect(workspace, device);
    await workspace.technician.signOut({});
    workspace.fleet.controls.setReachable(false);
    await expect(workspace.runPeriodicTask('reviewGuestLinks')).rejects.toThrow();
    workspace.fleet.controls.setReachable(true);
    await workspace.runPeriodicTask('reviewGuestLinks');
    expect(workspace.fleet.controls.listGuestLinks()).toEqual([]);
  });

  test('a connection is audited without its link', async ({ workspace, device }) => {
    await connect(workspace, device);
    const entries = workspace.database.selectFrom('auditEntries').select(['actorId', 'targetId', 'details']);
    expect(await entries.where('action', '=', 'device.connect').execute()).toEqual([
      { actorId: workspace.technician.id, targetId: device.id, details: { viewer: 'companion' } },
    ]);
  });
});

test('an offline device is refused', async ({ workspace }) => {
  const { id } = await workspace.findDevice('LT-SALES-01');
  await expect(workspace.technician.createRemoteSession({ id })).rejects.toMatchObject({
    code: 'deviceOffline',
  });
});
