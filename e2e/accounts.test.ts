import { signIn } from '../server/test/support/features/signIn';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function expectWiped(app: AppDriver) {
  await expect(app.getButton('Sign in')).toBeVisible();
  await expect
    .poll(async () => {
      const { secureItems, databaseKeyHashes, isBackgroundTaskRegistered } = await app.getPhoneState();
      return { secureItems, databaseKeyHashes, isBackgroundTaskRegistered };
    })
    .toEqual({ secureItems: {}, databaseKeyHashes: {}, isBackgroundTaskRegistered: false });
}

test('signing out offline leaves nothing on the phone', async ({ app, workspace }) => {
  await app.signIn(workspace.technician);
  await app.controlPhone('setNetworkConnected', false);
  await app.openMoreItem('Account');
  await expect(app.getText(workspace.technician.email)).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Sign out');
  await app.pressButton('Sign out this phone');

  await expectWiped(app);
});

test('a lost phone is signed out from another, and wipes itself at its next contact', async ({
  app,
  workspace,
  browser,
}) => {
  const lostPhone = new AppDriver(await browser.newPage());
  await lostPhone.page.goto(app.page.url());
  await lostPhone.signIn(workspace.technician);
  await lostPhone.controlPhone('setNetworkConnected', false);
  await app.signIn(workspace.technician);
  await app.openMoreItem('Account');
  await expect(app.getText('This phone')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Sign out Simulated iPhone');
  await app.pressButton('Sign out that phone');
  await expect(app.getText('Simulated iPhone')).toHaveCount(1);
  await lostPhone.controlPhone('setNetworkConnected', true);

  await expect(lostPhone.getText(/^This phone was signed out/)).toBeVisible();
  await expectWiped(lostPhone);
  await lostPhone.page.close();
});

test('changing the password needs the current one', async ({ app, workspace }) => {
  const { technician } = workspace;
  const newPassword = crypto.randomUUID();
  await app.signIn(technician);
  await app.openMoreItem('Account');
  await app.pressButton('Change password');
  await app.getField('Current password').fill('not the password');
  await app.getField('New password').fill(newPassword);
  await app.getField('Repeat new password').fill(newPassword);
  await app.pressButton('Save password');
  await expect(app.getText('Wrong password')).toBeVisible();
  await app.expectAccessible();

  await app.getField('Current password').fill(technician.password);
  await app.pressButton('Save password');

  await expect(app.getText('Signed-in phones')).toBeVisible();
  await expect(signIn(technician, { password: newPassword })).resolves.toHaveProperty('accessToken');
});

test('the sign-in code turns on with a tap, and off only with the password', async ({ app, workspace }) => {
  const { technician } = workspace;
  await app.signIn(technician);
  await app.openMoreItem('Account');
  await app.getField('Sign-in code').click();
  await expect(app.getField('Sign-in code')).toBeChecked();

  await app.getField('Sign-in code').click();
  await app.getField('Current password').fill(technician.password);
  await app.expectAccessible();
  await app.pressButton('Turn off');

  await expect(app.getField('Sign-in code')).not.toBeChecked();
  expect(await technician.getAccountSecurity({})).toMatchObject({ requiresCode: false });
});

test('a failed list of phones can be retried', async ({ app, workspace, gateway }) => {
  const problem = {
    title: 'Unavailable',
    status: 503,
    code: 'databaseUnavailable',
    detail: 'Try again soon',
  };
  gateway.addFault({ request: /sessions/, response: { status: 503, body: JSON.stringify(problem) } });
  await app.signIn(workspace.technician);
  await app.openMoreItem('Account');
  await expect(app.getText('Try again soon')).toBeVisible();

  gateway.clearFaults();
  await app.pressButton('Retry');

  await expect(app.getText('This phone')).toBeVisible();
});

test("an admin's limit on the sign-in duration applies to Security", async ({ app, workspace }) => {
  await app.signIn(workspace.admin);
  await app.openMoreItem('Workspace policy');
  await app.page.getByRole('radio', { name: '1 day' }).click();
  await app.expectAccessible();
  await app.pressButton('Save policy');
  await expect(app.getText('Policy saved')).toBeVisible();

  await app.goBack();
  await app.pressButton('Security');

  await expect(app.page.getByRole('radio', { name: '1 day' })).toBeChecked();
  await expect(app.page.getByRole('radio', { name: '7 days' })).toBeDisabled();
});

test('in the demo, Account offers only the way to Sign-in', async ({ app, gateway }) => {
  await app.pressButton('Explore demo');
  await app.openMoreItem('Account');
  await expect(app.getText("You're exploring the demo")).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Go to sign-in');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect(gateway.requests).toEqual([]);
});
