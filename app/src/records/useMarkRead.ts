import type { Target } from '@handrail/contract';
import { useCallback } from 'react';
import { useHasPermission } from '../workspace/useProfile';
import { useIsOnline } from '../workspace/useWorkspaceStatus';
import { useWorkspace } from '../workspace/Workspace';

/**
 * Marks one notification read, or all those about a target, where permitted and online. A failure shows no
 * message over the record that is opening: the notification keeps its unread mark.
 */
export function useMarkRead(): (subject: { id: string } | { target: Target }) => void {
  const { callEndpoint } = useWorkspace();
  const isPermitted = useHasPermission('notification.update');
  const isOnline = useIsOnline();
  return useCallback(
    (subject) => {
      if (!isPermitted || !isOnline) return;
      const request =
        'id' in subject
          ? callEndpoint('markNotificationRead', subject)
          : callEndpoint('markNotificationsRead', subject);
      request.catch(() => undefined);
    },
    [callEndpoint, isPermitted, isOnline],
  );
}
