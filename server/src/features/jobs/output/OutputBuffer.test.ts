import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OutputBuffer, outputLimits } from './OutputBuffer';
import { maxBufferedLength } from './TerminalDecoder';

/** The texts that would be stored if the buffer were saved after every input. */
function listStoredTexts(inputs: string[], limits = outputLimits) {
  const buffer = new OutputBuffer(limits);
  for (const input of inputs) {
    buffer.appendOutput(input);
    buffer.listUnsavedChunks();
  }
  buffer.endOutput();
  return buffer.listUnsavedChunks().map(({ text }) => text);
}

const longLine = 'x'.repeat(maxBufferedLength - 1);

test.for([
  ['colours', '\x1b[31mred\x1b[0m', 'red'],
  ['a progress counter', '10%\r55%\r100%\r\nDone\r\n', '100%\nDone\n'],
  ['a doubled carriage return', 'one\r\r\n\r\ntwo\r', 'one\n\ntwo'],
  ['a window title and a link', '\x1b]0;title\x07\x1b]8;;https://a.example\x1b\\link\x1b(B', 'link'],
  ['an unterminated sequence', '\x1b]0;title\nnext\x1b[3', '\nnext'],
  ['UTF-16 read as bytes', 'O\0K\0\r\0\n\0', 'OK\n'],
  ['a spinner', 'wait |\b/\b-\bdone\tè ç 微', 'wait done\tè ç 微'],
  ['a sequence across the end of the buffer', `${longLine}\x1b[31mred\n`, `${longLine}red\n`],
] as const)('renders %s as plain text', ([, input, expected]) => {
  expect(listStoredTexts([input]).join('')).toBe(expected);
});

test.for([
  ['abcdefg', 'abcdefg'],
  ['abcdefghi', 'abcd\n[2 characters omitted]\nghi'],
] as const)('%s is stored with a marker only if text was omitted', ([input, expected]) => {
  expect(listStoredTexts([input], { headLength: 4, tailLength: 3 }).join('')).toBe(expected);
});

test("the server's own line starts on a new line", () => {
  const buffer = new OutputBuffer();
  buffer.appendOutput('Stopping\x1b[');
  buffer.appendLine('The service is stopped.');
  expect(buffer.listUnsavedChunks()).toMatchObject([{ text: 'Stopping\nThe service is stopped.\n' }]);
});

const fragments = [...'ab微😀\r\n\0\b\x07\x1b[]m', '\r\n', '\x1b[1;31m', '\x1b]0;title\x07', longLine];
const chunkedOutput = fc
  .tuple(fc.array(fc.constantFrom(...fragments), { size: 'medium' }), fc.array(fc.nat(), { size: 'medium' }))
  .map(([parts, positions]) => {
    const text = parts.join('');
    const offsets = [0, ...positions.map((position) => position % (text.length + 1)).sort((a, b) => a - b)];
    return offsets.map((offset, index) => text.slice(offset, offsets[index + 1]));
  });
const anyLimits = fc.oneof(
  fc.constant(outputLimits),
  fc.record({ headLength: fc.nat(12), tailLength: fc.nat(6) }),
);

test('any chunking of the input stores the same text', () => {
  const property = fc.property(chunkedOutput, anyLimits, (inputs, limits) => {
    const expected = listStoredTexts([inputs.join('')], limits).join('');
    expect(listStoredTexts(inputs, limits).join('')).toBe(expected);
    expect(listStoredTexts(inputs.join('').split(''), limits).join('')).toBe(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('no stored chunk has a control character or half of a surrogate pair', () => {
  const property = fc.property(chunkedOutput, anyLimits, (inputs, limits) => {
    for (const text of listStoredTexts(inputs, limits))
      expect(text).not.toMatch(/[^\P{Cc}\n]|\p{Surrogate}/u);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
