import { scriptInputSchema, type EndpointInput, type ParsedInput, type Script } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormDraft, type FormDraft } from '../../workspace/queries/useFormDraft';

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
  draft: FormDraft;
}

function convertToValues(script: Script): ScriptValues {
  const { id, builtInKey, updatedAt, version, ...fields } = script;
  // Validation refuses a shell or system that this version of the app does not know.
  return { ...fields, timeoutSeconds: String(script.timeoutSeconds) } as ScriptValues;
}

/** The form follows the server's copy until it is edited. Its edits are kept as a draft. */
export function useScriptForm(script: Script | undefined): ScriptFormState {
  const [baseScript, setBaseScript] = useState(script);
  const form = useForm({
    resolver: zodResolver(scriptInputSchema),
    values: baseScript ? convertToValues(baseScript) : newScriptValues,
  });
  const { isDirty } = form.formState;
  const isOutdated = script?.version !== baseScript?.version;
  if (isOutdated && !isDirty) setBaseScript(script);

  return { form, isOutdated, draft: useFormDraft(form, `script:${script?.id ?? 'new'}`) };
}
