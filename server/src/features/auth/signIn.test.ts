import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { forwardSignIn, signIn, unauthenticated } from '../../../test/support/features/signIn';
import { disableAccount } from '../accounts/accountStatus';
import { createSession } from './createSession';

test('sign-in returns tokens that open the same profile', async ({ workspace: { helpdesk } }) => {
  const session = await signIn(helpdesk);

  expect(session.user).toEqual({
    id: helpdesk.id,
    name: helpdesk.name,
    email: helpdesk.email,
    role: 'helpdesk',
  });
  expect(session).toMatchObject(await helpdesk.getProfile({}, { token: session.accessToken }));
});

test("the profile lists the role's permissions", async ({ workspace: { helpdesk } }) => {
  const { permissions } = await helpdesk.getProfile({});

  expect(permissions).toContainEqual({ key: 'ticket.update', allowed: true });
  expect(permissions).toContainEqual({ key: 'device.action.reboot', allowed: false });
});

test('an account is linked only while it has an unlocked MeshCentral user', async ({ workspace }) => {
  const unlinked = await workspace.createAccount({ role: 'technician', fleetUserName: null });
  workspace.fleet.controls.updateUser('viewer', { locked: true });
  await workspace.reconcile();

  const profiles = await Promise.all(
    [workspace.admin, unlinked, workspace.viewer].map((account) => account.getProfile({})),
  );
  expect(profiles.map(({ isLinked }) => isLinked)).toEqual([true, false, false]);
});

test('the case of the address and spaces around it are ignored', async ({ workspace: { technician } }) => {
  const session = await signIn(technician, { email: ` ${technician.email.toUpperCase()} ` });

  expect(session.user.id).toBe(technician.id);
});

test('a wrong password, an unknown address and a disabled account get one refusal', async ({ workspace }) => {
  const { apiUrl, technician, viewer } = workspace;
  await disableAccount(workspace.database, viewer.id, new Date());
  const getBody = async (email: string, password: string) =>
    (await forwardSignIn(apiUrl, '192.0.2.1', { email, password })).body;

  const refusal = await getBody(technician.email, 'wrong');

  expect(JSON.parse(refusal)).toMatchObject({ status: 401, code: 'invalidCredentials' });
  expect(await getBody('nobody@handrail.example', 'wrong')).toBe(refusal);
  expect(await getBody(viewer.email, viewer.password)).toBe(refusal);
});

test.for([
  { signInDuration: '1d', days: 1 },
  { signInDuration: undefined, days: 7 },
  { signInDuration: '30d', days: 30 },
] as const)(
  'the duration $signInDuration lasts $days days',
  async ({ signInDuration, days }, { workspace }) => {
    const { signedInAt, expiresAt } = await signIn(workspace.technician, { signInDuration });

    expect(Date.parse(expiresAt) - Date.parse(signedInAt)).toBe(days * millisecondsInDay);
  },
);

test.for(['pollToken', 'refreshToken'] as const)(
  'the %s is not an access token',
  async (name, { workspace: { technician } }) => {
    const session = await signIn(technician);

    await expect(technician.getProfile({}, { token: session[name] })).rejects.toMatchObject(unauthenticated);
  },
);

test('the 101st session ends the least recently active one', async ({ workspace }) => {
  const { technician, database, clock } = workspace;
  for (const index of range(99)) {
    await createSession(database, {
      accountId: technician.id,
      phoneName: `Phone ${index}`,
      now: clock.getTime(),
      days: 1,
    });
  }

  const { accessToken } = await signIn(technician);

  expect((await technician.listSessions({}, { token: accessToken })).items).toHaveLength(100);
  await expect(technician.getProfile({})).rejects.toMatchObject(unauthenticated);
});

test('refused and accepted sign-ins are audited with their address', async ({ workspace }) => {
  const { id, email, password } = workspace.technician;
  await forwardSignIn(workspace.apiUrl, '192.0.2.1', { email, password: 'wrong' });
  await forwardSignIn(workspace.apiUrl, '192.0.2.2', { email, password, phoneName: 'Pixel 9' });

  const entries = workspace.database
    .selectFrom('auditEntries')
    .selectAll()
    .where('targetType', '=', 'account')
    .orderBy('id');
  expect(await entries.execute()).toMatchObject([
    { action: 'session.refuse', actorId: null, targetId: id, details: { ipAddress: '192.0.2.1' } },
    { action: 'session.create', actorId: id, details: { ipAddress: '192.0.2.2', phoneName: 'Pixel 9' } },
  ]);
});
