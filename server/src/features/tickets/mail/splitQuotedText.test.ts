import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitQuotedText } from './splitQuotedText';

test.for([
  [
    'an attribution',
    'On Mon, 4 May 2026 at 09:14, Alex <support@example.com> wrote:\n\n> Try now\n>\n> Alex',
  ],
  ['a wrapped attribution', 'On Mon, 4 May 2026 at 09:14, Alex <\nsupport@example.com> wrote:\n> Try now'],
  ['a German attribution', 'Am 04.05.26 um 09:14 schrieb Alex:\n> Try now'],
  ['a Chinese attribution', '在 2026年5月4日，Alex 写道：\n> Try now'],
  ['a signature below it', '> Try now\n\n-- \nDana'],
  ["Outlook's headers", '________________________________\nFrom: Alex\nSent: Monday\nTo: Dana\n\nTry now'],
  ["Outlook's French headers", 'De : Alex\nEnvoyé : lundi\nÀ : Dana\n\nTry now'],
  ['a titled separator', '-----Original Message-----\nFrom: Alex\nSent: Monday\nTo: Dana\n\nTry now'],
])('history with %s is folded', ([, quotedText]) => {
  expect(splitQuotedText(`It works.\n\n${quotedText}`)).toEqual({ body: 'It works.', quotedText });
});

test.for([
  ['answers between quotes', '> Which tray?\nTray 2\n> Since when?\nMonday'],
  ['nothing but a quote', '> Try now'],
  ['a line that starts like a header', 'I get this:\nFrom: address rejected\nPlease help'],
])('a mail with %s stays whole', ([, body]) => {
  expect(splitQuotedText(body!)).toEqual({ body, quotedText: '' });
});

test('history is folded although a mail server has added a disclaimer below it', () => {
  const quotedText = 'On 4 May 2026, Alex wrote:\n> Try now';

  expect(splitQuotedText(`It works.\n\n${quotedText}\n\nThis mail is confidential.`)).toEqual({
    body: 'It works.\n\nThis mail is confidential.',
    quotedText,
  });
});

test('splitting loses nothing but white space', () => {
  const listCharacters = (text: string) => [...text.replace(/\s/g, '')].sort();
  const line = fc.oneof(
    fc.string(),
    fc.constantFrom('', '> a', 'From: a', 'To: b', '--', '2026 wrote:', '________'),
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const { body, quotedText } = splitQuotedText(lines.join('\n'));
      expect(listCharacters(body + quotedText)).toEqual(listCharacters(lines.join('')));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
