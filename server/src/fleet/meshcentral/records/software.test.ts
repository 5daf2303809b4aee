import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { parseSoftware } from './software';

test.each([
  ['0001-01-01', null],
  ['0000-00-00 00:00:00', null],
  ['', null],
  [undefined, null],
  ['19700101', null],
  ['20210231', null],
  ['2021111', null],
  ['03/04/2021', null],
  ['04/04/2021', '2021-04-04'],
  ['20211030', '2021-10-30'],
  [20211030, '2021-10-30'],
  ['10/30/2021', '2021-10-30'],
  ['30/10/2021', '2021-10-30'],
  ['03.04.2021', '2021-04-03'],
  ['2021-10-30T23:59:00Z', '2021-10-30'],
  ['Sat Oct  2 09:14:00 2021', '2021-10-02'],
  ['Sat 30 Oct 2021 09:14:00 AM CEST', '2021-10-30'],
])('the install date %j is %j', (date, expected) => {
  expect(parseSoftware([{ name: 'Viewer', date }])).toMatchObject([{ installedAt: expected }]);
});

test('registry text is cut at the first NUL', () => {
  expect(parseSoftware([{ name: 'Viewer\0\0\0', publisher: 'Contoso\0P' }])).toEqual([
    { name: 'Viewer', publisher: 'Contoso', version: '', installedAt: null },
  ]);
});

test('a nameless program is skipped alone', () => {
  const names = ['Überwachung', '微信', ...range(597).map((index) => `Program ${index}`)];
  const rows = [{ version: '1.0' }, ...names.map((name) => ({ name }))];
  expect(parseSoftware(rows).map(({ name }) => name)).toEqual(names);
});

test('a program is listed once for each version', () => {
  const rows = ['8', '8', '17'].map((version) => ({ name: 'Java', version }));
  expect(parseSoftware(rows).map(({ version }) => version)).toEqual(['8', '17']);
});
