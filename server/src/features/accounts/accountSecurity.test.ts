import { expect } from 'vitest';
import { createWorkspaceTest, test } from '../../../test/support/fixtures';
import { signIn } from '../../../test/support/features/signIn';

const testWithoutMail = createWorkspaceTest({ hasMail: false });

test('a person sees who requires their code', async ({ workspace: { admin, technician } }) => {
  await admin.updateWorkspacePolicy({ requireCode: true });

  expect(await technician.getAccountSecurity({})).toEqual({
    requiresCode: false,
    isCodeRequiredByWorkspace: true,
    isCodeRequiredByMeshCentral: false,
    canSendMail: true,
  });
});

test('a person switches their code off with their password', async ({ workspace: { technician } }) => {
  await technician.updateAccountSecurity({ requiresCode: true });

  await technician.updateAccountSecurity({ requiresCode: false, currentPassword: technician.password });

  expect((await signIn(technician)).user.id).toBe(technician.id);
});

test.for([undefined, 'wrong'])(
  'the code stays on when the password is %s',
  async (currentPassword, { workspace: { technician } }) => {
    await technician.updateAccountSecurity({ requiresCode: true });

    await expect(
      technician.updateAccountSecurity({ requiresCode: false, currentPassword }),
    ).rejects.toMatchObject({
      errors: [{ field: 'currentPassword' }],
    });
    expect((await technician.getAccountSecurity({})).requiresCode).toBe(true);
  },
);

testWithoutMail(
  'the code cannot be switched on without mail settings',
  async ({ workspace: { technician } }) => {
    await expect(technician.updateAccountSecurity({ requiresCode: true })).rejects.toMatchObject({
      code: 'mailNotConfigured',
    });
    expect(await technician.getAccountSecurity({})).toMatchObject({
      requiresCode: false,
      canSendMail: false,
    });
  },
);

test('the code cannot be switched on while the SMTP server is down', async ({
  workspace: { technician, mailSink },
}) => {
  await mailSink.stop();

  await expect(technician.updateAccountSecurity({ requiresCode: true })).rejects.toMatchObject({
    code: 'mailFailed',
  });
});
