import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { signIn, unauthenticated } from '../../../test/support/features/signIn';

test('a person sees their own phones, the current one first', async ({ workspace: { technician } }) => {
  const { signedInAt, expiresAt } = await signIn(technician, { phoneName: 'Pixel 9' });

  expect((await technician.listSessions({})).items).toMatchObject([
    { phoneName: null, isCurrent: true },
    { phoneName: 'Pixel 9', isCurrent: false, signedInAt, lastActiveAt: signedInAt, expiresAt },
  ]);
});

test("a request moves the phone's last activity", async ({ workspace: { technician, clock } }) => {
  clock.advance(5 * millisecondsInMinute);

  const { signedInAt, lastActiveAt } = (await technician.listSessions({})).items[0]!;

  expect(Date.parse(lastActiveAt) - Date.parse(signedInAt)).toBeGreaterThanOrEqual(5 * millisecondsInMinute);
});

test('an expired session is not listed', async ({ workspace: { technician, clock } }) => {
  await signIn(technician, { phoneName: 'Loan phone', signInDuration: '1d' });
  clock.advance(millisecondsInDay);

  const { items } = await technician.listSessions({});

  expect(items.map(({ phoneName }) => phoneName)).not.toContain('Loan phone');
});

test('a lost phone is signed out from another', async ({ workspace: { technician } }) => {
  const { accessToken, refreshToken } = await signIn(technician, { phoneName: 'Lost phone' });
  const { items } = await technician.listSessions({});

  await technician.endSession({ id: items.find(({ phoneName }) => phoneName === 'Lost phone')!.id });

  await expect(technician.getProfile({}, { token: accessToken })).rejects.toMatchObject(unauthenticated);
  await expect(technician.refreshTokens({ refreshToken })).rejects.toMatchObject(unauthenticated);
});

test("a colleague's phone cannot be signed out", async ({ workspace: { technician, admin } }) => {
  const { id } = (await technician.listSessions({})).items[0]!;

  await expect(admin.endSession({ id })).rejects.toMatchObject({ status: 404 });
  expect((await technician.listSessions({})).items).toHaveLength(1);
});
