import { z } from 'zod';
import type { Ports } from '../../ports/Ports';
import { SecureStoreError } from '../../ports/security';
import { parseJson } from './parseJson';

const keyByteCount = 32;

const sessionKeysSchema = z.object({ sessionKey: z.string(), databaseKey: z.string() });
export type SessionKeys = z.output<typeof sessionKeysSchema>;

type KeyItemName = 'key.gated' | 'key.open';
type KeyPorts = Pick<Ports, 'secureStore'>;

export function getKeyItemName(isGated: boolean): KeyItemName {
  return isGated ? 'key.gated' : 'key.open';
}

/** The gated item is the setting, so no flag can disagree with it. */
export function isLockEnabled({ secureStore }: KeyPorts): Promise<boolean> {
  return secureStore.hasItem('key.gated');
}

export async function generateKeys({ cryptography }: Ports): Promise<SessionKeys> {
  const [sessionKey, databaseKey] = await Promise.all([
    cryptography.generateRandomHex(keyByteCount),
    cryptography.generateRandomHex(keyByteCount),
  ]);
  return { sessionKey, databaseKey };
}

/** Null when the item is missing or the system destroyed it, which removing the passcode does to `key.gated`. */
export async function readKeys({ secureStore }: KeyPorts, name: KeyItemName): Promise<SessionKeys | null> {
  try {
    return parseJson(sessionKeysSchema, await secureStore.readItem(name));
  } catch (error) {
    const code = error instanceof SecureStoreError && error.code;
    if (code === 'keyInvalidated' || code === 'passcodeNotSet') return null;
    throw error;
  }
}

/** For `key.gated` this prompts once: Android for the write, and iOS for the read that verifies it. */
export async function writeKeys(ports: KeyPorts, name: KeyItemName, keys: SessionKeys): Promise<void> {
  try {
    await ports.secureStore.writeItem(name, JSON.stringify(keys));
    if (!(await readKeys(ports, name))) throw new SecureStoreError('unknown');
  } catch (error) {
    await ports.secureStore.deleteItem(name);
    throw error;
  }
}

/** The source item is deleted last, so an interruption leaves both, which counts as locked. */
export async function moveKeys(ports: KeyPorts, isGated: boolean): Promise<void> {
  if ((await isLockEnabled(ports)) === isGated) return;
  const sourceName = getKeyItemName(!isGated);
  const keys = await readKeys(ports, sourceName);
  if (!keys) throw new SecureStoreError('keyInvalidated');
  await writeKeys(ports, getKeyItemName(isGated), keys);
  await ports.secureStore.deleteItem(sourceName);
}
