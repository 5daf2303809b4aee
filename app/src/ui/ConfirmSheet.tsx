import type { ReactElement } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  /** Shown above the children. */
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  /** Called at once, with the sheet still open, so that it can show `loading` and `error`. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  /** Disables the confirm button. */
  disabled?: boolean;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel = 'Confirm',
  cancelLabel = 'Cancel',
  onConfirm,
  destructive,
  loading,
  disabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {error ? <Notice tone="critical" text={error} /> : null}
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="plain" onPress={sheetProps.onClose} />
        </>
      }
    >
      {message ? (
        <Stack paddingHorizontal="lg" paddingVertical="xs">
          <Text>{message}</Text>
        </Stack>
      ) : null}
      {children}
    </Sheet>
  );
}
