import { seedReadings } from '../dev/seed/seedReadings';
import { checkDevice } from '../server/src/features/readings/checkDevice';
import { buildDiskHealth } from '../server/test/support/features/raiseAlert';
import { expect, test } from './support/fixtures';

test("Health shows a device's current readings, volumes and system details", async ({ app, workspace }) => {
  const { id, fleetId, ipAddress, signedInUser } = await workspace.findDevice('ACCOUNTS-01');
  workspace.fleet.controls.setHealth(fleetId, { cpuPct: 37, ramPct: null, ...buildDiskHealth(69) });
  await app.signIn(workspace.technician);
  await app.openRecord('device', id);

  for (const text of [
    '37%',
    'Unknown',
    '69 GB free of 100 GB',
    /^\d+d( \d+h)?$/,
    ipAddress!,
    signedInUser!,
  ]) {
    await expect(app.getText(text).first()).toBeVisible();
  }
  await app.expectAccessible();
});

test("a Mac's RAM is explained, and has no thresholds", async ({ app, workspace, page }) => {
  const { id, fleetId } = await workspace.findDevice('MAC-DESIGN-01');
  workspace.fleet.controls.setHealth(fleetId, { ramPct: 99 });
  await app.signIn(workspace.technician);
  await app.openRecord('device', id);

  await expect(app.getText('Includes the file cache, so a high figure is normal.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^CPU chart/ }).locator('..')).toContainText('Warning');
  await expect(page.getByRole('img', { name: /^RAM chart/ }).locator('..')).not.toContainText('Warning');
});

test('the chart of the week shows a disk filling up, and a touch gives an earlier value', async ({
  app,
  workspace,
  page,
}) => {
  const device = await workspace.findDevice('SRV-FILES-01');
  await seedReadings({ ...workspace, accounts: workspace, devices: [device] });
  await app.signIn(workspace.technician);
  await app.openRecord('device', device.id);

  await page.getByRole('radio', { name: '7 days' }).click();
  const chart = page.getByRole('img', { name: /^Free disk space chart: from 3% to [3-7]\d%/ });
  await chart.click({ position: { x: 20, y: 40 } });
  await expect(chart.locator('..')).toContainText(/^Free disk space\w+ \d+, \d+:\d\d [AP]M[3-7]\d%/);
});

test('the last readings stay readable offline after a relaunch', async ({ app, workspace, page }) => {
  const { id, fleetId } = await workspace.findDevice('ACCOUNTS-01');
  workspace.fleet.controls.setHealth(fleetId, buildDiskHealth(69));
  await app.signIn(workspace.technician);
  await app.openRecord('device', id);
  await expect(app.getText('69 GB free of 100 GB')).toBeVisible();
  await app.goBack();
  await expect(app.getTab('Overview')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await app.relaunch();
  await expect(app.getTab('Overview')).toBeVisible();
  await app.openRecord('device', id);
  await expect(app.getText('69 GB free of 100 GB')).toBeVisible();
});

test("an alert about one volume does not chart a fuller one's readings", async ({ app, workspace, page }) => {
  const { id: deviceId, fleetId } = await workspace.findDevice('SRV-DC-01');
  const volumes = [
    { name: 'C:', totalBytes: 100 * 2 ** 30, freeBytes: 9 * 2 ** 30 },
    { name: 'E:', totalBytes: 100 * 2 ** 30, freeBytes: 1 * 2 ** 30 },
  ];
  workspace.fleet.controls.setHealth(fleetId, { volumes });
  await checkDevice(workspace.services, { deviceId });
  const { items } = await workspace.admin.listAlerts({ deviceId });
  await app.signIn(workspace.technician);
  await app.openRecord('alert', items.find(({ subject }) => subject === 'C:')!.id);

  await expect(app.getText('9 GB free of 100 GB')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Free disk space chart/ })).toHaveCount(0);
});
