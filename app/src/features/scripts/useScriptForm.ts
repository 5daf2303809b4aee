import { scriptInputSchema, type EndpointInput, type ParsedInput, type Script } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDraft } from '../../workspace/queries/useDraft';

type ScriptValues = EndpointInput<'createScript'>;
export type ScriptForm = UseFormReturn<ScriptValues, unknown, ParsedInput<'createScript'>>;

const newScriptValues: ScriptValues = {
  name: '',
  description: '',
  shell: 'powershell',
  supportedOs: ['windows'],
  source: '',
  parameters: [],
  timeoutSeconds: '300',
  destructive: true,
};

interface ScriptFormState {
  form: ScriptForm;
  /** Someone else saved the script after this person began to edit it. */
  isOutdated: boolean;
  /** Changes from an earlier visit are stored, and have not been restored. */
  hasDraft: boolean;
  restoreDraft: () => void;
  discardDraft: () => void;
}

function convertToValues(script: Script): ScriptValues {
  const { id, builtInKey, updatedAt, version, ...fields } = script;
  // Validation refuses a shell or system that this version of the app does not know.
  return { ...fields, timeoutSeconds: String(script.timeoutSeconds) } as ScriptValues;
}

/** The form follows the server's copy until it is edited. Its edits are kept as a draft. */
export function useScriptForm(script: Script | undefined): ScriptFormState {
  const [baseScript, setBaseScript] = useState(script);
  const [draft, setDraft] = useDraft(`script:${script?.id ?? 'new'}`);
  const form = useForm({
    resolver: zodResolver(scriptInputSchema),
    values: baseScript ? convertToValues(baseScript) : newScriptValues,
  });
  const { isDirty } = form.formState;
  const isOutdated = script?.version !== baseScript?.version;
  if (isOutdated && !isDirty) setBaseScript(script);

  const saveDraft = useEffectEvent((values: ScriptValues, hasChanges?: boolean) => {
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
    form,
    isOutdated,
    hasDraft: draft !== '' && !isDirty,
    restoreDraft: () => form.reset(JSON.parse(draft), { keepDefaultValues: true }),
    discardDraft: () => setDraft(null),
  };
}
