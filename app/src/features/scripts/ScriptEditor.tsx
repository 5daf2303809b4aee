import { ApiError, type Script } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { DraftNotice } from '../../records/DraftNotice';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useWrite } from '../../workspace/queries/useWrite';
import { DeleteScriptSection } from './DeleteScriptSection';
import { ScriptFields } from './ScriptFields';
import { useScriptForm } from './useScriptForm';

/** Without `script`, it creates one. */
export function ScriptEditor({ script }: { script?: Script }): ReactElement {
  const navigation = useAppNavigation();
  const { form, isOutdated, draft } = useScriptForm(script);

  function closeEditor(): void {
    draft.discardDraft();
    if (navigation.isFocused()) navigation.goBack();
  }

  function showNameError(error: Error): void {
    const nameError = error instanceof ApiError && error.errors.find(({ field }) => field === 'name');
    if (nameError) form.setError('name', nameError, { shouldFocus: true });
  }

  const options = {
    successMessage: 'Script saved',
    showsErrorInline: true,
    onSuccess: closeEditor,
    onError: showNameError,
  };
  const creation = useWrite('createScript', options);
  const update = useWrite('updateScript', options);
  const write = script ? update : creation;
  const saveScript = form.handleSubmit((values) =>
    script
      ? update.submit({ ...values, id: script.id, expectedVersion: script.version })
      : creation.submit(values),
  );

  const footer = (
    <>
      {isOutdated && (
        <Notice tone="warning" text="Someone else has edited this script. Saving replaces their version." />
      )}
      {write.errorMessage && !form.formState.errors.name ? (
        <Notice tone="critical" text={write.errorMessage} />
      ) : null}
      <Button label="Save" loading={write.isPending} disabled={write.isDisabled} onPress={saveScript} />
    </>
  );
  return (
    <Screen footer={footer}>
      <DraftNotice draft={draft} />
      <ScriptFields control={form.control} />
      {script && <DeleteScriptSection script={script} onDeleted={closeEditor} />}
    </Screen>
  );
}
