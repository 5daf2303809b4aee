import { useRef, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface JailbreakSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called after the sheet has closed, so it may navigate. */
  onAccept: () => void;
}

export function JailbreakSheet({ visible, onClose, onAccept }: JailbreakSheetProps): ReactElement {
  const isAcceptedRef = useRef(false);
  return (
    <ConfirmSheet
      visible={visible}
      title="This phone looks jailbroken or rooted"
      message="Other apps on it may be able to read your saved sign-in and use it to control your customers' devices."
      confirmLabel="Sign in anyway"
      destructive
      onClose={onClose}
      onConfirm={() => {
        isAcceptedRef.current = true;
        onClose();
      }}
      onClosed={() => {
        if (isAcceptedRef.current) onAccept();
        isAcceptedRef.current = false;
      }}
    />
  );
}
