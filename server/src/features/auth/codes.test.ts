import { millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createWorkspaceTest, test } from '../../../test/support/fixtures';
import { getLatestCode, signIn } from '../../../test/support/features/signIn';
import type { Workspace } from '../../../test/support/workspace';

const testWithoutMail = createWorkspaceTest({ hasMail: false });
const codeRequired = { status: 401, code: 'codeRequired' };
const invalidCode = { status: 401, code: 'invalidCode' };

async function giveSecondFactor({ fleet, reconcile }: Workspace) {
  fleet.controls.updateUser('technician', { hasSecondFactor: true });
  await reconcile();
}

async function requestCode({ technician, mailSink }: Workspace, account = technician) {
  await account.updateAccountSecurity({ requiresCode: true });
  await expect(signIn(account)).rejects.toMatchObject(codeRequired);
  return getLatestCode(mailSink);
}

test('the code goes to the person and completes their sign-in', async ({ workspace }) => {
  const { technician, mailSink } = workspace;
  const code = await requestCode(workspace);

  expect(mailSink.messages).toMatchObject([{ to: technician.email, subject: 'Your Handrail sign-in code' }]);
  expect((await signIn(technician, { code })).user.id).toBe(technician.id);
});

test('a second factor in MeshCentral requires a code that the person cannot switch off', async ({
  workspace,
}) => {
  const { technician } = workspace;
  await giveSecondFactor(workspace);

  await technician.updateAccountSecurity({ requiresCode: false, currentPassword: technician.password });

  await expect(signIn(technician)).rejects.toMatchObject(codeRequired);
});

test.for([
  { form: 'in lower case', retypeCode: (code: string) => code.toLowerCase() },
  { form: 'without its dash', retypeCode: (code: string) => code.replace('-', '') },
  { form: 'with spaces and an en dash', retypeCode: (code: string) => ` ${code.replace('-', ' – ')}\n` },
])('a code typed $form works', async ({ retypeCode }, { workspace }) => {
  const code = retypeCode(await requestCode(workspace));

  expect((await signIn(workspace.technician, { code })).user.id).toBe(workspace.technician.id);
});

test('a code works once, also in a race', async ({ workspace }) => {
  const code = await requestCode(workspace);

  const results = await Promise.allSettled(range(5).map(() => signIn(workspace.technician, { code })));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code expires after 10 minutes', async ({ workspace }) => {
  const code = await requestCode(workspace);
  workspace.clock.advance(10 * millisecondsInMinute);

  await expect(signIn(workspace.technician, { code })).rejects.toMatchObject(invalidCode);
});

test.for([
  { wrongCount: 4, status: 'fulfilled' },
  { wrongCount: 5, status: 'rejected' },
])(
  'after $wrongCount wrong codes the right one is $status',
  async ({ wrongCount, status }, { workspace }) => {
    const code = await requestCode(workspace);
    await Promise.allSettled(range(wrongCount).map(() => signIn(workspace.technician, { code: 'wrong' })));

    expect(await Promise.allSettled([signIn(workspace.technician, { code })])).toMatchObject([{ status }]);
  },
);

test('a new code replaces the earlier one', async ({ workspace }) => {
  const code = await requestCode(workspace);
  await requestCode(workspace);

  await expect(signIn(workspace.technician, { code })).rejects.toMatchObject(invalidCode);
});

test('requests for codes count as guesses', async ({ workspace }) => {
  await workspace.technician.updateAccountSecurity({ requiresCode: true });

  await Promise.allSettled(range(15).map(() => signIn(workspace.technician)));

  expect(workspace.mailSink.messages).toHaveLength(10);
});

test("a colleague's code does not work", async ({ workspace }) => {
  await requestCode(workspace);
  const code = await requestCode(workspace, workspace.viewer);

  await expect(signIn(workspace.technician, { code })).rejects.toMatchObject(invalidCode);
});

test('a code does not replace the password', async ({ workspace }) => {
  const code = await requestCode(workspace);

  await expect(signIn(workspace.technician, { code, password: 'wrong' })).rejects.toMatchObject({
    code: 'invalidCredentials',
  });
});

test('a sign-in code cannot set a password', async ({ workspace }) => {
  const { technician } = workspace;
  const code = await requestCode(workspace);

  await expect(
    technician.setPassword({ email: technician.email, code, newPassword: crypto.randomUUID() }),
  ).rejects.toMatchObject(invalidCode);
});

test('a wrong password sends no code', async ({ workspace }) => {
  await giveSecondFactor(workspace);

  await expect(signIn(workspace.technician, { password: 'wrong' })).rejects.toMatchObject({
    code: 'invalidCredentials',
  });
  expect(workspace.mailSink.messages).toEqual([]);
});

test('sign-in says so when the SMTP server refuses the code', async ({ workspace }) => {
  await giveSecondFactor(workspace);
  workspace.mailSink.setRejection(550);

  await expect(signIn(workspace.technician)).rejects.toMatchObject({ status: 502, code: 'mailFailed' });
});

testWithoutMail(
  'without mail settings, a person who needs a code is refused with that reason',
  async ({ workspace }) => {
    await giveSecondFactor(workspace);

    await expect(signIn(workspace.technician)).rejects.toMatchObject({
      status: 409,
      code: 'mailNotConfigured',
    });
  },
);

test('no password, code or token reaches the database or the log', async ({ workspace }) => {
  const { technician, database, logs } = workspace;
  const session = await signIn(technician, { code: await requestCode(workspace) });
  const tokens = await technician.refreshTokens({ refreshToken: session.refreshToken });
  const unusedCode = await requestCode(workspace);

  const { rows } = await sql<{
    dump: string;
  }>`select database_to_xml(false, false, '')::text as dump`.execute(database);
  const storedText = rows[0]!.dump + logs.join();

  expect(storedText).toContain(technician.email);
  const secrets = [
    ...[technician.password, unusedCode, unusedCode.replace('-', ''), session.pollToken],
    ...[session, tokens].flatMap(({ accessToken, refreshToken }) => [
      accessToken,
      ...refreshToken.split('.'),
    ]),
  ];
  expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
});
