import { deviceRights, type DeviceRight } from '@handrail/contract';
import { without } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { insertRecords } from './support/insertRecords';
import { callEndpoint } from './support/requests';
import { startSharedWorkspace } from './support/startSharedWorkspace';

// Scripts, the sign-in policy, the workspace's thresholds and the routing of mail affect every customer.

const workspace = await startSharedWorkspace();
const { controls } = workspace.fleet;
const device = await workspace.findDevice('SRV-DC-01');
const id = device.customerId;
const mailDomains = ['northwind.example'];
const consultant = { name: 'Consultant', email: 'robin@consulting.example' };
const forbidden = { status: 403 };

function createAdminWithContosoRights(rights: DeviceRight[] | null) {
  const { name } = controls.addUser(crypto.randomUUID());
  controls.setGroupRights(name, controls.findGroup('Contoso Legal').id, rights);
  return workspace.createAccount({ role: 'admin', fleetUserName: name });
}

describe.for([
  {
    limit: 'their customers',
    createAdmin: () => workspace.createAccount({ role: 'admin', customerIds: [id] }),
  },
  { limit: 'MeshCentral', createAdmin: () => createAdminWithContosoRights(null) },
])('an admin who is limited by $limit', ({ createAdmin }) => {
  async function changeSenders(changes: { mailDomains?: string[]; contacts?: (typeof consultant)[] }) {
    await workspace.admin.updateCustomer({ id, mailDomains, contacts: [consultant] });
    return (await createAdmin()).updateCustomer({ id, ...changes });
  }

  test.for([
    'createScript',
    'updateScript',
    'deleteScript',
    'updateWorkspacePolicy',
    'updateThresholds',
  ] as const)('cannot call %s for the workspace', async (name) => {
    const records = await insertRecords(workspace, device, await createAdmin());

    expect(await callEndpoint(workspace, name, records, { customerId: undefined })).toMatchObject(forbidden);
  });

  test('cannot claim a mail domain', async () => {
    await expect(changeSenders({ mailDomains: [...mailDomains, 'contoso.example'] })).rejects.toMatchObject({
      errors: [{ field: 'mailDomains.1' }],
    });
  });

  test("cannot claim an address outside their customer's domains", async () => {
    const contacts = [consultant, { name: 'Partner', email: 'partner@contoso.example' }];

    await expect(changeSenders({ contacts })).rejects.toMatchObject({
      errors: [{ field: 'contacts.1.email' }],
    });
  });

  test("can add a contact within their customer's domains, and keep the existing senders", async () => {
    const contacts = [consultant, { name: 'Dana', email: 'dana@northwind.example' }];

    expect(await changeSenders({ contacts, mailDomains })).toMatchObject({ contacts });
  });
});

test('an admin who may not run commands in one group cannot edit the scripts that others run there', async () => {
  const admin = await createAdminWithContosoRights(without(deviceRights, 'runCommands'));
  const records = await insertRecords(workspace, device, admin);

  expect(await callEndpoint(workspace, 'updateScript', records)).toMatchObject(forbidden);
});

test('a technician who may run commands nowhere cannot read the script library', async () => {
  const { name } = controls.addUser('observer', { groupRights: { [device.groupFleetId]: ['inspect'] } });
  const technician = await workspace.createAccount({ role: 'technician', fleetUserName: name });

  await expect(technician.listScripts({})).rejects.toMatchObject(forbidden);
});

test('missing rights in a group that has left the fleet take no permission from an admin', async () => {
  const group = controls.addGroup('Closed office');
  await workspace.reconcile();
  controls.removeGroup(group.id);
  controls.setGroupRights('admin', group.id, []);
  await workspace.reconcile();

  const { permissions } = await workspace.admin.getProfile({});

  expect(permissions.filter(({ allowed }) => !allowed)).toEqual([]);
});
