import { profileSchema } from '@handrail/contract';
import { z } from 'zod';
import type { Ports } from '../../ports/Ports';
import { SessionSaveError } from '../errors';
import { parseJson } from './parseJson';

const savedSessionSchema = z.object({
  version: z.literal(1),
  workspaceHost: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  profile: profileSchema,
  /** Both are milliseconds since the epoch on the phone's clock. */
  signedInAt: z.number(),
  highestTime: z.number(),
});
export type SavedSession = z.output<typeof savedSessionSchema>;

/** Null when the session is missing or damaged. */
export async function readSavedSession(
  { secureStore, cryptography }: Ports,
  sessionKey: string,
): Promise<SavedSession | null> {
  const ciphertext =
    (await secureStore.readItem('session')) ?? (await secureStore.readItem('session.backup'));
  if (ciphertext === null) return null;
  return parseJson(
    savedSessionSchema,
    await cryptography.decryptText(ciphertext, sessionKey).catch(() => null),
  );
}

export async function writeSavedSession(
  { secureStore, cryptography }: Ports,
  sessionKey: string,
  session: SavedSession,
): Promise<void> {
  try {
    const ciphertext = await cryptography.encryptText(JSON.stringify(session), sessionKey);
    // iOS overwrites by deleting and then adding, so a kill between the two would lose the only copy.
    if (await secureStore.hasItem('session')) await secureStore.writeItem('session.backup', ciphertext);
    await secureStore.writeItem('session', ciphertext);
  } catch (cause) {
    throw new SessionSaveError(cause);
  }
}
