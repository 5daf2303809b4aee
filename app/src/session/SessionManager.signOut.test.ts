import { waitFor } from '@testing-library/react-native';
import { launchSession } from '../../test/launchSession';
import { SessionClosedError } from './errors';

const notification = {
  id: '1',
  title: 'Disk full',
  body: 'SRV-01',
  data: { targetType: 'alert', targetId: '1' },
};

async function launchWithNotification() {
  const app = await launchSession({ notificationPermission: 'granted' });
  const session = await app.signIn();
  await app.phone.ports.notifications.showNotification(notification);
  return { app, session };
}

test('ends the session on the server', async () => {
  const { app } = await launchWithNotification();
  expect(await app.listPhoneSessions()).toHaveLength(1);
  await app.manager.signOut();
  await waitFor(async () => expect(await app.listPhoneSessions()).toEqual([]));
});

test('wipes the phone while offline', async () => {
  const { app } = await launchWithNotification();
  app.phone.controls.setNetworkConnected(false);
  await app.manager.signOut();
  await app.expectWiped();
});

test('carries on past a failed step, and the next launch finishes it', async () => {
  const { app } = await launchWithNotification();
  jest.spyOn(app.phone.ports.databases, 'deleteDatabase').mockRejectedValue(new Error('EIO'));

  await app.manager.signOut();

  expect(app.phone.getState()).toMatchObject({ notifications: [], isBackgroundTaskRegistered: false });
  await app.relaunch().expectWiped();
});

test('discards a late response', async () => {
  const { app, session } = await launchWithNotification();
  const releaseResponses = app.holdResponses(/^GET \/me$/);
  const call = session.callEndpoint('getProfile', {});
  await app.waitForRequest('GET /me');

  await app.manager.signOut();
  releaseResponses();

  await expect(call).rejects.toThrow(SessionClosedError);
});

test("a late refresh does not touch the next person's session", async () => {
  const { app, session } = await launchWithNotification();
  app.expireAccessToken();
  const releaseResponses = app.holdResponses(/refresh/);
  const call = session.refreshProfile();
  await app.waitForRequest('POST /auth/refresh');
  await app.manager.signOut();
  await app.signIn(app.workspace.viewer);
  const { secureItems } = app.phone.getState();

  releaseResponses();

  await expect(call).rejects.toThrow(SessionClosedError);
  expect(app.manager.state.getState().status).toBe('active');
  expect(app.phone.getState().secureItems).toEqual(secureItems);
});

test('the next sign-in starts with an empty database', async () => {
  const { app, session } = await launchWithNotification();
  await session.database.executeBatch([{ sql: 'create table drafts (text)' }]);
  await app.manager.signOut();

  const { database } = await app.signIn();

  expect(await database.selectRows({ sql: 'select name from sqlite_schema' })).toEqual([]);
});

test('keeps the preferences', async () => {
  const { app } = await launchWithNotification();
  const choices = { signInDuration: '30d', viewer: 'companion', isCompanionConfirmed: true } as const;
  await app.manager.preferences.update(choices);
  await app.manager.signOut();

  const nextLaunch = app.relaunch();
  await nextLaunch.waitForStatus('signedOut');

  expect(nextLaunch.manager.preferences.values.getState()).toMatchObject(choices);
});
