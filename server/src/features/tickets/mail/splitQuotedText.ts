/** The patterns below run only on lines up to this length, which keeps the split linear in time. */
const maxMarkerLength = 400;

/** "From:" as Outlook writes it above a quoted message, in its common languages. */
const fromLabel =
  /^\*?(from|von|de|da|van|från|fra|od|lähettäjä|kimden|от|差出人|发件人|寄件者|보낸 ?사람)\s?[:：]/iu;
const anyLabel = /^\*?[\p{L} -]{1,25}\s?[:：]/u;
/** A rule, or a title between dashes such as "-----Original Message-----". */
const separator = /^([_-]{8,}|-{2,}[^-]+-{2,})$/;
/** In every language, an attribution such as "On 3 May 2026, Ann <ann@example.com> wrote:" has one of these. */
const dateOrAddress = /\b20\d\d\b|\d:\d\d|@/;

function isQuoted(line: string): boolean {
  return line.startsWith('>');
}

function findPreviousText(lines: string[], index: number): number {
  return lines.slice(0, index).findLastIndex(Boolean);
}

/** Where a quoted message starts that has a block of headers and no ">" marks. */
function findHeaderBlock(lines: string[]): number {
  const index = lines.findIndex(
    (line, lineIndex) =>
      fromLabel.test(line) &&
      lines.slice(lineIndex + 1, lineIndex + 5).filter((next) => anyLabel.test(next)).length >= 2,
  );
  if (index < 0) return lines.length;
  const previousIndex = findPreviousText(lines, index);
  return separator.test(lines[previousIndex] ?? '') ? previousIndex : index;
}

/** Extends a quote upwards over its attribution, which a mail client may have wrapped onto two lines. */
function findAttribution(lines: string[], quoteIndex: number): number {
  const index = findPreviousText(lines, quoteIndex);
  const [lastLine = '', lineAbove = ''] = [lines[index], lines[index - 1]];
  if (!/[:：]$/.test(lastLine)) return quoteIndex;
  const isWrapped = !/\d{4}|\d:\d\d/.test(lastLine) && dateOrAddress.test(lineAbove);
  if (isWrapped) return index - 1;
  return dateOrAddress.test(lastLine) ? index : quoteIndex;
}

/** The last run of ">" lines, with its attribution and a signature below it. Quotes between answers are not one. */
function findQuote(lines: string[]): [startIndex: number, endIndex: number] | undefined {
  const lastIndex = lines.findLastIndex(isQuoted);
  if (lastIndex < 0) return undefined;
  const runIndex = lines.slice(0, lastIndex).findLastIndex((line) => line && !isQuoted(line)) + 1;
  const startIndex = findAttribution(lines, runIndex);
  const textBelow = lines.slice(lastIndex + 1).find(Boolean);
  if (!textBelow || textBelow === '--') return [startIndex, lines.length];
  // The text below is a disclaimer or an answer, so it stays. Only a whole quotation has an attribution.
  return startIndex < runIndex ? [startIndex, lastIndex + 1] : undefined;
}

function joinBlocks(...blocks: string[][]): string {
  return blocks
    .map((lines) => lines.join('\n').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Separates what the sender wrote from the history that it quotes. A mail that is all quotation stays whole. */
export function splitQuotedText(text: string): { body: string; quotedText: string } {
  const lines = text.split('\n');
  const markers = lines.map((line) => line.slice(0, maxMarkerLength).trim());
  const headerIndex = findHeaderBlock(markers);
  const [startIndex, endIndex] = findQuote(markers.slice(0, headerIndex)) ?? [headerIndex, headerIndex];
  const body = joinBlocks(lines.slice(0, startIndex), lines.slice(endIndex, headerIndex));
  const quotedText = joinBlocks(lines.slice(startIndex, endIndex), lines.slice(headerIndex));
  return body ? { body, quotedText } : { body: quotedText, quotedText: '' };
}
