import { waitFor } from '@testing-library/react-native';
import { launchSession, type LaunchedSession } from '../../test/launchSession';
import { SecureStoreError } from '../ports/security';
import { SessionClosedError } from './errors';
import { wipeSession } from './storage/wipeSession';

const twoMinutesMs = 120_000;

async function launchWithLock(phoneState?: Parameters<typeof launchSession>[0]) {
  const app = await launchSession(phoneState);
  const session = await app.signIn();
  await app.manager.setLockEnabled(true);
  // Android skips the prompt for five seconds after an authentication.
  app.phone.controls.advanceClock(10_000);
  return { app, session };
}

function listKeyItems({ phone }: LaunchedSession) {
  return Object.keys(phone.getState().secureItems).filter((name) => name.startsWith('key.'));
}

async function waitForFailedPrompt({ manager }: LaunchedSession) {
  await waitFor(() => expect(manager.lock.getState().phase).toBe('promptFailed'));
}

async function waitForOpenPrompt({ phone }: LaunchedSession) {
  await waitFor(() => expect(phone.getState().pendingPrompt).not.toBeNull());
}

describe('the toggle', () => {
  test.each([
    ['biometrics', true],
    ['passcode', false],
  ])('enabling takes one %s check and leaves no ungated key', async (method, hasBiometrics) => {
    const { app } = await launchWithLock({ hasBiometrics });
    expect(app.phone.getState().prompts).toMatchObject([{ method }]);
    expect(listKeyItems(app)).toEqual(['key.gated']);
  });

  test('a cancelled check leaves the lock off', async () => {
    const app = await launchSession({ promptResponse: 'cancel' });
    await app.signIn();
    await expect(app.manager.setLockEnabled(true)).rejects.toMatchObject({ code: 'notAuthenticated' });
    expect(listKeyItems(app)).toEqual(['key.open']);
  });

  test('a cancelled check leaves the lock on', async () => {
    const { app } = await launchWithLock();
    app.phone.controls.setPromptResponse('cancel');
    await expect(app.manager.setLockEnabled(false)).rejects.toMatchObject({ code: 'notAuthenticated' });
    expect(listKeyItems(app)).toEqual(['key.gated']);
  });

  test('locking during the check that disables the lock keeps the session', async () => {
    const { app } = await launchWithLock();
    app.phone.controls.setPromptResponse('wait');
    const disabling = app.manager.setLockEnabled(false);
    await waitForOpenPrompt(app);
    app.leaveApp(twoMinutesMs);

    app.phone.controls.answerPrompt('approve');

    await expect(disabling).rejects.toThrow(SessionClosedError);
    await app.waitForSession();
    expect(listKeyItems(app)).toEqual(['key.open']);
  });
});

describe('while locked', () => {
  test('the previous session can neither send, read nor reopen', async () => {
    const { app, session } = await launchWithLock();
    app.phone.controls.setPromptResponse('cancel');
    app.leaveApp(twoMinutesMs);

    await expect(session.refreshProfile()).rejects.toThrow(SessionClosedError);
    await expect(session.database.selectRows({ sql: 'select 1' })).rejects.toThrow(SessionClosedError);
    await session.resetDatabase();
    expect(app.manager.state.getState()).toEqual({ status: 'locked' });
  });

  test('the database connection is closed', async () => {
    const { app } = await launchWithLock();
    const closeConnection = jest.spyOn(app.phone.storage.sqlite, 'closeConnection');
    app.phone.controls.setPromptResponse('cancel');
    app.leaveApp(twoMinutesMs);
    await waitForFailedPrompt(app);
    expect(closeConnection).toHaveBeenCalledTimes(1);
  });

  test('a cancelled prompt wipes nothing, and only the user repeats it', async () => {
    const nextLaunch = (await launchWithLock()).app.relaunch({ promptResponse: 'cancel' });
    await waitForFailedPrompt(nextLaunch);
    nextLaunch.leaveApp(twoMinutesMs);
    expect(nextLaunch.manager.lock.getState().phase).toBe('promptFailed');

    nextLaunch.phone.controls.setPromptResponse('approve');
    nextLaunch.manager.requestUnlock();

    await nextLaunch.waitForSession();
    expect(nextLaunch.phone.getState().prompts).toHaveLength(2);
  });

  test('signing out works behind a prompt that never closes, and ends the session on the server', async () => {
    const nextLaunch = (await launchWithLock()).app.relaunch({ promptResponse: 'wait' });
    await waitForOpenPrompt(nextLaunch);

    await nextLaunch.manager.signOut();

    await nextLaunch.expectWiped();
    await waitFor(async () => expect(await nextLaunch.listPhoneSessions()).toEqual([]));
  });

  test('an unexplained keychain failure wipes nothing', async () => {
    const { app } = await launchWithLock();
    jest
      .spyOn(app.phone.ports.secureStore, 'readItem')
      .mockRejectedValueOnce(new SecureStoreError('unknown'));
    app.leaveApp(twoMinutesMs);
    await app.waitForStatus('storageFailed');

    await app.manager.restoreSession();

    await expect((await app.waitForSession()).refreshProfile()).resolves.toBeUndefined();
  });

  test('a wipe by the background poll is explained as a sign-out', async () => {
    const { app } = await launchWithLock();
    await wipeSession(app.phone.ports);
    app.leaveApp(twoMinutesMs);
    expect(await app.waitForStatus('signedOut')).toMatchObject({ reason: 'revoked' });
  });
});

describe('removing the passcode wipes and explains', () => {
  test.each([1000, twoMinutesMs])('on returning after %i ms', async (durationMs) => {
    const { app } = await launchWithLock();
    app.phone.controls.setPasscode(false);
    app.leaveApp(durationMs);
    expect(await app.waitForStatus('signedOut')).toMatchObject({ reason: 'keyDestroyed' });
    await app.expectWiped();
  });

  test('at the next launch', async () => {
    const { app } = await launchWithLock();
    app.phone.controls.setPasscode(false);
    const nextLaunch = app.relaunch();
    expect(await nextLaunch.waitForStatus('signedOut')).toMatchObject({ reason: 'keyDestroyed' });
    await nextLaunch.expectWiped();
  });
});

describe('when the workspace requires the lock', () => {
  test('sign-in never stores an ungated key', async () => {
    const app = await launchSession();
    await app.workspace.admin.updateWorkspacePolicy({ requireLock: true });
    const writeItem = jest.spyOn(app.phone.ports.secureStore, 'writeItem');

    await app.signIn();

    expect(writeItem.mock.calls.map(([name]) => name)).toEqual(['key.gated', 'session', 'poll']);
    expect(app.manager.lock.getState().phase).toBe('unlocked');
  });

  test('a phone with no passcode is refused and keeps no session', async () => {
    const app = await launchSession({ hasPasscode: false });
    await app.workspace.admin.updateWorkspacePolicy({ requireLock: true });

    await expect(app.signIn()).rejects.toMatchObject({ code: 'passcodeNotSet' });

    await app.expectWiped();
    await waitFor(async () => expect(await app.listPhoneSessions()).toEqual([]));
  });
});
