import {
  actionDefinitions,
  actionTimeoutSeconds,
  commandParametersSchema,
  listShellPlatforms,
  shells,
} from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import { shellLabels } from '../../records/scriptLabels';
import { Button } from '../../ui/Button';
import { FilterChips } from '../../ui/FilterChips';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useDraft } from '../../workspace/queries/useDraft';
import type { ParameterStepsProps } from './steps';

/** Asks for a one-off command, then confirms it. */
export function CommandSteps({
  sheet,
  platforms,
  initialParameters,
  renderConfirmation,
  draftKey,
}: ParameterStepsProps & { draftKey: string }): ReactElement {
  const initial = commandParametersSchema.safeParse(initialParameters).data;
  const [parameters, setParameters] = useState(initial);
  const [command, setCommand] = useDraft(draftKey);
  const [chosenShell, setChosenShell] = useState(initial?.shell);
  const [error, setError] = useState<string>();
  const availableShells = shells.filter((candidate) =>
    listShellPlatforms(candidate).some((platform) => platforms.includes(platform)),
  );
  const shell = chosenShell ?? availableShells[0];

  function submitCommand(): void {
    const result = commandParametersSchema.safeParse({ shell, command });
    setError(result.error?.issues[0]?.message);
    setParameters(result.data);
  }

  if (parameters) {
    return renderConfirmation({
      ...actionDefinitions.runCommand,
      input: { actionKey: 'runCommand', parameters },
      form: {
        values: [{ label: shellLabels[parameters.shell], value: parameters.command }],
        onEdit() {
          setCommand(parameters.command);
          setParameters(undefined);
        },
      },
      onStarted() {
        if (command === parameters.command) setCommand(null);
      },
    });
  }

  return (
    <Sheet {...sheet} title="Run command" footer={<Button label="Continue" onPress={submitCommand} />}>
      <FilterChips
        label="Shell"
        options={availableShells.map((value) => ({ value, label: shellLabels[value] }))}
        value={shell}
        onChange={setChosenShell}
      />
      <Stack paddingHorizontal="lg" paddingVertical="sm">
        <TextField
          label="Command"
          hint={`It can't ask questions, stops after ${actionTimeoutSeconds / 60} minutes, and is kept in the audit log.`}
          error={error}
          value={command}
          onChangeText={setCommand}
          // This keyboard does not replace quotes and dashes with typographic ones on iOS.
          keyboardType="ascii-capable"
          autoFocus
          mono
          multiline
        />
      </Stack>
    </Sheet>
  );
}
