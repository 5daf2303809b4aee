import { waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { launchSession } from '../../test/launchSession';

const expired = { status: 'signedOut', reason: 'expired' };

async function signInForOneDay(wallClockOffsetMs = 0) {
  const app = await launchSession({
    wallClockOffsetMs,
    preferencesText: '{"version":1,"signInDuration":"1d"}',
  });
  await app.signIn();
  return app;
}

describe.each([0, -30, 30])('with the phone clock %i hours off', (offsetHours) => {
  test('a one-day session lasts 24 hours', async () => {
    const app = await signInForOneDay(offsetHours * millisecondsInHour);
    app.leaveApp(23.9 * millisecondsInHour);
    expect(app.manager.state.getState().status).toBe('active');
    app.leaveApp(0.2 * millisecondsInHour);
    expect(app.manager.state.getState()).toEqual(expired);
  });
});

test('expiry wipes an open app that is offline', async () => {
  const app = await signInForOneDay();
  app.phone.controls.setNetworkConnected(false);
  app.phone.controls.advanceWallClock(25 * millisecondsInHour);
  await app.expectWiped();
});

test('setting the clock back does not extend a session', async () => {
  const app = await signInForOneDay();
  app.phone.controls.setClockBack(48 * millisecondsInHour);
  app.phone.controls.advanceClock(25 * millisecondsInHour);
  expect(await app.waitForStatus('signedOut')).toEqual(expired);
});

test('setting the clock back between launches does not return the time already used', async () => {
  const app = await signInForOneDay();
  const savedCiphertext = app.phone.getState().secureItems.session;
  app.phone.controls.advanceClock(23 * millisecondsInHour);
  app.phone.controls.moveToBackground();
  await waitFor(() => expect(app.phone.getState().secureItems.session).not.toBe(savedCiphertext));

  const nextLaunch = app.relaunch({ wallClockOffsetMs: 0 });
  await nextLaunch.waitForSession();
  nextLaunch.leaveApp(2 * millisecondsInHour);

  expect(nextLaunch.manager.state.getState()).toEqual(expired);
});

test('a locked session that has expired is wiped at launch without a prompt', async () => {
  const app = await signInForOneDay();
  await app.manager.setLockEnabled(true);

  const nextLaunch = app.relaunch({ wallClockOffsetMs: 25 * millisecondsInHour });

  await nextLaunch.expectWiped();
  expect(nextLaunch.phone.getState().prompts).toEqual([]);
});

test('a changed duration applies from the next sign-in', async () => {
  const app = await signInForOneDay();
  await app.manager.preferences.update({ signInDuration: '30d' });
  app.leaveApp(25 * millisecondsInHour);
  expect(app.manager.state.getState()).toEqual(expired);

  await app.signIn();
  app.leaveApp(29 * 24 * millisecondsInHour);
  expect(app.manager.state.getState().status).toBe('active');
});

test("the workspace's lowered limit shortens a running session", async () => {
  const app = await launchSession();
  const session = await app.signIn();
  await app.workspace.admin.updateWorkspacePolicy({ maxSignInDuration: '1d' });
  await session.refreshProfile();

  app.leaveApp(25 * millisecondsInHour);

  expect(app.manager.state.getState()).toEqual(expired);
});
