import { createContext, use, useEffect, useEffectEvent, useReducer, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  /**
   * Called once the sheet has left the screen, provided that the Sheet is still mounted. Navigate or open
   * another sheet here, because iOS drops a presentation that starts during a dismissal.
   */
  onClosed?: () => void;
}

type SheetModalProps = Omit<SheetProps, 'footer'>;

/** Makes every open sheet transparent. No view can cover a sheet, because a Modal is a separate native layer. */
export const AreSheetsHiddenContext = createContext(false);

const IsInSequenceContext = createContext(false);

export function Sheet(props: SheetProps): ReactElement {
  const panel = <SheetPanel {...props} />;
  return use(IsInSequenceContext) ? panel : <SheetModal {...props}>{panel}</SheetModal>;
}

/** One presentation for a child that renders one Sheet after another, with no dismissal between them. */
export function SheetSequence({ children, ...modalProps }: SheetModalProps): ReactElement {
  return (
    <SheetModal {...modalProps}>
      <IsInSequenceContext value>{children}</IsInSequenceContext>
    </SheetModal>
  );
}

function SheetModal({ visible, title, onClose, onClosed, children }: SheetModalProps): ReactElement {
  const isHidden = use(AreSheetsHiddenContext);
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
        {/* Without `collapsable`, a change of opacity would reparent the native views and blur a field. */}
        <View style={{ flex: 1, opacity: isHidden ? 0 : 1 }} collapsable={false}>
          {children}
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}

function UnmountListener({ onUnmount }: { onUnmount: () => void }): null {
  useEffect(() => onUnmount, [onUnmount]);
  return null;
}
