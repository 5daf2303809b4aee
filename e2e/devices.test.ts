import { expect, test } from './support/fixtures';

test.beforeEach(({ app, workspace }) => app.signIn(workspace.technician));

test('an inventory value is copied with a tap', async ({ app, workspace }) => {
  const device = await workspace.findDevice('SRV-DC-01');
  const { items } = await workspace.technician.listInventory({ id: device.id });
  const serialNumber = items.find(({ label }) => /serial/i.test(label))!.value;
  await app.openRecord('device', device.id);
  await app.openTab('Inventory');
  await app.getText(serialNumber).click();

  expect((await app.getPhoneState()).clipboardText).toBe(serialNumber);
  await app.expectAccessible();
});

test('thousands of programs are virtualized and can be filtered', async ({ app, page, workspace }) => {
  const device = await workspace.findDevice('SRV-BUILD-01');
  const { items } = await workspace.technician.listSoftware({ id: device.id });
  await app.openRecord('device', device.id);
  await app.openTab('Software');
  await expect(app.getText(items[0].name)).toBeVisible();
  expect(await page.locator('div').count()).toBeLessThan(items.length);

  await app.getField('Filter software').fill(` ${items.at(-1)!.name.toUpperCase()} `);
  await expect(app.getText(items.at(-1)!.name)).toBeVisible();
  await expect(app.getText(items[0].name)).toBeHidden();
  await app.expectAccessible();
});

test('a stopped service is started from its row', async ({ app, workspace }) => {
  await app.openRecord('device', (await workspace.findDevice('SRV-PRINT-01')).id);
  await app.openTab('Services');
  await app.getField('Filter services').fill('spool');
  await app.expectAccessible();
  await app.pressButton(/Print Spooler.*Stopped/);
  await app.getText('Start service').click();
  await app.pressButton('Confirm');
  await expect(app.getText('Succeeded').first()).toBeVisible();

  await app.goBack();
  await expect(app.getButton(/Print Spooler.*Running/)).toBeVisible();
});

test('the heaviest process is listed first and can be ended', async ({ app, workspace }) => {
  await app.openRecord('device', (await workspace.findDevice('FRONTDESK-02')).id);
  await app.pressButton('Processes');
  await expect(app.getButton(/PID/).first()).toContainText('SearchIndexer.exe');
  await app.expectAccessible();
  await app.pressButton(/PID 7312/);
  await app.getText('End process').click();
  await app.pressButton('Confirm');
  await expect(app.getText('Succeeded').first()).toBeVisible();

  await app.goBack();
  await expect(app.getButton(/PID/).first()).toBeVisible();
  await expect(app.getButton(/PID 7312/)).toBeHidden();
});

test("a device's timeline opens the job that it lists", async ({ app, workspace }) => {
  const device = await workspace.findDevice('SRV-DC-01');
  await workspace.admin.runAction({ id: device.id, actionKey: 'flushDns' });
  await app.openRecord('device', device.id);
  await app.pressButton('Timeline');
  await expect(app.getButton(/^Flush DNS/)).toBeVisible();
  await app.expectAccessible();

  await app.pressButton(/^Flush DNS/);
  await expect(app.getText(/Exit code/i)).toBeVisible();
});

test('a server error offers a retry', async ({ app, gateway, workspace }) => {
  const problem = { title: 'Error', status: 500, code: 'internalError', detail: 'The server failed' };
  gateway.addFault({ request: /\/services/, response: { status: 500, body: JSON.stringify(problem) } });
  await app.openRecord('device', (await workspace.findDevice('SRV-PRINT-01')).id);
  await app.openTab('Services');
  await expect(app.getText('The server failed')).toBeVisible();

  gateway.clearFaults();
  await app.pressButton('Retry');
  await expect(app.getText('Running').first()).toBeVisible();
});

test('Processes is disabled for an offline device, with the reason', async ({ app, workspace }) => {
  await app.openRecord('device', (await workspace.findDevice('LT-SALES-01')).id);

  await expect(app.getButton(/^Processes.*The device is offline/)).toBeDisabled();
});

test('on a small screen, a count opens its list with the checked filter in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.pressButton(/^\d+ Online$/);

  await expect(page.getByRole('radio', { name: 'Online', checked: true })).toBeInViewport({ ratio: 0.9 });
});

test('the header names the device while its summary is scrolled away', async ({ app, page, workspace }) => {
  const headings = page.getByRole('heading', { name: 'SRV-DC-01' });
  await app.openRecord('device', (await workspace.findDevice('SRV-DC-01')).id);
  await expect(app.getText('Volumes')).toBeVisible();
  await expect(headings).toHaveCount(1);

  await app.getText('Monitoring').scrollIntoViewIfNeeded();
  await expect(headings).toHaveCount(2);

  await app.openTab('Inventory');
  await expect(page.getByRole('heading', { name: 'Device', exact: true })).toBeVisible();
});
