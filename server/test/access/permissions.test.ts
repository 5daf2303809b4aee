import { actionKeys, deviceRights, endpoints, roles, type DeviceRight, type Role } from '@handrail/contract';
import { pickBy, uniq, without } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { insertJob } from '../support/records';
import { customerIdFields, listEndpointNames } from './support/inputFields';
import { insertRecords } from './support/insertRecords';
import { callEndpoint, classifyResponse, requestEveryAction } from './support/requests';
import { startSharedWorkspace } from './support/startSharedWorkspace';

// Both tables restate the product's rules on purpose, so that a change to the contract alone fails here.

const rolesByPermission: Record<string, Role[]> = {
  signedIn: ['admin', 'technician', 'helpdesk', 'viewer'],
  pollToken: ['admin', 'technician', 'helpdesk', 'viewer'],
  'account.update': ['admin', 'technician', 'helpdesk', 'viewer'],
  'favorite.update': ['admin', 'technician', 'helpdesk', 'viewer'],
  'notification.update': ['admin', 'technician', 'helpdesk', 'viewer'],
  'alert.update': ['admin', 'technician', 'helpdesk'],
  'note.update': ['admin', 'technician', 'helpdesk'],
  'ticket.create': ['admin', 'technician', 'helpdesk'],
  'ticket.update': ['admin', 'technician', 'helpdesk'],
  'job.cancel': ['admin', 'technician', 'helpdesk'],
  'device.connect': ['admin', 'technician', 'helpdesk'],
  'device.action.diagnoseDisk': ['admin', 'technician', 'helpdesk'],
  'device.action.diagnoseNetwork': ['admin', 'technician', 'helpdesk'],
  'device.action.flushDns': ['admin', 'technician', 'helpdesk'],
  'device.action.refreshInventory': ['admin', 'technician', 'helpdesk'],
  'device.action.wake': ['admin', 'technician', 'helpdesk'],
  'device.action.reboot': ['admin', 'technician'],
  'device.action.shutdown': ['admin', 'technician'],
  'device.action.startService': ['admin', 'technician'],
  'device.action.stopService': ['admin', 'technician'],
  'device.action.restartService': ['admin', 'technician'],
  'device.action.endProcess': ['admin', 'technician'],
  'device.action.runCommand': ['admin', 'technician'],
  'device.action.runScript': ['admin', 'technician'],
  'batch.create': ['admin', 'technician'],
  'device.watch': ['admin', 'technician'],
  'maintenance.update': ['admin', 'technician'],
  'customer.update': ['admin'],
  'device.update': ['admin'],
  'script.update': ['admin'],
  'threshold.update': ['admin'],
  'workspace.update': ['admin'],
};

/** Endpoints, actions, and `guestLink` for a remote session with the companion viewer. */
const requestsByRight: Record<DeviceRight, string[]> = {
  readInventory: ['listInventory', 'refreshInventory'],
  readSoftware: ['listSoftware'],
  inspect: ['listServices', 'listProcesses', 'updateServiceWatch', 'diagnoseNetwork', 'diagnoseDisk'],
  control: ['flushDns', 'startService', 'stopService', 'restartService', 'endProcess'],
  runCommands: ['runScript', 'runCommand'],
  power: ['reboot', 'shutdown'],
  wake: ['wake'],
  viewDesktop: ['createRemoteSession', 'guestLink'],
  controlDesktop: ['createRemoteSession', 'setRemoteId'],
  shareDesktop: ['guestLink'],
};

const workspace = await startSharedWorkspace();
const { controls } = workspace.fleet;
const device = await workspace.findDevice('SRV-DC-01');

function getExpectedOutcome(role: Role, permission: string) {
  return rolesByPermission[permission]?.includes(role) ? 'accepted' : 'forbidden';
}

/** The admin's MeshCentral user has `rights` in the group of `device`, and every right elsewhere. */
function createAdminWithRights(rights: DeviceRight[]) {
  const { name } = controls.addUser(crypto.randomUUID());
  controls.setGroupRights(name, device.groupFleetId, rights);
  return workspace.createAccount({ role: 'admin', fleetUserName: name });
}

describe.for(roles)('the role %s, with every MeshCentral right,', (role) => {
  const createCaller = () => workspace.createAccount({ role, fleetUserName: 'admin' });

  test('may call exactly the endpoints of its permissions', async () => {
    const caller = await createCaller();
    const records = await insertRecords(workspace, device, caller);
    const protectedNames = listEndpointNames(({ permission }) => permission !== 'public');

    for (const name of without(protectedNames, 'runAction')) {
      const { permission, method } = endpoints[name];
      const targets = method === 'DELETE' ? await insertRecords(workspace, device, caller) : records;
      const outcome = classifyResponse(await callEndpoint(workspace, name, targets));
      expect.soft(outcome, name).toBe(getExpectedOutcome(role, permission));
    }
  });

  test('may run exactly the actions of its permissions', async () => {
    const records = await insertRecords(workspace, device, await createCaller());
    const expected = actionKeys.map((key) => [key, getExpectedOutcome(role, `device.action.${key}`)]);

    expect(await requestEveryAction(workspace, records)).toEqual(Object.fromEntries(expected));
  });
});

test("the only write without a permission of its own is runAction, which checks its action's", () => {
  expect(
    listEndpointNames(({ method, permission }) => method !== 'GET' && permission === 'signedIn'),
  ).toEqual(['runAction']);
});

test.for(deviceRights)(
  'an admin without the MeshCentral right %s loses exactly what needs it',
  async (right) => {
    const records = await insertRecords(
      workspace,
      device,
      await createAdminWithRights(without(deviceRights, right)),
    );
    const outcomes = await requestEveryAction(workspace, records);
    outcomes.guestLink = classifyResponse(
      await callEndpoint(workspace, 'createRemoteSession', records, { viewer: 'companion' }),
    );
    const names = customerIdFields.flatMap(({ name, idKind }) => (idKind === 'device' ? name : []));
    for (const name of without(uniq(names), 'runAction')) {
      outcomes[name] = classifyResponse(await callEndpoint(workspace, name, records));
    }

    expect(pickBy(outcomes, (outcome) => outcome !== 'accepted')).toEqual(
      Object.fromEntries(requestsByRight[right].map((request) => [request, 'forbidden'])),
    );
  },
);

test('a bulk run queues nothing on a device where the MeshCentral right is missing', async () => {
  const admin = await createAdminWithRights(without(deviceRights, 'power'));
  const { id } = await workspace.findDevice('SRV-WEB-01');

  await expect(admin.createBatch({ actionKey: 'reboot', deviceIds: [id] })).rejects.toMatchObject({
    code: 'noEligibleDevices',
  });
});

test.for([
  { rights: [], expected: 'restricted' },
  { rights: ['inspect'], expected: 'available' },
])("a diagnostic's output is $expected with the rights $rights", async ({ rights, expected }) => {
  const { id } = await insertJob(workspace, device, { actionKey: 'diagnoseNetwork' });
  const admin = await createAdminWithRights(rights as DeviceRight[]);

  expect(await admin.getJob({ id })).toMatchObject({ outputState: expected });
});
