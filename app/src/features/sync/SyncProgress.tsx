import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatNumber } from '../../ui/format';
import { Meter } from '../../ui/Meter';
import { Section } from '../../ui/Section';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';
import { useWorkspace } from '../../workspace/Workspace';

/** Shows during the first sync, unless one page holds all of it. */
export function SyncProgress(): ReactElement | null {
  const progress = useStore(useWorkspace().status, ({ sync }) =>
    sync?.lastSyncTime ? null : sync?.fullSync,
  );
  const isOnline = useIsOnline();
  if (!progress) return null;

  const { receivedCount } = progress;
  const recordCount = Math.max(progress.recordCount, receivedCount);
  return (
    <Section>
      <Meter
        label="Saving for offline use"
        percent={Math.floor((100 * receivedCount) / recordCount)}
        detail={
          isOnline
            ? `${formatNumber(receivedCount)} of ${formatNumber(recordCount)} records. You can keep working.`
            : "Paused until you're back online"
        }
      />
    </Section>
  );
}
