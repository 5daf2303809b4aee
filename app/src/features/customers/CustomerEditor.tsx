import { ApiError, type CustomerSettings } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { DraftNotice } from '../../records/DraftNotice';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { describeError } from '../../workspace/describeError';
import { useFormDraft } from '../../workspace/queries/useFormDraft';
import { useWrite } from '../../workspace/queries/useWrite';
import { ContactFields } from './ContactFields';
import { DeviceGroupRow } from './DeviceGroupRow';
import { MailDomainFields } from './MailDomainFields';
import { useCustomerForm, type CustomerForm } from './useCustomerForm';

type FieldName = Parameters<CustomerForm['setError']>[0];

export function CustomerEditor({ id, settings }: { id: string; settings: CustomerSettings }): ReactElement {
  const { deviceGroups, version } = settings;
  const navigation = useAppNavigation();
  const { form, isOutdated } = useCustomerForm(settings);
  const { isDirty, errors } = form.formState;
  const draft = useFormDraft(form, `customer:${id}:settings`);
  const update = useWrite('updateCustomer', {
    successMessage: 'Customer saved',
    showsErrorInline: true,
    onSuccess() {
      draft.discardDraft();
      if (navigation.isFocused()) navigation.goBack();
    },
    onError(error) {
      const fieldErrors = error instanceof ApiError ? error.errors : [];
      for (const { field, message } of fieldErrors) form.setError(field as FieldName, { message });
      if (fieldErrors.length === 0) form.setError('root', { message: describeError(error) });
    },
  });
  const saveCustomer = form.handleSubmit((values) => update.submit({ id, version, ...values }));
  const errorMessage = Object.keys(errors).length > 0 && (errors.root?.message ?? 'Check the marked fields.');

  return (
    <Screen
      footer={
        <>
          {isOutdated ? (
            <Notice
              tone="warning"
              text="Someone else changed this customer. Saving replaces their changes."
              actions={[{ label: 'Use their version', variant: 'surface', onPress: () => form.reset() }]}
            />
          ) : (
            errorMessage && <Notice tone="critical" text={errorMessage} />
          )}
          <Button
            label={isOutdated ? 'Save anyway' : 'Save'}
            loading={update.isPending}
            disabled={update.isDisabled || !isDirty}
            onPress={() => void saveCustomer()}
          />
        </>
      }
    >
      <DraftNotice draft={draft} />
      <Stack surface padding="lg" gap="lg">
        <FormField control={form.control} name="name" label="Customer name" autoCapitalize="words" />
      </Stack>
      <MailDomainFields control={form.control} />
      <ContactFields control={form.control} />
      <Section
        title="Device groups"
        footer={
          isDirty
            ? 'Save your changes before you move a group.'
            : 'Several groups can belong to one customer.'
        }
      >
        {deviceGroups.length === 0 && (
          <EmptyState compact title="No device groups" text="Only admins see this customer." />
        )}
        {deviceGroups.map((group) => (
          <DeviceGroupRow
            key={group.id}
            group={group}
            customerId={id}
            isOnlyGroup={deviceGroups.length === 1}
            disabled={isDirty}
          />
        ))}
      </Section>
    </Screen>
  );
}
