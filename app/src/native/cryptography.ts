import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytesAsync,
} from 'expo-crypto';
import { z } from 'zod';
import type { Cryptography } from '../ports/security';

// Hermes provides the encoder and Expo installs the decoder, for UTF-8 only. Neither declares its type.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
declare const TextDecoder: new () => { decode(bytes: Uint8Array): string };

export const cryptography: Cryptography = {
  // The synchronous getRandomBytes falls back to Math.random in debug builds.
  generateRandomHex: async (byteCount) => z.util.uint8ArrayToHex(await getRandomBytesAsync(byteCount)),
  async encryptText(plaintext, key) {
    const bytes = new TextEncoder().encode(plaintext);
    const sealedData = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key, 'hex'));
    return z.util.uint8ArrayToHex(await sealedData.combined());
  },
  async decryptText(ciphertext, key) {
    // On Android, fromCombined accepts only bytes, although its type also allows base64.
    const sealedData = AESSealedData.fromCombined(z.util.hexToUint8Array(ciphertext));
    return new TextDecoder().decode(
      await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'hex')),
    );
  },
};
