import { LaunchedSession, launchSession } from '../../test/launchSession';

interface KillScenario {
  prepare?: (app: LaunchedSession) => Promise<unknown>;
  operate: (app: LaunchedSession) => Promise<unknown>;
  verify: (nextLaunch: LaunchedSession) => Promise<unknown>;
  firstWriteNumber?: number;
}

/** Runs the scenario on a new phone for each write of `operate`, killing the app just before that write. */
async function killAtEveryWrite({ prepare, operate, verify, firstWriteNumber = 1 }: KillScenario) {
  const backend = await launchSession();
  for (let writeNumber = firstWriteNumber; ; writeNumber += 1) {
    const app = new LaunchedSession(backend);
    await app.waitForStatus('signedOut');
    await prepare?.(app);
    const wasKilled = await app.killDuring(() => operate(app), writeNumber);
    if (!wasKilled) return expect(writeNumber).toBeGreaterThan(firstWriteNumber);
    await verify(app.relaunch());
  }
}

async function signInWithDraft(app: LaunchedSession) {
  const { database } = await app.signIn();
  await database.executeBatch([{ sql: `create table drafts as select 'Half a reply' as text` }]);
}

async function expectSessionAndDraft(app: LaunchedSession) {
  const session = await app.waitForSession();
  await expect(session.refreshProfile()).resolves.toBeUndefined();
  expect(await session.database.selectRows({ sql: 'select text from drafts' })).toEqual([
    { text: 'Half a reply' },
  ]);
}

async function expectOneKeyItem(app: LaunchedSession) {
  await expectSessionAndDraft(app);
  const keyItems = Object.keys(app.phone.getState().secureItems).filter((name) => name.startsWith('key.'));
  expect(keyItems).toEqual([app.manager.lock.getState().phase === 'disabled' ? 'key.open' : 'key.gated']);
}

async function rotateTokens(app: LaunchedSession) {
  app.expireAccessToken();
  await (await app.waitForSession()).refreshProfile();
}

test('a kill during token rotation keeps the session and the drafts', async () => {
  await killAtEveryWrite({ prepare: signInWithDraft, operate: rotateTokens, verify: expectSessionAndDraft });
});

test('kills during two rotations in a row keep the session and the drafts', async () => {
  await killAtEveryWrite({
    prepare: signInWithDraft,
    operate: rotateTokens,
    async verify(nextLaunch) {
      await nextLaunch.killDuring(() => rotateTokens(nextLaunch), 2);
      await expectSessionAndDraft(nextLaunch.relaunch());
    },
  });
});

test('a kill while enabling the lock leaves it wholly on or off', async () => {
  await killAtEveryWrite({
    prepare: signInWithDraft,
    operate: (app) => app.manager.setLockEnabled(true),
    verify: expectOneKeyItem,
  });
});

test('a kill while disabling the lock leaves it wholly on or off', async () => {
  await killAtEveryWrite({
    prepare: (app) => signInWithDraft(app).then(() => app.manager.setLockEnabled(true)),
    operate: (app) => app.manager.setLockEnabled(false),
    verify: expectOneKeyItem,
  });
});

test('a kill during sign-in leaves nothing behind', async () => {
  await killAtEveryWrite({
    operate: (app) => app.signIn(),
    verify: (nextLaunch) => nextLaunch.expectWiped(),
  });
});

test('an offline sign-out that is killed after its first write is finished by the next launch', async () => {
  await killAtEveryWrite({
    prepare: (app) => signInWithDraft(app).then(() => app.phone.controls.setNetworkConnected(false)),
    operate: (app) => app.manager.signOut(),
    verify: (nextLaunch) => nextLaunch.expectWiped(),
    firstWriteNumber: 2,
  });
});
