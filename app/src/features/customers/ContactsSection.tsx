import type { Contact, Customer } from '@handrail/contract';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';

const collapsedCount = 3;

/** A comma makes the dialler pause before an extension. The "(0)" of an international number is not dialled. */
function buildCallUrl(phone: string): string {
  const number = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return `tel:${number.replace(/x/i, ',').replace(/[^\d+,]/g, '')}`;
}

function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

function ContactRow({ name, email, phone }: Contact): ReactElement {
  const { links, toasts } = usePorts();

  async function openUrl(url: string, failureMessage: string): Promise<void> {
    if (!(await links.openUrl(url))) toasts.showError(failureMessage);
  }

  const startCall = phone
    ? () => void openUrl(buildCallUrl(phone), "This device can't make calls")
    : undefined;
  const writeMail = email ? () => void openUrl(buildMailUrl(email), 'No mail app is set up') : undefined;
  return (
    <Row
      icon={User}
      title={name}
      subtitle={[phone, email].filter(Boolean).join('\n') || undefined}
      maxLines={0}
      onPress={startCall ?? writeMail}
      control={
        <Stack direction="row">
          {startCall && <IconButton icon={Phone} label={`Call ${name}`} onPress={startCall} />}
          {writeMail && <IconButton icon={Mail} label={`Write to ${name}`} onPress={writeMail} />}
        </Stack>
      }
    />
  );
}

export function ContactsSection({ contacts }: Pick<Customer, 'contacts'>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggle = {
    label: isExpanded ? 'Show fewer' : `Show all ${contacts.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title="Contacts" action={contacts.length > collapsedCount ? toggle : undefined}>
      {contacts.length === 0 && <EmptyState compact title="No contacts yet" />}
      {(isExpanded ? contacts : contacts.slice(0, collapsedCount)).map((contact, index) => (
        <ContactRow key={index} {...contact} />
      ))}
    </Section>
  );
}
