import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSearchText, foldText, parseSearchQuery } from './searchText';

const character = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
const text = fc.string({ unit: fc.oneof(character, fc.constantFrom(...' \n%_\\#1aÉßİΣ\u0301\u200b')) });

test('a name is found by a query that repeats it', () => {
  const property = fc.property(text, (name) => {
    const searchText = buildSearchText('customer', { name });
    expect(parseSearchQuery('customer', name).words.filter((word) => !searchText.includes(word))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('composed and decomposed text fold alike', () => {
  const property = fc.property(text, (name) => {
    expect(foldText(name.normalize('NFD'))).toBe(foldText(name.normalize('NFC')));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('no text spills into the next field', () => {
  const property = fc.property(text, text, (title, body) => {
    expect(buildSearchText('notification', { title, body }).split('\n')).toHaveLength(2);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a query adds no wildcard to a LIKE pattern', () => {
  const property = fc.property(text, (query) => {
    const [pattern] = parseSearchQuery('customer', query).ranks[0]!.patterns;
    expect(pattern!.replace(/\\./gs, '').match(/[%_\\]/g)).toEqual(['%']);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
