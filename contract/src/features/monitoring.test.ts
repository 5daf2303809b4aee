import fc from 'fast-check';
import { expect, test } from 'vitest';
import { classifyReading, defaultThresholds, thresholdsInputSchema } from './monitoring';

test.each([
  ['cpu', 89, null, null],
  ['cpu', 90, null, 'warning'],
  ['cpu', 85, 'warning', 'warning'],
  ['cpu', 84, 'warning', null],
  ['cpu', 97, 'warning', 'warning'],
  ['cpu', 93, 'critical', 'critical'],
  ['cpu', 92, 'critical', 'warning'],
  ['disk', 11, null, null],
  ['disk', 5, null, 'critical'],
  ['disk', 12, 'warning', 'warning'],
  ['disk', 13, 'critical', null],
] as const)('%s at %i after level %s is at level %s', (metric, percent, currentLevel, expected) => {
  expect(classifyReading(metric, percent, defaultThresholds, currentLevel)).toBe(expected);
});

test('a threshold can be typed with spaces and a percent sign', () => {
  const typed = { ...defaultThresholds, cpu: { warning: ' 90 % ', critical: '98' } };
  expect(thresholdsInputSchema.parse(typed)).toEqual(defaultThresholds);
});

test.each([
  [{ cpu: { warning: '', critical: 98 } }, 'cpu.warning', 'Enter a whole number from 1 to 100'],
  [{ cpu: { warning: '101', critical: 98 } }, 'cpu.warning', 'Enter a whole number from 1 to 100'],
  [{ sustainedMinutes: '2.5' }, 'sustainedMinutes', 'Enter a whole number from 0 to 240'],
  [{ ram: { warning: 90, critical: 80 } }, 'ram.critical', "Critical can't be lower than warning"],
  [{ disk: { warning: 5, critical: 10 } }, 'disk.critical', "Critical can't be more free space than warning"],
])('%j is refused at %s', (patch, field, message) => {
  const { error } = thresholdsInputSchema.safeParse({ ...defaultThresholds, ...patch });
  expect(error?.issues).toMatchObject([{ path: field.split('.'), message }]);
});

test('typed minutes are refused, or read as the number that their digits spell', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0129 %.,-ex'), maxLength: 4 });
  const property = fc.property(text, (typed) => {
    const { data } = thresholdsInputSchema.safeParse({ ...defaultThresholds, sustainedMinutes: typed });
    expect(data?.sustainedMinutes).toBeOneOf([undefined, Number(typed.replace(/\D/g, '') || NaN)]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
