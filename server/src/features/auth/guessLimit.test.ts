import { millisecondsInMinute } from 'date-fns/constants';
import { countBy, range } from 'es-toolkit';
import pMap from 'p-map';
import { expect } from 'vitest';
import { createWorkspaceTest, test } from '../../../test/support/fixtures';
import { forwardSignIn } from '../../../test/support/features/signIn';
import type { Workspace } from '../../../test/support/workspace';

const testWithoutProxy = createWorkspaceTest({ settings: { trustedProxies: [] } });
const officeAddress = '198.51.100.1';
const strangerAddress = '192.0.2.1';

/** Sends wrong passwords in parallel, and returns the number of responses by status. */
async function sendGuesses(
  { apiUrl, technician }: Workspace,
  guessCount: number,
  getSource: (index: number) => { email?: string; address?: string } = () => ({}),
) {
  const responses = await pMap(
    range(guessCount),
    (index) => {
      const { email = technician.email, address = strangerAddress } = getSource(index);
      return forwardSignIn(apiUrl, address, { email, password: `wrong ${index}` });
    },
    // On a slow machine, more would wait past the connection pool's timeout.
    { concurrency: 15 },
  );
  return countBy(responses, ({ status }) => status);
}

function signInFrom({ apiUrl, technician: { email, password } }: Workspace, address: string) {
  return forwardSignIn(apiUrl, address, { email, password });
}

test('only 10 of 30 parallel guesses are checked', async ({ workspace }) => {
  expect(await sendGuesses(workspace, 30)).toEqual({ 401: 10, 429: 20 });
});

test('an address without an account is limited in the same way', async ({ workspace }) => {
  expect(await sendGuesses(workspace, 30, () => ({ email: 'nobody@handrail.example' }))).toEqual({
    401: 10,
    429: 20,
  });
});

test('past the limit the right password is refused, with the time to wait', async ({ workspace }) => {
  await sendGuesses(workspace, 10);

  const { body, headers } = await signInFrom(workspace, strangerAddress);

  expect(JSON.parse(body)).toMatchObject({ status: 429, code: 'tooManyAttempts' });
  expect(Math.ceil(Number(headers.get('Retry-After')) / 60)).toBe(15);
});

test('the limit lifts after 15 minutes', async ({ workspace }) => {
  await sendGuesses(workspace, 11);
  workspace.clock.advance(15 * millisecondsInMinute);

  expect((await signInFrom(workspace, strangerAddress)).status).toBe(200);
});

test('a sign-in clears earlier typing mistakes', async ({ workspace }) => {
  await sendGuesses(workspace, 9);
  await signInFrom(workspace, strangerAddress);

  expect(await sendGuesses(workspace, 10)).toEqual({ 401: 10 });
});

test("a stranger's guesses from one network do not lock the person out", async ({ workspace }) => {
  await sendGuesses(workspace, 120);

  expect((await signInFrom(workspace, officeAddress)).status).toBe(200);
});

test('guesses from many networks are limited, except where the person has signed in', async ({
  workspace,
}) => {
  await signInFrom(workspace, officeAddress);

  expect(await sendGuesses(workspace, 105, (index) => ({ address: `192.0.2.${index}` }))).toEqual({
    401: 100,
    429: 5,
  });
  expect((await signInFrom(workspace, officeAddress)).status).toBe(200);
});

test('one network cannot try a password on every address', async ({ workspace }) => {
  expect(await sendGuesses(workspace, 105, (index) => ({ email: `user${index}@handrail.example` }))).toEqual({
    401: 100,
    429: 5,
  });
});

test('the addresses of one IPv6 subscriber share a limit', async ({ workspace }) => {
  expect(await sendGuesses(workspace, 12, (index) => ({ address: `2001:db8:1:${index}::1` }))).toEqual({
    401: 10,
    429: 2,
  });
});

test('addresses that a client puts before its own in X-Forwarded-For are ignored', async ({ workspace }) => {
  expect(
    await sendGuesses(workspace, 12, (index) => ({ address: `203.0.113.${index}, ${strangerAddress}` })),
  ).toEqual({ 401: 10, 429: 2 });
});

testWithoutProxy('X-Forwarded-For is ignored unless a trusted proxy sent it', async ({ workspace }) => {
  expect(await sendGuesses(workspace, 12, (index) => ({ address: `192.0.2.${index}` }))).toEqual({
    401: 10,
    429: 2,
  });
});
