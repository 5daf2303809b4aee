import { passwordSchema } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { FormField } from '../../ui/FormField';
import { Stack } from '../../ui/Stack';
import { useWrite } from '../../workspace/queries/useWrite';
import { showPasswordError } from './showPasswordError';

const formSchema = z.object({ currentPassword: passwordSchema });

export function DisableCodeSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '' },
  });
  const disableCode = useWrite('updateAccountSecurity', {
    successMessage: 'Sign-in code turned off',
    showsErrorInline: true,
    onSuccess: onClose,
    onError: (error) => showPasswordError(error, setError),
  });
  const submitForm = handleSubmit((fields) => disableCode.submit({ ...fields, requiresCode: false }));

  return (
    <ConfirmSheet
      visible={visible}
      title="Turn off the sign-in code?"
      message="Your password alone will then be enough to sign in."
      confirmLabel="Turn off"
      destructive
      loading={disableCode.isPending}
      disabled={disableCode.isDisabled}
      error={formState.errors.root?.message}
      onClose={onClose}
      onClosed={() => reset()}
      onConfirm={submitForm}
    >
      <Stack paddingHorizontal="lg" paddingVertical="md">
        <FormField
          control={control}
          name="currentPassword"
          label="Current password"
          secure
          autoComplete="current-password"
          returnKeyType="done"
          onSubmitEditing={disableCode.isDisabled ? undefined : submitForm}
        />
      </Stack>
    </ConfirmSheet>
  );
}
