import type { EndpointInput, EndpointName } from '@handrail/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ConfirmSheetProps } from '../../ui/ConfirmSheet';
import { useWrite, type WriteOptions } from './useWrite';

interface ConfirmedWrite {
  /** For the control that opens the sheet. */
  triggerProps: { disabled: boolean; onPress: () => void };
  sheetProps: Omit<ConfirmSheetProps, 'title'>;
}

/** A write behind a ConfirmSheet. `onSuccess` is called after the sheet has closed, so it may navigate. */
export function useConfirmedWrite<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  { successMessage, onSuccess }: Pick<WriteOptions<Name>, 'successMessage' | 'onSuccess'> = {},
): ConfirmedWrite {
  const [visible, setVisible] = useState(false);
  /** Null while the sheet is off the screen. On iOS that begins later than `visible` becomes false. */
  const presentation = useRef<{ onClosed?: () => void }>(null);
  const endPresentation = useCallback(() => {
    presentation.current?.onClosed?.();
    presentation.current = null;
  }, []);
  // A sheet that is unmounted while open reports no dismissal.
  useEffect(() => endPresentation, [endPresentation]);

  async function closeSheet(): Promise<void> {
    setVisible(false);
    const { current } = presentation;
    if (current) await new Promise<void>((resolve) => (current.onClosed = resolve));
  }

  const write = useWrite(name, {
    successMessage,
    showsErrorInline: visible,
    async onSuccess(...result) {
      await closeSheet();
      await onSuccess?.(...result);
    },
  });

  function openSheet(): void {
    write.clearError();
    presentation.current = {};
    setVisible(true);
  }

  return {
    triggerProps: { disabled: write.isDisabled || write.isPending, onPress: openSheet },
    sheetProps: {
      visible,
      loading: write.isPending,
      disabled: write.isDisabled,
      error: write.errorMessage,
      onConfirm: () => write.submit(input),
      onClose: () => setVisible(false),
      onClosed: endPresentation,
    },
  };
}
