import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../test/launchApp';

test('a confirmed action opens its job, which a pull refreshes after polling has stopped', async () => {
  const app = await launchApp({ role: 'technician' });
  const { fleet, technician } = app.workspace;
  const { id, groupFleetId } = await app.workspace.findDevice('ACCOUNTS-01');
  fleet.controls.setConsent(groupFleetId, 'pending');
  await app.openRecord('device', id);
  for (const name of ['Actions', 'Flush DNS', 'Confirm']) await app.pressButton(name);
  await screen.findByText(/^Waiting for consent/);
  await app.controlPhone((controls) => controls.advanceClock(10 * 60_000));
  await screen.findByText('Live updates stopped after 10 minutes.');

  fleet.controls.setConsent(groupFleetId, 'granted');
  await waitFor(async () => expect((await technician.listJobs({})).items[0]?.status).toBe('succeeded'));
  await app.pullToRefresh();
  expect(await screen.findByText('Exit code 0')).toBeOnTheScreen();
});
