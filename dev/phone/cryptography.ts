import type { Cryptography } from '../../app/src/ports/security';

const ivByteCount = 12;

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function decodeHex(hex: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(hex.match(/.{1,2}/g) ?? [], (pair) => parseInt(pair, 16));
}

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', decodeHex(key), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

export async function hashText(text: string): Promise<string> {
  return encodeHex(new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))));
}

export const cryptography: Cryptography = {
  generateRandomHex: async (byteCount) => encodeHex(crypto.getRandomValues(new Uint8Array(byteCount))),
  async encryptText(plaintext, key) {
    const iv = crypto.getRandomValues(new Uint8Array(ivByteCount));
    const bytes = new TextEncoder().encode(plaintext);
    const encrypted = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, await importKey(key), bytes);
    return encodeHex(iv) + encodeHex(new Uint8Array(encrypted));
  },
  async decryptText(ciphertext, key) {
    const bytes = decodeHex(ciphertext);
    const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, ivByteCount) };
    const decrypted = await crypto.subtle.decrypt(
      algorithm,
      await importKey(key),
      bytes.subarray(ivByteCount),
    );
    return new TextDecoder().decode(decrypted);
  },
};
