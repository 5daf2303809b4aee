import { expect, test } from './support/fixtures';

test.use({ workspaceOptions: { fleetSize: 11 } });

test('a bulk run names its customers and skipped devices, then shows failures first', async ({
  app,
  workspace,
}) => {
  const { controls } = workspace.fleet;
  controls.setConsent(controls.findGroup('Contoso Legal').id, 'denied');
  await app.signIn(workspace.technician);
  await app.openMoreItem('Devices');
  await app.pressButton('Select');
  for (const name of ['ACCOUNTS-01', 'LT-SALES-01', 'MAC-DESIGN-01', 'RECEPTION-01']) {
    await app.page.getByRole('checkbox', { name }).click();
  }
  await app.pressButton('Run action');
  await app.pressButton('Flush DNS');
  await expect(app.page.getByRole('dialog')).toContainText(
    /Runs on3 devices.*Contoso Legal \(1\), Northwind \(2\).*will be skippedLT-SALES-01 · NorthwindThe device is offline/,
  );
  await app.expectAccessible();

  await app.pressButton('Confirm');
  await expect(app.getText('3 of 3 finished')).toBeVisible();
  const failedRow = await app.getButton(/^RECEPTION-01.*didn't allow it.*Failed/).boundingBox();
  const succeededRow = await app.getButton(/^ACCOUNTS-01.*Succeeded/).boundingBox();
  expect(failedRow!.y).toBeLessThan(succeededRow!.y);
  expect((await app.getPhoneState()).prompts).toHaveLength(1);
  await app.expectAccessible();
});

test('the rest of a bulk run is cancelled', async ({ app, workspace }) => {
  const { controls } = workspace.fleet;
  controls.setConsent(controls.findGroup('Contoso Legal').id, 'pending');
  const devices = await Promise.all(['ACCOUNTS-01', 'RECEPTION-01'].map(workspace.findDevice));
  const batch = await workspace.technician.createBatch({
    deviceIds: devices.map(({ id }) => id),
    actionKey: 'flushDns',
  });
  await app.signIn(workspace.technician);
  await app.openRecord('batch', batch.id);
  await expect(app.getText('1 of 2 finished')).toBeVisible();
  await expect(app.getButton(/^RECEPTION-01.*Waiting for consent/)).toBeVisible();

  await app.pressButton('Cancel the rest');
  await app.pressButton('Stop them');
  await expect(app.getButton(/^RECEPTION-01.*Nothing ran.*Cancelled/)).toBeVisible();
  await expect(app.getButton('Cancel the rest')).toHaveCount(0);
});

test('the header button selects every listed device, then none', async ({ app, workspace }) => {
  await app.signIn(workspace.technician);
  await app.openMoreItem('Devices');
  await app.pressButton('Select');

  await app.pressButton('Select 11');
  await expect(app.getText('11 selected')).toBeVisible();
  await app.pressButton('Deselect all');
  await expect(app.getText('0 selected')).toBeVisible();
});
