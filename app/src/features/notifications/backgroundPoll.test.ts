import { insertNotification } from '../../../test/insertNotification';
import { launchSession } from '../../../test/launchSession';
import { UnreachableError } from '../../session/errors';
import { pollInBackground } from './backgroundPoll';

const pollRequest = 'GET /notifications/new';

async function launchWithNotification() {
  const app = await launchSession({ notificationPermission: 'granted' });
  await app.signIn();
  return { app, target: await insertNotification(app.workspace, 'Disk full') };
}

test('shows a new notification with its title, body and target', async () => {
  const { app, target } = await launchWithNotification();

  await pollInBackground(app.phone.ports);

  expect(app.phone.getState().notifications).toEqual([
    { id: expect.any(String), title: 'Disk full', body: 'Northwind', data: target },
  ]);
});

test('does not show a notification again after a relaunch', async () => {
  const { app } = await launchWithNotification();
  await pollInBackground(app.phone.ports);
  await app.phone.ports.notifications.dismissAll();
  const { phone } = app.relaunch();

  await pollInBackground(phone.ports);

  expect(app.countRequests(pollRequest)).toBe(2);
  expect(phone.getState().notifications).toEqual([]);
});

test('with the lock on, shows generic text and no prompt', async () => {
  const { app, target } = await launchWithNotification();
  await app.manager.setLockEnabled(true);
  const { prompts } = app.phone.getState();

  await pollInBackground(app.phone.ports);

  expect(app.phone.getState()).toMatchObject({
    prompts,
    notifications: [{ title: '1 new notification', body: 'Unlock Handrail to see more.', data: target }],
  });
});

test('shows a notification whose first response was lost', async () => {
  const { app } = await launchWithNotification();
  app.gateway.addFault({ request: new RegExp(pollRequest), dropsResponse: true, count: 1 });
  await expect(pollInBackground(app.phone.ports)).rejects.toThrow(UnreachableError);

  await pollInBackground(app.phone.ports);

  expect(app.phone.getState().notifications).toMatchObject([{ title: 'Disk full' }]);
});

test('wipes the phone and stops polling once its session has been ended', async () => {
  const { app } = await launchWithNotification();
  const [session] = await app.listPhoneSessions();
  await app.workspace.technician.endSession({ id: session!.id });

  await pollInBackground(app.phone.ports);
  await pollInBackground(app.phone.ports);

  await app.expectWiped();
  expect(app.countRequests(pollRequest)).toBe(1);
});

test('a notification that is shown just after sign-out is dismissed', async () => {
  const { app } = await launchWithNotification();
  const { ports } = app.phone;
  // The permission check falls between the fetch and the display.
  jest.spyOn(ports.notifications, 'hasPermission').mockImplementation(async () => {
    await app.manager.signOut();
    return true;
  });

  await pollInBackground(ports);

  expect(app.phone.getState().notifications).toEqual([]);
});
