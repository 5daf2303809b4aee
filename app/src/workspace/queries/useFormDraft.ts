import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDraft } from './useDraft';

export interface FormDraft {
  /** Changes from an earlier visit are stored, and have not been restored. */
  hasDraft: boolean;
  restoreDraft: () => void;
  discardDraft: () => void;
}

/** Keeps a form's unsaved changes under `key`, which follows the rules of `useDraft`. */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  key: string,
): FormDraft {
  const [draft, setDraft] = useDraft(key);
  const { isDirty } = form.formState;

  const saveDraft = useEffectEvent((values: Values, hasChanges?: boolean) => {
    if (hasChanges) setDraft(JSON.stringify(values));
    else if (isDirty) setDraft(null);
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true },
        callback: (state) => saveDraft(state.values, state.isDirty),
      }),
    [subscribe],
  );

  return {
    hasDraft: draft !== '' && !isDirty,
    restoreDraft: () => form.reset(JSON.parse(draft), { keepDefaultValues: true }),
    discardDraft: () => setDraft(null),
  };
}
