import { raiseAlert } from '../server/test/support/features/raiseAlert';
import { expect, test } from './support/fixtures';

test.use({ workspaceOptions: { fleetSize: 11 } });

test('acceptance 2: after a fresh sign-in, Overview shows both empty states', async ({ app, workspace }) => {
  await app.signIn(workspace.technician);
  await expect(app.getText('No connections yet')).toBeVisible();
  await expect(app.getText('Star a device to pin it here')).toBeVisible();
  await app.expectAccessible();
});

test('a count opens the devices that it counts', async ({ app, workspace }) => {
  await app.signIn(workspace.technician);
  await app.pressButton('1 Offline');
  await expect(app.getButton(/^LT-SALES-01/)).toBeVisible();
  await expect(app.getButton(/^SRV-DC-01/)).toBeHidden();
  await app.expectAccessible();
});

test('a device that needs attention is listed with its reason', async ({ app, workspace }) => {
  const alert = await raiseAlert(workspace);
  await app.signIn(workspace.technician);
  await app.pressButton('See all 1 that need attention');
  await expect(app.getButton(/^SRV-DC-01/)).toContainText(alert.title);
  await app.expectAccessible();
});

test('customers are ranked worst first', async ({ app, workspace }) => {
  await raiseAlert(workspace);
  await app.signIn(workspace.technician);
  await app.pressButton('See all customers');
  await expect(app.getButton(/\d devices?/).first()).toContainText(/Northwind.*1 critical/);
  await app.expectAccessible();
});

test('when MeshCentral is unreachable the data is called stale and no device goes offline', async ({
  app,
  workspace,
}) => {
  workspace.fleet.controls.setReachable(false);
  await expect.poll(async () => (await workspace.admin.getOverview({})).fleetStatus.reachable).toBe(false);
  await app.signIn(workspace.technician);
  await expect(app.getText(/^Device data is stale/)).toBeVisible();
  await expect(app.getButton('1 Offline')).toBeVisible();
});

test('an unlinked account is told why it sees no devices', async ({ app, workspace }) => {
  await app.signIn(await workspace.createAccount({ role: 'technician', fleetUserName: null }));
  await expect(app.getText("You can't see any devices")).toBeVisible();
  await expect(app.getButton('0 Online')).toBeVisible();
});
