import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { waitForSync } from './support/waitForSync';

const writeButtonName =
  /^(Connect|Actions|Star|Unstar|Select|Mark all read|Acknowledge|Resolve|Reopen|Snooze|Reboot|Start service|Run again|Save|Maintenance.*|(Add|Edit|Delete|Send|Cancel|Create|New|Change|Move|Stop)( .+)?)$/;

/** The screen shows `text`, lacks no data, and has no write control. */
async function expectReadOnlyScreen(app: AppDriver, text: string | RegExp) {
  await expect(app.getText(text).first()).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
  await expect(app.getText('Not stored on this phone')).toHaveCount(0);
  await expect(app.getText('DEMO – read-only')).toBeVisible();
  await expect(app.getButton(writeButtonName)).toHaveCount(0);
  await expect(app.page.getByRole('switch').or(app.page.getByRole('textbox'))).toHaveCount(0);
}

async function openScreen(app: AppDriver, buttonName: string | RegExp, text: string | RegExp) {
  await app.getButton(buttonName).first().click();
  await expectReadOnlyScreen(app, text);
}

async function visitScreen(app: AppDriver, buttonName: string | RegExp, text: string | RegExp) {
  await openScreen(app, buttonName, text);
  await app.goBack();
}

test.describe('in the demo, with no request', () => {
  test.beforeEach(({ app }) => app.pressButton('Explore demo'));

  test.afterEach(async ({ app, gateway }) => {
    expect(gateway.requests).toEqual([]);
    expect(await app.getPhoneState()).toMatchObject({ httpRequestCount: 0, crashReports: [] });
  });

  test('acceptance 1: the banner shows, and edit buttons, action buttons and Connect are hidden', async ({
    app,
  }) => {
    await expectReadOnlyScreen(app, '3 open alerts');
    await app.expectAccessible();

    await openScreen(app, /^SRV-FILES-01/, 'Readings');
    await app.openTab('Notes');
    await expectReadOnlyScreen(app, /legal hold/);
  });

  test('Overview leads to the fleet views', async ({ app }) => {
    await visitScreen(app, '2 Offline', 'LT-OKAFOR');
    await visitScreen(app, '3 open alerts', 'High RAM usage');
    await visitScreen(app, 'See all 4 that need attention', 'SRV-DB-01');
    await openScreen(app, 'See all customers', 'Customers by health');
    await openScreen(app, /^Alder Law/, 'Grace Okafor');
    await visitScreen(app, 'Tickets', 'The shared drive is almost full');
    await visitScreen(app, /^Alert thresholds/, 'CPU usage at or above');
  });

  test('a recent connection opens its device instead of a viewer', async ({ app }) => {
    await openScreen(app, /^MAC-DESIGN-01/, 'Readings');

    expect((await app.getPhoneState()).openedUrls).toEqual([]);
  });

  test('a device has charts for every range', async ({ app, page }) => {
    await app.openTab('Favorites');
    await openScreen(app, /^SRV-FILES-01/, 'Readings');

    for (const range of ['1 hour', '24 hours', '7 days']) {
      await page.getByRole('radio', { name: range }).click();
      await expect(page.getByRole('img', { name: /^Free disk space chart: .* latest 3%/ })).toBeVisible();
    }
  });

  test('every part of a device has data', async ({ app }) => {
    await openScreen(app, /^SRV-PRACTICE/, 'Alert when Print Spooler stops');
    await visitScreen(app, 'Processes', 'lsass.exe');
    await visitScreen(app, 'Timeline', 'Nothing prints at reception');

    const textsBySegment = {
      Inventory: 'Dell PowerEdge T350',
      Software: 'Veeam Agent',
      Services: 'Stopped',
      Notes: /label printer/,
      Jobs: 'Start service Spooler',
    };
    for (const [segment, text] of Object.entries(textsBySegment)) {
      await app.openTab(segment);
      await expectReadOnlyScreen(app, text);
    }
  });

  test('notifications open an alert, a ticket, a job and a bulk run', async ({ app }) => {
    await app.openTab('Notifications');
    await expectReadOnlyScreen(app, '3 unread');

    await visitScreen(app, /High CPU usage/, 'CPU is at 93%.');
    await visitScreen(app, /Low disk space/, 'The shared drive is almost full');
    await visitScreen(app, /Ticket #1043/, /scanning the old archive/);
    await visitScreen(app, /Measure folders succeeded/, /804 GB/);
    await visitScreen(app, /Bulk run finished/, '4 of 4 finished');
  });

  test('search finds the bundled records', async ({ app }) => {
    await app.openTab('Search');
    await app.getField('Search the workspace').fill('print');

    await expectReadOnlyScreen(app, 'Nothing prints at reception');
    await openScreen(app, 'See all alerts', 'Alerts: print');
  });

  test('every item of More has content', async ({ app }) => {
    const textsByItem = {
      Alerts: 'High CPU usage',
      Tickets: 'Nothing prints at reception',
      Jobs: 'Measure folders',
      Devices: 'BILLING-01',
      Customers: 'Dune Studio',
      'Alert thresholds': 'Whole workspace',
      'Notification settings': 'The demo sends no notifications',
      Security: 'App lock',
      'Remote App': 'RustDesk',
      Account: "You're exploring the demo",
    };
    await app.openTab('More');
    for (const [item, text] of Object.entries(textsByItem)) await visitScreen(app, item, text);

    await openScreen(app, 'Scripts', 'Clear print queue');
    await openScreen(app, /^Measure folders/, /Get-ChildItem/);
  });

  test('nothing is saved on the phone', async ({ app }) => {
    await expectReadOnlyScreen(app, '3 open alerts');

    const { secureItems, databaseKeyHashes } = await app.getPhoneState();
    expect({ ...secureItems, ...databaseKeyHashes }).toEqual({});
  });
});

test("a session's store holds nothing from an earlier demo", async ({ app, workspace, gateway }) => {
  await app.pressButton('Explore demo');
  await app.pressButton('Exit demo');
  await app.signIn(workspace.technician);
  await expect(app.getText('No connections yet')).toBeVisible();
  await expect(app.getText('Star a device to pin it here')).toBeVisible();
  await waitForSync(app, gateway);

  await app.controlPhone('setNetworkConnected', false);
  await app.openTab('Search');
  await app.getField('Search the workspace').fill('srv-pr');

  await expect(app.getText('SRV-PRINT-01')).toBeVisible();
  await expect(app.getText(/SRV-PRACTICE/)).toHaveCount(0);
});

test('a link that arrives during the demo waits for sign-in', async ({ app, workspace }) => {
  const { email, password } = workspace.technician;
  await app.pressButton('Explore demo');
  await expectReadOnlyScreen(app, '3 open alerts');

  await app.openRecord('device', (await workspace.findDevice('SRV-PRINT-01')).id);
  await app.pressButton('Exit demo');
  await app.getField('E-mail').fill(email);
  await app.getField('Password').fill(password);
  await app.pressButton('Sign in');

  await expect(app.page.getByRole('heading', { name: 'SRV-PRINT-01' })).toBeVisible();
});
