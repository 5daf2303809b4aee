import { endpoints, newPasswordSchema } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { usePorts } from '../../ports/PortsContext';
import { sendRequest } from '../../session/sendRequest';
import { defineWorkspaceAddress } from '../../session/workspaceAddress';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AccountFields } from './AccountFields';
import { AuthErrorNotice } from './AuthErrorNotice';
import type { AuthScreenProps } from './authRoutes';
import { codeFieldProps, nextFieldProps } from './fieldProps';
import { useAuthRequest } from './useAuthRequest';

/** Finishes an invitation or a password reset. */
export function SetPasswordScreen({ navigation, route }: AuthScreenProps<'SetPassword'>): ReactElement {
  const ports = usePorts();
  const { isPending, error, runRequest } = useAuthRequest();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      endpoints.setPassword.input.extend({
        workspaceHost: defineWorkspaceAddress(ports.settings.workspaceSchemes),
      }),
    ),
    defaultValues: { ...route.params, code: '', newPassword: '' },
  });

  const submitForm = handleSubmit(({ workspaceHost, ...input }) =>
    runRequest(async () => {
      await sendRequest(ports, 'setPassword', input, { baseUrl: workspaceHost });
      navigation.popTo('SignIn', {
        newCredentials: { workspaceHost, email: input.email, password: input.newPassword },
      });
    }),
  );

  return (
    <Screen
      footer={
        <>
          <AuthErrorNotice error={error} />
          <Button label="Set password" loading={isPending} onPress={submitForm} />
        </>
      }
    >
      <Stack padding="lg" gap="lg">
        <Text>Enter the details from your invitation or password reset e-mail.</Text>
        <AccountFields control={control} setFocus={setFocus} nextName="code" />
        <FormField
          {...codeFieldProps}
          {...nextFieldProps}
          control={control}
          name="code"
          hint="No code, or forgot your password? Ask your admin to send one."
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormField
          control={control}
          name="newPassword"
          label="New password"
          hint={`At least ${newPasswordSchema.minLength} characters`}
          secure
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Stack>
    </Screen>
  );
}
