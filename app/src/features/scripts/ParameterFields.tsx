import { maxScriptParameterCount } from '@handrail/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Controller, useFieldArray, useWatch } from 'react-hook-form';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import type { ScriptForm } from './useScriptForm';

export function ParameterFields({ control }: Pick<ScriptForm, 'control'>): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'parameters' });
  const example = useWatch({ control, name: 'shell' }) === 'powershell' ? '$env:FOLDER' : '"$FOLDER"';
  return (
    <>
      {fields.map(({ id }, index) => (
        <Section
          key={id}
          title={`Parameter ${index + 1}`}
          action={{
            label: 'Remove',
            accessibilityLabel: `Remove parameter ${index + 1}`,
            onPress: () => remove(index),
          }}
        >
          <Stack padding="lg" gap="lg">
            <FormField control={control} name={`parameters.${index}.label`} label="Label" />
            <FormField
              control={control}
              name={`parameters.${index}.name`}
              label="Variable name"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormField
              control={control}
              name={`parameters.${index}.defaultValue`}
              label="Default value"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </Stack>
          <Controller
            control={control}
            name={`parameters.${index}.required`}
            render={({ field }) => (
              <SwitchRow title="Required" value={field.value ?? true} onChange={field.onChange} />
            )}
          />
        </Section>
      ))}
      <Section footer={`The script reads each parameter as an environment variable, such as ${example}.`}>
        <Row
          icon={Plus}
          iconTone="accent"
          title="Add parameter"
          disabled={fields.length >= maxScriptParameterCount}
          onPress={() => append({ label: '', name: '', defaultValue: '', required: true })}
        />
      </Section>
    </>
  );
}
