import fc from 'fast-check';
import { defineWorkspaceAddress } from './workspaceAddress';

const addressSchema = defineWorkspaceAddress(['https']);

test.each([
  [' RMM.example.com:8443/Ops/ ', 'https://rmm.example.com:8443/Ops'],
  ['HTTPS://rmm.example.com///', 'https://rmm.example.com'],
  ['https://rmm.example.com/ops?source=mail#top', 'https://rmm.example.com/ops'],
  ['rmm.example.com.', 'https://rmm.example.com'],
  ['\u200brmm.example.com\u00a0\n', 'https://rmm.example.com'],
  ['ｒｍｍ．example．com：8443', 'https://rmm.example.com:8443'],
  ['rmm.Büro.example', 'https://rmm.büro.example'],
  ['intranet:8443', 'https://intranet:8443'],
  ['192.0.2.7', 'https://192.0.2.7'],
  ['[2001:DB8::1]:8443', 'https://[2001:db8::1]:8443'],
])('%j is tidied to %s', (text, expectedUrl) => {
  expect(addressSchema.parse(text)).toBe(expectedUrl);
});

test.each([
  '',
  'https://',
  'rmm example.com',
  'rmm..example.com',
  'sam@example.com',
  'https://rmm.example.com@other.example',
  'rmm.example.com\\ops',
  'rmm.example.com:0',
  'rmm.example.com:65536',
  'rmm.example.com:port',
])('%j is refused', (text) => {
  expect(addressSchema.safeParse(text).error?.issues[0]?.message).toBe(
    'Enter an address like rmm.example.com',
  );
});

test('a scheme that the build does not allow is refused', () => {
  const { error } = addressSchema.safeParse('http://rmm.example.com');
  expect(error?.issues[0]?.message).toBe('The address must start with https://');
});

test('tidying an accepted address again changes nothing', () => {
  const fragments = fc.constantFrom(
    'https://',
    'Rmm',
    'example',
    '.',
    ':',
    '8443',
    '/',
    '?',
    '#',
    ' ',
    '@',
    'ü',
  );
  const acceptedUrls = fc
    .array(fragments, { maxLength: 8 })
    .map((parts) => addressSchema.safeParse(parts.join('')).data)
    .filter((url) => url !== undefined);
  fc.assert(
    fc.property(acceptedUrls, (url) => addressSchema.parse(url) === url),
    { seed: 1, numRuns: 300 },
  );
});
