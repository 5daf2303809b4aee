import { maxContactCount } from '@handrail/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import type { CustomerForm } from './useCustomerForm';

export function ContactFields({ control }: Pick<CustomerForm, 'control'>): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Section
          key={id}
          title={`Contact ${index + 1}`}
          action={{
            label: 'Remove',
            accessibilityLabel: `Remove contact ${index + 1}`,
            onPress: () => remove(index),
          }}
        >
          <Stack padding="lg" gap="md">
            <FormField
              control={control}
              name={`contacts.${index}.name`}
              label="Name"
              autoCapitalize="words"
              autoCorrect={false}
            />
            <FormField
              control={control}
              name={`contacts.${index}.email`}
              label="E-mail"
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <FormField control={control} name={`contacts.${index}.phone`} label="Phone" inputMode="tel" />
          </Stack>
        </Section>
      ))}
      <Section footer="Mail from a contact's address opens a ticket for this customer.">
        <Row
          icon={Plus}
          iconTone="accent"
          title="Add contact"
          disabled={fields.length >= maxContactCount}
          onPress={() => append({ name: '', email: '', phone: '' })}
        />
      </Section>
    </>
  );
}
