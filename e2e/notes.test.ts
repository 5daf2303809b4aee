import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

let deviceId: string;

async function relaunchAtNotes(app: AppDriver) {
  await app.relaunch();
  await expect(app.getTab('Overview')).toBeVisible();
  await app.openRecord('device', deviceId);
  await app.openTab('Notes');
}

test.beforeEach(async ({ app, workspace }) => {
  deviceId = (await workspace.findDevice('SRV-DC-01')).id;
  await app.signIn(workspace.technician);
  await app.openRecord('device', deviceId);
});

test('acceptance 11: adding, editing and deleting a note each persist after a refresh', async ({
  app,
  workspace,
}) => {
  const listBodies = async () =>
    (await workspace.admin.listNotes({ deviceId })).items.map(({ body }) => body);
  await app.openTab('Notes');
  await app.pressButton('Add note');
  await app.getField('Note').fill('Replaced the RAID battery');
  await app.expectAccessible();
  await app.pressButton('Save');
  await expect(app.getButton('Edit note')).toBeVisible();
  await relaunchAtNotes(app);
  await expect(app.getText('Replaced the RAID battery')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Edit note');
  await app.getField('Note').fill('Replaced both RAID batteries');
  await app.pressButton('Save');
  await expect(app.getButton('Edit note')).toBeVisible();
  await relaunchAtNotes(app);
  await expect(app.getText('Replaced both RAID batteries')).toBeVisible();
  expect(await listBodies()).toEqual(['Replaced both RAID batteries']);

  await app.pressButton('Edit note');
  await app.pressButton('Delete note');
  await app.pressButton('Delete');
  await expect(app.getText('No notes yet')).toBeVisible();
  await relaunchAtNotes(app);
  await expect(app.getText('No notes yet')).toBeVisible();
  expect(await listBodies()).toEqual([]);
});

test("a colleague's note cannot be edited", async ({ app, workspace }) => {
  await workspace.admin.createNote({ deviceId, body: 'Do not reboot before 18:00' });
  await app.openTab('Notes');
  await expect(app.getText('Do not reboot before 18:00')).toBeVisible();
  await expect(app.getButton('Edit note')).toBeHidden();
});

test('an unsaved note is still there after leaving the editor', async ({ app }) => {
  await app.openTab('Notes');
  await app.pressButton('Add note');
  await app.getField('Note').fill('Half a thought');
  await app.goBack();
  await app.pressButton('Add note');
  await expect(app.getField('Note')).toHaveValue('Half a thought');
});

test('a note over 4000 characters is refused and kept', async ({ app }) => {
  await app.openTab('Notes');
  await app.pressButton('Add note');
  await app.getField('Note').fill('x'.repeat(4001));
  await expect(app.getText('Use at most 4000 characters')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
  await expect(app.getField('Note')).toHaveValue('x'.repeat(4001));
});
