import { launchSession } from '../../test/launchSession';
import { SecureStoreError } from '../ports/security';
import { SessionClosedError } from './errors';

const selectOne = { sql: 'select 1 as value' };

test('sign-in registers the background poll and identifies the user to the crash reporter', async () => {
  const app = await launchSession();
  await app.signIn();
  expect(app.phone.getState()).toMatchObject({
    isBackgroundTaskRegistered: true,
    crashReporterUserId: app.workspace.technician.id,
  });
});

test('the password and the access and refresh tokens are nowhere in plain text', async () => {
  const app = await launchSession();
  const sendRequest = jest.spyOn(app.phone.ports.http, 'sendRequest');
  await app.signIn();

  const { accessToken, refreshToken } = JSON.parse((await sendRequest.mock.results[0]!.value).body);
  for (const secret of [accessToken, refreshToken, app.workspace.technician.password]) {
    expect(JSON.stringify(app.phone.getState())).not.toContain(secret);
  }
});

test('a saved session opens without a request', async () => {
  const app = await launchSession();
  await app.signIn();
  const nextLaunch = app.relaunch();
  await nextLaunch.waitForSession();
  expect(nextLaunch.phone.getState().httpRequestCount).toBe(0);
});

test('the first launch after a reinstall discards the keychain items of the previous installation', async () => {
  const app = await launchSession();
  await app.signIn();
  await app.relaunch({ preferencesText: null }).expectWiped();
});

test.each([
  ['{"version":1,"signInDu', { signInDuration: '7d', viewer: null }],
  [
    '{"version":2,"signInDuration":"90d","viewer":"companion"}',
    { signInDuration: '7d', viewer: 'companion' },
  ],
])('the preferences %s fall back field by field and keep the session', async (preferencesText, expected) => {
  const app = await launchSession();
  await app.signIn();
  const nextLaunch = app.relaunch({ preferencesText });
  await nextLaunch.waitForSession();
  expect(nextLaunch.manager.preferences.values.getState()).toMatchObject(expected);
});

test('a damaged session item is wiped and explained', async () => {
  const app = await launchSession();
  await app.signIn();
  const nextLaunch = app.relaunch({ secureItems: { ...app.phone.getState().secureItems, session: '00ff' } });
  expect(await nextLaunch.waitForStatus('signedOut')).toMatchObject({ reason: 'damaged' });
  await nextLaunch.expectWiped();
});

test('a keychain that is unavailable in the background is read again when the app is active', async () => {
  const app = await launchSession();
  await app.signIn();
  app.phone.controls.moveToBackground();
  jest
    .spyOn(app.phone.ports.secureStore, 'readItem')
    .mockRejectedValueOnce(new SecureStoreError('interactionNotAllowed'));
  await app.manager.restoreSession();
  expect(app.manager.state.getState().status).toBe('storageFailed');

  app.phone.controls.moveToForeground();

  await expect((await app.waitForSession()).refreshProfile()).resolves.toBeUndefined();
});

test('a database that turns out corrupt while in use is replaced, once', async () => {
  const app = await launchSession();
  const { database } = await app.signIn();
  await database.selectRows(selectOne);
  app.phone.controls.corruptDatabases();

  const queries = [database.selectRows(selectOne), database.selectRows(selectOne)];
  await expect(Promise.all(queries)).rejects.toThrow(SessionClosedError);

  expect(await (await app.waitForSession()).database.selectRows(selectOne)).toEqual([{ value: 1 }]);
  expect(app.phone.getState().crashReports).toHaveLength(1);
});

test('a full disk does not cost the database', async () => {
  const app = await launchSession();
  const { database } = await app.signIn();
  await database.executeBatch([{ sql: 'create table drafts (text)' }]);
  app.phone.controls.setDiskFull(true);

  await expect(database.executeBatch([{ sql: 'drop table drafts' }])).rejects.toThrow('disk is full');

  expect(await database.selectRows({ sql: 'select name from sqlite_schema' })).toEqual([{ name: 'drafts' }]);
});
