import { newTicketSchema } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes';
import { DraftNotice } from '../../records/DraftNotice';
import { Button } from '../../ui/Button';
import { FilterChips } from '../../ui/FilterChips';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { useFormDraft } from '../../workspace/queries/useFormDraft';
import { useWrite } from '../../workspace/queries/useWrite';
import { useProfile } from '../../workspace/useProfile';
import { NewTicketParties } from './NewTicketParties';
import { priorityOptions } from './priorityOptions';

function getDraftKey({ customerId, deviceId }: ScreenProps<'NewTicket'>['route']['params']): string {
  if (deviceId) return `device:${deviceId}:newTicket`;
  return customerId ? `customer:${customerId}:newTicket` : 'newTicket';
}

export function NewTicketScreen({ route, navigation }: ScreenProps<'NewTicket'>): ReactElement {
  const { customerId, deviceId } = route.params;
  const { user } = useProfile();
  const form = useForm({
    resolver: zodResolver(newTicketSchema),
    defaultValues: {
      customerId,
      deviceId,
      subject: '',
      details: '',
      priority: 'normal',
      assigneeId: user.id,
      requesterEmail: null,
    },
  });
  const { control } = form;
  const draftKey = getDraftKey(route.params);
  const draft = useFormDraft(form, draftKey);
  const create = useWrite('createTicket', {
    successMessage: 'Ticket created',
    draftKey,
    showsErrorInline: true,
    onSuccess({ id }) {
      draft.discardDraft();
      if (navigation.isFocused()) navigation.replace('Ticket', { id });
    },
  });

  return (
    <Screen
      footer={
        <>
          {create.errorMessage && <Notice tone="critical" text={create.errorMessage} />}
          <Button
            label="Create ticket"
            loading={create.isPending}
            disabled={create.isDisabled}
            onPress={() => void form.handleSubmit(create.submit)()}
          />
        </>
      }
    >
      <DraftNotice draft={draft} />
      <Stack surface padding="lg" gap="lg">
        <FormField
          control={control}
          name="subject"
          label="Subject"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('details')}
        />
        <FormField
          control={control}
          name="details"
          label="Details"
          hint="Optional. Saved as a private note."
          multiline
        />
      </Stack>
      <NewTicketParties form={form} />
      <Section title="Priority">
        <Stack paddingVertical="xs">
          <Controller
            control={control}
            name="priority"
            render={({ field }) => (
              <FilterChips
                label="Priority"
                options={priorityOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Stack>
      </Section>
    </Screen>
  );
}
