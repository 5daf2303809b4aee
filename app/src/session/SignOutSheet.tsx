import type { ReactElement } from 'react';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useSessionManager } from './SessionContext';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called after the sign-out has started. */
  onSignOut?: () => void;
}

export function SignOutSheet({ visible, onClose, onSignOut }: SignOutSheetProps): ReactElement {
  const sessionManager = useSessionManager();
  function signOut(): void {
    void sessionManager.signOut();
    onSignOut?.();
  }
  return (
    <ConfirmSheet
      visible={visible}
      title="Sign out of Handrail?"
      message="This removes the workspace's data, your recent connections and any unsent drafts from this phone."
      confirmLabel="Sign out this phone"
      destructive
      onClose={onClose}
      onConfirm={signOut}
    />
  );
}
