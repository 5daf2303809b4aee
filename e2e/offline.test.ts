import { expect, test } from './support/fixtures';
import { waitForSync } from './support/waitForSync';

test.use({ workspaceOptions: { fleetSize: 11 } });

test('acceptance 10: offline, search shows cached results and Add note is disabled', async ({
  app,
  gateway,
  workspace,
}) => {
  await app.signIn(workspace.technician);
  await waitForSync(app, gateway);
  await app.controlPhone('setNetworkConnected', false);

  await app.openTab('Search');
  await app.getField('Search the workspace').fill('srv');
  await expect(app.getText('Cached')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton(/^SRV-DC-01/);
  await app.openTab('Notes');

  await expect(app.getButton('Add note')).toBeDisabled();
});

test('launched without the server, the app lists the fleet and says how old it is', async ({
  app,
  gateway,
  workspace,
}) => {
  await app.signIn(workspace.technician);
  await waitForSync(app, gateway);
  gateway.addFault({ request: /./, dropsResponse: true });
  await app.relaunch();
  await expect(app.getTab('Overview')).toBeVisible();
  await app.controlPhone('advanceClock', 3 * 3_600_000);
  await app.relaunch();

  await app.openMoreItem('Devices');
  await expect(app.getButton(/^ACCOUNTS-01/)).toBeVisible();
  await expect(app.getText(/^Can't reach the workspace\. Updated 3 ?h/)).toBeVisible();
});

test("a favorite's details are readable offline without having been opened", async ({
  app,
  gateway,
  workspace,
}) => {
  const { id } = await workspace.findDevice('SRV-PRINT-01');
  await workspace.technician.addFavorite({ deviceId: id });
  await workspace.admin.createNote({ deviceId: id, body: 'Toner is in room 12' });
  await app.signIn(workspace.technician);
  const lastDetail = app.page.waitForResponse(/\/services$/);
  await waitForSync(app, gateway);
  await (await lastDetail).finished();
  await waitForSync(app, gateway);
  await app.controlPhone('setNetworkConnected', false);

  await app.openRecord('device', id);
  const expectedTextBySegment = {
    Health: 'Uptime',
    Inventory: 'Serial number',
    Software: /^RustDesk/,
    Services: 'Print Spooler',
    Notes: 'Toner is in room 12',
  };
  for (const [segment, text] of Object.entries(expectedTextBySegment)) {
    await app.openTab(segment);
    await expect(app.getText(text).first()).toBeVisible();
    await expect(app.getText('Not stored on this phone')).toBeHidden();
  }
});

test('a device that moves to another customer leaves the phone', async ({ app, gateway, workspace }) => {
  const { controls } = workspace.fleet;
  await app.signIn(workspace.helpdesk);
  await app.openTab('Search');
  await app.getField('Search the workspace').fill('srv-dc');
  await expect(app.getButton(/^SRV-DC-01/)).toBeVisible();

  const { id, fleetId } = await workspace.findDevice('SRV-DC-01');
  controls.updateDevice(fleetId, { groupId: controls.findGroup('Contoso Legal').id });
  await workspace.reconcile();
  await waitForSync(app, gateway);
  await expect(app.getText('No results for “srv-dc”')).toBeVisible();

  await app.controlPhone('setNetworkConnected', false);
  await app.openRecord('device', id);
  await expect(app.getText('Not stored on this phone')).toBeVisible();
});

test.describe('in a fleet that takes several pages', () => {
  test.use({ workspaceOptions: { fleetSize: 2100, hasBackgroundWork: false } });

  test('the first sync shows its progress without holding up Overview', async ({
    app,
    gateway,
    workspace,
  }) => {
    let releasePage = () => {};
    gateway.addFault({
      request: /^GET \/sync\?cursor/,
      holdUntil: new Promise<void>((resolve) => (releasePage = resolve)),
    });
    await app.signIn(workspace.technician);
    await expect(app.getText(/^2,000 of 2,1\d\d records/)).toBeVisible();
    await expect(app.getButton(/Online/).first()).toBeVisible();

    releasePage();

    await expect(app.getText('Saving for offline use')).toBeHidden();
  });
});
