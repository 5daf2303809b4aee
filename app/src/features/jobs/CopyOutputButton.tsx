import type { JobDetail } from '@handrail/contract';
import type { ReactElement } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';

/** Android passes clipboard text through a 1 MB buffer, at two bytes a character. */
const maxCopyLength = 200_000;

export function CopyOutputButton({ output }: Pick<JobDetail, 'output'>): ReactElement {
  const { clipboard, toasts } = usePorts();

  function copyOutput(): void {
    const message =
      output.length > maxCopyLength
        ? `Copied the last ${formatNumber(maxCopyLength)} characters`
        : 'Output copied';
    clipboard.copyText(output.slice(-maxCopyLength)).then(
      () => toasts.showSuccess(message),
      () => toasts.showError("Couldn't copy the output"),
    );
  }

  return (
    <Button label="Copy" accessibilityLabel="Copy output" variant="plain" compact onPress={copyOutput} />
  );
}
