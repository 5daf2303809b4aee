import { expect } from 'vitest';
import { getDatabaseEnvironment, getMailEnvironment, runAdmin } from '../../../test/support/commandLine';
import { test } from '../../../test/support/fixtures';

test('policy changes the rules of the running server', async ({ workspace }) => {
  await runAdmin(getMailEnvironment(workspace), [
    'policy',
    '--require-code=ON',
    '--require-lock=yes',
    '--max-sign-in-duration=7 Days',
  ]);

  expect(await workspace.admin.getWorkspacePolicy({})).toEqual({
    requireCode: true,
    requireLock: true,
    maxSignInDays: 7,
  });
});

test('the code requirement can be lifted without mail settings', async ({ workspace }) => {
  await workspace.admin.updateWorkspacePolicy({ requireCode: true });

  await runAdmin(getDatabaseEnvironment(workspace), ['policy', '--require-code', 'off']);

  expect((await workspace.admin.getWorkspacePolicy({})).requireCode).toBe(false);
});
