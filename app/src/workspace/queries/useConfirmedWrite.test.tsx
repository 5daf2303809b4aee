import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../../../test/launchApp';

const deleteRequest = /^DELETE \/notes\//;

async function openDeleteSheet() {
  const app = await launchApp({ role: 'technician' });
  const { id: deviceId } = await app.workspace.findDevice('SRV-DC-01');
  await app.workspace.technician.createNote({ deviceId, body: 'The fan is loud.' });
  await app.openRecord('device', deviceId);
  fireEvent.press(await screen.findByRole('tab', { name: 'Notes' }));
  for (const name of ['Edit note', 'Delete note']) await app.pressButton(name);
  return app;
}

test('a success that arrives after the sheet was closed still leaves the editor', async () => {
  const app = await openDeleteSheet();
  const releaseResponse = app.holdResponse({ request: deleteRequest });
  for (const name of ['Delete', 'Close']) await app.pressButton(name);
  releaseResponse();
  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('a failure that arrives after the sheet was closed is shown as a toast', async () => {
  const app = await openDeleteSheet();
  const releaseResponse = app.holdResponse({ request: deleteRequest, dropsResponse: true });
  for (const name of ['Delete', 'Close']) await app.pressButton(name);
  releaseResponse();
  await app.waitForToast("Can't reach the workspace");
});
