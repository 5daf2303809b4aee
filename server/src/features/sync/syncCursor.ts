import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { z } from 'zod';
import { computeKeyedHash } from '../../core/hashing';

const algorithm = 'aes-256-gcm';
const nonceLength = 12;
const authTagLength = 16;

const checkpointSchema = z.object({ snapshot: z.string(), timeMs: z.number() });
export type Checkpoint = z.output<typeof checkpointSchema>;

const syncCursorSchema = z.object({
  /** The phone has every change up to here. Null during a full sync. */
  since: checkpointSchema.nullable(),
  /** The position within a round of several pages, which ends at `until`. */
  round: z.object({ until: checkpointSchema, stepIndex: z.number(), lastId: z.string() }).nullable(),
});
export type SyncCursor = z.output<typeof syncCursorSchema>;

/** A cursor decrypts only while `scope` is the same as when it was made. */
export function deriveCursorKey(secretKey: string, scope: readonly unknown[]): Buffer {
  return Buffer.from(computeKeyedHash(secretKey, 'syncCursor', JSON.stringify(scope)), 'base64url');
}

/** Encrypted, because transaction ids would reveal the rate of writes to hidden records. */
export function encryptCursor(key: Buffer, cursor: SyncCursor): string {
  const nonce = randomBytes(nonceLength);
  const cipher = createCipheriv(algorithm, key, nonce, { authTagLength });
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(cursor)), cipher.final()]);
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64url');
}

/** Null when `text` was not made with `key`. */
export function decryptCursor(key: Buffer, text: string): SyncCursor | null {
  const bytes = Buffer.from(text, 'base64url');
  try {
    const decipher = createDecipheriv(algorithm, key, bytes.subarray(0, nonceLength), { authTagLength });
    decipher.setAuthTag(bytes.subarray(-authTagLength));
    const ciphertext = bytes.subarray(nonceLength, -authTagLength);
    const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    return syncCursorSchema.parse(JSON.parse(plaintext.toString()));
  } catch {
    return null;
  }
}
