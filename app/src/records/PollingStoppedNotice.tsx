import type { ReactElement } from 'react';
import { Notice } from '../ui/Notice';
import { useWorkspace } from '../workspace/Workspace';

/** Shown for an unfinished job once `useJobPolling` has stopped. */
export function PollingStoppedNotice(): ReactElement {
  const { refresh } = useWorkspace();
  return (
    <Notice
      text="Live updates stopped after 10 minutes."
      actions={[{ label: 'Refresh', onPress: () => void refresh() }]}
    />
  );
}
