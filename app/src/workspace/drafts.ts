import type { RecordStore } from './store/RecordStore';

/** A request to create a record, which the server may or may not have carried out. */
export interface CreateAttempt {
  inputJson: string;
  idempotencyKey: string;
}

function getStoreKeys(draftKey: string): { textKey: string; attemptKey: string } {
  return { textKey: `draft:${draftKey}`, attemptKey: `draft:${draftKey}:attempt` };
}

export async function loadDraft(store: RecordStore, draftKey: string): Promise<string | null> {
  const text = await store.getLocalValue(getStoreKeys(draftKey).textKey);
  return typeof text === 'string' ? text : null;
}

/** Null deletes the draft and its attempt, so that the same text, typed anew, creates another record. */
export async function saveDraft(store: RecordStore, draftKey: string, text: string | null): Promise<void> {
  const { textKey, attemptKey } = getStoreKeys(draftKey);
  await store.saveLocalValue(textKey, text);
  if (text === null) await store.saveLocalValue(attemptKey, null);
}

/** Returns the draft's stored attempt when it has the same input. Otherwise stores and returns `attempt`. */
export async function registerDraftAttempt(
  store: RecordStore,
  draftKey: string,
  attempt: CreateAttempt,
): Promise<CreateAttempt> {
  const { attemptKey } = getStoreKeys(draftKey);
  const stored = (await store.getLocalValue(attemptKey)) as CreateAttempt | null;
  if (stored?.inputJson === attempt.inputJson) return stored;
  await store.saveLocalValue(attemptKey, attempt);
  return attempt;
}
