import type { RecordKind, RecordsByKind } from './records';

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

/** Removes differences of case, accents and white space. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** One folded field a line. PostgreSQL and the phone's SQLite both search this text. */
export function buildSearchText<Kind extends RecordKind>(kind: Kind, record: Searchable<Kind>): string {
  return searchFields[kind]
    .map((field: SearchField<Kind>) => foldText(String(record[field] ?? '')))
    .join('\n');
}
