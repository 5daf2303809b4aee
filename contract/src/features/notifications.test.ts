import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTargetLink, parseTargetLink, targetTypes } from './notifications';

const targetType = fc.constantFrom(...targetTypes);

test('a link carries any target unchanged', () => {
  const property = fc.property(targetType, fc.stringMatching(/^[\w-]{1,64}$/), (type, targetId) => {
    const target = { targetType: type, targetId };
    expect(parseTargetLink(formatTargetLink(target))).toEqual(target);
  });
  fc.assert(property, { seed: 1 });
});

test('a link with anything after the id has no target', () => {
  const property = fc.property(
    targetType,
    fc.constantFrom(...'/?#.%@ \n'),
    fc.string(),
    (type, separator, rest) => {
      expect(parseTargetLink(`handrail://${type}/7${separator}${rest}`)).toBeUndefined();
    },
  );
  fc.assert(property, { seed: 1 });
});
