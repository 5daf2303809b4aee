import { useState, type ReactElement, type ReactNode } from 'react';
import { SignOutSheet } from '../../session/SignOutSheet';
import { Button, type ButtonProps } from '../../ui/Button';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface GateScreenProps {
  title: string;
  text: string;
  action: ButtonProps;
  /** Called after the sign-out has started. */
  onSignOut?: () => void;
  children?: ReactNode;
}

/** Shown in place of the workspace, with one way forward and "Sign out". */
export function GateScreen({ title, text, action, onSignOut, children }: GateScreenProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      topInset
      footer={
        <>
          <Button {...action} />
          <Button label="Sign out" variant="plain" onPress={() => setIsConfirming(true)} />
        </>
      }
    >
      <Stack flex />
      <Stack padding="xl" gap="xl">
        <Stack align="center" gap="sm">
          <Stack paddingVertical="md">
            <Logo size={72} />
          </Stack>
          <Text variant="title" heading align="center">
            {title}
          </Text>
          <Text tone="neutral" align="center">
            {text}
          </Text>
        </Stack>
        {children}
      </Stack>
      <Stack flex />
      <SignOutSheet visible={isConfirming} onClose={() => setIsConfirming(false)} onSignOut={onSignOut} />
    </Screen>
  );
}
