import { usePorts } from './PortsContext';

/** Copies to the clipboard, and reports the outcome in a toast. */
export function useCopyText(): (text: string, successMessage: string) => void {
  const { clipboard, toasts } = usePorts();
  return (text, successMessage) => {
    clipboard.copyText(text).then(
      () => toasts.showSuccess(successMessage),
      () => toasts.showError("Couldn't copy"),
    );
  };
}
