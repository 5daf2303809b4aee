import { compile } from 'html-to-text';
import type { ParsedMail } from 'mailparser';
import stripAnsi from 'strip-ansi';
import { maxSourceTextLength } from './limits';

/** Parsing time grows with the square of the number of unclosed tags. */
const maxTagCount = 15_000;

const singleSpacing = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const convertHtml = compile({
  wordwrap: false,
  // By default only <body> is converted, and mailparser puts a mail's plain parts outside it.
  baseElements: { selectors: [] },
  limits: { maxDepth: 80 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'title', format: 'skip' },
    // Outlook makes a paragraph of every line.
    { selector: 'p.MsoNormal', format: 'block', options: singleSpacing },
    // Mail uses tables for layout, and aligned columns would not fit a phone.
    { selector: 'tr', format: 'block', options: singleSpacing },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: '', suffix: ' ' },
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

function normalizeLines(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}

/** Prefers the HTML part, which is what the sender saw. The plain alternative is often only a stub. */
export function extractText({ html, text = '' }: ParsedMail): { text: string; isTruncated: boolean } {
  // An embedded image would use up the length limit before the text that follows it.
  const markup = (html || '').replace(/;base64,[\w+/=\r\n]+/g, '');
  const boundedMarkup = markup.slice(0, maxSourceTextLength).split('<', maxTagCount).join('<');
  const convertedText = convertHtml(boundedMarkup).trim();
  return {
    text: normalizeLines(stripAnsi((convertedText || text).slice(0, maxSourceTextLength))),
    isTruncated: markup.length > boundedMarkup.length || text.length > maxSourceTextLength,
  };
}
