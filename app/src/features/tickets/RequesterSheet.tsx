import { optionalEmailSchema } from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { OptionSheet } from '../../ui/OptionSheet';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useRecord } from '../../workspace/queries/useRecord';
import type { SheetState } from './useTicketEditor';

interface RequesterSheetProps extends SheetState {
  customerId: string;
  selectedEmail: string | null;
  onSelect: (email: string | null) => void;
}

export function RequesterSheet({
  customerId,
  selectedEmail,
  onSelect,
  ...sheetState
}: RequesterSheetProps): ReactElement {
  const [typedEmail, setTypedEmail] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const contacts = useRecord('customer', customerId).data?.contacts.filter(({ email }) => email) ?? [];

  function submitTypedEmail(): void {
    const { data: email, error } = optionalEmailSchema.safeParse(typedEmail);
    setErrorMessage(error?.issues[0]?.message);
    if (!email) return;
    sheetState.onClose();
    onSelect(email);
  }

  return (
    <OptionSheet
      title="Requester"
      {...sheetState}
      options={[...contacts, { name: 'No requester', email: null }].map(({ name, email }) => ({
        label: name,
        subtitle: email ?? "Replies aren't e-mailed",
        checked: email === selectedEmail,
        onSelect: () => onSelect(email),
      }))}
    >
      <Stack paddingHorizontal="lg" paddingVertical="sm" gap="sm">
        <TextField
          label="Another e-mail address"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={typedEmail}
          onChangeText={setTypedEmail}
          onSubmitEditing={submitTypedEmail}
          error={errorMessage}
        />
        {typedEmail.trim() !== '' && <Button label="Use this address" onPress={submitTypedEmail} />}
      </Stack>
    </OptionSheet>
  );
}
