import { defineVariables, type ScriptSummary } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { SheetState } from './steps';

interface ScriptVariablesSheetProps {
  sheet: SheetState;
  script: ScriptSummary;
  initialVariables?: Record<string, string>;
  onSubmit: (variables: Record<string, string>) => void;
}

export function ScriptVariablesSheet({
  sheet,
  script,
  initialVariables,
  onSubmit,
}: ScriptVariablesSheetProps): ReactElement {
  const { parameters } = script;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(defineVariables(parameters)),
    defaultValues:
      initialVariables ??
      Object.fromEntries(parameters.map(({ name, defaultValue }) => [name, defaultValue])),
    // A parameter that an admin removes while the form is open must leave the values too.
    shouldUnregister: true,
  });

  return (
    <Sheet
      {...sheet}
      title={script.name}
      footer={<Button label="Continue" onPress={handleSubmit(onSubmit)} />}
    >
      <Stack paddingHorizontal="lg" gap="lg">
        {script.description ? <Text variant="secondary">{script.description}</Text> : null}
        {parameters.map(({ name, label, required }) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={required ? label : `${label} (optional)`}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
          />
        ))}
        <Text variant="caption">Values are kept in the audit log, so don't type a password.</Text>
      </Stack>
    </Sheet>
  );
}
