import { describe, expect, test } from 'vitest';
import type { PhonePlatform } from './phoneState';
import { createSimulatedPhone } from './simulatedPhone';

function createLockedPhone(platform: PhonePlatform) {
  return createSimulatedPhone({ platform, state: { secureItems: { 'key.gated': 'secret' } } });
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('a cancelled prompt rejects the read and keeps the item', async () => {
    const { ports, controls } = createLockedPhone(platform);
    controls.setPromptResponse('cancel');
    await expect(ports.secureStore.readItem('key.gated')).rejects.toMatchObject({ code: 'notAuthenticated' });
    expect(await ports.secureStore.hasItem('key.gated')).toBe(true);
  });

  test('a waiting prompt completes the read when it is approved', async () => {
    const { ports, controls, getState } = createLockedPhone(platform);
    controls.setBiometrics(false);
    controls.setPromptResponse('wait');
    const valuePromise = ports.secureStore.readItem('key.gated');
    await expect.poll(() => getState().pendingPrompt?.method).toBe('passcode');
    controls.answerPrompt('approve');
    expect(await valuePromise).toBe('secret');
  });

  test('a gated write needs a passcode', async () => {
    const { ports } = createSimulatedPhone({ platform, state: { hasPasscode: false } });
    await expect(ports.secureStore.writeItem('key.gated', 'a')).rejects.toMatchObject({
      code: 'passcodeNotSet',
    });
  });
});

test.each([
  ['ios', 0],
  ['android', 1],
] as const)('a gated write on %s shows %i prompts', async (platform, expectedCount) => {
  const { ports, getState } = createSimulatedPhone({ platform });
  await ports.secureStore.writeItem('key.gated', 'secret');
  expect(getState().prompts).toHaveLength(expectedCount);
});

test('the iOS prompt makes the app inactive and then active', async () => {
  const { ports } = createLockedPhone('ios');
  const appStates: string[] = [];
  ports.lifecycle.subscribe((appState) => appStates.push(appState));
  await ports.secureStore.readItem('key.gated');
  expect(appStates).toEqual(['inactive', 'active']);
});

test('removing the passcode on iOS deletes the gated item', async () => {
  const { ports, controls } = createLockedPhone('ios');
  controls.setPasscode(false);
  expect(await ports.secureStore.readItem('key.gated')).toBeNull();
});

test('removing the passcode on Android invalidates the gated item permanently', async () => {
  const { ports, controls } = createLockedPhone('android');
  controls.setPasscode(false);
  controls.setPasscode(true);
  await expect(ports.secureStore.readItem('key.gated')).rejects.toMatchObject({ code: 'keyInvalidated' });
});

test('a kill in the middle of an iOS write loses the item', async () => {
  const { ports, controls, getState } = createSimulatedPhone({ state: { secureItems: { session: 'old' } } });
  controls.killAtWrite(2);
  void ports.secureStore.writeItem('session', 'new');
  await expect.poll(() => getState().isKilled).toBe(true);
  expect(getState().secureItems).toEqual({});
});
