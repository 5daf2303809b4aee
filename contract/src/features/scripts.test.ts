import fc from 'fast-check';
import { expect, test } from 'vitest';
import { variableNameSchema } from './scripts';

test('an accepted parameter name is a plain identifier in every shell', () => {
  const text = fc.string({ unit: fc.constantFrom(...'abcXYZ_1= $;\n\0ßıé'), maxLength: 4 });
  const property = fc.property(text, (typed) => {
    const { data: name } = variableNameSchema.safeParse(typed);
    fc.pre(name !== undefined);
    expect(name).toMatch(/^(?!\d)\w+$/);
  });
  fc.assert(property, { seed: 1 });
});

test('a reserved name is refused in any letter case', () => {
  const name = fc.mixedCase(
    fc.constantFrom('path', 'ifs', 'ld_preload', 'bash_env', 'psmodulepath', 'https_proxy'),
  );
  const property = fc.property(name, (typed) => {
    expect(variableNameSchema.safeParse(` ${typed} `).success).toBe(false);
  });
  fc.assert(property, { seed: 1 });
});
