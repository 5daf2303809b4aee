import type { JobDetail } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useCopyText } from '../../ports/useCopyText';
import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';

/** Android passes clipboard text through a 1 MB buffer, at two bytes a character. */
const maxCopyLength = 200_000;

export function CopyOutputButton({ output }: Pick<JobDetail, 'output'>): ReactElement {
  const copyText = useCopyText();

  function copyOutput(): void {
    const message =
      output.length > maxCopyLength
        ? `Copied the last ${formatNumber(maxCopyLength)} characters`
        : 'Output copied';
    copyText(output.slice(-maxCopyLength), message);
  }

  return (
    <Button label="Copy" accessibilityLabel="Copy output" variant="plain" compact onPress={copyOutput} />
  );
}
