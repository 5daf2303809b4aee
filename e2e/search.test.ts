import { insertAlert, insertJob, insertTicket } from '../server/test/support/records';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { waitForSync } from './support/waitForSync';

test.use({ workspaceOptions: { hasBackgroundWork: false } });

async function search(app: AppDriver, query: string) {
  await app.openTab('Search');
  await app.getField('Search the workspace').fill(query);
}

function createLatch() {
  let open = () => {};
  return { holdUntil: new Promise<void>((resolve) => (open = resolve)), open };
}

test('results are grouped by kind, five to a group, and each opens its record', async ({
  app,
  workspace,
}) => {
  const device = await workspace.findDevice('SRV-DC-01');
  await insertAlert(workspace, device, { state: 'resolved' });
  await insertJob(workspace, device);
  await insertTicket(workspace, device, { subject: 'Replace SRV-DC-01' });
  await app.signIn(workspace.technician);
  await search(app, 'srv');

  await expect(app.getButton(/^See all (devices|alerts|tickets|jobs)$/)).toHaveCount(4);
  await expect(app.getButton(/^SRV-/)).toHaveCount(5);
  for (const name of [/^CPU is high/, /^Flush DNS/, /^Replace SRV-DC-01/])
    await expect(app.getButton(name)).toBeVisible();
  await app.expectAccessible();

  await app.pressButton(/^SRV-BUILD-01/);
  await expect(app.getTab('Inventory')).toBeVisible();
});

test('two devices with one name are told apart by their customers', async ({ app, workspace }) => {
  await app.signIn(workspace.technician);
  await search(app, 'server01');

  await expect(app.getButton(/^SERVER01/)).toHaveText([/Northwind/, /Contoso Legal/]);
});

test('a device that is found by its address shows that address', async ({ app, workspace }) => {
  const { ipAddress } = await workspace.findDevice('SRV-WEB-01');
  await app.signIn(workspace.technician);
  await search(app, ipAddress!);

  await expect(app.getButton(/^SRV-WEB-01/)).toContainText(`IP ${ipAddress}`);
});

test("the server's matches arrive without moving the phone's", async ({ app, gateway, workspace }) => {
  const device = await workspace.findDevice('SRV-DC-01');
  await insertTicket(workspace, device, { subject: 'Flush the cache' });
  await insertTicket(workspace, device, { subject: 'Flush the queue', status: 'closed' });
  await insertJob(workspace, device);
  await app.signIn(workspace.technician);
  await waitForSync(app, gateway);
  const { holdUntil, open } = createLatch();
  gateway.addFault({ request: /^GET \/search/, holdUntil });
  await search(app, 'flush');
  await expect(app.getButton(/^Flush/)).toHaveCount(2);
  const lastRowBox = await app.getButton(/^Flush DNS/).boundingBox();

  open();

  await expect(app.getButton(/^Flush the queue/)).toBeVisible();
  expect(await app.getButton(/^Flush DNS/).boundingBox()).toEqual(lastRowBox);
});

test('a slow answer to an earlier query is not shown', async ({ app, gateway, page, workspace }) => {
  const { holdUntil, open } = createLatch();
  gateway.addFault({ request: /query=sr$/, holdUntil });
  await app.signIn(workspace.technician);
  await search(app, 'sr');
  await expect.poll(() => gateway.requests).toContain('GET /search?query=sr');
  await search(app, 'srv-print');
  await expect(app.getButton(/^SRV-/)).toHaveCount(1);

  const slowResponse = page.waitForResponse(/query=sr$/);
  open();
  await (await slowResponse).finished();
  await waitForSync(app, gateway);

  await expect(app.getButton(/^SRV-/)).toHaveText([/^SRV-PRINT-01/]);
});

test('only the text that is there when typing pauses is sent', async ({ app, gateway, page, workspace }) => {
  await page.clock.install();
  await app.signIn(workspace.technician);
  await waitForSync(app, gateway);
  await search(app, 's');
  await page.clock.pauseAt(Date.now() + 10_000);
  for (const text of ['sr', 'srv', 'srv-x']) {
    await app.getField('Search the workspace').fill(text);
    await page.clock.runFor(250);
  }
  await page.clock.resume();

  await expect(app.getText('No results for “srv-x”')).toBeVisible();
  expect(new Set(gateway.requests.filter((request) => request.includes('/search')))).toEqual(
    new Set(['GET /search?query=srv-x']),
  );
});

test("a failed search keeps the phone's matches and can be retried", async ({ app, gateway, workspace }) => {
  await app.signIn(workspace.technician);
  await waitForSync(app, gateway);
  const body = JSON.stringify({ title: 'Error', status: 500, code: 'internal', detail: 'Search failed' });
  gateway.addFault({ request: /^GET \/search/, count: 1, response: { status: 500, body } });
  await search(app, 'srv-print');
  await expect(app.getText('Search failed')).toBeVisible();
  await expect(app.getButton(/^SRV-PRINT-01/)).toBeVisible();

  await app.pressButton('Retry');

  await expect(app.getText('Search failed')).toBeHidden();
});

test.describe('in a large fleet', () => {
  test.use({ workspaceOptions: { fleetSize: 400, hasBackgroundWork: false } });

  test('See all scrolls through every match', async ({ app, page, workspace }) => {
    const { items } = await workspace.technician.listDevices({ query: 'srv-', limit: 200 });
    expect(items.length).toBeGreaterThan(50);
    await app.signIn(workspace.technician);
    await search(app, 'srv-');
    await app.pressButton('See all devices');
    await expect(app.getButton('Select')).toBeVisible();
    await app.expectAccessible();

    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      expect(await app.getText(items.at(-1)!.name).count()).toBe(1);
    }).toPass({ intervals: [100] });
  });
});
