import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { getLatestCode, signIn, unauthenticated } from '../../../test/support/features/signIn';
import type { Workspace } from '../../../test/support/workspace';
import { saveCode, sendCode } from '../auth/codes';

const newPassword = crypto.randomUUID();
const invalidCode = { status: 401, code: 'invalidCode' };

async function mailResetCode({ services, technician, mailSink }: Workspace) {
  await saveCode(services.database, await sendCode(services, technician, 'passwordReset'));
  return { email: technician.email, code: getLatestCode(mailSink), newPassword };
}

test('a changed password replaces the old one', async ({ workspace: { viewer } }) => {
  await viewer.changePassword({ currentPassword: viewer.password, newPassword });

  await expect(signIn(viewer)).rejects.toMatchObject({ code: 'invalidCredentials' });
  expect((await signIn(viewer, { password: newPassword })).user.id).toBe(viewer.id);
});

test("a password change signs out only the person's other phones", async ({
  workspace: { technician, admin },
}) => {
  await signIn(technician);

  await technician.changePassword({ currentPassword: technician.password, newPassword });

  expect((await technician.listSessions({})).items).toMatchObject([{ isCurrent: true }]);
  expect((await admin.listSessions({})).items).toHaveLength(1);
});

test('a wrong current password is a field error, not a sign-out', async ({ workspace: { technician } }) => {
  await expect(technician.changePassword({ currentPassword: 'wrong', newPassword })).rejects.toMatchObject({
    status: 400,
    errors: [{ field: 'currentPassword', message: 'Wrong password' }],
  });
});

test('guesses at the current password are limited', async ({ workspace: { technician } }) => {
  await Promise.allSettled(
    range(10).map(() => technician.changePassword({ currentPassword: 'wrong', newPassword })),
  );

  await expect(
    technician.changePassword({ currentPassword: technician.password, newPassword }),
  ).rejects.toMatchObject({ status: 429 });
});

test('a short password is refused', async ({ workspace: { technician } }) => {
  await expect(
    technician.changePassword({ currentPassword: technician.password, newPassword: 'elevenchars' }),
  ).rejects.toMatchObject({
    errors: [{ field: 'newPassword', message: 'Use at least 12 characters' }],
  });
});

test('an accented password matches however the keyboard encodes it', async ({
  workspace: { technician },
}) => {
  const password = `é${newPassword}`;
  await technician.changePassword({
    currentPassword: technician.password,
    newPassword: password.normalize('NFC'),
  });

  expect((await signIn(technician, { password: password.normalize('NFD') })).user.id).toBe(technician.id);
});

test('a password set with a code signs out every phone', async ({ workspace }) => {
  await workspace.technician.setPassword(await mailResetCode(workspace));

  await expect(workspace.technician.getProfile({})).rejects.toMatchObject(unauthenticated);
});

test('a person who used up their guesses can sign in right after a reset', async ({ workspace }) => {
  const { technician } = workspace;
  await Promise.allSettled(range(11).map(() => signIn(technician, { password: 'forgotten' })));

  await technician.setPassword(await mailResetCode(workspace));

  expect((await signIn(technician, { password: newPassword })).user.id).toBe(technician.id);
});

test('a reset code works once', async ({ workspace }) => {
  const input = await mailResetCode(workspace);
  await workspace.technician.setPassword(input);

  await expect(workspace.technician.setPassword(input)).rejects.toMatchObject(invalidCode);
});

test('a reset code expires after a day', async ({ workspace }) => {
  const input = await mailResetCode(workspace);
  workspace.clock.advance(millisecondsInDay);

  await expect(workspace.technician.setPassword(input)).rejects.toMatchObject(invalidCode);
});

test('five wrong tries void a reset code', async ({ workspace }) => {
  const input = await mailResetCode(workspace);
  await Promise.allSettled(range(5).map(() => workspace.technician.setPassword({ ...input, code: 'wrong' })));

  await expect(workspace.technician.setPassword(input)).rejects.toMatchObject(invalidCode);
});

test.for(['admin@handrail.example', 'nobody@handrail.example'])(
  "a technician's reset code does not work for %s",
  async (email, { workspace }) => {
    const input = await mailResetCode(workspace);

    await expect(workspace.technician.setPassword({ ...input, email })).rejects.toMatchObject(invalidCode);
  },
);
