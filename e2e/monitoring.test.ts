import { expect, test } from './support/fixtures';

test('a workstation is watched for going offline', async ({ app, workspace, page }) => {
  const { id } = await workspace.findDevice('ACCOUNTS-01');
  await app.signIn(workspace.technician);
  await app.openRecord('device', id);
  await page.getByRole('switch', { name: 'Alert when offline' }).check();
  await expect.poll(() => workspace.admin.getDeviceMonitoring({ id })).toMatchObject({ isWatched: true });
});

test('a service is watched from its row, and unwatched from Health', async ({ app, workspace }) => {
  const { id } = await workspace.findDevice('SRV-DC-01');
  await app.signIn(workspace.technician);
  await app.openRecord('device', id);
  await app.openTab('Services');
  await app.getField(/services/i).fill('spooler');
  await app.pressButton(/Print Spooler/);
  await app.pressButton('Watch this service');
  await expect(app.getButton(/Print Spooler.*Watched/)).toBeVisible();

  await app.openTab('Health');
  await app.pressButton('Stop watching Print Spooler');
  await expect(app.getText('Alert when Print Spooler stops')).toBeHidden();
});

test("a device's maintenance is started and ended", async ({ app, workspace }) => {
  const { id } = await workspace.findDevice('SRV-DC-01');
  await app.signIn(workspace.technician);
  await app.openRecord('device', id);
  await app.pressButton(/^Maintenance.*Off/);
  await app.pressButton('1 hour');
  await app.pressButton(/^Maintenance.*Alerts paused until/);
  await app.pressButton('End maintenance');
  await expect(app.getButton(/^Maintenance.*Off/)).toBeVisible();
});

test('an admin saves thresholds after correcting an error, then restores the defaults', async ({
  app,
  workspace,
}) => {
  await app.signIn(workspace.admin);
  await app.openMoreItem('Alert thresholds');
  const cpuWarning = app.getField(/^Warning.*CPU/);
  await cpuWarning.fill('99');
  await app.pressButton('Save');
  await expect(app.getText("Critical can't be lower than warning")).toBeVisible();
  await app.expectAccessible();

  await cpuWarning.fill('80');
  await app.pressButton('Save');
  await expect
    .poll(() => workspace.admin.getThresholds({}))
    .toMatchObject({ thresholds: { cpu: { warning: 80 } } });

  await app.pressButton('Restore the defaults');
  await app.pressButton('Confirm');
  await expect(cpuWarning).toHaveValue('90');
});

test('unsaved thresholds are discarded only after a question', async ({ app, workspace }) => {
  await app.signIn(workspace.admin);
  await app.openMoreItem('Alert thresholds');
  await app.getField(/^Minutes/).fill('10');
  await app.goBack();
  await app.pressButton('Keep editing');
  await expect(app.getField(/^Minutes/)).toHaveValue('10');
  await app.goBack();
  await app.pressButton('Discard');
  await expect(app.getTab('More')).toBeVisible();
});

test("a customer's maintenance shows on its devices", async ({ app, workspace }) => {
  const { id, customerId } = await workspace.findDevice('SRV-DC-01');
  await app.signIn(workspace.technician);
  await app.openRecord('customer', customerId);
  await app.pressButton(/^Maintenance/);
  await app.pressButton('4 hours');
  await expect(app.getText(/^Alerts paused until/)).toBeVisible();
  await app.openRecord('device', id);
  await expect(app.getText('Northwind is in maintenance')).toBeVisible();
});

test('an admin gives a customer its own thresholds', async ({ app, workspace }) => {
  const { customerId } = await workspace.findDevice('SRV-DC-01');
  await app.signIn(workspace.admin);
  await app.openRecord('customer', customerId);
  await app.pressButton(/^Alert thresholds/);
  await app.getField(/^Warning.*CPU/).fill('80');
  await app.pressButton('Save');
  await expect(app.getText('This customer has its own thresholds.')).toBeVisible();
  expect((await workspace.admin.getThresholds({ customerId })).thresholds.cpu.warning).toBe(80);
});
