import fc from 'fast-check';
import { expect, test } from 'vitest';
import { customerFormSchema } from './customers';

/** `prefix` and `suffix` with one stray fragment between them. */
function defineTypo(prefix: string, suffix: string) {
  const fragment = fc.string({ unit: fc.constantFrom(...' 1A.-+(@?&,;#%\n\u200e\u2011'), maxLength: 2 });
  return fragment.map((middle) => prefix + middle + suffix);
}

const form = fc.oneof(
  fc.record({ name: defineTypo('North', 'wind') }),
  fc.record({ mailDomains: fc.tuple(defineTypo('@North', 'wind.example')) }),
  defineTypo('+1 555', '0100').map((phone) => ({ contacts: [{ name: 'Dana', phone }] })),
  defineTypo('Dana', '@northwind.example').map((email) => ({ contacts: [{ name: 'Dana', email }] })),
);
const schema = customerFormSchema.partial();
const parsedForm = form.map((typed) => schema.safeParse(typed).data).filter((parsed) => parsed !== undefined);

test('what the form accepts, the server accepts unchanged', () => {
  const property = fc.property(parsedForm, (parsed) => {
    expect(schema.parse(parsed)).toEqual(parsed);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('an accepted contact adds no parameter to a mailto: or tel: link', () => {
  const property = fc.property(parsedForm, ({ contacts = [] }) => {
    expect(contacts.flatMap(({ email, phone }) => [email, phone]).join('')).not.toMatch(/[?&,;#%\n]/);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
