import type { RecordStore } from './store/RecordStore';

export function getDraftStoreKeys(draftKey: string): { textKey: string; attemptKey: string } {
  return { textKey: `draft:${draftKey}`, attemptKey: `draft:${draftKey}:attempt` };
}

export async function loadDraft(store: RecordStore, draftKey: string): Promise<string | null> {
  const text = await store.getLocalValue(getDraftStoreKeys(draftKey).textKey);
  return typeof text === 'string' ? text : null;
}

/** Null deletes the draft and its attempt, so that the same text, typed anew, creates another record. */
export async function saveDraft(store: RecordStore, draftKey: string, text: string | null): Promise<void> {
  const { textKey, attemptKey } = getDraftStoreKeys(draftKey);
  await Promise.all([
    store.saveLocalValue(textKey, text),
    text === null && store.saveLocalValue(attemptKey, null),
  ]);
}
