import { millisecondsInWeek } from 'date-fns/constants';
import { launchSession } from '../../test/launchSession';
import type { Ports } from '../ports/Ports';
import { UnreachableError } from './errors';
import { sendPollRequest } from './sendPollRequest';
import { readPollItem } from './storage/pollItem';

const emptyPage = { items: [], nextCursor: null };
const pageResponse = { status: 200, body: JSON.stringify(emptyPage) };
const refusal = { title: 'Unauthorized', status: 401, code: 'unauthenticated', detail: 'Sign in again' };

async function launchSignedIn() {
  const app = await launchSession();
  await app.signIn();
  const sendRequest = jest.fn().mockResolvedValue(pageResponse);
  const sendPoll = (overrides?: Partial<Ports>) =>
    sendPollRequest({ ...app.phone.ports, http: { sendRequest }, ...overrides }, 'listSessions', {});
  return { app, sendRequest, sendPoll };
}

test('sends the poll token, with no prompt when the lock is on', async () => {
  const { app, sendRequest, sendPoll } = await launchSignedIn();
  await app.manager.setLockEnabled(true);
  const { prompts } = app.phone.getState();
  const pollItem = await readPollItem(app.phone.ports);

  expect(await sendPoll()).toEqual(emptyPage);

  expect(sendRequest.mock.calls[0][0].headers.Authorization).toBe(`Bearer ${pollItem!.pollToken}`);
  expect(app.phone.getState().prompts).toEqual(prompts);
});

test('wipes the phone when the server refuses the token', async () => {
  const { app, sendRequest, sendPoll } = await launchSignedIn();
  sendRequest.mockResolvedValue({ status: 401, body: JSON.stringify(refusal) });

  expect(await sendPoll()).toBeNull();

  await app.expectWiped();
});

test('a wipe also closes the session that is open in the same process', async () => {
  const { app, sendRequest, sendPoll } = await launchSignedIn();
  sendRequest.mockResolvedValue({ status: 401, body: JSON.stringify(refusal) });
  app.phone.controls.moveToBackground();
  await sendPoll();

  app.phone.controls.setNetworkConnected(false);
  app.phone.controls.moveToForeground();

  expect(await app.waitForStatus('signedOut')).toMatchObject({ reason: 'revoked' });
});

test('keeps the session after a network failure', async () => {
  const { app, sendRequest, sendPoll } = await launchSignedIn();
  sendRequest.mockRejectedValue(new Error('fetch failed'));

  await expect(sendPoll()).rejects.toThrow(UnreachableError);

  expect(await readPollItem(app.phone.ports)).not.toBeNull();
});

test('wipes an expired session without a request', async () => {
  const { app, sendRequest, sendPoll } = await launchSignedIn();
  const clock = { ...app.phone.ports.clock, getWallTime: () => Date.now() + millisecondsInWeek };

  expect(await sendPoll({ clock })).toBeNull();

  await app.expectWiped();
  expect(sendRequest).not.toHaveBeenCalled();
});

test('discards a response that arrives after sign-out', async () => {
  const { app, sendRequest, sendPoll } = await launchSignedIn();
  sendRequest.mockImplementation(() => app.manager.signOut().then(() => pageResponse));

  expect(await sendPoll()).toBeNull();
});
