import {
  metrics,
  thresholdsInputSchema,
  type Metric,
  type Thresholds,
  type ThresholdSettings,
} from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { severityLabels } from '../../records/labels';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { useWrite } from '../../workspace/queries/useWrite';
import { ThresholdScope } from './ThresholdScope';
import { thresholdTitles } from './thresholdTitles';

type FormValues = z.input<typeof thresholdsInputSchema>;

function convertToFormValues({ cpu, ram, disk, sustainedMinutes }: Thresholds): FormValues {
  const formatLevels = ({ warning, critical }: Thresholds[Metric]): FormValues[Metric] => ({
    warning: String(warning),
    critical: String(critical),
  });
  return {
    cpu: formatLevels(cpu),
    ram: formatLevels(ram),
    disk: formatLevels(disk),
    sustainedMinutes: String(sustainedMinutes),
  };
}

interface ThresholdsFormProps extends ThresholdSettings {
  customerId: string | undefined;
}

export function ThresholdsForm({ customerId, thresholds, isCustom }: ThresholdsFormProps): ReactElement {
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(thresholdsInputSchema),
    values: convertToFormValues(thresholds),
    resetOptions: { keepDirtyValues: true },
  });
  const showSaved = (saved: ThresholdSettings): void =>
    reset(convertToFormValues(saved.thresholds), { keepDirtyValues: false });
  const update = useWrite('updateThresholds', { successMessage: 'Thresholds saved', onSuccess: showSaved });
  const submitForm = handleSubmit((values) => update.submit({ customerId, thresholds: values }));
  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  const fieldProps = { control, keyboardType: 'number-pad', selectTextOnFocus: true } as const;

  const saveButton = (
    <Button
      label="Save"
      loading={update.isPending}
      disabled={!isDirty || update.isDisabled}
      onPress={() => void submitForm()}
    />
  );

  return (
    <Screen footer={saveButton}>
      <ThresholdScope customerId={customerId} isCustom={isCustom} onReset={showSaved} />
      {metrics.map((metric) => (
        <Section key={metric} title={thresholdTitles[metric]}>
          <Stack direction="row" align="flex-start" gap="md" padding="lg">
            {(['warning', 'critical'] as const).map((level) => (
              <Stack key={level} flex>
                <FormField
                  {...fieldProps}
                  name={`${metric}.${level}`}
                  label={`${severityLabels[level].label} (%)`}
                  aria-label={`${severityLabels[level].label} (%), ${thresholdTitles[metric]}`}
                />
              </Stack>
            ))}
          </Stack>
        </Section>
      ))}
      <Section title={thresholdTitles.sustainedMinutes}>
        <Stack padding="lg">
          <FormField {...fieldProps} name="sustainedMinutes" label="Minutes that CPU or RAM must stay high" />
        </Stack>
      </Section>
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}
