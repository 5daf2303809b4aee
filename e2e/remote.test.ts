import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, workspace }) => {
  await app.signIn(workspace.admin);
});

async function pressConnect(app, workspace, deviceName = 'ACCOUNTS-01') {
  await app.openRecord('device', (await workspace.findDevice(deviceName)).id);
  await app.pressButton('Connect');
}

function pollOpenedUrls(app) {
  return expect.poll(async () => (await app.getPhoneState()).openedUrls);
}

async function selectCompanion(app) {
  await app.openMoreItem('Remote App');
  await app.page.getByRole('radio', { name: /^Handrail Remote/ }).click();
}

test('acceptance 3: after connecting to 6 devices, Overview shows the latest 5, newest first', async ({
  app,
  workspace,
}) => {
  const names = ['SRV-DC-01', 'SRV-PRINT-01', 'ACCOUNTS-01', 'MAC-DESIGN-01', 'FRONTDESK-02', 'RECEPTION-01'];
  for (const [index, name] of names.entries()) {
    await pressConnect(app, workspace, name);
    await pollOpenedUrls(app).toHaveLength(index + 1);
    await app.goBack();
  }
  await expect(app.getButton(/· Connected /)).toContainText(names.slice(1).reverse());
  await expect(app.getButton(/· Connected /)).toHaveCount(5);
  await app.expectAccessible();
});

test('acceptance 4: Connect with a companion that is not installed shows the guidance card', async ({
  app,
  workspace,
}) => {
  await selectCompanion(app);
  await app.expectAccessible();
  await pressConnect(app, workspace);
  await expect(app.getText("Handrail Remote isn't installed")).toBeVisible();
  await expect(app.getButton('Get the app')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Switch viewer');
  await app.pressButton('Connect');
  await pollOpenedUrls(app).toEqual([expect.stringMatching(/^rustdesk:\/\/connect\/\d+$/)]);
});

test('a recent connection reconnects with one tap', async ({ app, workspace }) => {
  await pressConnect(app, workspace);
  await pollOpenedUrls(app).toHaveLength(1);
  await app.goBack();
  await app.pressButton(/^ACCOUNTS-01.*Connected/);
  await pollOpenedUrls(app).toHaveLength(2);
});

test('with no viewer installed, the guest link opens in the browser', async ({ app, workspace }) => {
  await app.controlPhone('moveToBackground');
  await app.controlPhone('setSchemeInstalled', 'rustdesk', false);
  await app.controlPhone('moveToForeground');
  await pressConnect(app, workspace);
  await app.pressButton('Open in browser');
  await pollOpenedUrls(app).toHaveLength(1);
  await pollOpenedUrls(app).toEqual(workspace.fleet.controls.listGuestLinks().map(({ url }) => url));
});

test('a newly installed companion becomes the viewer, after one confirmation', async ({ app, workspace }) => {
  await app.controlPhone('moveToBackground');
  await app.controlPhone('setSchemeInstalled', 'handrail-remote', true);
  await app.controlPhone('moveToForeground');
  await pressConnect(app, workspace);
  await expect(app.getText('Open Handrail Remote?')).toBeVisible();
  expect(workspace.fleet.controls.listGuestLinks()).toEqual([]);

  await app.pressButton('Continue');
  await pollOpenedUrls(app).toEqual([expect.stringMatching(/^handrail-remote:/)]);
});

test('a link of another form is not opened', async ({ app, gateway, workspace }) => {
  const body = JSON.stringify({ viewer: 'alternative', url: 'rustdesk://password/secret1' });
  gateway.addFault({ request: /remote-session/, response: { status: 200, body } });
  await pressConnect(app, workspace);
  await expect(app.getText(/isn't safe to open/)).toBeVisible();
  await pollOpenedUrls(app).toEqual([]);
});

for (const [deviceName, reason] of [
  ['LT-SALES-01', /while the device is offline/],
  ['SRV-WEB-01', /isn't authorized/],
] as const) {
  test(`Connect is disabled for ${deviceName}, with the reason`, async ({ app, workspace }) => {
    await app.openRecord('device', (await workspace.findDevice(deviceName)).id);
    await expect(app.getButton('Connect')).toBeDisabled();
    await expect(app.getText(reason)).toBeVisible();
  });
}

test('an admin types a RustDesk id', async ({ app, workspace }) => {
  await app.openRecord('device', (await workspace.findDevice('WAREHOUSE-01')).id);
  await app.pressButton(/^RustDesk ID/);
  await app.getField('RustDesk ID').fill(' 123456789');
  await app.pressButton('Save');
  await expect(app.getText('123 456 789')).toBeVisible();
});

test('a cancelled edit of the RustDesk ID is gone when the sheet reopens', async ({ app, workspace }) => {
  const { id } = await workspace.findDevice('ACCOUNTS-01');
  await workspace.admin.setRemoteId({ id, remoteId: '123456789' });
  await app.openRecord('device', id);
  await app.pressButton(/^RustDesk ID.*123 456 789/);
  await app.getField('RustDesk ID').fill('987654321');
  await app.pressButton('Cancel');

  await app.pressButton(/^RustDesk ID/);
  await expect(app.getField('RustDesk ID')).toHaveValue('123 456 789');
});
