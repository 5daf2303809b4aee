import { buildDiskHealth, raiseAlert } from '../server/test/support/features/raiseAlert';
import { expect, test } from './support/fixtures';

// These devices have no fault, so the only alerts are those that a test raises.
test.use({ workspaceOptions: { fleetSize: 11 } });

test('acceptance 9: an acknowledged alert shows so in the list and after a refresh', async ({
  app,
  workspace,
  page,
}) => {
  const { id } = await raiseAlert(workspace);
  await app.signIn(workspace.technician);
  await app.openMoreItem('Alerts');
  await app.pressButton(/Low disk space on C:.*Open/);
  await expect(page.getByRole('img', { name: /Free disk space chart.*latest 3%/ })).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Acknowledge');
  await expect(app.getButton('Resolve')).toBeVisible();

  await app.goBack();
  await expect(app.getButton(/Low disk space on C:.*Acknowledged/)).toBeVisible();
  await app.expectAccessible();
  await app.relaunch();
  await app.openMoreItem('Alerts');
  await expect(app.getButton(/Low disk space on C:.*Acknowledged/)).toBeVisible();
  expect(await workspace.admin.getAlert({ id })).toMatchObject({ state: 'acknowledged' });
});

test('at most four taps lead from a notification to a running fix, and the alert then clears', async ({
  app,
  workspace,
  page,
}) => {
  await app.signIn(workspace.technician);
  await app.controlPhone('moveToBackground');
  await raiseAlert(workspace, { deviceName: 'SRV-PRINT-01', cause: 'service' });
  await page.evaluate(`window.tapCount = 0; addEventListener('pointerdown', () => window.tapCount++, true)`);
  await app.controlPhone('moveToForeground');

  await app.pressButton('Notification: SRV-PRINT-01: Print Spooler stopped');
  await app.pressButton('Start service');
  await app.pressButton('Confirm');
  await expect(app.getText('Succeeded')).toBeVisible();
  expect(await page.evaluate('window.tapCount')).toBe(3);

  await app.goBack();
  await expect(app.getText('Resolved')).toBeVisible();
  await expect(app.getText('Resolved automatically. The service is running again.').first()).toBeVisible();
});

test('the list is filtered by severity and by state', async ({ app, workspace }) => {
  await raiseAlert(workspace);
  await raiseAlert(workspace, { deviceName: 'ACCOUNTS-01', severity: 'warning' });
  await app.signIn(workspace.technician);
  await app.openMoreItem('Alerts');
  await expect(app.getButton(/Low disk space/)).toHaveCount(2);

  await app.selectFilter('Severity', 'Warning');
  await expect(app.getButton(/Low disk space/)).toHaveText([/ACCOUNTS-01/]);
  await app.selectFilter('State', 'Resolved');
  await expect(app.getText('No alerts match')).toBeVisible();
});

test('several alerts are acknowledged and resolved together', async ({ app, workspace }) => {
  await raiseAlert(workspace);
  await raiseAlert(workspace, { deviceName: 'ACCOUNTS-01' });
  await app.signIn(workspace.helpdesk);
  await app.openMoreItem('Alerts');

  await app.pressButton('Select');
  await app.pressButton('Select 2');
  await expect(app.getButton('Resolve')).toBeDisabled();
  await app.expectAccessible();
  await app.pressButton('Acknowledge');
  await expect(app.getButton(/Low disk space.*Acknowledged/)).toHaveCount(2);

  await app.pressButton('Select');
  await app.pressButton('Select 2');
  await app.pressButton('Resolve');
  await expect(app.getText('No active alerts')).toBeVisible();
});

test('a change to a stale alert is refused and the fresh one is shown', async ({ app, workspace, page }) => {
  const { id } = await raiseAlert(workspace);
  await app.signIn(workspace.technician);
  await app.openRecord('alert', id);
  // The colleague's change lands while the request is in flight, so that polling cannot fetch it first.
  await page.route(`**/alerts/${id}`, async (route) => {
    if (route.request().method() === 'PATCH')
      await workspace.admin.updateAlert({ id, state: 'acknowledged' });
    await route.continue();
  });

  await app.pressButton('Acknowledge');
  await expect(app.getText(/This changed while you were looking/)).toBeVisible();
  await expect(app.getText(`${workspace.admin.name} acknowledged this alert.`)).toBeVisible();
  await expect(app.getButton('Resolve')).toBeVisible();
});

test('an alert is seen to clear, and can be reopened', async ({ app, workspace }) => {
  const { id, deviceName } = await raiseAlert(workspace);
  await app.signIn(workspace.technician);
  await app.openRecord('alert', id);
  await expect(app.getButton('Clear temporary files')).toBeVisible();

  const device = await workspace.findDevice(deviceName);
  workspace.fleet.controls.setHealth(device.fleetId, buildDiskHealth(40));
  await workspace.admin.getDeviceHealth({ id: device.id });
  await expect(app.getText('Resolved automatically. C: has 40% free.').first()).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Reopen');
  await expect(app.getButton('Acknowledge')).toBeVisible();
});

test('a snooze is started and ended', async ({ app, workspace }) => {
  const { id } = await raiseAlert(workspace);
  await app.signIn(workspace.helpdesk);
  await app.openRecord('alert', id);
  await app.pressButton('Snooze');
  await app.pressButton('4 hours');
  await expect(app.getText(/^Snoozed until/)).toBeVisible();
  await app.pressButton('Snooze');
  await app.pressButton('End snooze');
  await expect(app.getText(/^Snoozed until/)).toBeHidden();
});

test('a comment typed offline can be sent once the network is back', async ({ app, workspace }) => {
  const { id } = await raiseAlert(workspace);
  await app.signIn(workspace.technician);
  await app.openRecord('alert', id);
  await expect(app.getButton('Acknowledge')).toBeEnabled();
  await app.controlPhone('setNetworkConnected', false);
  await app.getField('Comment').fill('Clearing old logs');
  await expect(app.getButton('Send comment')).toBeDisabled();
  await expect(app.getButton('Acknowledge')).toBeDisabled();

  await app.controlPhone('setNetworkConnected', true);
  await app.pressButton('Send comment');
  await expect(app.getField('Comment')).toHaveValue('');
  await expect(app.getText('Clearing old logs')).toBeVisible();
});

test('a viewer reads an alert and is offered no change', async ({ app, workspace }) => {
  const { id } = await raiseAlert(workspace);
  await app.signIn(workspace.viewer);
  await app.openRecord('alert', id);
  await expect(app.getText('C: has 3% free.')).toBeVisible();
  await expect(app.getText('Next steps')).toBeHidden();
  await expect(app.getButton(/Acknowledge|Snooze|Send comment/)).toHaveCount(0);
});
