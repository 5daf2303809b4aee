import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, type LaunchedApp } from '../../../test/launchApp';

const body = 'The fan is loud.';

/** Starts from Overview, which unmounts an editor that is open. */
async function openNoteEditor(app: LaunchedApp) {
  await app.openRecord('workspace', 'overview');
  await app.findTab('More');
  await app.openRecord('device', (await app.workspace.findDevice('SRV-DC-01')).id);
  fireEvent.press(await screen.findByRole('tab', { name: 'Notes' }));
  await app.pressButton('Add note');
}

async function reopenEditorDuringSave() {
  const app = await launchApp({ role: 'technician' });
  const releaseResponse = app.holdResponse({ request: /^POST \/devices\/\d+\/notes/ });
  await openNoteEditor(app);
  await app.fillField('Note', body);
  await app.pressButton('Save');
  await openNoteEditor(app);
  await screen.findByDisplayValue(body);
  return { app, releaseResponse };
}

describe('a save that succeeds after its editor was left and opened again', () => {
  test('clears the saved text, so that it is not saved twice', async () => {
    const { releaseResponse } = await reopenEditorDuringSave();

    releaseResponse();

    await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue(''));
  });

  test('keeps the draft that was typed since', async () => {
    const { app, releaseResponse } = await reopenEditorDuringSave();
    await app.fillField('Note', 'Order a new fan.');
    releaseResponse();
    await app.waitForToast('Note saved');

    await openNoteEditor(app);

    expect(await screen.findByDisplayValue('Order a new fan.')).toBeOnTheScreen();
  });
});

test('a draft survives leaving its screen although the disk is full', async () => {
  const app = await launchApp({ role: 'technician' });
  await openNoteEditor(app);
  await app.controlPhone((controls) => controls.setDiskFull(true));
  await app.fillField('Note', body);

  await openNoteEditor(app);

  expect(await screen.findByDisplayValue(body)).toBeOnTheScreen();
});
