import { createHmac, hash } from 'node:crypto';

/** For input with high entropy, or that is not secret. */
export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

/** For input that could be guessed from its plain hash. `purpose` separates the uses of one key. */
export function computeKeyedHash(secretKey: string, purpose: string, text: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}\n${text}`).digest('base64url');
}
