import { expect, test } from './support/fixtures';

test.beforeEach(({ app, workspace }) => app.signIn(workspace.technician));

test('the crash screen is accessible', async ({ app, page }) => {
  // More reads this setting while it renders.
  await page.evaluate(
    `void Object.defineProperty(window.phone.ports.settings, 'appVersion', {
      get() { throw new Error('Simulated render failure'); },
    })`,
  );
  await app.openTab('More');

  await expect(app.getButton('Restart')).toBeVisible();
  await app.expectAccessible();
});

test('the storage failure screen is accessible', async ({ app, page }) => {
  await app.controlPhone('killProcess');
  await app.controlPhone('corruptDatabases');
  await app.controlPhone('setDiskFull', true);
  await page.reload();

  await expect(app.getText("Can't open your saved data")).toBeVisible();
  await app.expectAccessible();
});
