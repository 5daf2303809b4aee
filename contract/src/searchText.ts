import { isSortedByName, type RecordKind, type RecordsByKind } from './records';

/** The first field is the record's name, which ranks above the others and orders lists. */
const searchFields = {
  device: ['name', 'customerName', 'ipAddress', 'serialNumber', 'signedInUser', 'remoteId'],
  customer: ['name'],
  alert: ['title', 'deviceName'],
  ticket: ['subject', 'number'],
  job: ['label', 'deviceName'],
  notification: ['title', 'body'],
} as const satisfies { [Kind in RecordKind]: readonly (keyof RecordsByKind[Kind])[] };

type SearchField<Kind extends RecordKind> = (typeof searchFields)[Kind][number];
export type Searchable<Kind extends RecordKind> = Record<SearchField<Kind>, string | number | null>;

/** Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute. */
// prettier-ignore
const replacements: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ς: 'σ',
  '‘': "'", '’': "'", '“': '"', '”': '"', '‐': '-', '–': '-', '—': '-',
};
const nonAsciiCharacters = /[\u0080-\uffff]/g;
const accentsAndInvisibleCharacters = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060]/g;

/** A number in groups of three digits, which is how RustDesk displays a remote id. */
const groupedNumber = /\b\d{1,3}( \d{3}){2,}\b/g;

/** Removes differences of case, accents and white space. */
export function foldText(text: string): string {
  // On Hermes, `normalize` is a call into the platform, so ASCII text skips it.
  const lowerCaseText =
    text.search(nonAsciiCharacters) < 0
      ? text.toLowerCase()
      : text
          .normalize('NFKD')
          .toLowerCase()
          .replace(accentsAndInvisibleCharacters, '')
          .replace(nonAsciiCharacters, (character) => replacements[character] ?? character);
  return lowerCaseText
    .replace(/\s+/g, ' ')
    .replace(groupedNumber, (digits) => digits.replaceAll(' ', ''))
    .trim();
}

/** In code points. Folding can lengthen a name 18 times, and it must fit an index entry and a cursor. */
const maxFieldLength = 500;

function truncateField(text: string): string {
  return text.length > maxFieldLength ? [...text].slice(0, maxFieldLength).join('') : text;
}

/** One folded field a line. PostgreSQL and the phone's SQLite both search this text. */
export function buildSearchText<Kind extends RecordKind>(kind: Kind, record: Searchable<Kind>): string {
  return searchFields[kind]
    .map((field: SearchField<Kind>) => truncateField(foldText(String(record[field] ?? ''))))
    .join('\n');
}

export type RankRule = 'startsName' | 'isWithinName' | 'equalsField' | 'isAnywhere';

export interface ParsedQuery {
  /** The words, separated by single spaces. */
  phrase: string;
  /** A record matches when its search text contains each of these. Without words, nothing matches. */
  words: string[];
  /**
   * A match's rank is the index of the first entry whose `patterns` all hold, and ties are in list order.
   * They are LIKE patterns, escaped with a backslash, for the search text between two newlines.
   */
  ranks: { rule: RankRule; patterns: string[] }[];
}

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

export function parseSearchQuery(kind: RecordKind, query: string): ParsedQuery {
  const phrase = kind === 'ticket' ? foldText(query).replace(/(^| )#(?=\d)/g, '$1') : foldText(query);
  const words = [...new Set(phrase.split(' '))].filter(Boolean);

  const laterFields = '\n%'.repeat(searchFields[kind].length);
  const patternsByRule: Record<RankRule, string[]> = {
    startsName: [`\n${escapeLikePattern(phrase)}%`],
    isWithinName: words.map((word) => `%${escapeLikePattern(word)}%${laterFields}`),
    equalsField: [`%\n${escapeLikePattern(phrase)}\n%`],
    isAnywhere: [],
  };
  // Titles and labels repeat, so among those that only contain the words, the newest is the best match.
  const rules: RankRule[] = isSortedByName(kind)
    ? ['startsName', 'isWithinName', 'equalsField', 'isAnywhere']
    : ['equalsField', 'isAnywhere'];
  return { phrase, words, ranks: rules.map((rule) => ({ rule, patterns: patternsByRule[rule] })) };
}
