import { useEffect, useState } from 'react';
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
  const storeKey = `draft:${key}`;

  useEffect(() => {
    store
      .getLocalValue(storeKey)
      .then(
        (stored) =>
          setTextByKey((typed) => (typeof stored === 'string' ? { [storeKey]: stored, ...typed } : typed)),
        ignoreStoreFailure,
      );
  }, [store, storeKey]);

  function setText(text: string | null): void {
    setTextByKey((typed) => ({ ...typed, [storeKey]: text }));
    store.saveLocalValue(storeKey, text || null).catch(ignoreStoreFailure);
  }

  return [textByKey[storeKey] ?? initialText, setText];
}
