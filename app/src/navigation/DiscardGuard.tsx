import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useAppNavigation } from './routes';

/** Asks before the screen is left with unsaved changes. For forms that keep no draft. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function closeSheet(action: NavigationAction | null): void {
    confirmedAction.current = action;
    setBlockedAction(null);
  }

  return (
    <ConfirmSheet
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      visible={blockedAction !== null}
      onConfirm={() => closeSheet(blockedAction)}
      onClose={() => closeSheet(null)}
      onClosed={() => confirmedAction.current && navigation.dispatch(confirmedAction.current)}
    />
  );
}
