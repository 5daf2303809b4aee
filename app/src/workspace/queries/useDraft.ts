import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ignoreStoreFailure } from '../store/monitorWrites';
import { getDraftStoreKeys } from '../store/references';
import { useWorkspace } from '../Workspace';
import { useIsMountedRef } from './useIsMountedRef';

/**
 * Typed text that survives leaving the screen, the lock and a relaunch. Set it to null once it is sent.
 * A draft whose `key` starts with `<kind>:<id>:` is deleted together with that record.
 */
export function useDraft(
  key: string,
  initialText = '',
): [text: string, setText: (text: string | null) => void] {
  const { store } = useWorkspace();
  const { textKey, attemptKey } = getDraftStoreKeys(key);
  const savedText = useStore(store.localValues, (values) => values[textKey] as string | null | undefined);
  /** Empty text is not saved, but must not turn back into `initialText` while the field is on screen. */
  const [emptiedKey, setEmptiedKey] = useState<string | null>(null);
  const isMounted = useIsMountedRef();

  useEffect(() => void store.getLocalValue(textKey).catch(ignoreStoreFailure), [store, textKey]);

  function setText(text: string | null): void {
    // A write can succeed after its screen was left, by which time another screen may have changed the draft.
    if (!isMounted.current && store.localValues.getState()[textKey] !== savedText) return;
    setEmptiedKey(text === '' ? key : null);
    store.saveLocalValue(textKey, text || null).catch(ignoreStoreFailure);
    // Without its attempt, the same text, typed anew, creates another record.
    if (!text) store.saveLocalValue(attemptKey, null).catch(ignoreStoreFailure);
  }

  return [savedText ?? (emptiedKey === key ? '' : initialText), setText];
}
