import { millisecondsInHour } from 'date-fns/constants';
import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { signIn, unauthenticated } from '../../../test/support/features/signIn';
import { createAuthenticator } from './authenticator';

test.for(['accessToken', 'pollToken'] as const)(
  'an hour-old %s signs out',
  async (name, { workspace: { technician, clock } }) => {
    const tokens = await technician.getTokens();
    clock.advance(millisecondsInHour);

    await technician.signOut({}, { token: tokens[name] });

    await expect(technician.refreshTokens(tokens)).rejects.toMatchObject(unauthenticated);
  },
);

test('a refresh token whose answer was lost signs out', async ({ workspace: { technician } }) => {
  const { refreshToken } = await technician.getTokens();
  const lostAnswer = await technician.refreshTokens({ refreshToken });

  await technician.signOut({ refreshToken }, { token: undefined });

  await expect(technician.refreshTokens(lostAnswer)).rejects.toMatchObject(unauthenticated);
});

test('the poll token ends with its session', async ({ workspace: { technician, services } }) => {
  const authenticate = createAuthenticator(services);
  const { pollToken } = await technician.getTokens();
  expect((await authenticate(pollToken, 'poll')).actor.id).toBe(technician.id);

  await technician.signOut({});

  await expect(authenticate(pollToken, 'poll')).rejects.toMatchObject(unauthenticated);
});

test("signing out twice leaves the person's other phones signed in", async ({
  workspace: { technician },
}) => {
  const { accessToken } = await signIn(technician);

  await technician.signOut({}, { token: accessToken });
  await technician.signOut({}, { token: accessToken });

  expect((await technician.listSessions({})).items).toMatchObject([{ isCurrent: true }]);
});

test('a sign-out without a token ends nothing', async ({ workspace: { technician } }) => {
  await technician.signOut({}, { token: undefined });

  expect((await technician.listSessions({})).items).toHaveLength(1);
});
