import type { EndpointName } from '@handrail/contract';
import fc from 'fast-check';
import { findKnownValue } from '../../access/support/buildInput';
import {
  getInputSchema,
  listChildren,
  listVariants,
  type JsonSchema,
} from '../../access/support/inputFields';
import type { Records } from '../../access/support/insertRecords';

/** The syntax of SQL, LIKE, tsquery, arrays, JSON, shells, headers, URLs and spreadsheets, and awkward Unicode. */
// prettier-ignore
const fragments = [
  'a', 'Z', '1', ' ', "'", '"', '\\', '%', '_', ';', '--', '$1', '$&', '&', '|', '!', ':*', '<->', '(', ')', '{', '}',
  ',', 'NULL', '`', '\r\n', '\n', '\t', 'Bcc: x@example.com', '<b>', '=', '+', '@', '../', '?', '#', '\x1b[2J',
  '__proto__', 'é', '\u0301', 'ß', 'İ', 'ﷺ', '微', '😀', '\u200b', '\u202e', '\u2028', '\uffff',
];

export const oddText = fc.string({ unit: fc.constantFrom(...fragments), minLength: 1 });

/** Inputs of the shape that the endpoint's schema describes, with the ids of `records` and odd values elsewhere. */
export function defineInputArbitrary(name: EndpointName, records: Records) {
  function defineValue(union: JsonSchema, keys: string[]): fc.Arbitrary<unknown> {
    return fc.oneof(...listVariants(union).map((schema) => defineVariant(schema, keys)));
  }

  function defineVariant(schema: JsonSchema, keys: string[]): fc.Arbitrary<unknown> {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.const !== undefined) return fc.constant(schema.const);

    const children = listChildren(schema).map(
      ([key, child]) => [key, defineValue(child, [...keys, key])] as const,
    );
    const { minimum = 0, maximum = 100, maxLength = 100 } = schema;
    switch (schema.type) {
      case 'object':
        return fc.record(Object.fromEntries(children), { requiredKeys: schema.required ?? [] });
      case 'array':
        return fc.array(children[0]![1], { minLength: schema.minItems, maxLength: 3 });
      case 'null':
        return fc.constant(null);
      case 'boolean':
        return fc.boolean();
      case 'integer':
      case 'number':
        return fc.oneof(fc.constantFrom(minimum, maximum), fc.integer({ min: minimum, max: maximum }));
      default: {
        const knownValue = findKnownValue(name, keys, records);
        if (knownValue) return fc.constant(knownValue);
        const longText = oddText.map((text) => text.repeat(Math.min(maxLength, 1000) / text.length));
        return fc.oneof(oddText, longText);
      }
    }
  }

  return defineValue(getInputSchema(name), []) as fc.Arbitrary<object>;
}

/** JSON text, because JavaScript cannot stringify all of these values. */
export const wrongJson = fc.oneof(
  fc.json(),
  oddText.map((text) => JSON.stringify(text)),
  fc.constantFrom(
    '0',
    '-1',
    '-0',
    '0.5',
    '2147483648',
    '9223372036854775808',
    '1e999',
    '"9223372036854775808"',
  ),
  fc.constantFrom('null', 'true', '""', '" "', '[]', '{}', '[null]', '[[]]', '"\\u0000"', '"\\ud800"'),
  fc.constantFrom(
    '{"__proto__":{"isPolluted":true}}',
    '{"constructor":{"prototype":{"isPolluted":true}}}',
    '{"toString":1,"valueOf":1}',
    '{"length":1e9}',
  ),
);

/** Text for a path segment or a query value. */
export const wrongUrlText = fc.oneof(
  oddText.map(encodeURIComponent),
  fc.json().map((json) => Buffer.from(json).toString('base64url')),
  fc.constantFrom('', '0', '-1', '0.5', '01', '0x10', '1e999', 'NaN', 'null', '9223372036854775808'),
  fc.constantFrom('%00', '%zz', '%ED%A0%80', '%FF', '1&limit=1&limit=2', '1&__proto__=1', '1&toString=1'),
);
