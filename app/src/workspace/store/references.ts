import { recordKinds, type RecordKind } from '@handrail/contract';

export interface RecordReference {
  kind: RecordKind;
  id: string;
}

const anyKind = '*';
const idFields = new RegExp(`"(?:(${recordKinds.join('|')})Id|id|targetId)":"([^"]+)"`, 'g');
const idsInPath = new RegExp(`(${recordKinds.join('|')})(?:s/|Id=)([^/?&]+)`, 'g');
const draftOwner = new RegExp(`^draft:(${recordKinds.join('|')}):([^:]+):`);

/** The keys of the records that a stored response may name. A bare `id` could be of any kind. */
export function listMentionKeys(path: string, json: string): string[] {
  const matches = [...path.matchAll(idsInPath), ...json.matchAll(idFields)];
  return [...new Set(matches.map(([, kind = anyKind, id]) => `${kind}:${id}`))];
}

/** The keys of `listMentionKeys` that can stand for this record. No other response names a notification. */
export function listRecordKeys({ kind, id }: RecordReference): string[] {
  return kind === 'notification' ? [`${kind}:${id}`] : [`${kind}:${id}`, `${anyKind}:${id}`];
}

export function getDraftStoreKeys(draftKey: string): { textKey: string; attemptKey: string } {
  return { textKey: `draft:${draftKey}`, attemptKey: `draft:${draftKey}:attempt` };
}

export function parseDraftOwner(localKey: string): RecordReference | undefined {
  const [, kind, id] = draftOwner.exec(localKey) ?? [];
  return id ? { kind: kind as RecordKind, id } : undefined;
}
