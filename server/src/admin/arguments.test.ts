import { InvalidArgumentError } from 'commander';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as parsers from './arguments';

const text = fc.string({
  unit: fc.constantFrom(
    '2027-01-31',
    '0000-01-01',
    'T23:00:00',
    '-23:00',
    'z',
    '7',
    'd',
    'on',
    'Admin',
    'a@b.example',
    ' ',
    '1e9',
  ),
  maxLength: 3,
});

function parseOrRefuse(parseArgument: (argument: string) => unknown, argument: string) {
  try {
    return parseArgument(argument);
  } catch (error) {
    expect(error).toBeInstanceOf(InvalidArgumentError);
    return undefined;
  }
}

test.for(Object.entries(parsers))(
  '%s refuses any text, or gives a value that parses to itself',
  ([, parseArgument]) => {
    const property = fc.property(text, (argument) => {
      const value = parseOrRefuse(parseArgument, argument);
      if (value !== undefined) expect(parseArgument(String(value))).toBe(value);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  },
);
