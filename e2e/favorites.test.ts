import { expect, test } from './support/fixtures';

test('a starred device is pinned to Overview and saved on the server', async ({ app, workspace }) => {
  const device = await workspace.findDevice('ACCOUNTS-01');
  await app.signIn(workspace.technician);
  await app.openRecord('device', device.id);
  await app.pressButton('Star');
  await expect(app.getButton('Unstar')).toBeVisible();

  await app.goBack();
  await expect(app.getButton(/^ACCOUNTS-01/)).toBeVisible();
  expect((await workspace.technician.listFavorites({})).items).toMatchObject([{ deviceId: device.id }]);
});

test('a swipe unstars a favorite', async ({ app, page, workspace }) => {
  await workspace.technician.addFavorite({ deviceId: (await workspace.findDevice('ACCOUNTS-01')).id });
  await app.signIn(workspace.technician);
  await app.openTab('Favorites');
  const row = app.getButton(/^ACCOUNTS-01.*Online/);
  await expect(row).toBeVisible();
  await app.expectAccessible();

  await row.hover({ position: { x: 300, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(20, (await row.boundingBox())!.y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(app.getText('Star a device to pin it here')).toBeVisible();
  expect((await workspace.technician.listFavorites({})).items).toEqual([]);
});
