import { expect } from 'vitest';
import {
  getDatabaseEnvironment,
  getUnreachableFleetEnvironment,
  runAdmin,
  runWithSimulatedFleet,
} from '../../../test/support/commandLine';
import { test } from '../../../test/support/fixtures';
import { insertTicket } from '../../../test/support/records';
import { getFleetStatus } from '../../features/mirror/fleetStatus';
import { runLink } from './accounts';

test('create refuses an address that has an account', async ({ workspace }) => {
  const result = await runAdmin(
    getDatabaseEnvironment(workspace),
    ['create', workspace.viewer.email.toUpperCase()],
    crypto.randomUUID(),
  );

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already has that address') });
});

test('create refuses a short password', async ({ workspace }) => {
  const result = await runAdmin(
    getDatabaseEnvironment(workspace),
    ['create', 'sam@handrail.example'],
    'short',
  );

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('at least 12 characters') });
});

test('list shows a later account as a technician with its customers', async ({ workspace }) => {
  const environment = getDatabaseEnvironment(workspace);
  await runAdmin(
    environment,
    ['create', 'sam@handrail.example', '--name', 'Sam', '--customers', 'Northwind'],
    crypto.randomUUID(),
  );

  const { stdout } = await runAdmin(environment, ['list', '--json']);

  expect(JSON.parse(stdout)).toContainEqual(
    expect.objectContaining({ name: 'Sam', role: 'technician', status: 'active', customers: ['Northwind'] }),
  );
});

test('a new role and customers, typed in any case, apply to the next request', async ({ workspace }) => {
  const { technician } = workspace;
  await technician.getProfile({});

  await runAdmin(getDatabaseEnvironment(workspace), [
    'set',
    technician.email,
    '--role',
    ' Viewer',
    '--customers',
    'contoso  LEGAL',
    'northwind',
  ]);

  expect((await technician.getProfile({})).user.role).toBe('viewer');
  expect((await technician.listCustomers({})).items).toMatchObject([
    { name: 'Contoso Legal' },
    { name: 'Northwind' },
  ]);
});

test.for([
  { option: '--role=viewer', keptSubjects: [] },
  { option: '--customers=Northwind', keptSubjects: ['SRV-DC-01'] },
])(
  'set $option unassigns the tickets that the person can no longer work on',
  async ({ option, keptSubjects }, { workspace }) => {
    const { id: assigneeId, email } = workspace.technician;
    for (const subject of ['SRV-DC-01', 'RECEPTION-01']) {
      await insertTicket(workspace, await workspace.findDevice(subject), { subject, assigneeId });
    }

    await runAdmin(getDatabaseEnvironment(workspace), ['set', email, option]);

    const { items } = await workspace.admin.listTickets({ assigneeId });
    expect(items.map(({ subject }) => subject)).toEqual(keptSubjects);
  },
);

test('--all-customers removes the limit', async ({ workspace }) => {
  const { helpdesk, technician } = workspace;

  await runAdmin(getDatabaseEnvironment(workspace), ['set', helpdesk.email, '--all-customers']);

  expect((await helpdesk.listCustomers({})).items).toHaveLength(
    (await technician.listCustomers({})).items.length,
  );
});

test('an unknown customer changes nothing and suggests similar names', async ({ workspace }) => {
  const { viewer } = workspace;

  const result = await runAdmin(getDatabaseEnvironment(workspace), [
    'set',
    viewer.email,
    '--role',
    'admin',
    '--customers',
    'contoso',
  ]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Contoso Legal') });
  expect((await viewer.getProfile({})).user.role).toBe('viewer');
});

test('an unlinked account sees no devices', async ({ workspace }) => {
  await runAdmin(getDatabaseEnvironment(workspace), ['unlink', workspace.admin.email]);

  expect((await workspace.admin.listDevices({})).items).toEqual([]);
});

test.for([' SAM ', 'Sam@handrail.example'])(
  'link finds the MeshCentral user "%s"',
  async (user, { workspace }) => {
    const account = await workspace.createAccount({ role: 'technician', fleetUserName: null });
    workspace.fleet.controls.addUser('sam');

    await runWithSimulatedFleet(workspace, (context) => runLink(context, account.email, user));

    expect((await account.listDevices({})).items).not.toEqual([]);
  },
);

test('a wrong MeshCentral address in the shell does not mark the fleet as unreachable', async ({
  workspace,
}) => {
  const environment = { ...getDatabaseEnvironment(workspace), ...(await getUnreachableFleetEnvironment()) };

  const result = await runAdmin(environment, ['link', workspace.viewer.email, 'admin']);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Cannot read the users of MeshCentral'),
  });
  expect((await getFleetStatus(workspace)).reachable).toBe(true);
});
