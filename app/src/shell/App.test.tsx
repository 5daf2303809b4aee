import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { launchApp, type LaunchedApp } from '../../test/launchApp';
import { createEventQueue } from '../ports/eventQueue';
import { SecureStoreError } from '../ports/security';
import { App } from './App';

const portalPage = { status: 200, body: '<html><body>Welcome to the guest Wi-Fi</body></html>' };

async function enableLock(app: LaunchedApp) {
  await app.openMoreItem('Security');
  const lockSwitch = await screen.findByLabelText('App lock');
  await act(async () => fireEvent(lockSwitch, 'valueChange', true));
  await waitFor(() => expect(app.phone.getState().secureItems['key.open']).toBeUndefined());
}

async function openAccount(app: LaunchedApp) {
  await app.openMoreItem('Account');
  await screen.findByText('This phone');
}

describe('session expiry', () => {
  test('an open app returns to Sign-in when the duration has passed', async () => {
    const app = await launchApp({ role: 'technician' });
    await app.controlPhone((controls) => controls.advanceClock((7 * 24 + 1) * millisecondsInHour));
    expect(await screen.findByText('Your sign-in has expired. Sign in again.')).toBeOnTheScreen();
  });
});

describe('permission gating', () => {
  test.each([
    ['admin', 1],
    ['technician', 0],
  ] as const)('More shows the %s %i Workspace policy row(s)', async (role, expectedCount) => {
    const app = await launchApp({ role });
    await app.openTab('More');
    await screen.findByText('Security');
    expect(screen.queryAllByText('Workspace policy')).toHaveLength(expectedCount);
  });

  test('a 403 shows its message and removes the control', async () => {
    const app = await launchApp({ role: 'admin' });
    await app.openMoreItem('Workspace policy');
    fireEvent.press(await screen.findByRole('radio', { name: '1 day' }));
    const { database, admin } = app.workspace;
    await database.updateTable('accounts').set({ role: 'viewer' }).where('id', '=', admin.id).execute();

    await app.pressButton('Save policy');

    expect(await screen.findByText("You don't have permission")).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Save policy')).not.toBeOnTheScreen());
  });
});

describe('the lock', () => {
  test('covers the screen in the background, so that no data shows before the resume is handled', async () => {
    const app = await launchApp({ role: 'technician' });
    await enableLock(app);
    await app.controlPhone((controls) => controls.moveToBackground());
    expect(screen.getByLabelText('Handrail')).toBeOnTheScreen();
    await app.controlPhone((controls) => controls.moveToForeground());
    expect(screen.queryByLabelText('Handrail')).not.toBeOnTheScreen();
  });

  test('hides an open sheet in the background, which the cover cannot overlap', async () => {
    const app = await launchApp({ role: 'technician' });
    await enableLock(app);
    await app.openRecord('device', (await app.workspace.findDevice('SRV-DC-01')).id);
    await app.pressButton('Actions');
    expect(await screen.findByText('Flush DNS')).toBeVisible();
    await app.controlPhone((controls) => controls.moveToBackground());
    expect(screen.getByText('Flush DNS')).not.toBeVisible();
  });

  test('a link that arrives before the app is active waits for Unlock', async () => {
    const app = await launchApp({ role: 'technician' });
    const { ports } = app.phone;
    const { id } = await app.workspace.findDevice('SRV-DC-01');
    // The simulated phone's own links always arrive after the app is active.
    const earlyLinks = createEventQueue<string>();
    screen.unmount();
    render(
      <App ports={{ ...ports, links: { ...ports.links, subscribeToIncoming: earlyLinks.subscribe } }} />,
    );
    await enableLock(app);
    await app.controlPhone((controls) => controls.moveToBackground());
    await app.controlPhone((controls) => controls.advanceClock(2 * millisecondsInMinute));

    await act(async () => earlyLinks.emit(`handrail://device/${id}`));
    await app.controlPhone((controls) => controls.moveToForeground());

    expect(await screen.findByText('Inventory')).toBeOnTheScreen();
  });

  test('unmounts every workspace screen', async () => {
    const app = await launchApp({ role: 'technician' });
    await enableLock(app);
    await app.controlPhone((controls) => {
      controls.setPromptResponse('cancel');
      controls.moveToBackground();
      controls.advanceClock(2 * millisecondsInMinute);
      controls.moveToForeground();
    });
    expect(screen.getByText('Handrail is locked')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Overview|App lock/, { includeHiddenElements: true })).toHaveLength(0);
  });
});

describe('faults', () => {
  test.each(['corruptDatabases', 'deleteDatabases'] as const)(
    'the app relaunches signed in after %s',
    async (fault) => {
      const app = await launchApp({ role: 'technician' });
      app.phone.controls.killProcess();
      await app.phone.controls[fault]();
      app.relaunch();
      await openAccount(app);
      expect(screen.queryByText(/Can't save/)).not.toBeOnTheScreen();
    },
  );

  test('a missing store on a full disk is explained, and Retry recovers', async () => {
    const app = await launchApp({ role: 'technician' });
    app.phone.controls.killProcess();
    await app.phone.controls.deleteDatabases();
    app.phone.controls.setDiskFull(true);
    app.relaunch();
    expect(await screen.findByText("Can't open your saved data")).toBeOnTheScreen();

    app.phone.controls.setDiskFull(false);
    await app.pressButton('Retry');
    expect(await app.findTab('More')).toBeOnTheScreen();
  });

  test('signing in on a full disk is explained', async () => {
    const app = await launchApp({ phoneState: { isDiskFull: true } });
    await app.submitSignIn(app.workspace.technician);
    expect(await screen.findByText("Can't save to this phone. Free up some storage.")).toBeOnTheScreen();
  });

  test('a token refresh on a full disk is explained', async () => {
    const app = await launchApp({ role: 'admin' });
    await app.openMoreItem('Workspace policy');
    fireEvent.press(await screen.findByRole('radio', { name: '1 day' }));
    app.workspace.clock.advance(16 * millisecondsInMinute);
    jest.spyOn(app.phone.ports.secureStore, 'writeItem').mockRejectedValue(new SecureStoreError('unknown'));
    await app.pressButton('Save policy');
    expect(await screen.findByText("Can't save to this phone. Free up some storage.")).toBeOnTheScreen();
  });

  test('a captive portal shows the banner and keeps the data on screen', async () => {
    const app = await launchApp({ role: 'technician' });
    await openAccount(app);
    app.gateway.addFault({ request: /./, response: portalPage });
    await app.pullToRefresh();
    expect(await screen.findByText(/^Can't reach the workspace\./)).toBeOnTheScreen();
    expect(screen.getByText('This phone')).toBeOnTheScreen();
  });

  test('an unknown field, role and permission from a newer server are tolerated', async () => {
    const app = await launchApp();
    app.gateway.addFault({
      request: /^(POST \/auth\/login|GET \/me)$/,
      transformBody(body) {
        const response = JSON.parse(body);
        response.user.role = 'auditor';
        response.permissions.push({ key: 'report.export', allowed: true });
        return JSON.stringify({ ...response, branding: { name: 'Acme' } });
      },
    });
    await app.signIn(app.workspace.technician);
    await openAccount(app);
    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });

  test('a render error is reported with the user id, and Restart recovers', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const app = await launchApp({ role: 'technician' });
    const error = new Error('Simulated render failure');
    // More reads this setting while it renders.
    Object.defineProperty(app.phone.ports.settings, 'appVersion', {
      get() {
        throw error;
      },
    });
    await app.openTab('More');
    Object.defineProperty(app.phone.ports.settings, 'appVersion', { value: 'development' });
    await app.pressButton('Restart');

    expect(await app.findTab('More')).toBeOnTheScreen();
    expect(app.phone.getState().crashReports).toContainEqual({
      kind: 'error',
      error,
      userId: app.workspace.technician.id,
    });
    consoleError.mockRestore();
  });
});
