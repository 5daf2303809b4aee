import { aesDecryptAsync, aesEncryptAsync, AESSealedData } from 'expo-crypto';
import { cryptography } from './cryptography';

// An identity cipher: these tests cover the encodings and arguments, not AES.
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (length: number) => Uint8Array.from({ length }, (_, index) => index * 15),
  AESEncryptionKey: { import: async (key: string, encoding: string) => ({ key, encoding }) },
  AESSealedData: { fromCombined: jest.fn((bytes) => ({ bytes })) },
  aesEncryptAsync: jest.fn(async (bytes) => ({ combined: async () => bytes })),
  aesDecryptAsync: jest.fn(async ({ bytes }) => bytes),
}));

const key = 'ab'.repeat(32);

test('each random byte becomes two hex digits', async () => {
  expect(await cryptography.generateRandomHex(3)).toBe('000f1e');
});

test('non-ASCII text survives a round trip', async () => {
  const ciphertext = await cryptography.encryptText('Zoë 東京', key);
  expect(await cryptography.decryptText(ciphertext, key)).toBe('Zoë 東京');
});

test('the key is imported as hex and the nonce is left to the library', async () => {
  await cryptography.decryptText(await cryptography.encryptText('text', key), key);
  expect(aesEncryptAsync).toHaveBeenCalledWith(expect.anything(), { key, encoding: 'hex' });
  expect(aesDecryptAsync).toHaveBeenCalledWith(expect.anything(), { key, encoding: 'hex' });
});

test('the ciphertext is passed as bytes, which Android requires', async () => {
  await cryptography.decryptText('6869', key);
  expect(AESSealedData.fromCombined).toHaveBeenCalledWith(Uint8Array.of(0x68, 0x69));
});
