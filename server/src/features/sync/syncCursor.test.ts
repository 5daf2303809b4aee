import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decryptCursor, deriveCursorKey, encryptCursor } from './syncCursor';

const key = deriveCursorKey(crypto.randomUUID(), []);
const checkpoint = fc.record({ snapshot: fc.string(), timeMs: fc.maxSafeNat() });
const cursor = fc.record({
  since: fc.option(checkpoint),
  round: fc.option(fc.record({ until: checkpoint, stepIndex: fc.nat(), lastId: fc.string() })),
});

test('any cursor decrypts to itself', () => {
  const property = fc.property(cursor, (expected) => {
    expect(decryptCursor(key, encryptCursor(key, expected))).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});

test('a cursor with any byte changed is no cursor', () => {
  const property = fc.property(
    cursor,
    fc.nat(),
    fc.integer({ min: 1, max: 255 }),
    (original, index, mask) => {
      const bytes = Buffer.from(encryptCursor(key, original), 'base64url');
      bytes[index % bytes.length]! ^= mask;
      expect(decryptCursor(key, bytes.toString('base64url'))).toBeNull();
    },
  );
  fc.assert(property, { seed: 1 });
});

test('any other text is no cursor', () => {
  const property = fc.property(fc.string({ size: 'medium' }), (text) => {
    expect(decryptCursor(key, text)).toBeNull();
  });
  fc.assert(property, { seed: 1 });
});
