import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';
import { Separator } from '../../ui/Separator';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeError } from '../../workspace/describeError';
import type { Write } from '../../workspace/queries/useWrite';
import type { ChosenAction, SheetState } from './steps';

/** Confirm appears where the previous sheet was tapped, so a double tap must not reach it. */
const doubleTapWindowMs = 500;

interface ConfirmActionSheetProps {
  sheet: SheetState;
  action: ChosenAction;
  write: Pick<Write<'runAction'>, 'isPending' | 'isDisabled' | 'errorMessage'>;
  /** Asks for biometrics or the passcode first, on a phone that has a passcode. */
  requiresOwner: boolean;
  disabled?: boolean;
  onConfirm: () => void;
  /** Names the target devices. */
  children: ReactNode;
}

/** What the confirm sheets of a job and of a bulk run share. */
export function ConfirmActionSheet({
  sheet,
  action: { label, destructive, consequence, form },
  write,
  requiresOwner,
  disabled,
  onConfirm,
  children,
}: ConfirmActionSheetProps): ReactElement {
  const { deviceSecurity } = usePorts();
  const ownerCheck = useMutation({
    async mutationFn() {
      const needsPrompt = requiresOwner && (await deviceSecurity.hasPasscode());
      return !needsPrompt || deviceSecurity.authenticateOwner(label);
    },
  });
  const [isInDoubleTapWindow, setIsInDoubleTapWindow] = useState(destructive);
  useEffect(() => {
    const timer = setTimeout(() => setIsInDoubleTapWindow(false), doubleTapWindowMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ConfirmSheet
      {...sheet}
      title={label}
      destructive={destructive}
      loading={ownerCheck.isPending || write.isPending}
      disabled={disabled || write.isDisabled || isInDoubleTapWindow}
      error={ownerCheck.error ? describeError(ownerCheck.error) : write.errorMessage}
      onConfirm={() => ownerCheck.mutate(undefined, { onSuccess: (isOwner) => isOwner && onConfirm() })}
    >
      {consequence ? (
        <Stack paddingHorizontal="lg" paddingVertical="xs">
          <Notice tone={destructive ? 'warning' : 'neutral'} text={consequence} />
        </Stack>
      ) : null}
      {form && (
        <>
          <Stack direction="row" align="flex-start" gap="md" paddingHorizontal="lg" paddingVertical="md">
            <Stack flex gap="sm">
              {form.values.map((field, index) => (
                <Stack key={index} gap="xs">
                  <Text variant="label">{field.label}</Text>
                  {field.value ? <Text mono>{field.value}</Text> : <Text variant="caption">Empty</Text>}
                </Stack>
              ))}
            </Stack>
            <Button
              label="Edit"
              variant="secondary"
              compact
              disabled={write.isPending}
              onPress={form.onEdit}
            />
          </Stack>
          <Separator inset />
        </>
      )}
      {children}
    </ConfirmSheet>
  );
}
