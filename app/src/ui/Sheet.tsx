import { useEffect, useEffectEvent, useReducer, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  /**
   * Called once the sheet has left the screen, provided that the Sheet is still mounted. Navigate or open
   * another sheet here, because iOS drops a presentation that starts during a dismissal.
   */
  onClosed?: () => void;
}

export function Sheet({ onClosed, ...panelProps }: SheetProps): ReactElement {
  const { visible, title, onClose } = panelProps;
  // Modal's onDismiss is iOS-only, but both platforms unmount a Modal's children when it is dismissed.
  const [dismissalCount, countDismissal] = useReducer((count: number) => count + 1, 0);
  const notifyClosed = useEffectEvent(() => {
    if (!visible) onClosed?.();
  });
  useEffect(() => {
    if (dismissalCount > 0) notifyClosed();
  }, [dismissalCount]);

  return (
    <Modal
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <UnmountListener onUnmount={countDismissal} />
      {/* A Modal covers the whole window, so its insets can differ from those of the screen below. */}
      <SafeAreaProvider>
        <SheetPanel {...panelProps} />
      </SafeAreaProvider>
    </Modal>
  );
}

function UnmountListener({ onUnmount }: { onUnmount: () => void }): null {
  useEffect(() => onUnmount, [onUnmount]);
  return null;
}
