import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanLine } from './cleanText';

test('any text becomes one storable line within its limit', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', ' ', '\r', '\n', '\0', '\x85', '\u202e', '\ud83d', '😀'),
  });
  const property = fc.property(text, fc.nat(12), (source, maxLength) => {
    const line = cleanLine(source, maxLength);
    expect(line).toMatch(/^[a 😀]*$/u);
    expect(line.length).toBeLessThanOrEqual(maxLength);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
