import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildCompanionLink,
  buildRustDeskLink,
  extractGuestUrl,
  isViewerLink,
  remoteIdSchema,
} from './remote';

test.for([
  ['482 115 907', null, 'rustdesk://connect/482115907'],
  ['Front-Desk_02', null, 'rustdesk://connect/Front-Desk_02'],
  ['482 115 907', { server: 'rd.example.com', key: null }, 'rustdesk://connect/482115907@rd.example.com'],
  [
    '482 115 907',
    { server: 'rd.example.com:21116', key: 'Ab+c/d0=' },
    'rustdesk://connect/482115907@rd.example.com:21116?key=Ab%2Bc%2Fd0%3D',
  ],
])('the RustDesk link for %s on %j is %s', ([remoteId, selfHosted, expected]) => {
  expect(buildRustDeskLink(remoteId, selfHosted)).toBe(expected);
  expect(isViewerLink('alternative', expected)).toBe(true);
});

test.for([
  'rustdesk://connect/482115907/r',
  'rustdesk://connect/482115907/r@rd.example.com?key=Ab%2Bc%2Fd0%3D',
  'rustdesk://connect/482115907?password=p%40ss%20w%26rd%2B1',
])('%s is a connect link', (url) => {
  expect(isViewerLink('alternative', url)).toBe(true);
});

test.for([
  'rustdesk://config/host=rd.example.com',
  'rustdesk://password/secret1',
  'rustdesk://connect/482%20115%20907',
  'rustdesk://connect/192.0.2.1',
  'rustdesk://connect/482115907/',
  'rustdesk://connect/482115907@rd.example.com?key=Ab+c',
  'rustdesk://connect/482115907\n',
  'https://rd.example.com/',
  buildCompanionLink('http://mesh.example.com/sharing?c=1'),
  buildCompanionLink('javascript:alert(1)'),
  buildCompanionLink('https://user@mesh.example.com/sharing'),
  `${buildCompanionLink('https://mesh.example.com/sharing')}&extra=1`,
  'handrail-remote://connect?url=%E0%A4%A',
])('%j is not a link for either viewer', (url) => {
  expect([isViewerLink('alternative', url), isViewerLink('companion', url)]).toEqual([false, false]);
});

test('a companion link carries any guest link unchanged', () => {
  const property = fc.property(fc.stringMatching(/^[!-~]*$/), (token) => {
    const guestUrl = `https://mesh.example.com:4430/sharing?c=${token}`;
    expect(extractGuestUrl(buildCompanionLink(guestUrl))).toBe(guestUrl);
  });
  fc.assert(property, { seed: 1 });
});

test.for([
  [' 482115907 ', '482 115 907'],
  ['1 482 115\u00a0907', '1 482 115 907'],
  ['Front-Desk_0002', 'Front-Desk_0002'],
])('the typed id %j is stored as %j', ([typed, expected]) => {
  expect(remoteIdSchema.parse(typed)).toBe(expected);
});

const linkText = fc.string({
  unit: fc.constantFrom('482', 'desk', ' ', '-', '.', '/', '@', '?', '%', '%2F', '%E0', '\n'),
});

test('any accepted id gives a connect link with nothing but that id', () => {
  const property = fc.property(linkText, (typed) => {
    const { data: remoteId } = remoteIdSchema.safeParse(typed);
    fc.pre(remoteId !== undefined);
    expect(buildRustDeskLink(remoteId, null)).toMatch(/^rustdesk:\/\/connect\/[\w-]+$/);
  });
  fc.assert(property, { seed: 1, maxSkipsPerRun: 1000 });
});

test("no text after a companion link's address changes its host or makes the check throw", () => {
  const property = fc.property(linkText, (rest) => {
    const guestUrl = extractGuestUrl(buildCompanionLink('https://mesh.example.com/') + rest);
    expect(guestUrl && new URL(guestUrl).origin).toBeOneOf([undefined, 'https://mesh.example.com']);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
