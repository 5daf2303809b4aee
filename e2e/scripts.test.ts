import type { Workspace } from '../server/test/support/workspace';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const scriptInput = {
  name: 'Check uptime',
  shell: 'sh' as const,
  supportedOs: ['linux' as const],
  source: 'uptime',
};

async function openScript(app: AppDriver, workspace: Workspace, person = workspace.admin) {
  const script = await workspace.admin.createScript(scriptInput);
  await app.signIn(person);
  await app.openMoreItem('Scripts');
  await app.pressButton(/^Check uptime/);
  return script;
}

test('an admin adds a script, after correcting a reserved parameter name', async ({ app, workspace }) => {
  await app.signIn(workspace.admin);
  await app.openMoreItem('Scripts');
  await app.pressButton('New script');
  await app.getField('Name').fill('Archive logs');
  await app.page.getByRole('radio', { name: 'bash' }).click();
  await app.page.getByRole('switch', { name: 'macOS' }).click();
  await app.getField('Script text').fill('gzip -r "$LOG_FOLDER"');
  await app.pressButton('Add parameter');
  await app.getField('Label').fill('Folder');
  await app.getField('Variable name').fill('path');
  await app.pressButton('Save');
  await expect(app.getText(/^This name would change how the shell runs/)).toBeVisible();
  await app.expectAccessible();

  await app.getField('Variable name').fill('log_folder');
  await app.pressButton('Save');
  await expect(app.getButton(/^Archive logs/)).toBeVisible();
  await app.expectAccessible();
  expect((await workspace.admin.listScripts({})).items[0]).toMatchObject({
    shell: 'bash',
    supportedOs: ['linux'],
    parameters: [{ name: 'LOG_FOLDER', label: 'Folder' }],
  });
});

test('unsaved changes can be restored after leaving the editor', async ({ app, workspace }) => {
  const { id } = await openScript(app, workspace);
  await app.getField('Script text').pressSequentially(' -p');
  const source = await app.getField('Script text').inputValue();
  await app.goBack();
  await app.pressButton(/^Check uptime/);
  await app.pressButton('Restore');
  await app.pressButton('Save');
  await expect.poll(() => workspace.admin.getScript({ id })).toMatchObject({ source, version: 2 });
});

test("a colleague's edit is not overwritten unnoticed, and the typed text stays", async ({
  app,
  workspace,
}) => {
  const { id } = await openScript(app, workspace);
  await app.getField('Script text').fill('uptime -p');
  await workspace.admin.updateScript({ ...scriptInput, id, source: 'uptime -s' });
  await app.pressButton('Save');
  await expect(app.getText(/^Someone else has edited this script/)).toBeVisible();
  await expect(app.getField('Script text')).toHaveValue('uptime -p');
  expect((await workspace.admin.getScript({ id })).source).toBe('uptime -s');
});

test('an admin deletes a script', async ({ app, workspace }) => {
  await openScript(app, workspace);
  await app.pressButton('Delete script');
  await app.pressButton('Delete');
  await expect(app.getButton(/^Clear print queue/)).toHaveCount(2);
  await expect(app.getButton(/^Check uptime/)).toHaveCount(0);
});

test('a technician reads a script but cannot edit it', async ({ app, workspace }) => {
  await openScript(app, workspace, workspace.technician);
  await expect(app.getText('uptime')).toBeVisible();
  await expect(app.getButton('Save')).toHaveCount(0);
  await app.expectAccessible();
});
