import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { signIn, unauthenticated } from '../../../test/support/features/signIn';

test('an access token expires after 15 minutes, and a refresh replaces it', async ({
  workspace: { technician, clock },
}) => {
  const first = await technician.getTokens();
  clock.advance(16 * millisecondsInMinute);
  await expect(technician.getProfile({}, { token: first.accessToken })).rejects.toMatchObject(
    unauthenticated,
  );

  const second = await technician.refreshTokens(first);

  expect((await technician.getProfile({}, { token: second.accessToken })).user.id).toBe(technician.id);
});

test('a refresh rotates both tokens', async ({ workspace: { technician } }) => {
  const first = await technician.getTokens();

  const second = await technician.refreshTokens(first);

  expect(second.refreshToken).not.toBe(first.refreshToken);
  await expect(technician.getProfile({}, { token: first.accessToken })).rejects.toMatchObject(
    unauthenticated,
  );
});

test('a refresh does not extend the session', async ({ workspace: { technician, clock } }) => {
  const { refreshToken, expiresAt } = await signIn(technician, { signInDuration: '1d' });
  clock.advance(24 * millisecondsInHour - 5 * millisecondsInMinute);
  const tokens = await technician.refreshTokens({ refreshToken });

  clock.advance(6 * millisecondsInMinute);

  expect(tokens.expiresAt).toBe(expiresAt);
  await expect(technician.getProfile({}, { token: tokens.accessToken })).rejects.toMatchObject(
    unauthenticated,
  );
  await expect(technician.refreshTokens(tokens)).rejects.toMatchObject(unauthenticated);
});

test('a refresh whose answer was lost can be repeated days later', async ({
  workspace: { technician, clock },
}) => {
  const first = await technician.getTokens();
  const lostAnswer = await technician.refreshTokens(first);
  clock.advance(3 * millisecondsInDay);

  const repeatedAnswer = await technician.refreshTokens(first);

  expect(repeatedAnswer).toEqual(lostAnswer);
  expect((await technician.getProfile({}, { token: repeatedAnswer.accessToken })).user.id).toBe(
    technician.id,
  );
});

test('concurrent refreshes all get the same working tokens', async ({ workspace: { technician } }) => {
  const first = await technician.getTokens();

  const answers = await Promise.all(range(12).map(() => technician.refreshTokens(first)));

  expect(answers).toEqual(answers.map(() => answers[0]));
  expect((await technician.getProfile({}, { token: answers[0]!.accessToken })).user.id).toBe(technician.id);
});

test('a refresh token presented after the next access token was used ends the session', async ({
  workspace: { technician },
}) => {
  const first = await technician.getTokens();
  const second = await technician.refreshTokens(first);
  await technician.getProfile({}, { token: second.accessToken });

  await expect(technician.refreshTokens(first)).rejects.toMatchObject(unauthenticated);

  await expect(technician.getProfile({}, { token: second.accessToken })).rejects.toMatchObject(
    unauthenticated,
  );
});

test.for([2, 5])(
  'a refresh token presented %i rotations later ends the session',
  async (rotationCount, { workspace: { technician } }) => {
    const first = await technician.getTokens();
    let latest = await technician.refreshTokens(first);
    for (let count = 1; count < rotationCount; count++) latest = await technician.refreshTokens(latest);

    await expect(technician.refreshTokens(first)).rejects.toMatchObject(unauthenticated);

    await expect(technician.refreshTokens(latest)).rejects.toMatchObject(unauthenticated);
  },
);

test.for(['accessToken', 'pollToken'] as const)(
  'the %s cannot refresh the session, or end it by trying',
  async (name, { workspace: { technician } }) => {
    const tokens = await technician.getTokens();

    await expect(technician.refreshTokens({ refreshToken: tokens[name] })).rejects.toMatchObject(
      unauthenticated,
    );

    expect((await technician.getProfile({})).user.id).toBe(technician.id);
  },
);
