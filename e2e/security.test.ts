import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function leaveApp(app: AppDriver, durationMs: number) {
  await app.controlPhone('moveToBackground');
  await app.controlPhone('advanceClock', durationMs);
  await app.controlPhone('moveToForeground');
}

test.beforeEach(({ app, workspace }) => app.signIn(workspace.technician));

test('acceptance 5: after 2 minutes in the background, Unlock appears before any data', async ({ app }) => {
  await app.enableLock();
  await app.controlPhone('setPromptResponse', 'wait');

  await leaveApp(app, 2 * millisecondsInMinute);

  await expect(app.page.getByRole('alertdialog', { name: 'Unlock Handrail' })).toBeVisible();
  await expect(app.getText('Handrail is locked')).toBeVisible();
  await expect(app.page.getByText('Overview')).toHaveCount(0);
  await app.pressButton('Approve');
  await expect(app.getTab('Overview')).toBeVisible();
});

test('acceptance 6: with a duration of 1 day, 25 hours later the app is at Sign-in', async ({
  app,
  workspace,
}) => {
  await app.openMoreItem('Security');
  await app.page.getByRole('radio', { name: '1 day' }).click();
  await app.goBack();
  await app.pressButton('Account');
  await app.pressButton('Sign out');
  await app.pressButton('Sign out this phone');
  await app.signIn(workspace.technician);

  await app.controlPhone('advanceClock', 25 * millisecondsInHour);

  await expect(app.getText('Your sign-in has expired. Sign in again.')).toBeVisible();
  await expect(app.getButton('Sign in')).toBeVisible();
  await app.expectAccessible();
});

test('a relaunch is locked, and a confirmed "Sign out" there returns to Sign-in', async ({ app }) => {
  await app.enableLock();
  await app.controlPhone('setPromptResponse', 'cancel');
  await app.relaunch();
  await expect(app.getButton('Unlock')).toBeEnabled();
  await app.expectAccessible();

  await app.pressButton('Sign out');
  await app.pressButton('Sign out this phone');

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('without a passcode the lock is disabled and explained, until one is set', async ({ app }) => {
  await app.controlPhone('setPasscode', false);
  await app.openMoreItem('Security');
  await expect(app.getText(/^This phone has no passcode/)).toBeVisible();
  await expect(app.getField('App lock')).toBeDisabled();
  await app.expectAccessible();

  await app.controlPhone('setPasscode', true);
  await leaveApp(app, millisecondsInMinute);

  await expect(app.getField('App lock')).toBeEnabled();
});

test('a workspace that starts to require the lock shows no data until it is on', async ({
  app,
  workspace,
}) => {
  await workspace.admin.updateWorkspacePolicy({ requireLock: true });
  await leaveApp(app, millisecondsInMinute);
  await expect(app.getText('Your workspace requires the lock')).toBeVisible();
  await expect(app.page.getByText('Overview')).toHaveCount(0);
  await app.expectAccessible();

  await app.pressButton('Turn on the lock');

  await app.openMoreItem('Security');
  await expect(app.getField('App lock')).toBeChecked();
  await expect(app.getField('App lock')).toBeDisabled();
});
