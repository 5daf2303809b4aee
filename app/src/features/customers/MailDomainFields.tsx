import { maxMailDomainCount } from '@handrail/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import type { CustomerForm } from './useCustomerForm';

/** The list is one field, because `useFieldArray` does not support arrays of strings. */
export function MailDomainFields({ control }: Pick<CustomerForm, 'control'>): ReactElement {
  const {
    field: { value: domains, onChange },
    formState: { errors },
  } = useController({ control, name: 'mailDomains' });
  return (
    <Section
      title="Mail domains"
      footer="Mail from any address at these domains opens a ticket for this customer."
    >
      {domains.map((domain, index) => (
        <Stack
          key={index}
          direction="row"
          align="flex-start"
          gap="xs"
          paddingHorizontal="lg"
          paddingVertical="sm"
        >
          <Stack flex>
            <TextField
              label={`Domain ${index + 1}`}
              hideLabel
              placeholder="example.com"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus={domain === ''}
              value={domain}
              onChangeText={(text) =>
                onChange(domains.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
              error={errors.mailDomains?.[index]?.message}
            />
          </Stack>
          <IconButton
            icon={X}
            tone="neutral"
            label={`Remove domain ${index + 1}`}
            onPress={() => onChange(domains.filter((_other, otherIndex) => otherIndex !== index))}
          />
        </Stack>
      ))}
      <Row
        icon={Plus}
        iconTone="accent"
        title="Add domain"
        disabled={domains.length >= maxMailDomainCount}
        onPress={() => onChange([...domains, ''])}
      />
    </Section>
  );
}
