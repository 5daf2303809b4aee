import { splitIntoBlocks } from './splitIntoBlocks';

test('blocks hold every line, empty ones too, and at most 25 each', () => {
  const lines = Array.from({ length: 500 }, (_, index) => 'x'.repeat((index % 4) * (index % 90)));
  const blocks = splitIntoBlocks(`${lines.join('\n')}\n`).map((block) => block.split('\n'));
  expect(blocks.flat()).toEqual(lines);
  expect(Math.max(...blocks.map((block) => block.length))).toBe(25);
});

test('a very long line is divided between characters', () => {
  const line = `x${'😀'.repeat(3000)}`;
  const blocks = splitIntoBlocks(line);
  expect(blocks.map((block) => block.length)).toEqual([1999, 2000, 2000, 2]);
  expect(blocks.join('')).toBe(line);
});

test('appended output changes only the last block', () => {
  const output = 'line\n'.repeat(110);
  const earlierBlocks = splitIntoBlocks(output).slice(0, -1);
  expect(splitIntoBlocks(output + 'more\n'.repeat(50)).slice(0, earlierBlocks.length)).toEqual(earlierBlocks);
});
