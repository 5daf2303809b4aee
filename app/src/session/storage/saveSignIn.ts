import { profileSchema, type SignIn } from '@handrail/contract';
import type { Ports } from '../../ports/Ports';
import type { PollItem } from './pollItem';
import { writeSavedSession } from './savedSession';
import { generateKeys, getKeyItemName, writeKeys, type SessionKeys } from './sessionKeys';
import { wipeSession } from './wipeSession';

/** Stores a new session under new keys. When the workspace requires the lock, the keys are never stored ungated. */
export async function saveSignIn(
  ports: Ports,
  workspaceHost: string,
  signIn: SignIn,
): Promise<{ keys: SessionKeys; pollItem: PollItem }> {
  const { accessToken, refreshToken, pollToken } = signIn;
  // Only the duration is taken from the server, because the phone's clock may be hours off.
  const durationMs = Date.parse(signIn.expiresAt) - Date.parse(signIn.signedInAt);
  const signedInAt = ports.clock.getWallTime();
  const pollItem = { workspaceHost, pollToken, expiresAt: new Date(signedInAt + durationMs).toISOString() };

  // An earlier wipe may have failed to delete an item, which would be mistaken for part of this session.
  const [keys] = await Promise.all([generateKeys(ports), wipeSession(ports)]);
  try {
    await writeKeys(ports, getKeyItemName(signIn.policy.requireLock), keys);
    await writeSavedSession(ports, keys.sessionKey, {
      version: 1,
      workspaceHost,
      accessToken,
      refreshToken,
      profile: profileSchema.parse(signIn),
      signedInAt,
      highestTime: signedInAt,
    });
    await ports.secureStore.writeItem('poll', JSON.stringify(pollItem));
  } catch (error) {
    await wipeSession(ports);
    throw error;
  }
  await ports.backgroundTask.register().catch((error) => ports.crashReporter.reportError(error));
  return { keys, pollItem };
}
