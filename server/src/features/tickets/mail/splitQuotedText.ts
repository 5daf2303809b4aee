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

/** Where the run of ">" lines starts that only a signature follows. Quotes between answers stay in the body. */
function findTrailingQuote(lines: string[]): number {
  const lastIndex = lines.findLastIndex(isQuoted);
  const textBelow = lines.slice(lastIndex + 1).find(Boolean);
  if (lastIndex < 0 || (textBelow && textBelow !== '--')) return lines.length;
  const textAboveIndex = lines.slice(0, lastIndex).findLastIndex((line) => line && !isQuoted(line));
  return findAttribution(lines, textAboveIndex + 1);
}

/** Separates what the sender wrote from the history below it. A mail that is all quotation stays whole. */
export function splitQuotedText(text: string): { body: string; quotedText: string } {
  const lines = text.split('\n');
  const markers = lines.map((line) => line.slice(0, maxMarkerLength).trim());
  const index = findTrailingQuote(markers.slice(0, findHeaderBlock(markers)));
  const body = lines.slice(0, index).join('\n').trim();
  const quotedText = lines.slice(index).join('\n').trim();
  return body ? { body, quotedText } : { body: quotedText, quotedText: '' };
}
