import { simpleParser } from 'mailparser';
import { expect, test } from 'vitest';
import { composeMail } from '../../../../../dev/workspace/composeMail';
import { maxBodyBytesByPartType } from './limits';
import { truncateParts } from './truncateParts';

const longText = 'The printer is jammed.\n'.repeat(200_000);

test('a mail within the limits is unchanged', async () => {
  const attachments = [{ filename: 'log.txt', content: 'E13' }];
  const rawMessage = await composeMail({ text: 'Grüße', html: '<p>Grüße</p>', attachments });
  expect(await truncateParts(rawMessage)).toEqual({ source: rawMessage, isTextTruncated: false });
});

test('a long text is truncated near its limit', async () => {
  const { source, isTextTruncated } = await truncateParts(await composeMail({ text: longText }));
  expect(source.length / maxBodyBytesByPartType.plain).toBeCloseTo(1, 1);
  expect(isTextTruncated).toBe(true);
});

test('a large attachment does not mark the text as truncated', async () => {
  const attachments = [{ filename: 'log.txt', content: longText }];
  const { isTextTruncated } = await truncateParts(await composeMail({ text: 'Attached', attachments }));
  expect(isTextTruncated).toBe(false);
});

test('the parts after a truncated one keep their names', async () => {
  const filenames = ['first.txt', 'second.txt', 'third.txt'];
  const attachments = filenames.map((filename) => ({ filename, content: longText }));
  const { source } = await truncateParts(await composeMail({ text: longText, attachments }));
  expect((await simpleParser(source)).attachments.map(({ filename }) => filename)).toEqual(filenames);
});
