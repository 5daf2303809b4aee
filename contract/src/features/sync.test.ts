import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeRecords, encodeColumns } from './sync';

const customers = fc.array(
  fc.record({
    id: fc.string(),
    name: fc.string({ unit: 'binary' }),
    deviceCount: fc.nat(),
    deviceCounts: fc.record({ online: fc.nat(), offline: fc.nat(), warning: fc.nat(), critical: fc.nat() }),
    contacts: fc.constant([]),
    version: fc.nat(),
  }),
  { minLength: 1 },
);

test('any range of columns decodes to the records that were encoded', () => {
  const property = fc.property(customers, fc.nat(12), fc.nat(12), (records, start, end) => {
    expect(decodeRecords('customer', encodeColumns('customer', records), start, end)).toEqual(
      records.slice(start, end),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('a wrong value drops only its own record', () => {
  const property = fc.property(customers, fc.jsonValue(), ([first, ...others], deviceCounts) => {
    const columns = encodeColumns('customer', [{ ...first, deviceCounts }, ...others]);
    expect(decodeRecords('customer', columns, 0, 1 + others.length)).toEqual(others);
  });
  fc.assert(property, { seed: 1 });
});
