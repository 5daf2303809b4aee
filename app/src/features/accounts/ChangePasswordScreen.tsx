import { endpoints, newPasswordSchema } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useWrite } from '../../workspace/queries/useWrite';
import { showPasswordError } from './showPasswordError';

const formSchema = endpoints.changePassword.input
  .extend({ repeatedPassword: z.string() })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ['repeatedPassword'],
    error: "The passwords don't match",
  });

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const changePassword = useWrite('changePassword', {
    successMessage: 'Password changed',
    showsErrorInline: true,
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
    onError: (error) => showPasswordError(error, setError),
  });
  const submitForm = handleSubmit(({ currentPassword, newPassword }) =>
    changePassword.submit({ currentPassword, newPassword }),
  );
  const errorMessage = formState.errors.root?.message;
  const fieldProps = { control, secure: true, returnKeyType: 'next', submitBehavior: 'submit' } as const;

  return (
    <Screen
      footer={
        <>
          {errorMessage ? <Notice tone="critical" text={errorMessage} /> : null}
          <Button
            label="Save password"
            loading={changePassword.isPending}
            disabled={changePassword.isDisabled}
            onPress={submitForm}
          />
        </>
      }
    >
      <Stack padding="lg" gap="lg">
        <FormField
          {...fieldProps}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormField
          {...fieldProps}
          name="newPassword"
          label="New password"
          hint={`At least ${newPasswordSchema.minLength} characters`}
          autoComplete="new-password"
          onSubmitEditing={() => setFocus('repeatedPassword')}
        />
        <FormField
          {...fieldProps}
          name="repeatedPassword"
          label="Repeat new password"
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={changePassword.isDisabled ? undefined : submitForm}
        />
        <Text variant="secondary">Your other phones will be signed out.</Text>
      </Stack>
    </Screen>
  );
}
