import { endpoints } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { usePorts } from '../../ports/PortsContext';
import { useSessionManager } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { attemptSignIn } from './attemptSignIn';
import { AuthErrorNotice } from './AuthErrorNotice';
import type { AuthScreenProps } from './authRoutes';
import { codeFieldProps } from './fieldProps';
import { useAuthRequest } from './useAuthRequest';

const formSchema = endpoints.signIn.input.pick({ code: true }).required();

export function SignInCodeScreen({ route }: AuthScreenProps<'SignInCode'>): ReactElement {
  const { credentials } = route.params;
  const { toasts } = usePorts();
  const sessionManager = useSessionManager();
  const { isPending, error, runRequest } = useAuthRequest();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const submitForm = handleSubmit(({ code }) =>
    runRequest(() => sessionManager.signIn({ ...credentials, code })),
  );

  async function requestNewCode(): Promise<void> {
    if ((await attemptSignIn(sessionManager, credentials)) === 'signedIn') return;
    reset();
    toasts.showSuccess('New code sent');
  }

  return (
    <Screen
      footer={
        <>
          <AuthErrorNotice error={error} />
          <Button label="Sign in" loading={isPending} onPress={submitForm} />
        </>
      }
    >
      <Stack padding="lg" gap="lg">
        <Text>We sent a code to {credentials.email}. Enter it to finish signing in.</Text>
        <FormField
          {...codeFieldProps}
          control={control}
          name="code"
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          label="Send a new code"
          variant="plain"
          compact
          disabled={isPending}
          onPress={() => void runRequest(requestNewCode)}
        />
      </Stack>
    </Screen>
  );
}
