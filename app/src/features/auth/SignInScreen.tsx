import { emailSchema, passwordSchema } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { usePorts } from '../../ports/PortsContext';
import { useSessionManager } from '../../session/SessionContext';
import type { Credentials } from '../../session/SessionManager';
import { usePreferences } from '../../session/usePreferences';
import { defineWorkspaceAddress } from '../../session/workspaceAddress';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Logo } from '../../ui/Logo';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AccountFields } from './AccountFields';
import { attemptSignIn } from './attemptSignIn';
import { AuthErrorNotice } from './AuthErrorNotice';
import type { AuthScreenProps } from './authRoutes';
import { JailbreakSheet } from './JailbreakSheet';
import { SignOutNotice } from './SignOutNotice';
import { useAuthRequest } from './useAuthRequest';

export function SignInScreen({ navigation, route }: AuthScreenProps<'SignIn'>): ReactElement {
  const newCredentials = route.params?.newCredentials;
  const { settings, deviceSecurity } = usePorts();
  const sessionManager = useSessionManager();
  const { lastWorkspaceHost } = usePreferences().preferences;
  const { isPending, error, runRequest } = useAuthRequest();
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const { control, handleSubmit, setFocus, setValue, getValues } = useForm({
    resolver: zodResolver(
      z.object({
        workspaceHost: defineWorkspaceAddress(settings.workspaceSchemes),
        email: emailSchema,
        password: passwordSchema,
      }),
    ),
    defaultValues: {
      workspaceHost: lastWorkspaceHost ?? settings.defaultWorkspaceHost,
      email: '',
      password: '',
    },
    values: newCredentials,
  });

  function signIn(credentials: Credentials): Promise<void> {
    setValue('workspaceHost', credentials.workspaceHost);
    return runRequest(async () => {
      const outcome = await attemptSignIn(sessionManager, credentials);
      if (outcome === 'codeSent') navigation.navigate('SignInCode', { credentials });
    });
  }

  const submitForm = handleSubmit((credentials) =>
    deviceSecurity.isJailbroken() ? setIsWarningVisible(true) : signIn(credentials),
  );

  function openSetPassword(): void {
    const { workspaceHost, email } = getValues();
    navigation.navigate('SetPassword', { workspaceHost, email });
  }

  return (
    <Screen
      topInset
      footer={
        <>
          <AuthErrorNotice error={error} />
          <Button label="Sign in" loading={isPending} onPress={submitForm} />
        </>
      }
    >
      <Stack flex />
      <Stack padding="lg" gap="lg">
        <Stack align="center" gap="xs" paddingVertical="lg">
          <Stack paddingVertical="sm">
            <Logo size={64} />
          </Stack>
          <Text variant="largeTitle" heading>
            Handrail
          </Text>
          <Text tone="neutral" align="center">
            IT device management from your phone
          </Text>
        </Stack>
        {newCredentials ? (
          <Notice tone="positive" text="Your password is set. Sign in to continue." />
        ) : (
          <SignOutNotice />
        )}
        <AccountFields control={control} setFocus={setFocus} nextName="password" />
        <FormField
          control={control}
          name="password"
          label="Password"
          secure
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Stack>
          <Button
            label="I have an invitation or reset code"
            variant="plain"
            compact
            disabled={isPending}
            onPress={openSetPassword}
          />
          <Button
            label="Explore demo"
            variant="plain"
            compact
            disabled={isPending}
            onPress={() => sessionManager.enterDemo()}
          />
        </Stack>
      </Stack>
      <Stack flex />
      <JailbreakSheet
        visible={isWarningVisible}
        onClose={() => setIsWarningVisible(false)}
        onAccept={handleSubmit(signIn)}
      />
    </Screen>
  );
}
