import { endpoints, roles } from '@handrail/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import type { AccountOptions } from '../../../dev/workspace/accounts';
import { customerIdFields } from './support/inputFields';
import { insertRecords, type Records } from './support/insertRecords';
import { callEndpoint, classifyResponse } from './support/requests';
import { startSharedWorkspace } from './support/startSharedWorkspace';

const workspace = await startSharedWorkspace();
const { controls } = workspace.fleet;
const ownDevice = await workspace.findDevice('SRV-DC-01');
const hiddenDevice = await workspace.findDevice('RECEPTION-01');
const customerIds = [ownDevice.customerId];
const hiddenColleague = await workspace.createAccount({
  role: 'technician',
  customerIds: [hiddenDevice.customerId],
});
const missingId = '999999999';

interface Scenario {
  records: Records;
  hiddenIds: Records['ids'];
}

async function hideCustomer(accountOptions: AccountOptions): Promise<Scenario> {
  const caller = await workspace.createAccount(accountOptions);
  const { ids } = await insertRecords(workspace, hiddenDevice, caller);
  await workspace.admin.updateTicket({ id: ids.ticket!, assigneeId: hiddenColleague.id });
  return {
    records: await insertRecords(workspace, ownDevice, caller),
    hiddenIds: { ...ids, assignee: hiddenColleague.id },
  };
}

function hideCustomerInMeshCentral() {
  const { name } = controls.addUser(crypto.randomUUID());
  controls.setGroupRights(name, hiddenDevice.groupFleetId, null);
  return hideCustomer({ role: 'admin', fleetUserName: name });
}

/** Tickets are absent from `hiddenIds`, because they stay with their customer. */
async function moveDeviceAway(): Promise<Scenario> {
  const caller = await workspace.createAccount({ role: 'admin', customerIds });
  const { id: fleetId } = controls.addDevice();
  await workspace.reconcile();
  const movedDevice = await workspace.findDevice((candidate) => candidate.fleetId === fleetId);
  const { ids } = await insertRecords(workspace, movedDevice, caller);
  await caller.getDevice({ id: movedDevice.id });
  controls.updateDevice(fleetId, { groupId: hiddenDevice.groupFleetId });
  await workspace.reconcile();

  const { customer, deviceGroup, assignee, ticket, message, ...hiddenIds } = ids;
  return { records: await insertRecords(workspace, ownDevice, caller), hiddenIds };
}

/** Omits the tables that hold only the state of the caller's own session. */
async function hashTables() {
  const { rows } = await sql`
    select table_name, md5(query_to_xml(format('select * from %I t order by t', table_name), true, true, '')::text)
    from information_schema.tables
    where table_schema = 'public' and table_type = 'BASE TABLE'
      and table_name not in ('sessions', 'access_revisions', 'notification_receipts')
    order by table_name`.execute(workspace.database);
  return rows;
}

describe.for<[string, () => Promise<Scenario>]>([
  ...roles.map((role): [string, () => Promise<Scenario>] => [
    `the role ${role} is limited to one customer`,
    () => hideCustomer({ role, customerIds }),
  ]),
  ['MeshCentral hides a customer from an admin', hideCustomerInMeshCentral],
  ['a device has moved to a hidden customer', moveDeviceAway],
])('when %s', ([, createScenario]) => {
  test('a hidden id gets the answer of a missing one, in every path, body and filter', async () => {
    const { records, hiddenIds } = await createScenario();

    for (const { name, path, idKind } of customerIdFields.filter((field) => hiddenIds[field.idKind!])) {
      const hiddenResponse = await callEndpoint(workspace, name, records, { [path]: hiddenIds[idKind!] });
      const missingResponse = await callEndpoint(workspace, name, records, { [path]: missingId });
      expect.soft(hiddenResponse, `${name} ${path}`).toEqual(missingResponse);
      expect.soft(hiddenResponse.status, `${name} ${path}`).toBeLessThan(500);
    }
  });

  test('no request with a hidden id changes the database', async () => {
    const { records, hiddenIds } = await createScenario();
    const previousHashes = await hashTables();

    for (const { name, path, idKind } of customerIdFields.filter((field) => hiddenIds[field.idKind!])) {
      await callEndpoint(workspace, name, records, { [path]: hiddenIds[idKind!] });
    }

    expect(await hashTables()).toEqual(previousHashes);
  });
});

describe("with the caller's own ids", () => {
  test('every request of the walk is accepted', async () => {
    const { records } = await hideCustomer({ role: 'admin', customerIds });

    for (const { name } of customerIdFields) {
      expect.soft(classifyResponse(await callEndpoint(workspace, name, records)), name).toBe('accepted');
    }
  });

  test('every read of the walk differs from that of a missing id', async () => {
    const { records } = await hideCustomer({ role: 'admin', customerIds });

    for (const { name, path } of customerIdFields.filter((field) => endpoints[field.name].method === 'GET')) {
      const missingResponse = await callEndpoint(workspace, name, records, { [path]: missingId });
      expect
        .soft(await callEndpoint(workspace, name, records), `${name} ${path}`)
        .not.toEqual(missingResponse);
    }
  });
});
