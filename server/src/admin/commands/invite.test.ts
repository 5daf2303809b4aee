import { millisecondsInDay } from 'date-fns/constants';
import { expect } from 'vitest';
import { runWithSimulatedFleet } from '../../../test/support/commandLine';
import { test } from '../../../test/support/fixtures';
import { getLatestCode } from '../../../test/support/features/signIn';
import type { Workspace } from '../../../test/support/workspace';
import { runInvite } from './invite';

const email = 'sam@handrail.example';

function invitePerson(workspace: Workspace, person?: string, options: Parameters<typeof runInvite>[2] = {}) {
  return runWithSimulatedFleet(workspace, (context) => runInvite(context, person, options));
}

function inviteAll(workspace: Workspace) {
  return invitePerson(workspace, undefined, { all: true });
}

async function acceptInvitation({ viewer: client, mailSink }: Workspace) {
  const password = crypto.randomUUID();
  await client.setPassword(
    { email, code: getLatestCode(mailSink), newPassword: password },
    { token: undefined },
  );
  return client.signIn({ email, password });
}

test.for(['Sam', email])('inviting %s leads to a linked account', async (person, { workspace }) => {
  workspace.fleet.controls.addUser('sam', { displayName: 'Sam Ortiz' });

  await invitePerson(workspace, person, { role: 'helpdesk' });

  expect(await acceptInvitation(workspace)).toMatchObject({
    user: { name: 'Sam Ortiz', role: 'helpdesk' },
    isLinked: true,
  });
});

test("the invitation gives the workspace's address", async ({ workspace }) => {
  await invitePerson(workspace, email);

  expect(workspace.mailSink.messages).toMatchObject([
    { to: email, text: expect.stringContaining(`Workspace: ${workspace.apiUrl}`) },
  ]);
});

test('an account that is in use cannot be invited', async ({ workspace }) => {
  const result = await invitePerson(workspace, workspace.admin.email);

  expect(result).toEqual({ exitCode: 1, lines: [expect.stringContaining('reset-password')] });
  expect(workspace.mailSink.messages).toEqual([]);
});

test('an invitation whose mail was refused can be repeated', async ({ workspace }) => {
  workspace.mailSink.setRejection(451);
  expect((await invitePerson(workspace, email, { role: 'viewer' })).exitCode).toBe(1);
  workspace.mailSink.setRejection(null);

  await invitePerson(workspace, email);

  expect((await acceptInvitation(workspace)).user.role).toBe('viewer');
});

test('--all invites those who can be, and says why it skips the others', async ({ workspace }) => {
  const { controls } = workspace.fleet;
  controls.addUser('sam');
  controls.addUser('handrail');
  controls.addUser('former', { locked: true });
  controls.addUser('kiosk', { email: null });
  for (const name of ['day', 'night']) controls.addUser(name, { email: 'shift@handrail.example' });

  const { lines } = await inviteAll(workspace);

  expect(workspace.mailSink.messages).toMatchObject([{ to: email }]);
  expect(lines).toEqual(
    expect.arrayContaining([
      'Skipped admin, who has the account admin@handrail.example (active).',
      'Skipped former, who is locked in MeshCentral.',
      'Skipped kiosk, who has no address in MeshCentral.',
      'Skipped night, who shares an address with another MeshCentral user.',
    ]),
  );
});

test('--all skips someone who has access only to single devices', async ({ workspace }) => {
  const { fleetId } = await workspace.findDevice('ACCOUNTS-01');
  workspace.fleet.controls.addUser('sam', { groupRights: {}, deviceRights: { [fleetId]: ['viewDesktop'] } });

  expect((await inviteAll(workspace)).lines).toContain('Skipped sam, who is in no device group.');
  expect(workspace.mailSink.messages).toEqual([]);
});

test('--all mails a person again only after their code has expired', async ({ workspace }) => {
  workspace.fleet.controls.addUser('sam');
  await inviteAll(workspace);
  await inviteAll(workspace);
  expect(workspace.mailSink.messages).toHaveLength(1);

  workspace.clock.advance(7 * millisecondsInDay);
  await inviteAll(workspace);

  expect(workspace.mailSink.messages).toHaveLength(2);
});

test('--dry-run creates and sends nothing', async ({ workspace }) => {
  const { lines } = await invitePerson(workspace, email, { dryRun: true });

  expect(lines).toEqual([expect.stringContaining(`Would invite ${email}`)]);
  expect(workspace.mailSink.messages).toEqual([]);
  expect(
    await workspace.database.selectFrom('accounts').select('id').where('email', '=', email).execute(),
  ).toEqual([]);
});
