import { millisecondsInDay } from 'date-fns/constants';
import { expect } from 'vitest';
import { createWorkspaceTest, test } from '../../../test/support/fixtures';
import { signIn, unauthenticated } from '../../../test/support/features/signIn';

const testWithoutMail = createWorkspaceTest({ hasMail: false });

test('only an admin changes the policy', async ({ workspace: { technician } }) => {
  await expect(technician.updateWorkspacePolicy({ requireLock: true })).rejects.toMatchObject({
    status: 403,
  });
});

test("separate changes add up in everybody's profile", async ({ workspace: { admin, viewer } }) => {
  await admin.updateWorkspacePolicy({ requireLock: true });
  await admin.updateWorkspacePolicy({ maxSignInDuration: '7d' });

  expect((await viewer.getProfile({})).policy).toEqual({ requireLock: true, maxSignInDays: 7 });
});

test('the workspace can require a code of everybody', async ({ workspace: { admin, viewer } }) => {
  await admin.updateWorkspacePolicy({ requireCode: true });

  await expect(signIn(viewer)).rejects.toMatchObject({ code: 'codeRequired' });
});

test('the cap overrides a longer duration at sign-in', async ({ workspace: { admin, technician } }) => {
  await admin.updateWorkspacePolicy({ maxSignInDuration: '1d' });

  const { signedInAt, expiresAt } = await signIn(technician, { signInDuration: '30d' });

  expect(Date.parse(expiresAt) - Date.parse(signedInAt)).toBe(millisecondsInDay);
});

test('a lower cap shortens existing sessions for good', async ({
  workspace: { admin, technician, clock },
}) => {
  const { refreshToken } = await signIn(technician, { signInDuration: '30d' });

  await admin.updateWorkspacePolicy({ maxSignInDuration: '1d' });
  await admin.updateWorkspacePolicy({ maxSignInDuration: '30d' });
  clock.advance(millisecondsInDay);

  await expect(technician.refreshTokens({ refreshToken })).rejects.toMatchObject(unauthenticated);
});

testWithoutMail('a code cannot be required without mail settings', async ({ workspace: { admin } }) => {
  await expect(admin.updateWorkspacePolicy({ requireCode: true })).rejects.toMatchObject({
    code: 'mailNotConfigured',
  });
  expect((await admin.getWorkspacePolicy({})).requireCode).toBe(false);
});
