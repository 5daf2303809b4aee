import { useEffect, useState } from 'react';
import { useWorkspace } from '../Workspace';

/** Typed text that survives leaving the screen, the lock and a relaunch. Set it to null once it is sent. */
export function useDraft(
  key: string,
  initialText = '',
): [text: string, setText: (text: string | null) => void] {
  const { store, status } = useWorkspace();
  const [textByKey, setTextByKey] = useState<Record<string, string | null>>({});
  const storeKey = `draft:${key}`;

  useEffect(() => {
    store.getLocalValue(storeKey).then(
      (stored) =>
        setTextByKey((typed) => (typeof stored === 'string' ? { [storeKey]: stored, ...typed } : typed)),
      () => status.setState({ hasStoreFailed: true }),
    );
  }, [store, status, storeKey]);

  function setText(text: string | null): void {
    setTextByKey((typed) => ({ ...typed, [storeKey]: text }));
    store.saveLocalValue(storeKey, text || null).catch(() => status.setState({ hasStoreFailed: true }));
  }

  return [textByKey[storeKey] ?? initialText, setText];
}
