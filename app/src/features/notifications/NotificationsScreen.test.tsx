import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { insertNotification } from '../../../test/insertNotification';
import { launchApp } from '../../../test/launchApp';

const workspaceOptions = { fleetSize: 11, hasBackgroundWork: false };
const serverError = { status: 500, body: '' };

/** Sync fails, so notifications can arrive only through their own endpoint. */
async function launchWithoutSync() {
  const app = await launchApp({ workspaceOptions });
  app.gateway.addFault({ request: /^GET \/sync/, response: serverError });
  await app.signIn(app.workspace.technician);
  await app.openTab('Notifications');
  await screen.findByText('No notifications');
  await insertNotification(app.workspace, 'Disk full');
  return app;
}

test('pull to refresh shows a new notification', async () => {
  const app = await launchWithoutSync();

  await app.pullToRefresh();

  expect(await screen.findByText('Disk full')).toBeOnTheScreen();
});

test('returning to the foreground updates the badge from another tab', async () => {
  const app = await launchWithoutSync();
  await app.openTab('More');

  await app.controlPhone((controls) => controls.moveToBackground());
  await app.controlPhone((controls) => controls.moveToForeground());

  expect(await screen.findByLabelText('Unread: 1, Notifications')).toBeOnTheScreen();
});

test('a launch updates the badge', async () => {
  const app = await launchWithoutSync();

  app.relaunch();

  expect(await screen.findByLabelText('Unread: 1, Notifications')).toBeOnTheScreen();
});

test('only Android offers to subscribe through a link', async () => {
  const settings = { ntfy: { url: 'https://ntfy.example', token: null } };
  const phoneState = { installedSchemes: ['ntfy'] };
  const app = await launchApp({
    role: 'viewer',
    workspaceOptions: { ...workspaceOptions, settings },
    phoneState,
  });
  const { ntfySubscription } = await app.workspace.viewer.updateNotificationSettings({ ntfy: true });
  const link = `ntfy://ntfy.example/${ntfySubscription!.topic}?display=Handrail`;
  await app.openMoreItem('Notification settings');
  await screen.findByText('Your ntfy topic');

  if (screen.queryByText('Subscribe in ntfy')) await app.pressButton('Subscribe in ntfy');

  await waitFor(() =>
    expect(app.phone.getState().openedUrls).toEqual(Platform.OS === 'android' ? [link] : []),
  );
});
