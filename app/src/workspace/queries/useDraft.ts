import { useEffect, useState } from 'react';
import { loadDraft, saveDraft } from '../drafts';
import { ignoreStoreFailure } from '../store/monitorWrites';
import { useWorkspace } from '../Workspace';

/**
 * Typed text that survives leaving the screen, the lock and a relaunch. Set it to null once it is sent.
 * A draft whose `key` starts with `<kind>:<id>:` is deleted together with that record.
 */
export function useDraft(
  key: string,
  initialText = '',
): [text: string, setText: (text: string | null) => void] {
  const { store } = useWorkspace();
  const [textByKey, setTextByKey] = useState<Record<string, string | null>>({});

  useEffect(() => {
    loadDraft(store, key).then(
      (stored) => setTextByKey((typed) => (stored === null ? typed : { [key]: stored, ...typed })),
      ignoreStoreFailure,
    );
  }, [store, key]);

  function setText(text: string | null): void {
    setTextByKey((typed) => ({ ...typed, [key]: text }));
    saveDraft(store, key, text || null).catch(ignoreStoreFailure);
  }

  return [textByKey[key] ?? initialText, setText];
}
