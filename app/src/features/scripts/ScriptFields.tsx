import { listShellPlatforms, shells, type Platform, type Shell } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { platformLabels, shellLabels } from '../../records/scriptLabels';
import { FilterChips } from '../../ui/FilterChips';
import { FormField } from '../../ui/FormField';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { ParameterFields } from './ParameterFields';
import type { ScriptForm } from './useScriptForm';

const shellOptions = shells.map((value) => ({ value, label: shellLabels[value] }));

export function ScriptFields({ control }: Pick<ScriptForm, 'control'>): ReactElement {
  const { value: shell, onChange: setShell } = useController({ control, name: 'shell' }).field;
  const { value: supportedOs, onChange: setSupportedOs } = useController({
    control,
    name: 'supportedOs',
  }).field;
  const { value: destructive = true, onChange: setDestructive } = useController({
    control,
    name: 'destructive',
  }).field;

  function selectShell(selected: Shell): void {
    const platforms = listShellPlatforms(selected);
    setShell(selected);
    if (!supportedOs.every((platform) => platforms.includes(platform))) setSupportedOs(platforms);
  }

  function setPlatformSupport(platform: Platform, isSupported: boolean): void {
    setSupportedOs(
      isSupported ? [...supportedOs, platform] : supportedOs.filter((other) => other !== platform),
    );
  }

  return (
    <>
      <Section>
        <Stack padding="lg" gap="lg">
          <FormField control={control} name="name" label="Name" />
          <FormField
            control={control}
            name="description"
            label="Description"
            hint="Shown before it runs."
            multiline
          />
        </Stack>
      </Section>
      <Section title="Shell and systems">
        <Stack paddingVertical="xs">
          <FilterChips label="Shell" options={shellOptions} value={shell} onChange={selectShell} />
        </Stack>
        {listShellPlatforms(shell).map((platform) => (
          <SwitchRow
            key={platform}
            title={platformLabels[platform]}
            value={supportedOs.includes(platform)}
            disabled={supportedOs.every((other) => other === platform)}
            onChange={(isSupported) => setPlatformSupport(platform, isSupported)}
          />
        ))}
      </Section>
      <Section>
        <Stack padding="lg" gap="lg">
          <FormField
            control={control}
            name="source"
            label="Script text"
            hint="It runs with full system rights, and can't ask questions."
            keyboardType="ascii-capable"
            mono
            multiline
          />
          <FormField
            control={control}
            name="timeoutSeconds"
            label="Time limit (seconds)"
            inputMode="numeric"
          />
        </Stack>
        <SwitchRow
          title="Destructive"
          subtitle="Warns before it runs."
          value={destructive}
          onChange={setDestructive}
        />
      </Section>
      <ParameterFields control={control} />
    </>
  );
}
