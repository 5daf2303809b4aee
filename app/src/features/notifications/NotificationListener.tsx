import { useEffect, useMemo } from 'react';
import type { Ports } from '../../ports/Ports';
import { usePorts } from '../../ports/PortsContext';
import { isLockEnabled } from '../../session/storage/sessionKeys';
import { useServerQuery } from '../../workspace/queries/serverQuery';
import { coalesceRuns } from '../../workspace/sync/coalesceRuns';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';
import { getAnnouncer } from './getAnnouncer';
import { useNotificationPermission } from './useNotificationPermission';
import { useUnreadCountQuery } from './useUnreadCount';

/** About one screen. Sync keeps the older ones current. */
const refreshedCount = 10;

/** Never rejects: the next poll returns whatever a failed one missed. */
function pollInForeground(ports: Ports): Promise<void> {
  return getAnnouncer(ports)
    .announceNew(async () => ports.lifecycle.getState() === 'background' && isLockEnabled(ports))
    .catch(() => undefined);
}

/** Fetches the list on launch, foreground and pull to refresh, and announces what is new while the app runs. */
export function NotificationListener(): null {
  const ports = usePorts();
  const requestPoll = useMemo(() => coalesceRuns(() => pollInForeground(ports)), [ports]);
  // Success also shows that the session is alive: a refused poll would wipe it under the mounted screens.
  const { isSuccess } = useServerQuery('listNotifications', { limit: refreshedCount });
  const { data: unreadCount = 0, dataUpdatedAt: storeChangeTime } = useUnreadCountQuery();
  const mayHaveNew = useIsOnline() && isSuccess && unreadCount > 0;
  const isPermissionKnown = useNotificationPermission(mayHaveNew) !== undefined;

  useEffect(() => {
    if (mayHaveNew && isPermissionKnown) void requestPoll();
  }, [requestPoll, mayHaveNew, isPermissionKnown, storeChangeTime]);
  return null;
}
