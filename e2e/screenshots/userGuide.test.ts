import { fileURLToPath } from 'node:url';
import type { AppDriver } from '../support/AppDriver';
import { expect } from '../support/fixtures';
import { test } from './seededTest';

// Without background work, no reading or alert changes between two screenshots.
test.use({ workspaceOptions: { fleetSize: 60, hasBackgroundWork: false } });

/** Writes docs/screenshots/`name`.png once `text` shows and nothing is loading. */
async function saveScreenshot(app: AppDriver, name: string, text: string | RegExp) {
  const { page } = app;
  await page.mouse.move(0, 0);
  await expect(app.getText(text).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  // Two equal captures in a row show that layout and animation have ended.
  const path = fileURLToPath(new URL(`../../docs/screenshots/${name}.png`, import.meta.url));
  await expect.poll(async () => (await page.screenshot()).equals(await page.screenshot({ path }))).toBe(true);
}

test('the screens of the user guide', async ({ app, page, workspace }) => {
  test.slow();
  await workspace.technician.addFavorite({ deviceId: (await workspace.findDevice('SRV-DC-01')).id });
  await app.signIn(workspace.technician);
  await app.openRecord('device', (await workspace.findDevice('ACCOUNTS-01')).id);
  await app.pressButton('Connect');
  await expect.poll(async () => (await app.getPhoneState()).openedUrls).toHaveLength(1);
  await app.goBack();
  await saveScreenshot(app, 'overview', /Connected just now/);

  await app.pressButton(/^FRONTDESK-02/);
  await saveScreenshot(app, 'device', 'Volumes');
  await app.pressButton('Actions');
  await saveScreenshot(app, 'actions', 'Shut down');
  await app.pressButton('Reboot');
  await expect(app.getButton('Confirm')).toBeEnabled();
  await saveScreenshot(app, 'confirm', 'Confirm');
  await app.pressButton('Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.getText('History').evaluate((heading) => heading.parentElement?.scrollIntoView());
  await saveScreenshot(app, 'charts', 'Free disk space');
  await app.goBack();

  await app.openTab('Search');
  await app.getField('Search the workspace').fill('print');
  await saveScreenshot(app, 'search', 'Clear print queue');

  await app.openTab('Notifications');
  await saveScreenshot(app, 'notifications', 'Mark all read');

  await app.openMoreItem('Alerts');
  await saveScreenshot(app, 'alerts', 'High RAM usage');
  await app.pressButton(/^High CPU usage/);
  await saveScreenshot(app, 'alert', 'Reboot');
  await app.goBack();
  await app.goBack();

  await app.openMoreItem('Tickets');
  await saveScreenshot(app, 'tickets', /^Shipping labels/);
  await app.pressButton(/^Shipping labels/);
  await saveScreenshot(app, 'ticket', 'Show quoted text');
  await app.goBack();
  await app.goBack();

  await app.openMoreItem('Jobs');
  await app.pressButton(/^Flush DNS.*Failed/);
  await app.pressButton(/Bulk run/);
  await saveScreenshot(app, 'bulk-run', '5 of 5 finished');
  await app.goBack();
  await app.goBack();

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.pressButton(/^Network diagnostic/);
  await saveScreenshot(app, 'job-dark', 'Copy');
});
