import { saveCode, sendCode } from '../server/src/features/auth/codes';
import { getLatestCode } from '../server/test/support/features/signIn';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function submitSignIn(app: AppDriver, { email, password }: { email: string; password: string }) {
  await app.getField('E-mail').fill(email);
  await app.getField('Password').fill(password);
  await app.getField('Password').press('Enter');
}

test('an untidy address and e-mail sign in, and the session survives a relaunch', async ({
  app,
  workspace,
  gateway,
}) => {
  const { email, password } = workspace.technician;
  await app.getField('Workspace address').fill(` ${gateway.apiUrl.replace('http', 'HTTP')}/ `);
  await app.expectAccessible();
  await app.signIn({ email: ` ${email.toUpperCase()} `, password });

  await app.relaunch();

  await expect(app.getTab('Overview')).toBeVisible();
});

test('an empty form names each missing field and sends nothing', async ({ app, gateway }) => {
  await app.getField('Workspace address').clear();
  await app.pressButton('Sign in');

  await expect(app.page.getByRole('alert')).toHaveText([
    'Enter an address like rmm.example.com',
    'Enter an e-mail address',
    'Enter your password',
  ]);
  expect(gateway.requests).toEqual([]);
});

test('a wrong password is refused and the typed text stays', async ({ app, workspace }) => {
  const { email } = workspace.technician;
  await submitSignIn(app, { email, password: 'not the password' });

  await expect(app.getText('Invalid credentials')).toBeVisible();
  await expect(app.getField('E-mail')).toHaveValue(email);
  await app.expectAccessible();
});

for (const [cause, fault] of [
  ['a dropped connection', { dropsResponse: true }],
  ['a captive portal', { response: { status: 200, body: '<html>Guest Wi-Fi</html>' } }],
] as const) {
  test(`sign-in can be retried after ${cause}`, async ({ app, workspace, gateway }) => {
    gateway.addFault({ request: /login/, ...fault });
    await submitSignIn(app, workspace.technician);
    await expect(app.getText("Can't reach sign-in, retry")).toBeVisible();

    gateway.clearFaults();
    await app.pressButton('Sign in');

    await expect(app.getTab('Overview')).toBeVisible();
  });
}

test('the code step accepts only the latest e-mailed code', async ({ app, workspace }) => {
  await workspace.technician.updateAccountSecurity({ requiresCode: true });
  await submitSignIn(app, workspace.technician);
  await expect(app.getField('Code')).toBeVisible();
  await app.expectAccessible();
  const replacedCode = getLatestCode(workspace.mailSink);
  await app.pressButton('Send a new code');
  await expect(app.getText('New code sent')).toBeVisible();

  await app.getField('Code').fill(replacedCode);
  await app.pressButton('Sign in');
  await expect(app.getText('That code is wrong or no longer works')).toBeVisible();

  await app.getField('Code').fill(getLatestCode(workspace.mailSink).toLowerCase());
  await app.pressButton('Sign in');
  await expect(app.getTab('Overview')).toBeVisible();
});

test('an invited person chooses a password and signs in', async ({ app, workspace }) => {
  const { database, services, viewer, mailSink } = workspace;
  await database.updateTable('accounts').set({ passwordHash: null }).where('id', '=', viewer.id).execute();
  await saveCode(database, await sendCode(services, viewer, 'invitation'));

  await app.pressButton('I have an invitation or reset code');
  await app.getField('Code').fill(getLatestCode(mailSink));
  await app.getField('E-mail').fill(viewer.email);
  await app.getField('New password').fill(crypto.randomUUID());
  await app.expectAccessible();
  await app.pressButton('Set password');
  await expect(app.getText('Your password is set. Sign in to continue.')).toBeVisible();
  await app.pressButton('Sign in');

  await expect(app.getTab('Overview')).toBeVisible();
});

test('a jailbroken phone is warned before a session is created', async ({ app, workspace, gateway }) => {
  const warning = app.getText('This phone looks jailbroken or rooted');
  await app.controlPhone('setJailbroken', true);
  await submitSignIn(app, workspace.technician);
  await expect(warning).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Cancel');
  await expect(warning).toBeHidden();
  expect(gateway.requests).toEqual([]);

  await app.pressButton('Sign in');
  await app.pressButton('Sign in anyway');

  await expect(app.getTab('Overview')).toBeVisible();
});
