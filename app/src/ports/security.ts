/** `key.gated` needs biometrics or the passcode; the other items are readable without a prompt. */
export type SecureItemName = 'key.gated' | 'key.open' | 'session' | 'session.backup' | 'poll';

export type SecureStoreErrorCode =
  /** The prompt was cancelled, failed, timed out or is locked out. The item is intact. */
  | 'notAuthenticated'
  /** The system cannot prompt now. The item is intact. */
  | 'interactionNotAllowed'
  /** The system destroyed the key that protected the item. */
  | 'keyInvalidated'
  | 'passcodeNotSet'
  | 'unknown';

export class SecureStoreError extends Error {
  constructor(readonly code: SecureStoreErrorCode) {
    super(`Secure store operation failed with code ${code}`);
    this.name = 'SecureStoreError';
  }
}

/** Every method rejects with a SecureStoreError. */
export interface SecureStore {
  /** Null when the item is missing. Prompts for `key.gated`. */
  readItem(name: SecureItemName): Promise<string | null>;
  /** Not atomic on iOS. Prompts for `key.gated` on Android only. */
  writeItem(name: SecureItemName, value: string): Promise<void>;
  /** Never prompts. */
  hasItem(name: SecureItemName): Promise<boolean>;
  deleteItem(name: SecureItemName): Promise<void>;
}

export interface Cryptography {
  /** `byteCount` cryptographically random bytes, hex-encoded. */
  generateRandomHex(byteCount: number): Promise<string>;
  /** AES-256-GCM with a hex-encoded 32-byte key. */
  encryptText(plaintext: string, key: string): Promise<string>;
  /** Rejects when `key` is wrong or `ciphertext` was modified. */
  decryptText(ciphertext: string, key: string): Promise<string>;
}

export interface DeviceSecurity {
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics with passcode fallback. False when the prompt is cancelled or fails. */
  authenticateOwner(promptTitle: string): Promise<boolean>;
  isJailbroken(): boolean;
}
